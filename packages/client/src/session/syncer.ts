import type { SyncReply } from "@pocket/rules";

import { REQUEST_TIMEOUT_MS } from "../api.ts";
import { absorbReply } from "../cache/cache.ts";
import type { Outbox } from "../queue/outbox.ts";
import type { CacheKeeper } from "./keeper.ts";
import { Pause, retryDelayMs } from "./pause.ts";
import type { SessionContext } from "./state.ts";

// Below the idle limit of common proxies.
const WAIT_SECONDS = 25;
// While a long queue drains, a sync for each write would replay the rest of the queue each time.
const GAP_WHILE_SENDING_MS = 250;
const PATIENCE_MS = 300;

/** The only thing that advances the cache. */
export class Syncer {
  /** A session that is driven step by step starts nothing by itself. */
  private isLive = false;
  private request?: AbortController;
  private impatience?: ReturnType<typeof setTimeout>;
  private readonly pause = new Pause();
  private readonly context: SessionContext;
  private readonly outbox: Outbox;
  private readonly keeper: CacheKeeper;

  constructor(context: SessionContext, outbox: Outbox, keeper: CacheKeeper) {
    this.context = context;
    this.outbox = outbox;
    this.keeper = keeper;
  }

  /** Whether a reply came. */
  async syncOnce(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const { context } = this;
    const since = context.state.cache?.cursor;
    // The server accepted these before this request, so any reply holds them, whether or not it names them.
    const accepted = context.state.queue.filter(({ state }) => state === "sent").map(({ id }) => id);
    const wait = since && accepted.length === 0 ? waitSeconds : 0;
    const answer = await context.api.request<SyncReply>("cursor", {
      url: "/sync",
      params: { since, wait },
      timeout: wait * 1000 + REQUEST_TIMEOUT_MS,
      signal,
    });
    if (signal?.aborted) return true;
    context.heed(answer);
    if (!answer.ok) return false;
    // Another sync has moved the cache meanwhile, and this reply may be the older one.
    if (since !== context.state.cache?.cursor) return this.syncOnce(0, signal);
    this.absorb(answer.value, accepted);
    return true;
  }

  /** Syncs until `signal` aborts, each request waiting for the next change. */
  async run(signal: AbortSignal): Promise<void> {
    signal.addEventListener("abort", () => this.restart());
    this.isLive = true;
    let failures = 0;
    let isFresh = false;
    while (!signal.aborted) {
      const request = (this.request = new AbortController());
      const answered = await this.syncOnce(isFresh ? WAIT_SECONDS : 0, request.signal);
      isFresh = answered && !request.signal.aborted;
      failures = answered ? 0 : failures + 1;
      this.context.followTheClock();
      const isSending = this.context.state.queue.some(({ state }) => state === "waiting");
      if (!answered || isSending)
        await this.pause.wait(answered ? GAP_WHILE_SENDING_MS : retryDelayMs(failures));
    }
    clearTimeout(this.impatience);
  }

  /** Drops the request that is waiting, and asks again at once. */
  restart(): void {
    this.request?.abort();
    this.pause.wake();
  }

  /** A write normally ends the waiting request by itself. One that the server took for a repeat does not. */
  expectConfirmations(): void {
    const isExpecting = (): boolean => this.context.state.queue.some(({ state }) => state === "sent");
    if (!isExpecting()) return;
    this.pause.wake();
    clearTimeout(this.impatience);
    this.impatience = setTimeout(() => isExpecting() && void this.syncOnce(), PATIENCE_MS);
  }

  private absorb(reply: SyncReply, accepted: string[]): void {
    const { context, outbox, keeper } = this;
    const before = context.state.cache;
    const cache = absorbReply(before, reply, context.device.now());
    const settled = new Set([...reply.applied, ...accepted]);
    keeper.note(reply, before, cache, settled);
    context.show({ cache, queue: context.state.queue.filter(({ id }) => !settled.has(id)) });

    const [family] = cache.records.families.values();
    if (family && family.subscriptionStatus !== "expired") outbox.unblock();
    if (reply.reset) context.emit({ type: "snapshot" });
    const isWorthStoring = cache.cursor !== before?.cursor || settled.size > 0 || keeper.hasNews;
    if (isWorthStoring && this.isLive) keeper.saveSoon(outbox.stored);
  }
}
