import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { AVA, Household } from "../testing/household.ts";
import { daysBetween, daysOf, isWithin, plusDays } from "../time/days.ts";
import { paydaysIn } from "./paydays.ts";

const LONGEST_PERIOD = 31;
const between = (min, max) => fc.integer({ min, max });
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const terms = {
  amountMinor: between(100, 9000),
  frequency: fc.constantFrom("weekly", "biweekly", "monthly"),
  weekday: between(1, 7),
  monthDay: between(1, 28),
};
const steps = (changeovers) =>
  fc.array(
    fc.record({
      days: fc.oneof(between(0, 3), between(0, 20), between(20, 120)),
      action: fc.oneof(
        {
          weight: 5,
          arbitrary: step("change", {
            fields: fc.record(terms, { requiredKeys: [] }),
            startsIn: fc.option(between(-20, 60), { freq: 2 }),
            changeover: fc.constantFrom(...changeovers),
          }),
        },
        step("cancel"),
        step("toggle", { paused: fc.constantFrom(false, false, true) }),
        step("plan", { ranges: fc.array(fc.tuple(between(0, 60), between(0, 20)), { maxLength: 3 }) }),
        step("raise", {
          raise: fc.option(
            fc.record({ amountMinor: between(1, 500), month: between(1, 12), day: between(1, 28) }),
          ),
        }),
        step("tie", { tiedToChores: fc.boolean() }),
        step("release", { amountMinor: fc.constantFrom(0, 50) }),
        step("undo"),
      ),
    }),
    { minLength: 30, maxLength: 45 },
  );

/** A family's life, and what it remembers of it: the days that it paused, its choices, and what it was promised. */
class Life {
  home = new Household("2027-01-19");
  pausedDays = new Set();
  choices = [];
  /** Paydays as they first appeared, paid or held. */
  paydays = new Map();
  pause = { paused: false, plannedPauses: [] };

  constructor(first) {
    const { home } = this;
    const chore = { title: "Bins", rewardMinor: 0, repeat: "monthly", dueDate: home.today };
    home.must("addChore", { ...chore, childId: AVA });
    home.must("setAllowance", { ...first, startDate: plusDays(home.today, -LONGEST_PERIOD) });
    this.notePaydays();
  }

  notePaydays() {
    const appeared = [...this.home.all("transactions"), ...this.home.all("heldPaydays")].filter(
      ({ id, coversUntil, reversesId }) => coversUntil && !reversesId && !this.paydays.has(id),
    );
    for (const payday of appeared) this.paydays.set(payday.id, payday);
    return appeared.sort((a, b) => (a.date < b.date ? -1 : 1));
  }

  wait(days) {
    const { home, pause } = this;
    const until = plusDays(home.today, days);
    for (const day of daysOf({ from: home.today, until: plusDays(until, -1) }))
      if (pause.paused || pause.plannedPauses.some((range) => isWithin(day, range))) this.pausedDays.add(day);
    const promised = paydaysIn(home.all("allowances")[0], "DKK", { until });
    home.goTo(until);
    const inShort = (paydays) => paydays.map(({ date, amountMinor }) => [date, amountMinor]);
    assert.deepEqual(inShort(this.notePaydays()), inShort(promised), "The preview is not what was paid");
  }

  act({ kind, ...action }) {
    const { home } = this;
    const inDays = (days) => plusDays(home.today, days);
    const edit = (fields) => home.must("editAllowance", fields);
    if (kind === "change") {
      const { fields, startsIn, changeover } = action;
      const day = fields.frequency && { weekday: fields.weekday ?? 3, monthDay: fields.monthDay ?? 15 };
      edit({ ...fields, ...day, changeover, startDate: startsIn === null ? undefined : inDays(startsIn) });
      // The choice is spent at the changeover, which a start that was picked now or before can put off.
      if (changeover !== "bridge")
        this.choices.push({ changeover, from: home.today, until: inDays(60 + LONGEST_PERIOD) });
    }
    if (kind === "cancel") home.run("cancelAllowanceChange", {});
    if (kind === "toggle") this.pause.paused = action.paused;
    if (kind === "plan")
      this.pause.plannedPauses = action.ranges.map(([from, days]) => ({
        from: inDays(from),
        until: inDays(from + days),
      }));
    if (kind === "toggle" || kind === "plan") edit(this.pause);
    if (kind === "raise" || kind === "tie") edit(action);
    if (kind === "release")
      for (const { id } of home.all("heldPaydays")) home.must("releasePayday", { id, ...action });
    if (kind === "undo") home.run("undoEntry", { id: home.all("transactions").at(-1)?.id });
    this.notePaydays();
  }

  /** Each choice explains one gap, and a restart one overlap too. */
  spendChoice(day, fault) {
    const choice = this.choices.find(
      (each) => !each[fault] && isWithin(day, each) && (fault === "gap" || each.changeover === "restart"),
    );
    if (choice) choice[fault] = true;
    return !!choice;
  }

  /** An undone payout and a release of nothing still account for their days, so they are counted as covers. */
  checkCover() {
    const paydays = [...this.paydays.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
    paydays.slice(1).forEach(({ date }, at) => {
      const { coversUntil } = paydays[at];
      assert.ok(date > coversUntil || this.spendChoice(date, "overlap"), `${date} is covered twice`);
      let excusedOn;
      for (const day of daysOf({ from: plusDays(coversUntil, 1), until: plusDays(date, -1) })) {
        const runsOn = excusedOn && daysBetween(excusedOn, day) < LONGEST_PERIOD;
        if (this.pausedDays.has(day)) excusedOn = day;
        else if (!runsOn) {
          assert.ok(this.spendChoice(day, "gap"), `${day} is not covered`);
          excusedOn = day;
        }
      }
    });
  }
}

function live(first, script, afterEachStep = () => {}) {
  const life = new Life(first);
  for (const { days, action } of script) {
    life.wait(days);
    life.act(action);
    afterEachStep(life.home.all("allowances")[0]);
  }
  life.act({ kind: "toggle", paused: false });
  life.wait(150);
  life.checkCover();
}

function check(changeovers, numRuns, fault) {
  const property = fc.property(fc.record(terms), steps(changeovers), (first, script) =>
    live(first, script, fault),
  );
  const { errorInstance } = fc.check(property, { seed: 1, numRuns, endOnFailure: true });
  if (errorInstance) throw errorInstance;
}

test("over years of edits, pauses, raises, holds and downtime, each day is covered once and as previewed", () => {
  check(["bridge"], 60);
});

test("with skips and restarts, only the parent's choice leaves days out or pays them again", () => {
  check(["bridge", "bridge", "skip", "restart"], 50);
});

test("the check notices a dropped period and a doubled one", () => {
  const dropBridge = (allowance) => allowance.pending && delete allowance.bridges;
  assert.throws(() => check(["bridge"], 10, dropBridge), /is not covered/);
  const beginAtOnce = (allowance) =>
    allowance.pending &&
    allowance.bridges &&
    (allowance.pending.from = allowance.runsFrom = allowance.payableFrom);
  assert.throws(() => check(["bridge"], 10, beginAtOnce), /covered twice/);
});
