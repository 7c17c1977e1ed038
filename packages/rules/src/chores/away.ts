import { LIMITS } from "../core/limits.ts";
import type { Absence } from "../records/chores.ts";
import { type Day, type DayRange, daysBetween, latest, plusDays } from "../time/days.ts";
import { nextScheduledDays, scheduledDays } from "./schedule.ts";
import { childOn, type Rota, type Turn, withTurn } from "./turns.ts";

function covers({ from, until, everyWeeks, endDate }: Absence, day: Day): boolean {
  if (day < from) return false;
  if (!everyWeeks) return day <= until;
  return day <= (endDate ?? day) && daysBetween(from, day) % (7 * everyWeeks) <= daysBetween(from, until);
}

export function isAway(absences: readonly Absence[], childId: string, day: Day): boolean {
  return absences.some((absence) => absence.childId === childId && covers(absence, day));
}

/** Nothing, for one that repeats for good. */
export function lastDayAway({ until, everyWeeks, endDate }: Absence): Day | undefined {
  return everyWeeks ? endDate : until;
}

/** The stretch of days that an absence covers today, or else next. */
export function comingStretch({ from, until, everyWeeks }: Absence, today: Day): DayRange {
  if (!everyWeeks || until >= today) return { from, until };
  const shift = Math.ceil(daysBetween(until, today) / (7 * everyWeeks)) * 7 * everyWeeks;
  return { from: plusDays(from, shift), until: plusDays(until, shift) };
}

// Enough for every child of the largest family to have had a week's turn in each of two homes.
const DAYS_LOOKED_AT = 2 * 7 * LIMITS.children;

/** A child who is away whenever it is their turn, and the turn that would give everyone some, if there is one. */
export interface TurnlessChild {
  childId: string;
  otherOrder?: Turn;
}

export function turnlessChild(
  rota: Rota,
  absences: readonly Absence[],
  from: Day,
): TurnlessChild | undefined {
  const repeating = absences.filter(({ everyWeeks, endDate = from }) => everyWeeks && endDate >= from);
  if (rota.assignment !== "turns" || repeating.length === 0) return undefined;
  const start = latest(from, rota.dueDate, ...repeating.map((absence) => absence.from));
  const days = scheduledDays(rota, { from: start, until: plusDays(start, DAYS_LOOKED_AT) });
  const turnlessIn = (order: Rota): string | undefined =>
    order.childIds.find((childId) => {
      const own = days.filter((day) => childOn(order, day) === childId);
      return own.length > 1 && own.every((day) => isAway(repeating, childId, day));
    });
  const childId = turnlessIn(rota);
  const [date] = nextScheduledDays(rota, from, 1);
  if (!childId || !date) return undefined;
  const turns = rota.childIds.map((first) => ({ date, childId: first }));
  return { childId, otherOrder: turns.find((turn) => !turnlessIn(withTurn(rota, turn))) };
}
