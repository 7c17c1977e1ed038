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
import { dayOfChange, daysToPlan, type PlanScope } from "./plan.ts";
import type { Chore, Occurrence } from "../records/chores.ts";
import { DAYS_PLANNED_AHEAD, scheduledDays } from "./schedule.ts";

function occurrencesInReach({ draft, today }: Scope, chore: Chore): Occurrence[] {
  if (chore.repeat === "none") return draft.find("occurrences", { choreId: chore.id });
  // One from as far ahead as the horizon may have been moved to a day that has passed since.
  return draft.find("occurrences", {
    choreId: chore.id,
    date: { from: plusDays(today, -DAYS_PLANNED_AHEAD) },
  });
}

function isScheduled(chore: Chore, { originalDate }: Occurrence): boolean {
  return scheduledDays(chore, { from: originalDate, until: originalDate }).length > 0;
}

/** A chore that once repeated has other occurrences too, which are history. */
function isTheOnlyOne(chore: Chore, occurrence: Occurrence): boolean {
  return chore.repeat === "none" && isScheduled(chore, occurrence);
}

/** Edits and deletions reach what is open after today, and on request today's or a one-off chore's only one. */
function isReached(chore: Chore, occurrence: Occurrence, today: Day, includeCurrent: boolean): boolean {
  const { date } = occurrence;
  return date > today || (includeCurrent && (date === today || isTheOnlyOne(chore, occurrence)));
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

/** The occurrence under the chore's present terms. */
export function followChore(occurrence: Occurrence, chore: Chore): Occurrence {
  const assignment = assignmentOn(chore, occurrence.originalDate);
  const claimStands =
    occurrence.upForGrabs && assignment.upForGrabs && chore.childIds.includes(occurrence.childId ?? "");
  const keepsItsChild =
    occurrence.handedOver || (chore.assignment === "turns" && !isScheduled(chore, occurrence));
  const next = { ...occurrence, ...termsOf(chore), ...(keepsItsChild ? {} : assignment) };
  if (claimStands) return { ...next, childId: occurrence.childId, offeredTo: undefined };
  return next.childId === occurrence.childId ? next : { ...next, request: undefined };
}

/** Brings an active chore's occurrences in line with an edit. Skips, moves and hand-overs survive it. */
export function replan(scope: PlanScope, before: Chore, chore: Chore, includeCurrent: boolean): void {
  const { draft, today } = scope;
  const changedOn = dayOfChange(scope);
  const existing = occurrencesInReach(scope, chore.repeat === "none" ? chore : before);
  const reached = existing.filter(
    (each) => isUntouched(each) && isReached(before, each, changedOn, includeCurrent),
  );
  const absences = absencesFrom(
    scope,
    earliest(changedOn, chore.dueDate, ...reached.map(({ date }) => date)),
  );
  const revised = (each: Occurrence): Occurrence => aroundAbsences(followChore(each, chore), absences, today);
  const taken = new Set(existing.map(({ originalDate }) => originalDate));

  for (const occurrence of reached) {
    const isPinned = occurrence.date !== occurrence.originalDate || occurrence.handedOver;
    const { dueDate: date } = chore;
    if (chore.repeat === "none" && isTheOnlyOne(before, occurrence) && !taken.has(date)) {
      // A one-off chore's new date takes its occurrence along, with any hand-over.
      draft.remove("occurrences", occurrence);
      draft.add(
        "occurrences",
        revised({ ...occurrence, id: occurrenceId(chore.id, date), originalDate: date, date }),
      );
      taken.add(date);
    } else if (isPinned || isScheduled(chore, occurrence))
      replaceOccurrence(scope, occurrence, revised(occurrence));
    else draft.remove("occurrences", occurrence);
  }
  const days = daysToPlan(chore, includeCurrent ? changedOn : plusDays(changedOn, 1), today);
  const untaken = days.filter((day) => !taken.has(day));
  addOccurrences(scope, chore, untaken, absences);
}

/** Ends a chore. What was done or decided stays as history. */
export function endChore(scope: PlanScope, chore: Chore, includeCurrent: boolean): void {
  const { draft } = scope;
  const endedOn = dayOfChange(scope);
  for (const occurrence of occurrencesInReach(scope, chore)) {
    const isPlanOnly =
      isUntouched(occurrence) || (occurrence.status === "skipped" && occurrence.date > endedOn);
    if (isPlanOnly && isReached(chore, occurrence, endedOn, includeCurrent))
      draft.remove("occurrences", occurrence);
  }
  draft.update("chores", chore, { state: "ended", active: false });
}
