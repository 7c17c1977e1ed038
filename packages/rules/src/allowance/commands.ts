import * as z from "zod/mini";

import { requireChild } from "../core/access.ts";
import { always, command, type CommandScope, requireSeen } from "../core/command.ts";
import { id } from "../core/fields.ts";
import { refuseField } from "../core/refusal.ts";
import { isLiveGoal } from "../records/goals.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { type Day, latest, plusMonths } from "../time/days.ts";
import { allowanceId, allowanceInput, reviseAllowance, revisionWith } from "./edit.ts";
import { payWhatIsDue } from "./payout.ts";
import type { Allowance } from "../records/allowance.ts";

export function earliestAllowanceStart(today: Day): Day {
  return plusMonths(today, -12);
}

function requireSoundAllowance(
  { draft, family, today }: CommandScope,
  next: Allowance,
  current?: Allowance,
): void {
  const dayField = next.frequency === "monthly" ? "monthDay" : "weekday";
  if (next[dayField] === undefined) refuseField(dayField, "required");
  requireWithinLimit(next.amountMinor, family.currency);
  requireWithinLimit(next.raise?.amountMinor ?? 0, family.currency, "raise.amountMinor");

  const date = earliestAllowanceStart(today);
  const isNewStart = !next.lastPaidFor && next.startDate !== current?.startDate;
  if (isNewStart && next.startDate < date) refuseField("startDate", "start_too_early", { date });

  if (!next.saving) return;
  if ("amountMinor" in next.saving)
    requireWithinLimit(next.saving.amountMinor, family.currency, "saving.amountMinor");
  const goal = draft.require("goals", next.saving.goalId);
  if (goal.childId !== next.childId) refuseField("saving.goalId", "not_found");
  if (!isLiveGoal(goal)) refuseField("saving.goalId", "goal_closed");
}

function termsOf({ amountMinor, frequency, weekday, monthDay, startDate, raise, saving }: Allowance): string {
  return JSON.stringify([amountMinor, frequency, weekday, monthDay, startDate, raise, saving]);
}

/** Whether `next` pauses, and frees no coming day that `current` pauses. */
function onlyPauses(current: Allowance, next: Allowance, today: Day): boolean {
  if (next.paused || current.paused || !next.plannedPause) return next.paused;
  const { from, until } = current.plannedPause ?? next.plannedPause;
  return until < today || (next.plannedPause.from <= latest(from, today) && until <= next.plannedPause.until);
}

export const setAllowance = command({
  summary: "Set or change a child's allowance, and pay what it makes due",
  method: "PUT",
  path: "/children/:childId/allowance",
  who: "parent",
  input: allowanceInput,
  allowedWhenExpired({ draft, actor, today }, input) {
    const current = draft.get("allowances", allowanceId(input.childId));
    if (!current) return false;
    const next = reviseAllowance(current, input, today, actor.id);
    return onlyPauses(current, next, today) && termsOf(next) === termsOf(current);
  },
  rule(scope, input) {
    const { draft, actor, today } = scope;
    requireChild(scope, input.childId);
    const current = draft.get("allowances", allowanceId(input.childId));
    // A payout that came meanwhile is nobody's edit.
    const editor = input.expect?.revision === current?.revision ? undefined : current?.editedBy;
    requireSeen(input.expect, current ?? {}, editor);
    const next = reviseAllowance(current, input, today, actor.id);
    requireSoundAllowance(scope, next, current);
    payWhatIsDue(scope, current ? draft.update("allowances", current, next) : draft.add("allowances", next));
  },
});

export const pauseAllowance = command({
  summary: "Pause or resume a child's allowance",
  method: "POST",
  path: "/children/:childId/allowance/pause",
  who: "parent",
  input: z.object({ childId: id, paused: z.boolean() }),
  allowedWhenExpired: (_, { paused }) => paused,
  rule(scope, { childId, paused }) {
    const { draft, actor, today } = scope;
    const current = draft.require("allowances", allowanceId(childId));
    const fields = revisionWith(paused, current, today, actor.id);
    payWhatIsDue(scope, draft.update("allowances", current, fields));
  },
});

export const runAllowances = command({
  summary: "Bring the family up to today",
  method: "POST",
  path: "/allowances/run",
  who: "anyone",
  needsConnection: true,
  input: z.object({}),
  allowedWhenExpired: always,
  // The server brings the family up to today before every command, which is all that this one asks for.
  rule() {},
});
