import type { Day } from "@pocket/rules";

import type { Device } from "../device.ts";
import { Acknowledged } from "../queue/acknowledged.ts";
import { isUnsaved } from "../queue/queued-command.ts";
import { StoredQueue } from "../queue/stored-queue.ts";
import { KEPT_PREFIX, keysUnder, QUEUES_PREFIX } from "../storage-keys.ts";
import type { Setup } from "./profiles.ts";

/** The unsent writes of someone whom the server has signed out. They go when that member signs in again. */
export interface LeftBehind {
  memberId: string;
  displayName?: string;
  count: number;
}

export async function countUnsent({ storage }: Device, memberId: string): Promise<number> {
  return (await new StoredQueue(storage, memberId).load()).filter(isUnsaved).length;
}

/** Those who have something stored under the prefix, and no profile. */
async function formerMembers({ storage }: Device, prefix: string, { profiles }: Setup): Promise<string[]> {
  const keys = await keysUnder(storage, prefix);
  const memberIds = new Set(keys.map((key) => key.slice(prefix.length).replace(/\..*/, "")));
  for (const { memberId } of profiles) memberIds.delete(memberId);
  return [...memberIds];
}

/** Read from the stored queues themselves, so that none can be out of sight. */
export async function findLeftBehind(device: Device, setup: Setup): Promise<LeftBehind[]> {
  const found = await Promise.all(
    (await formerMembers(device, QUEUES_PREFIX, setup)).map(async (memberId) => ({
      memberId,
      displayName: setup.formerNames?.[memberId],
      count: await countUnsent(device, memberId),
    })),
  );
  return found.filter(({ count }) => count > 0);
}

/** Writes that were kept against a restore run out also when their member never comes back. */
export async function pruneLeftBehind(device: Device, setup: Setup, today: Day): Promise<void> {
  for (const memberId of await formerMembers(device, KEPT_PREFIX, setup))
    await new Acknowledged(device.storage, memberId).prune(today, Infinity);
}
