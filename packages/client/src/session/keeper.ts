import { isParent, oneAtATime, type SyncReply } from "@pocket/rules";

import type { Cache } from "../cache/cache.ts";
import { StoredCache } from "../cache/stored-cache.ts";
import type { StoredQueue } from "../queue/stored-queue.ts";
import { isTrialsLastDay, type News, newsIn } from "./news.ts";
import type { SessionContext } from "./state.ts";

const SAVE_DELAY_MS = 400;

/**
 * Keeps the stored cache in step with the one in memory. Confirmed commands leave the stored queue, and news is
 * told, only once the cache that holds them is stored; so a restart repeats neither.
 */
export class CacheKeeper {
  /** Of several browser tabs, only the one that sends stores the cache and tells the news. */
  isInCharge = false;
  /** Commands that the cache in memory holds, and the stored queue may still hold. */
  readonly settled = new Set<string>();
  private news: News[] = [];
  private trialEndAnnounced = false;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly inTurn = oneAtATime();
  private readonly context: SessionContext;
  private readonly stored: StoredCache;
  private readonly budgetBytes: number;

  constructor(context: SessionContext, budgetBytes: number) {
    this.context = context;
    this.budgetBytes = budgetBytes;
    this.stored = new StoredCache(context.device.storage, context.memberId, () =>
      context.device.randomUuid(),
    );
  }

  async load(): Promise<Cache | undefined> {
    const loaded = await this.stored.load();
    for (const id of loaded?.notes.settled ?? []) this.settled.add(id);
    this.trialEndAnnounced = loaded?.notes.trialEndAnnounced ?? false;
    return loaded?.cache;
  }

  /** Notes what a reply brought, given the cache before and after it. */
  note(reply: SyncReply, before: Cache | undefined, after: Cache, settledIds: Iterable<string>): void {
    for (const id of settledIds) this.settled.add(id);
    const me = after.records.members.get(this.context.memberId);
    const family = me && after.records.families.get(me.familyId);
    if (!this.isInCharge || !me || !family) return;
    if (before && !reply.reset) this.news.push(...newsIn(reply.changes, before.records, me));
    if (isParent(me) && !this.trialEndAnnounced && isTrialsLastDay(family, reply.now)) {
      this.trialEndAnnounced = true;
      this.news.push({ kind: "trialEnding" });
    }
  }

  get hasNews(): boolean {
    return this.news.length > 0;
  }

  saveSoon(queue: StoredQueue): void {
    this.timer ??= setTimeout(() => void this.save(queue), SAVE_DELAY_MS);
  }

  save(queue: StoredQueue): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      const { cache } = this.context.state;
      if (!cache || !this.isInCharge) return;
      const settled = [...this.settled];
      const news = this.news.splice(0);
      await this.stored.save(cache, { settled, trialEndAnnounced: this.trialEndAnnounced }, this.budgetBytes);
      await queue.remove(settled);
      for (const id of settled) this.settled.delete(id);
      for (const each of news) this.context.emit({ type: "news", news: each });
    });
  }

  clear(): Promise<void> {
    return this.inTurn(() => this.stored.clear());
  }
}
