import { useMe, useOccurrencesByDay, useRecords, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { monthOf, plusDays, shiftMonth, totalsId } from "@pocket/rules";
import { Button, Card, EarnedSpentChart, List, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { BalanceFigures } from "../../parts/BalanceFigures.tsx";
import { OccurrenceRow } from "../../parts/OccurrenceRow.tsx";
import { PaydayRow } from "../../parts/PaydayRow.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { Screen } from "../../shell/Screen.tsx";

const CHART_MONTHS = [-5, -4, -3, -2, -1, 0];

export function ChildOverview(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { id: childId, displayName: name } = useMe();
  const totals = useRecords("totals");
  const { byDay } = useOccurrencesByDay({ from: plusDays(today, -6), until: today });
  const chores = [...byDay.values()]
    .flat()
    .filter(({ date, status }) => date === today || ["open", "done", "rejected"].includes(status));
  const months = CHART_MONTHS.map((offset) => {
    const month = shiftMonth(monthOf(today), offset);
    const { earnedMinor = 0, spentMinor = 0 } = totals.get(totalsId(childId, month)) ?? {};
    return {
      label: format.shortMonth(month),
      name: format.month(month),
      earned: earnedMinor,
      spent: spentMinor,
    };
  });
  const spend = useWhenSubscribed()(() => navigation.navigate("Entry", { childId, type: "spend" }));
  return (
    <Screen title={t("overview.hello", { name })}>
      <Card>
        <BalanceFigures childId={childId} />
        <Button icon="spend" label={t("ledger.addSpend")} onPress={spend} />
        <Button
          variant="quiet"
          size="small"
          label={t("overview.history")}
          onPress={() => navigation.navigate("Child", { childId })}
        />
      </Card>
      {chores.length > 0 && (
        <Section title={t("chores.today")}>
          <List>
            {chores.map((each) => (
              <OccurrenceRow key={each.id} occurrence={each} />
            ))}
          </List>
        </Section>
      )}
      <PaydayRow childId={childId} />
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
    </Screen>
  );
}
