import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, BEN, CARL } from "../testing/household.ts";
import { planned, TURNS } from "./testing/planned.ts";

const MONDAY = "2027-01-11";
const oneOff = (fields) => planned({ repeat: "none", rewardMinor: 5000, ...fields }, MONDAY);
const facts = ({ date, dueDate, childId, rewardMinor }) => [date ?? dueDate, childId, rewardMinor];

test("once a one-off is done, its date, child and reward are fixed, and it is paid once", () => {
  for (const step of ["markDone", "approveOccurrence"]) {
    const { home, id, act, edit, plan } = oneOff();
    act(step, MONDAY);
    for (const change of [{ dueDate: "2027-01-12" }, { childId: BEN }, { rewardMinor: 1 }])
      assert.equal(home.run("editChore", { id, ...change }).code, "one_off_done");
    edit({ note: "Well done" });
    assert.deepEqual(plan().map(facts), [[MONDAY, AVA, 5000]]);
  }
});

test("a rejected, skipped or missed one-off changes only by a coming date, which reopens it under its id", () => {
  const ways = {
    rejected: ({ act }) => ["markDone", "rejectOccurrence"].forEach((name) => act(name, MONDAY)),
    skipped: ({ act }) => act("skipOccurrence", MONDAY),
    missed: ({ home }) => home.goTo("2027-01-19"),
  };
  for (const [status, reach] of Object.entries(ways)) {
    const chore = oneOff();
    const { home, id, edit, plan, on, act } = chore;
    reach(chore);
    for (const change of [{ rewardMinor: 1 }, { dueDate: "2027-01-10" }]) {
      const refusal = { code: "one_off_needs_date", field: "dueDate", details: { status } };
      assert.deepEqual(home.run("editChore", { id, ...change }), refusal);
    }
    edit({ dueDate: "2027-01-20" });
    assert.deepEqual(
      plan().map(({ id, status, date }) => ({ id, status, date })),
      [{ ...on(MONDAY), status: "open", date: "2027-01-20" }],
    );
    home.goTo("2027-01-20");
    act("approveOccurrence", MONDAY);
    assert.equal(home.available(), 5000);
  }
});

test("an open one-off and its day agree after any edit, move or hand-over, and go together", () => {
  const { home, id, chore, plan, edit, act } = oneOff();
  const both = (expected) => assert.deepEqual([chore(), ...plan()].map(facts), [expected, expected]);
  edit({ childId: BEN, rewardMinor: 3000, includeCurrent: false });
  both([MONDAY, BEN, 3000]);
  act("moveOccurrence", MONDAY, { date: "2027-01-23" });
  act("handOverOccurrence", MONDAY, { childId: CARL });
  both(["2027-01-23", CARL, 3000]);
  edit({ dueDate: MONDAY, childId: AVA });
  both([MONDAY, AVA, 3000]);
  home.must("deleteChore", { id });
  assert.deepEqual(plan(), []);
});

test("a one-off that has a new date also answers to the id that this date gives", () => {
  const { home, edit, act, plan } = oneOff({ dueDate: "2027-01-15" });
  edit({ dueDate: MONDAY });
  act("approveOccurrence", MONDAY);
  assert.deepEqual([plan().map(({ status }) => status), home.available()], [["approved"], 5000]);
});

test("a one-off offer that was given to a child goes up for grabs again among the same children", () => {
  const { chore, plan, act } = oneOff({ ...TURNS, assignment: "grabs" });
  act("handOverOccurrence", MONDAY, { childId: CARL });
  assert.deepEqual([chore().assignment, chore().childIds], ["one", [CARL]]);
  act("giveBackOccurrence", MONDAY);
  assert.deepEqual([chore().assignment, plan()[0].offeredTo], ["grabs", [AVA, BEN]]);
});

test("a one-off ends a week after its day if it was done, and else after 30 days, which fixes it", () => {
  const [done, missed] = [oneOff(), oneOff({ note: "Use the blue brush" })];
  done.act("approveOccurrence", MONDAY);
  for (const { home } of [done, missed]) home.goTo("2027-01-18");
  assert.deepEqual([done.chore().state, missed.chore().state], ["ended", "active"]);
  missed.home.goTo("2027-02-10");
  const move = { ...missed.on(MONDAY), date: "2027-02-11" };
  assert.equal(missed.home.run("moveOccurrence", move).code, "one_off_ended");
  assert.equal(missed.plan()[0].note, "Use the blue brush");
});

test("a weekly chore that becomes a one-off keeps its next day, with that day's child", () => {
  for (const sent of [{}, { dueDate: MONDAY }]) {
    const { home, edit, days, chore } = planned({ ...TURNS, repeat: "weekly", weekdays: [2, 6] }, MONDAY);
    home.goTo("2027-01-14");
    edit({ repeat: "none", ...sent });
    assert.deepEqual(days(9), ["01-12 A", "01-16 B"]);
    assert.deepEqual(facts(chore()), ["2027-01-16", BEN, 500]);
  }
});

test("a one-off that was moved and then repeats has each day once, its first date too", () => {
  const { edit, days, plan, on } = oneOff({ dueDate: "2027-01-30" });
  edit({ dueDate: "2027-01-16" });
  edit({ repeat: "weekly", weekdays: [6] });
  assert.deepEqual(days(4), ["01-16 A", "01-23 A", "01-30 A", "02-06 A"]);
  assert.equal(plan()[0].id, on("2027-01-30").id);
});

test("a one-off far ahead that begins to repeat does not get its day again", () => {
  const { home, edit, act, days } = oneOff({ dueDate: "2027-05-01" });
  edit({ repeat: "monthly" });
  act("moveOccurrence", "2027-05-01", { date: "2027-04-30" });
  home.goTo("2027-04-15");
  assert.deepEqual(days(9), ["04-30 A", "06-01 A"]);
});

test("a one-off suggestion that is accepted nine days late is due today", () => {
  const { home, id, plan } = planned({ repeat: "none" }, MONDAY, AVA);
  home.goTo("2027-01-20");
  home.must("acceptProposal", { id });
  assert.deepEqual([plan()[0].date, plan()[0].status], ["2027-01-20", "open"]);
});
