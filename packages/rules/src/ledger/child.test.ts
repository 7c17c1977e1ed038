import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { plusDays, sumMinor } from "../index.ts";
import { AVA, BEN, Household } from "../testing/household.ts";

test("nothing that a child does raises their total, beyond undoing their own spending of the day", () => {
  const acts = fc.array(fc.tuple(fc.nat(11), fc.integer({ min: -3000, max: 3000 }), fc.nat(99)), {
    minLength: 30,
    maxLength: 60,
  });
  const holds = (script) => {
    const home = new Household();
    home.must("recordEntry", { type: "deposit", amountMinor: 9000, date: "2026-10-01" });
    home.must("recordEntry", { type: "spend", amountMinor: -500, date: home.today });
    home.must("recordCount", { totalMinor: 8000 });
    const total = () => home.available() + home.records.balances.get(AVA).savedMinor;
    let atDawnMinor = total();
    for (const [act, amountMinor, pick] of script) {
      const any = (collection) => home.all(collection)[pick % home.all(collection).length]?.id;
      const entry = {
        amountMinor,
        date: plusDays(home.today, -(pick % 4)),
        counted: [true, false][pick % 9],
      };
      const type = ["deposit", "adjustment"][pick % 7] ?? "spend";
      const advance = pick % 11 === 0;
      const [name, input] = [
        ["recordEntry", { ...entry, type, note: "x", advance }],
        ["recordEntry", { ...entry, type, goalId: any("goals") }],
        ["undoEntry", { id: any("transactions"), advance }],
        ["correctEntry", { ...entry, id: any("transactions") }],
        ["correctEntry", { id: any("transactions"), type: "deposit", childId: [AVA, BEN][pick % 2] }],
        ["addGoal", { name: "Kite", targetMinor: amountMinor }],
        ["moveGoalMoney", { id: any("goals"), amountMinor }],
        ["buyGoal", { id: any("goals"), priceMinor: amountMinor, advance }],
        ["deleteGoal", { id: any("goals") }],
        ["requestMoney", { kind: "deposit", amountMinor, note: "Grandma" }],
        ["approveMoneyRequest", { id: any("moneyRequests") }],
        [],
      ][act];
      if (name) home.run(name, input, AVA);
      else [, atDawnMinor] = [home.goTo(plusDays(home.today, 1)), total()];
      assert.ok(total() <= atDawnMinor && home.available() >= 0);
      const inGoals = home.all("goals").map(({ savedMinor }) => ({ amountMinor: savedMinor }));
      assert.equal(sumMinor(inGoals), home.records.balances.get(AVA).savedMinor);
      assert.ok(inGoals.every(({ amountMinor }) => amountMinor >= 0));
    }
  };
  fc.assert(fc.property(acts, holds), { seed: 1, numRuns: 300 });
});
