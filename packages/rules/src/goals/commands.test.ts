import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, Household } from "../testing/household.ts";

function saved(amountMinor, targetMinor) {
  const home = new Household();
  home.must("recordEntry", { type: "deposit", amountMinor: 4000, date: home.today });
  const id = home.must("addGoal", { name: "Kite", targetMinor }, AVA);
  home.must("moveGoalMoney", { id, amountMinor }, AVA);
  const state = () => [
    home.all("goals")[0].status,
    home.available(),
    home.all("balances", { childId: AVA })[0].savedMinor,
  ];
  return { home, id, state };
}

test("a goal is achieved at its target, and active again below it", () => {
  const { home, id, state } = saved(3000, 3000);
  assert.deepEqual(state(), ["achieved", 1000, 3000]);
  home.must("moveGoalMoney", { id, amountMinor: -1 });
  assert.deepEqual(state(), ["active", 1001, 2999]);
  assert.equal(home.run("moveGoalMoney", { id, amountMinor: -3000 }).code, "goal_short");
  assert.equal(home.run("buyGoal", { id }).code, "goal_not_reached");
});

test("lowering the target below the savings achieves the goal and moves no money", () => {
  const { home, id, state } = saved(3000, 5000);
  home.must("editGoal", { id, targetMinor: 2000 });
  assert.deepEqual(state(), ["achieved", 1000, 3000]);
});

test("an undone purchase goes back to the goal, or to available when the goal is gone", () => {
  for (const [isGone, expected] of [
    [false, ["achieved", 1000, 3000]],
    [true, ["archived", 4000, 0]],
  ]) {
    const { home, id, state } = saved(3000, 3000);
    home.must("buyGoal", { id });
    assert.deepEqual(state(), ["bought", 1000, 0]);
    if (isGone) home.must("deleteGoal", { id });
    home.must("undoEntry", { id: home.all("transactions", { type: "spend" })[0].id });
    assert.deepEqual(state(), expected);
  }
});

test("deleting a goal returns its money", () => {
  const { home, id, state } = saved(500, 3000);
  home.must("deleteGoal", { id }, AVA);
  assert.deepEqual(state(), ["archived", 4000, 0]);
});
