import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, MIA, TOM } from "../testing/household.ts";
import { newsOf, paid, paying } from "../testing/allowance.ts";

const TUESDAY = "2027-01-19";
const MONDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2027-01-04" };
const ON_THE_25TH = { amountMinor: 10_000, frequency: "monthly", monthDay: 25, startDate: "2026-12-01" };
const ON_THE_28TH = { amountMinor: 10_000, frequency: "monthly", monthDay: 28 };
const FORTNIGHTS = { ...MONDAYS, frequency: "biweekly" };

function paidUntil(home, day) {
  const from = home.today;
  home.goTo(day);
  return paid(home, from).map((each) => each.slice(5));
}

const CHANGES = [
  ["Mondays to Fridays", MONDAYS, { weekday: 5 }, ["01-25 1142", "01-29 2000"]],
  ["Mondays to the 28th", MONDAYS, ON_THE_28TH, ["01-25 967", "01-28 10000"]],
  ["the 25th to the 15th", ON_THE_25TH, { monthDay: 15 }, ["01-25 6774", "02-15 10000"]],
  ["Sundays to today's weekday", { ...MONDAYS, weekday: 7 }, { weekday: 2 }, ["01-24 571", "01-26 2000"]],
  ["Saturdays to Mondays", { ...MONDAYS, weekday: 6 }, { weekday: 1 }, ["01-23 571", "01-25 2000"]],
  ["a skipped bridge", MONDAYS, { weekday: 5, changeover: "skip" }, ["01-29 2000", "02-05 2000"]],
  ["a restart", MONDAYS, { weekday: 5, changeover: "restart" }, ["01-22 2000", "01-29 2000"]],
  ["a restart on a payday", MONDAYS, { weekday: 2, changeover: "restart" }, ["01-19 2000", "01-26 2000"]],
  [
    "a later restart",
    MONDAYS,
    { weekday: 5, changeover: "restart", startDate: "2027-01-27" },
    ["01-25 2000", "01-29 2000"],
  ],
  ["a bridge that rounds to nothing", MONDAYS, { weekday: 2, amountMinor: 6 }, ["01-26 6", "02-02 6"]],
  [
    "a paused bridge",
    MONDAYS,
    { weekday: 5, plannedPause: { from: "2027-01-25", until: "2027-01-25" } },
    ["01-29 2000", "02-05 2000"],
  ],
  [
    "a new amount from a later start",
    MONDAYS,
    { amountMinor: 3000, startDate: "2027-03-01" },
    ["01-25 2000", "02-01 2000", "02-08 2000", "02-15 2000", "02-22 2000", "03-01 3000"],
  ],
  ["a fortnightly amount from today", FORTNIGHTS, { amountMinor: 5000, startDate: TUESDAY }, ["02-01 5000"]],
  [
    "a fortnightly amount from its other week",
    FORTNIGHTS,
    { amountMinor: 5000, startDate: "2027-02-08" },
    ["02-01 2000", "02-15 5000"],
  ],
  ["a fortnight's other weekday", FORTNIGHTS, { weekday: 3 }, ["02-01 285", "02-03 2000", "02-17 2000"]],
  ["a restarted fortnight", FORTNIGHTS, { changeover: "restart" }, ["01-25 2000", "02-08 2000"]],
];

for (const [title, before, change, expected] of CHANGES) {
  test(`${title} pays ${expected.slice(-2).join(" and ")}, whether sent whole or in part`, () => {
    for (const [name, input] of [
      ["setAllowance", { ...before, ...change }],
      ["editAllowance", change],
    ]) {
      const home = paying(before, TUESDAY);
      home.must(name, input);
      assert.deepEqual(paidUntil(home, `2027-${expected.at(-1).slice(0, 5)}`), expected);
    }
  });
}

test("each payout says what it covers, and its period begins after the payday before it", () => {
  const home = paying(MONDAYS, TUESDAY);
  home.must("editAllowance", ON_THE_28TH);
  home.goTo("2027-02-28");
  assert.deepEqual(
    home
      .all("transactions", { date: { from: "2027-01-18" } })
      .map(({ periodFrom, date, coversUntil }) => [periodFrom, date, coversUntil].map((day) => day.slice(5))),
    [
      ["01-12", "01-18", "01-24"],
      ["01-19", "01-25", "01-27"],
      ["01-26", "01-28", "02-27"],
      ["01-29", "02-28", "03-27"],
    ],
  );
});

test("changing back, or cancelling, removes a pending change of any kind", () => {
  for (const changeover of ["bridge", "skip", "restart"]) {
    for (const [name, input] of [
      ["setAllowance", MONDAYS],
      ["cancelAllowanceChange", {}],
    ]) {
      const home = paying(MONDAYS, TUESDAY);
      home.must("editAllowance", { ...ON_THE_28TH, changeover });
      home.goTo("2027-01-24");
      home.must(name, input);
      assert.equal(home.all("allowances")[0].pending, undefined);
      assert.deepEqual(paidUntil(home, "2027-02-01"), ["01-25 2000", "02-01 2000"]);
    }
  }
});

test("a change that has taken effect cannot be cancelled", () => {
  const home = paying(MONDAYS, TUESDAY);
  home.must("editAllowance", { weekday: 5 });
  home.goTo("2027-01-25");
  assert.equal(home.run("cancelAllowanceChange", {}).code, "no_pending_change");
});

test("a further edit amends the pending change, and keeps its start and its choice", () => {
  const home = paying(MONDAYS, TUESDAY);
  home.must("editAllowance", { weekday: 5, startDate: "2027-02-01", changeover: "skip" });
  home.must("setAllowance", { ...MONDAYS, weekday: 4, amountMinor: 3000 });
  home.must("pauseAllowance", { paused: false });
  assert.deepEqual(paidUntil(home, "2027-02-04"), ["01-25 2000", "02-04 3000"]);
});

test("a later start can be dropped again", () => {
  const home = paying(MONDAYS, TUESDAY);
  home.must("editAllowance", { amountMinor: 3000, startDate: "2027-03-01", expect: { startDate: null } });
  home.must("editAllowance", { startDate: null, expect: { startDate: "2027-03-01" } });
  assert.deepEqual(paidUntil(home, "2027-01-25"), ["01-25 3000"]);
});

test("resuming on the day of a bridge pays it, also after another edit that day", () => {
  const home = paying(MONDAYS, TUESDAY);
  home.must("editAllowance", { weekday: 5, paused: true });
  home.goTo("2027-01-25");
  home.must("editAllowance", { amountMinor: 3000 });
  home.must("pauseAllowance", { paused: false });
  assert.deepEqual(paidUntil(home, "2027-01-29"), ["01-25 1142", "01-29 3000"]);
});

test("a payout is nobody's edit, so a change that was made before it is saved after it", () => {
  const home = paying(MONDAYS, "2027-01-24");
  const { revision, lastPaidFor } = home.all("allowances")[0];
  home.goTo("2027-01-25");
  home.must("setAllowance", { ...MONDAYS, amountMinor: 3000, expect: { revision, lastPaidFor } });
  assert.deepEqual(paidUntil(home, "2027-02-01"), ["01-25 2000", "02-01 3000"]);
});

test("two parents conflict only on the same field, and the child hears of each change", () => {
  const home = paying(MONDAYS, TUESDAY);
  home.must("editAllowance", { amountMinor: 3000, expect: { amountMinor: 2000 } }, TOM);
  assert.deepEqual(home.run("editAllowance", { amountMinor: 2500, expect: { amountMinor: 2000 } }, MIA), {
    code: "stale",
    field: "amountMinor",
    details: { by: TOM },
  });
  home.must("editAllowance", { weekday: 5, expect: { weekday: 1 } }, MIA);
  assert.deepEqual(
    newsOf(home, AVA, "allowanceSet").map(({ amountMinor, weekday }) => [amountMinor, weekday]),
    [
      [2000, 1],
      [3000, 1],
      [3000, 5],
    ],
  );
});
