import assert from "node:assert/strict";
import { test } from "node:test";

import { dayOfLocalDate, localDateOfDay } from "./days.ts";

test("a day picked just after midnight in Copenhagen is the same day in Los Angeles", () => {
  process.env.TZ = "Europe/Copenhagen";
  const day = dayOfLocalDate(new Date("2026-10-04T22:15Z"));
  assert.equal(day, "2026-10-05");
  process.env.TZ = "America/Los_Angeles";
  assert.equal(localDateOfDay(day).toDateString(), "Mon Oct 05 2026");
});
