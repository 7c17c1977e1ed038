import { useIsPending, useMe, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { lineOf, undoObstacle, type ListedEntry, type Transaction } from "@pocket/rules";
import { ListRow } from "@pocket/ui";
import type { ReactElement } from "react";

import { LINE_ICONS } from "../../parts/looks.ts";

export function EntryRow({
  entry,
  onUndo,
}: {
  entry: ListedEntry;
  onUndo: (row: Transaction) => void;
}): ReactElement {
  const { row, reversal, balanceAfterMinor } = entry;
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const me = useMe();
  const line = lineOf(row);
  const isIncome = row.amountMinor > 0;
  return (
    <ListRow
      icon={LINE_ICONS[line]}
      tone={isIncome ? "positive" : "primary"}
      title={row.note ?? t(`terms.lines.${line}`)}
      subtitle={[format.relativeDay(row.date, today), row.note && t(`terms.lines.${line}`)]
        .filter(Boolean)
        .join(" · ")}
      value={format.signedMoney(row.amountMinor)}
      valueTone={isIncome ? "positive" : "ink"}
      valueNote={balanceAfterMinor === undefined ? undefined : format.money(balanceAfterMinor)}
      struck={!!reversal}
      pending={useIsPending("transactions", reversal?.id ?? row.id)}
      onPress={reversal || undoObstacle(row, me, today) ? undefined : () => onUndo(row)}
    />
  );
}
