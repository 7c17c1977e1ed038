import { checkCommandInput, type CommandInput, type CommandName, commandNamed } from "@pocket/rules";
import type { AxiosRequestConfig } from "axios";
import type { StoreApi } from "zustand/vanilla";

import { DONE, type Outcome } from "../outcome.ts";
import { Outbox } from "../queue/outbox.ts";
import { History } from "./history.ts";
import { CacheKeeper } from "./keeper.ts";
import type { SessionContext, SessionState } from "./state.ts";
import { Syncer } from "./syncer.ts";

/** One signed-in member on this device: their cache, their queue, and the traffic that keeps both current. */
export class Session {
  readonly memberId: string;
  readonly store: StoreApi<SessionState>;
  readonly outbox: Outbox;
  readonly history: History;
  private readonly context: SessionContext;
  private readonly keeper: CacheKeeper;
  private readonly syncer: Syncer;
  private readonly life = new AbortController();

  private constructor(context: SessionContext, cacheBudgetBytes: number) {
    this.context = context;
    this.memberId = context.memberId;
    this.store = context.store;
    this.keeper = new CacheKeeper(context, cacheBudgetBytes);
    this.outbox = new Outbox(context, () => this.keeper.clear());
    this.syncer = new Syncer(context, this.outbox, this.keeper);
    this.history = new History(context);
  }

  /** Opens from the device's storage alone. */
  static async open(context: SessionContext, cacheBudgetBytes: number): Promise<Session> {
    const session = new Session(context, cacheBudgetBytes);
    const { keeper, outbox } = session;
    const [cache, queue] = await Promise.all([keeper.load(), outbox.stored.load()]);
    context.show({ cache, queue: queue.filter(({ id }) => !keeper.settled.has(id)) });
    return session;
  }

  /** Keeps syncing and sending until `close`. */
  goLive(): void {
    const { context, outbox, syncer, keeper } = this;
    const { signal } = this.life;
    const stops = [
      context.device.watchConnection(() => {
        syncer.restart();
        outbox.wake();
      }),
      context.store.subscribe(({ online }, before) => online && !before.online && outbox.wake()),
      outbox.stored.watch((id, command) => {
        if (keeper.settled.has(id)) return;
        outbox.adopt(id, command);
        syncer.expectConfirmations();
      }),
      () => outbox.wake(),
    ];
    signal.addEventListener("abort", () => stops.forEach((stop) => stop()));

    void syncer.run(signal);
    void context.device.exclusively(`sender.${this.memberId}`, signal, () => {
      this.takeCharge();
      return outbox.run(signal, () => syncer.expectConfirmations());
    });
  }

  /** Makes this the session that stores the cache. One that is driven step by step calls it in place of `goLive`. */
  takeCharge(): void {
    this.keeper.isInCharge = true;
  }

  /** Success means that the write is safely queued, or for one that needs a connection, that it is done. */
  async submit<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<Outcome> {
    if (!commandNamed(name).needsConnection) return this.queueAll(name, [input]);
    const checked = checkCommandInput(name, input);
    if (!checked.ok) return checked;
    const { api, device, state } = this.context;
    const answer = await api.sendCommand({
      id: device.randomUuid(),
      name,
      input: checked.value,
      madeOn: state.today,
    });
    this.context.heed(answer);
    if (!answer.ok) return this.withPaywall(answer);
    await this.sync();
    return DONE;
  }

  /** Queues one write for each input, or none if any is refused. */
  async queueAll<Name extends CommandName>(name: Name, inputs: CommandInput<Name>[]): Promise<Outcome> {
    const values = [];
    for (const input of inputs) {
      const checked = checkCommandInput(name, input);
      if (!checked.ok) return checked;
      values.push(checked.value);
    }
    return this.withPaywall(await this.outbox.enqueue(name, values));
  }

  /** A call outside the command table, as this member. */
  async request<T>(proof: keyof T, config: AxiosRequestConfig): Promise<Outcome<T>> {
    const answer = await this.context.api.request<T>(proof, config);
    this.context.heed(answer);
    return answer;
  }

  /** Whether the server answered. */
  sync(): Promise<boolean> {
    return this.syncer.syncOnce();
  }

  /** Stores the cache now, without the usual delay. */
  save(): Promise<void> {
    return this.keeper.save(this.outbox.stored);
  }

  /** Sends what is waiting and syncs once, as far as the network allows. */
  async catchUp(): Promise<void> {
    while ((await this.outbox.sendNext()) === "answered");
    await this.sync();
    await this.save();
  }

  /** After this nothing more is stored, so the caller can safely wipe what is. */
  async close(): Promise<void> {
    this.life.abort();
    await this.save();
    this.keeper.isInCharge = false;
    await this.save();
  }

  private withPaywall(outcome: Outcome): Outcome {
    if (!outcome.ok && outcome.refusals[0].code === "subscription_expired")
      this.context.emit({ type: "subscriptionNeeded" });
    return outcome;
  }
}
