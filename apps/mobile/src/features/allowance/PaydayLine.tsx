import { useAllowance, useChoreScore } from "@pocket/client";
import { type Allowance, daysBetween, holdingDays, paydayOutlook, savingsOf } from "@pocket/rules";
import { IconBubble, ProgressBar, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { usePaydayWording } from "./payday-words.ts";
import { useSplit } from "./use-split.ts";

/** When the next allowance comes, how much it is and where it goes, with the way there and any pause. */
export function PaydayLine({ childId }: { childId: string }): ReactElement | undefined {
  const allowance = useAllowance(childId);
  return allowance && <Outlook allowance={allowance} />;
}

function Outlook({ allowance }: { allowance: Allowance }): ReactElement {
  const words = usePaydayWording();
  const { t, format, today } = words;
  const { next, pausedUntil, comingPause } = paydayOutlook(allowance, format.currency, today);
  const scored = next && holdingDays(allowance, next);
  const score = useChoreScore(allowance.childId, scored && scored.from <= today ? scored : undefined);
  const split = useSplit(allowance.childId);
  const days = next ? daysBetween(today, next.date) : 0;
  // Only the server pays, so a payday stays due on a device that is offline.
  const due = t(score && score.done < score.count ? "allowance.waitsForChores" : "allowance.onItsWay");
  const countdown = days <= 0 ? due : t("allowance.countdown", { count: days });
  const pause = pausedUntil && t("allowance.pausedUntil", { day: words.day(pausedUntil) });
  const lines = next && [
    words.payday(next),
    split(savingsOf(allowance), next.amountMinor),
    comingPause && t("allowance.pauseOn", { days: words.days(comingPause) }),
  ];
  return (
    <View testID="payday" className="flex-row items-center gap-3">
      <IconBubble icon={next && !pause ? "payday" : "pause"} tone={next && !pause ? "positive" : "neutral"} />
      <View className="flex-1">
        <Text variant="strong">{next ? (pause ?? countdown) : t("allowance.isPaused")}</Text>
        {lines?.filter(Boolean).map((line) => (
          <Text key={line} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
        {score && (
          <View className="gap-1 pt-1.5">
            <Text variant="label">{t("allowance.choresDone", { done: score.done, of: score.count })}</Text>
            <ProgressBar label={t("allowance.unpaidChores")} value={score.done} max={score.count} />
          </View>
        )}
      </View>
    </View>
  );
}
