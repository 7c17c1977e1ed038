import { largestEntryMinor } from "../money/currency.ts";
import {
  type Day,
  dayIn,
  dayInYear,
  type DayRange,
  daysBetween,
  isWithin,
  latest,
  monthOf,
  plusDays,
  plusMonths,
  shiftMonth,
  weekdayOf,
} from "../time/days.ts";
import type { Allowance } from "../records/allowance.ts";

export type PaydayRule = Pick<Allowance, "frequency" | "weekday" | "monthDay" | "startDate">;

export interface Payday {
  date: Day;
  amountMinor: number;
}

const periodDays = ({ frequency }: PaydayRule): number => (frequency === "biweekly" ? 14 : 7);

/** The rule's first payday on or after `from`, whether paused or not. */
export function paydayFrom(rule: PaydayRule, from: Day): Day {
  const start = latest(from, rule.startDate);
  if (rule.frequency === "monthly") {
    const monthDay = rule.monthDay ?? 1;
    const inThisMonth = dayIn(monthOf(start), monthDay);
    return inThisMonth >= start ? inThisMonth : dayIn(shiftMonth(monthOf(start), 1), monthDay);
  }
  const daysToFirst = ((rule.weekday ?? 1) - weekdayOf(rule.startDate) + 7) % 7;
  const periods = Math.ceil((daysBetween(rule.startDate, start) - daysToFirst) / periodDays(rule));
  return plusDays(rule.startDate, daysToFirst + periods * periodDays(rule));
}

/** The days that a payday ends: those after the one before it. */
export function periodEndingOn(rule: PaydayRule, payday: Day): DayRange {
  const previous =
    rule.frequency === "monthly" ? plusMonths(payday, -1) : plusDays(payday, -periodDays(rule));
  return { from: plusDays(previous, 1), until: payday };
}

/** The allowance's amount on a day, with the yearly raises up to it. */
export function amountOn({ amountMinor, amountAsOf, raise }: Allowance, day: Day, currency: string): number {
  if (!raise || day <= amountAsOf) return amountMinor;
  const raisesThrough = (date: Day): number => {
    const year = Number(date.slice(0, 4));
    return dayInYear(year, raise.month, raise.day) <= date ? year : year - 1;
  };
  const raisedMinor = amountMinor + raise.amountMinor * (raisesThrough(day) - raisesThrough(amountAsOf));
  return Math.min(raisedMinor, largestEntryMinor(currency));
}

/**
 * Every payday that is still to be paid, in order and without end.
 * Paying, the editor's preview, the countdown and the calendar all read this one sequence.
 */
function* unpaidPaydays(allowance: Allowance, currency: string, from?: Day): Generator<Payday> {
  const { paused, plannedPause, pastPauses = [], lastPaidFor, payableFrom, startDate } = allowance;
  if (paused) return;
  const pauses = plannedPause ? [...pastPauses, plannedPause] : pastPauses;
  let cursor = latest(startDate, from, payableFrom, lastPaidFor && plusDays(lastPaidFor, 1));
  for (;;) {
    const date = paydayFrom(allowance, cursor);
    const pause = pauses.find((range) => isWithin(date, range));
    if (!pause) yield { date, amountMinor: amountOn(allowance, date, currency) };
    cursor = plusDays(pause?.until ?? date, 1);
  }
}

/** Unpaid paydays up to `until`, and from `from` if that is given. */
export function paydaysIn(
  allowance: Allowance,
  currency: string,
  range: { from?: Day; until: Day },
): Payday[] {
  const paydays: Payday[] = [];
  for (const payday of unpaidPaydays(allowance, currency, range.from)) {
    if (payday.date > range.until) break;
    paydays.push(payday);
  }
  return paydays;
}

/** The next unpaid paydays on or after `from`; none while the pause toggle is on. */
export function nextPaydays(allowance: Allowance, currency: string, from: Day, count: number): Payday[] {
  const paydays: Payday[] = [];
  for (const payday of unpaidPaydays(allowance, currency, from)) {
    if (paydays.push(payday) >= count) break;
  }
  return paydays;
}

/** The first unpaid payday, and the last day of a planned pause that has begun or that puts it off. */
export function paydayOutlook(
  allowance: Allowance,
  currency: string,
  today: Day,
): { next?: Payday; pausedUntil?: Day } {
  const [next] = nextPaydays(allowance, currency, allowance.startDate, 1);
  const pause = allowance.plannedPause;
  const isPutOff =
    pause && next && [today, paydayFrom(allowance, plusDays(today, 1))].some((day) => isWithin(day, pause));
  return { next, pausedUntil: isPutOff ? pause.until : undefined };
}
