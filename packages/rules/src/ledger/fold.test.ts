import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { derivedId } from "../core/ids.ts";
import { listEntries, monthOf, plusDays, shiftMonth, statementOf } from "../index.ts";
import { AVA, Household } from "../testing/household.ts";

const [childId, goalId] = [AVA, derivedId("kite")];
const sum = (rows) => rows.reduce((total, { amountMinor }) => total + amountMinor, 0);

function household() {
  const state = new Household();
  state.must("addGoal", { id: goalId, name: "Kite", targetMinor: 900 });
  state.must("setAllowance", {
    amountMinor: 2000,
    frequency: "weekly",
    weekday: 2,
    startDate: state.today,
    saving: { goalId, percent: 15 },
  });
  return {
    state,
    run: (name, input) => state.run(name, input),
    wait: (days) => state.goTo(plusDays(state.today, days)),
  };
}

test("after any entries, undos, corrections and goal moves, what is stored equals a recount", () => {
  const steps = fc.array(fc.tuple(fc.nat(9), fc.integer({ min: 1, max: 3000 }), fc.nat(60)), {
    minLength: 20,
    maxLength: 60,
  });
  const holds = (script) => {
    const { state, run, wait } = household();
    const rows = () => [...state.records.transactions.values()];
    for (const [step, amountMinor, pick] of script) {
      const date = plusDays(state.today, -pick);
      const row = rows()[pick % rows().length];
      const before = sum(rows());
      [
        () => run("recordEntry", { type: "spend", amountMinor: -amountMinor, date, advance: true }),
        () => run("recordEntry", { type: "adjustment", kind: "cash", amountMinor: -amountMinor, date }),
        () => run("correctEntry", { id: row.id, amountMinor: Math.sign(row.amountMinor) * amountMinor }),
        () => run("recordEntry", { type: "deposit", amountMinor, date }),
        () => run("recordEntry", { type: "spend", amountMinor: -amountMinor, date }),
        () => run("undoEntry", { id: row.id }),
        () => run("moveGoalMoney", { id: goalId, amountMinor: pick % 2 ? amountMinor : -amountMinor }),
        () => run(pick > 5 ? "buyGoal" : "deleteGoal", { id: goalId }),
        () => run("undoEntry", { id: rows().at(-1).id }),
        () => wait(pick),
      ][step]();
      const mayOverdraw = step < 2 || (step === 2 && row.type === "adjustment");
      assert.ok(mayOverdraw || sum(rows()) >= Math.min(0, before));
      assert.ok(state.records.goals.get(goalId).savedMinor >= 0);
    }

    const balance = state.records.balances.get(childId);
    assert.equal(balance.availableMinor, sum(rows()));
    assert.equal(balance.savedMinor, state.records.goals.get(goalId).savedMinor);
    assert.equal(
      sum(listEntries(rows()).flatMap(({ rows, reversal }) => (reversal ? [] : rows))),
      balance.availableMinor,
    );
    for (let month = "2026-07"; month <= monthOf(state.today); month = shiftMonth(month, 1)) {
      const { openingMinor, earned, spent, saved, adjusted, closingMinor } = statementOf(
        balance,
        [...state.records.totals.values()],
        month,
      );
      assert.equal(openingMinor, sum(rows().filter(({ date }) => date < month)));
      assert.equal(openingMinor + sum([...earned, ...spent, ...saved, ...adjusted]), closingMinor);
    }
  };
  fc.assert(fc.property(steps, holds), { seed: 1, numRuns: 300 });
});
