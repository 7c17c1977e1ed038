import type { Scope } from "../core/command.ts";
import type { Draft } from "../core/draft.ts";
import { derivedId } from "../core/ids.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { savingStatus } from "../records/goals.ts";
import { monthOf } from "../time/days.ts";
import { foldRow, isGoalMove } from "./fold.ts";
import type { Transaction } from "../records/ledger.ts";

export type NewRow = Omit<Transaction, "seq" | "createdAt" | "recordedOn">;

/** The only way into the ledger: it keeps the balance, the month's totals and the goal in step with the rows. */
export function post({ draft, today, now }: Scope, fields: NewRow): Transaction {
  const balance = draft.require("balances", fields.childId);
  const row = { ...fields, seq: balance.rowCount + 1, createdAt: now, recordedOn: today };
  // Asked for by month and not by id, so that one query serves every family at a payday.
  const totals = draft
    .find("totals", { month: monthOf(row.date) })
    .find(({ childId }) => childId === row.childId);
  const folded = foldRow(row, balance, totals);

  draft.update("balances", balance, folded.balance);
  if (totals) draft.update("totals", totals, folded.totals);
  else draft.add("totals", folded.totals);

  if (row.goalId && isGoalMove(row)) {
    const goal = draft.require("goals", row.goalId);
    const savedMinor = goal.savedMinor - row.amountMinor;
    draft.update("goals", goal, { savedMinor, status: savingStatus(savedMinor, goal.targetMinor) });
  }
  return draft.add("transactions", row);
}

export function reversalId(rowId: string): string {
  return derivedId(rowId, "reversal");
}

export function postReversal(scope: Scope, row: Transaction, createdBy: string): void {
  const { childId, type, date, category, kind, note, goalId, occurrenceId } = row;
  post(scope, {
    childId,
    type,
    date,
    category,
    kind,
    note,
    goalId,
    occurrenceId,
    createdBy,
    id: reversalId(row.id),
    amountMinor: -row.amountMinor,
    reversesId: row.id,
  });
}

/** The most that can be spent or saved. */
export function spendableMinor(draft: Draft, childId: string): number {
  return Math.max(0, draft.require("balances", childId).availableMinor);
}

/** Runs `write`, and refuses it if its net effect takes the balance below zero, or further below. */
export function withoutOverdraft(
  { draft }: Scope,
  childId: string,
  cause: { wantedMinor: number } | "undo",
  write: () => void,
): void {
  const before = draft.require("balances", childId).availableMinor;
  write();
  const after = draft.require("balances", childId).availableMinor;
  if (after >= 0 || after >= before) return;
  if (cause === "undo") refuse("undo_overdraws", { shortMinor: -after, amountMinor: before - after });
  refuseField("amountMinor", "insufficient_balance", {
    availableMinor: Math.max(0, cause.wantedMinor + after - Math.min(0, before)),
  });
}
