import assert from "node:assert/strict";
import { test } from "node:test";

import { AVA, Household, MIA } from "../testing/household.ts";
import { plusDays } from "../time/days.ts";

const chore = { title: "Dishes", rewardMinor: 0, repeat: "none", dueDate: "2026-10-06", childId: AVA };
const CASES = [
  [
    "limit_children",
    9,
    "addChild",
    (at) => ({ displayName: "Kim", color: "#000000", joinCode: `XXXXXXX${at}` }),
    MIA,
    12,
  ],
  ["limit_chores", 100, "addChore", () => chore, MIA],
  ["limit_proposals", 20, "addChore", () => chore, AVA],
  ["limit_goals", 50, "addGoal", () => ({ name: "Kite", targetMinor: 1 }), AVA],
  [
    "limit_absences",
    50,
    "addAbsence",
    (at) => ({ childIds: [AVA], from: "2026-11-01", until: plusDays("2026-11-01", at) }),
    MIA,
  ],
];

for (const [code, room, name, input, by, limit = room] of CASES) {
  test(`one more than the limit is refused with ${code}, which names it`, () => {
    const home = new Household();
    for (let at = 0; at < room; at++) home.must(name, input(at), by);
    assert.deepEqual(home.run(name, input(room), by), { code, details: { limit } });
  });
}
