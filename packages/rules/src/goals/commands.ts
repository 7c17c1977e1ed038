import * as z from "zod/mini";

import { requireChild, requireVisible } from "../core/access.ts";
import { command, type CommandScope, requireSeen } from "../core/command.ts";
import { id, positiveAmount, requiredText, signedAmount } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { LIMITS } from "../core/limits.ts";
import { refuse, refuseField } from "../core/refusal.ts";
import { post, withoutOverdraft } from "../ledger/post.ts";
import { CATEGORIES } from "../records/ledger.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { moveRow } from "../ledger/goal-row.ts";
import { type Goal, isLiveGoal, LIVE_GOAL_STATUSES, savingStatus } from "../records/goals.ts";

const name = requiredText(LIMITS.nameLength);

function requireLiveGoal(scope: CommandScope, goalId: string): Goal {
  const goal = requireVisible(scope, "goals", goalId);
  return isLiveGoal(goal) ? goal : refuse("goal_closed");
}

function close({ draft }: CommandScope, { id: goalId, childId }: Goal, status: "bought" | "archived"): void {
  draft.update("goals", draft.require("goals", goalId), { status });
  const [allowance] = draft.find("allowances", { childId });
  if (allowance?.saving?.goalId === goalId) draft.update("allowances", allowance, { saving: undefined });
}

export const addGoal = command({
  summary: "Create a savings goal",
  method: "POST",
  path: "/goals",
  who: "anyone",
  input: z.object({ id, childId: id, name, targetMinor: positiveAmount }),
  rule(scope, input) {
    const { draft, family, now } = scope;
    requireChild(scope, input.childId);
    draft.requireUnused("goals", input.id);
    requireWithinLimit(input.targetMinor, family.currency, "targetMinor");
    const live = draft.find("goals", { childId: input.childId, status: LIVE_GOAL_STATUSES });
    if (live.length >= LIMITS.liveGoals) refuse("limit_goals", { limit: LIMITS.liveGoals });
    draft.add("goals", { ...input, savedMinor: 0, status: "active", createdAt: now });
  },
});

export const editGoal = command({
  summary: "Rename a goal or change its target",
  method: "PATCH",
  path: "/goals/:id",
  who: "anyone",
  input: z.object({
    id,
    name: z.optional(name),
    targetMinor: z.optional(positiveAmount),
    expect: z.optional(z.object({ name: z.optional(z.string()), targetMinor: z.optional(z.int()) })),
  }),
  rule(scope, input) {
    const goal = requireLiveGoal(scope, input.id);
    requireSeen(input.expect, goal);
    const targetMinor = input.targetMinor ?? goal.targetMinor;
    requireWithinLimit(targetMinor, scope.family.currency, "targetMinor");
    const status = savingStatus(goal.savedMinor, targetMinor);
    scope.draft.update("goals", goal, { name: input.name ?? goal.name, targetMinor, status });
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
    requireWithinLimit(amountMinor, scope.family.currency);
    if (-amountMinor > goal.savedMinor)
      refuseField("amountMinor", "goal_short", { savedMinor: goal.savedMinor });
    withoutOverdraft(scope, goal.childId, { wantedMinor: amountMinor }, () =>
      post(scope, moveRow(scope, goal, amountMinor)),
    );
  },
});

export const buyGoal = command({
  summary: "Mark an achieved goal as bought, spending what it holds",
  method: "POST",
  path: "/goals/:id/bought",
  who: "anyone",
  input: z.object({
    id,
    category: z.nullish(z.enum(CATEGORIES)),
    expect: z.optional(z.object({ savedMinor: z.int() })),
  }),
  rule(scope, input) {
    const goal = requireLiveGoal(scope, input.id);
    requireSeen(input.expect, goal);
    if (goal.status !== "achieved") refuse("goal_not_reached");
    const withdrawal = moveRow(scope, goal, -goal.savedMinor);
    const spendId = derivedId(scope.commandId, "purchase");
    post(scope, { ...withdrawal, linkedId: spendId });
    post(scope, {
      ...withdrawal,
      id: spendId,
      type: "spend",
      amountMinor: -goal.savedMinor,
      category: input.category ?? "other",
      linkedId: withdrawal.id,
    });
    close(scope, goal, "bought");
  },
});

export const deleteGoal = command({
  summary: "Archive a goal and return its money",
  method: "DELETE",
  path: "/goals/:id",
  who: "anyone",
  input: z.object({ id }),
  rule(scope, input) {
    const goal = requireVisible(scope, "goals", input.id);
    if (goal.savedMinor > 0) post(scope, moveRow(scope, goal, -goal.savedMinor));
    close(scope, goal, "archived");
  },
});
