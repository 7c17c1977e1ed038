import type { Scope } from "../core/command.ts";
import { type Chore, isMoved, type Occurrence } from "../records/chores.ts";
import { type Day, type DayRange, latest, monthOf, monthRange, plusDays, weekOf } from "../time/days.ts";
import { byDate, isUntouched, onlyIdOf, ownerOf, reassigned, termsOf, withDetails } from "./occurrence.ts";
import { ENDED, outliving } from "./plan.ts";
import {
  circumstancesOf,
  dayOfChange,
  horizon,
  type Plan,
  planChore,
  type PlanScope,
  type Revision,
} from "./planner.ts";
import {
  DAYS_PLANNED_AHEAD,
  DAYS_UNTIL_MISSED,
  haveSameDays,
  isScheduled,
  nextScheduledDays,
  scheduledDays,
} from "./schedule.ts";
import { childOn, haveSameChildren, haveSameWeeks, nextAfterEdit, swapsWeekly, withTurn } from "./turns.ts";
import type { Turn } from "./turns.ts";

/** A chore before and after a change. */
export interface ChoreEdit {
  before: Chore;
  chore: Chore;
  /** As `occurrencesInReach` finds them. */
  existing: readonly Occurrence[];
  includeCurrent?: boolean;
  /** In place of going on with whoever was next. */
  turn?: Turn;
}

/** One from as far ahead as the horizon may have been moved to a day that has passed since. */
export function daysInReach(today: Day): { from: Day } {
  return { from: plusDays(today, -DAYS_PLANNED_AHEAD) };
}

export function occurrencesInReach({ draft, today }: Scope, chore: Chore): Occurrence[] {
  const found = draft.find("occurrences", { date: daysInReach(today), choreId: chore.id });
  const onlyId = onlyIdOf(chore);
  const older = onlyId && !found.some(({ id }) => id === onlyId) && draft.get("occurrences", onlyId);
  return older ? [older, ...found] : found;
}

/** Today's open occurrence of a repeating chore, which an edit or deletion reaches only when the parent says so. */
export function currentOccurrence(
  chore: Chore,
  occurrences: Iterable<Occurrence>,
  today: Day,
): Occurrence | undefined {
  if (chore.repeat === "none") return undefined;
  return [...occurrences].find(
    ({ choreId, date, status }) => choreId === chore.id && date === today && status === "open",
  );
}

export function firstDayReached(scope: PlanScope, includeCurrent?: boolean): Day {
  return plusDays(dayOfChange(scope), includeCurrent ? 0 : 1);
}

/** Only planned so far: nobody has done it, though it may have been skipped, moved or handed over. */
export function isPlannedFrom(first: Day, occurrence: Occurrence): boolean {
  return occurrence.date >= first && (isUntouched(occurrence) || occurrence.status === "skipped");
}

/** Nobody has chosen anything about it, so the schedule alone says whether it stands and whose it is. */
function isLoose(occurrence: Occurrence): boolean {
  return isUntouched(occurrence) && !isMoved(occurrence) && !occurrence.handedOver;
}

/** Of the occurrences that a change leaves alone, the recent ones, for which the chore's details still matter. */
function recent(occurrences: readonly Occurrence[], today: Day): Occurrence[] {
  return occurrences.filter(({ date }) => date >= plusDays(today, -DAYS_UNTIL_MISSED));
}

function periodOf({ repeat, weekStartsOn = 1 }: Chore, day: Day): DayRange {
  if (repeat === "monthly") return monthRange(monthOf(day));
  return repeat === "weekly" ? weekOf(day, weekStartsOn) : { from: day, until: day };
}

/** The new schedule's days from `from` on for which there is no room beside the `staying` original dates. */
function daysLeftOut({ before, chore }: ChoreEdit, staying: Day[], from: Day): Day[] {
  const periods = new Map(staying.map((day) => [periodOf(chore, day).from, periodOf(chore, day)]));
  return [...periods.values()].flatMap((period) => {
    const stays = staying.filter((day) => period.from <= day && day <= period.until);
    const days = scheduledDays(chore, { ...period, from: latest(from, period.from) });
    const free = days.filter((day) => !stays.includes(day));
    // A week that was daily until now still gets its Saturday.
    const formerMost = before.repeat === chore.repeat ? 0 : scheduledDays(before, period).length;
    const room = Math.max(chore.weekdays.length, 1, formerMost) - stays.length;
    const crowded = free.slice(0, Math.max(0, free.length - room));
    return [...crowded, ...days.filter((day) => stays.includes(day))];
  });
}

/** The first day from which the edit gives other days than before, if it does. */
function firstNewDay({ before, chore }: ChoreEdit, first: Day): Day | undefined {
  if (!haveSameDays(before, chore, first)) return first;
  const { endDate } = before;
  const isExtended = endDate && (!chore.endDate || chore.endDate > endDate);
  return isExtended ? latest(first, plusDays(endDate, 1)) : undefined;
}

/** The chore with its turns counted anew, if the edit changes who does it. */
function withNewTurns(edit: ChoreEdit, chore: Chore, loose: Occurrence[], first: Day): Chore | undefined {
  const { before, turn } = edit;
  if (turn) return withTurn(chore, turn);
  const keepsWeeks = haveSameWeeks(before, chore);
  const keepsRhythm =
    swapsWeekly(before) || swapsWeekly(chore) ? keepsWeeks : haveSameDays(before, chore, first);
  if (haveSameChildren(before, chore) && (keepsRhythm || chore.assignment !== "turns")) return undefined;

  const chosen = edit.existing.filter((each) => !loose.includes(each)).map((each) => each.originalDate);
  const taken = [...chosen, ...(chore.leftOutDates ?? [])];
  const coming = nextScheduledDays({ ...chore, endDate: undefined }, first, taken.length + 1);
  const date = coming.find((day) => !taken.includes(day)) ?? first;
  const next = keepsWeeks ? loose.find((each) => each.date === date) : loose[0];
  const [formerDay = date] = keepsWeeks ? [date] : nextScheduledDays(before, first, 1);
  const childId = nextAfterEdit(before, chore.childIds, next ? ownerOf(next) : childOn(before, formerDay));
  return withTurn(chore, { date, childId: childId ?? "" });
}

/** What was moved or handed over keeps its child, and what was skipped does while that child takes part. */
function keepsItsChild(occurrence: Occurrence, { childIds }: Chore): boolean {
  const { childId, handedOver } = occurrence;
  if (!childId || isLoose(occurrence)) return false;
  return !!handedOver || isMoved(occurrence) || childIds.includes(childId);
}

/** The plan of a repeating chore after an edit. It doubles nothing, and what a person chose stands. */
export function replanned(scope: PlanScope, edit: ChoreEdit): Plan {
  const { before, existing } = edit;
  const first = firstDayReached(scope, edit.includeCurrent);
  const reached = existing.filter((each) => isPlannedFrom(first, each)).sort(byDate);
  const loose = reached.filter(isLoose);
  const from = firstNewDay(edit, first);
  const isReplaced = (each: Occurrence): boolean => !!from && each.date >= from && loose.includes(each);
  const staying = existing.filter((each) => !isReplaced(each)).map((each) => each.originalDate);
  const leftOutDates = [
    ...(before.leftOutDates ?? []).filter((day) => day >= dayOfChange(scope) && !(from && day >= from)),
    ...(from ? daysLeftOut(edit, staying, from) : []),
  ];

  const withDays = { ...edit.chore, leftOutDates };
  const withTurns = withNewTurns(edit, withDays, loose, first);
  const chore = withTurns ?? withDays;
  const newEnd = chore.endDate === before.endDate ? undefined : chore.endDate;
  const wanted = reached.map((each): Revision => {
    const hasNoPlace =
      isReplaced(each) && (!isScheduled(chore, each.date) || leftOutDates.includes(each.date));
    if (hasNoPlace || (newEnd && each.date > newEnd)) return { before: each };
    const assigned = withTurns && !keepsItsChild(each, chore) ? reassigned(each, chore) : each;
    // Other children taking part share the passed turns anew.
    const picksAnew = isUntouched(each) && !haveSameChildren(before, chore);
    const seat = picksAnew && { childId: ownerOf(assigned), standIns: undefined };
    return { before: each, after: { ...assigned, ...seat, ...termsOf(chore) } };
  });
  // The nightly step looks at no occurrences, so it must be told of one that a one-off left beyond the horizon.
  const until = horizon(scope.today);
  const madeAhead = wanted.flatMap(({ after }) =>
    after && after.originalDate > until ? after.originalDate : [],
  );
  const all = [...new Set([...leftOutDates, ...madeAhead])].sort();

  const planned = { ...chore, leftOutDates: all.length > 0 ? all : undefined };
  const plan = planChore(planned, circumstancesOf(scope), wanted, from ? { from, until } : undefined);
  const others = recent(existing, scope.today).filter((each) => !reached.includes(each));
  const detailed = others.map((each) => ({ before: each, after: withDetails(each, chore) }));
  return { ...plan, revisions: [...plan.revisions, ...detailed] };
}

/** The plan of a chore that is deleted. What was done or decided stays as history. */
export function ended(scope: PlanScope, chore: Chore, includeCurrent?: boolean): Plan {
  const first = firstDayReached(scope, includeCurrent);
  const existing = chore.active ? occurrencesInReach(scope, chore) : [];
  const kept = new Set(recent(existing, scope.today));
  const revisions = existing.flatMap((each): Revision[] => {
    const isOnly = each.id === onlyIdOf(chore);
    const isOpenOneOff = isOnly && isUntouched(each) && (each.status !== "missed" || includeCurrent);
    if (isOpenOneOff || isPlannedFrom(first, each)) return [{ before: each }];
    return isOnly || kept.has(each) ? [{ before: each, after: outliving(each, chore) }] : [];
  });
  return { chore: { ...chore, ...ENDED }, revisions };
}
