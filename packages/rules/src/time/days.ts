import { UTCDateMini } from "@date-fns/utc/date/mini";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";

import { remembering } from "./remembering.ts";

/** A calendar date as `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;
/** A moment as an ISO 8601 string in UTC. */
export type Instant = string;

/** Both ends count. */
export interface DayRange {
  from: Day;
  until: Day;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

const pad = (value: number): string => String(value).padStart(2, "0");

// In UTC, so that the zone of the machine can neither skip nor repeat a day.
const toDate = (day: Day): Date => new UTCDateMini(Date.parse(day));

/** The day that a date picker means: it sets the device's local fields. */
export function dayOfLocalDate(date: Date): Day {
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** Local noon, which stays on its day through any clock change. */
export function localDateOfDay(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayOfMonth(day), 12);
}

export const plusDays = remembering((day, count: number): Day => dayOfLocalDate(addDays(toDate(day), count)));

/** A day that the target month lacks becomes that month's last. */
export function plusMonths(day: Day, count: number): Day {
  return dayOfLocalDate(addMonths(toDate(day), count));
}

export const daysBetween = remembering((from, to: Day): number =>
  differenceInCalendarDays(toDate(to), toDate(from)),
);

export function monthsBetween(from: Day | Month, to: Day | Month): number {
  const ordinal = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return ordinal(to) - ordinal(from);
}

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = remembering<void, number>((day) => getISODay(toDate(day)));

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, count: number): Month {
  return monthOf(plusMonths(`${month}-01`, count));
}

/** The given day of a month, or the month's last when it is shorter. */
export function dayIn(month: Month, day: number): Day {
  return `${month}-${pad(Math.min(day, getDaysInMonth(toDate(`${month}-01`))))}`;
}

export function dayInYear(year: number, month: number, day: number): Day {
  return dayIn(`${year}-${pad(month)}`, day);
}

export function monthRange(month: Month): DayRange {
  return { from: `${month}-01`, until: dayIn(month, 31) };
}

export function weekStart(day: Day, firstWeekday = 1): Day {
  return plusDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}

export function weekOf(day: Day, firstWeekday: number): DayRange {
  const from = weekStart(day, firstWeekday);
  return { from, until: plusDays(from, 6) };
}

export function daysOf({ from, until }: DayRange): Day[] {
  return Array.from({ length: Math.max(0, daysBetween(from, until) + 1) }, (_, index) =>
    plusDays(from, index),
  );
}

export function isWithin(day: Day, { from, until }: DayRange): boolean {
  return from <= day && day <= until;
}

export function latest(first: Day, ...others: (Day | undefined)[]): Day {
  return others.reduce<Day>((best, day) => (day !== undefined && day > best ? day : best), first);
}

export function earliest(first: Day, ...others: (Day | undefined)[]): Day {
  return others.reduce<Day>((best, day) => (day !== undefined && day < best ? day : best), first);
}
