import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, Household } from "../testing/household.ts";
import { daysOf, plusDays } from "../time/days.ts";
import { previewAllowance, startAfterPaidPeriod } from "./edit.ts";
import { paydayOutlook } from "./paydays.ts";

const MONDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-05" };
const paid = (home) =>
  home.all("transactions", { type: "allowance" }).map(({ date, amountMinor }) => `${date} ${amountMinor}`);

function paying(rule, today = rule.startDate) {
  const home = new Household(today);
  home.must("setAllowance", rule);
  return home;
}

test("starting 14 days ago pays three Mondays on a Monday, and two on any other day", () => {
  const week = daysOf({ from: "2026-10-05", until: "2026-10-11" });
  assert.deepEqual(
    week.map((today) => paid(paying({ ...MONDAYS, startDate: plusDays(today, -14) }, today)).length),
    [3, 2, 2, 2, 2, 2, 2],
  );
});

test("a monthly allowance that starts on its payday pays that day", () => {
  assert.deepEqual(
    paid(paying({ amountMinor: 5000, frequency: "monthly", monthDay: 12, startDate: "2026-11-12" })),
    ["2026-11-12 5000"],
  );
});

test("every two weeks stays every two weeks through a year with 53 of them", () => {
  const home = paying({ ...MONDAYS, frequency: "biweekly", startDate: "2026-12-21" });
  home.goTo("2027-01-20");
  assert.deepEqual(paid(home), ["2026-12-21 2000", "2027-01-04 2000", "2027-01-18 2000"]);
});

test("days 29 to 31, and a start more than a year back, are refused with the cause", () => {
  const home = new Household();
  for (const monthDay of [29, 30, 31])
    assert.equal(
      home.run("setAllowance", { ...MONDAYS, frequency: "monthly", monthDay }).code,
      "month_day_too_late",
    );
  assert.equal(home.run("setAllowance", { ...MONDAYS, startDate: "2025-10-05" }).code, "start_too_early");
});

test("resuming pays nothing back, but pays the day itself", () => {
  const home = paying(MONDAYS);
  home.must("pauseAllowance", { paused: true });
  home.goTo("2026-10-26");
  home.must("pauseAllowance", { paused: false });
  assert.deepEqual(paid(home), ["2026-10-05 2000", "2026-10-26 2000"]);
});

test("an undone payout is not paid again, and takes its automatic saving along", () => {
  const home = new Household("2026-10-05");
  const goalId = home.must("addGoal", { name: "Kite", targetMinor: 9000 });
  home.must("setAllowance", { ...MONDAYS, saving: { goalId, percent: 25 } });
  home.must("undoEntry", { id: home.all("transactions", { type: "allowance" })[0].id });
  home.must("setAllowance", { ...MONDAYS, startDate: "2026-09-01" });
  assert.deepEqual([home.available(), home.all("goals")[0].savedMinor], [0, 0]);
});

test("automatic saving rounds down, stops at the target, and leaves a debt to be paid first", () => {
  const home = new Household("2026-10-05");
  const goalId = home.must("addGoal", { name: "Kite", targetMinor: 1000 });
  home.must("setAllowance", { ...MONDAYS, amountMinor: 1999, saving: { goalId, percent: 33 } });
  home.must("recordEntry", { type: "adjustment", kind: "cash", amountMinor: -3239, date: home.today });
  home.goTo("2026-11-02");
  assert.deepEqual(
    home.all("transactions", { type: "toGoal" }).map(({ amountMinor }) => -amountMinor),
    [659, 100, 241],
  );
});

test("a payday that changes within a paid week or month proposes the next one as its start", () => {
  const [weekly] = paying(MONDAYS).all("allowances");
  assert.equal(startAfterPaidPeriod(weekly, { ...MONDAYS, weekday: 5 }, "2026-10-06"), "2026-10-12");
  assert.equal(startAfterPaidPeriod(weekly, MONDAYS, "2026-10-06"), undefined);
  const firsts = { amountMinor: 1, frequency: "monthly", monthDay: 1, startDate: "2026-10-01" };
  assert.equal(
    startAfterPaidPeriod(paying(firsts).all("allowances")[0], { ...firsts, monthDay: 15 }, "2026-10-06"),
    "2026-11-01",
  );
});

test("the preview is what saving pays, and what the next paydays pay", () => {
  const home = new Household();
  const rule = {
    ...MONDAYS,
    childId: AVA,
    paused: false,
    startDate: "2026-09-22",
    raise: { amountMinor: 500, month: 10, day: 15 },
    plannedPause: { from: "2026-10-19", until: "2026-10-19" },
  };
  const { paidNow, upcoming } = previewAllowance(undefined, rule, home.today, "DKK");
  home.must("setAllowance", rule);
  assert.equal(paid(home).length, paidNow.length);
  home.goTo("2026-11-02");
  assert.deepEqual(paid(home), [
    "2026-09-28 2000",
    "2026-10-05 2000",
    "2026-10-12 2000",
    "2026-10-26 2500",
    "2026-11-02 2500",
  ]);
  assert.deepEqual(
    [...paidNow, ...upcoming].map(({ date, amountMinor }) => `${date} ${amountMinor}`),
    paid(home),
  );
});

test("the outlook names a planned pause only once it puts the next payday off", () => {
  const home = paying({ ...MONDAYS, plannedPause: { from: "2026-10-15", until: "2026-10-27" } });
  const outlookOn = (day) => {
    home.goTo(day);
    return paydayOutlook(home.all("allowances")[0], "DKK", day);
  };
  const next = (date) => ({ date, amountMinor: 2000 });
  assert.deepEqual(outlookOn("2026-10-06"), {
    next: next("2026-10-12"),
    pausedUntil: undefined,
  });
  assert.deepEqual(outlookOn("2026-10-13"), {
    next: next("2026-11-02"),
    pausedUntil: "2026-10-27",
  });
});

test("an edit before the first payout never applies a raise to the amount that the editor showed", () => {
  const rule = { ...MONDAYS, paused: true, raise: { amountMinor: 500, month: 10, day: 10 } };
  for (const startDate of [MONDAYS.startDate, "2026-10-01"]) {
    const home = paying(rule);
    home.goTo("2026-10-12");
    assert.equal(home.all("allowances")[0].amountMinor, 2500);
    home.must("setAllowance", { ...rule, startDate, amountMinor: 2500, paused: false });
    assert.deepEqual(paid(home), ["2026-10-12 2500"]);
  }
});

test("days that were paused before the start are not paid when the start moves back", () => {
  const home = paying({ ...MONDAYS, startDate: "2026-12-01", paused: true }, "2026-10-06");
  home.goTo("2026-10-21");
  home.must("setAllowance", MONDAYS);
  assert.deepEqual(paid(home), ["2026-10-05 2000"]);
});

function savingTenPercent() {
  const home = new Household("2026-10-05");
  const goalId = home.must("addGoal", { name: "Kite", targetMinor: 9000 });
  home.must("setAllowance", { ...MONDAYS, saving: { goalId, percent: 10 } });
  const { id } = home.all("transactions", { type: "allowance" })[0];
  return { home, goalId, id, holdings: () => [home.available(), home.all("goals")[0].savedMinor] };
}

test("a corrected payout saves by the rule of its own day", () => {
  const { home, goalId, id, holdings } = savingTenPercent();
  home.must("setAllowance", { ...MONDAYS, saving: { goalId, percent: 90 } });
  home.must("correctEntry", { id, amountMinor: 1000 });
  assert.deepEqual(holdings(), [900, 100]);
});

test("an undone payout takes along what is left of its saving", () => {
  const { home, goalId, id, holdings } = savingTenPercent();
  home.must("moveGoalMoney", { id: goalId, amountMinor: -1 });
  home.must("undoEntry", { id });
  assert.deepEqual(holdings(), [0, 0]);
});

test("while expired, a planned pause can be added or lengthened but not shortened", () => {
  const pause = (from, until) => ({
    ...MONDAYS,
    plannedPause: { from: `2026-10-${from}`, until: `2026-10-${until}` },
  });
  const home = paying(pause("06", "07"));
  home.goTo("2026-10-14");
  home.records.families.get("family").subscriptionStatus = "expired";
  assert.deepEqual(
    [pause(20, 25), pause(18, 28), pause(18, 19)].map((rule) => home.run("setAllowance", rule)?.code),
    [undefined, undefined, "subscription_expired"],
  );
});
