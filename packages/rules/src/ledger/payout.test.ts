import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { AVA, Household } from "../testing/household.ts";

/** Ava's first payout, shared among goals, with a way to correct it that gives [available, ...saved in each goal]. */
function payout({ amountMinor, shares, debtMinor = 0 }) {
  const home = new Household();
  if (debtMinor > 0)
    home.must("recordEntry", { type: "spend", amountMinor: -debtMinor, date: home.today, advance: true });
  const savings = shares.map(({ targetMinor = 90_000, ...share }) => ({
    goalId: home.must("addGoal", { name: "Kite", targetMinor }),
    ...share,
  }));
  home.must("setAllowance", { amountMinor, frequency: "weekly", weekday: 2, startDate: home.today, savings });
  let [{ id }] = home.all("transactions", { childId: AVA, type: "allowance" });
  const held = () => [
    home.available(),
    ...savings.map(({ goalId }) => home.records.goals.get(goalId).savedMinor),
  ];
  const correct = (amountMinor, answers) => {
    id = home.must("correctEntry", { id, amountMinor, ...answers });
    return held();
  };
  return { home, savings, held, correct };
}

test("raising a payout that paid a debt saves from the rise alone, and makes no new debt", () => {
  const { held, correct } = payout({ amountMinor: 10_000, debtMinor: 9000, shares: [{ percent: 50 }] });
  assert.deepEqual(held(), [0, 1000]);
  assert.deepEqual(correct(11_000), [0, 2000]);
});

test("a share that a mistyped correction left empty returns with the right amount", () => {
  const { correct } = payout({ amountMinor: 10_000, shares: [{ amountMinor: 3000 }, { amountMinor: 4000 }] });
  assert.deepEqual(correct(1000), [0, 1000, 0]);
  assert.deepEqual(correct(10_000), [3000, 3000, 4000]);
});

test("a higher payout takes from no goal and not from what is available, and a lower one adds to no goal", () => {
  const size = fc.integer({ min: 1, max: 3000 });
  const share = fc.oneof(
    fc.record({ targetMinor: size, percent: fc.integer({ min: 1, max: 33 }) }),
    fc.record({ targetMinor: size, amountMinor: size }),
  );
  const start = fc.record({
    amountMinor: size,
    debtMinor: fc.oneof(fc.constant(0), size),
    shares: fc.array(share, { minLength: 1, maxLength: 3 }),
  });
  const corrections = fc.array(fc.tuple(size, fc.nat(5)), { minLength: 1, maxLength: 4 });
  const sum = (amounts) => amounts.reduce((total, each) => total + each);
  const holds = (first, steps) => {
    const { home, savings, held, correct } = payout(first);
    let formerMinor = first.amountMinor;
    for (const [amountMinor, pick] of steps) {
      if (savings[pick]) home.must("editGoal", { id: savings[pick].goalId, targetMinor: 90_000 });
      const [before, riseMinor] = [held(), amountMinor - formerMinor];
      const changes = correct(amountMinor, { advance: riseMinor < 0 }).map((each, at) => each - before[at]);
      assert.equal(sum(changes), riseMinor);
      if (riseMinor >= 0) assert.ok(changes.every((changeMinor) => changeMinor >= 0));
      else assert.ok(changes.slice(1).every((changeMinor) => changeMinor <= 0));
      assert.ok(home.all("goals").every(({ savedMinor, targetMinor }) => savedMinor <= targetMinor));
      formerMinor = amountMinor;
    }
  };
  fc.assert(fc.property(start, corrections, holds), { seed: 1, numRuns: 300 });
});
