import type { Scope } from "../core/command.ts";
import { type Day, earliest, latest, plusDays } from "../time/days.ts";
import { absencesFrom, addOccurrences, occurrenceId } from "./occurrence.ts";
import type { Chore } from "../records/chores.ts";
import { DAYS_PLANNED_AHEAD, DAYS_UNTIL_MISSED, lastDayOf, scheduledDays } from "./schedule.ts";

const DAYS_A_DECLINE_IS_SHOWN = 14;
const DAYS_A_CHANGE_REACHES_BACK = 30;

export type PlanScope = Scope & { madeOn?: Day };

const horizon = (today: Day): Day => plusDays(today, DAYS_PLANNED_AHEAD);

/** A change made offline counts from its own day, so that what was done under it meanwhile still fits the plan. */
export function dayOfChange({ today, madeOn }: PlanScope): Day {
  return latest(earliest(today, madeOn), plusDays(today, -DAYS_A_CHANGE_REACHES_BACK));
}

/** A one-off chore gets its occurrence at once, whatever its date. */
export function daysToPlan(chore: Chore, from: Day, today: Day): Day[] {
  return chore.repeat === "none" ? [chore.dueDate] : scheduledDays(chore, { from, until: horizon(today) });
}

/** Plans a chore that has just become active. */
export function startPlan(scope: PlanScope, chore: Chore): void {
  const days = daysToPlan(chore, dayOfChange(scope), scope.today);
  addOccurrences(scope, chore, days, absencesFrom(scope, earliest(scope.today, days[0])));
}

function hasRunOut({ draft, today }: Scope, chore: Chore): boolean {
  if (chore.state === "declined") return plusDays(chore.decidedOn ?? today, DAYS_A_DECLINE_IS_SHOWN) <= today;
  const lastDay = lastDayOf(chore);
  if (!lastDay || plusDays(lastDay, DAYS_UNTIL_MISSED) > today) return false;
  return draft.find("occurrences", { choreId: chore.id, status: "open" }).length === 0;
}

/** Moves the plan from `formerToday` to today: new occurrences, missed ones, and chores that have run out. */
export function advancePlan(scope: Scope, formerToday: Day): void {
  const { draft, today } = scope;
  const lapsed = draft.find("occurrences", {
    status: "open",
    date: { until: plusDays(today, -DAYS_UNTIL_MISSED) },
  });
  for (const occurrence of lapsed) draft.update("occurrences", occurrence, { status: "missed" });

  const chores = draft.find("chores", { state: ["active", "declined"] });
  if (chores.length === 0) return;
  const newDays = { from: plusDays(horizon(formerToday), 1), until: horizon(today) };
  const absences = absencesFrom(scope, newDays.from);
  // A chore that began as a one-off may already have an occurrence beyond the horizon.
  const madeAhead = new Set(draft.find("occurrences", { originalDate: newDays }).map(({ id }) => id));
  for (const chore of chores) {
    const days = chore.active && chore.repeat !== "none" ? scheduledDays(chore, newDays) : [];
    const untaken =
      madeAhead.size > 0 ? days.filter((day) => !madeAhead.has(occurrenceId(chore.id, day))) : days;
    addOccurrences(scope, chore, untaken, absences);
    if (hasRunOut(scope, chore)) draft.update("chores", chore, { state: "ended", active: false });
  }
}
