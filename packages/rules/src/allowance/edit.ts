import type { CommandScope } from "../core/command.ts";
import { edited } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import { LIMITS } from "../core/limits.ts";
import { refuseField } from "../core/refusal.ts";
import { requireWithinLimit } from "../money/currency.ts";
import { type Allowance, type AutoSaving, pausesOf, savingsOf } from "../records/allowance.ts";
import { isLiveGoal } from "../records/goals.ts";
import { type Day, plusMonths } from "../time/days.ts";
import { planTerms } from "./changeover.ts";
import type { AllowanceEdit } from "./input.ts";
import { settledDays } from "./pauses.ts";
import { lastRaiseOf } from "./raise.ts";
import { rhythmOf } from "./rhythm.ts";

export function allowanceId(childId: string): string {
  return derivedId(childId, "allowance");
}

export function earliestAllowanceStart(today: Day): Day {
  return plusMonths(today, -12);
}

/** A list after an edit that gives all of it, its first alone, or neither. */
function editedList<Item>(
  all: Item[] | null | undefined,
  first: Item | null | undefined,
  current: Item[],
): Item[] {
  if (all !== undefined) return all ?? [];
  return first === undefined ? current : [...(first ? [first] : []), ...current.slice(1)];
}

export function savingFields(savings: AutoSaving[]): Pick<Allowance, "saving" | "savings"> {
  return { savings, saving: savings[0] };
}

/** `current` is as of today. What the edit leaves out keeps its value. */
export function reviseAllowance(
  current: Allowance | undefined,
  edit: AllowanceEdit,
  today: Day,
  editedBy: string,
): Allowance {
  const kept = <Name extends "amountMinor" | "frequency" | "startDate">(name: Name): Allowance[Name] =>
    ((edit[name] ?? current?.[name]) as Allowance[Name] | undefined) ?? refuseField(name, "required");
  const amountMinor = kept("amountMinor");
  const rhythm = rhythmOf({
    frequency: kept("frequency"),
    weekday: edit.weekday ?? current?.weekday,
    monthDay: edit.monthDay ?? current?.monthDay,
  });
  const start = { startDate: kept("startDate"), dropsPickedStart: edit.startDate === null };
  const changeover = edit.changeover ?? undefined;
  const paused = edit.paused ?? current?.paused ?? false;
  const plannedPauses = editedList(edit.plannedPauses, edit.plannedPause, current ? pausesOf(current) : []);
  const tiedToChores = edited(edit.tiedToChores, current?.tiedToChores) ?? false;
  return {
    ...current,
    ...planTerms(current, { amountMinor, rhythm, ...start, changeover }, today),
    ...(current && settledDays(current, today)),
    ...savingFields(editedList(edit.savings, edit.saving, current ? savingsOf(current) : [])),
    id: allowanceId(edit.childId),
    childId: edit.childId,
    paused,
    pausedOn: paused ? (current?.pausedOn ?? today) : undefined,
    plannedPauses,
    plannedPause: plannedPauses[0],
    raise: edited(edit.raise, current?.raise),
    raisedOn: current ? lastRaiseOf(current) : null,
    beforeRaise: amountMinor === current?.amountMinor ? current.beforeRaise : undefined,
    tiedToChores,
    tiedSince: tiedToChores ? (current?.tiedSince ?? today) : undefined,
    revision: (current?.revision ?? 0) + 1,
    editedBy,
  };
}

function requireSoundSavings(
  { draft, family }: CommandScope,
  next: Allowance,
  field: string,
  current?: Allowance,
): void {
  const kept = new Set(current && savingsOf(current).map(({ goalId }) => goalId));
  let percent = 0;
  savingsOf(next).forEach((saving, at, all) => {
    const place = field === "saving" ? field : `savings.${at}`;
    if ("percent" in saving) percent += saving.percent;
    else requireWithinLimit(saving.amountMinor, family.currency, `${place}.amountMinor`);
    if (percent > 100) refuseField(`${place}.percent`, "savings_over_whole");
    if (all.findIndex(({ goalId }) => goalId === saving.goalId) < at)
      refuseField(`${place}.goalId`, "goal_twice");
    // A share whose goal is bought rests, and stays in the list.
    if (kept.has(saving.goalId)) return;
    const goal = draft.require("goals", saving.goalId);
    if (goal.childId !== next.childId) refuseField(`${place}.goalId`, "not_found");
    if (!isLiveGoal(goal)) refuseField(`${place}.goalId`, "goal_closed");
  });
}

export function requireSoundAllowance(
  scope: CommandScope,
  edit: AllowanceEdit,
  next: Allowance,
  current?: Allowance,
): void {
  const { family, today } = scope;
  requireWithinLimit(next.amountMinor, family.currency);
  requireWithinLimit(next.raise?.amountMinor ?? 0, family.currency, "raise.amountMinor");
  const limit = LIMITS.plannedPauses;
  if (pausesOf(next).length > limit) refuseField("plannedPauses", "limit_pauses", { limit });

  const date = earliestAllowanceStart(today);
  const isNewStart = !next.lastPaidFor && next.startDate !== current?.startDate;
  if (isNewStart && next.startDate < date) refuseField("startDate", "start_too_early", { date });
  requireSoundSavings(scope, next, edit.savings ? "savings" : "saving", current);
}
