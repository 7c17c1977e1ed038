import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { newFamily, perform, wholeLedger } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";

const DAY_MS = 86_400_000;
const START = Date.parse("2026-10-06T10:00:00Z");
const ZONES = [
  "Europe/Copenhagen",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
];
const shift = (day, days) => new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** Walks one day at a time, and shares no code with the rules. */
class NaiveAllowance {
  rows = [];

  constructor(public zone) {
    this.today = this.dateAt(START);
  }

  dateAt(ms) {
    return new Date(ms).toLocaleDateString("en-CA", { timeZone: this.zone });
  }

  isPayday(day) {
    const { frequency, weekday, monthDay, startDate } = this.rule;
    if (day < startDate) return false;
    if (frequency === "monthly") return Number(day.slice(8)) === monthDay;
    const weeks = Math.floor((Date.parse(day) - Date.parse(startDate)) / DAY_MS / 7);
    return new Date(day).getUTCDay() === weekday % 7 && (frequency === "weekly" || weeks % 2 === 0);
  }

  isPaused(day) {
    const { paused, plannedPause } = this.rule;
    return paused || (plannedPause && plannedPause.from <= day && day <= plannedPause.until);
  }

  pay(day) {
    if (this.isPayday(day) && !this.isPaused(day) && !this.rows.some(({ date }) => date === day))
      this.rows.push({ date: day, amountMinor: this.amountMinor });
  }

  beginDay(day) {
    const { raise, startDate } = this.rule;
    if (
      raise &&
      day > startDate &&
      Number(day.slice(5, 7)) === raise.month &&
      Number(day.slice(8)) === raise.day
    )
      this.amountMinor += raise.amountMinor;
    this.pay(day);
  }

  set(rule) {
    Object.assign(this, { rule, amountMinor: rule.amountMinor });
    for (let day = rule.startDate; day <= this.today; day = shift(day, 1)) this.beginDay(day);
  }

  pause(pause) {
    Object.assign(this.rule, pause);
    this.pay(this.today);
  }

  reach(ms) {
    while (this.today < this.dateAt(ms)) this.beginDay((this.today = shift(this.today, 1)));
  }
}

const between = (min, max) => fc.integer({ min, max });
const rules = fc.record({
  amountMinor: between(1, 9000),
  frequency: fc.constantFrom("weekly", "biweekly", "monthly"),
  weekday: between(1, 7),
  monthDay: between(1, 28),
  raise: fc.option(fc.record({ amountMinor: between(1, 500), month: between(1, 12), day: between(1, 28) })),
  startsIn: between(-300, 40),
});
const pauses = fc.record({
  paused: fc.constantFrom(false, false, false, true),
  pauseIn: fc.option(fc.tuple(between(0, 60), between(0, 40))),
});
const steps = fc.array(
  fc.record({
    hours: fc.oneof(between(0, 50), between(500, 4000)),
    ticks: fc.boolean(),
    pause: fc.option(pauses, { freq: 2 }),
    zone: fc.option(fc.constantFrom(...ZONES), { freq: 2 }),
  }),
  { minLength: 20, maxLength: 30 },
);

test("random rules, pauses, zones and downtime over years pay what a naive day-by-day model pays", async () => {
  const agrees = async (timeZone, { startsIn, ...first }, script) => {
    const server = await startTestServer({ now: new Date(START).toISOString() });
    try {
      const { parent, ava } = await newFamily(server, { timeZone });
      await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
      const model = new NaiveAllowance(timeZone);
      const setPause = ({ paused, pauseIn }) => {
        const { today } = model;
        const plannedPause = pauseIn && {
          from: shift(today, pauseIn[0]),
          until: shift(today, pauseIn[0] + pauseIn[1]),
        };
        model.pause({ paused, plannedPause });
        return perform(parent, "editAllowance", { paused, plannedPause, childId: ava.id });
      };
      const rule = { ...first, startDate: shift(model.today, startsIn) };
      await perform(parent, "setAllowance", { ...rule, childId: ava.id });
      model.set(rule);
      let now = START;
      for (const { hours, ticks, pause, zone } of script) {
        now += hours * 3_600_000;
        await server.setTime(new Date(now).toISOString(), ticks);
        model.reach(now);
        // After a leap the clock leaves the family to its next request.
        if (hours > 200) await perform(parent, "runAllowances", {});
        if (pause) await setPause(pause);
        if (zone) await perform(parent, "editFamily", { timeZone: (model.zone = zone) });
        model.reach(now);
      }
      await perform(parent, "runAllowances", {});
      assert.deepEqual(
        (await wholeLedger(parent, ava.id)).reverse().map(({ date, amountMinor }) => ({ date, amountMinor })),
        model.rows,
      );
    } finally {
      await server.close();
    }
  };
  await fc.assert(fc.asyncProperty(fc.constantFrom(...ZONES), rules, steps, agrees), {
    seed: 1,
    numRuns: 15,
    endOnFailure: true,
  });
});
