import * as z from "zod/mini";

import { day, dayRange, edited, failsWith, id, positiveAmount, weekday } from "../core/fields.ts";
import { derivedId } from "../core/ids.ts";
import {
  type Day,
  dayInYear,
  dayOfMonth,
  type DayRange,
  earliest,
  latest,
  monthOf,
  plusDays,
  shiftMonth,
  weekStart,
} from "../time/days.ts";
import { nextPaydays, type Payday, paydayFrom, type PaydayRule, paydaysIn } from "./paydays.ts";
import { type Allowance, FREQUENCIES } from "../records/allowance.ts";

export const A_LEAP_YEAR = 2028;

const raise = z
  .object({
    amountMinor: positiveAmount,
    month: z.int().check(z.gte(1, { abort: true }), z.lte(12, { abort: true })),
    day: z.int().check(z.gte(1, { abort: true })),
  })
  .check(
    z.refine(({ month, day }) => dayOfMonth(dayInYear(A_LEAP_YEAR, month, day)) === day, {
      ...failsWith("bad_date"),
      path: ["day"],
    }),
  );

const goalId = z.uuid(failsWith("goal_required")).check(z.toLowerCase());

const saving = z.union([
  z.strictObject({
    goalId,
    percent: z.int().check(z.gte(1, failsWith("bad_percent")), z.lte(100, failsWith("bad_percent"))),
  }),
  z.strictObject({ goalId, amountMinor: positiveAmount }),
]);

/** `plannedPause`, `raise` and `saving` keep their value when left out; null removes them. */
export const allowanceInput = z.object({
  childId: id,
  amountMinor: positiveAmount,
  frequency: z.enum(FREQUENCIES),
  weekday: z.nullish(weekday),
  monthDay: z.nullish(z.int().check(z.gte(1), z.lte(28, failsWith("month_day_too_late")))),
  startDate: day,
  paused: z._default(z.boolean(), false),
  plannedPause: z.nullish(dayRange),
  raise: z.nullish(raise),
  saving: z.nullish(saving),
  expect: z.optional(z.object({ revision: z.nullish(z.int()), lastPaidFor: z.nullish(day) })),
});

export type AllowanceInput = z.output<typeof allowanceInput>;

export function allowanceId(childId: string): string {
  return derivedId(childId, "allowance");
}

/** What an edit must remember, so that the new rule pays no day that is settled or was paused. */
function settledDays(current: Allowance, today: Day): Pick<Allowance, "payableFrom" | "pastPauses"> {
  if (current.lastPaidFor) return { payableFrom: today };
  const yesterday = plusDays(today, -1);
  const { plannedPause, paused, pausedOn, startDate } = current;
  const added: DayRange[] = [
    ...(paused ? [{ from: earliest(startDate, pausedOn), until: yesterday }] : []),
    ...(plannedPause ? [{ from: plannedPause.from, until: earliest(plannedPause.until, yesterday) }] : []),
  ].filter(({ from, until }) => from <= until);
  const kept = (current.pastPauses ?? []).filter(
    (old) => !added.some(({ from, until }) => from <= old.from && old.until <= until),
  );
  const pastPauses = [...kept, ...added];
  return { pastPauses: pastPauses.length > 0 ? pastPauses : undefined };
}

/** What every edit sets, be it of the pause toggle alone. */
export function revisionWith(
  paused: boolean,
  current: Allowance | undefined,
  today: Day,
  editedBy: string,
): Pick<Allowance, "paused" | "pausedOn" | "revision" | "editedBy" | "payableFrom" | "pastPauses"> {
  return {
    ...(current && settledDays(current, today)),
    paused,
    pausedOn: paused ? (current?.pausedOn ?? today) : undefined,
    revision: (current?.revision ?? 0) + 1,
    editedBy,
  };
}

/** The editor shows today's amount, raises included. Only at a fresh start is it the amount on the start date. */
function dayOfAmount(current: Allowance | undefined, startDate: Day, today: Day): Day {
  if (current?.lastPaidFor) return today;
  const startsAfresh =
    !current || (current.startDate !== startDate && current.amountAsOf === current.startDate);
  return startsAfresh ? startDate : latest(today, startDate);
}

export function reviseAllowance(
  current: Allowance | undefined,
  input: AllowanceInput,
  today: Day,
  editedBy: string,
): Allowance {
  const { childId, amountMinor, frequency, startDate, paused } = input;
  const isMonthly = frequency === "monthly";
  return {
    id: allowanceId(childId),
    childId,
    amountMinor,
    frequency,
    startDate,
    ...revisionWith(paused, current, today, editedBy),
    amountAsOf: dayOfAmount(current, startDate, today),
    weekday: isMonthly ? undefined : (input.weekday ?? undefined),
    monthDay: isMonthly ? (input.monthDay ?? undefined) : undefined,
    plannedPause: edited(input.plannedPause, current?.plannedPause),
    raise: edited(input.raise, current?.raise),
    saving: edited(input.saving, current?.saving),
    lastPaidFor: current?.lastPaidFor,
  };
}

/** What saving this input pays at once, and the three paydays after that. */
export function previewAllowance(
  current: Allowance | undefined,
  input: AllowanceInput,
  today: Day,
  currency: string,
): { paidNow: Payday[]; upcoming: Payday[] } {
  const revised = reviseAllowance(current, input, today, "");
  return {
    paidNow: paydaysIn(revised, currency, { until: today }),
    upcoming: nextPaydays(revised, currency, plusDays(today, 1), 3),
  };
}

/** A start date that keeps a changed payday from paying a week or month a second time, if one is needed. */
export function startAfterPaidPeriod(
  current: Allowance | undefined,
  rule: PaydayRule,
  today: Day,
): Day | undefined {
  if (!current?.lastPaidFor) return undefined;
  const { lastPaidFor, frequency } = current;
  const dayOf = (each: PaydayRule): number | undefined =>
    each.frequency === "monthly" ? each.monthDay : each.weekday;
  if (frequency === rule.frequency && dayOf(current) === dayOf(rule)) return undefined;
  const nextPeriod =
    frequency === "monthly"
      ? `${shiftMonth(monthOf(lastPaidFor), 1)}-01`
      : plusDays(weekStart(lastPaidFor), frequency === "biweekly" ? 14 : 7);
  return paydayFrom(rule, latest(today, plusDays(lastPaidFor, 1))) < nextPeriod ? nextPeriod : undefined;
}
