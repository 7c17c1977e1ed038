import assert from "node:assert/strict";
import { test } from "node:test";

import { Household, MIA, TOM } from "../testing/household.ts";
import { daysOf, plusDays } from "../time/days.ts";
import { goalFullOn } from "./outlook.ts";
import { MONDAYS, newsOf, paid, paying } from "../testing/allowance.ts";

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

function savingForThree() {
  const home = new Household("2026-10-05");
  const goals = [1200, 9000, 9000].map((targetMinor, at) =>
    home.must("addGoal", { name: `Goal ${at}`, targetMinor }),
  );
  const savings = [
    { goalId: goals[0], percent: 50 },
    { goalId: goals[1], amountMinor: 800 },
    { goalId: goals[2], amountMinor: 800 },
  ];
  home.must("setAllowance", { ...MONDAYS, savings });
  return { home, goals, savings, saved: () => goals.map((id) => home.records.goals.get(id).savedMinor) };
}

test("three goals share a payout in order, never take more than it, and fill on the day that was foreseen", () => {
  const { home, goals, saved } = savingForThree();
  assert.deepEqual([saved(), home.available()], [[1000, 800, 200], 0]);
  const holdings = { goals: home.all("goals"), availableMinor: 0, held: [] };
  assert.deepEqual(
    goals.map((id) => goalFullOn(id, home.all("allowances")[0], holdings, home.today, "DKK")),
    ["2026-10-12", "2026-12-21", "2026-12-21"],
  );
  home.goTo("2026-12-20");
  assert.deepEqual(saved(), [1200, 8800, 8200]);
  home.goTo("2026-12-21");
  assert.deepEqual(saved(), [1200, 9000, 9000]);
});

test("shares that cannot work are refused with the cause", () => {
  const { home, goals, savings } = savingForThree();
  const refusal = (list) => home.run("editAllowance", { savings: list });
  assert.equal(refusal([...savings, savings[0]]).code, "limit_savings");
  assert.deepEqual(refusal([savings[0], savings[0]]).field, "savings.1.goalId");
  assert.equal(refusal([savings[0], { goalId: goals[1], percent: 51 }]).code, "savings_over_whole");
});

test("`saving` stands for the first share, and leaves the others", () => {
  const { home, goals, savings } = savingForThree();
  const saving = { goalId: goals[0], percent: 5 };
  home.must("setAllowance", { ...MONDAYS, saving });
  const [allowance] = home.all("allowances");
  assert.deepEqual([allowance.saving, allowance.savings], [saving, [saving, ...savings.slice(1)]]);
});

test("a share rests while its goal is bought, the parents are told, and it resumes when that is undone", () => {
  const { home, goals, saved } = savingForThree();
  home.goTo("2026-10-12");
  home.must("buyGoal", { id: goals[0] });
  for (const parent of [MIA, TOM]) assert.equal(newsOf(home, parent, "shareRests")[0].goalName, "Goal 0");
  home.must("editAllowance", { tiedToChores: true });
  home.must("undoEntry", { id: home.all("transactions", { type: "spend" })[0].id });
  home.must("editGoal", { id: goals[0], targetMinor: 5000 });
  home.goTo("2026-10-19");
  assert.equal(saved()[0], 2200);
});

test("a deleted goal's share goes, and makes room for another", () => {
  const { home, goals, savings } = savingForThree();
  home.must("deleteGoal", { id: goals[0] });
  assert.deepEqual(home.all("allowances")[0].savings, savings.slice(1));
  assert.equal(newsOf(home, MIA, "shareRests")[0].deleted, true);
});
