import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, Household, TOM } from "../testing/household.ts";
import { reversalId } from "./post.ts";

function withMoney(amountMinor) {
  const home = new Household();
  const record = (type, amountMinor, more, by) =>
    home.must("recordEntry", { type, amountMinor, date: home.today, ...more }, by);
  const deposit = record("deposit", amountMinor);
  return { home, record, deposit, totals: () => home.all("totals")[0] };
}

test("an undone spend leaves its own month and category as they were, and is undone only once", () => {
  const { home, record } = withMoney(1000);
  const id = record("spend", -400, { category: "toys", date: "2026-09-30" });
  home.must("undoEntry", { id }, TOM);
  assert.deepEqual(home.all("totals", { month: "2026-09" })[0].lines, { toys: 0 });
  assert.deepEqual(home.run("undoEntry", { id }), {
    code: "already_undone",
    details: { by: TOM },
    alreadySo: true,
  });
  assert.equal(home.run("undoEntry", { id: reversalId(id) }).code, "not_undoable");
});

test("a child undoes only their own spend, and only on the day they recorded it", () => {
  const { home, record, deposit } = withMoney(1000);
  const [first, second, byParent] = [
    record("spend", -1, {}, AVA),
    record("spend", -1, {}, AVA),
    record("spend", -1),
  ];
  assert.equal(home.run("undoEntry", { id: first }, AVA), undefined);
  assert.equal(home.run("undoEntry", { id: byParent }, AVA).code, "undo_too_late");
  assert.equal(home.run("undoEntry", { id: deposit }, AVA).code, "parents_only");
  home.goTo("2026-10-07");
  assert.equal(home.run("undoEntry", { id: second }, AVA).code, "undo_too_late");
});

test("undo and Correct are checked on their net effect", () => {
  const { home, record, deposit } = withMoney(1000);
  const spend = record("spend", -800);
  assert.deepEqual(home.run("undoEntry", { id: deposit }).details, {
    childId: AVA,
    shortMinor: 800,
    amountMinor: 1000,
  });
  home.must("correctEntry", { id: deposit, amountMinor: 900 });
  assert.deepEqual(home.run("correctEntry", { id: spend, amountMinor: -901 }).details, {
    availableMinor: 900,
  });
  home.must("correctEntry", { id: spend, amountMinor: -900 });
  assert.equal(home.available(), 0);
});

test("an advance counts as spent, blocks spending and saving, and is paid back by income", () => {
  const { home, record, totals } = withMoney(1000);
  const goal = home.must("addGoal", { name: "Kite", targetMinor: 100 });
  record("spend", -1500, { advance: true });
  assert.deepEqual([home.available(), totals().spentMinor, totals().lines.other], [-500, 1500, -1500]);
  assert.deepEqual(home.run("moveGoalMoney", { id: goal, amountMinor: 100 }).details, { availableMinor: 0 });
  record("deposit", 200);
  assert.equal(home.available(), -300);
});

test("a count records the difference to the total with goals, as neither earned nor spent", () => {
  const { home, totals } = withMoney(1000);
  home.must("moveGoalMoney", {
    id: home.must("addGoal", { name: "Kite", targetMinor: 900 }),
    amountMinor: 300,
  });
  assert.equal(home.run("recordCount", { totalMinor: 850, expect: { totalMinor: 700 } }).code, "stale");
  home.must("recordCount", { totalMinor: 850, expect: { totalMinor: 1000 } });
  assert.deepEqual([home.available(), totals().earnedMinor, totals().spentMinor], [550, 1000, 0]);
  assert.equal(home.run("recordCount", { totalMinor: 850 }).code, "count_matches");
});

test("an entry names what is wrong with it", () => {
  const { home } = withMoney(1000);
  const faults = {
    future_date: { date: "2026-10-07" },
    bad_date: { date: "2026-02-30" },
    amount_zero: { amountMinor: 0 },
    amount_sign: { amountMinor: -1 },
    amount_too_large: { amountMinor: 10_000_001 },
    note_required: { type: "adjustment" },
    too_long: { note: "x".repeat(501) },
    bad_character: { note: "a\0b" },
  };
  const deposit = { type: "deposit", amountMinor: 1, date: home.today };
  for (const [code, fault] of Object.entries(faults))
    assert.equal(home.run("recordEntry", { ...deposit, ...fault }).code, code);
  assert.equal(
    home.run("recordEntry", { ...deposit, amountMinor: 10_000_000, note: "👨‍👩‍👧".repeat(500) }),
    undefined,
  );
  assert.equal(home.run("editFamily", { currency: "EUR" }).code, "currency_fixed");
});

test("a device whose clock runs ahead still records today's entry today", () => {
  const { home } = withMoney(1000);
  assert.equal(
    home.run("recordEntry", { type: "spend", amountMinor: -1, date: "2026-10-14" }, AVA, "2026-10-14"),
    undefined,
  );
  assert.equal(home.all("transactions", { type: "spend" })[0].date, "2026-10-06");
});
