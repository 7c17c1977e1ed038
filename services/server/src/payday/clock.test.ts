import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { newFamily, perform, synced, wholeLedger } from "../testing/family.ts";
import { available, entry, onBothDatabases, times } from "../testing/scenarios.ts";
import { startPaydayClock } from "./clock.ts";

const MONDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-05" };
const allow = (parent, child, rule) =>
  perform(parent, "setAllowance", { ...MONDAYS, childId: child.id, ...rule });

// Reading the ledger brings nothing up to date, so it shows what the clock alone has paid.
const paydays = async (child) => (await wholeLedger(child.call, child.id)).map(({ date }) => date).reverse();

onBothDatabases(
  "runs that race from the clock, sync and the route pay once",
  async ({ server, parent, ava }) => {
    await allow(parent, ava);
    await server.setTime("2026-10-12T08:00:00Z", false);
    await times(5, () =>
      Promise.all([
        parent("POST", "/allowances/run"),
        synced(ava.call),
        server.setTime("2026-10-12T08:00:00Z"),
      ]),
    );
    assert.deepEqual(await paydays(ava), ["2026-10-05", "2026-10-12"]);
  },
);

onBothDatabases(
  "payouts come at the family's midnight, and catch up after downtime and expiry",
  async ({ server, parent, ava }) => {
    await allow(parent, ava);
    await server.setTime("2026-10-11T21:59:59Z");
    await ava.call("POST", "/allowances/run", {}, { "made-on": "2026-10-12" });
    assert.deepEqual(await paydays(ava), ["2026-10-05"]);
    await server.setTime("2026-10-11T22:00:00Z");
    assert.equal((await paydays(ava)).length, 2);
    await server.setTime("2026-10-28T10:00:00Z");
    await parent("POST", "/allowances/run");
    assert.deepEqual(await paydays(ava), ["2026-10-05", "2026-10-12", "2026-10-19", "2026-10-26"]);
    assert.equal((await parent("POST", "/transactions", entry(ava, "deposit", 100))).status, 402);
  },
);

onBothDatabases("the hour that repeats in autumn pays once", async ({ server, parent, ava }) => {
  await allow(parent, ava, { weekday: 7, startDate: "2026-10-25" });
  for (const instant of ["2026-10-25T00:30:00Z", "2026-10-25T01:30:00Z"]) {
    await server.setTime(instant);
    await parent("POST", "/allowances/run");
  }
  assert.deepEqual(await paydays(ava), ["2026-10-25"]);
});

onBothDatabases(
  "an edit after a month is paid leaves it at the old amount",
  async ({ server, parent, ava }) => {
    await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
    const firsts = { frequency: "monthly", monthDay: 1, startDate: "2027-09-01" };
    await allow(parent, ava, firsts);
    await server.setTime("2027-09-01T10:00:00Z", false);
    await times(2, () => parent("POST", "/allowances/run"));
    await allow(parent, ava, { ...firsts, amountMinor: 9000 });
    await server.setTime("2027-09-03T10:00:00Z");
    assert.equal(await available(ava), 2000);
  },
);

onBothDatabases(
  "a family whose records are damaged stops no other in its batch",
  async ({ server, parent, ava }) => {
    await allow(parent, ava);
    const other = await newFamily(server);
    await server.database.write((tx) =>
      tx.updateTable("families").set({ data: "{" }).where("id", "=", other.familyId).execute(),
    );
    await server.setTime("2026-10-12T08:00:00Z");
    assert.deepEqual(await paydays(ava), ["2026-10-05", "2026-10-12"]);
  },
);

test("the clock says that it has stopped after a minute without progress, until a round gets through", async (t) => {
  let elapsedMs = 0;
  t.mock.method(performance, "now", () => elapsedMs);
  const stalled = new EventEmitter();
  const answered = once(stalled, "answer");
  const database = { read: () => (stalled.emit("asked"), answered) };
  const clock = startPaydayClock({ database, now: () => new Date() }, assert.ifError);
  t.after(clock.stop);
  await once(stalled, "asked");
  elapsedMs = 59_000;
  assert.equal(clock.hasStopped(), false);
  elapsedMs = 61_000;
  assert.equal(clock.hasStopped(), true);
  stalled.emit("answer");
  await setImmediate();
  assert.equal(clock.hasStopped(), false);
});
