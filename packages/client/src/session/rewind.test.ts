import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { test } from "node:test";

import { drawJoinCode, occurrenceId } from "@pocket/rules";
import { copyToPutBack, issueToken, perform, synced } from "@pocket/server/testing";

import { Account } from "../account/account.ts";
import { memoryDevice } from "../testing/index.ts";
import { phoneWithTenKroner, TODAY } from "../testing/ten-kroner.ts";

const stateOf = (session) => session.store.getState();
const listed = (session) => stateOf(session).queue.map(({ name, state }) => `${name} ${state}`);

async function make(session, name, input) {
  assert.deepEqual(await session.submit(name, input), { ok: true, value: undefined });
  await session.catchUp();
}

async function sendAllAgain(session) {
  await session.rewind.sendAgain();
  await session.catchUp();
}

test("after a restore and a new sign-in, the lost writes are offered and land once", async (t) => {
  const { server, parent, owner, ava, entry, shown, open } = await phoneWithTenKroner(t);
  const chore = { childId: ava.id, title: "Dishes", rewardMinor: 500, repeat: "none", dueDate: TODAY };
  const id = occurrenceId(await perform(parent, "addChore", chore), TODAY);
  const putBack = await copyToPutBack(server.database);
  const signIn = () => server.database.write((tx) => issueToken(tx, owner.id));
  const { client, session, restart } = await open({ id: owner.id, token: (await signIn()).token });
  await make(session, "recordEntry", entry("deposit", 20_000));
  await make(session, "recordEntry", entry("spend", -15_000));
  await make(session, "approveOccurrence", { id });

  await putBack();
  await session.catchUp();
  await client.changeSetup(() => ({}));
  assert.equal(client.state.endedBy, "unauthenticated");
  await client.admit({ memberId: owner.id, token: owner.token });
  await client.state.session.catchUp();

  const restarted = await restart();
  assert.equal(stateOf(restarted).isRewound, true);
  assert.deepEqual(listed(restarted), ["recordEntry lost", "recordEntry lost", "approveOccurrence lost"]);
  assert.equal(shown(restarted).available, 1000);
  await sendAllAgain(restarted);
  assert.deepEqual(shown(restarted), { available: 6500, rows: 4, queue: [] });
  assert.equal(stateOf(await restart()).isRewound, false);
});

test("a second restore offers again what was sent again, and not what was left out", async (t) => {
  const { server, entry, shown, session } = await phoneWithTenKroner(t);
  await make(session, "recordEntry", entry("spend", -1));
  const putBack = await copyToPutBack(server.database);
  for (const amountMinor of [-10, -100]) await make(session, "recordEntry", entry("spend", amountMinor));
  await putBack();
  await session.catchUp();
  await session.outbox.discard(stateOf(session).queue[0].id);
  await sendAllAgain(session);
  assert.equal(shown(session).available, 899);

  await putBack();
  await session.catchUp();
  assert.deepEqual(
    stateOf(session).queue.map(({ input }) => input.amountMinor),
    [-100],
  );
});

test("a write that was accepted just before a restore, and that no sync confirmed, is sent again by itself", async (t) => {
  const { server, ava, entry, shown, open } = await phoneWithTenKroner(t);
  const putBack = await copyToPutBack(server.database);
  let afterWrite = putBack;
  const adapter = async (config) => {
    const reply = await server.adapter(config);
    if (config.url === "/commands") await afterWrite?.();
    return reply;
  };
  const { session } = await open(ava, { adapter });
  await make(session, "recordEntry", entry("spend", -100));
  assert.deepEqual(shown(session), { available: 900, rows: 2, queue: ["waiting"] });
  afterWrite = undefined;
  await session.catchUp();
  assert.deepEqual(shown(session), { available: 900, rows: 2, queue: [] });
});

test("a child who was added since gets a fresh code, and their device then gives back its own", async (t) => {
  const { server, parent, owner, entry, open } = await phoneWithTenKroner(t);
  const putBack = await copyToPutBack(server.database);
  const { session, device } = await open(owner);
  const [id, code] = [randomUUID(), drawJoinCode(randomBytes)];
  await make(session, "addChild", { id, displayName: "Ben", color: "#b03a64", joinCode: code });
  await make(session, "recordEntry", { ...entry("deposit", 500), childId: id });
  await make(session, "recordCount", { id: randomUUID(), childId: id, totalMinor: 450 });
  const { client } = await open(owner, { device: memoryDevice() });
  await client.forget(owner.id, true);
  await new Account(client).joinAsChild({ code, pin: "0042" });
  await client.state.session.catchUp();
  await make(client.state.session, "recordEntry", { ...entry("spend", -70), childId: id });
  await make(session, "renewJoinCode", { id, joinCode: drawJoinCode(randomBytes) });
  assert.ok(![...device.values].some(([key, value]) => key.includes(".kept.") && value.includes(code)));

  await putBack();
  await client.state.session.catchUp();
  await session.catchUp();
  await sendAllAgain(session);
  assert.deepEqual(
    stateOf(session).queue.map(({ refusal }) => refusal.code),
    ["count_not_repeated"],
  );
  const [freshCode] = Object.entries((await synced(parent)).changes.families[0].joinCodes).find(
    ([, { childId }]) => childId === id,
  );
  assert.notEqual(freshCode, code);

  await new Account(client).joinAsChild({ code: freshCode, pin: "0042" });
  await client.state.session.catchUp();
  await sendAllAgain(client.state.session);
  assert.equal(stateOf(client.state.session).records.balances.get(id).availableMinor, 430);
});

test("of a deleted child a device keeps only the id, by which it knows them after a restore", async (t) => {
  const { server, parent, owner, addChild, entry, open } = await phoneWithTenKroner(t);
  const ben = await addChild("Benedict");
  const putBack = await copyToPutBack(server.database);
  const { session, device, restart } = await open(owner);
  await make(session, "recordEntry", { ...entry("deposit", 500), childId: ben.id, note: "Secret" });
  await make(session, "recordEntry", entry("deposit", 7));
  await session.submit("addGoal", { id: randomUUID(), childId: ben.id, name: "Secret", targetMinor: 5 });
  await perform(parent, "deleteChild", { id: ben.id });
  await session.catchUp();
  assert.doesNotMatch([...device.values.values()].join(), /Secret|Benedict/);

  await putBack();
  const restarted = await restart();
  await restarted.catchUp();
  assert.deepEqual(stateOf(restarted).deletedIds, [ben.id]);
  assert.deepEqual(
    stateOf(restarted).queue.map(({ input }) => input.amountMinor),
    [7],
  );
});

test("acknowledged writes are kept for thirty days, and within the device's room", async (t) => {
  const { server, parent, owner, entry, open } = await phoneWithTenKroner(t);
  await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
  const { session, device, restart } = await open(owner);
  const kept = () =>
    [...device.values]
      .filter(([key]) => key.includes(".page."))
      .map(([, value]) => value)
      .join();
  await make(session, "recordEntry", { ...entry("deposit", 1), note: "Oldest" });
  await server.setTime("2026-11-05T10:00:00Z");
  await session.catchUp();
  assert.match(kept(), /Oldest/);
  await server.setTime("2026-11-06T10:00:00Z");
  await session.catchUp();
  assert.equal(kept(), "");

  device.storage.capacity = 20_000;
  const cramped = await restart();
  for (let count = 1; count <= 20; count++)
    await make(cramped, "recordEntry", { ...entry("deposit", 1), note: `No. ${count}` });
  assert.ok(kept().length < 6100 && kept().includes("No. 20"));
});

test("a crash after the cache is stored keeps a write that was once blocked, and not one that was needless", async (t) => {
  const { server, parent, owner, familyId, entry, open } = await phoneWithTenKroner(t);
  const spend = await perform(parent, "recordEntry", entry("spend", -1));
  const putBack = await copyToPutBack(server.database);
  const { session, device, restart } = await open(owner);
  await session.submit("undoEntry", { id: spend });
  await session.submit("recordEntry", entry("deposit", 7));
  await perform(parent, "undoEntry", { id: spend });
  await server.tamper(familyId, ({ draft, family }) =>
    draft.update("families", family, { subscriptionStatus: "expired" }),
  );
  await session.catchUp();
  await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
  await session.sync();
  const { write } = device.storage;
  device.storage.write = (values) =>
    Object.keys(values).join().includes(".kept.") ? Promise.reject(new Error("Crash.")) : write(values);
  await session.catchUp();
  device.storage.write = write;

  const restarted = await restart();
  await restarted.catchUp();
  await putBack();
  await restarted.catchUp();
  assert.deepEqual(listed(restarted), ["recordEntry lost"]);
});
