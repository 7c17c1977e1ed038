import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { caller, newFamily, perform, startTestServer, synced } from "@pocket/server/testing";

import { PocketClient } from "../client.ts";
import { memoryDevice } from "../testing/index.ts";
import { Account } from "./account.ts";
import { appLink, browserLink, readJoinLink } from "./join-link.ts";
import { hashPin } from "./pin.ts";
import { readServerAddress } from "./server-address.ts";

const TODAY = "2026-10-06";
const MINUTE_MS = 60_000;

async function eventually(read, expected) {
  for (let waited = 0; waited < 15_000; waited += 20) {
    if (JSON.stringify(await read()) === JSON.stringify(expected)) return;
    await sleep(20);
  }
  assert.deepEqual(await read(), expected);
}

/** A running app on a device whose clock can be moved. Ava and Ben have 10.00 each. */
async function home(t) {
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, logs: false });
  const family = await newFamily(server);
  const ben = await family.addChild("Ben");
  const entry = ({ id }, type, amountMinor) => ({
    id: randomUUID(),
    childId: id,
    type,
    amountMinor,
    date: TODAY,
  });
  for (const child of [family.ava, ben])
    await perform(family.parent, "recordEntry", entry(child, "deposit", 1000));

  const [listeners, clients] = [new Set(), []];
  const clock = { ms: Date.parse(`${TODAY}T10:00:00Z`) };
  const device = memoryDevice(() => clock.ms);
  device.watchConnection = (listener) => (listeners.add(listener), () => listeners.delete(listener));
  t.after(() => Promise.all(clients.map((client) => client.stop())).then(server.close));
  async function start() {
    await clients.pop()?.stop();
    const client = new PocketClient({ device, serverUrl: server.url, adapter: server.adapter });
    clients.push(client);
    await client.start();
    const account = new Account(client);
    const join = async ({ code }) => {
      await account.stepAside();
      await account.joinAsChild({ code, pin: "0042" });
      await client.state.session.sync();
    };
    return {
      client,
      account,
      join,
      names: () => client.state.profiles.map(({ displayName }) => displayName),
    };
  }
  return {
    ...{ ...family, server, ben, device, clock, start, ...(await start()) },
    comeToFront: () => listeners.forEach((listener) => listener()),
    spend: (client, child) => client.state.session.submit("recordEntry", entry(child, "spend", -300)),
    balances: () =>
      Promise.all(
        [family.ava, ben].map(async ({ call }) => (await synced(call)).changes.balances[0].availableMinor),
      ),
  };
}

test("one child's device opens by itself, and a shared one asks at every start", async (t) => {
  const { ava, ben, join, device, start } = await home(t);
  await join(ava);
  const alone = await start();
  assert.equal(alone.client.state.session.memberId, ava.id);
  await alone.join(ben);
  assert.equal((await start()).client.state.session, undefined);

  // Release 1.0.0 stored who was in.
  const setup = JSON.parse(device.values.get("pocket.1.setup"));
  device.values.set("pocket.1.setup", JSON.stringify({ ...setup, activeId: ben.id }));
  const { client, account } = await start();
  assert.equal(client.state.session, undefined);
  await account.switchTo(ava.id, "٠٠٤٢");
  assert.equal(client.state.session.memberId, ava.id);
});

test("a shared tablet locks five minutes after the last touch, whichever way the clock went", async (t) => {
  const { ava, ben, client, account, join, clock, comeToFront } = await home(t);
  const whoAfter = async (minutes, act) => {
    clock.ms += minutes * MINUTE_MS;
    act();
    await client.changeSetup(() => ({}));
    return client.state.activeId;
  };
  const touch = () => client.idleWatch.touch();
  await join(ava);
  assert.equal(await whoAfter(60, comeToFront), ava.id);
  await join(ben);
  assert.deepEqual([await whoAfter(4, touch), await whoAfter(4, comeToFront)], [ben.id, ben.id]);
  assert.equal(await whoAfter(1, comeToFront), undefined);
  await account.switchTo(ben.id, "0042");
  assert.equal(await whoAfter(-6, touch), undefined);
});

test("five wrong PINs bring a break, which a restart does not end", async (t) => {
  const { ava, ben, join, account, clock, start } = await home(t);
  for (const child of [ava, ben]) await join(child);
  for (let count = 0; count < 5; count++) await account.switchTo(ava.id, "0000");
  const restarted = await start();
  assert.equal((await restarted.account.switchTo(ava.id, "0042")).refusals[0].code, "too_many_tries");
  clock.ms += 5 * MINUTE_MS;
  assert.ok((await restarted.account.switchTo(ava.id, "0042")).ok);
});

test("every child's queue is sent when the server comes back, whoever is at the tablet", async (t) => {
  const { server, ava, ben, client, account, join, spend, balances } = await home(t);
  for (const child of [ben, ava]) await join(child);
  server.network.offline = true;
  await spend(client, ava);
  await account.switchTo(ben.id, "0042");
  await spend(client, ben);
  server.network.offline = false;
  await eventually(balances, [700, 700]);
});

test("a resting tablet hears of a new PIN and of the family's deletion", async (t) => {
  const { parent, ava, ben, account, join, names, device, comeToFront } = await home(t);
  for (const child of [ava, ben]) await join(child);
  await account.stepAside();
  await perform(parent, "resetPin", { id: ava.id, joinCode: "XXXXXXXX" });
  await eventually(names, ["Ben"]);
  assert.equal((await account.switchTo(ava.id, "0042")).ok, false);
  assert.ok(![...device.values.keys()].some((key) => key.includes(`cache.${ava.id}`)));
  await perform(parent, "deleteFamily", {});
  comeToFront();
  await eventually(names, []);
  assert.deepEqual(
    [...device.secretValues.keys(), ...device.values.keys()].filter((key) => key.includes(ben.id)),
    [],
  );
});

test("the writes of a signed-out child stay in sight until they join again, or are deleted", async (t) => {
  const { server, parent, ava, ben, client, join, spend, device, comeToFront } = await home(t);
  const leftBehind = () => client.state.leftBehind.map(({ displayName, count }) => `${displayName} ${count}`);
  async function strand() {
    server.network.offline = true;
    await spend(client, ava);
    await perform(parent, "signOutDevices", { id: ava.id });
    server.network.offline = false;
    comeToFront();
    await eventually(leftBehind, ["Ava 1"]);
  }
  for (const child of [ben, ava]) await join(child);
  await strand();
  await join(ava);
  assert.deepEqual(leftBehind(), []);
  await eventually(
    async () => (await synced(parent)).changes.balances.find(({ id }) => id === ava.id).availableMinor,
    700,
  );

  await strand();
  await perform(parent, "deleteChild", { id: ava.id });
  comeToFront();
  await eventually(() => [...device.values].filter((pair) => pair.join().includes("Ava")), []);
  assert.deepEqual([leftBehind(), [...device.values.keys()].filter((key) => key.includes(ava.id))], [[], []]);
});

test("a token that was given up offline ends once the server is reached, also after a restart", async (t) => {
  const { server, owner, client, account, device, start } = await home(t);
  await client.admit({ memberId: owner.id, token: owner.token });
  server.network.offline = true;
  await account.signOut();
  assert.equal((await start()).client.state.session, undefined);
  const status = async () => (await caller(server, owner.token)("GET", "/sync")).status;
  assert.equal(await status(), 200);
  server.network.offline = false;
  await eventually(status, 401);
  await eventually(() => device.secretValues.size, 0);
});

test("a child is listed by name before any sync, and keeps only a language that was picked for them", async (t) => {
  const { server, parent, ava, ben, client, account, names } = await home(t);
  await account.chooseLocale("da");
  const stopLosing = client.store.subscribe(() => (server.network.offline = true));
  await account.joinAsChild({ code: ava.code, pin: "0042" });
  assert.deepEqual([names(), client.state.session.store.getState().cache], [["Ava"], undefined]);
  stopLosing();
  server.network.offline = false;
  await account.stepAside();
  await account.joinAsChild({ code: ben.code, pin: "0042" });
  const { members } = (await synced(parent)).changes;
  assert.deepEqual(
    [ava, ben].map(({ id }) => members.find((each) => each.id === id).locale),
    ["da", "en"],
  );
});

test("with a failing keychain, signing out still wipes and ends the token, and joining says why it cannot", async (t) => {
  const { server, owner, ava, client, account, device } = await home(t);
  await client.admit({ memberId: owner.id, token: owner.token });
  await client.state.session.catchUp();
  device.secrets.write = device.secrets.remove = () => Promise.reject(new Error("The keychain is locked."));
  await account.signOut();
  assert.deepEqual([...device.values.keys()], ["pocket.1.setup"]);
  assert.equal((await caller(server, owner.token)("GET", "/sync")).status, 401);
  assert.equal(
    (await account.joinAsChild({ code: ava.code, pin: "0042" })).refusals[0].code,
    "sign_in_not_stored",
  );
});

test("a join link is found in both its forms, also in a pasted message", () => {
  for (const serverUrl of ["https://pi.local:4280", "https://example.com/money"]) {
    const link = { code: "ACDE3467", serverUrl };
    for (const text of [browserLink(link), appLink(link), `Join code: ACDE-3467\n${browserLink(link)}.`])
      assert.deepEqual(readJoinLink(text), link);
  }
  for (const text of ["ACDE3467", "https://example.com/app/join", "https://example.com/app/goals#ACDE3467"])
    assert.equal(readJoinLink(text), undefined);
});

test("a PIN keeps its leading zeros, and hashes the same without a global crypto", async (t) => {
  const hashed = await hashPin("0042");
  t.mock.getter(globalThis, "crypto", () => undefined);
  assert.deepEqual(await hashPin(" 00 42"), { ok: true, value: hashed.value });
  assert.equal((await hashPin("42")).ok, false);
});

test("a server's address is read as people type it, and plain HTTP is only for this device", () => {
  const cases = {
    " Money.Example.com/ ": "https://money.example.com",
    "HTTPS://example.com:8443/app/": "https://example.com:8443/app",
    "localhost:4280": "http://localhost:4280",
    "http://192.168.1.2:4280": "insecure_address",
    "http://localhost.example.com": "insecure_address",
    "ftp://example.com": "bad_address",
  };
  for (const [typed, expected] of Object.entries(cases)) {
    const { value, refusals } = readServerAddress(typed, false);
    assert.equal(value ?? refusals[0].code, expected);
  }
});

test("a release build does not use a plain address that it was built with", () => {
  const options = { device: memoryDevice(), serverUrl: "http://192.168.1.2:4280" };
  assert.equal(new PocketClient(options).serverUrl, undefined);
  assert.equal(new PocketClient({ ...options, allowsPlainHttp: true }).serverUrl, options.serverUrl);
});
