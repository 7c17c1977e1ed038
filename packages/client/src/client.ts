import { oneAtATime, type SignedIn } from "@pocket/rules";
import type { AxiosAdapter } from "axios";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type Profile,
  readCredentials,
  readSetup,
  type Setup,
  wipeMember,
  writeCredentials,
  writeSetup,
} from "./account/profiles.ts";
import { readServerAddress } from "./account/server-address.ts";
import { Api } from "./api.ts";
import type { Device } from "./device.ts";
import { Session } from "./session/session.ts";
import { SessionContext, type SessionEvent } from "./session/state.ts";
import { SETUP_KEY } from "./storage-keys.ts";

// Android's storage holds 6 MB and a browser's 5, and the queue must always have room.
const CACHE_BUDGET_BYTES = 3_000_000;

export interface ClientOptions {
  device: Device;
  /** Used until another is chosen. A phone has none unless its build sets one. */
  serverUrl?: string;
  /** For development on a home network. */
  allowsPlainHttp?: boolean;
  /** Stands in for the network in tests. */
  adapter?: AxiosAdapter;
  /** Nothing is sent or synced until the caller asks, which makes a test's order of events its own. */
  stepByStep?: boolean;
}

export interface ClientState extends Setup {
  isStarted: boolean;
  session?: Session;
  /** Why the server ended the last session, until the next one opens. */
  endedBy?: "unauthenticated" | "deleted";
}

/** Who is signed in on this device, and whose session is open. */
export class PocketClient {
  readonly store: StoreApi<ClientState> = createStore<ClientState>(() => ({
    isStarted: false,
    profiles: [],
  }));
  readonly options: ClientOptions;
  private readonly listeners = new Set<(event: SessionEvent) => void>();
  private readonly inTurn = oneAtATime();
  private stops: (() => void)[] = [];

  constructor(options: ClientOptions) {
    this.options = options;
  }

  get state(): ClientState {
    return this.store.getState();
  }

  get serverUrl(): string | undefined {
    const { serverUrl = "", allowsPlainHttp = false } = this.options;
    // A build's own address is held to the same rule as a typed one.
    const builtIn = readServerAddress(serverUrl, allowsPlainHttp);
    return this.state.serverUrl ?? (builtIn.ok ? builtIn.value : undefined);
  }

  /** Opens the last member's session from storage, without waiting for the network. */
  async start(): Promise<void> {
    const { device } = this.options;
    const follow = (): Promise<void> => this.inTurn(async () => this.follow(await readSetup(device)));
    this.stops = [
      device.storage.watch((key) => key === SETUP_KEY && void follow()),
      device.watchConnection(() => void this.visitRestingProfiles()),
    ];
    await follow();
    void this.visitRestingProfiles();
  }

  stop(): Promise<void> {
    for (const stop of this.stops) stop();
    return this.inTurn(async () => this.state.session?.close());
  }

  /** Events of the open session. */
  onEvent(listener: (event: SessionEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  api(token?: string, serverUrl = this.serverUrl ?? ""): Api {
    return new Api({ serverUrl, token, adapter: this.options.adapter });
  }

  changeSetup(change: (setup: Setup) => Partial<Setup>): Promise<void> {
    return this.inTurn(() => this.writeAndFollow(change));
  }

  /** Puts a member on this device and opens their session. */
  async admit({ token, memberId }: SignedIn, pinHash?: string): Promise<void> {
    const profile: Profile = { memberId, isChild: pinHash !== undefined, displayName: "" };
    await writeCredentials(this.options.device, memberId, { token, pinHash });
    await this.changeSetup(({ profiles }) => ({
      profiles: [...profiles.filter((each) => each.memberId !== memberId), profile],
      activeId: memberId,
    }));
  }

  /** Takes a member off this device. */
  forget(memberId: string, withQueue: boolean): Promise<void> {
    return this.inTurn(async () => {
      await this.writeAndFollow(({ profiles, activeId }) => ({
        profiles: profiles.filter((profile) => profile.memberId !== memberId),
        activeId: activeId === memberId ? undefined : activeId,
      }));
      await wipeMember(this.options.device, memberId, withQueue);
    });
  }

  private async writeAndFollow(change: (setup: Setup) => Partial<Setup>): Promise<void> {
    const { isStarted, session, endedBy, ...current } = this.state;
    const setup = { ...current, ...change(current) };
    // With a full storage the change still holds until the app restarts.
    await writeSetup(this.options.device, setup).catch(() => undefined);
    await this.follow(setup);
  }

  /** Makes the open session the one that the setup names. */
  private async follow(setup: Setup): Promise<void> {
    const { serverUrl, locale, profiles, activeId } = setup;
    let { session } = this.state;
    this.store.setState({ serverUrl, locale, profiles });
    if (session?.memberId !== activeId) {
      await session?.close();
      session = activeId ? await this.open(activeId) : undefined;
      if (session) this.activate(session);
    }
    this.store.setState({ isStarted: true, activeId: session?.memberId, session });
  }

  private async open(memberId: string): Promise<Session | undefined> {
    const { device } = this.options;
    const credentials = await readCredentials(device, memberId);
    if (!credentials) return undefined;
    const emit = (event: SessionEvent): void => {
      const isActive = memberId === this.state.activeId;
      if (event.type === "revoked") {
        if (isActive) this.store.setState({ endedBy: event.code });
        void this.forget(memberId, event.code === "deleted");
      }
      // Deleting a child resets everyone's sync, and their profile may rest on this tablet.
      if (event.type === "snapshot" && isActive) void this.visitRestingProfiles();
      if (isActive) for (const listener of this.listeners) listener(event);
    };
    const context = new SessionContext({ memberId, device, emit, api: this.api(credentials.token) });
    return Session.open(context, CACHE_BUDGET_BYTES / Math.max(1, this.state.profiles.length));
  }

  private activate(session: Session): void {
    const { memberId } = session;
    this.store.setState({ endedBy: undefined });
    session.store.subscribe(({ records }, before) => {
      const member = records.members.get(memberId);
      if (!member || member === before.records.members.get(memberId)) return;
      const { displayName, color, locale } = member;
      void this.changeSetup(({ profiles }) => ({
        locale,
        profiles: profiles.map((each) =>
          each.memberId === memberId ? { ...each, displayName, color } : each,
        ),
      }));
    });
    if (this.options.stepByStep) session.takeCharge();
    else session.goLive();
  }

  /** Sends what the tablet's other children left unsent, and wipes those who were signed out or deleted. */
  private async visitRestingProfiles(): Promise<void> {
    if (this.options.stepByStep) return;
    for (const { memberId } of this.state.profiles) {
      const session = memberId === this.state.activeId ? undefined : await this.open(memberId);
      // It is not in charge, so it stores no cache and tells no news. What it sends is repeated harmlessly later.
      await session?.catchUp();
    }
  }
}
