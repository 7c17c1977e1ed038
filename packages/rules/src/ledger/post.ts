import type { CommandScope, Scope } from "../core/command.ts";
import type { Draft } from "../core/draft.ts";
import { derivedId } from "../core/ids.ts";
import { type Goal, isLiveGoal, savingStatus } from "../records/goals.ts";
import { placeOf, type Transaction } from "../records/ledger.ts";
import { monthOf } from "../time/days.ts";
import { leadIdOf } from "./entry.ts";
import { foldRow, isGoalMove } from "./fold.ts";

export type NewRow = Omit<Transaction, "seq" | "createdAt" | "recordedOn">;

/** The only way into the ledger: it keeps the balance, the month's totals and the goal in step with the rows. */
export function post({ draft, today, now }: Scope, fields: NewRow): Transaction {
  const balance = draft.require("balances", fields.childId);
  const row: Transaction = { ...fields, seq: balance.rowCount + 1, createdAt: now, recordedOn: today };
  const leadId = leadIdOf(row);
  if (leadId) row.place ??= placeOf(draft.require("transactions", leadId));
  // Asked for by month and not by id, so that one query serves every family at a payday.
  const totals = draft
    .find("totals", { month: monthOf(row.date) })
    .find(({ childId }) => childId === row.childId);
  const folded = foldRow(row, balance, totals);

  draft.update("balances", balance, folded.balance);
  if (totals) draft.update("totals", totals, folded.totals);
  else draft.add("totals", folded.totals);

  const goal = row.goalId && isGoalMove(row) ? draft.get("goals", row.goalId) : undefined;
  if (goal) {
    const savedMinor = goal.savedMinor - row.amountMinor;
    const status = isLiveGoal(goal) ? savingStatus(savedMinor, goal.targetMinor) : goal.status;
    draft.update("goals", goal, { savedMinor, status });
  }
  return draft.add("transactions", row);
}

export function reversalId(rowId: string): string {
  return derivedId(rowId, "reversal");
}

export function reversalOf(row: Transaction, createdBy: string, replacedBy?: string): NewRow {
  const { childId, type, date, category, kind, note, goalId, occurrenceId, siblingId } = row;
  return {
    ...{ childId, type, date, category, kind, note, goalId, occurrenceId, siblingId, createdBy, replacedBy },
    id: reversalId(row.id),
    place: placeOf(row),
    amountMinor: -row.amountMinor,
    reversesId: row.id,
  };
}

/** A positive amount goes into the goal. */
export function goalRow(
  { id, childId, date, createdBy }: Pick<NewRow, "id" | "childId" | "date" | "createdBy">,
  goal: { id?: string; name?: string },
  amountMinor: number,
): NewRow {
  const type = amountMinor > 0 ? "toGoal" : "fromGoal";
  return { id, childId, date, createdBy, type, amountMinor: -amountMinor, goalId: goal.id, note: goal.name };
}

/** A move that is an entry of its own. */
export function moveRow({ actor, today, commandId }: CommandScope, goal: Goal, amountMinor: number): NewRow {
  const id = derivedId(commandId, "move");
  return goalRow({ id, childId: goal.childId, date: today, createdBy: actor.id }, goal, amountMinor);
}

/** The most that can be spent or saved. */
export function spendableMinor(draft: Draft, childId: string): number {
  return Math.max(0, draft.require("balances", childId).availableMinor);
}
