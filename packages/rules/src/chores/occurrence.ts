import { derivedId } from "../core/ids.ts";
import type { Chore, ChoreDetails, Occurrence } from "../records/chores.ts";
import { type Day, daysBetween } from "../time/days.ts";
import { DAYS_UNTIL_MISSED } from "./schedule.ts";
import { childOn } from "./turns.ts";

export function occurrenceId(choreId: string, originalDate: Day): string {
  return derivedId(choreId, originalDate);
}

/** The id of an occurrence that is made for this day. */
export function idOn({ id, spentDates = [] }: Chore, day: Day): string {
  const spent = spentDates.filter((each) => each === day).length;
  return spent === 0 ? occurrenceId(id, day) : derivedId(id, day, String(spent));
}

/** The id of a one-off chore's occurrence. */
export function onlyIdOf(chore: Chore): string | undefined {
  return chore.repeat === "none" ? (chore.onlyId ?? idOn(chore, chore.dueDate)) : undefined;
}

export function openOrMissed(date: Day, today: Day): "open" | "missed" {
  return daysBetween(date, today) >= DAYS_UNTIL_MISSED ? "missed" : "open";
}

/** Nobody has done or decided anything, so the plan may still change it. */
export function isUntouched({ status, skippedForAbsence }: Occurrence): boolean {
  return status === "open" || status === "missed" || skippedForAbsence === true;
}

export function isFinished({ status }: Occurrence): boolean {
  return status === "done" || status === "approved";
}

/** Whose it is when nobody is away. */
export function ownerOf({ upForGrabs, childId, candidates }: Occurrence): string | undefined {
  return upForGrabs ? childId : (candidates?.[0] ?? childId);
}

export function byDate(a: Occurrence, b: Occurrence): number {
  return a.date + a.originalDate < b.date + b.originalDate ? -1 : 1;
}

/** V8 is many times slower at a spread that is followed by new keys, and every planned day passes through here. */
export function withFields(occurrence: Occurrence, fields: Partial<Occurrence>): Occurrence {
  return Object.assign({}, occurrence, fields);
}

/** Clears what belongs to an earlier attempt at an occurrence. */
export const FRESH_START = {
  doneAt: undefined,
  decidedBy: undefined,
  approvalId: undefined,
  reason: undefined,
  request: undefined,
} as const;

/** What an occurrence takes over from its chore until it is done. */
export function termsOf(chore: Chore): Pick<Occurrence, "title" | "rewardMinor" | "selfApproving"> {
  const { title, rewardMinor, needsApproval } = chore;
  return { title, rewardMinor, selfApproving: needsApproval ? undefined : true };
}

type Assigned = Pick<
  Occurrence,
  "childId" | "candidates" | "standIns" | "upForGrabs" | "offeredTo" | "handedOver"
>;

const UNASSIGNED = {
  standIns: undefined,
  upForGrabs: undefined,
  offeredTo: undefined,
  handedOver: undefined,
};

export function offeredTo(childIds: string[]): Assigned {
  return { ...UNASSIGNED, childId: undefined, candidates: childIds, upForGrabs: true, offeredTo: childIds };
}

export function ownedBy(childId: string): Assigned {
  return { childId, candidates: [childId], ...UNASSIGNED };
}

function assignmentOn(chore: Chore, day: Day): Assigned {
  const childId = chore.assignment === "grabs" ? undefined : childOn(chore, day);
  return childId ? ownedBy(childId) : offeredTo(chore.childIds);
}

export function newOccurrence(chore: Chore, date: Day): Occurrence {
  const id = idOn(chore, date);
  return {
    id,
    choreId: chore.id,
    originalDate: date,
    date,
    status: "open",
    ...termsOf(chore),
    ...assignmentOn(chore, date),
  };
}

/** The occurrence with the child that its chore now gives it. A claim stands while that child may still claim. */
export function reassigned(occurrence: Occurrence, chore: Chore): Occurrence {
  const { childId, upForGrabs, originalDate } = occurrence;
  const assigned = assignmentOn(chore, originalDate);
  if (upForGrabs && assigned.upForGrabs && childId && chore.childIds.includes(childId))
    return { ...occurrence, candidates: chore.childIds };
  if (!upForGrabs && assigned.childId === ownerOf(occurrence)) return occurrence;
  return { ...occurrence, ...assigned, request: undefined, reason: undefined };
}

/** A child who does not receive the chore, having been handed one day of it, finds its details on that day. */
export function withDetails(occurrence: Occurrence, chore: Chore): Occurrence {
  const { childId } = occurrence;
  const isSeen = chore.active && (!childId || chore.childIds.includes(childId));
  const { note, partOfDay, position, picture }: ChoreDetails = isSeen ? {} : chore;
  return withFields(occurrence, { note, partOfDay, position, picture });
}
