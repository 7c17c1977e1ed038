import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { AVA, BEN, CARL, Household } from "../testing/household.ts";

// What a family expects of its plan, whatever it does to it. Nothing here comes from the planner, not even dates.

const START = "2027-01-11";
const shift = (day, count) => new Date(Date.parse(day) + count * 864e5).toISOString().slice(0, 10);
const weekdayOf = (day) => new Date(day).getUTCDay() || 7;
const plain = (value) => JSON.parse(JSON.stringify(value));

const child = fc.constantFrom(AVA, BEN, CARL);
const several = fc.shuffledSubarray([AVA, BEN, CARL], { minLength: 2 });
const who = fc.oneof(
  fc.record({ assignment: fc.constant("one"), childId: child }),
  {
    weight: 3,
    arbitrary: fc.record({
      assignment: fc.constant("turns"),
      childIds: several,
      turnBy: fc.constantFrom("occurrence", "week"),
    }),
  },
  fc.record({ assignment: fc.constant("grabs"), childIds: several }),
);
const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 3 });
const repeat = fc.constantFrom("none", "daily", "weekly", "weekly", "weekly", "monthly");
const when = fc.record({
  repeat,
  weekdays,
  everyWeeks: fc.constantFrom(1, 1, 2),
  inDays: fc.oneof(fc.nat(6), fc.nat(80)),
});
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const edit = (fields) => step("edit", { fields, includeCurrent: fc.boolean() });
const stay = {
  childId: child,
  inDays: fc.nat(70),
  length: fc.nat(5),
  everyWeeks: fc.constantFrom(undefined, 1, 2),
};
const place = fc.oneof(fc.nat(3), fc.nat(60));
const steps = fc.oneof(
  edit(when),
  edit(fc.record({ weekdays })),
  edit(fc.record({ inDays: fc.nat(20) })),
  edit(fc.record({ repeat, weekdays })),
  edit(fc.record({ endsInDays: fc.option(fc.nat(90), { freq: 3 }) })),
  edit(who),
  step("reword", { rewardMinor: fc.integer({ min: 1, max: 9 }), includeCurrent: fc.boolean() }),
  step("act", {
    name: fc.constantFrom("skipOccurrence", "claimOccurrence", "approveOccurrence"),
    place,
    childId: child,
  }),
  step("act", {
    name: fc.constantFrom("moveOccurrence", "handOverOccurrence"),
    place,
    childId: child,
    inDays: fc.nat(70),
  }),
  step("away", stay),
  step("away after all not", stay),
  step("wait", { days: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 9, max: 70 })) }),
);

class Family {
  home = new Household(START);
  /** What a person last did to each occurrence. */
  choices = new Map();
  hasRepeated = false;
  hasEnded = false;

  constructor(weekStartsOn, schedule, children) {
    const fields = { title: "Dishes", rewardMinor: 100, weekStartsOn, ...children, ...this.dated(schedule) };
    this.id = this.home.must("addChore", fields);
  }

  get chore() {
    return this.home.records.chores.get(this.id);
  }

  get plan() {
    return plain(this.home.all("occurrences")).sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
  }

  get places() {
    return this.plan.map(({ id, date, childId, status, offeredTo }) => ({
      id,
      date,
      childId,
      status,
      offeredTo,
    }));
  }

  dated({ inDays, endsInDays, ...fields }) {
    const { today } = this.home;
    const endDate =
      endsInDays === null ? null : endsInDays === undefined ? undefined : shift(today, endsInDays);
    return { ...fields, dueDate: inDays === undefined ? undefined : shift(today, inDays), endDate };
  }

  absence({ childId, inDays, length, everyWeeks }) {
    const from = shift(this.home.today, inDays);
    return { childIds: [childId], from, until: shift(from, length), everyWeeks, replaces: [] };
  }

  isAway(childId, day) {
    return this.home.all("absences", { childId }).some(({ from, until, everyWeeks }) => {
      for (let days = 0; shift(from, days) <= day; days += everyWeeks ? 7 * everyWeeks : 9999)
        if (day <= shift(until, days)) return true;
      return false;
    });
  }

  /** Saves an edit, after previewing it as a device does: on the occurrences since last month began. */
  save(input) {
    const { home } = this;
    const stored = home.records;
    const held = `${shift(`${home.today.slice(0, 7)}-01`, -1).slice(0, 7)}-01`;
    const coming = () => this.plan.filter(({ date }) => date >= home.today);
    home.records = {
      ...stored,
      occurrences: new Map([...stored.occurrences].filter(([, { date }]) => date >= held)),
    };
    const previewed = [home.run("editChore", { id: this.id, ...input }), coming()];
    home.records = stored;
    const refusal = home.run("editChore", { id: this.id, ...input });
    assert.deepEqual([refusal, coming()], previewed, "the preview is what saving does");
    return refusal;
  }
}

/** The most days that a schedule has in a week or in a month. */
function most({ repeat, weekdays }, period) {
  const inAWeek = { none: 1, daily: 7, weekly: weekdays.length, monthly: 1 }[repeat];
  return period === "week" || repeat === "none" || repeat === "monthly" ? inAWeek : inAWeek * 5;
}

function countsBy(period, plan, weekStartsOn) {
  const counts = new Map();
  for (const { originalDate: day } of plan) {
    const key = period === "month" ? day.slice(0, 7) : shift(day, -((weekdayOf(day) - weekStartsOn + 7) % 7));
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

const STEPS = {
  edit(family, { fields, includeCurrent }) {
    const { chore: before, plan: planBefore } = family;
    const { today } = family.home;
    if (family.save({ ...family.dated(fields), includeCurrent }))
      return assert.deepEqual(family.plan, planBefore);
    const { chore, plan } = family;
    const known = new Set(planBefore.map(({ id }) => id));
    assert.deepEqual(
      plan.filter(({ id, date }) => date < today && !known.has(id)),
      [],
      "no day is added in the past",
    );
    if (before.repeat === "none" || chore.repeat === "none") return family.choices.clear();

    for (const period of ["week", "month"]) {
      const had = countsBy(period, planBefore, chore.weekStartsOn);
      // A week can hold the last day of one month and the first of the next.
      if (period === "week" && chore.repeat === "monthly") continue;
      if (period === "month" && chore.repeat !== "monthly") continue;
      for (const [key, count] of countsBy(period, plan, chore.weekStartsOn)) {
        const limit = Math.max(most(before, period), most(chore, period), had.get(key) ?? 0);
        assert.ok(count <= limit, `the ${period} of ${key} has ${count} days`);
      }
    }
    if (chore.endDate !== before.endDate)
      for (const [id, { date }] of family.choices) if (date > chore.endDate) family.choices.delete(id);
  },

  reword(family, { rewardMinor, includeCurrent }) {
    const { places, chore } = family;
    const stored = plain([chore, family.plan]);
    family.save(chore);
    assert.deepEqual(plain([family.chore, family.plan]), stored, "an untouched form changes nothing");
    family.save({
      title: `Dishes ${rewardMinor}`,
      rewardMinor,
      note: "Gently",
      picture: "dishes",
      includeCurrent,
    });
    assert.deepEqual(family.places, places, "new words and rewards change no date or child");
  },

  act(family, { name, place, childId, inDays = 0 }) {
    const { home } = family;
    const target = family.plan.filter(({ date }) => date >= shift(home.today, -3))[place];
    const othersOf = () => family.places.filter(({ id }) => id !== target?.id);
    const others = othersOf();
    if (!target || home.run(name, { id: target.id, childId, date: shift(home.today, inDays) })) return;
    assert.deepEqual(othersOf(), others, "an action on one day changes no other");
    const after = home.records.occurrences.get(target.id);
    const isChoice =
      name !== "claimOccurrence" && (name !== "moveOccurrence" || after.date !== after.originalDate);
    family.choices.delete(target.id);
    if (isChoice) family.choices.set(target.id, { name, date: after.date, childId: after.childId });
  },

  away(family, stay) {
    family.home.run("addAbsence", family.absence(stay));
  },

  "away after all not"(family, stay) {
    const { places, home } = family;
    const id = home.must("addAbsence", family.absence(stay));
    home.run("deleteAbsence", { id });
    assert.deepEqual(family.places, places, "removing a coming absence gives the plan back");
  },

  wait(family, { days }) {
    const { home } = family;
    const [stored, from] = [home.records, home.today];
    home.goTo(shift(from, days));
    const atOnce = plain([family.chore, family.plan]);
    home.records = stored;
    for (const passed of new Set([1, Math.ceil(days / 2), days])) home.goTo(shift(from, passed));
    assert.deepEqual(plain([family.chore, family.plan]), atOnce, "days pass alike in any steps");
  },
};

function checkAlways(family) {
  const { chore, plan, home } = family;
  family.hasRepeated ||= chore.repeat !== "none";
  if (!family.hasRepeated) {
    assert.equal(plan.length, 1, "a one-off has one occurrence");
    assert.ok(home.all("transactions").length <= 1, "a one-off pays once");
    assert.equal(plan[0].date, chore.dueDate);
  }
  if (chore.repeat === "none") assert.ok(plan.filter(({ date }) => date > home.today).length <= 1);

  // An end date may have taken a moved day along, and with it that week's turn.
  family.hasEnded ||= chore.endDate !== undefined;
  if (
    !family.hasEnded &&
    (chore.repeat === "daily" || (chore.repeat === "weekly" && chore.everyWeeks === 1))
  ) {
    const counts = countsBy("week", plan, chore.weekStartsOn);
    for (let days = 1; days + 6 <= 60; days++) {
      const week = shift(home.today, days);
      if (weekdayOf(week) === chore.weekStartsOn && week >= chore.dueDate)
        assert.ok(counts.get(week) >= most(chore, "week"), `the week of ${week} has all its days`);
    }
  }

  for (const [id, { name, date, childId }] of family.choices) {
    const now = home.records.occurrences.get(id);
    assert.equal(now?.date, date, `${name} stands`);
    if (name === "skipOccurrence") assert.equal(now.status, "skipped");
    else if (childId && !family.isAway(childId, date))
      assert.equal(now.childId, childId, `${name} keeps its child`);
  }
  for (const { date, status, childId } of plan)
    if (status === "open" && childId)
      assert.ok(!family.isAway(childId, date), "nobody has a chore while away");
}

test("a plan keeps its promises through random edits, moves, hand-overs, absences and passing days", () => {
  const story = (weekStartsOn, schedule, children, taken) => {
    const family = new Family(weekStartsOn, schedule, children);
    checkAlways(family);
    for (const { kind, ...fields } of taken) {
      STEPS[kind](family, fields);
      checkAlways(family);
    }
  };
  const stories = fc.property(
    fc.constantFrom(1, 5, 7),
    when,
    who,
    fc.array(steps, { maxLength: 24, size: "max" }),
    story,
  );
  fc.assert(stories, { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 300) });
});
