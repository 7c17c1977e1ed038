import type { Balance, Line, MonthTotals } from "../records/ledger.ts";
import type { Month } from "../time/days.ts";
import { emptyTotals } from "./fold.ts";
import { ALL_LINES, type LineGroup, LINES } from "./lines.ts";

export interface StatementLine {
  line: Line;
  /** Signed, as it changed the available balance. */
  amountMinor: number;
}

/** The opening balance plus every line is the closing balance. */
export interface Statement extends Record<LineGroup, StatementLine[]> {
  month: Month;
  openingMinor: number;
  earnedMinor: number;
  spentMinor: number;
  closingMinor: number;
}

function netMinor({ lines }: MonthTotals): number {
  return Object.values(lines).reduce((sum, amountMinor) => sum + amountMinor, 0);
}

/** Works back from today's balance, so `totals` must hold every month of the child from `month` on. */
export function statementOf(balance: Balance, totals: readonly MonthTotals[], month: Month): Statement {
  const own = totals.filter(({ childId }) => childId === balance.childId);
  const current = own.find((each) => each.month === month) ?? emptyTotals(balance.childId, month);
  const sinceMinor = own.reduce((sum, each) => sum + (each.month > month ? netMinor(each) : 0), 0);
  const closingMinor = balance.availableMinor - sinceMinor;
  const linesOf = (group: LineGroup): StatementLine[] =>
    ALL_LINES.filter((line) => LINES[line].group === group)
      .map((line) => ({ line, amountMinor: current.lines[line] ?? 0 }))
      .filter((each) => each.amountMinor !== 0);
  return {
    month,
    openingMinor: closingMinor - netMinor(current),
    earned: linesOf("earned"),
    spent: linesOf("spent"),
    saved: linesOf("saved"),
    adjusted: linesOf("adjusted"),
    earnedMinor: current.earnedMinor,
    spentMinor: current.spentMinor,
    closingMinor,
  };
}
