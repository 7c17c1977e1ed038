import { useStatement, useNameOf, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { monthOf } from "@pocket/rules";
import { List, ListRow, Section } from "@pocket/ui";
import { useState, type ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routes.ts";
import { MonthStepper } from "../../parts/MonthStepper.tsx";
import { LINE_ICONS } from "../../parts/looks.ts";
import { FetchState } from "../../shell/FetchState.tsx";
import { Screen } from "../../shell/Screen.tsx";

const GROUPS = [
  ["earned", "overview.earned"],
  ["spent", "overview.spent"],
  ["saved", "overview.saved"],
  ["adjusted", "ledger.adjusted"],
] as const;

export function StatementScreen({ route }: ScreenProps<"Statement">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(useToday()));
  const { statement, ...fetching } = useStatement(childId, month);
  return (
    <Screen title={t("ledger.statement")} subtitle={useNameOf()(childId)}>
      <MonthStepper month={month} onChange={setMonth} />
      <FetchState {...fetching} />
      {statement && (
        <>
          <List>
            <ListRow title={t("ledger.opening")} value={format.money(statement.openingMinor)} />
          </List>
          {GROUPS.filter(([group]) => statement[group].length > 0).map(([group, title]) => (
            <Section key={group} title={t(title)}>
              <List>
                {statement[group].map(({ line, amountMinor }) => (
                  <ListRow
                    key={line}
                    icon={LINE_ICONS[line]}
                    title={t(`terms.lines.${line}`)}
                    value={format.signedMoney(amountMinor)}
                    valueTone={amountMinor > 0 ? "positive" : "ink"}
                  />
                ))}
              </List>
            </Section>
          ))}
          <List>
            <ListRow
              testID="closing"
              title={t("ledger.closing")}
              value={format.money(statement.closingMinor)}
            />
          </List>
        </>
      )}
    </Screen>
  );
}
