import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { plusDays } from "@pocket/rules";
import { caller, newFamily, perform, synced } from "@pocket/server/testing";

import { CLI, deposit, scratchFolder } from "./processes.ts";
import { startShiftedServer } from "./shifted-clock.ts";

const DAYS_LIVED_SINGLY = 35;
const DAYS_A_JUMP = 90;
const REQUESTS_AT_ONCE = 30;

const OWN_CHORES = ["Make the bed", "Pack the school bag", "Read for twenty minutes"];
const SHARED_CHORES = ["Empty the dishwasher", "Feed the cat", "Lay the table"];

async function planFamily(parent, children, today) {
  const childIds = children.map(({ id }) => id);
  await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
  const choreIds = [];
  const plan = async (chore) =>
    choreIds.push(await perform(parent, "addChore", { repeat: "daily", dueDate: today, ...chore }));
  for (const [at, childId] of childIds.entries()) {
    await perform(parent, "setAllowance", {
      childId,
      amountMinor: 2000,
      frequency: "weekly",
      weekday: 6,
      startDate: today,
    });
    await perform(parent, "addGoal", { childId, name: "Bicycle", targetMinor: 150_000 });
    for (const [place, title] of OWN_CHORES.entries())
      await plan({ childId, title, rewardMinor: place === 2 ? 200 : 0, needsApproval: place === 2 });
    await plan({ childId, title: "Tidy the room", rewardMinor: 1000, repeat: "weekly", weekdays: [at + 5] });
    await plan({ title: SHARED_CHORES[at], rewardMinor: 300, assignment: "turns", childIds });
  }
  return choreIds;
}

/**
 * A data folder with one family that has lived for `days` through a built server's API, up to `daysAgo`: three children
 * with an allowance and a goal each, twelve daily and three weekly chores, of which `doneShare` were done.
 */
export async function realisticFamily(
  t,
  { days = DAYS_LIVED_SINGLY, daysAgo = 0, doneShare = 0.75, bin = CLI } = {},
) {
  const DATA_DIR = scratchFolder(t);
  const server = await startShiftedServer(t, { DATA_DIR, BACKUP_DIR: "off" }, -days - daysAgo, bin);
  const { familyId, owner, parent, ava, addChild } = await newFamily(server, { timeZone: "UTC" });
  const children = [ava, await addChild("Ben"), await addChild("Cleo")];
  const dayAt = (back) => plusDays(new Date().toISOString().slice(0, 10), -back - daysAgo);
  const choreIds = await planFamily(parent, children, dayAt(days));

  let seen = 0;
  const getsDone = () => (++seen * 0.618) % 1 < doneShare;
  async function doChores(from, until, act) {
    const { items } = (await parent("GET", `/occurrences?from=${from}&until=${until}`)).body;
    const chosen = items.filter(getsDone);
    while (chosen.length > 0) await Promise.all(chosen.splice(0, REQUESTS_AT_ONCE).map(act));
  }
  async function goTo(back) {
    await server.shift(-back - daysAgo);
    await perform(parent, "runAllowances", {});
  }

  let back = days;
  // Long ago, the parent ticks off many days at once.
  while (back > DAYS_LIVED_SINGLY) {
    const from = dayAt(back);
    await goTo((back = Math.max(DAYS_LIVED_SINGLY, back - DAYS_A_JUMP)));
    await doChores(from, dayAt(back + 1), ({ id }) => perform(parent, "approveOccurrence", { id }));
  }
  for (; back > 0; await goTo(--back)) {
    const date = dayAt(back);
    await doChores(date, date, async ({ id, childId, selfApproving }) => {
      await perform(children.find((child) => child.id === childId).call, "markDone", { id });
      if (!selfApproving) await perform(parent, "approveOccurrence", { id });
    });
    const { id: childId, call } = children[back % 3];
    await call("POST", "/transactions", {
      id: randomUUID(),
      childId,
      type: "spend",
      amountMinor: -450,
      category: "food",
      note: "Ice cream",
      date,
    });
  }
  await server.stop();
  const signedIn = ({ id, token }) => ({ id, token, on: (address) => caller(address, token) });
  return {
    DATA_DIR,
    familyId,
    email: owner.email,
    owner: signedIn(owner),
    children: children.map(signedIn),
    choreIds,
    today: dayAt(0),
  };
}

/** Makes another family. It then records an entry every 20 ms, one at a time, during any job that it is given. */
export async function bystander(server) {
  const { parent, ava } = await newFamily(server);
  const record = () => perform(parent, "recordEntry", deposit(ava.id));
  await record();
  return async (job: () => Promise<unknown>) => {
    const start = performance.now();
    let [ms, longestWaitMs, writes] = [0, 0, 0];
    const running = job().finally(() => (ms = performance.now() - start));
    running.catch(() => {});
    for (; ms === 0; await sleep(20)) {
      const sentAt = performance.now();
      await record();
      longestWaitMs = Math.max(longestWaitMs, performance.now() - sentAt);
      writes++;
    }
    return { result: await running, ms, longestWaitMs, writes };
  };
}

/** The server closes a connection that has waited for long, and a device then asks again. */
export async function syncedPatiently(call, tries = 10) {
  return synced(call).catch((error) =>
    tries > 1 ? syncedPatiently(call, tries - 1) : Promise.reject(error),
  );
}
