import type { CommandScope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { isLiveGoal } from "../records/goals.ts";
import { lineOf, type Transaction } from "../records/ledger.ts";
import { isGoalMove, sumMinor } from "./fold.ts";
import { goalRow, type NewRow, post, reversalOf } from "./post.ts";

/** The moves without which the rows would leave a goal below zero, or money in one that is closed. */
function goalSettlements({ draft, actor, commandId }: CommandScope, rows: readonly NewRow[]): NewRow[] {
  const moves = rows.filter(isGoalMove);
  return [...new Map(moves.map((row) => [row.goalId ?? "", row]))].flatMap(([goalId, move]) => {
    const goal = draft.get("goals", goalId);
    const heldMinor = (goal?.savedMinor ?? 0) - sumMinor(moves.filter((row) => row.goalId === goalId));
    if (heldMinor === 0 || (heldMinor > 0 && goal && isLiveGoal(goal))) return [];
    const id = derivedId(commandId, "settlement", goalId);
    return goalRow({ ...move, id, createdBy: actor.id }, { id: goalId, name: move.note }, -heldMinor);
  });
}

function takesMoneyBack(row: NewRow): boolean {
  return !!row.reversesId && row.amountMinor < 0 && !isGoalMove(row);
}

function refuseOverdraft(childId: string, rows: readonly NewRow[], beforeMinor: number): never {
  const afterMinor = beforeMinor + sumMinor(rows);
  const wanted = rows.find(({ type, reversesId }) => !reversesId && (type === "spend" || type === "toGoal"));
  if (!wanted || rows.some(takesMoneyBack))
    refuse("undo_overdraws", { childId, shortMinor: -afterMinor, amountMinor: beforeMinor - afterMinor });
  const priceMinor = -sumMinor(rows.filter((row) => !row.reversesId && lineOf(row) === lineOf(wanted)));
  refuseField("amountMinor", "insufficient_balance", {
    availableMinor: Math.max(0, priceMinor + afterMinor - Math.min(0, beforeMinor)),
  });
}

/**
 * Posts one child's rows of a write, which are judged by their net effect. They take the balance below zero, or
 * further below, only with `mayOverdraw`, and then what they take back is an adjustment.
 */
export function writeRows(scope: CommandScope, planned: readonly NewRow[], mayOverdraw = false): void {
  const rows = [...planned, ...goalSettlements(scope, planned)];
  const childId = rows[0]?.childId ?? "";
  const { availableMinor } = scope.draft.require("balances", childId);
  const netMinor = sumMinor(rows);
  const overdraws = netMinor < 0 && availableMinor + netMinor < 0;
  if (overdraws && !mayOverdraw) refuseOverdraft(childId, rows, availableMinor);
  for (const row of rows) {
    const becomesAdjustment = overdraws && takesMoneyBack(row) && row.type !== "adjustment";
    post(scope, becomesAdjustment ? { ...row, type: "adjustment", line: lineOf(row) } : row);
  }
}

/** Reverses a row that is an entry by itself, such as a reward. With `advance`, the child may owe afterwards. */
export function takeBack(scope: CommandScope, row: Transaction, advance?: boolean): void {
  writeRows(scope, [reversalOf(row, scope.actor.id)], advance);
}
