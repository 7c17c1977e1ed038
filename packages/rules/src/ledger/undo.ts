import * as z from "zod/mini";

import { postPayout } from "../allowance/payout.ts";
import { requireParent, requireVisible } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { day, edited, id } from "../core/fields.ts";
import { type RefusalCode, refuse, refuseField } from "../core/refusal.ts";
import type { Member } from "../records/family.ts";
import { moveRow } from "./goal-row.ts";
import { requireWithinLimit } from "../money/currency.ts";
import type { Day } from "../time/days.ts";
import { entryDate, entryFields, postEntry } from "./entries.ts";
import { isGoalMove } from "./fold.ts";
import { post, postReversal, reversalId, withoutOverdraft } from "./post.ts";
import type { Transaction } from "../records/ledger.ts";
import { isParent } from "../records/roles.ts";

/** Why this member cannot undo or correct a standing row today, or nothing if they can. */
export function undoObstacle(row: Transaction, member: Member, today: Day): RefusalCode | undefined {
  if (!isParent(member) && row.type !== "spend") return "parents_only";
  if (row.reversesId || row.type === "reward" || isGoalMove(row)) return "not_undoable";
  if (!isParent(member) && (row.createdBy !== member.id || row.recordedOn !== today)) return "undo_too_late";
  return undefined;
}

function requireUndoable(scope: CommandScope, rowId: string): Transaction {
  const row = requireVisible(scope, "transactions", rowId);
  const obstacle = undoObstacle(row, scope.actor, scope.today);
  if (obstacle) refuse(obstacle);
  const reversal = scope.draft.get("transactions", reversalId(row.id));
  return reversal ? refuse("already_undone", { by: reversal.createdBy }) : row;
}

/** Reverses a row and the one written with it, as far as a goal can still give or take that one's money. */
function reverseWithLinked(scope: CommandScope, row: Transaction): void {
  const { draft, actor } = scope;
  postReversal(scope, row, actor.id);
  if (!row.linkedId) return;
  const linked = draft.require("transactions", row.linkedId);
  const goal = linked.goalId && isGoalMove(linked) ? draft.require("goals", linked.goalId) : undefined;
  const canFollow =
    !goal ||
    (linked.type === "fromGoal" ? goal.status !== "archived" : goal.savedMinor >= -linked.amountMinor);
  if (canFollow) postReversal(scope, linked, actor.id);
  else if (goal.savedMinor > 0) post(scope, moveRow(scope, goal, -goal.savedMinor));
}

export const undoEntry = command({
  summary: "Undo an entry and the rows linked to it",
  method: "POST",
  path: "/transactions/:id/undo",
  who: "anyone",
  input: z.object({ id }),
  rule(scope, input) {
    const row = requireUndoable(scope, input.id);
    withoutOverdraft(scope, row.childId, "undo", () => reverseWithLinked(scope, row));
  },
});

const correction = z.object({ id, newId: id, date: z.optional(day), ...entryFields });
type Correction = z.output<typeof correction>;

function correctPayout(scope: CommandScope, payout: Transaction, input: Correction): void {
  if (input.amountMinor < 0) refuseField("amountMinor", "amount_sign");
  requireWithinLimit(input.amountMinor, scope.family.currency);
  scope.draft.requireUnused("transactions", input.newId);
  reverseWithLinked(scope, payout);
  const { childId, date } = payout;
  postPayout(
    scope,
    {
      id: input.newId,
      childId,
      date,
      amountMinor: input.amountMinor,
      note: edited(input.note, payout.note),
      createdBy: scope.actor.id,
      correctsId: payout.id,
      periodFrom: payout.periodFrom,
    },
    payout.saving,
  );
}

function correctRecordedEntry(scope: CommandScope, row: Transaction, input: Correction): void {
  // A purchase stays a purchase: only its price changes, and the goal's money stays taken out.
  const isPurchase = row.goalId !== undefined && row.linkedId !== undefined;
  if (isPurchase) postReversal(scope, row, scope.actor.id);
  else reverseWithLinked(scope, row);
  const isAdvance = row.kind === "advance";
  postEntry(
    scope,
    {
      id: input.newId,
      childId: row.childId,
      amountMinor: input.amountMinor,
      correctsId: row.id,
      ...(isAdvance ? { type: "spend" } : { type: row.type, kind: row.kind }),
      ...(isPurchase && { goalId: row.goalId, linkedId: row.linkedId }),
      date: entryDate(scope, input.date ?? row.date),
      category: edited(input.category, row.category),
      note: edited(input.note, row.note),
    },
    input.advance && !isPurchase,
  );
}

export const correctEntry = command({
  summary: "Undo an entry and record its replacement, in one write",
  method: "POST",
  path: "/transactions/:id/correct",
  who: "anyone",
  input: correction,
  rule(scope, input) {
    if (input.advance) requireParent(scope);
    const row = requireUndoable(scope, input.id);
    const isSpending = row.type === "spend" || row.kind === "advance";
    const write = (): void =>
      (row.type === "allowance" ? correctPayout : correctRecordedEntry)(scope, row, input);
    const mayOverdraw = isSpending ? input.advance && !row.goalId : row.type === "adjustment";
    if (mayOverdraw) write();
    else
      withoutOverdraft(scope, row.childId, isSpending ? { wantedMinor: -input.amountMinor } : "undo", write);
  },
});
