import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { occurrenceId } from "@pocket/rules";
import { perform, wholeLedger } from "@pocket/server/testing";

import { phoneWithTenKroner, TODAY } from "../testing/ten-kroner.ts";
import { needsAttention } from "./queued-command.ts";

const queueOf = (session) => session.store.getState().queue;
const dishes = { title: "Dishes", rewardMinor: 100, repeat: "none", dueDate: TODAY };

test("a long queue drains in few requests, in order, and each write gets its own answer", async (t) => {
  const { server, parent, ava, entry, open } = await phoneWithTenKroner(t);
  const sizes = [];
  const adapter = (config) => {
    if (config.url === "/commands") sizes.push(JSON.parse(config.data).commands.length);
    return server.adapter(config);
  };
  const { session } = await open(ava, { adapter });
  const spends = Array.from({ length: 60 }, (_, at) => entry("spend", at === 30 ? -900 : -1));
  await session.queueAll("recordEntry", spends);
  await parent("POST", "/transactions", entry("spend", -500));
  await session.catchUp();

  assert.deepEqual(sizes, [25, 25, 10]);
  const landed = (await wholeLedger(parent, ava.id)).reverse().slice(2);
  assert.deepEqual(
    landed.map(({ id }) => id),
    spends.filter((_, at) => at !== 30).map(({ id }) => id),
  );
  assert.deepEqual(
    queueOf(session).map(({ input, refusal }) => [input.amountMinor, refusal.code]),
    [[-900, "insufficient_balance"]],
  );
});

test("a batch of long notes stays within the limit of a request", async (t) => {
  const { entry, shown, session } = await phoneWithTenKroner(t);
  const note = "👩‍🚀".repeat(400);
  const spends = Array.from({ length: 20 }, () => ({ ...entry("spend", -1), note }));
  assert.equal((await session.queueAll("recordEntry", spends)).ok, true);
  await session.catchUp();
  assert.deepEqual(shown(session), { available: 980, rows: 21, queue: [] });
});

test("when both parents approve thirty chores, the second gets one note and no error", async (t) => {
  const { parent, owner, ava, addCoparent, shown, open } = await phoneWithTenKroner(t);
  const approvals = [];
  for (let count = 0; count < 30; count++)
    approvals.push({
      id: occurrenceId(await perform(parent, "addChore", { ...dishes, childId: ava.id }), TODAY),
    });
  const [mia, tom] = [await open(owner), await open(await addCoparent())];
  for (const { session } of [mia, tom]) await session.queueAll("approveOccurrence", approvals);
  for (const { session } of [mia, tom]) await session.catchUp();

  assert.deepEqual(shown(tom.session), { available: 4000, rows: 31, queue: [] });
  assert.deepEqual(
    tom.events.map(({ type, count, refusal }) => [type, count, refusal.details.by]),
    [["alreadySo", 30, owner.id]],
  );
});

test("writes that meet a 503 stay waiting, and only one that the server fails on can be set aside", async (t) => {
  const { server, ava, entry, shown, open } = await phoneWithTenKroner(t);
  let fault;
  const adapter = async (config) =>
    fault && config.url === "/commands"
      ? { status: fault[0], data: { code: fault[1], message: "" } }
      : server.adapter(config);
  const { session } = await open(ava, { adapter });
  await session.queueAll("recordEntry", [entry("spend", -100), entry("spend", -200)]);
  fault = [503, "unavailable"];
  for (let count = 0; count < 5; count++) await session.catchUp();
  assert.deepEqual(shown(session), { available: 700, rows: 3, queue: ["waiting", "waiting"] });
  assert.deepEqual(queueOf(session).map(needsAttention), [false, false]);

  fault = [403, "https_required"];
  await session.catchUp();
  assert.deepEqual(shown(session).queue, ["waiting", "waiting"]);

  fault = [500, "internal"];
  await session.catchUp();
  assert.deepEqual(queueOf(session).map(needsAttention), [true, false]);
  await session.outbox.setAside(queueOf(session)[0].id);
  fault = undefined;
  await session.catchUp();
  assert.deepEqual(shown(session), { available: 800, rows: 2, queue: ["setAside"] });
});

test("a write keeps what it names, also when that is deleted", async (t) => {
  const { parent, ava, restart, session } = await phoneWithTenKroner(t);
  const choreId = await perform(parent, "addChore", { ...dishes, childId: ava.id });
  await session.catchUp();
  await session.submit("markDone", { id: occurrenceId(choreId, TODAY) });
  await perform(parent, "deleteChore", { id: choreId, includeCurrent: true });
  await session.catchUp();
  const [{ state, subjects }] = queueOf(await restart());
  const { title, date } = subjects.find(({ collection }) => collection === "occurrences").after;
  assert.deepEqual([state, title, date], ["refused", "Dishes", TODAY]);
});

test("an amount typed in kroner is neither shown nor recorded in another currency", async (t) => {
  const { server, parent, owner, ava, familyId, entry, shown, open } = await phoneWithTenKroner(t);
  const { session } = await open(owner);
  await session.submit("recordEntry", entry("deposit", 12_050));
  await server.tamper(familyId, ({ draft, family }) => draft.update("families", family, { currency: "ISK" }));
  await session.sync();
  assert.deepEqual(shown(session), { available: 1000, rows: 1, queue: ["waiting"] });
  await session.catchUp();
  assert.deepEqual(queueOf(session)[0].refusal.details, { typedIn: "DKK", currency: "ISK" });
  assert.equal((await wholeLedger(parent, ava.id)).length, 1);
});

test("a write that has never left the device is itself corrected or dropped", async (t) => {
  const { server, parent, entry, restart, shown, session } = await phoneWithTenKroner(t);
  server.network.offline = true;
  await session.sync();
  const [mistyped, unwanted] = [entry("spend", -900), entry("spend", -50)];
  await session.queueAll("recordEntry", [mistyped, unwanted]);
  await session.catchUp();
  const offline = await restart();
  const correct = (input) => ({ ...input, amountMinor: -9 });
  assert.ok(await offline.rewriteUnsent("recordEntry", ({ id }) => id === mistyped.id, correct));
  assert.ok(await offline.rewriteUnsent("recordEntry", ({ id }) => id === unwanted.id));
  await parent("POST", "/transactions", entry("spend", -700));
  server.network.offline = false;
  const online = await restart();
  await online.catchUp();
  assert.deepEqual(shown(online), { available: 291, rows: 3, queue: [] });
});

test("a write is left alone once it may have arrived, or when another builds on it", async (t) => {
  const { server, owner, entry, shown, open } = await phoneWithTenKroner(t);
  const { session, restart } = await open(owner);
  const deposit = entry("deposit", 500);
  const isDeposit = ({ id }) => id === deposit.id;
  await session.queueAll("recordEntry", [deposit, entry("spend", -1200)]);
  assert.equal(await session.rewriteUnsent("recordEntry", isDeposit), false);
  server.network.losesReplies = true;
  await session.catchUp();
  const restarted = await restart();
  const raise = (input) => ({ ...input, amountMinor: 600 });
  assert.equal(await restarted.rewriteUnsent("recordEntry", isDeposit, raise), false);
  assert.deepEqual(shown(restarted), { available: 300, rows: 3, queue: ["waiting", "waiting"] });
});

test("an unknown command and a rule that throws need attention, and stop neither the start nor the others", async (t) => {
  const { ava, device, entry, restart, shown, session } = await phoneWithTenKroner(t);
  t.mock.method(console, "error", () => {});
  await session.submit("recordEntry", entry("spend", -100));
  const plant = (order, name, input) => {
    const command = { id: randomUUID(), name, input, order, madeOn: TODAY, state: "waiting" };
    device.values.set(`pocket.1.queue.${ava.id}.${command.id}`, JSON.stringify(command));
    return command;
  };
  const unknown = plant(1, "feedTheCat", { times: 2 });
  plant(2, "addChore", { childIds: 7, weekdays: 7, id: randomUUID(), title: null, repeat: "weekly" });

  const restarted = await restart();
  assert.equal(shown(restarted).available, 900);
  assert.deepEqual(queueOf(restarted).map(needsAttention), [true, true, false]);
  await restarted.catchUp();
  assert.deepEqual(shown(restarted), { available: 900, rows: 2, queue: ["refused", "refused"] });
  assert.deepEqual(JSON.parse(device.values.get(`pocket.1.queue.${ava.id}.${unknown.id}`)), unknown);
});

test("an answer that comes after the session is closed stores nothing", async (t) => {
  const { server, parent, ava, entry, open } = await phoneWithTenKroner(t);
  let beforeAnswer = async () => {};
  const adapter = (config) => server.adapter(config).then((reply) => beforeAnswer().then(() => reply));
  const { client, device, session } = await open(ava, { adapter });
  await session.submit("recordEntry", entry("spend", -900));
  await parent("POST", "/transactions", entry("spend", -900));
  beforeAnswer = () => client.forget(ava.id, true);
  await session.catchUp();
  assert.deepEqual(
    [...device.values.keys()].filter((key) => key.includes(ava.id)),
    [],
  );
});
