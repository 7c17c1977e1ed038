import assert from "node:assert/strict";
import { test } from "node:test";

import { entriesByDay, listEntries, sumMinor } from "../index.ts";
import { AVA, BEN, Household, MIA, TOM } from "../testing/household.ts";

const YESTERDAY = "2026-10-05";

function ledgerWith(amountMinor) {
  const home = new Household();
  const record = (amountMinor, more, by) =>
    home.must(
      "recordEntry",
      { type: amountMinor > 0 ? "deposit" : "spend", amountMinor, date: home.today, ...more },
      by,
    );
  const deposit = amountMinor && record(amountMinor, { date: "2026-10-01" });
  const list = (filter, childId = AVA) => listEntries(home.all("transactions", { childId }), filter);
  const month = (childId = AVA) => home.all("totals", { childId, month: "2026-10" })[0];
  const goalWith = (amountMinor, targetMinor = amountMinor) => {
    const id = home.must("addGoal", { name: "Kite", targetMinor });
    if (amountMinor) home.must("moveGoalMoney", { id, amountMinor });
    return id;
  };
  const news = (readerId) => home.all("news", { readerId }).map(({ about }) => about);
  return { home, record, deposit, list, month, goalWith, news, goal: () => home.all("goals")[0] };
}

test("a day on which money is saved and then spent from the goal adds up to the price", () => {
  const { home, list, goalWith } = ledgerWith(500);
  home.must("buyGoal", { id: goalWith(160), priceMinor: 200 });
  const todays = (filter?) => entriesByDay(list(filter))[0].totalMinor;
  assert.deepEqual([todays(), todays({ line: "toGoal" })], [-200, -160]);
});

test("a count keeps its total, and is corrected by giving the total again", () => {
  const { home, list } = ledgerWith(160);
  const id = home.must("recordCount", { totalMinor: 153 });
  assert.deepEqual([list()[0].lead.countedMinor, list()[0].amountMinor], [153, -7]);
  const second = home.must("correctEntry", { id, totalMinor: 163 });
  assert.deepEqual([home.available(), list()[0].lead.countedMinor, list()[0].amountMinor], [163, 163, 3]);
  home.must("correctEntry", { id: second, totalMinor: 160 });
  assert.deepEqual([home.available(), list()[0].amountMinor], [160, 0]);
});

test("a count absorbs what a parent says that it held, and goes with it when it is undone", () => {
  const { home, record, list, month } = ledgerWith(160);
  const count = home.must("recordCount", { totalMinor: 153 });
  record(-7, { date: YESTERDAY, category: "food", counted: true });
  assert.deepEqual(
    [home.available(), month().lines.food, month().lines.count, list().length],
    [153, -7, 0, 3],
  );
  const noted = home.must("correctEntry", { id: count, note: "Piggy bank" });
  assert.deepEqual([home.available(), list()[0].amountMinor, list()[0].lead.countedMinor], [153, 0, 153]);
  const sameDay = record(-3, { counted: true });
  assert.equal(home.available(), 153);
  home.must("undoEntry", { id: sameDay, counted: true });
  home.must("undoEntry", { id: noted });
  assert.deepEqual([home.available(), month().lines.count], [153, 0]);
});

test("a count that arrives days later keeps its day, so nobody is asked about what followed it", () => {
  const { home, record, list, news } = ledgerWith(160);
  const countedOn = home.today;
  home.goTo("2026-10-09");
  assert.equal(
    home.run("recordCount", { totalMinor: 153, expect: { totalMinor: 160 } }, MIA, countedOn),
    undefined,
  );
  record(-7, { date: countedOn });
  assert.deepEqual([home.available(), list()[1].lead.date], [146, countedOn]);
  assert.ok(news(TOM).every(({ kind }) => kind !== "mayBeCounted"));
});

test("a child's late spend counts in full, and a parent answers the question once", () => {
  const { home, record, news } = ledgerWith(160);
  home.must("recordCount", { totalMinor: 153 });
  const late = { type: "spend", amountMinor: -7, date: YESTERDAY };
  assert.equal(home.run("recordEntry", { ...late, counted: true }, AVA).code, "parents_only");
  const id = record(-7, late, AVA);
  assert.deepEqual([home.available(), news(TOM).at(-1).kind], [146, "mayBeCounted"]);
  home.must("answerCountQuestion", { id, counted: true }, TOM);
  assert.equal(home.run("answerCountQuestion", { id, counted: true }).alreadySo, true);
  assert.equal(home.available(), 153);
});

test("a deposit that is spent is taken back once, as an adjustment, and is not earned", () => {
  const { home, record, deposit, month, list } = ledgerWith(200);
  record(-54);
  assert.equal(home.run("undoEntry", { id: deposit }).details.shortMinor, 54);
  home.must("undoEntry", { id: deposit, advance: true });
  assert.equal(home.run("undoEntry", { id: deposit, advance: true }).alreadySo, true);
  assert.deepEqual([home.available(), month().earnedMinor, month().lines.adjustment], [-54, 0, undefined]);
  assert.equal(list({ type: "deposit" })[0].reversal.type, "adjustment");
  assert.deepEqual(list({ type: "adjustment" }), []);
});

test("a deposit or payout can be lowered below what is spent or saved, once the debt is accepted", () => {
  for (const use of ["spend", "save", "payout"]) {
    const { home, record, goalWith, list } = ledgerWith(use === "payout" ? 0 : 200);
    if (use === "payout")
      home.must("setAllowance", { amountMinor: 200, frequency: "weekly", weekday: 2, startDate: home.today });
    const { id } = list()[0].lead;
    if (use === "save") goalWith(54);
    else record(-54);
    assert.equal(home.run("correctEntry", { id, amountMinor: 20 }).details.shortMinor, 34);
    home.must("correctEntry", { id, amountMinor: 20, advance: true });
    assert.equal(home.available(), -34);
  }
});

test("a corrected payout saves by its own rule, and a new note moves no money", () => {
  const { home, record, goalWith, goal, list } = ledgerWith(0);
  const saving = { goalId: goalWith(0, 9000), percent: 25 };
  home.must("setAllowance", {
    amountMinor: 2000,
    frequency: "weekly",
    weekday: 2,
    startDate: home.today,
    saving,
  });
  const { id } = list()[0].lead;
  record(-1500);
  const noted = home.must("correctEntry", { id, note: "Week 41" });
  assert.deepEqual([home.available(), goal().savedMinor], [0, 500]);
  const raised = home.must("correctEntry", { id: noted, amountMinor: 4000 });
  assert.deepEqual([home.available(), goal().savedMinor], [1500, 1000]);
  home.must("buyGoal", { id: goal().id, priceMinor: 1000 });
  home.must("undoEntry", { id: raised, advance: true });
  assert.deepEqual([home.available(), goal().savedMinor, goal().status], [-2500, 0, "bought"]);
  assert.equal(sumMinor(list().flatMap(({ rows, reversal }) => (reversal ? [] : rows))), -2500);
});

test("a correction keeps the advance, which a lower price shrinks first", () => {
  const { home, record, list } = ledgerWith(50);
  let id = record(-80, { advance: true, category: "clothes" });
  record(100);
  const splitAfter = (change) => {
    id = home.must("correctEntry", { id, ...change });
    return list({ category: "clothes" }).map(({ amountMinor, advanceMinor }) => [amountMinor, advanceMinor]);
  };
  assert.deepEqual(splitAfter({ note: "Jacket" }), [[-80, 30]]);
  assert.deepEqual(splitAfter({ amountMinor: -60 }), [[-60, 10]]);
  assert.deepEqual(splitAfter({ amountMinor: -40 }), [[-40, 0]]);
});

test("a purchase that is all advance is spending, in its category", () => {
  const { record, list, month } = ledgerWith(0);
  record(-35, { advance: true, category: "clothes" });
  assert.deepEqual(month().lines, { clothes: -35 });
  assert.deepEqual([list({ type: "spend" }).length, list({ type: "adjustment" }).length], [1, 0]);
});

test("a goal's purchase takes an advance when its price is corrected upwards", () => {
  const { home, goalWith, goal, list } = ledgerWith(100);
  home.must("buyGoal", { id: goalWith(100) });
  const { id } = goal().purchase;
  assert.deepEqual(home.run("correctEntry", { id, amountMinor: -120 }).details, { availableMinor: 100 });
  const corrected = home.must("correctEntry", { id, amountMinor: -120, advance: true });
  assert.deepEqual([list()[0].advanceMinor, home.available(), goal().purchase.priceMinor], [20, -20, 120]);
  home.must("undoEntry", { id: corrected });
  assert.deepEqual([home.available(), goal().status, goal().savedMinor], [0, "achieved", 100]);
});

test("a corrected entry shows once, with its old values, and keeps its place on the same date", () => {
  const { home, record, list } = ledgerWith(900);
  const [first] = ["first", "second"].map((note) => record(-10, { note }));
  const id = home.must("correctEntry", { id: first, amountMinor: -20 });
  assert.deepEqual(
    list().map(({ amountMinor }) => amountMinor),
    [-10, -20, 900],
  );
  home.must("correctEntry", { id, date: "2026-09-30" });
  assert.deepEqual(
    list().map(({ amountMinor, reversal }) => reversal ?? amountMinor),
    [-10, 900, -20],
  );
  assert.equal(list()[2].lead.before.date, home.today);
});

test("two parents' corrections conflict only over the same field, and an undo names one version", () => {
  const { home, record, list } = ledgerWith(900);
  const id = record(-10);
  home.must("correctEntry", { id, amountMinor: -20, expect: { amountMinor: -10 } }, TOM);
  const { code, details } = home.run("correctEntry", { id, amountMinor: -30, expect: { amountMinor: -10 } });
  assert.deepEqual([code, details.by], ["stale", TOM]);
  home.must("correctEntry", { id, note: "Gum", expect: { note: null } });
  assert.deepEqual([list()[0].amountMinor, list()[0].lead.note], [-20, "Gum"]);
  assert.equal(home.run("undoEntry", { id }).code, "already_corrected");
});

test("another child or direction is an undo and a fresh entry, each checked for its own child", () => {
  const { home, record, deposit, list, news } = ledgerWith(200);
  const spend = record(-54);
  assert.equal(home.run("correctEntry", { id: spend, childId: BEN }).code, "insufficient_balance");
  home.must("correctEntry", { id: deposit, childId: BEN, advance: true });
  assert.deepEqual(
    [home.available(), home.available(BEN), list({}, BEN)[0].lead.correctsId],
    [-54, 200, undefined],
  );
  assert.deepEqual([news(AVA).at(-1).kind, news(BEN).at(-1).kind], ["entryUndone", "entryRecorded"]);
  home.must("correctEntry", { id: spend, type: "deposit" });
  assert.equal(home.available(), 54);
});

test("a transfer is undone on both sides, never corrected, and stands once a child is gone", () => {
  const { home, record, list, month } = ledgerWith(100);
  const transfer = (amountMinor) => ({ fromChildId: AVA, toChildId: BEN, amountMinor });
  assert.equal(home.run("transferMoney", transfer(101)).code, "insufficient_balance");
  assert.equal(home.run("transferMoney", { ...transfer(1), toChildId: AVA }).code, "same_child");
  const id = home.must("transferMoney", transfer(30));
  const received = list({}, BEN)[0].lead;
  assert.deepEqual([received.siblingId, month(BEN).earnedMinor, month().spentMinor], [AVA, 0, 0]);
  assert.equal(home.run("correctEntry", { id, amountMinor: -1 }).code, "not_undoable");
  record(-20, { childId: BEN });
  assert.equal(home.run("undoEntry", { id }).details.childId, BEN);
  home.must("undoEntry", { id: received.id, advance: true });
  assert.deepEqual([home.available(), home.available(BEN)], [100, -20]);
  const second = home.must("transferMoney", transfer(10));
  home.must("deleteChild", { id: BEN });
  assert.equal(home.run("undoEntry", { id: second }).code, "not_undoable");
});

test("a spend is paid from a goal up to what it holds, and the goal stays open", () => {
  const { home, record, goalWith, goal } = ledgerWith(100);
  const goalId = goalWith(60);
  const spend = { type: "spend", amountMinor: -61, date: home.today, goalId };
  assert.equal(home.run("recordEntry", spend).code, "goal_short");
  assert.equal(home.run("recordEntry", { ...spend, childId: BEN, amountMinor: -1 }).code, "not_found");
  const id = record(-60, { goalId }, AVA);
  assert.deepEqual([home.available(), goal().savedMinor, goal().status], [40, 0, "active"]);
  home.must("deleteGoal", { id: goalId });
  home.must("undoEntry", { id }, AVA);
  assert.deepEqual([home.available(), goal().savedMinor, goal().status], [100, 0, "archived"]);
});

test("a goal is bought at its real price, or at what the buyer saw in it", () => {
  for (const price of [{ priceMinor: 30 }, { expect: { savedMinor: 30 } }]) {
    const { home, goalWith, goal, month, record } = ledgerWith(300);
    home.must("buyGoal", { id: goalWith(300, 30), ...price }, AVA);
    assert.deepEqual([home.available(), month().spentMinor, goal().status], [270, 30, "bought"]);
    assert.equal(home.run("deleteGoal", { id: goal().id, expect: { bought: false } }).code, "goal_closed");
    record(-70);
    home.must("undoEntry", { id: goal().purchase.id }, AVA);
    assert.deepEqual([home.available(), goal().savedMinor], [0, 230]);
  }
});

test("only the approval of a money request writes a row, once, as the parent's", () => {
  const { home, list, news } = ledgerWith(0);
  const ask = (kind) => home.must("requestMoney", { kind, amountMinor: 100, note: "Grandma" }, AVA);
  const [gift, cash, third] = [ask("deposit"), ask("cash"), ask("cash")];
  assert.deepEqual([list(), news(MIA).length], [[], 3]);
  home.must("approveMoneyRequest", { id: gift, amountMinor: 80 }, TOM);
  assert.equal(home.run("approveMoneyRequest", { id: gift }).alreadySo, true);
  assert.equal(home.run("withdrawMoneyRequest", { id: gift }, AVA).code, "money_request_closed");
  home.must("declineMoneyRequest", { id: cash, reason: "On Friday" });
  home.must("withdrawMoneyRequest", { id: third }, AVA);
  assert.equal(home.run("approveMoneyRequest", { id: third }).code, "money_request_closed");
  assert.deepEqual(
    list().map(({ lead, amountMinor }) => [lead.createdBy, amountMinor]),
    [[TOM, 80]],
  );
  assert.equal(news(AVA).at(-1).reason, "On Friday");
  for (let count = 0; count < 20; count++) ask("cash");
  assert.equal(
    home.run("requestMoney", { kind: "cash", amountMinor: 1, note: "x" }, AVA).code,
    "limit_money_requests",
  );
});

test("a gift that a count found before it was approved lies before that count", () => {
  for (const countedOn of ["2026-10-06", "2026-10-13"]) {
    const { home, list } = ledgerWith(50);
    const id = home.must("requestMoney", { kind: "deposit", amountMinor: 100, note: "Grandma" }, AVA);
    home.goTo(countedOn);
    home.must("recordCount", { totalMinor: 150 });
    home.must("approveMoneyRequest", { id, counted: true });
    const [count, gift] = list({ availableMinor: home.available() });
    assert.deepEqual([count.line, count.balanceAfterMinor, gift.lead.date], ["count", 150, "2026-10-06"]);
    home.must("correctEntry", { id: gift.lead.id, amountMinor: 50, counted: true });
    assert.equal(home.available(), 150);
  }
});
