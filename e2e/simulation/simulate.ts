import assert from "node:assert/strict";

import FakeTimers from "@sinonjs/fake-timers";
import { post, snapshotWindow } from "@pocket/rules";
import { synced, wholeLedger } from "@pocket/server/testing";

import { diceFor } from "./dice.ts";
import { dayAfter } from "./model.ts";
import { Phone } from "./phone.ts";
import { wishOf } from "./wishes/index.ts";
import { World } from "./world.ts";

const DAYS = 36;
const TURNS_A_DAY = 5;
const UNTIL_QUIET = 200;
/** Nobody misses these, so a device need not give them back after a rewind. */
const NOT_GIVEN_BACK = ["readNews", "renewJoinCode", "resetPin", "inviteCoparent"];

export type PlantedFault = "doublePayout" | "lostWrite" | "wrongfulRefusal" | "forgetfulDevice";

async function takeTurn({ dice, entryIds }, phone) {
  const { network } = phone;
  if (dice.chance(network.isOffline ? 35 : 12)) network.isOffline = !network.isOffline;
  if (dice.chance(8)) await phone.restart();
  await phone.signInIfNeeded();
  phone.memory.largestValue = dice.chance(4) ? 0 : Infinity;
  network.comeToTheFront();
  if (dice.chance(70)) await network.run(dice.between(2, 6));
  for (let count = dice.between(1, 2); count > 0 && phone.session; count--) {
    const wish = wishOf(phone.session, dice, entryIds);
    if (wish) await phone.submit(wish);
  }
  if (phone.session) await phone.tendQueue();
  await network.run(dice.chance(30) ? dice.between(1, 4) : 14);
  phone.memory.largestValue = Infinity;
}

async function liveOneDay(world, phones) {
  const { dice } = world;
  // The server's clock is wrong for a day. A device whose own clock is further ahead still would vouch for it.
  const leapDays = dice.chance(5) ? dice.pick([30, 1826, -30, -1826]) : 0;
  if (leapDays) world.counts.leaps++;
  if (leapDays) await world.setServerClock(dayAfter(world.date, leapDays));
  for (let turn = 0; turn < TURNS_A_DAY; turn++) {
    const phone = dice.pick(phones);
    if (leapDays !== 30 || phone.clockErrorDays < leapDays) await takeTurn(world, phone);
    if (!leapDays && dice.chance(4)) await world.backUp();
    else if (!leapDays && dice.chance(1)) {
      for (const { network } of phones) network.loseAll();
      await world.rewind();
    }
  }
  if (leapDays) await world.setServerClock(world.date);
  if (dice.chance(2)) await world.expire();
  else if (world.family.subscriptionStatus !== "active" && dice.chance(40)) await world.subscribe();
  for (const phone of phones) {
    if (dice.chance(4)) phone.clockErrorDays = dice.pick([0, 0, 8, -3, 400]);
    phone.network.loseAll();
  }
  await world.passDays(dice.chance(1) ? dice.between(11, 20) : 1);
}

/** Every device comes back, and sends all again. */
async function settleDown(world, phones) {
  await world.subscribe();
  for (const phone of [...phones, ...phones, ...phones, ...phones]) {
    Object.assign(phone.network, { isOffline: false, isFaultless: true });
    await phone.signInIfNeeded();
    await phone.session.rewind.sendAgain();
    phone.network.comeToTheFront();
    await phone.network.run(UNTIL_QUIET);
  }
}

async function checkDevice(world, { session, memberId, writes, queue }) {
  const { model } = world;
  assert.deepEqual(
    queue.filter(({ state }) => state !== "refused"),
    [],
    "the queue drains",
  );
  for (const { key, name, isWithdrawn, isDismissed, wasNeedless } of writes.values()) {
    const [isHeld, isListed] = [model.accepted.has(key), queue.some(({ id }) => id === key)];
    const mayBeGone = isWithdrawn || isDismissed || wasNeedless || NOT_GIVEN_BACK.includes(name);
    assert.ok(
      isHeld ? !isListed : isListed || mayBeGone,
      `every write is present once or visibly listed: ${name}`,
    );
  }
  const { records } = session.store.getState();
  const { changes } = await synced(await world.callerFor(memberId));
  for (const [collection, expected] of Object.entries(changes))
    for (const record of expected)
      assert.deepEqual(records[collection].get(record.id), record, "a device equals the server");
  const recent = ({ date }) => date >= snapshotWindow(model.today).occurrencesFrom;
  assert.equal(
    [...records.occurrences.values()].filter(recent).length,
    changes.occurrences.filter(recent).length,
    "a device holds no more than the server",
  );
}

async function checkMoney(world) {
  const owner = await world.callerFor(world.ownerId);
  if (world.plantedFault === "doublePayout") {
    const payout = (await wholeLedger(owner, world.childIds[0])).find(({ type }) => type === "allowance");
    await world.server.tamper(world.familyId, (scope) =>
      post(scope, { ...payout, id: world.dice.id(), refId: undefined }),
    );
  }
  const { changes } = await synced(owner);
  assert.equal(world.model.today, world.date, "the family reaches the true date");
  for (const balance of changes.balances)
    world.model.check(await wholeLedger(owner, balance.childId), balance, changes);
}

/** Some weeks of one family under faults. It throws at the first broken promise, and otherwise returns the counts. */
export async function simulate(seed: number, plantedFault?: PlantedFault) {
  const world = new World(diceFor(seed), plantedFault);
  const phones = (await world.found()).map((memberId) => new Phone(world, memberId));
  world.timers = FakeTimers.install({
    toFake: ["setTimeout", "clearTimeout"],
    shouldClearNativeTimers: true,
  });
  try {
    for (const phone of phones) await phone.restart();
    for (let day = 0; day < DAYS; day++) await liveOneDay(world, phones);
    await settleDown(world, phones);
    for (const phone of phones) await checkDevice(world, phone);
    await checkMoney(world);
    const { landed, rewinds, leaps } = world.counts;
    const queued = phones.reduce((sum, { writes }) => sum + writes.size, 0);
    const listed = phones.reduce((sum, { queue }) => sum + queue.length, 0);
    return { counts: { queued, accepted: world.model.accepted.size, listed, rewinds, leaps }, landed };
  } finally {
    for (const phone of phones) await phone.stop();
    world.timers.uninstall();
    await world.close();
  }
}
