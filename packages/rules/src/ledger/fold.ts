import { type Month, monthOf } from "../time/days.ts";
import type { Balance, Line, MonthTotals, Transaction } from "../records/ledger.ts";

export const EARNING_LINES = ["allowance", "reward", "deposit"] as const satisfies Line[];

export function emptyBalance(childId: string): Balance {
  return { id: childId, childId, availableMinor: 0, savedMinor: 0, rowCount: 0 };
}

export function totalMinor({ availableMinor, savedMinor }: Balance): number {
  return availableMinor + savedMinor;
}

export function totalsId(childId: string, month: Month): string {
  return `${childId}:${month}`;
}

export function emptyTotals(childId: string, month: Month): MonthTotals {
  return { id: totalsId(childId, month), childId, month, earnedMinor: 0, spentMinor: 0, lines: {} };
}

export function lineOf({ type, category, kind }: Pick<Transaction, "type" | "category" | "kind">): Line {
  return type === "spend" ? (category ?? "other") : (kind ?? type);
}

export function isGoalMove({ type }: Pick<Transaction, "type">): boolean {
  return type === "toGoal" || type === "fromGoal";
}

/** The one fold from ledger rows to balances and monthly totals. */
export function foldRow(
  row: Transaction,
  balance: Balance,
  totals: MonthTotals = emptyTotals(row.childId, monthOf(row.date)),
): { balance: Balance; totals: MonthTotals } {
  const { amountMinor } = row;
  const line = lineOf(row);
  const isEarned = EARNING_LINES.some((earning) => earning === line);
  const isSpent = row.type === "spend" || line === "advance";
  const openedOn = row.reversesId ? undefined : row.date;
  return {
    balance: {
      ...balance,
      availableMinor: balance.availableMinor + amountMinor,
      savedMinor: balance.savedMinor - (isGoalMove(row) ? amountMinor : 0),
      rowCount: balance.rowCount + 1,
      openedOn: line === "opening" ? openedOn : balance.openedOn,
    },
    totals: {
      ...totals,
      earnedMinor: totals.earnedMinor + (isEarned ? amountMinor : 0),
      spentMinor: totals.spentMinor - (isSpent ? amountMinor : 0),
      lines: { ...totals.lines, [line]: (totals.lines[line] ?? 0) + amountMinor },
    },
  };
}
