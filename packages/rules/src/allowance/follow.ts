import type { CommandScope } from "../core/command.ts";
import { byItself, tell } from "../news/tell.ts";
import { savingsOf } from "../records/allowance.ts";
import type { Occurrence } from "../records/chores.ts";
import { type Goal, isLiveGoal } from "../records/goals.ts";
import { allowanceId, savingFields } from "./edit.ts";
import { releaseIfEarned } from "./held.ts";

/** A share rests while its goal is bought, and goes when the goal is deleted. */
function followGoal(scope: CommandScope, before: Goal, { id, childId, name: goalName, status }: Goal): void {
  const allowance = scope.draft.get("allowances", allowanceId(childId));
  const others = allowance ? savingsOf(allowance).filter(({ goalId }) => goalId !== id) : [];
  if (!allowance || others.length === savingsOf(allowance).length) return;
  const deleted = status === "archived" || undefined;
  if (deleted) scope.draft.update("allowances", allowance, savingFields(others));
  if (isLiveGoal(before))
    tell(byItself(scope), "parents", { kind: "shareRests", childId, goalName, deleted });
}

/** What any command's changes mean for allowances, so that chores and goals need not know of them. */
export function followChanges(scope: CommandScope): void {
  const { draft, today } = scope;
  if (draft.count("occurrences") + draft.count("goals") === 0) return;
  const mayBeScored = (each?: Occurrence): boolean => each?.rewardMinor === 0 && each.date < today;
  const children = new Set<string | undefined>();
  for (const { collection, before, after } of draft.changes()) {
    if (collection === "occurrences" && mayBeScored(before)) children.add(before?.childId);
    if (collection === "goals" && before && after && before.status !== after.status && !isLiveGoal(after))
      followGoal(scope, before, after);
  }
  if (children.size === 0) return;
  for (const held of draft.find("heldPaydays"))
    if (children.has(held.childId) && draft.get("members", held.childId))
      releaseIfEarned(byItself(scope), held);
}
