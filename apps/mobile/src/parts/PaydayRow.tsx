import { useAllowance, useIsParent, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { nextPaydays } from "@pocket/rules";
import { AddRow, List, ListRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

/** The next payday. A parent taps it to edit the allowance. */
export function PaydayRow({ childId }: { childId: string }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const allowance = useAllowance(childId);
  const edit = useIsParent() ? () => navigation.navigate("Allowance", { childId }) : undefined;
  if (!allowance) return edit ? <AddRow label={t("allowance.set")} onPress={edit} /> : null;
  const [next] = nextPaydays(allowance, format.currency, today, 1);
  return (
    <List>
      <ListRow
        icon={next ? "payday" : "pause"}
        title={t("allowance.title")}
        subtitle={
          next ? t("allowance.next", { day: format.relativeDay(next.date, today) }) : t("allowance.paused")
        }
        value={next && format.money(next.amountMinor)}
        chevron={!!edit}
        onPress={edit}
      />
    </List>
  );
}
