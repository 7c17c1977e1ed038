import { setTimeout as sleep } from "node:timers/promises";

import { DAY_MS, DAYS_WITHOUT_A_LEAP, isAtRest, isLeap } from "@pocket/rules";
import { sql } from "kysely";

import { isDatabaseDown } from "../db/database.ts";
import type { Clock } from "../db/tables.ts";
import type { Services } from "../services.ts";
import { Loader } from "../store/loader.ts";
import { finishErasure } from "../writes/erasure.ts";
import { dateInUtc, lockFamilies } from "../writes/lock.ts";
import { CHANGES_A_STEP, longJobStep } from "../writes/long-jobs.ts";
import { storeVersions } from "../writes/store-versions.ts";
import { moveOn } from "./catch-up.ts";
import { dateInZone } from "./zones.ts";

const PAUSE_MS = 2000;
const STOPPED_AFTER_MS = 60_000;
const FAMILIES_A_STEP = { first: 16, most: 128 };
/** Due for any request, and too long ago for the clock. */
const AT_REST = new Date(0).toISOString();

type Due = Pick<Clock, "dueAt" | "familyId">;
type OnError = (error: unknown) => void;

export interface PaydayClock {
  /** Resolves when the step that is running has ended. */
  stop(): Promise<void>;
  /** Whether a minute has passed without a step or a finished round. */
  hasStopped(): boolean;
}

/** Moves the families on by a day, in order, until the step is full. Returns how many it came to, and their changes. */
async function step(
  { database, now }: Services,
  familyIds: string[],
): Promise<{ reached: number; changed: number }> {
  const moved: string[] = [];
  const outcome = await longJobStep(database, async (tx) => {
    const moment = now();
    const clocks = await lockFamilies(tx, familyIds, moment, "clock");
    const loader = await Loader.open(tx, familyIds);
    const atRest: string[] = [];
    let [reached, changed] = [0, 0];
    for (const familyId of familyIds) {
      if (changed >= 2 * CHANGES_A_STEP) break;
      reached++;
      const clock = clocks.find((each) => each.familyId === familyId);
      if (!clock || clock.erasing || clock.dueAt > moment.toISOString()) continue;
      const family = loader.familyOf(familyId);
      if (isLeap(family.today, dateInZone(family.timeZone, moment))) continue;
      if (isAtRest(family, clock.seenOn || family.createdAt.slice(0, 10), dateInUtc(moment)))
        atRest.push(familyId);
      else {
        await loader.run(familyId, (draft) => moveOn(draft, familyId, moment, 1), familyIds.slice(reached));
        changed += loader.draftOf(familyId).changes().length;
        moved.push(familyId);
      }
    }
    await storeVersions(tx, loader, clocks);
    if (atRest.length > 0)
      await tx.updateTable("clocks").set({ dueAt: AT_REST }).where("familyId", "in", atRest).execute();
    return { reached, changed };
  });
  await database.announce(moved);
  return outcome;
}

function findDue({ database }: Services, after: Due, until: string, limit: number): Promise<Due[]> {
  return database.read((tx) =>
    tx
      .selectFrom("clocks")
      .select(["dueAt", "familyId"])
      .where("dueAt", "<=", until)
      .where(sql<boolean>`("dueAt", "familyId") > (${after.dueAt}, ${after.familyId})`)
      .orderBy("dueAt")
      .orderBy("familyId")
      .limit(limit)
      .execute(),
  );
}

/** One round of the clock, which yields after each step. One family's failure stops no other. */
async function* round(services: Services, onError: OnError): AsyncGenerator<void> {
  const now = services.now();
  // What has been due for longer has met a leap, and waits for a request.
  let after: Due = {
    dueAt: new Date(now.getTime() - DAYS_WITHOUT_A_LEAP * DAY_MS).toISOString(),
    familyId: "",
  };
  for (let size = FAMILIES_A_STEP.first; ; yield) {
    const due = await findDue(services, after, now.toISOString(), size);
    const familyIds = due.map(({ familyId }) => familyId);
    if (due.length === 0) break;
    const { reached, changed } = await step(services, familyIds).catch(async (error: unknown) => {
      if (isDatabaseDown(error)) throw error;
      for (const familyId of familyIds) await step(services, [familyId]).catch(onError);
      return { reached: due.length, changed: CHANGES_A_STEP };
    });
    after = due[reached - 1] as Due;
    size = Math.min(FAMILIES_A_STEP.most, Math.ceil((reached * CHANGES_A_STEP) / (changed + 1)));
  }

  // A deletion that a crash has cut short.
  const erasing = await services.database.read((tx) =>
    tx.selectFrom("clocks").select("familyId").where("erasing", "is not", null).execute(),
  );
  for (const { familyId } of erasing) yield await finishErasure(services.database, familyId).catch(onError);
}

/** Brings every family that is due up to today. */
export async function payDueFamilies(services: Services, onError: OnError): Promise<void> {
  const steps = round(services, onError);
  while (!(await steps.next()).done);
}

/** Keeps time by timers alone. A schedule of dates would stand still after the machine's clock is set back. */
export function startPaydayClock(services: Services, onError: OnError): PaydayClock {
  const stopping = new AbortController();
  const { signal } = stopping;
  let workedAt = performance.now();
  async function work(): Promise<void> {
    const steps = round(services, onError);
    for (let isDone = false; !isDone && !signal.aborted; workedAt = performance.now())
      isDone = (await steps.next()).done === true;
  }
  async function run(): Promise<void> {
    while (await sleep(PAUSE_MS, true, { signal }).catch(() => false)) await work().catch(onError);
  }
  const running = run();
  return {
    stop: () => (stopping.abort(), running),
    hasStopped: () => performance.now() - workedAt > STOPPED_AFTER_MS,
  };
}
