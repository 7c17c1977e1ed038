import { useIsPending } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isGoalMove, lineOf, type ListedEntry } from "@pocket/rules";
import { ListRow, ListSlice } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { LINE_ICONS } from "../looks.ts";

export const EntryRow = memo(function EntryRow({
  row,
  reversal,
  balanceAfterMinor,
  first,
  last,
}: ListedEntry & { first: boolean; last: boolean }) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const line = lineOf(row);
  const kind = t(`terms.lines.${line}`);
  // A week of one chore is often approved on one day.
  const { choreDate = row.date } = row;
  const detail = choreDate === row.date ? kind : t("ledger.rewardFor", { day: format.shortDay(choreDate) });
  const isIncome = row.amountMinor > 0 && !isGoalMove(row);
  return (
    <ListSlice first={first} last={last}>
      <ListRow
        testID="entry"
        icon={LINE_ICONS[line]}
        tone={isIncome ? "positive" : isGoalMove(row) ? "info" : "primary"}
        title={row.note ?? kind}
        subtitle={reversal ? t("ledger.undone") : row.note && detail}
        value={format.signedMoney(row.amountMinor)}
        valueTone={isIncome ? "positive" : "ink"}
        valueNote={balanceAfterMinor === undefined ? undefined : format.money(balanceAfterMinor)}
        struck={!!reversal}
        pending={useIsPending("transactions", reversal?.id ?? row.id)}
        onPress={() => navigation.navigate("EntryDetail", { id: row.id })}
      />
    </ListSlice>
  );
});
