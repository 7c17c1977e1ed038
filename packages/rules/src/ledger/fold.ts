import {
  type Balance,
  lineOf,
  type MonthTotals,
  placeOf,
  type StandingCount,
  type Transaction,
} from "../records/ledger.ts";
import { type Month, monthOf } from "../time/days.ts";
import { LINES } from "./lines.ts";

const COUNTS_KEPT = 12;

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

export function sumMinor(amounts: readonly { amountMinor: number }[]): number {
  return amounts.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

export function isGoalMove({ type }: Pick<Transaction, "type">): boolean {
  return type === "toGoal" || type === "fromGoal";
}

function countsAfter(row: Transaction, counts: StandingCount[] = []): StandingCount[] {
  const { id, date, countedMinor, reversesId } = row;
  if (countedMinor === undefined) return counts.filter((count) => count.id !== reversesId);
  return [...counts, { id, date, place: placeOf(row), countedMinor }]
    .sort((a, b) => (a.date === b.date ? a.place - b.place : a.date < b.date ? -1 : 1))
    .slice(-COUNTS_KEPT);
}

/** The one fold from ledger rows to balances and monthly totals. */
export function foldRow(
  row: Transaction,
  balance: Balance,
  totals: MonthTotals = emptyTotals(row.childId, monthOf(row.date)),
): { balance: Balance; totals: MonthTotals } {
  const { amountMinor } = row;
  const line = lineOf(row);
  const { group } = LINES[line];
  return {
    balance: {
      ...balance,
      availableMinor: balance.availableMinor + amountMinor,
      savedMinor: balance.savedMinor - (group === "saved" ? amountMinor : 0),
      rowCount: balance.rowCount + 1,
      ...(line === "opening" && { openedOn: row.reversesId ? undefined : row.date }),
      ...(line === "count" && { counts: countsAfter(row, balance.counts) }),
    },
    totals: {
      ...totals,
      earnedMinor: totals.earnedMinor + (group === "earned" ? amountMinor : 0),
      spentMinor: totals.spentMinor - (group === "spent" ? amountMinor : 0),
      lines: { ...totals.lines, [line]: (totals.lines[line] ?? 0) + amountMinor },
    },
  };
}
