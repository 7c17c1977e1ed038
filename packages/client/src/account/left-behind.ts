import type { Device } from "../device.ts";
import { isUnsaved } from "../queue/queued-command.ts";
import { StoredQueue } from "../queue/stored-queue.ts";
import { keysUnder, QUEUES_PREFIX } from "../storage-keys.ts";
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

/** Read from the stored queues themselves, so that none can be out of sight. */
export async function findLeftBehind(
  device: Device,
  { profiles, formerNames }: Setup,
): Promise<LeftBehind[]> {
  const keys = await keysUnder(device.storage, QUEUES_PREFIX);
  const memberIds = new Set(keys.map((key) => key.slice(QUEUES_PREFIX.length).replace(/\..*/, "")));
  for (const { memberId } of profiles) memberIds.delete(memberId);
  const found = await Promise.all(
    [...memberIds].map(async (memberId) => ({
      memberId,
      displayName: formerNames?.[memberId],
      count: await countUnsent(device, memberId),
    })),
  );
  return found.filter(({ count }) => count > 0);
}
