import { oneAtATime } from "@pocket/rules";

import { StoredCache } from "../cache/stored-cache.ts";
import type { QueuedCommand } from "../queue/queued-command.ts";
import type { StoredQueue } from "../queue/stored-queue.ts";
import type { Rewind } from "./rewind.ts";
import type { SessionContext } from "./state.ts";

const SAVE_DELAY_MS = 400;

/**
 * Keeps the stored cache in step with the one in memory. A confirmed command leaves the stored queue only once the
 * cache that holds it is stored, and it is itself kept for a restore; so a restart neither shows it twice nor loses it.
 */
export class CacheKeeper {
  /** Commands that the cache in memory holds, and the stored queue may still hold. */
  readonly settled = new Map<string, QueuedCommand>();
  /** Of several browser tabs, only the one that sends stores the cache. */
  private isInCharge = false;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly inTurn = oneAtATime();
  private readonly context: SessionContext;
  private readonly stored: StoredCache;
  private readonly queue: StoredQueue;
  private readonly rewind: Rewind;
  private readonly budgetBytes: number;

  constructor(context: SessionContext, queue: StoredQueue, rewind: Rewind, budgetBytes: number) {
    const { device, memberId, storage } = context;
    this.context = context;
    this.queue = queue;
    this.rewind = rewind;
    this.budgetBytes = budgetBytes;
    this.stored = new StoredCache(storage, memberId, () => device.randomUuid());
  }

  /** Shows the stored cache and queue. */
  async load(): Promise<void> {
    const [loaded, queue] = await Promise.all([this.stored.load(), this.queue.load()]);
    const settledIds = new Set(loaded?.settled);
    // One that was confirmed, and then lost in a restore, is in the queue for a reason.
    this.settle(queue.filter(({ id, wasLost }) => settledIds.has(id) && !wasLost));
    this.context.show({ cache: loaded?.cache, queue: queue.filter(({ id }) => !this.settled.has(id)) });
  }

  setInCharge(isInCharge: boolean): void {
    this.isInCharge = isInCharge;
    this.stored.forgetWritten();
  }

  settle(commands: readonly QueuedCommand[]): void {
    for (const command of commands) this.settled.set(command.id, command);
  }

  saveSoon(): void {
    this.timer ??= setTimeout(() => void this.save(), SAVE_DELAY_MS);
  }

  save(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      const { cache } = this.context.state;
      if (!cache || !this.isInCharge) return;
      const commands = [...this.settled.values()];
      const settled = commands.map(({ id }) => id);
      const leftOver = await this.stored.save(cache, settled, this.budgetBytes);
      const kept = (await this.rewind.keep(commands, cache))
        ? settled.filter((id) => this.settled.has(id))
        : [];
      await this.queue.remove(kept, leftOver);
      for (const id of kept) this.settled.delete(id);
    });
  }

  /** Frees the room of the stored cache. */
  clear(): Promise<void> {
    return this.inTurn(() => this.stored.clear());
  }
}
