import * as z from "zod/mini";

import { failsWith, weekday } from "../core/fields.ts";
import { refuseField } from "../core/refusal.ts";
import { FREQUENCIES, type PaydayRule, type Rhythm } from "../records/allowance.ts";
import {
  type Day,
  dayIn,
  daysBetween,
  latest,
  monthOf,
  plusDays,
  plusMonths,
  shiftMonth,
  weekdayOf,
} from "../time/days.ts";

export const rhythmFields = {
  frequency: z.enum(FREQUENCIES),
  weekday: z.nullish(weekday),
  monthDay: z.nullish(z.int().check(z.gte(1), z.lte(28, failsWith("month_day_too_late")))),
};

type GivenRhythm = Pick<Rhythm, "frequency"> & { weekday?: number | null; monthDay?: number | null };

/** Only the day that the frequency uses. */
export function rhythmOf({ frequency, weekday, monthDay }: GivenRhythm): Rhythm {
  return frequency === "monthly"
    ? { frequency, weekday: undefined, monthDay: monthDay ?? refuseField("monthDay", "required") }
    : { frequency, weekday: weekday ?? refuseField("weekday", "required"), monthDay: undefined };
}

export function isSameRhythm(a: Rhythm, b: Rhythm): boolean {
  const day = a.frequency === "monthly" ? "monthDay" : "weekday";
  return a.frequency === b.frequency && a[day] === b[day];
}

const periodDays = ({ frequency }: Rhythm): number => (frequency === "biweekly" ? 14 : 7);

/** The rule's first payday on or after `from`, whether paused or not. */
export function paydayFrom(rule: PaydayRule, from?: Day): Day {
  const begin = rule.runsFrom ?? rule.startDate;
  const start = latest(begin, from);
  if (rule.frequency === "monthly") {
    const monthDay = rule.monthDay ?? 1;
    const inThisMonth = dayIn(monthOf(start), monthDay);
    return inThisMonth >= start ? inThisMonth : dayIn(shiftMonth(monthOf(start), 1), monthDay);
  }
  const daysToFirst = ((rule.weekday ?? 1) - weekdayOf(begin) + 7) % 7;
  const periods = Math.ceil((daysBetween(begin, start) - daysToFirst) / periodDays(rule));
  return plusDays(begin, daysToFirst + periods * periodDays(rule));
}

export function periodEarlier(rhythm: Rhythm, payday: Day): Day {
  return rhythm.frequency === "monthly" ? plusMonths(payday, -1) : plusDays(payday, -periodDays(rhythm));
}

/** The rule's paydays from a day on, without end. */
export function* paydayDates(rule: PaydayRule, from?: Day): Generator<Day> {
  for (let date = paydayFrom(rule, from); ; date = paydayFrom(rule, plusDays(date, 1))) yield date;
}
