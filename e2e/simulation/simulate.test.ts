import assert from "node:assert/strict";
import { test } from "node:test";

import { simulate } from "./simulate.ts";

for (const seed of [1, 2, 3]) {
  test(`three months under faults lose nothing and pay nothing twice (seed ${seed})`, async () => {
    const { queued, accepted } = await simulate(seed);
    assert.ok(accepted > 50 && queued >= accepted);
  });
}

test("a seed replays the same run", async () => assert.deepEqual(await simulate(4), await simulate(4)));

test("a planted double payout is caught", () =>
  assert.rejects(simulate(1, "doublePayout"), /each payday pays once/));

test("a planted lost write is caught", () =>
  assert.rejects(simulate(1, "lostWrite"), /lands or is visibly refused/));
