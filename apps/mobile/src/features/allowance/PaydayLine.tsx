import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Allowance, daysBetween, paydayOutlook } from "@pocket/rules";
import { IconBubble, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

/** When the next allowance comes and how much it is, or that it is paused and until when. */
export function PaydayLine({ allowance }: { allowance: Allowance }): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { next, pausedUntil } = paydayOutlook(allowance, format.currency, today);
  const days = next ? daysBetween(today, next.date) : 0;
  // Only the server pays, so a payday stays due on a device that is offline.
  const countdown = days <= 0 ? t("allowance.onItsWay") : t("allowance.countdown", { count: days });
  const pause = pausedUntil
    ? t("allowance.pausedUntil", { day: format.dayAndMonth(pausedUntil) })
    : undefined;
  return (
    <View className="flex-row items-center gap-3">
      <IconBubble icon={next && !pause ? "payday" : "pause"} tone={next && !pause ? "positive" : "neutral"} />
      <View className="flex-1">
        <Text variant="strong">{next ? (pause ?? countdown) : t("allowance.isPaused")}</Text>
        {next && (
          <Text variant="caption" tone="muted">
            {t("allowance.next", { amount: format.money(next.amountMinor), day: format.longDay(next.date) })}
          </Text>
        )}
      </View>
    </View>
  );
}
