import assert from "node:assert/strict";
import { test } from "node:test";

import { asSeenBy } from "../records/visibility.ts";
import { AVA, BEN, CARL, TOM } from "../testing/household.ts";
import { planned, TURNS } from "./testing/planned.ts";

const MONDAY = "2027-01-11";
const weekly = (weekdays, fields) => planned({ repeat: "weekly", weekdays, ...fields }, MONDAY);

test("moved days keep their child when another joins the turns", () => {
  const { act, edit, holders } = planned(TURNS, MONDAY);
  act("moveOccurrence", "2027-01-12", { date: "2027-01-20" });
  act("moveOccurrence", "2027-01-14", { date: "2027-01-21" });
  edit({ childIds: [AVA, BEN, CARL] });
  assert.equal(holders(8), "ABABCABC");
});

test("Saturdays that become Sundays stay one a week, and what was chosen stands until an end date", () => {
  const { act, edit, days } = weekly([6]);
  act("moveOccurrence", "2027-01-16", { date: "2027-01-17" });
  act("handOverOccurrence", "2027-01-23", { childId: BEN });
  act("skipOccurrence", "2027-01-30");
  const expected = ["01-17 A", "01-23 B", "01-30 -", "02-07 A"];
  for (const change of [
    { weekdays: [7] },
    { title: "Bins", includeCurrent: true },
    { endDate: "2027-03-01" },
  ]) {
    edit(change);
    assert.deepEqual(days(4), expected);
  }
  edit({ endDate: "2027-01-20" });
  assert.deepEqual(days(9), ["01-17 A"]);
});

test("a week or month that has had its days gets no more, and the earliest new ones are left out", () => {
  const week = weekly([1, 3]);
  week.home.goTo("2027-01-12");
  week.edit({ weekdays: [4, 5] });
  assert.deepEqual(week.days(4), ["01-11 A", "01-15 A", "01-21 A", "01-22 A"]);
  const month = planned({ repeat: "monthly" }, MONDAY);
  month.edit({ dueDate: "2027-01-25" });
  assert.deepEqual(month.days(2), ["01-11 A", "02-25 A"]);
});

test("a day that is left out stays out when the horizon reaches it", () => {
  const { home, act, edit, days } = weekly([1]);
  act("skipOccurrence", "2027-03-08");
  edit({ weekdays: [7] });
  home.goTo("2027-01-20");
  assert.deepEqual(days(99).slice(-3), ["03-07 A", "03-08 -", "03-21 A"]);
});

test("a daily chore that becomes weekly still comes in this week", () => {
  const { home, edit, days } = planned({}, MONDAY);
  home.goTo("2027-01-12");
  edit({ repeat: "weekly", weekdays: [6] });
  assert.deepEqual(days(4), ["01-11 A", "01-12 A", "01-16 A", "01-23 A"]);
});

test("with weekly turns, a new day shifts no week", () => {
  const { home, edit, days } = weekly([3], { ...TURNS, turnBy: "week" });
  home.goTo("2027-01-14");
  edit({ weekdays: [3, 6] });
  assert.deepEqual(days(6), ["01-13 A", "01-16 A", "01-20 B", "01-23 B", "01-27 A", "01-30 A"]);
});

test("a new reward for today too leaves today with its child, whatever was edited before", () => {
  const { edit, holders, plan } = planned(TURNS, MONDAY);
  edit({ childIds: [CARL, BEN, AVA] });
  edit({ rewardMinor: 900, includeCurrent: true });
  assert.deepEqual([holders(5), plan()[0].rewardMinor], ["ACBAC", 900]);
});

test("weeks start on the chore's own day, for turns and for every second week", () => {
  const turns = planned({ ...TURNS, turnBy: "week", weekStartsOn: 7 }, "2027-02-07");
  assert.equal(turns.holders(15), "AAAAAAABBBBBBBA");
  turns.edit({ weekStartsOn: 5 });
  assert.equal(turns.holders(15), "AAAAABBBBBBBAAA");
  const fields = { repeat: "weekly", weekdays: [7, 3], everyWeeks: 2, weekStartsOn: 7 };
  assert.deepEqual(planned({ ...TURNS, ...fields }, "2026-10-04").days(4), [
    "10-04 A",
    "10-07 B",
    "10-18 A",
    "10-21 B",
  ]);
});

test("a skipped day takes the new title", () => {
  const { act, edit, plan } = planned({}, MONDAY);
  act("skipOccurrence", "2027-01-12");
  edit({ title: "Pots" });
  assert.deepEqual([plan()[1].title, plan()[1].status], ["Pots", "skipped"]);
});

test("an edit conflicts only with another's change of the same field", () => {
  const { home, id, chore } = planned({}, MONDAY);
  home.must("editChore", { id, title: "Pots", expect: { title: "Dishes" } }, TOM);
  home.must("editChore", { id, rewardMinor: 600, expect: { rewardMinor: 500 } });
  assert.equal(home.run("editChore", { id, title: "Pans", expect: { title: "Dishes" } }).code, "stale");
  assert.deepEqual([chore().title, chore().rewardMinor], ["Pots", 600]);
});

test("details are stored once, and again only for a child who does not receive the chore", () => {
  const { act, edit, plan, chore } = planned({ note: "Rinse first", picture: "dishes" }, MONDAY);
  act("handOverOccurrence", MONDAY, { childId: BEN });
  edit({ note: "Dry them too", partOfDay: "evening" });
  const withNote = plan().filter(({ note }) => note);
  assert.deepEqual(
    withNote.map(({ childId, note, picture, partOfDay }) => [childId, note, picture, partOfDay]),
    [[BEN, "Dry them too", "dishes", "evening"]],
  );
  assert.equal(asSeenBy({ id: BEN, role: "child" }, "chores", chore()), undefined);
});

test("two children's days are swapped in one step, or not at all", () => {
  const { home, on, holders } = planned(TURNS, MONDAY);
  const swap = (day) => home.run("swapOccurrences", { ...on(MONDAY), other: on(day) })?.code;
  assert.equal(swap("2027-01-13"), "swap_needs_two");
  assert.equal(swap("2027-01-12"), undefined);
  assert.equal(holders(4), "BAAB");
  home.must("addAbsence", { childIds: [BEN], from: "2027-01-13", until: "2027-01-13" });
  assert.deepEqual([swap("2027-01-13"), holders(4)], ["child_away", "BAAB"]);
});

test("a deleted child leaves no trace in the plan, and their coming turns go to the others", () => {
  const { home, act, holders } = planned({ ...TURNS, childIds: [AVA, BEN, CARL] }, MONDAY);
  home.must("addAbsence", { childIds: [AVA], from: "2027-01-14", until: "2027-01-17" });
  act("handOverOccurrence", "2027-01-12", { childId: AVA });
  act("handOverOccurrence", MONDAY, { childId: BEN });
  home.must("deleteChild", { id: BEN });
  assert.equal(holders(9), "CACCCCCAC");
  assert.ok(!JSON.stringify([home.all("chores"), home.all("occurrences")]).includes(BEN));
});
