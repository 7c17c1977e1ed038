import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, BEN, CARL } from "../testing/household.ts";
import { comingStretch, turnlessChild } from "./away.ts";
import { childsList } from "./lists.ts";
import { planned, TURNS } from "./testing/planned.ts";

const MONDAY = "2027-01-11";
const THREE = { ...TURNS, childIds: [AVA, BEN, CARL] };
const away = (childId, from, until, more) => ({ childIds: [childId], from, until, ...more });

test("a turn that was handed to a child who is then away goes to one at home, and comes back", () => {
  const { home, act, holders } = planned(TURNS, MONDAY);
  act("handOverOccurrence", "2027-01-13", { childId: BEN });
  const id = home.must("addAbsence", away(BEN, "2027-01-13", "2027-01-13"));
  assert.equal(holders(4), "ABAB");
  home.must("deleteAbsence", { id });
  assert.equal(holders(4), "ABBB");
});

test("the children at home share the turns of one who is away, also beyond the horizon and across trips", () => {
  const { home, holders } = planned(THREE, MONDAY);
  home.must("addAbsence", away(BEN, MONDAY, "2027-01-13"));
  home.must("addAbsence", away(BEN, "2027-01-14", "2027-06-30"));
  home.goTo("2027-02-20");
  assert.equal(holders(96), "ACCAAC".repeat(16));
});

test("a child who comes home after all takes their share of the passed turns", () => {
  const { home, plan } = planned(THREE, MONDAY);
  const id = home.must("addAbsence", away(AVA, MONDAY, "2027-01-22"));
  home.must("addAbsence", away(BEN, MONDAY, "2027-01-22"));
  home.must("deleteAbsence", { id });
  const turnsOf = (child) =>
    plan()
      .slice(0, 12)
      .filter(({ childId }) => childId === child).length;
  assert.deepEqual([AVA, BEN, CARL].map(turnsOf), [6, 0, 6]);
});

test("entering the same days twice changes nothing, and changing them is one step", () => {
  const { home, holders } = planned({}, MONDAY);
  const id = home.must("addAbsence", away(AVA, MONDAY, "2027-01-13"));
  const before = home.records;
  home.must("addAbsence", away(AVA, MONDAY, "2027-01-13", { replaces: [] }));
  assert.deepEqual(home.records, before);
  home.must("addAbsence", away(AVA, "2027-01-12", "2027-01-12", { replaces: [id] }));
  assert.deepEqual([holders(4), home.all("absences").length], ["A-AA", 1]);
});

test("days away that are entered again and then deleted under their old id stay, once", () => {
  const { home, holders } = planned({}, MONDAY);
  const id = home.must("addAbsence", away(AVA, MONDAY, "2027-01-12"));
  home.must("addAbsence", { ...away(AVA, MONDAY, "2027-01-12"), childIds: [AVA, BEN] });
  assert.equal(home.run("deleteAbsence", { id }).alreadySo, true);
  assert.deepEqual([holders(3), home.all("absences").map(({ childId }) => childId)], ["--A", [AVA, BEN]]);
});

test("days away repeat for good, and removing them ends them today", () => {
  const { home, holders, plan } = planned({}, MONDAY);
  const id = home.must("addAbsence", away(AVA, "2027-01-15", "2027-01-17", { everyWeeks: 2 }));
  assert.equal(holders(22), "AAAA---AAAAAAAAAAA---A");
  home.goTo("2027-01-30");
  assert.equal(plan().find(({ date }) => date === "2027-03-27").status, "skipped");
  assert.deepEqual(comingStretch(home.all("absences")[0], "2027-02-01"), {
    from: "2027-02-12",
    until: "2027-02-14",
  });
  home.must("deleteAbsence", { id });
  assert.equal(holders(99).replaceAll("A", ""), "----");
  assert.equal(childsList(plan(), AVA, home.today).length, plan().length - 4);
});

test("days that repeat must be shorter than their rhythm, and stop at their end date", () => {
  const { home, holders } = planned({}, MONDAY);
  assert.equal(
    home.run("addAbsence", away(AVA, MONDAY, "2027-01-17", { everyWeeks: 1 })).code,
    "away_too_long",
  );
  home.must("addAbsence", away(AVA, MONDAY, "2027-01-12", { everyWeeks: 1, endDate: "2027-01-18" }));
  assert.equal(holders(16), "--AAAAA-AAAAAAAA");
});

test("a child who is away in each of their weeks is found, and the other order gives them turns", () => {
  const { home, chore, edit, holders } = planned(
    { ...TURNS, repeat: "weekly", weekdays: [6], turnBy: "week" },
    MONDAY,
  );
  home.must("addAbsence", away(BEN, "2027-01-18", "2027-01-24", { everyWeeks: 2 }));
  const turnless = () => turnlessChild(chore(), home.all("absences"), MONDAY);
  assert.deepEqual([holders(4), turnless().childId], ["AAAA", BEN]);
  edit({ turn: turnless().otherOrder });
  assert.deepEqual([holders(4), turnless()], ["BABA", undefined]);
});

test("a claim that an absence put up for grabs holds again without it", () => {
  const { home, act, holders } = planned({ ...TURNS, assignment: "grabs" }, MONDAY);
  act("claimOccurrence", "2027-01-12", {}, BEN);
  const id = home.must("addAbsence", away(BEN, "2027-01-12", "2027-01-12"));
  assert.equal(holders(2), "??");
  home.must("deleteAbsence", { id });
  assert.equal(holders(2), "?B");
});

test("of unclaimed past days only the latest stays on offer, none once today has one, and none is a child's", () => {
  const offered = ({ home, plan }) => plan().filter(({ offeredTo, date }) => offeredTo && date <= home.today);
  const daily = planned({ ...TURNS, assignment: "grabs" }, MONDAY);
  const twice = planned({ ...TURNS, assignment: "grabs", repeat: "weekly", weekdays: [1, 3] }, MONDAY);
  const offline = daily.plan();
  for (const { home } of [daily, twice]) home.goTo("2027-01-17");
  assert.deepEqual(
    [daily, twice].flatMap(offered).map(({ date }) => date),
    ["2027-01-17", "2027-01-13"],
  );
  for (const occurrences of [daily.plan(), offline])
    assert.equal(childsList(occurrences, AVA, "2027-01-17")[0].date, "2027-01-17");
  const lapsed = offline.filter(({ date }) => date === MONDAY);
  assert.deepEqual(
    ["2027-01-17", "2027-01-18"].map((day) => childsList(lapsed, AVA, day).length),
    [1, 0],
  );
  assert.equal(daily.home.run("claimOccurrence", daily.on("2027-01-16"), AVA).code, "wrong_status");
});
