import assert from "node:assert/strict";
import { test } from "node:test";

import { compareNews } from "../records/news.ts";
import { AVA, BEN, MIA, TOM } from "../testing/household.ts";
import { allowanceId } from "./edit.ts";
import { goalFullOn, nextShares } from "./outlook.ts";
import { expire, MONDAYS, newsOf, paid, paying } from "../testing/allowance.ts";

const PAYDAY = "2026-10-12";

/** Five unpaid chores, from Monday to Friday. The first `done` are ticked, and it is Sunday. */
function week(done, rule = {}) {
  const home = paying({ ...MONDAYS, tiedToChores: true, ...rule });
  const chore = { childId: AVA, title: "Bed", rewardMinor: 0, repeat: "daily", dueDate: home.today };
  const choreId = home.must("addChore", { ...chore, endDate: "2026-10-09" });
  home.must("addChore", { ...chore, rewardMinor: 500 });
  home.must("addChore", { ...chore, childId: BEN });
  home.goTo("2026-10-11");
  const ids = home.all("occurrences", { choreId }).map(({ id }) => id);
  for (const id of ids.slice(0, done)) home.must("markDone", { id }, AVA);
  return { home, ids, held: () => home.all("heldPaydays") };
}

function heldWeek(done) {
  const made = week(done);
  made.home.goTo(PAYDAY);
  return { ...made, id: made.held()[0].id };
}

test("with every unpaid chore done or skipped it pays as usual, whatever paid chores and siblings left", () => {
  const { home, ids, held } = week(4);
  home.must("skipOccurrence", { id: ids[4] });
  home.goTo(PAYDAY);
  assert.deepEqual([paid(home, PAYDAY), held()], [["2026-10-12 2000"], []]);
});

test("otherwise it is held, everyone is told the score, and later edits and pauses leave it alone", () => {
  const { home, held } = heldWeek(4);
  assert.deepEqual([paid(home, PAYDAY), home.all("allowances")[0].lastPaidFor], [[], PAYDAY]);
  for (const reader of [AVA, MIA, TOM])
    assert.deepEqual(newsOf(home, reader, "paydayHeld"), [
      { kind: "paydayHeld", date: PAYDAY, amountMinor: 2000, done: 4, count: 5 },
    ]);
  assert.deepEqual(newsOf(home, BEN, "paydayHeld"), []);
  home.must("editAllowance", { amountMinor: 100, paused: true, tiedToChores: false });
  home.goTo("2026-10-18");
  assert.equal(held().length, 1);
  home.goTo("2026-10-19");
  assert.deepEqual([paid(home, PAYDAY), held()], [["2026-10-12 2000"], []]);
});

test("a regular spend that only the held money would cover is skipped, and the news says why, in order", () => {
  const { home } = week(4);
  const phone = { type: "spend", amountMinor: -3000, note: "Phone", frequency: "weekly", weekday: 1 };
  home.must("addRegular", { ...phone, startDate: PAYDAY });
  home.must("addRegular", { ...phone, type: "deposit", amountMinor: 100, startDate: PAYDAY });
  home.goTo(PAYDAY);
  const told = home.all("news", { readerId: AVA }).filter(({ date }) => date === PAYDAY);
  assert.deepEqual(
    told.sort(compareNews).map(({ about }) => [about.kind, about.paydayHeld]),
    [
      ["paydayHeld", undefined],
      ["regularPaid", undefined],
      ["regularSkipped", true],
    ],
  );
});

test("it pays once the rest is approved or skipped, and a late tick alone is not enough", () => {
  const { home, ids, held } = heldWeek(3);
  home.must("skipOccurrence", { id: ids[3] });
  home.must("markDone", { id: ids[4] }, AVA);
  assert.equal(held().length, 1);
  home.must("approveOccurrence", { id: ids[4] });
  const [payout] = home.all("transactions", { date: PAYDAY });
  assert.deepEqual(
    [payout.amountMinor, payout.refId, payout.createdBy],
    [2000, allowanceId(AVA) + PAYDAY, undefined],
  );
  assert.equal(newsOf(home, AVA, "payday").at(-1).date, PAYDAY);
});

test("a chore that is rejected after the payday joins the rest", () => {
  const { home, ids, held } = heldWeek(4);
  home.must("rejectOccurrence", { id: ids[3] });
  home.must("markDone", { id: ids[3] }, AVA);
  home.must("approveOccurrence", { id: ids[4] });
  assert.equal(held().length, 1);
});

test("a parent pays a part with a reason, once, and the other learns who was first", () => {
  const { home, id } = heldWeek(4);
  home.must("releasePayday", { id, amountMinor: 1600, reason: "Friday's bed" }, TOM);
  assert.equal(home.run("releasePayday", { id, amountMinor: 1600 }).alreadySo, true);
  assert.deepEqual(home.run("releasePayday", { id, amountMinor: 2000 }), {
    code: "payday_decided",
    details: { by: TOM, amountMinor: 1600 },
  });
  home.goTo("2026-10-18");
  assert.deepEqual(paid(home, PAYDAY), ["2026-10-12 1600"]);
  assert.equal(newsOf(home, AVA, "paydayReleased")[0].reason, "Friday's bed");
});

test("a release of nothing writes no row, then or later", () => {
  const { home, id, ids } = heldWeek(4);
  home.must("releasePayday", { id, amountMinor: 0 });
  assert.equal(home.run("releasePayday", { id, amountMinor: 0 }, TOM).alreadySo, true);
  assert.deepEqual(home.run("releasePayday", { id, amountMinor: 2000 }, TOM).details, {
    by: MIA,
    amountMinor: 0,
  });
  home.must("approveOccurrence", { id: ids[4] });
  home.goTo("2026-10-19");
  assert.deepEqual(paid(home, PAYDAY), ["2026-10-19 2000"]);
});

test("days before it was switched on, a bridge, and a week with an expired day hold nothing", () => {
  const steps = [
    (home) => [false, true].forEach((tiedToChores) => home.must("editAllowance", { tiedToChores })),
    (home) => home.must("editAllowance", { weekday: 5 }),
    (home) => expire(home),
  ];
  for (const step of steps) {
    const { home, held } = week(0);
    step(home);
    home.goTo(PAYDAY);
    assert.deepEqual([paid(home, PAYDAY).length, held()], [1, []]);
  }
});

test("an expired day still counts after the family has subscribed again", () => {
  const { home, held } = week(0);
  expire(home);
  Object.assign(home.all("families")[0], { subscriptionStatus: "active", paidUntil: undefined });
  home.goTo(PAYDAY);
  assert.deepEqual(held(), []);
});

test("deleting a child whose payday is held pays nothing", () => {
  const { home } = heldWeek(0);
  home.must("deleteChild", { id: AVA });
  assert.deepEqual(paid(home, PAYDAY), []);
});

test("the next split and the day on which a goal is full count on the held payday", () => {
  const { home, held } = week(0);
  const goalId = home.must("addGoal", { name: "Kite", targetMinor: 1400 });
  const savings = [{ goalId, percent: 50 }];
  home.must("editAllowance", { savings });
  home.goTo(PAYDAY);
  const holdings = { goals: home.all("goals"), availableMinor: home.available(), held: held() };
  assert.deepEqual(nextShares(savings, 2000, holdings), [{ goalId, amountMinor: 400 }]);
  assert.equal(goalFullOn(goalId, home.all("allowances")[0], holdings, PAYDAY, "DKK"), "2026-10-19");
});
