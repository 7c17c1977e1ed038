import { oneAtATime, type SignedIn } from "@pocket/rules";
import type { AxiosAdapter } from "axios";
import { createStore, type StoreApi } from "zustand/vanilla";

import { IdleWatch } from "./account/idle-watch.ts";
import type { JoinLink } from "./account/join-link.ts";
import { countUnsent, findLeftBehind, type LeftBehind, pruneLeftBehind } from "./account/left-behind.ts";
import { OpenSessions } from "./account/open-sessions.ts";
import {
  isBehindPin,
  type Profile,
  readCredentials,
  readSetup,
  type Setup,
  wipeMember,
  withoutMember,
  writeCredentials,
  writeSetup,
} from "./account/profiles.ts";
import { readServerAddress } from "./account/server-address.ts";
import { TokenEnder } from "./account/token-ender.ts";
import { Api } from "./api.ts";
import type { Device } from "./device.ts";
import { Session } from "./session/session.ts";
import { SessionContext, type SessionEvent } from "./session/state.ts";
import { cachePrefix, removeUnder, SETUP_KEY } from "./storage-keys.ts";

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
  leftBehind: LeftBehind[];
  /** A link that was opened, until it is used or turned down. */
  link?: JoinLink;
}

/** Who is signed in on this device, and whose session is open. */
export class PocketClient {
  readonly store: StoreApi<ClientState> = createStore<ClientState>(() => ({
    isStarted: false,
    profiles: [],
    leftBehind: [],
  }));
  readonly options: ClientOptions;
  /** Locks a shared tablet. The app reports every touch to it. */
  readonly idleWatch: IdleWatch;
  private readonly tokenEnder: TokenEnder;
  private readonly sessions: OpenSessions;
  private readonly listeners = new Set<(event: SessionEvent) => void>();
  private readonly inTurn = oneAtATime();
  private setup: Setup = { profiles: [] };
  private stops: (() => void)[] = [];

  constructor(options: ClientOptions) {
    const { device } = (this.options = options);
    const lock = (): void => void this.changeSetup(() => ({ activeId: undefined }));
    this.idleWatch = new IdleWatch(() => device.now(), lock);
    this.tokenEnder = new TokenEnder(device.secrets, (token, serverUrl) => this.api(token, serverUrl));
    this.sessions = new OpenSessions(device, (...member) => this.open(...member));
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
    const { device, stepByStep } = this.options;
    const follow = (): Promise<void> =>
      this.inTurn(async () => this.follow(await readSetup(device, this.state.activeId)));
    this.stops = [
      device.storage.watch((key) => key === SETUP_KEY && void follow()),
      device.watchConnection(() => {
        this.idleWatch.look();
        void this.tokenEnder.send();
      }),
    ];
    if (!stepByStep) this.tokenEnder.start();
    await follow();
  }

  stop(): Promise<void> {
    for (const stop of this.stops) stop();
    this.tokenEnder.stop();
    return this.inTurn(async () => {
      this.idleWatch.stop();
      await this.sessions.closeAllBut([]);
    });
  }

  /** Events of the open session. */
  onEvent(listener: (event: SessionEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  api(token?: string, serverUrl = this.serverUrl ?? ""): Api {
    const { adapter, device } = this.options;
    return new Api({ serverUrl, token, adapter, now: () => device.now() });
  }

  changeSetup(change: (setup: Setup) => Partial<Setup>): Promise<void> {
    return this.inTurn(() => this.writeAndFollow({ ...this.setup, ...change(this.setup) }));
  }

  /** Puts a member on this device and opens their session. */
  admit(
    signedIn: SignedIn & Partial<Pick<Profile, "displayName" | "color">>,
    pinHash?: string,
  ): Promise<void> {
    const { token, memberId, displayName = "", color } = signedIn;
    const { device } = this.options;
    return this.inTurn(async () => {
      const earlier = await readCredentials(device, memberId);
      await writeCredentials(device, memberId, { token, pinHash });
      const setup = withoutMember(this.setup, memberId);
      const profiles = [...setup.profiles, { memberId, isChild: pinHash !== undefined, displayName, color }];
      await this.writeAndFollow({ ...setup, profiles, activeId: memberId, isLocalePicked: undefined });
      if (earlier && earlier.token !== token) void this.endToken(earlier.token);
    });
  }

  /** Takes a member off this device, and ends their token now or when the server can next be reached. */
  async signOut(memberId: string, withQueue: boolean): Promise<void> {
    const credentials = await readCredentials(this.options.device, memberId);
    await this.forget(memberId, withQueue);
    if (credentials) await this.endToken(credentials.token);
  }

  /** Takes a member off this device. */
  forget(memberId: string, withQueue: boolean): Promise<void> {
    return this.inTurn(() => this.wipe(memberId, withQueue));
  }

  private endToken(token: string): Promise<void> {
    return this.tokenEnder.end({ token, serverUrl: this.serverUrl ?? "" });
  }

  private async wipe(memberId: string, withQueue: boolean): Promise<void> {
    const { device } = this.options;
    const leavesWrites = !withQueue && (await countUnsent(device, memberId)) > 0;
    await this.sessions.close(memberId);
    await wipeMember(device, memberId, withQueue);
    await this.writeAndFollow(withoutMember(this.setup, memberId, leavesWrites));
  }

  private async writeAndFollow(setup: Setup): Promise<void> {
    // With a full storage the change still holds until the app restarts.
    await writeSetup(this.options.device, setup).catch(() => undefined);
    await this.follow(setup);
  }

  /** Makes the open session the one that the setup names. The others rest: they send, and hear when they are ended. */
  private async follow(setup: Setup): Promise<void> {
    const { device, stepByStep } = this.options;
    const { serverUrl, locale, isLocalePicked, profiles, activeId } = (this.setup = setup);
    // A lock takes the screens away before anything is stored.
    this.store.setState({
      serverUrl,
      locale,
      isLocalePicked,
      profiles,
      ...(!activeId && { session: undefined }),
    });
    const session = activeId ? await this.sessions.keep(activeId, "active") : undefined;
    if (session && session !== this.state.session) this.store.setState({ endedBy: undefined });
    this.store.setState({ isStarted: true, activeId: session?.memberId, session });
    if (session && isBehindPin(setup, activeId)) this.idleWatch.start();
    else this.idleWatch.stop();

    const resting = stepByStep
      ? []
      : profiles.map(({ memberId }) => memberId).filter((id) => id !== activeId);
    for (const closed of await this.sessions.closeAllBut([activeId, ...resting])) {
      // Another tab has wiped them, and closing has stored their cache once more.
      if (!profiles.some(({ memberId }) => memberId === closed))
        await removeUnder(device.storage, cachePrefix(closed));
    }
    for (const memberId of resting) await this.sessions.keep(memberId, "resting");
    this.store.setState({ leftBehind: await findLeftBehind(device, setup) });
  }

  private async open(memberId: string, token: string, resting: boolean): Promise<Session> {
    const { device, stepByStep } = this.options;
    const emit = (event: SessionEvent): void => {
      if (event.type === "revoked") void this.inTurn(() => this.revoke(memberId, token, event.code));
      if (!resting) for (const listener of this.listeners) listener(event);
    };
    const context = new SessionContext({ memberId, device, emit, api: this.api(token) });
    const session = await Session.open(
      context,
      device.storage.capacity / Math.max(1, this.setup.profiles.length),
    );
    session.store.subscribe(({ records, deletedIds }, before) => {
      // One who was signed out earlier has no token by which to hear of their deletion.
      for (const id of deletedIds) if (!before.deletedIds.includes(id)) void this.forget(id, true);
      const member = records.members.get(memberId);
      if (!member || member === before.records.members.get(memberId)) return;
      const { displayName, color, locale } = member;
      void this.changeSetup(({ profiles }) => ({
        ...(!resting && { locale }),
        profiles: profiles.map((each) =>
          each.memberId === memberId ? { ...each, displayName, color } : each,
        ),
      }));
    });
    // Only the server's date counts: a wrong clock would drop what a restored server still lacks.
    const today = session.store.getState().cache?.today;
    if (today) await pruneLeftBehind(device, this.setup, today);
    if (stepByStep) session.takeCharge();
    else session.goLive({ resting });
    return session;
  }

  private async revoke(memberId: string, token: string, code: "unauthenticated" | "deleted"): Promise<void> {
    const credentials = await readCredentials(this.options.device, memberId);
    // They have left or signed in anew since, so the answer is about a token that no longer matters.
    if (credentials?.token !== token)
      return this.follow(await readSetup(this.options.device, this.state.activeId));
    if (memberId === this.state.activeId || !this.state.session) this.store.setState({ endedBy: code });
    await this.wipe(memberId, code === "deleted");
  }
}
