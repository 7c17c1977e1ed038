import type { Scope } from "../core/command.ts";
import { isSameValue } from "../core/edit.ts";
import type { Chore, Occurrence } from "../records/chores.ts";
import { type Day, type DayRange, earliest, latest, plusDays } from "../time/days.ts";
import { byDate, newOccurrence, withDetails } from "./occurrence.ts";
import { DAYS_PLANNED_AHEAD, scheduledDays } from "./schedule.ts";
import { type Circumstances, seated, standInOf } from "./seating.ts";

const DAYS_A_CHANGE_REACHES_BACK = 30;

export type PlanScope = Scope & { madeOn?: Day };

/** An occurrence that is new has no `before`, and one that goes has no `after`. */
export interface Revision {
  before?: Occurrence;
  after?: Occurrence;
}

export interface Plan {
  chore: Chore;
  revisions: Revision[];
}

export const horizon = (today: Day): Day => plusDays(today, DAYS_PLANNED_AHEAD);

/** A change made offline counts from its own day, so that what was done under it meanwhile still fits the plan. */
export function dayOfChange({ today, madeOn }: PlanScope): Day {
  return latest(earliest(today, madeOn), plusDays(today, -DAYS_A_CHANGE_REACHES_BACK));
}

/** For a change that touches no day before its own, or else none before `from`. */
export function circumstancesOf(scope: PlanScope, from?: Day): Circumstances {
  const since = dayOfChange(scope);
  const absences = scope.draft.find("absences", { until: { from: earliest(since, from) } });
  return { today: scope.today, since, absences };
}

function counted(chore: Chore, occurrence: Occurrence | undefined, step: 1 | -1): Chore {
  const childId = occurrence && standInOf(occurrence);
  if (!childId) return chore;
  const counts = { ...chore.passedTurns, [childId]: (chore.passedTurns?.[childId] ?? 0) + step };
  const positive = Object.entries(counts).filter(([, count]) => count > 0);
  return { ...chore, passedTurns: positive.length > 0 ? Object.fromEntries(positive) : undefined };
}

/**
 * What a chore's plan is, for creating, editing, absences, the nightly step and so every preview: the `wanted`
 * occurrences, and one for each of the schedule's days in `range` that has none, each with a child who is at home.
 */
export function planChore(
  start: Chore,
  now: Circumstances,
  wanted: readonly Revision[],
  range?: DayRange,
): Plan {
  const { leftOutDates = [], erasedDates = [] } = start;
  const taken = new Set([...leftOutDates, ...erasedDates, ...wanted.map(({ after }) => after?.originalDate)]);
  const added = (range ? scheduledDays(start, range) : [])
    .filter((day) => !taken.has(day))
    .map((day) => ({ before: undefined, after: newOccurrence(start, day) }));
  const gone = wanted.filter(({ after }) => !after);
  const standing = [...wanted, ...added]
    .flatMap(({ before, after }) => (after ? [{ before, after }] : []))
    .sort((a, b) => byDate(a.after, b.after));

  let chore = gone.reduce((counting, { before }) => counted(counting, before, -1), start);
  const placed = standing.map(({ before, after }) => {
    chore = counted(chore, before, -1);
    const occurrence = withDetails(seated(after, chore, now), chore);
    chore = counted(chore, occurrence, 1);
    return { before, after: occurrence };
  });
  return { chore, revisions: [...gone, ...placed] };
}

/** Stores only what differs, so that sync carries no more, and returns that. */
function storeRevisions({ draft }: Scope, revisions: readonly Revision[]): Revision[] {
  const changed = revisions.filter(({ before, after }) => !isSameValue(before, after));
  for (const { before, after } of changed) {
    if (before && after) draft.update("occurrences", before, after);
    else if (before) draft.remove("occurrences", before);
    else if (after) draft.add("occurrences", after);
  }
  return changed;
}

export function storePlan(scope: Scope, stored: Chore, { chore, revisions }: Plan): Revision[] {
  if (chore !== stored && !isSameValue(chore, stored)) scope.draft.update("chores", stored, chore);
  return storeRevisions(scope, revisions);
}

/** Finds each of these occurrences its child again. `chore` is absent once it has ended. */
export function reseat(
  scope: Scope,
  chore: Chore | undefined,
  now: Circumstances,
  wanted: readonly Revision[],
): Revision[] {
  if (chore?.active) return storePlan(scope, chore, planChore(chore, now, wanted));
  const placed = wanted.map(({ before, after }) => ({
    before,
    after: after && seated(after, undefined, now),
  }));
  return storeRevisions(scope, placed);
}
