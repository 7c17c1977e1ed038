import * as z from "zod/mini";

import { expected } from "../core/edit.ts";
import { day, dayRange, failsWith, id, positiveAmount } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { CHANGEOVERS } from "../records/allowance.ts";
import { dayInYear, dayOfMonth } from "../time/days.ts";
import { rhythmFields } from "./rhythm.ts";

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

const atMost = (code: "limit_pauses" | "limit_savings", limit: number): z.core.$ZodCheck<unknown[]> =>
  z.refine<unknown[]>(({ length }) => length <= limit, failsWith(code, { limit }));

const terms = z.object({ amountMinor: positiveAmount, ...rhythmFields, startDate: day });

/** These keep their value when left out, and null removes them. The singular stands for the first of its list. */
const options = {
  plannedPause: z.nullish(dayRange),
  raise: z.nullish(raise),
  saving: z.nullish(saving),
  plannedPauses: z.nullish(z.array(dayRange).check(atMost("limit_pauses", LIMITS.plannedPauses))),
  savings: z.nullish(z.array(saving).check(atMost("limit_savings", LIMITS.savingShares))),
  tiedToChores: z.nullish(z.boolean()),
  changeover: z.nullish(z.enum(CHANGEOVERS)),
};

export const allowanceInput = z.object({
  childId: id,
  ...terms.shape,
  paused: z._default(z.boolean(), false),
  ...options,
  expect: z.optional(z.object({ revision: z.nullish(z.int()), lastPaidFor: z.nullish(day) })),
});

export const allowanceEdit = z.object({
  childId: id,
  ...z.partial(terms).shape,
  /** Null drops the later start of a pending change. */
  startDate: z.nullish(day),
  paused: z.optional(z.boolean()),
  ...options,
  expect: expected,
});

export type AllowanceInput = z.output<typeof allowanceInput>;
export type AllowanceEdit = Omit<z.output<typeof allowanceEdit>, "expect">;
