import assert from "node:assert/strict";

import { plusDays } from "@pocket/rules";

import { everyRow } from "../testing/busy-family.ts";
import { newFamily, perform, synced, wholeLedger } from "../testing/family.ts";
import { entry, onBothDatabases, TODAY } from "../testing/scenarios.ts";

const TUESDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 2, startDate: TODAY };
const noonAfter = (days) => `${plusDays(TODAY, days)}T10:00:00Z`;
const stating = (days) => ({ "device-date": plusDays(TODAY, days) });
const syncStating = async (call, days) => (await call("GET", "/sync", undefined, stating(days))).body;
// Reading the ledger brings nothing up to date.
const payouts = async (child) =>
  (await wholeLedger(child.call, child.id)).filter(({ type }) => type === "allowance").length;

function withAllowance(title, run) {
  onBothDatabases(title, async (world) => {
    await perform(world.parent, "setAllowance", { ...TUESDAYS, childId: world.ava.id });
    await run(world);
  });
}

withAllowance("a clock that is far ahead for a while changes nothing", async ({ server, parent, ava }) => {
  for (const days of [11, 30, 5 * 365]) {
    const before = await everyRow(server.database);
    await server.setTime(noonAfter(days));
    assert.deepEqual(await everyRow(server.database), before);
    const reply = await syncStating(parent, 0);
    assert.deepEqual(
      [reply.today, reply.doubtedDate, reply.changes.families[0].subscriptionStatus],
      [TODAY, plusDays(TODAY, days), "trial"],
    );
    assert.ok(reply.now.startsWith(TODAY) && reply.now < reply.todayEndsAt);
    assert.equal((await parent("POST", "/transactions", entry(ava, "deposit", 100), stating(0))).status, 200);
  }
  await server.setTime(noonAfter(0));
  const { today, doubtedDate, changes } = await syncStating(ava.call, 0);
  assert.deepEqual([today, doubtedDate, changes.balances[0].availableMinor], [TODAY, undefined, 2300]);
  assert.ok(changes.transactions.every(({ createdAt }) => createdAt.startsWith(TODAY)));
});

withAllowance("the clock makes up ten days, and leaves more to the next request", async ({ server, ava }) => {
  await server.setTime(noonAfter(10));
  assert.equal(await payouts(ava), 2);
  await server.setTime(noonAfter(21));
  assert.equal(await payouts(ava), 2);
  assert.equal((await syncStating(ava.call, 18)).doubtedDate, plusDays(TODAY, 21));
  assert.equal((await syncStating(ava.call, 19)).today, plusDays(TODAY, 21));
  assert.equal(await payouts(ava), 4);
});

withAllowance("only a parent's word confirms a leap of over 400 days", async ({ server, parent, ava }) => {
  await server.setTime(noonAfter(401));
  await ava.call("POST", "/allowances/run");
  await parent("POST", "/allowances/run", {}, stating(401));
  const { cursor, doubtedDate } = await synced(parent);
  assert.deepEqual([doubtedDate, await payouts(ava)], [plusDays(TODAY, 401), 1]);
  const waiting = ava.call("GET", `/sync?since=${cursor}&wait=20`);
  await parent("POST", "/allowances/run");
  assert.deepEqual([(await waiting).body.today, await payouts(ava)], [plusDays(TODAY, 401), 58]);
});

withAllowance("an expired family rests after 60 days without a request", async ({ server, parent, ava }) => {
  const used = await newFamily(server);
  await perform(used.parent, "setAllowance", { ...TUESDAYS, childId: used.ava.id });
  for (let days = 7; days <= 84; days += 7) {
    await server.setTime(noonAfter(days));
    if (days === 35) await synced(used.parent);
  }
  assert.deepEqual([await payouts(ava), await payouts(used.ava)], [9, 13]);
  await synced(parent);
  await server.setTime(noonAfter(91));
  assert.equal(await payouts(ava), 14);
});

onBothDatabases("a catch-up in steps gives what running every day gives", async ({ server, parent, ava }) => {
  const daily = await newFamily(server);
  const families = [{ parent, ava }, daily];
  for (const { parent: call, ava: child } of families) {
    await perform(call, "setAllowance", { ...TUESDAYS, childId: child.id });
    await perform(call, "addChore", {
      childId: child.id,
      title: "Bed",
      rewardMinor: 0,
      repeat: "daily",
      dueDate: TODAY,
    });
  }
  for (let days = 1; days <= 45; days++) {
    await server.setTime(noonAfter(days), false);
    await synced(daily.parent);
  }
  const [late, punctual] = await Promise.all(
    families.map(async ({ parent: call }) => {
      const { transactions, occurrences, news, families: own } = (await synced(call)).changes;
      return [
        own[0].subscriptionStatus,
        transactions.map(({ date, amountMinor }) => date + amountMinor).sort(),
        occurrences.map(({ date, status }) => date + status).sort(),
        news.map(({ date, about }) => date + about.kind).sort(),
      ];
    }),
  );
  assert.deepEqual(late, punctual);
  assert.equal(late[1].length, 7);
});
