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
  plusDays,
  weekdayOf,
  weekStart,
} from "../time/days.ts";
import type { Schedule } from "../records/chores.ts";

export const DAYS_PLANNED_AHEAD = 60;
export const DAYS_UNTIL_MISSED = 7;

// No schedule leaves a longer gap between two of its days.
const LONGEST_GAP_DAYS = 31;
// More than a week of daily days, and more than a year of monthly ones.
const DAYS_THAT_TELL_APART = 14;

export function weeksBetween({ weekStartsOn }: Schedule, from: Day, day: Day): number {
  return daysBetween(weekStart(from, weekStartsOn), weekStart(day, weekStartsOn)) / 7;
}

function fallsOn(schedule: Schedule, day: Day): boolean {
  const { repeat, weekdays, everyWeeks, dueDate } = schedule;
  switch (repeat) {
    case "none":
      return day === dueDate;
    case "daily":
      return true;
    case "weekly":
      return weekdays.includes(weekdayOf(day)) && weeksBetween(schedule, dueDate, day) % everyWeeks === 0;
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

export function isScheduled(schedule: Schedule, day: Day): boolean {
  return scheduledDays(schedule, { from: day, until: day }).length > 0;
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

/** Whether two schedules give the same days from `from` on, whenever they end. */
export function haveSameDays(a: Schedule, b: Schedule, from: Day): boolean {
  const days = (schedule: Schedule): string =>
    String(nextScheduledDays({ ...schedule, endDate: undefined }, from, DAYS_THAT_TELL_APART));
  return a.repeat === b.repeat && days(a) === days(b);
}
