import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { expire, MONDAYS, newsOf } from "../testing/allowance.ts";
import { AVA, Household, MIA, TOM } from "../testing/household.ts";
import { daysOf, plusDays } from "../time/days.ts";

const TODAY = "2026-10-05";
const WEEKLY = { frequency: "weekly", weekday: 1, startDate: TODAY };
const BIKE = { ...WEEKLY, type: "spend", amountMinor: -1500, note: "Bike", category: "toys", times: 3 };
const GRANDMA = { ...WEEKLY, type: "deposit", amountMinor: 5000, note: "Grandma" };
const INTEREST = { type: "deposit", basisPoints: 150, frequency: "monthly", monthDay: 2, startDate: TODAY };

const rows = (home) =>
  home.all("transactions").map(({ date, amountMinor }) => `${date.slice(5)} ${amountMinor}`);

function holding(amountMinor) {
  const home = new Household(TODAY);
  home.must("recordEntry", { type: "adjustment", kind: "opening", amountMinor, date: TODAY });
  return home;
}

test("instalments run once each and end, and one that is short is skipped, told and not counted", () => {
  const home = holding(2000);
  home.must("addRegular", BIKE);
  home.goTo("2026-10-13");
  for (const reader of [AVA, MIA, TOM])
    assert.equal(newsOf(home, reader, "regularSkipped")[0].availableMinor, 500);
  home.must("recordEntry", { type: "deposit", amountMinor: 9000, date: home.today });
  home.goTo("2026-12-01");
  assert.deepEqual(
    home.all("transactions", { type: "spend" }).map(({ date, instalment }) => [date, instalment.number]),
    [
      ["2026-10-05", 1],
      ["2026-10-19", 2],
      ["2026-10-26", 3],
    ],
  );
  assert.deepEqual([home.available(), home.all("regulars")[0].state], [6500, "ended"]);
});

test("a spend that is short takes an advance as the parent's, if they chose that", () => {
  const home = holding(1000);
  home.must("addRegular", { ...BIKE, advance: true }, TOM);
  home.goTo("2026-10-12");
  assert.deepEqual(rows(home).slice(1), ["10-05 -1000", "10-05 -500", "10-12 -1500"]);
  assert.ok(
    home
      .all("transactions", { type: "adjustment" })
      .slice(1)
      .every(({ createdBy }) => createdBy === TOM),
  );
  assert.equal(home.all("totals")[0].spentMinor, 3000);
});

test("interest is on the total with goals, rounded down, at most the most, and nothing on a debt", () => {
  const earned = (heldMinor, more = {}) => {
    const home = holding(heldMinor);
    if (heldMinor > 0)
      home.must("moveGoalMoney", {
        id: home.must("addGoal", { name: "Kite", targetMinor: 500 }),
        amountMinor: 10,
      });
    home.must("addRegular", { ...INTEREST, ...more });
    home.goTo("2026-12-02");
    return home.all("transactions", { type: "deposit" }).map(({ amountMinor }) => amountMinor);
  };
  assert.deepEqual(
    [earned(10_066), earned(10_066, { mostMinor: 151 }), earned(66), earned(-5000)],
    [[150, 153], [150, 151], [], []],
  );
});

test("a day's order is interest, the allowance, deposits, spends, also while expired", () => {
  const home = holding(10_000);
  const startDate = "2026-11-02";
  home.must("addRegular", { ...BIKE, startDate, amountMinor: -17_000 });
  home.must("addRegular", { ...GRANDMA, startDate });
  home.must("setAllowance", { ...MONDAYS, startDate });
  home.must("addRegular", INTEREST);
  expire(home);
  home.goTo(startDate);
  assert.deepEqual(rows(home).slice(1), ["11-02 150", "11-02 2000", "11-02 5000", "11-02 -17000"]);
});

test("an edit counts from the next time, an undone entry does not come back, and an ended one stays ended", () => {
  const home = new Household(TODAY);
  const id = home.must("addRegular", GRANDMA);
  home.must("undoEntry", { id: home.all("transactions")[0].id });
  home.must("editRegular", { id, amountMinor: 6000, expect: { amountMinor: 5000 } }, TOM);
  assert.equal(
    home.run("editRegular", { id, amountMinor: 7000, expect: { amountMinor: 5000 } }).details.by,
    TOM,
  );
  home.goTo("2026-10-12");
  assert.equal(home.run("editRegular", { id, times: 1 }).code, "times_too_few");
  home.must("endRegular", { id });
  assert.equal(home.run("endRegular", { id }).alreadySo, true);
  assert.equal(home.run("addRegular", { ...GRANDMA, id, startDate: home.today }).code, "id_in_use");
  home.goTo("2026-11-12");
  assert.deepEqual(rows(home), ["10-05 5000", "10-05 -5000", "10-12 6000"]);
});

test("one that was set offline for that day runs when it arrives, and a start in the past is refused", () => {
  const home = new Household("2026-10-07");
  assert.equal(home.run("addRegular", GRANDMA).code, "start_in_past");
  assert.equal(home.run("addRegular", GRANDMA, MIA, TODAY), undefined);
  assert.deepEqual(rows(home), ["10-05 5000"]);
});

test("what cannot work is refused with the cause", () => {
  const home = new Household(TODAY);
  const refusals = [
    [{ ...BIKE, amountMinor: 1500 }, "amount_sign"],
    [{ ...BIKE, times: 0 }, "bad_times"],
    [{ ...GRANDMA, note: " " }, "required"],
    [{ ...GRANDMA, amountMinor: 10_000_001 }, "amount_too_large"],
    [{ ...INTEREST, ...WEEKLY }, "interest_is_monthly"],
    [{ ...INTEREST, basisPoints: 10_001 }, "bad_rate"],
  ];
  for (const [input, code] of refusals) assert.equal(home.run("addRegular", input).code, code);
  for (let count = 0; count < 20; count++) home.must("addRegular", GRANDMA);
  assert.equal(home.run("addRegular", GRANDMA).code, "limit_regulars");
});

const between = (min, max) => fc.integer({ min, max });
const rhythm = {
  frequency: fc.constantFrom("weekly", "biweekly", "monthly"),
  weekday: between(1, 2),
  monthDay: between(1, 3),
};
const regular = fc.oneof(
  fc.record({ ...rhythm, amountMinor: between(1, 3000) }).map((drawn) => ({ ...GRANDMA, ...drawn })),
  fc
    .record({
      ...rhythm,
      amountMinor: between(-6000, -1),
      advance: fc.boolean(),
      times: fc.option(between(1, 9)),
    })
    .map((drawn) => ({ ...BIKE, ...drawn })),
  fc
    .record({ basisPoints: between(1, 2000), monthDay: rhythm.monthDay })
    .map((drawn) => ({ ...INTEREST, ...drawn })),
);

test("a catch-up after any downtime gives the same rows as running every day", () => {
  const agrees = (allowance, regulars, downtimes, endsIn) => {
    const [daily, stopping] = [holding(5000), holding(5000)];
    for (const home of [daily, stopping]) {
      const goalId = home.must("addGoal", { name: "Kite", targetMinor: 8000 });
      home.must("addChore", {
        childId: AVA,
        title: "Bins",
        rewardMinor: 0,
        repeat: "monthly",
        dueDate: TODAY,
      });
      const raise = { amountMinor: 500, month: 1, day: 1 };
      home.must("setAllowance", { ...MONDAYS, ...allowance, raise, savings: [{ goalId, percent: 25 }] });
      for (const each of regulars) home.must("addRegular", each);
      home.all("families")[0].paidUntil = `${plusDays(TODAY, endsIn)}T08:00:00.000Z`;
    }
    for (const days of downtimes) stopping.goTo(plusDays(stopping.today, days));
    for (const day of daysOf({ from: TODAY, until: stopping.today })) daily.goTo(day);
    const outcome = (home) => [
      home.all("transactions").map((row) => ({ ...row, createdAt: undefined })),
      ...["balances", "goals", "heldPaydays", "regulars", "allowances"].map((kind) => home.all(kind)),
    ];
    assert.deepEqual(outcome(stopping), outcome(daily));
  };
  const property = fc.property(
    fc.record({ ...rhythm, tiedToChores: fc.boolean() }),
    fc.array(regular, { minLength: 2, maxLength: 6 }),
    fc.array(between(1, 200), { minLength: 1, maxLength: 4 }),
    between(1, 500),
    agrees,
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
