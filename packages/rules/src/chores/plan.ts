import type { Scope } from "../core/command.ts";
import { type Day, earliest, plusDays } from "../time/days.ts";
import {
  absencesFrom,
  addOccurrences,
  aroundAbsences,
  assignmentOn,
  isUntouched,
  occurrenceId,
  replaceOccurrence,
  termsOf,
} from "./occurrence.ts";
import type { Absence, Chore, Occurrence } from "./records.ts";
import { DAYS_PLANNED_AHEAD, DAYS_UNTIL_MISSED, lastDayOf, scheduledDays } from "./schedule.ts";

const DAYS_A_DECLINE_IS_SHOWN = 14;

const horizon = (today: Day): Day => plusDays(today, DAYS_PLANNED_AHEAD);

/** Plans a chore that has just become active. A one-off chore gets its occurrence at once, whatever its date. */
export function startPlan(scope: Scope, chore: Chore): void {
  const { today } = scope;
  const days =
    chore.repeat === "none" ? [chore.dueDate] : scheduledDays(chore, { from: today, until: horizon(today) });
  addOccurrences(scope, chore, days, absencesFrom(scope, earliest(today, days[0])));
}

function occurrencesInReach({ draft, today }: Scope, chore: Chore): Occurrence[] {
  if (chore.repeat === "none") return draft.find("occurrences", { choreId: chore.id });
  // One from as far ahead as the horizon may have been moved to a day that has passed since.
  return draft.find("occurrences", {
    choreId: chore.id,
    date: { from: plusDays(today, -DAYS_PLANNED_AHEAD) },
  });
}

/** Edits and deletions reach what is open after today, and on request today's or a one-off chore's only one. */
function isReached(chore: Chore, { date }: Occurrence, today: Day, includeCurrent: boolean): boolean {
  return date > today || (includeCurrent && (date === today || chore.repeat === "none"));
}

/** The open occurrence that an edit or deletion reaches only when the parent says so. */
export function currentOccurrence(
  chore: Chore,
  occurrences: Iterable<Occurrence>,
  today: Day,
): Occurrence | undefined {
  return [...occurrences].find(
    (each) =>
      each.choreId === chore.id &&
      each.status === "open" &&
      each.date <= today &&
      isReached(chore, each, today, true),
  );
}

function followChore(occurrence: Occurrence, chore: Chore, isScheduled: boolean): Occurrence {
  const assignment = assignmentOn(chore, occurrence.originalDate);
  const claimStands =
    occurrence.upForGrabs && assignment.upForGrabs && chore.childIds.includes(occurrence.childId ?? "");
  const keepsItsChild = occurrence.handedOver || (!isScheduled && chore.assignment === "turns");
  const next = { ...occurrence, ...termsOf(chore), ...(keepsItsChild ? {} : assignment) };
  if (claimStands) return { ...next, childId: occurrence.childId, offeredTo: undefined };
  return next.childId === occurrence.childId ? next : { ...next, request: undefined };
}

function replanOneOff(
  scope: Scope,
  before: Chore,
  chore: Chore,
  occurrence: Occurrence,
  absences: Absence[],
): void {
  const date = chore.dueDate === before.dueDate ? occurrence.date : chore.dueDate;
  const next = { ...followChore(occurrence, chore, true), date };
  replaceOccurrence(scope, occurrence, aroundAbsences(next, absences, scope.today));
}

/** Brings an active chore's occurrences in line with an edit. Skips, moves and hand-overs survive it. */
export function replan(scope: Scope, before: Chore, chore: Chore, includeCurrent: boolean): void {
  const { draft, today } = scope;
  const existing = occurrencesInReach(scope, chore.repeat === "none" ? chore : before);
  const reached = existing.filter(
    (each) => isUntouched(each) && isReached(before, each, today, includeCurrent),
  );
  const absences = absencesFrom(scope, earliest(today, chore.dueDate, ...reached.map(({ date }) => date)));

  if (before.repeat === "none" && chore.repeat === "none") {
    for (const occurrence of reached) replanOneOff(scope, before, chore, occurrence, absences);
    return;
  }
  for (const occurrence of reached) {
    const { originalDate, date, handedOver } = occurrence;
    const isScheduled = scheduledDays(chore, { from: originalDate, until: originalDate }).length > 0;
    const isPinned = date !== originalDate || handedOver;
    if (!isScheduled && !isPinned) draft.remove("occurrences", occurrence);
    else
      replaceOccurrence(
        scope,
        occurrence,
        aroundAbsences(followChore(occurrence, chore, isScheduled), absences, today),
      );
  }
  const taken = new Set(existing.map(({ originalDate }) => originalDate));
  const from = includeCurrent ? today : plusDays(today, 1);
  const days =
    chore.repeat === "none" ? [chore.dueDate] : scheduledDays(chore, { from, until: horizon(today) });
  const untaken = days.filter((day) => !taken.has(day));
  addOccurrences(scope, chore, untaken, absences);
}

/** Ends a chore. What was done or decided stays as history. */
export function endChore(scope: Scope, chore: Chore, includeCurrent: boolean): void {
  const { draft, today } = scope;
  for (const occurrence of occurrencesInReach(scope, chore)) {
    const isPlanOnly =
      isUntouched(occurrence) || (occurrence.status === "skipped" && occurrence.date > today);
    if (isPlanOnly && isReached(chore, occurrence, today, includeCurrent))
      draft.remove("occurrences", occurrence);
  }
  draft.update("chores", chore, { state: "ended", active: false });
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
