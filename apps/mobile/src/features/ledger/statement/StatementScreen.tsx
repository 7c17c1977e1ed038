import { useNameOf, useStatement, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  CATEGORIES,
  ENTRY_TYPES,
  type LedgerFilter,
  type Line,
  monthOf,
  type StatementLine,
} from "@pocket/rules";
import { colors, memberPalette } from "@pocket/theme";
import { Card, List, ListRow, RingChart, Section } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FetchState } from "../../../frame/FetchState.tsx";
import { MonthStepper } from "../../../frame/MonthStepper.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { HalfYearChart } from "../HalfYearChart.tsx";
import { LINE_ICONS } from "../looks.ts";

const GROUPS = [
  ["earned", "overview.earned"],
  ["spent", "overview.spent"],
  ["saved", "ledger.goalMoves"],
  ["adjusted", "ledger.adjusted"],
] as const;

const SLICE_COLORS: Partial<Record<Line, string>> = {
  toys: colors.clay,
  games: memberPalette.slate,
  food: colors.olive,
  clothes: memberPalette.violet,
  gifts: memberPalette.berry,
  other: colors.gold,
};

/** The ledger's filter that comes nearest to a line. */
function filterFor(line: Line): LedgerFilter {
  const category = CATEGORIES.find((each) => each === line);
  return category
    ? { type: "spend", category }
    : { type: ENTRY_TYPES.find((each) => each === line) ?? "adjustment" };
}

export function StatementScreen({ route }: ScreenProps<"Statement">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const { statement, ...fetching } = useStatement(childId, month);
  const showEntries = (line: Line): void =>
    navigation.dispatch(StackActions.push("Child", { childId, filter: { ...filterFor(line), month } }));
  const sum = (lines: StatementLine[]): number =>
    lines.reduce((total, { amountMinor }) => total + amountMinor, 0);
  return (
    <Screen title={t("ledger.statement")} subtitle={useNameOf()(childId)}>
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
          {GROUPS.filter(([group]) => statement[group].length > 0).map(([group, title]) => (
            <Section key={group} title={t(title)} trailing={format.signedMoney(sum(statement[group]))}>
              {group === "spent" && (
                <Card>
                  <RingChart
                    label={t(title)}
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
              title={t(month === thisMonth ? "ledger.closingSoFar" : "ledger.closing")}
              value={format.money(statement.closingMinor)}
            />
          </List>
        </>
      )}
      {month === thisMonth && <HalfYearChart childId={childId} />}
    </Screen>
  );
}
