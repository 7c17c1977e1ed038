import { type Day, emptyMaps, type Family, type Refusal } from "@pocket/rules";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Answer, Api } from "../api.ts";
import { type Cache, estimateToday } from "../cache/cache.ts";
import type { Device, KeyValueStorage } from "../device.ts";
import type { QueuedCommand } from "../queue/queued-command.ts";
import { replay, type View, type WhoAndWhen } from "../queue/replay.ts";

/** What stands between the device and a server that is there. */
export type Obstacle = "app_outdated" | "server_outdated" | "unavailable" | "signInProxy";

export interface SessionState extends View {
  /** Absent until the first sync, and after damage to the stored copy. */
  cache?: Cache;
  queue: readonly QueuedCommand[];
  today: Day;
  /** Whether the last request was answered. */
  online: boolean;
  /** Why the last sync failed, if not for want of a network. */
  obstacle?: Obstacle;
  /** A sync has shown that the server is of this release and has lost nothing unnoticed, and no request has failed since. */
  maySend: boolean;
  /** The server went back in time, and the member has not yet dealt with it. */
  isRewound: boolean;
  /** Those whom this device has seen deleted. A restore may bring them back. */
  deletedIds: readonly string[];
}

export type SessionEvent =
  | { type: "refused"; command: QueuedCommand; refusal: Refusal }
  /** Writes were needless, since their outcome already held. The refusal is the first one's. */
  | { type: "alreadySo"; count: number; refusal: Refusal }
  | { type: "subscriptionNeeded" }
  | { type: "revoked"; code: "unauthenticated" | "deleted" };

/** What the parts of one member's session share. */
export class SessionContext {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    records: emptyMaps(),
    pending: new Set(),
    queue: [],
    today: "",
    online: true,
    maySend: false,
    isRewound: false,
    deletedIds: [],
  }));
  readonly memberId: string;
  readonly api: Api;
  readonly device: Device;
  readonly emit: (event: SessionEvent) => void;
  /** The device's, until the session is closed: an answer that comes later then stores nothing. */
  readonly storage: KeyValueStorage;
  isClosed = false;

  constructor(parts: Pick<SessionContext, "memberId" | "api" | "device" | "emit">) {
    this.memberId = parts.memberId;
    this.api = parts.api;
    this.device = parts.device;
    this.emit = parts.emit;
    const { storage } = parts.device;
    this.storage = {
      ...storage,
      write: (values) =>
        this.isClosed ? Promise.reject(new Error("The session is closed.")) : storage.write(values),
      remove: (keys) => (this.isClosed ? Promise.resolve() : storage.remove(keys)),
    };
  }

  get state(): SessionState {
    return this.store.getState();
  }

  get family(): Family | undefined {
    const [family] = this.state.records.families.values();
    return family;
  }

  whoAndWhen(today = this.state.today): WhoAndWhen {
    return { memberId: this.memberId, today, now: new Date(this.device.now()).toISOString() };
  }

  /** Changes the cache and the queue in one step, so that no amount shows twice or not at all. */
  show({
    cache = this.state.cache,
    queue = this.state.queue,
  }: Partial<Pick<SessionState, "cache" | "queue">>): void {
    if (!cache) return this.store.setState({ queue });
    const today = estimateToday(cache, this.device.now());
    this.store.setState({ cache, today, ...replay(cache.records, queue, this.whoAndWhen(today)) });
  }

  /** Offline, nothing else tells the app that a new day has begun. */
  followTheClock(): void {
    const { cache, today } = this.state;
    if (cache && estimateToday(cache, this.device.now()) !== today) this.show({});
  }

  /** Every answer says whether the server can be reached, is of this release, and still accepts the token. */
  noteAnswer(answer: Answer<unknown>): void {
    const online = answer.ok || answer.status !== 0;
    if (online !== this.state.online) this.store.setState({ online });
    if (answer.ok) return;
    const [{ code }] = answer.refusals;
    if (!online) this.store.setState({ maySend: false });
    if (code === "app_outdated" || code === "server_outdated")
      this.store.setState({ obstacle: code, maySend: false });
    if (code === "unauthenticated" || code === "deleted") this.emit({ type: "revoked", code });
  }
}
