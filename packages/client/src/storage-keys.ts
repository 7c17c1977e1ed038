import type { KeyValueStorage } from "./device.ts";

// The number is the stored format. A later release that changes one must still read these.
export const SETUP_KEY = "pocket.1.setup";
export const credentialsKey = (memberId: string): string => `pocket.1.credentials.${memberId}`;
export const ENDING_TOKENS_KEY = "pocket.1.ending-tokens";
export const QUEUES_PREFIX = "pocket.1.queue.";
export const queuePrefix = (memberId: string): string => `${QUEUES_PREFIX}${memberId}.`;
export const KEPT_PREFIX = "pocket.1.kept.";
/** What a device needs if the server goes back in time. It lives as long as the queue. */
export const keptPrefix = (memberId: string): string => `${KEPT_PREFIX}${memberId}.`;
export const announcedKey = (memberId: string): string => `pocket.1.announced.${memberId}`;
export const cachePrefix = (memberId: string): string => `pocket.1.cache.${memberId}.`;

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(prefix));
}

export async function removeUnder(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.remove(await keysUnder(storage, prefix));
}

/** Nothing, for a value that is missing or damaged. */
export function parseStored<T>(text: string | null | undefined): T | undefined {
  try {
    return text ? (JSON.parse(text) as T) : undefined;
  } catch {
    return undefined;
  }
}
