import type { Scope } from "../core/command.ts";
import { groupedBy } from "../core/grouping.ts";
import type { Chore, Occurrence } from "../records/chores.ts";
import { type Day, plusDays } from "../time/days.ts";
import { isFinished, onlyIdOf, withDetails } from "./occurrence.ts";
import {
  circumstancesOf,
  dayOfChange,
  horizon,
  planChore,
  type PlanScope,
  type Revision,
  storePlan,
} from "./planner.ts";
import { DAYS_UNTIL_MISSED, lastDayOf } from "./schedule.ts";
import { lapsed } from "./seating.ts";

const DAYS_A_DECLINE_IS_SHOWN = 14;
/** A one-off chore that was not done can get a new date for this long. */
const DAYS_TO_PLAN_AGAIN = 30;

export const ENDED = { state: "ended", active: false } as const;

/** Plans a chore that has just become active. A one-off gets its occurrence at once, whatever its date. */
export function startPlan(scope: PlanScope, chore: Chore): Revision[] {
  const days =
    chore.repeat === "none"
      ? { from: chore.dueDate, until: chore.dueDate }
      : { from: dayOfChange(scope), until: horizon(scope.today) };
  return storePlan(scope, chore, planChore(chore, circumstancesOf(scope, days.from), [], days));
}

/** What an occurrence needs to stand without its chore, which devices drop when it ends. */
export function outliving(occurrence: Occurrence, chore: Chore): Occurrence {
  const isFixed = occurrence.id === onlyIdOf(chore) || undefined;
  return { ...withDetails(occurrence, { ...chore, ...ENDED }), isFixed };
}

/** Marks what has been open for a week as missed, and withdraws offers that a later day has replaced. */
function lapseOldDays({ draft, today }: Scope, formerToday: Day): void {
  const overdue = {
    from: plusDays(formerToday, -DAYS_UNTIL_MISSED),
    until: plusDays(today, -DAYS_UNTIL_MISSED),
  };
  const lastWeek = { from: overdue.until, until: today };
  const lapse = (occurrence: Occurrence): unknown =>
    draft.update("occurrences", occurrence, lapsed(occurrence));
  draft.find("occurrences", { status: "open", date: overdue }).forEach(lapse);

  const offers = draft.find("occurrences", { status: "open", childId: null, date: lastWeek });
  if (offers.length === 0) return;
  const recent = groupedBy(draft.find("occurrences", { date: lastWeek }), ({ choreId }) => choreId);
  offers.filter(({ choreId, date }) => recent.get(choreId)?.some((each) => date < each.date)).forEach(lapse);
}

function endIfRunOut({ draft, today }: Scope, chore: Chore, formerToday: Day): void {
  const lastDay = chore.active ? lastDayOf(chore) : chore.decidedOn;
  if (!lastDay) return;
  const dueToEnd = plusDays(lastDay, chore.active ? DAYS_UNTIL_MISSED : DAYS_A_DECLINE_IS_SHOWN);
  if (today < dueToEnd) return;
  const onlyId = chore.active && onlyIdOf(chore);
  if (onlyId) {
    const isOver = plusDays(lastDay, DAYS_TO_PLAN_AGAIN) <= today;
    if (!isOver && dueToEnd <= formerToday) return;
    const only = draft.get("occurrences", onlyId);
    if (only && !isOver && !isFinished(only)) return;
    if (only) draft.update("occurrences", only, outliving(only, chore));
  } else if (chore.active) {
    const date = { from: plusDays(today, -DAYS_UNTIL_MISSED) };
    if (draft.find("occurrences", { date, choreId: chore.id, status: "open" }).length > 0) return;
  }
  draft.update("chores", chore, ENDED);
}

/**
 * Moves the plan from `formerToday` to today: new occurrences, missed ones, and chores that have run out.
 * However the days are split into steps, the plan is the same.
 */
export function advancePlan(scope: Scope, formerToday: Day): void {
  const { draft, today } = scope;
  const chores = (): Chore[] => draft.find("chores", { state: ["active", "declined"] });
  const repeating = chores().filter(({ active, repeat }) => active && repeat !== "none");
  if (repeating.length > 0) {
    const newDays = { from: plusDays(horizon(formerToday), 1), until: horizon(today) };
    const absences = draft.find("absences", { until: { from: newDays.from } });
    for (const chore of repeating)
      storePlan(scope, chore, planChore(chore, { today, since: formerToday, absences }, [], newDays));
  }
  lapseOldDays(scope, formerToday);
  for (const chore of chores()) endIfRunOut(scope, chore, formerToday);
}
