import * as z from "zod/mini";

import { requireChild, requireVisible } from "../core/access.ts";
import { command, type CommandScope } from "../core/command.ts";
import { expected, requireUnchanged } from "../core/edit.ts";
import { edited, id, positiveAmount, requiredText, signedAmount, text } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { LIMITS } from "../core/limits.ts";
import { alreadySo, refuse, refuseField } from "../core/refusal.ts";
import { writeEntry } from "../ledger/counts.ts";
import { answers, answersOf, category } from "../ledger/entries.ts";
import { tellOf } from "../ledger/news.ts";
import { moveRow, spendableMinor } from "../ledger/post.ts";
import { shortfallMinor, spendRows } from "../ledger/spend.ts";
import { writeRows } from "../ledger/write.ts";
import { largestEntryMinor, requireWithinLimit } from "../money/currency.ts";
import { tell } from "../news/tell.ts";
import { type Goal, type GoalNews, isLiveGoal, LIVE_GOAL_STATUSES, savingStatus } from "../records/goals.ts";

const name = requiredText(LIMITS.nameLength);
const picture = z.nullish(text(LIMITS.nameLength));

function requireLiveGoal(scope: CommandScope, goalId: string): Goal {
  const goal = requireVisible(scope, "goals", goalId);
  return isLiveGoal(goal) ? goal : refuse("goal_closed");
}

function tellChild(
  scope: CommandScope,
  kind: GoalNews["kind"],
  { childId, name }: Goal,
  amountMinor: number,
): void {
  tell(scope, "child", { kind, childId, name, amountMinor });
}

function close({ draft }: CommandScope, goalId: string, fields: Pick<Goal, "status" | "purchase">): void {
  draft.update("goals", draft.require("goals", goalId), fields);
}

export const addGoal = command({
  summary: "Create a savings goal",
  method: "POST",
  path: "/goals",
  who: "anyone",
  input: z.object({ id, childId: id, name, targetMinor: positiveAmount, picture }),
  rule(scope, input) {
    const { draft, family, now } = scope;
    requireChild(scope, input.childId);
    draft.requireUnused("goals", input.id);
    requireWithinLimit(input.targetMinor, family.currency, "targetMinor");
    const live = draft.find("goals", { childId: input.childId, status: LIVE_GOAL_STATUSES });
    if (live.length >= LIMITS.liveGoals) refuse("limit_goals", { limit: LIMITS.liveGoals });
    const fields = { ...input, picture: input.picture || undefined };
    const goal = draft.add("goals", { ...fields, savedMinor: 0, status: "active", createdAt: now });
    tellChild(scope, "goalAdded", goal, goal.targetMinor);
  },
});

export const editGoal = command({
  summary: "Change a goal's name, target or picture",
  method: "PATCH",
  path: "/goals/:id",
  who: "anyone",
  input: z.object({
    id,
    name: z.optional(name),
    targetMinor: z.optional(positiveAmount),
    expect: expected,
    picture,
  }),
  rule(scope, input) {
    const goal = requireLiveGoal(scope, input.id);
    requireUnchanged(input, goal, goal.editedBy);
    const { name = goal.name, targetMinor = goal.targetMinor } = input;
    requireWithinLimit(targetMinor, scope.family.currency, "targetMinor");
    const changed = scope.draft.update("goals", goal, {
      name,
      targetMinor,
      picture: edited(input.picture, goal.picture),
      status: savingStatus(goal.savedMinor, targetMinor),
      editedBy: scope.actor.id,
    });
    if (name !== goal.name || targetMinor !== goal.targetMinor)
      tellChild(scope, "goalEdited", changed, targetMinor);
  },
});

export const moveGoalMoney = command({
  summary: "Move money into a goal (positive) or back out (negative)",
  method: "POST",
  path: "/goals/:id/move",
  who: "anyone",
  input: z.object({ id, amountMinor: signedAmount }),
  rule(scope, { id: goalId, amountMinor }) {
    const goal = requireLiveGoal(scope, goalId);
    const limitMinor = largestEntryMinor(scope.family.currency);
    requireWithinLimit(amountMinor, scope.family.currency);
    if (-amountMinor > goal.savedMinor)
      refuseField("amountMinor", "goal_short", { savedMinor: goal.savedMinor });
    if (amountMinor > 0 && goal.savedMinor + amountMinor > limitMinor)
      refuseField("amountMinor", "goal_full", { limitMinor });
    writeRows(scope, [moveRow(scope, goal, amountMinor)]);
    tellChild(scope, "goalMoneyMoved", goal, amountMinor);
  },
});

export const buyGoal = command({
  summary: "Mark a goal as bought, for what it holds or at its real price",
  method: "POST",
  path: "/goals/:id/bought",
  who: "anyone",
  input: z.object({
    id,
    category,
    expect: z.optional(z.object({ savedMinor: z.int() })),
    priceMinor: z.optional(positiveAmount),
    advance: answers.advance,
  }),
  rule(scope, input) {
    const { draft, actor, today } = scope;
    const { advance } = answersOf(scope, input);
    if (requireVisible(scope, "goals", input.id).status === "bought") alreadySo("goal_closed");
    const { id, childId, name, savedMinor, status } = requireLiveGoal(scope, input.id);
    // Without a price, it cost what the buyer saw in the goal.
    const priceMinor = input.priceMinor ?? input.expect?.savedMinor ?? savedMinor;
    if (!input.priceMinor) {
      if (priceMinor > savedMinor || (input.expect && priceMinor <= 0)) refuse("stale");
      if (status !== "achieved") refuse("goal_not_reached");
    }
    requireWithinLimit(priceMinor, scope.family.currency, "priceMinor");
    const spend = {
      id: derivedId(scope.commandId, "purchase"),
      childId,
      amountMinor: -priceMinor,
      date: today,
      category: input.category ?? undefined,
      note: name,
      createdBy: actor.id,
    };
    const advanceMinor = advance
      ? shortfallMinor(priceMinor, savedMinor + spendableMinor(draft, childId))
      : 0;
    const rows = spendRows(spend, { advanceMinor, goal: { id, name, amountMinor: savedMinor } });
    tellOf(scope, writeEntry(scope, { rows, advance }));
    close(scope, id, { status: "bought", purchase: { id: spend.id, date: today, priceMinor } });
  },
});

export const deleteGoal = command({
  summary: "Archive a goal and return its money",
  method: "DELETE",
  path: "/goals/:id",
  who: "anyone",
  input: z.object({ id, expect: z.optional(z.object({ bought: z.boolean() })) }),
  rule(scope, input) {
    const goal = requireVisible(scope, "goals", input.id);
    if (goal.status === "bought" && input.expect?.bought === false) refuse("goal_closed");
    if (goal.savedMinor > 0) writeRows(scope, [moveRow(scope, goal, -goal.savedMinor)]);
    close(scope, goal.id, { status: "archived", purchase: undefined });
    if (isLiveGoal(goal)) tellChild(scope, "goalDeleted", goal, goal.savedMinor);
  },
});
