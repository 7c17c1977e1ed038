import { useLedger, useRecord, useStatement, useToday } from "@pocket/client";
import { printPage } from "@pocket/device";
import { type Line, LINE_GROUPS, monthOf, sumMinor } from "@pocket/rules";
import { colors, memberPalette } from "@pocket/theme";
import { Card, List, ListRow, RingChart, Section } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FetchState } from "../../../frame/FetchState.tsx";
import { Gone } from "../../../frame/Gone.tsx";
import { MonthStepper } from "../../../frame/MonthStepper.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { HalfYearChart } from "../HalfYearChart.tsx";
import { GROUP_TITLES, LINE_ICONS } from "../looks.ts";
import { useEntryWording } from "../use-entry-wording.ts";
import { statementPage } from "./statement-page.ts";

const SLICE_COLORS: Partial<Record<Line, string>> = {
  toys: colors.clay,
  games: memberPalette.slate,
  food: colors.olive,
  clothes: memberPalette.violet,
  gifts: memberPalette.berry,
  other: colors.gold,
};

export function StatementScreen({ route }: ScreenProps<"Statement">): ReactElement {
  const { childId } = route.params;
  const wording = useEntryWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const { statement, ...fetching } = useStatement(childId, month);
  const showEntries = (line: Line): void =>
    navigation.dispatch(StackActions.push("Child", { childId, filter: { line, month } }));
  const { entries, hasMore } = useLedger(childId, { month }, { pageSize: Infinity });
  const name = wording.nameOf(childId);
  const hasLedger = !!useRecord("balances", childId);
  if (!name || !hasLedger) return <Gone />;
  const closing = t(month === thisMonth ? "ledger.closingSoFar" : "ledger.closing");
  const print = statement && {
    icon: "print" as const,
    label: t("ledger.print"),
    onPress: () =>
      void printPage(
        statementPage({ name, statement, closing, entries: hasMore ? undefined : entries }, wording),
      ),
  };
  return (
    <Screen title={t("ledger.statement")} subtitle={name} actions={print && [print]}>
      <MonthStepper month={month} last={thisMonth} onChange={setMonth} />
      <FetchState {...fetching} />
      {statement && (
        <>
          <List>
            <ListRow
              testID="opening"
              icon="wallet"
              tone="neutral"
              title={t("ledger.opening")}
              value={format.money(statement.openingMinor)}
            />
          </List>
          {LINE_GROUPS.filter((group) => statement[group].length > 0).map((group) => (
            <Section
              key={group}
              title={t(GROUP_TITLES[group])}
              trailing={format.signedMoney(sumMinor(statement[group]))}
            >
              {group === "spent" && (
                <Card>
                  <RingChart
                    label={t(GROUP_TITLES[group])}
                    format={format.money}
                    slices={statement.spent.map(({ line, amountMinor }) => ({
                      label: t(`terms.lines.${line}`),
                      value: -amountMinor,
                      color: SLICE_COLORS[line] ?? colors.edge,
                      onPress: () => showEntries(line),
                    }))}
                  />
                </Card>
              )}
              {group !== "spent" && (
                <List>
                  {statement[group].map(({ line, amountMinor }) => (
                    <ListRow
                      key={line}
                      icon={LINE_ICONS[line]}
                      tone={group === "earned" ? "positive" : "info"}
                      title={t(`terms.lines.${line}`)}
                      value={format.signedMoney(amountMinor)}
                      valueTone={group === "earned" ? "positive" : "ink"}
                      onPress={() => showEntries(line)}
                    />
                  ))}
                </List>
              )}
            </Section>
          ))}
          <List>
            <ListRow
              testID="closing"
              icon="wallet"
              title={closing}
              value={format.money(statement.closingMinor)}
            />
          </List>
        </>
      )}
      {month === thisMonth && <HalfYearChart childId={childId} />}
    </Screen>
  );
}
