import * as z from "zod/mini";

import { command, type CommandScope } from "../core/command.ts";
import { id } from "../core/fields.ts";
import { alreadySo, type RefusalCode, refuse } from "../core/refusal.ts";
import type { Member } from "../records/family.ts";
import { type Goal, savingStatus } from "../records/goals.ts";
import { isParent } from "../records/roles.ts";
import type { Source } from "../records/source.ts";
import type { Day } from "../time/days.ts";
import { writeEntry } from "./counts.ts";
import { answers, answersOf } from "./entries.ts";
import type { Entry } from "./entry.ts";
import { sumMinor } from "./fold.ts";
import { LINES } from "./lines.ts";
import { tellOf } from "./news.ts";
import { moveRow, type NewRow, reversalOf, spendableMinor } from "./post.ts";
import { requireEntry } from "./require-entry.ts";

/** Why this member cannot undo or correct a standing entry today, or nothing if they can. */
export function undoObstacle(
  source: Source,
  { lead, line }: Entry,
  member: Member,
  today: Day,
): RefusalCode | undefined {
  const { undoneBy } = LINES[line];
  if (!isParent(member)) {
    if (undoneBy !== "its child") return "parents_only";
    return lead.createdBy === member.id && lead.recordedOn === today ? undefined : "undo_too_late";
  }
  const hasLostItsSibling = lead.siblingId && !source.get("members", lead.siblingId);
  return undoneBy === "nobody" || hasLostItsSibling ? "not_undoable" : undefined;
}

export function requireUndoable({ draft, actor, today }: CommandScope, entry: Entry): void {
  const obstacle = undoObstacle(draft, entry, actor, today);
  if (obstacle) refuse(obstacle);
  if (entry.reversal?.replacedBy) refuse("already_corrected", { by: entry.reversal.createdBy });
}

/** The goal that the entry bought, unless it has been deleted since. */
export function goalBoughtBy({ draft }: CommandScope, { lead }: Entry): Goal | undefined {
  const goal = lead.goalId && !lead.leavesGoalOpen ? draft.get("goals", lead.goalId) : undefined;
  return goal?.status === "bought" && goal.purchase?.id === lead.id ? goal : undefined;
}

/** The rows that undo an entry. A goal that it bought opens again, with as much of its money as is still there. */
export function undoingRows(scope: CommandScope, entry: Entry): NewRow[] {
  const rows = entry.rows.map((row) => reversalOf(row, scope.actor.id));
  const goal = goalBoughtBy(scope, entry);
  if (!goal) return rows;
  scope.draft.update("goals", goal, { status: savingStatus(0, goal.targetMinor), purchase: undefined });
  const goneMinor = -sumMinor(rows) - spendableMinor(scope.draft, goal.childId);
  return goneMinor > 0 ? [...rows, moveRow(scope, goal, -goneMinor)] : rows;
}

export const undoEntry = command({
  summary: "Undo an entry, with all its rows",
  method: "POST",
  path: "/transactions/:id/undo",
  who: "anyone",
  input: z.object({ id, ...answers }),
  rule(scope, input) {
    const given = answersOf(scope, input);
    const entry = requireEntry(scope, input.id);
    requireUndoable(scope, entry);
    if (entry.reversal) alreadySo("already_undone", { by: entry.reversal.createdBy });
    const { siblingId, linkedId } = entry.lead;
    const sides = siblingId && linkedId ? [entry, requireEntry(scope, linkedId)] : [entry];
    for (const former of sides)
      tellOf(scope, writeEntry(scope, { ...given, former, rows: undoingRows(scope, former) }));
  },
});
