import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, BEN, CARL, MIA, TOM } from "../testing/household.ts";
import { asShown } from "./actions.ts";
import { planned, TURNS } from "./testing/planned.ts";

const MONDAY = "2027-01-11";
const kinds = (news) => news.map(({ kind }) => kind);

test("the parents hear of what waits, and the child of each decision with its amount and reason", () => {
  const { act, news, on } = planned({}, MONDAY);
  act("markDone", MONDAY, {}, AVA);
  act("approveOccurrence", MONDAY, { rewardMinor: 200, reason: "Half done" });
  const day = { occurrenceId: on(MONDAY).id, title: "Dishes", date: MONDAY, rewardMinor: 200 };
  assert.deepEqual(news(AVA).at(-1), {
    ...day,
    kind: "choreApproved",
    formerRewardMinor: 500,
    reason: "Half done",
  });
  act("undoApproval", MONDAY, {}, TOM);
  assert.deepEqual(news(AVA).at(-1), { ...day, kind: "choreUndone" });
  act("rejectOccurrence", MONDAY);
  assert.deepEqual(kinds(news(AVA)), ["chorePlanChanged", "choreApproved", "choreUndone", "choreRejected"]);
  assert.deepEqual([MIA, TOM, BEN].map(news).map(kinds), [["choreDone", "choreUndone"], ["choreDone"], []]);
});

test("only a request that is granted as asked is a yes, and its words stay the child's", () => {
  const { act, news, plan } = planned({}, MONDAY);
  const answered = (day, name, input) => {
    act("askToChange", day, { reason: "Football" }, AVA);
    act(name, day, input);
    const { kind, granted } = news(AVA).at(-1);
    return [kind, granted];
  };
  assert.deepEqual(answered(MONDAY, "skipOccurrence", { reason: "Football" }), ["choreSkipped", true]);
  assert.deepEqual(
    plan()[0].history.map(({ by, reason }) => [by, reason]),
    [
      [AVA, "Football"],
      [MIA, undefined],
    ],
  );
  assert.deepEqual(answered("2027-02-12", "moveOccurrence", { date: "2027-02-20" }), [
    "choreMoved",
    undefined,
  ]);
  assert.deepEqual(answered("2027-02-13", "declineRequest"), ["choreAskDeclined", undefined]);
});

test("a child hears that an offer is taken and free again, but not by whom", () => {
  const { home, act, news } = planned({ ...TURNS, assignment: "grabs" }, MONDAY);
  act("claimOccurrence", MONDAY, {}, AVA);
  act("giveBackOccurrence", MONDAY, {}, AVA);
  assert.deepEqual(kinds(news(BEN)), ["chorePlanChanged", "offerTaken", "offerFree"]);
  assert.ok(!JSON.stringify(home.all("news", { readerId: BEN })).includes(AVA));
  assert.deepEqual([kinds(news(AVA)), news(CARL)], [["chorePlanChanged"], []]);
});

test("a child hears once how an edit changed their coming week, and nothing of later days", () => {
  const { act, edit, news } = planned({ repeat: "weekly", weekdays: [6] }, MONDAY);
  act("skipOccurrence", "2027-01-30");
  edit({ note: "Gently" });
  edit({ weekdays: [7], rewardMinor: 600 });
  const change = { gained: ["2027-01-17"], lost: ["2027-01-16"], rewardMinor: 600, formerRewardMinor: 500 };
  assert.deepEqual(news(AVA).slice(1), [{ kind: "chorePlanChanged", title: "Dishes", ...change }]);
  act("handOverOccurrence", "2027-01-17", { childId: BEN });
  assert.deepEqual([news(AVA).at(-1).kind, kinds(news(BEN))], ["choreTakenAway", ["choreGiven"]]);
});

test("a suggestion reaches the parents, and their answer the child", () => {
  const { home, id, news } = planned({}, MONDAY, AVA);
  home.must("acceptProposal", { id, rewardMinor: 100 });
  const accepted = { choreId: id, title: "Dishes", rewardMinor: 100, formerRewardMinor: 500, changed: true };
  assert.deepEqual(
    [kinds(news(TOM)), news(AVA)],
    [["choreProposed"], [{ kind: "proposalAccepted", ...accepted }]],
  );
});

test("an outcome that already holds is no error, and one that differs is", () => {
  const holds = (first, second, input) => {
    const { home, act, plan } = planned({}, MONDAY);
    act("markDone", MONDAY, {}, AVA);
    const shown = asShown(plan()[0]);
    home.must(first, shown, TOM);
    return home.run(second, { ...shown, ...input }).alreadySo;
  };
  assert.equal(holds("approveOccurrence", "approveOccurrence"), true);
  assert.equal(holds("rejectOccurrence", "rejectOccurrence"), true);
  assert.equal(holds("rejectOccurrence", "approveOccurrence"), undefined);
  assert.equal(holds("approveOccurrence", "approveOccurrence", { rewardMinor: 900 }), undefined);
});

test("an undo touches no other approval than the one that it names", () => {
  for (const rewardMinor of [500, 2500]) {
    const { home, act, plan } = planned({}, MONDAY);
    const beforeEither = home.records;
    act("approveOccurrence", MONDAY);
    const undo = asShown(plan()[0]);
    home.records = beforeEither;
    act("approveOccurrence", MONDAY, { rewardMinor }, TOM);
    assert.deepEqual(home.run("undoApproval", undo), {
      code: "already_decided",
      details: { status: "approved", by: TOM },
    });
    assert.equal(home.available(), rewardMinor);
  }
});

test("an answer to a request that has been replaced is out of date", () => {
  for (const name of ["skipOccurrence", "declineRequest"]) {
    const { home, act, plan } = planned({}, MONDAY);
    act("askToChange", MONDAY, {}, AVA);
    const shown = asShown(plan()[0]);
    act("askToChange", MONDAY, { date: "2027-01-12" }, AVA);
    assert.deepEqual(home.run(name, shown), { code: "stale", details: { by: AVA } });
  }
});

test("a tick made offline waits for approval although the reward was raised meanwhile", () => {
  const { home, edit, plan } = planned({}, MONDAY);
  const shown = asShown(plan()[0]);
  edit({ rewardMinor: 900, includeCurrent: true });
  home.must("markDone", shown, AVA);
  assert.deepEqual([plan()[0].status, plan()[0].rewardMinor], ["done", 900]);
});

test("when a child is deleted, the sibling hears of the turns that they take over, and no name", () => {
  const { home, news } = planned(TURNS, MONDAY);
  const bensNews = news(BEN).length;
  home.must("deleteChild", { id: BEN });
  const gained = ["2027-01-12", "2027-01-14", "2027-01-16", "2027-01-18"];
  assert.deepEqual(news(AVA).at(-1), {
    kind: "chorePlanChanged",
    title: "Dishes",
    rewardMinor: 500,
    gained,
    lost: [],
  });
  assert.equal(news(BEN).length, bensNews);
});
