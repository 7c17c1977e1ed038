import { setImmediate, setTimeout as sleep } from "node:timers/promises";

/** A group that has not ended by then has stalled, and the next does not wait for it. */
const PATIENCE_MS = 20;

/**
 * Gathers what arrives in one turn of the event loop, or while the group before is running. So a quiet server
 * waits for nothing, and a busy one shares its round trips and flushes.
 */
export function inGroups<Item, Result>(
  run: (items: Item[]) => Promise<Result>[],
): (item: Item) => Promise<Result> {
  const waiting: Item[] = [];
  let next: Promise<Promise<Result>[]> | undefined;
  let running: Promise<unknown> | undefined;

  async function leave(): Promise<Promise<Result>[]> {
    if (running) await Promise.race([running, sleep(PATIENCE_MS, undefined, { ref: false })]);
    await setImmediate();
    next = undefined;
    const results = run(waiting.splice(0));
    const own = (running = Promise.allSettled(results).then(() => {
      if (running === own) running = undefined;
    }));
    return results;
  }

  return async (item) => {
    const at = waiting.push(item) - 1;
    next ??= leave();
    return (await next)[at] as Promise<Result>;
  };
}

/** One promise for each of a group's items, from the one that tells how they all ended. */
export function outcomesOf<Result>(
  all: Promise<PromiseSettledResult<Result>[]>,
  length: number,
): Promise<Result>[] {
  return Array.from({ length }, async (_, at) => {
    const outcome = (await all)[at] as PromiseSettledResult<Result>;
    return outcome.status === "fulfilled" ? outcome.value : Promise.reject(outcome.reason);
  });
}
