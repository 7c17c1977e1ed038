import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { perform, send, synced, wholeLedger } from "../testing/family.ts";
import { onBothDatabases, plannedToday, TODAY } from "../testing/scenarios.ts";

const PAYDAY = "2026-10-07";
const RACERS = ["the owner", "the co-parent", "the last approval", "the seventh day"];

for (const first of RACERS) {
  onBothDatabases(`a held payday pays once when ${first} leads a race of four`, async (world) => {
    const { server, parent, ava, addCoparent } = world;
    const tom = await addCoparent();
    await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
    const rule = { amountMinor: 2000, frequency: "weekly", weekday: 3, startDate: TODAY, tiedToChores: true };
    await perform(parent, "setAllowance", { ...rule, childId: ava.id });
    const chore = await plannedToday(parent, { childId: ava.id, rewardMinor: 0 });
    await server.setTime("2026-10-13T21:59:59Z");
    const [{ id, date }] = (await synced(ava.call)).changes.heldPaydays;
    assert.equal(date, PAYDAY);

    const moves = [
      () => send(parent, "releasePayday", { id, amountMinor: 1600 }),
      () => send(tom.call, "releasePayday", { id, amountMinor: 1000 }),
      () => send(tom.call, "approveOccurrence", { id: chore.id }),
      // Requests travel first, so midnight waits to fall among them.
      () => sleep(first === "the seventh day" ? 0 : 8).then(() => server.setTime("2026-10-13T22:00:00Z")),
    ];
    const lead = RACERS.indexOf(first);
    const replies = await Promise.all(moves.map((move, at) => sleep(at === lead ? 0 : 1).then(move)));

    const payouts = (await wholeLedger(parent, ava.id)).filter((row) => row.date === PAYDAY);
    const winner = replies.slice(0, 2).findIndex(({ status }) => status === 200);
    assert.deepEqual(
      payouts.map(({ amountMinor }) => amountMinor),
      [[1600, 1000][winner] ?? 2000],
    );
    assert.deepEqual(
      replies.slice(0, 3).map(({ status }) => status),
      [winner === 0 ? 200 : 409, winner === 1 ? 200 : 409, 200],
    );
    assert.deepEqual((await synced(parent)).changes.heldPaydays, []);
  });
}
