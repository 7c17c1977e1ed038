import assert from "node:assert/strict";

import { post, snapshotWindow } from "@pocket/rules";
import { newFamily, perform, startTestServer, synced, wholeLedger } from "@pocket/server/testing";

import { diceFor } from "./dice.ts";
import { Model } from "./model.ts";
import { Phone } from "./phone.ts";
import { wishOf } from "./wishes.ts";

const DAY_MS = 86_400_000;
const START = "2026-10-06";
const DAYS = 90;
const STEPS_A_DAY = 4;

async function foundWorld(seed, plantedFault) {
  const dice = diceFor(seed);
  const world = {
    dice,
    plantedFault,
    nowMs: Date.parse(`${START}T10:00:00Z`),
    model: new Model(START),
    accepted: new Set(),
  };
  world.server = await startTestServer({ now: new Date(world.nowMs).toISOString() });
  world.accept = ({ id, name, input }) => {
    if (!world.accepted.has(id)) world.model.accept(name, input);
    world.accepted.add(id);
  };
  const { familyId, owner, ava, addChild, addCoparent } = await newFamily(world.server);
  const children = [ava, await addChild("Ben"), await addChild("Carl")];
  for (const { id: childId } of children) {
    // It pays today, so that every later change is an edit after a payout.
    const allowance = { childId, amountMinor: 2000, frequency: "weekly", weekday: 2, startDate: START };
    await perform(owner.call, "setAllowance", allowance);
    world.model.accept("setAllowance", allowance);
  }
  Object.assign(world, { familyId, owner, childIds: children.map(({ id }) => id) });
  world.phones = [owner, await addCoparent(), ...children].map((member) => new Phone(world, member));
  for (const phone of world.phones) await phone.start(true);
  return world;
}

const subscribe = ({ owner }) => perform(owner.call, "subscribe", { planId: "monthly", receipt: "local" });

async function liveOneDay(world) {
  const { dice, server, phones } = world;
  for (let step = 0; step < STEPS_A_DAY; step++) {
    const phone = dice.pick(phones);
    if (dice.chance(phone.isOffline ? 30 : 10)) phone.isOffline = !phone.isOffline;
    if (dice.chance(4)) phone.clockErrorMs = dice.pick([0, 8, -3, 400]) * DAY_MS;
    if (dice.chance(8)) await phone.start();
    phone.isFull = dice.chance(5);
    if (dice.chance(60)) await phone.session.sync();
    const wish = wishOf(phone.session, dice);
    if (wish) await phone.submit(...wish);
    if (dice.chance(30)) await phone.session.outbox.sendNext();
    else await phone.session.catchUp();
    phone.isFull = false;
  }
  if (dice.chance(1)) await server.restart();
  if (dice.chance(2))
    await server.tamper(world.familyId, ({ draft, family }) =>
      draft.update("families", family, { subscriptionStatus: "expired" }),
    );
  else if (dice.chance(35)) await subscribe(world);
  world.nowMs += DAY_MS;
  world.model.nextDay();
  await server.setTime(new Date(world.nowMs).toISOString(), dice.chance(50));
}

async function checkEnd(world) {
  const { phones, owner, model, accepted } = world;
  await subscribe(world);
  for (const phone of [...phones, ...phones, ...phones]) {
    Object.assign(phone, { isOffline: false, isFaultless: true });
    await phone.session.catchUp();
  }
  if (world.failure) throw world.failure;

  for (const { session, queued, member } of phones) {
    const { queue, records } = session.store.getState();
    assert.deepEqual(
      queue.filter(({ state }) => state !== "refused"),
      [],
      "the queue drains",
    );
    for (const id of queued.keys())
      assert.notEqual(
        accepted.has(id),
        queue.some((each) => each.id === id),
        "every queued write lands or is visibly refused",
      );
    for (const [collection, expected] of Object.entries((await synced(member.call)).changes)) {
      for (const record of expected)
        assert.deepEqual(records[collection].get(record.id), record, "a device equals the server");
    }
    const recent = ({ date }) => date >= snapshotWindow(model.today).occurrencesFrom;
    assert.equal(
      [...records.occurrences.values()].filter(recent).length,
      (await synced(member.call)).changes.occurrences.filter(recent).length,
      "a device holds no more than the server",
    );
  }
  const { balances, goals } = (await synced(owner.call)).changes;
  for (const balance of balances) model.check(await wholeLedger(owner.call, balance.childId), balance, goals);
}

/** Three months of one family under faults. It throws at the first broken promise, and otherwise returns the counts. */
export async function simulate(seed: number, plantedFault?: "doublePayout" | "lostWrite") {
  const world = await foundWorld(seed, plantedFault);
  try {
    for (let day = 0; day < DAYS; day++) await liveOneDay(world);
    if (plantedFault === "doublePayout") {
      const payout = (await wholeLedger(world.owner.call, world.childIds[0])).find(
        ({ type }) => type === "allowance",
      );
      await world.server.tamper(world.familyId, (scope) =>
        post(scope, { ...payout, id: world.dice.id(), refId: undefined }),
      );
    }
    await checkEnd(world);
    return {
      queued: world.phones.reduce((sum, { queued }) => sum + queued.size, 0),
      accepted: world.accepted.size,
    };
  } finally {
    await Promise.all(world.phones.map(({ session }) => session.close()));
    await world.server.close();
  }
}
