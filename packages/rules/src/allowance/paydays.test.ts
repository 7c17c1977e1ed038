import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { daysOf, plusDays } from "../time/days.ts";
import { reviseAllowance } from "./edit.ts";
import { paydaysIn } from "./paydays.ts";

const rules = fc.record({
  frequency: fc.constantFrom("weekly", "biweekly", "monthly"),
  weekday: fc.integer({ min: 1, max: 7 }),
  monthDay: fc.integer({ min: 1, max: 28 }),
  startDate: fc.nat(700).map((days) => plusDays("2026-01-01", days)),
  plannedPause: fc
    .nat(900)
    .map((days) => ({ from: plusDays("2026-01-01", days), until: plusDays("2026-02-01", days) })),
  raise: fc.record({
    amountMinor: fc.constant(500),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 28 }),
  }),
});

function dayByDay({ frequency, weekday, monthDay, startDate, plannedPause, raise }, until) {
  const paid = [];
  let [amountMinor, weeks] = [2000, 0];
  for (const date of daysOf({ from: startDate, until })) {
    const at = new Date(date);
    if (date > startDate && at.getUTCMonth() + 1 === raise.month && at.getUTCDate() === raise.day)
      amountMinor += 500;
    const isWeekly = at.getUTCDay() === weekday % 7 && (frequency === "weekly" || weeks++ % 2 === 0);
    const isPayday = frequency === "monthly" ? at.getUTCDate() === monthDay : isWeekly;
    if (isPayday && (date < plannedPause.from || date > plannedPause.until)) paid.push({ date, amountMinor });
  }
  return paid;
}

test("paydays and their amounts equal a naive day-by-day model over several years", () => {
  const agrees = (rule) => {
    const allowance = reviseAllowance(
      undefined,
      { ...rule, childId: "ava", amountMinor: 2000, paused: false },
      rule.startDate,
      "",
    );
    assert.deepEqual(
      paydaysIn(allowance, "DKK", { until: "2030-01-01" }).map(({ date, amountMinor }) => ({
        date,
        amountMinor,
      })),
      dayByDay(rule, "2030-01-01"),
    );
  };
  fc.assert(fc.property(rules, agrees), { seed: 1 });
});
