import assert from "node:assert/strict";
import { test } from "node:test";

import { simulate } from "./simulate.ts";
import { QUEUEABLE, WISHES } from "./wishes/index.ts";

test("the family can wish for every command that can be queued", () =>
  assert.deepEqual(Object.keys(WISHES).sort(), [...QUEUEABLE].sort()));

test("weeks under faults, leaps and rewinds lose nothing, pay nothing twice and refuse nothing without cause", async () => {
  const runs = [];
  for (const seed of [1, 2, 3, 4]) runs.push(await simulate(seed));
  const total = (name) => runs.reduce((sum, { counts }) => sum + counts[name], 0);
  assert.ok(total("accepted") > 400 && total("rewinds") > 0 && total("leaps") > 0);
  assert.deepEqual(await simulate(1), runs[0], "a seed replays the same run");
});

// A change to the rules shifts what the dice bring, and not every run meets the fault.
for (const [fault, complaint] of Object.entries({
  doublePayout: /each payday pays once/,
  lostWrite: /present once or visibly listed|an unexpected refusal/,
  wrongfulRefusal: /an unexpected refusal: addGoal stale/,
  forgetfulDevice: /present once or visibly listed/,
}))
  test(`a planted fault is caught: ${fault}`, () =>
    assert.rejects(async () => {
      for (let seed = 1; seed <= 8; seed++) await simulate(seed, fault);
    }, complaint));
