import { useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { monthOf, shiftMonth, totalsId } from "@pocket/rules";
import { Card, EarnedSpentChart, Section } from "@pocket/ui";
import type { ReactElement } from "react";

const MONTHS_BACK = [5, 4, 3, 2, 1, 0];

export function HalfYearChart({ childId }: { childId: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const totals = useRecords("totals");
  const months = MONTHS_BACK.map((back) => {
    const month = shiftMonth(monthOf(today), -back);
    const { earnedMinor = 0, spentMinor = 0 } = totals.get(totalsId(childId, month)) ?? {};
    return {
      label: format.shortMonth(month),
      name: format.month(month),
      earned: earnedMinor,
      spent: spentMinor,
    };
  });
  return (
    <Section title={t("overview.chart")}>
      <Card>
        <EarnedSpentChart
          label={t("overview.chart")}
          months={months}
          earnedLabel={t("overview.earned")}
          spentLabel={t("overview.spent")}
          format={format.money}
        />
      </Card>
    </Section>
  );
}
