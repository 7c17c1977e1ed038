import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, MIA, TOM } from "../testing/household.ts";
import { paydayOutlook } from "./outlook.ts";
import { expire, MONDAYS, newsOf, paid, paying } from "../testing/allowance.ts";

const october = (from, until) => ({ from: `2026-10-${from}`, until: `2026-10-${until}` });
const planning = (...plannedPauses) => ({ plannedPauses, expect: { plannedPauses: [] } });

test("two parents each plan a holiday from the same screen, and neither is paid", () => {
  const home = paying(MONDAYS);
  home.must("editAllowance", planning(october(10, 14)), MIA);
  home.must("editAllowance", planning(october(24, 28)), TOM);
  home.goTo("2026-11-02");
  assert.deepEqual(paid(home), ["2026-10-05 2000", "2026-10-19 2000", "2026-11-02 2000"]);
  assert.deepEqual(
    newsOf(home, AVA, "allowancePaused").map(({ days }) => days),
    [october(10, 14), october(24, 28)],
  );
});

test("removing one pause leaves the one that the other parent added meanwhile", () => {
  const home = paying({ ...MONDAYS, plannedPause: october(10, 14) });
  home.must("editAllowance", planning(october(24, 28)), TOM);
  home.must("editAllowance", { plannedPauses: [], expect: { plannedPauses: [october(10, 14)] } });
  assert.deepEqual(home.all("allowances")[0].plannedPauses, [october(24, 28)]);
});

test("twelve pauses can be planned, and those that are over make room", () => {
  const home = paying(MONDAYS);
  const twelve = Array.from({ length: 12 }, (_, at) => october(10 + at, 10 + at));
  home.must("editAllowance", planning(...twelve));
  assert.equal(home.run("editAllowance", planning(october(30, 31))).code, "limit_pauses");
  home.goTo("2026-10-13");
  home.must("editAllowance", planning(october(30, 31)));
  assert.deepEqual(paid(home), ["2026-10-05 2000"]);
});

test("the outlook names a pause as coming, and as present once it puts the next payday off", () => {
  const home = paying({ ...MONDAYS, plannedPauses: [october(15, 20), october(21, 27)] });
  const outlookOn = (day) => {
    home.goTo(day);
    const { next, pausedUntil, comingPause } = paydayOutlook(home.all("allowances")[0], "DKK", day);
    return [next.date, pausedUntil, comingPause];
  };
  assert.deepEqual(outlookOn("2026-10-06"), ["2026-10-12", undefined, october(15, 20)]);
  assert.deepEqual(outlookOn("2026-10-13"), ["2026-11-02", "2026-10-27", undefined]);
});

test("a pause that arrives after a payout it would have stopped leaves it, and tells who made it", () => {
  const pauses = [
    ["pauseAllowance", { paused: true }, 1],
    ["editAllowance", planning(october(12, 20)), 1],
    ["editAllowance", planning(october(13, 20)), 0],
  ];
  for (const [name, input, count] of pauses) {
    const home = paying(MONDAYS);
    home.goTo("2026-10-13");
    assert.equal(home.run(name, input, TOM, "2026-10-11"), undefined);
    const payout = home.all("transactions").at(-1);
    const told = { kind: "pauseTooLate", entryId: payout.id, date: "2026-10-12", amountMinor: 2000 };
    assert.deepEqual(newsOf(home, TOM, "pauseTooLate"), Array(count).fill(told));
    home.goTo("2026-10-19");
    assert.equal(home.available(), 4000);
  }
});

test("while expired, pauses can be added or lengthened, and nothing else can be changed", () => {
  const home = paying({ ...MONDAYS, plannedPause: october("06", "07") });
  home.goTo("2026-10-14");
  expire(home);
  const attempts = [
    ["setAllowance", { ...MONDAYS, plannedPause: october(20, 25) }],
    ["setAllowance", { ...MONDAYS, plannedPause: october(18, 28) }],
    ["editAllowance", planning(october(30, 31))],
    ["setAllowance", { ...MONDAYS, plannedPause: october(18, 19) }],
    ["editAllowance", { paused: true, amountMinor: 100 }],
    ["editAllowance", { paused: true, tiedToChores: true }],
  ];
  assert.deepEqual(
    attempts.map(([name, input]) => home.run(name, input)?.code),
    [...Array(3).fill(undefined), ...Array(3).fill("subscription_expired")],
  );
});
