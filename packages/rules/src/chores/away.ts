import type { Absence } from "../records/chores.ts";
import { type Day, type DayRange, daysBetween, daysOf } from "../time/days.ts";

function covers({ from, until, everyWeeks, endDate }: Absence, day: Day): boolean {
  if (day < from) return false;
  if (!everyWeeks) return day <= until;
  return day <= (endDate ?? day) && daysBetween(from, day) % (7 * everyWeeks) <= daysBetween(from, until);
}

export function isAway(absences: readonly Absence[], childId: string, day: Day): boolean {
  return absences.some((absence) => absence.childId === childId && covers(absence, day));
}

export function daysAway(absences: readonly Absence[], childId: string, range: DayRange): Day[] {
  return daysOf(range).filter((day) => isAway(absences, childId, day));
}
