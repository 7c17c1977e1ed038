import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import rrule from "rrule";

import { plusDays } from "../time/days.ts";
import { nextScheduledDays } from "./schedule.ts";

const { RRule } = rrule;

test("a monthly chore falls on a shorter month's last day, then returns to its own", () => {
  const schedule = { repeat: "monthly", weekdays: [], everyWeeks: 1, dueDate: "2027-01-31" };
  assert.deepEqual(nextScheduledDays(schedule, "2027-02-01", 2), ["2027-02-28", "2027-03-31"]);
});

test("the dates of random rules agree with an RFC 5545 library", () => {
  const schedules = fc.record({
    repeat: fc.constantFrom("daily", "weekly", "monthly"),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    everyWeeks: fc.constantFrom(1, 2),
    dueDate: fc.nat(1500).map((days) => plusDays("2026-01-01", days)),
  });
  const agrees = (schedule, length) => {
    const { repeat, weekdays, everyWeeks, dueDate } = schedule;
    const endDate = plusDays(dueDate, length);
    const frequency = {
      daily: { freq: RRule.DAILY },
      weekly: { freq: RRule.WEEKLY, interval: everyWeeks, byweekday: weekdays.map((day) => day - 1) },
      // The earlier of the due date's day and the month's last.
      monthly: { freq: RRule.MONTHLY, bymonthday: [Number(dueDate.slice(8)), -1], bysetpos: 1 },
    }[repeat];
    const expected = new RRule({ ...frequency, dtstart: new Date(dueDate), until: new Date(endDate) }).all();
    assert.deepEqual(
      nextScheduledDays({ ...schedule, endDate }, dueDate, 999),
      expected.map((date) => date.toISOString().slice(0, 10)),
    );
  };
  fc.assert(fc.property(schedules, fc.nat(500), agrees), { seed: 1, numRuns: 300 });
});
