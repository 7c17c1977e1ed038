import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA } from "../testing/household.ts";
import { nextRaise } from "./raise.ts";
import { newsOf, paid, paying } from "../testing/allowance.ts";

const raiseOn = (month, day) => ({ amountMinor: 500, month, day });
const RAISED = {
  amountMinor: 2000,
  frequency: "weekly",
  weekday: 1,
  startDate: "2027-01-04",
  raise: raiseOn(3, 17),
};
const stored = (home) => home.all("allowances")[0];
const next = (home) => nextRaise(stored(home), home.today, "DKK");

function lastPaid(home, day) {
  home.goTo(day);
  return paid(home).at(-1);
}

test("the next raise is named with its year and result, and comes then", () => {
  const home = paying({ ...RAISED, raise: raiseOn(1, 19) }, "2027-01-19");
  assert.deepEqual(next(home), { date: "2028-01-19", amountMinor: 3000 });
  assert.deepEqual(
    [lastPaid(home, "2028-01-18"), lastPaid(home, "2028-01-24")],
    ["2028-01-17 2500", "2028-01-24 3000"],
  );
  assert.equal(newsOf(home, AVA, "allowanceRaised").at(-1).amountMinor, 3000);
});

test("a raise whose day is corrected after it ran comes once that year, even if it was off in between", () => {
  for (const edits of [[raiseOn(3, 27)], [null, raiseOn(3, 27)]]) {
    const home = paying(RAISED);
    home.goTo("2027-03-18");
    for (const raise of edits) home.must("editAllowance", { raise });
    assert.deepEqual(next(home), { date: "2028-03-27", amountMinor: 3000 });
    assert.equal(lastPaid(home, "2027-12-27"), "2027-12-27 2500");
  }
});

test("two raises can be 183 days apart, and no less", () => {
  const home = paying(RAISED);
  home.goTo("2027-03-18");
  const dates = [15, 16].map((day) => {
    home.must("editAllowance", { raise: raiseOn(9, day) });
    return next(home).date;
  });
  assert.deepEqual(dates, ["2028-09-15", "2027-09-16"]);
});

test("a raise that never ran does not put off the corrected one", () => {
  const home = paying({ ...RAISED, raise: null }, "2027-03-20");
  home.must("editAllowance", { raise: raiseOn(3, 17) });
  home.must("editAllowance", { raise: raiseOn(3, 27) });
  assert.equal(next(home).date, "2027-03-27");
});

test("an edit that was begun before a raise neither conflicts with it nor takes it back", () => {
  const plannedPause = { from: "2027-07-01", until: "2027-07-14" };
  const edits = [
    ["editAllowance", { plannedPauses: [plannedPause], expect: { plannedPauses: [] } }, 2500],
    ["editAllowance", { amountMinor: 3000, expect: { amountMinor: 2000 } }, 3000],
    ["setAllowance", { ...RAISED, plannedPause, expect: { revision: 1 } }, 2500],
    ["setAllowance", { ...RAISED, expect: { revision: 2 } }, 2000],
  ];
  for (const [name, input, amountMinor] of edits) {
    const home = paying(RAISED, "2027-03-16");
    home.goTo("2027-03-17");
    home.must(name, input);
    assert.equal(lastPaid(home, "2027-03-22"), `2027-03-22 ${amountMinor}`);
  }
});

test("an amount typed for a changeover holds on that day, and a change without one keeps every raise", () => {
  const paidAround = (change) => {
    const home = paying(RAISED, "2027-03-01");
    home.must("editAllowance", { ...change, startDate: "2027-03-29" });
    return ["2027-03-22", "2027-04-05", "2028-04-03"].map((day) => lastPaid(home, day).slice(11));
  };
  assert.deepEqual(paidAround({ amountMinor: 4000 }), ["2500", "4000", "4500"]);
  assert.deepEqual(paidAround({ weekday: 5 }), ["2500", "2500", "3000"]);
});
