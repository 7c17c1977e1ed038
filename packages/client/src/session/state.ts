import { type Day, emptyMaps, type Refusal } from "@pocket/rules";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Api } from "../api.ts";
import { type Cache, estimateToday } from "../cache/cache.ts";
import type { Device } from "../device.ts";
import type { QueuedCommand } from "../queue/queued-command.ts";
import { replay, type Vantage, type View } from "../queue/replay.ts";
import type { News } from "./news.ts";

export interface SessionState extends View {
  /** Absent until the first sync, and after damage to the stored copy. */
  cache?: Cache;
  queue: readonly QueuedCommand[];
  today: Day;
  /** Whether the last request was answered. */
  online: boolean;
}

export type SessionEvent =
  | { type: "refused"; command: QueuedCommand; refusal: Refusal }
  | { type: "subscriptionNeeded" }
  | { type: "news"; news: News }
  | { type: "snapshot" }
  | { type: "revoked"; code: "unauthenticated" | "deleted" };

/** What the parts of one member's session share. */
export class SessionContext {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    records: emptyMaps(),
    pending: new Set(),
    queue: [],
    today: "",
    online: true,
  }));
  readonly memberId: string;
  readonly api: Api;
  readonly device: Device;
  readonly emit: (event: SessionEvent) => void;

  constructor(parts: Pick<SessionContext, "memberId" | "api" | "device" | "emit">) {
    this.memberId = parts.memberId;
    this.api = parts.api;
    this.device = parts.device;
    this.emit = parts.emit;
  }

  get state(): SessionState {
    return this.store.getState();
  }

  vantage(today = this.state.today): Vantage {
    return { memberId: this.memberId, today, now: new Date(this.device.now()).toISOString() };
  }

  /** Changes the cache and the queue in one step, so that no amount shows twice or not at all. */
  show({
    cache = this.state.cache,
    queue = this.state.queue,
  }: Partial<Pick<SessionState, "cache" | "queue">>): void {
    if (!cache) return this.store.setState({ queue });
    const today = estimateToday(cache, this.device.now());
    this.store.setState({ cache, queue, today, ...replay(cache.records, queue, this.vantage(today)) });
  }

  /** Offline, nothing else tells the app that a new day has begun. */
  followTheClock(): void {
    const { cache, today } = this.state;
    if (cache && estimateToday(cache, this.device.now()) !== today) this.show({});
  }

  /** Every answer says whether the server can be reached, and whether the token still holds. */
  heed(answer: { ok: true } | { ok: false; status: number; refusals: [Refusal, ...Refusal[]] }): void {
    const online = answer.ok || answer.status !== 0;
    if (online !== this.state.online) this.store.setState({ online });
    const code = answer.ok ? undefined : answer.refusals[0].code;
    if (code === "unauthenticated" || code === "deleted") this.emit({ type: "revoked", code });
  }
}
