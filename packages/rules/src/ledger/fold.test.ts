import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  applyChanges,
  bringUpToToday,
  checkCommandInput,
  Draft,
  emptyMaps,
  foundFamily,
  listEntries,
  monthOf,
  plusDays,
  Refused,
  runCommand,
  shiftMonth,
  sourceOf,
  statementOf,
} from "../index.ts";
import { derivedId } from "../core/ids.ts";

const [START, NOW] = ["2026-10-06", "2026-10-06T10:00:00.000Z"];
const [childId, goalId] = [derivedId("ava"), derivedId("kite")];
const sum = (rows) => rows.reduce((total, { amountMinor }) => total + amountMinor, 0);

function household() {
  const founding = { id: "family", name: "Test", currency: "DKK", locale: "en", timeZone: "UTC" };
  const { family, owner } = foundFamily(founding, { id: "mia", displayName: "Mia" }, START, NOW);
  const state = {
    today: START,
    commands: 0,
    records: { ...emptyMaps(), families: new Map([["family", family]]), members: new Map([["mia", owner]]) },
  };
  const write = (rule) => {
    const draft = new Draft(sourceOf(state.records));
    rule(draft, draft.require("families", "family"));
    state.records = applyChanges(state.records, draft.changes());
  };
  const run = (name, input) => {
    const commandId = String(state.commands++);
    const { value } = checkCommandInput(name, {
      id: derivedId(commandId),
      newId: derivedId(commandId),
      childId,
      ...input,
    });
    try {
      write((draft, family) =>
        runCommand(name, value, {
          draft,
          family,
          actor: owner,
          today: state.today,
          madeOn: state.today,
          now: NOW,
          commandId,
        }),
      );
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
    }
  };
  const wait = (days) =>
    write((draft, family) => bringUpToToday(draft, family, (state.today = plusDays(state.today, days)), NOW));
  run("addChild", { id: childId, displayName: "Ava", color: "#8c491a", joinCode: "ACDEFGHJ" });
  run("addGoal", { id: goalId, name: "Kite", targetMinor: 900 });
  run("setAllowance", {
    amountMinor: 2000,
    frequency: "weekly",
    weekday: 2,
    startDate: START,
    saving: { goalId, percent: 15 },
  });
  return { state, run, wait };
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
      sum(listEntries(rows()).flatMap(({ row, reversal }) => (reversal ? [] : row))),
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
