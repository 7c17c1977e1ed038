import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";

import { newFamily, PASSWORD, startTestServer } from "@pocket/server/testing";

import { Account } from "./account/account.ts";
import { hashPin } from "./account/pin.ts";
import { PocketClient } from "./client.ts";

const TODAY = "2026-10-06";

function memoryDevice() {
  const values = new Map();
  const write = async (key, value) => void values.set(key, value);
  return {
    storage: {
      write,
      keys: async () => [...values.keys()],
      read: async (keys) => keys.map((key) => values.get(key) ?? null),
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
      watch: () => () => {},
    },
    secrets: {
      write,
      read: async (key) => values.get(key) ?? null,
      remove: async (key) => void values.delete(key),
    },
    watchConnection: () => () => {},
    randomUuid: randomUUID,
    randomBytes,
    now: Date.now,
  };
}

async function phoneWithTenKroner(t) {
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z` });
  t.after(server.close);
  const { email, parent, ava } = await newFamily(server);
  const entry = (type, amountMinor) => ({
    id: randomUUID(),
    childId: ava.id,
    type,
    amountMinor,
    date: TODAY,
  });
  await parent("POST", "/transactions", entry("deposit", 1000));
  const device = memoryDevice();
  const launch = async () => {
    const client = new PocketClient({
      device,
      serverUrl: server.url,
      adapter: server.adapter,
      stepByStep: true,
    });
    await client.start();
    return client;
  };
  const client = await launch();
  await new Account(client).signInWithEmail({ mode: "signIn", email, password: PASSWORD });
  await client.state.session.catchUp();
  const shown = (session) => {
    const { records, queue } = session.store.getState();
    return {
      available: records.balances.get(ava.id).availableMinor,
      rows: records.transactions.size,
      queue: queue.map(({ state }) => state),
    };
  };
  return { server, parent, entry, launch, shown, session: client.state.session };
}

test("a lost reply and a restart leave one row each, and no amount shows twice", async (t) => {
  const { server, entry, launch, shown, session } = await phoneWithTenKroner(t);
  await session.submit("recordEntry", entry("spend", -800));
  await session.submit("recordEntry", entry("spend", -100));
  server.network.losesReplies = true;
  await session.catchUp();
  server.network.losesReplies = false;

  const restarted = (await launch()).state.session;
  assert.deepEqual(shown(restarted), { available: 100, rows: 3, queue: ["waiting", "waiting"] });
  await restarted.sync();
  assert.deepEqual(shown(restarted), { available: 100, rows: 3, queue: ["waiting"] });
  await restarted.catchUp();
  assert.deepEqual(shown((await launch()).state.session), { available: 100, rows: 3, queue: [] });
});

test("an offline spend that has become too large stays visible as refused", async (t) => {
  const { server, parent, entry, launch, shown, session } = await phoneWithTenKroner(t);
  server.network.offline = true;
  await session.submit("recordEntry", entry("spend", -700));
  await session.catchUp();
  assert.equal(session.store.getState().online, false);
  await parent("POST", "/transactions", entry("spend", -600));
  server.network.offline = false;
  await session.catchUp();
  assert.deepEqual(shown((await launch()).state.session), { available: 400, rows: 2, queue: ["refused"] });
});

test("overspending is refused at once, with what is available", async (t) => {
  const { entry, session } = await phoneWithTenKroner(t);
  const { refusals } = await session.submit("recordEntry", entry("spend", -1200));
  assert.deepEqual(refusals, [
    { code: "insufficient_balance", field: "amountMinor", details: { availableMinor: 1000 } },
  ]);
});

test("a PIN keeps its leading zeros and always hashes the same", async () => {
  assert.deepEqual(await hashPin("0042"), await hashPin("0042"));
  assert.equal((await hashPin("0042")).ok, true);
  assert.equal((await hashPin("42")).ok, false);
});
