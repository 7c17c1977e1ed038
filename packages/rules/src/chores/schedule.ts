import {
  type Day,
  dayIn,
  dayOfMonth,
  type DayRange,
  daysBetween,
  daysOf,
  earliest,
  latest,
  monthOf,
  monthsBetween,
  plusDays,
  weekdayOf,
  weekStart,
} from "../time/days.ts";
import type { Chore, Schedule } from "../records/chores.ts";

export const DAYS_PLANNED_AHEAD = 60;
export const DAYS_UNTIL_MISSED = 7;

// No schedule leaves a longer gap between two of its days.
const LONGEST_GAP_DAYS = 31;

export type Rota = Schedule & Pick<Chore, "assignment" | "childIds" | "turnBy" | "turnsFrom" | "firstTurn">;

function weeksSince(from: Day, day: Day): number {
  return daysBetween(weekStart(from), weekStart(day)) / 7;
}

function fallsOn({ repeat, weekdays, everyWeeks, dueDate }: Schedule, day: Day): boolean {
  switch (repeat) {
    case "none":
      return day === dueDate;
    case "daily":
      return true;
    case "weekly":
      return weekdays.includes(weekdayOf(day)) && weeksSince(dueDate, day) % everyWeeks === 0;
    case "monthly":
      return day === dayIn(monthOf(day), dayOfMonth(dueDate));
  }
}

/** The schedule's last possible day, if it has one. */
export function lastDayOf({ repeat, dueDate, endDate }: Schedule): Day | undefined {
  return repeat === "none" ? dueDate : endDate;
}

export function scheduledDays(schedule: Schedule, { from, until }: DayRange): Day[] {
  const range = { from: latest(from, schedule.dueDate), until: earliest(until, lastDayOf(schedule)) };
  return daysOf(range).filter((day) => fallsOn(schedule, day));
}

/** The schedule's next days from `from` on. A one-off chore gives its day even when that is past. */
export function nextScheduledDays(schedule: Schedule, from: Day, count: number): Day[] {
  if (schedule.repeat === "none") return [schedule.dueDate];
  const days: Day[] = [];
  let start = latest(from, schedule.dueDate);
  while (days.length < count && start <= (schedule.endDate ?? start)) {
    const until = plusDays(start, LONGEST_GAP_DAYS);
    days.push(...scheduledDays(schedule, { from: start, until }));
    start = plusDays(until, 1);
  }
  return days.slice(0, count);
}

/** How many turns lie between two of the schedule's days. It depends on dates alone, not on who did what. */
function turnsBetween(rota: Rota, first: Day, day: Day): number {
  if (rota.repeat === "monthly") return monthsBetween(first, day);
  if (rota.repeat !== "weekly")
    return rota.turnBy === "week" ? weeksSince(first, day) : daysBetween(first, day);
  const rounds = weeksSince(first, day) / rota.everyWeeks;
  if (rota.turnBy === "week") return rounds;
  const place = (each: Day): number => rota.weekdays.indexOf(weekdayOf(each));
  return rounds * rota.weekdays.length + place(day) - place(first);
}

/** The children who may get the chore on one of its days. With turns, the first is the one whose turn it is. */
export function candidatesOn(rota: Rota, day: Day): string[] {
  const { assignment, childIds, firstTurn = 0 } = rota;
  if (assignment !== "turns") return childIds;
  const turn = (firstTurn + turnsBetween(rota, rota.turnsFrom, day)) % childIds.length;
  return [...childIds.slice(turn), ...childIds.slice(0, turn)];
}

/** Where in `childIds` a changed rota goes on: with whoever was next, unless the parent has set a new order. */
export function turnCarriedOver(before: Rota, childIds: string[], from: Day): number {
  const staying = (ids: string[], among: string[]): string[] => ids.filter((id) => among.includes(id));
  const keepsOrder =
    String(staying(before.childIds, childIds)) === String(staying(childIds, before.childIds));
  const [nextDay] = nextScheduledDays(before, from, 1);
  if (before.assignment !== "turns" || !keepsOrder || !nextDay) return 0;
  const [next] = staying(candidatesOn(before, nextDay), childIds);
  return next ? childIds.indexOf(next) : 0;
}
