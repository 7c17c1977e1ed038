import { PROTOCOL, type SyncReply } from "@pocket/rules";

import { type Answer, refusedWith, REQUEST_TIMEOUT_MS } from "../api.ts";
import { absorbReply } from "../cache/cache.ts";
import type { Outbox } from "../queue/outbox.ts";
import type { QueuedCommand } from "../queue/queued-command.ts";
import type { CacheKeeper } from "./keeper.ts";
import { Pause, retryDelayMs } from "./pause.ts";
import type { Rewind } from "./rewind.ts";
import type { Obstacle, SessionContext } from "./state.ts";

// Below the idle limit of common proxies.
const WAIT_SECONDS = 25;
// While a long queue drains, a sync for each batch would replay the rest of the queue each time.
const GAP_WHILE_SENDING_MS = 1000;
// A browser has six connections to a host, and a tablet up to twelve children, so these cannot all wait.
const RESTING_GAP_MS = 5000;
const CONFIRMATION_DUE_MS = 300;

const isSent = ({ state }: QueuedCommand): boolean => state === "sent";

/** The only thing that advances the cache. */
export class Syncer {
  /** A session that is driven step by step starts nothing by itself. */
  private isLive = false;
  private request?: AbortController;
  private confirmationTimer?: ReturnType<typeof setTimeout>;
  private readonly pause = new Pause();
  private readonly context: SessionContext;
  private readonly outbox: Outbox;
  private readonly keeper: CacheKeeper;
  private readonly rewind: Rewind;

  constructor(context: SessionContext, outbox: Outbox, keeper: CacheKeeper, rewind: Rewind) {
    this.context = context;
    this.outbox = outbox;
    this.keeper = keeper;
    this.rewind = rewind;
  }

  /** Whether the cache is now up to date. */
  async syncOnce(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const { context, rewind } = this;
    const { cache, queue } = context.state;
    const answered = queue.filter(isSent);
    const answer = await this.fetch(answered.length === 0 ? waitSeconds : 0, signal);
    if (signal?.aborted) return true;
    context.noteAnswer(answer);
    if (!answer.ok) return this.noteObstacle(answer);

    const reply = answer.value;
    const applied = new Set(reply.applied);
    // A reply does not name a write that was a repeat, nor one that a restore has taken since it was accepted.
    const missing = await rewind.missingOf(
      answered.filter(({ id, refusal }) => !refusal && !applied.has(id)),
    );
    if (!missing.ok) return false;
    // Another sync has moved the cache meanwhile, and this reply may be the older one.
    const isOvertaken = (): boolean => cache?.cursor !== context.state.cache?.cursor;
    if (reply.reset && !isOvertaken() && !(await this.prepareFor(reply))) return false;
    if (isOvertaken()) return this.syncOnce(0, signal);

    this.outbox.change(new Map([...missing.value].map((id) => [id, { state: "waiting" }])));
    for (const { id } of answered) if (!missing.value.has(id)) applied.add(id);
    this.absorb(reply, applied);
    return true;
  }

  /** Syncs until `signal` aborts. Each request waits for the next change, unless the member is `resting`. */
  async run(signal: AbortSignal, resting: boolean): Promise<void> {
    signal.addEventListener("abort", () => this.restart());
    this.isLive = true;
    let failures = 0;
    let isFresh = false;
    while (!signal.aborted) {
      const request = (this.request = new AbortController());
      const answered = await this.syncOnce(isFresh && !resting ? WAIT_SECONDS : 0, request.signal);
      this.request = undefined;
      isFresh = answered && !request.signal.aborted;
      // A server that is upgraded is away for a while.
      const hasReturned = answered && failures > 0 && this.context.state.maySend;
      if (hasReturned || this.context.state.obstacle === "app_outdated") this.context.device.lookForUpdate();
      if (!answered) failures++;
      else if (isFresh) failures = 0;
      this.context.followTheClock();
      const isSending = this.context.state.queue.some(
        ({ state, failures }) => state === "waiting" && !failures,
      );
      if (!answered) await this.pause.wait(retryDelayMs(failures));
      else if (resting || isSending) await this.pause.wait(resting ? RESTING_GAP_MS : GAP_WHILE_SENDING_MS);
    }
    clearTimeout(this.confirmationTimer);
  }

  /** Drops the request that is waiting, and asks again at once. */
  restart(): void {
    this.request?.abort();
    this.pause.wake();
  }

  /** A write normally ends the waiting request by itself. One that changed nothing, such as a repeat, does not. */
  expectConfirmations(): void {
    const isExpecting = (): boolean => this.context.state.maySend && this.context.state.queue.some(isSent);
    if (!isExpecting()) return;
    this.pause.wake();
    clearTimeout(this.confirmationTimer);
    this.confirmationTimer = setTimeout(() => isExpecting() && void this.syncOnce(), CONFIRMATION_DUE_MS);
  }

  /** A delta if the cache can take one, and otherwise a snapshot. */
  private async fetch(waitSeconds: number, signal?: AbortSignal): Promise<Answer<SyncReply>> {
    const { cache, maySend } = this.context.state;
    // Even without a cache, the last cursor lets the server say that it has gone back in time.
    const since = cache?.cursor ?? this.rewind.lastCursor;
    const reset = cache?.protocol !== PROTOCOL || undefined;
    const wait = maySend ? waitSeconds : 0;
    const timeout = wait * 1000 + REQUEST_TIMEOUT_MS;
    const request = { url: "/sync", params: { since, reset, wait }, timeout, signal };
    const answer = await this.context.api.request<SyncReply>("cursor", request);
    if (!answer.ok || answer.value.protocol === PROTOCOL) return answer;
    return refusedWith(426, { code: answer.value.protocol > PROTOCOL ? "app_outdated" : "server_outdated" });
  }

  private async noteObstacle({ status }: { status: number }): Promise<false> {
    const { store, device } = this.context;
    if (status === 401 || status === 426) return false;
    const isProxy = status === 0 && (await device.meetsSignInProxy());
    const obstacle: Obstacle | undefined = status > 0 ? "unavailable" : isProxy ? "signInProxy" : undefined;
    store.setState({ obstacle, maySend: false });
    return false;
  }

  private async prepareFor(snapshot: SyncReply): Promise<boolean> {
    const { settled } = this.keeper;
    if (!(await this.rewind.prepareFor(snapshot, settled))) return false;
    for (const { id } of this.context.state.queue) settled.delete(id);
    return true;
  }

  private absorb(reply: SyncReply, settledIds: ReadonlySet<string>): void {
    const { context, outbox, keeper } = this;
    const { cache: before, queue } = context.state;
    const cache = absorbReply(before, reply, context.device.now());
    const settled = queue.filter(({ id }) => settledIds.has(id));
    const named = new Set(reply.applied);
    // The server's word counts, also for one whose last answer was a failure.
    keeper.settle(settled.map((each) => (named.has(each.id) ? { ...each, refusal: undefined } : each)));
    context.show({ cache, queue: queue.filter(({ id }) => !settledIds.has(id)) });
    if (!context.state.maySend) context.store.setState({ maySend: true, obstacle: undefined });

    if (context.family && context.family.subscriptionStatus !== "expired") outbox.unblock();
    const hasMoved = cache.cursor !== before?.cursor || cache.doubtedDate !== before.doubtedDate;
    if (this.isLive && (hasMoved || reply.reset || settled.length > 0)) keeper.saveSoon();
  }
}
