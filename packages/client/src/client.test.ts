import assert from "node:assert/strict";
import { test } from "node:test";

import { perform, plantHistory } from "@pocket/server/testing";

import { Account } from "./account/account.ts";
import { PocketClient } from "./client.ts";
import { launch, memoryDevice } from "./testing/index.ts";
import { phoneWithTenKroner, TODAY } from "./testing/ten-kroner.ts";

const DAY_MS = 86_400_000;

async function started(options) {
  const client = new PocketClient(options);
  await client.start();
  return { client, account: new Account(client) };
}

test("a lost reply and a restart leave one row each, and no amount shows twice", async (t) => {
  const { server, entry, restart, shown, session } = await phoneWithTenKroner(t);
  await session.submit("recordEntry", entry("spend", -800));
  await session.submit("recordEntry", entry("spend", -100));
  server.network.losesReplies = true;
  await session.catchUp();
  server.network.losesReplies = false;

  const restarted = await restart();
  assert.deepEqual(shown(restarted), { available: 100, rows: 3, queue: ["waiting", "waiting"] });
  await restarted.sync();
  assert.deepEqual(shown(restarted), { available: 100, rows: 3, queue: [] });
  await restarted.catchUp();
  assert.deepEqual(shown(await restart()), { available: 100, rows: 3, queue: [] });
});

test("an offline spend that has become too large stays visible as refused", async (t) => {
  const { server, parent, entry, restart, shown, session } = await phoneWithTenKroner(t);
  server.network.offline = true;
  await session.submit("recordEntry", entry("spend", -700));
  await session.catchUp();
  assert.equal(session.store.getState().online, false);
  await parent("POST", "/transactions", entry("spend", -600));
  server.network.offline = false;
  await session.catchUp();
  assert.deepEqual(shown(await restart()), { available: 400, rows: 2, queue: ["refused"] });
});

test("overspending is refused at once, with what is available", async (t) => {
  const { entry, session } = await phoneWithTenKroner(t);
  const { refusals } = await session.submit("recordEntry", entry("spend", -1200));
  assert.deepEqual(refusals, [
    { code: "insufficient_balance", field: "amountMinor", details: { availableMinor: 1000 } },
  ]);
});

test("several writes are queued together or not at all", async (t) => {
  const { ava, options, entry, shown } = await phoneWithTenKroner(t);
  const session = await launch({ ...options, device: memoryDevice() }, ava);
  const spends = (...amounts) =>
    session.queueAll(
      "recordEntry",
      amounts.map((each) => entry("spend", -each)),
    );
  assert.equal((await spends(600, 600)).refusals[0].code, "insufficient_balance");
  assert.deepEqual(shown(session), { available: 1000, rows: 1, queue: [] });
  await spends(600, 300);
  assert.deepEqual(shown(session), { available: 100, rows: 3, queue: ["waiting", "waiting"] });
});

test("with 1 MB a value and 20,000 rows, a restart has the right balance and the queued spend", async (t) => {
  const { server, familyId, ava, device, entry, restart, shown, session } = await phoneWithTenKroner(t);
  device.largestValue = 1_000_000;
  const plantedMinor = await plantHistory(server, familyId, ava.id, 20_000);
  await session.catchUp();
  server.network.offline = true;
  await session.submit("recordEntry", entry("spend", -100));
  assert.deepEqual(shown(await restart()), { available: plantedMinor + 900, rows: 201, queue: ["waiting"] });
});

test("a full storage refuses the write aloud, and a damaged cache is fetched again", async (t) => {
  const { device, entry, restart, shown, session } = await phoneWithTenKroner(t);
  for (const key of device.values.keys())
    if (key.includes(".cache.") && !key.endsWith("manifest")) device.values.set(key, "[{");
  const restarted = await restart();
  await restarted.catchUp();
  assert.equal(shown(restarted).available, 1000);
  device.largestValue = 0;
  assert.equal((await session.submit("recordEntry", entry("spend", -100))).refusals[0].code, "storage_full");
  assert.deepEqual(shown(session), { available: 1000, rows: 1, queue: [] });
});

test("a clock that jumps eight days ahead and back pays nothing early and misses no change", async (t) => {
  const { parent, ava, device, entry, shown, session } = await phoneWithTenKroner(t);
  await perform(parent, "setAllowance", {
    childId: ava.id,
    amountMinor: 2000,
    frequency: "weekly",
    weekday: 1,
    startDate: TODAY,
  });
  device.now = () => Date.now() + 8 * DAY_MS;
  await session.submit("recordEntry", entry("spend", -100, "2026-10-14"));
  await session.catchUp();
  device.now = Date.now;
  await parent("POST", "/transactions", entry("deposit", 50));
  await session.catchUp();
  const { today, records } = session.store.getState();
  assert.deepEqual([today, [...records.families.values()][0].subscriptionStatus], [TODAY, "trial"]);
  assert.deepEqual(shown(session), { available: 950, rows: 3, queue: [] });
});

test("a hotel's login page is no answer, so the write stays queued", async (t) => {
  const { options, entry, shown } = await phoneWithTenKroner(t);
  const session = await launch({
    ...options,
    adapter: async () => ({ status: 200, data: "<html>Welcome</html>" }),
  });
  await session.submit("recordEntry", entry("spend", -100));
  await session.catchUp();
  assert.deepEqual(shown(session), { available: 900, rows: 2, queue: ["waiting"] });
});

test("a write that meets an expired subscription waits for a new one", async (t) => {
  const { server, parent, entry, shown, session } = await phoneWithTenKroner(t);
  await session.submit("recordEntry", entry("spend", -100));
  await server.setTime("2026-10-14T10:00:00Z");
  await session.catchUp();
  assert.deepEqual(shown(session).queue, ["blocked"]);
  await perform(parent, "subscribe", { planId: "monthly", receipt: "local" });
  await session.catchUp();
  await session.catchUp();
  assert.deepEqual(shown(session), { available: 900, rows: 2, queue: [] });
});

test("a signed-out device keeps its queue for the same child, and a deleted child's device keeps nothing", async (t) => {
  const { parent, ava, device, options, entry, shown, session } = await phoneWithTenKroner(t);
  await session.submit("recordEntry", entry("spend", -100));
  const { client, account } = await started(options);
  const stored = async () => {
    await client.state.session.catchUp();
    await client.changeSetup(() => ({}));
    return [...device.values]
      .filter((pair) => pair.join().includes(ava.id))
      .map(([key]) => key.split(".")[2]);
  };
  await perform(parent, "signOutDevices", { id: ava.id });
  assert.deepEqual(await stored(), ["setup", "kept", "queue"]);

  await account.joinAsChild({ code: ava.code, pin: "0042" });
  await client.state.session.catchUp();
  assert.deepEqual(shown(client.state.session), { available: 900, rows: 2, queue: [] });
  await client.state.session.submit("recordEntry", entry("spend", -100));
  await perform(parent, "deleteChild", { id: ava.id });
  assert.deepEqual(await stored(), []);
});
