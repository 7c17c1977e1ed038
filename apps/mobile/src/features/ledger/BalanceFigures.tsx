import { useBalance, useIsPending, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { monthOf, totalsId } from "@pocket/rules";
import { FigureTile, PendingTag, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

export function AvailableFigure({
  childId,
  withSaved,
}: {
  childId: string;
  withSaved?: boolean;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const { availableMinor, savedMinor } = useBalance(childId);
  return (
    <View className="gap-0.5">
      <Text variant="overline" tone="muted">
        {t("overview.available")}
      </Text>
      <Text variant="balance" testID="balance" tone={availableMinor < 0 ? "danger" : "ink"}>
        {format.money(availableMinor)}
      </Text>
      {availableMinor < 0 && (
        <Text variant="caption" tone="muted">
          {t("overview.owed")}
        </Text>
      )}
      {withSaved && (
        <Text variant="label" tone="muted">
          {t("overview.savedToo", { amount: format.money(savedMinor) })}
        </Text>
      )}
      {useIsPending("balances", childId) && <PendingTag />}
    </View>
  );
}

/** What came and went this month. */
export function MonthFigures({ childId }: { childId: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const month = monthOf(useToday());
  const totals = useRecord("totals", totalsId(childId, month));
  const inMonth = (label: string): string => `${label}, ${format.shortMonth(month)}`;
  return (
    <View className="flex-row flex-wrap gap-2">
      <FigureTile
        label={inMonth(t("overview.earned"))}
        tone="positive"
        value={format.money(totals?.earnedMinor ?? 0)}
      />
      <FigureTile label={inMonth(t("overview.spent"))} value={format.money(totals?.spentMinor ?? 0)} />
    </View>
  );
}
