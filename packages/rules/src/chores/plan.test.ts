import assert from "node:assert/strict";
import { test } from "node:test";

import { derivedId } from "../core/ids.ts";
import { asSeenBy } from "../records/visibility.ts";
import { AVA, BEN, CARL, Household, MIA } from "../testing/household.ts";
import { occurrenceId } from "./occurrence.ts";
import { planned, TURNS } from "./testing/planned.ts";

test("a Tuesday and Thursday chore that starts on a Monday begins on the Tuesday", () => {
  assert.deepEqual(
    planned({ repeat: "weekly", weekdays: [4, 2] })
      .plan()
      .slice(0, 2)
      .map(({ date }) => date),
    ["2026-10-06", "2026-10-08"],
  );
});

test("the plan reaches 60 days ahead, and open becomes missed on the seventh day", () => {
  const { home, plan } = planned({});
  assert.equal(plan().at(-1).date, "2026-12-04");
  home.goTo("2026-10-12");
  assert.deepEqual(
    [plan()[0].status, plan()[1].status, plan().at(-1).date, plan().length],
    ["missed", "open", "2026-12-11", 68],
  );
});

test("turns follow the dates, whoever did or missed what", () => {
  const { home, holders, on } = planned(TURNS);
  home.goTo("2026-10-06");
  home.must("markDone", on("2026-10-05"), AVA);
  home.must("markDone", on("2026-10-06"), BEN);
  assert.equal(holders(6), "ABABAB");
  assert.equal(planned({ ...TURNS, turnBy: "week" }, "2026-10-09").holders(12), "AAABBBBBBBAA");
});

test("an edit reaches today's occurrence only on request, and never one that is done", () => {
  const { home, id, plan, on } = planned({});
  const rewards = () =>
    plan()
      .slice(0, 2)
      .map(({ rewardMinor }) => rewardMinor);
  home.must("editChore", { id, rewardMinor: 600 });
  assert.deepEqual(rewards(), [500, 600]);
  home.must("editChore", { id, rewardMinor: 700, includeCurrent: true });
  home.must("markDone", on("2026-10-05"), AVA);
  home.must("editChore", { id, rewardMinor: 800, includeCurrent: true });
  assert.deepEqual(rewards(), [700, 800]);
  home.must("deleteChore", { id, includeCurrent: true });
  assert.deepEqual(
    plan().map(({ status }) => status),
    ["done"],
  );
});

test("skips, moves and hand-overs survive edits, and bring no second occurrence", () => {
  const { home, id, plan, holders, on } = planned({});
  home.must("skipOccurrence", on("2026-10-06"));
  home.must("moveOccurrence", { ...on("2026-10-07"), date: "2026-10-10" });
  home.must("handOverOccurrence", { ...on("2026-10-08"), childId: CARL });
  home.must("editChore", { id, repeat: "weekly", weekdays: [1] });
  home.must("editChore", { id, repeat: "daily", childId: BEN });
  assert.deepEqual([holders(5), plan()[2].date, plan().length], ["A-ACB", "2026-10-10", 61]);
});

test("away skips a child's own chores, passes their turns on, and can be taken back", () => {
  const away = { childIds: [AVA], from: "2026-10-06", until: "2026-10-08" };
  for (const [fields, during, after] of [
    [{}, "A---A", "AAAAA"],
    [TURNS, "ABBBA", "ABABA"],
  ]) {
    const { home, holders } = planned(fields);
    home.must("addAbsence", away);
    assert.equal(holders(5), during);
    home.must("deleteAbsence", { id: home.all("absences")[0].id });
    assert.equal(holders(5), after);
  }
});

test("away in the past clears missed occurrences, and away far ahead reaches those made later", () => {
  const { home, plan } = planned({});
  home.must("addAbsence", { childIds: [AVA], from: "2026-12-10", until: "2026-12-10" });
  home.goTo("2026-10-20");
  home.must("addAbsence", { childIds: [AVA], from: "2026-10-01", until: "2026-10-05" });
  assert.deepEqual(
    plan()
      .filter(({ status }) => status === "skipped")
      .map(({ date }) => date),
    ["2026-10-05", "2026-12-10"],
  );
});

test("a chore up for grabs is claimed from the day before, and can be given back", () => {
  const { home, holders, on } = planned({ ...TURNS, assignment: "grabs" });
  assert.equal(home.run("claimOccurrence", on("2026-10-07"), BEN).code, "claim_too_early");
  home.must("claimOccurrence", on("2026-10-06"), BEN);
  assert.deepEqual(home.run("claimOccurrence", on("2026-10-06"), AVA), {
    code: "already_claimed",
    details: { by: BEN },
    alreadySo: true,
  });
  assert.equal(holders(3), "?B?");
  home.must("giveBackOccurrence", on("2026-10-06"), BEN);
  assert.equal(holders(3), "???");
});

test("a proposal plans nothing until a parent accepts it, at the price they set", () => {
  const { home, id, plan } = planned({ repeat: "none" }, "2026-10-05", AVA);
  assert.deepEqual([plan(), home.all("chores")[0].active], [[], false]);
  home.must("editChore", { id, rewardMinor: 9000 }, AVA);
  assert.equal(home.run("acceptProposal", { id, expect: { revision: 1 } }).code, "stale");
  home.must("acceptProposal", { id, rewardMinor: 300 });
  assert.deepEqual(
    plan().map(({ rewardMinor }) => rewardMinor),
    [300],
  );
  assert.equal(home.run("editChore", { id, rewardMinor: 9000 }, AVA).code, "parents_only");
});

test("only an unpaid chore can do without approval", () => {
  const { home, id, plan, on } = planned({ rewardMinor: 0, needsApproval: false });
  home.must("markDone", on("2026-10-05"), AVA);
  assert.deepEqual([plan()[0].status, home.all("transactions")], ["approved", []]);
  assert.equal(
    home.run("editChore", { id, rewardMinor: 100, needsApproval: false }).code,
    "paid_needs_approval",
  );
});

test("a chore that has become a one-off keeps its history through later edits and its deletion", () => {
  const { home, id, plan } = planned({});
  home.goTo("2026-10-15");
  const history = plan().slice(0, 10);
  home.must("editChore", { id, repeat: "none", dueDate: "2026-10-17", includeCurrent: true });
  home.must("editChore", { id, dueDate: "2026-10-19", rewardMinor: 5000, includeCurrent: true });
  assert.deepEqual(
    plan()
      .slice(10)
      .map(({ date, rewardMinor }) => [date, rewardMinor]),
    [["2026-10-19", 5000]],
  );
  home.must("deleteChore", { id, includeCurrent: true });
  assert.deepEqual(plan(), history);
});

test("a one-off chore takes its hand-over to a new date, and has that day once when it begins to repeat", () => {
  const { home, id, plan, holders, on } = planned({ repeat: "none", dueDate: "2026-10-08" });
  home.must("handOverOccurrence", { ...on("2026-10-08"), childId: BEN });
  home.must("editChore", { id, dueDate: "2026-10-10" });
  home.must("editChore", { id, repeat: "weekly", weekdays: [6] });
  assert.deepEqual([plan()[0].date, plan()[1].date, holders(2)], ["2026-10-10", "2026-10-17", "BB"]);
});

test("a chore that was made, edited or deleted offline counts from that day when it arrives later", () => {
  const home = new Household("2026-10-08");
  const [id, madeOn] = [derivedId("chore"), "2026-10-05"];
  const late = (name, input) => assert.equal(home.run(name, input, MIA, madeOn), undefined);
  late("addChore", { ...TURNS, id, title: "Dishes", rewardMinor: 500, repeat: "daily", dueDate: madeOn });
  late("editChore", { id, rewardMinor: 700, includeCurrent: true });
  late("approveOccurrence", { id: occurrenceId(id, madeOn), expect: { childId: AVA, rewardMinor: 700 } });
  late("deleteChore", { id });
  assert.deepEqual([home.available(), home.all("occurrences").length], [700, 1]);
});

test("a device whose clock is years behind plans at most 30 days back", () => {
  const home = new Household("2026-10-31");
  const chore = { childId: AVA, title: "Dishes", rewardMinor: 0, repeat: "daily", dueDate: "2020-01-01" };
  home.run("addChore", chore, MIA, "2020-01-01");
  assert.equal(home.all("occurrences")[0].date, "2026-10-01");
});

test("turns go on with whoever was next when the days or the children change, and start over in a new order", () => {
  const { home, id, holders } = planned({ ...TURNS, repeat: "weekly", weekdays: [1] });
  home.must("editChore", { id, weekdays: [3] });
  assert.equal(holders(4), "ABAB");
  home.must("editChore", { id, childIds: [AVA, BEN, CARL] });
  assert.equal(holders(4), "ABCA");
  home.must("editChore", { id, childIds: [CARL, BEN, AVA] });
  assert.equal(holders(4), "ACBA");
});

test("deleting a child leaves a sibling's week of turns with them", () => {
  const { home, holders } = planned({ ...TURNS, childIds: [AVA, BEN, CARL], turnBy: "week" });
  home.goTo("2026-10-12");
  home.must("deleteChild", { id: CARL });
  assert.equal(holders(15), "AAAAAAABBBBBBBA");
});

test("a coming occurrence that is put back on the plan has the edits that it missed", () => {
  const { home, id, plan, on } = planned({});
  home.must("skipOccurrence", on("2026-10-06"));
  home.must("editChore", { id, childId: BEN, rewardMinor: 200 });
  home.must("unskipOccurrence", on("2026-10-06"));
  assert.deepEqual([plan()[1].status, plan()[1].childId, plan()[1].rewardMinor], ["open", BEN, 200]);
});

test("what a child misses while away can be moved or handed over, and a stand-in keeps a turn that is moved", () => {
  const away = { childIds: [AVA], from: "2026-10-05", until: "2026-10-07" };
  const own = planned({});
  own.home.must("addAbsence", away);
  own.home.must("moveOccurrence", { ...own.on("2026-10-05"), date: "2026-10-09" });
  own.home.must("handOverOccurrence", { ...own.on("2026-10-06"), childId: BEN });
  assert.equal(own.holders(3), "AB-");
  const shared = planned(TURNS);
  shared.home.must("addAbsence", away);
  shared.home.must("moveOccurrence", { ...shared.on("2026-10-05"), date: "2026-10-09" });
  assert.equal(shared.holders(1), "B");
});

test("a day that left the plan after an undone approval pays when it is back", () => {
  const { home, id, on } = planned({ repeat: "weekly", weekdays: [1] });
  for (const name of ["approveOccurrence", "undoApproval", "takeBackDone"]) home.must(name, on("2026-10-05"));
  for (const weekdays of [[2], [1]]) home.must("editChore", { id, weekdays, includeCurrent: true });
  home.must("approveOccurrence", on("2026-10-05"));
  assert.deepEqual(
    home.all("transactions").map(({ amountMinor }) => amountMinor),
    [500, -500, 500],
  );
});

test("a job that was claimed and done offline in time is accepted after it was missed", () => {
  const { home, plan, on } = planned({ ...TURNS, assignment: "grabs" });
  home.goTo("2026-10-13");
  assert.equal(home.run("claimOccurrence", on("2026-10-05"), BEN).code, "wrong_status");
  for (const name of ["claimOccurrence", "markDone"])
    assert.equal(home.run(name, on("2026-10-05"), BEN, "2026-10-05"), undefined);
  assert.deepEqual([plan()[0].status, plan()[0].childId], ["done", BEN]);
});

test("an accepted proposal keeps its child, and a sibling who shares it learns neither who asked nor for how much", () => {
  const { home, id } = planned({}, "2026-10-05", AVA);
  assert.equal(home.run("acceptProposal", { id, childId: BEN }).code, "proposer_required");
  home.must("acceptProposal", { ...TURNS, id, rewardMinor: 100 });
  const seen = (childId) => asSeenBy({ id: childId, role: "child" }, "chores", home.all("chores")[0]);
  assert.deepEqual([seen(AVA).proposedRewardMinor, seen(BEN).proposedRewardMinor], [500, undefined]);
  assert.ok(!JSON.stringify(seen(BEN)).includes(AVA));
});
