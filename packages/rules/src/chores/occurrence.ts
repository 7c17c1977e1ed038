import type { Scope } from "../core/command.ts";
import { derivedId } from "../core/ids.ts";
import { type Day, daysBetween } from "../time/days.ts";
import type { Absence, Chore, Occurrence } from "../records/chores.ts";
import { isAway } from "./away.ts";
import { candidatesOn, DAYS_UNTIL_MISSED } from "./schedule.ts";

export function occurrenceId(choreId: string, originalDate: Day): string {
  return derivedId(choreId, originalDate);
}

export function openOrMissed(date: Day, today: Day): "open" | "missed" {
  return daysBetween(date, today) >= DAYS_UNTIL_MISSED ? "missed" : "open";
}

export function absencesFrom({ draft }: Scope, day: Day): Absence[] {
  return draft.find("absences", { until: { from: day } });
}

/** Nobody has done or decided anything, so the plan may still change it. */
export function isUntouched({ status, skippedForAbsence }: Occurrence): boolean {
  return status === "open" || status === "missed" || skippedForAbsence === true;
}

function holderAmong(
  { childId, upForGrabs, handedOver, date }: Occurrence,
  atHome: string[],
  today: Day,
): string | undefined {
  // A claim is the child's own act, and a past turn is not handed to someone who can no longer do it on its day.
  const staysPut = (upForGrabs && !handedOver) || date < today;
  return staysPut ? atHome.find((candidate) => candidate === childId) : atHome[0];
}

/** Gives an untouched occurrence to whoever is at home, or skips it when nobody is. */
export function aroundAbsences(occurrence: Occurrence, absences: readonly Absence[], today: Day): Occurrence {
  // A child's device has no candidates, and leaves this to the server.
  if (!isUntouched(occurrence) || !occurrence.candidates) return occurrence;
  const { date, candidates, upForGrabs, handedOver } = occurrence;
  const atHome = candidates.filter((childId) => !isAway(absences, childId, date));
  const childId = holderAmong(occurrence, atHome, today);
  const isOnOffer = upForGrabs && !handedOver && !childId && atHome.length > 0;
  if (!childId && !isOnOffer) {
    return { ...occurrence, status: "skipped", skippedForAbsence: true, request: undefined };
  }
  return {
    ...occurrence,
    childId,
    offeredTo: isOnOffer ? atHome : undefined,
    status: openOrMissed(date, today),
    skippedForAbsence: undefined,
    request: childId === occurrence.childId ? occurrence.request : undefined,
  };
}

/** What an occurrence takes over from its chore until it is done. */
export function termsOf({
  title,
  rewardMinor,
  note,
  needsApproval,
}: Chore): Pick<Occurrence, "title" | "rewardMinor" | "note" | "selfApproving"> {
  return { title, rewardMinor, note, selfApproving: needsApproval ? undefined : true };
}

export function assignmentOn(
  chore: Chore,
  day: Day,
): Pick<Occurrence, "childId" | "candidates" | "upForGrabs" | "offeredTo"> {
  const candidates = candidatesOn(chore, day);
  return chore.assignment === "grabs"
    ? { candidates, childId: undefined, upForGrabs: true, offeredTo: candidates }
    : { candidates, childId: candidates[0], upForGrabs: undefined, offeredTo: undefined };
}

export function addOccurrences(scope: Scope, chore: Chore, days: Day[], absences: readonly Absence[]): void {
  for (const date of days) {
    if (chore.erasedDates?.includes(date)) continue;
    const planned: Occurrence = {
      id: occurrenceId(chore.id, date),
      choreId: chore.id,
      originalDate: date,
      date,
      status: "open",
      ...termsOf(chore),
      ...assignmentOn(chore, date),
    };
    scope.draft.add("occurrences", aroundAbsences(planned, absences, scope.today));
  }
}

/** Stores `next` unless it equals `current`, so that sync carries only what changed. */
export function replaceOccurrence({ draft }: Scope, current: Occurrence, next: Occurrence): void {
  const fields = Object.keys(next) as (keyof Occurrence)[];
  const differs = (field: keyof Occurrence): boolean =>
    next[field] !== current[field] && JSON.stringify(next[field]) !== JSON.stringify(current[field]);
  if (fields.some(differs)) draft.update("occurrences", current, next);
}
