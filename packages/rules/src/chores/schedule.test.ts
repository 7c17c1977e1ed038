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

test("weekly dates agree with an RFC 5545 library", () => {
  const agrees = (offset, weekdays, everyWeeks) => {
    const dueDate = plusDays("2026-01-01", offset);
    const rule = new RRule({
      freq: RRule.WEEKLY,
      interval: everyWeeks,
      byweekday: weekdays.map((day) => day - 1),
      dtstart: new Date(dueDate),
      count: 20,
    });
    const expected = rule.all().map((date) => date.toISOString().slice(0, 10));
    assert.deepEqual(
      nextScheduledDays({ repeat: "weekly", weekdays, everyWeeks, dueDate }, dueDate, 20),
      expected,
    );
  };
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      fc.constantFrom(1, 2),
      agrees,
    ),
    { seed: 1 },
  );
});
