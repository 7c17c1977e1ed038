import type { CommandScope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import type { NewRow } from "./post.ts";
import type { Goal } from "../records/goals.ts";

/** A positive amount goes into the goal. */
export function moveRow({ actor, today, commandId }: CommandScope, goal: Goal, amountMinor: number): NewRow {
  return {
    id: derivedId(commandId, "move"),
    childId: goal.childId,
    type: amountMinor > 0 ? "toGoal" : "fromGoal",
    amountMinor: -amountMinor,
    date: today,
    goalId: goal.id,
    note: goal.name,
    createdBy: actor.id,
  };
}
