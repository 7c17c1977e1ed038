import {
  type CheckedInput,
  checkCommandInput,
  type CommandInput,
  type CommandName,
  commandNamed,
} from "@pocket/rules";
import type { AxiosRequestConfig } from "axios";
import type { StoreApi } from "zustand/vanilla";

import type { Answer } from "../api.ts";
import { DONE, type Outcome } from "../outcome.ts";
import { Outbox } from "../queue/outbox.ts";
import { asSent } from "../queue/queued-command.ts";
import { Sender } from "../queue/sender.ts";
import { History } from "./history.ts";
import { CacheKeeper } from "./keeper.ts";
import { Rewind } from "./rewind.ts";
import type { SessionContext, SessionState } from "./state.ts";
import { Syncer } from "./syncer.ts";

/** Of the storage budget, this much holds acknowledged commands, and the rest the cache. */
const ACKNOWLEDGED_SHARE = 0.3;

/** One signed-in member on this device: their cache, their queue, and the traffic that keeps both current. */
export class Session {
  readonly memberId: string;
  readonly store: StoreApi<SessionState>;
  readonly outbox: Outbox;
  readonly history: History;
  readonly rewind: Rewind;
  private readonly context: SessionContext;
  private readonly keeper: CacheKeeper;
  private readonly sender: Sender;
  private readonly syncer: Syncer;
  private readonly life = new AbortController();

  private constructor(context: SessionContext, budgetBytes: number) {
    this.context = context;
    this.memberId = context.memberId;
    this.store = context.store;
    this.outbox = new Outbox(context, () => this.keeper.clear());
    this.rewind = new Rewind(context, this.outbox, budgetBytes * ACKNOWLEDGED_SHARE);
    const cacheBytes = budgetBytes * (1 - ACKNOWLEDGED_SHARE);
    this.keeper = new CacheKeeper(context, this.outbox.stored, this.rewind, cacheBytes);
    this.sender = new Sender(context, this.outbox);
    this.syncer = new Syncer(context, this.outbox, this.keeper, this.rewind);
    this.history = new History(context);
  }

  /** Opens from the device's storage alone. */
  static async open(context: SessionContext, budgetBytes: number): Promise<Session> {
    const session = new Session(context, budgetBytes);
    await Promise.all([session.keeper.load(), session.rewind.load()]);
    return session;
  }

  /** Keeps syncing and sending until `close`. A child who is not at the shared tablet is `resting`, and syncs less. */
  goLive({ resting = false } = {}): void {
    const { context, outbox, sender, syncer, keeper } = this;
    const { signal } = this.life;
    const stops = [
      context.device.watchConnection(() => {
        context.followTheClock();
        syncer.restart();
        sender.hurry();
      }),
      // The sync that is waiting may never end, and only a sync lets the queue go on.
      context.store.subscribe(({ maySend }, before) => before.maySend && !maySend && syncer.restart()),
      outbox.stored.watch((id, command) => {
        if (!command) keeper.settled.delete(id);
        if (keeper.settled.has(id)) return;
        outbox.adopt(id, command);
        syncer.expectConfirmations();
      }),
      this.rewind.watch(),
    ];
    signal.addEventListener("abort", () => stops.forEach((stop) => stop()));

    context.device.storage.persist();
    void syncer.run(signal, resting);
    context.device.whenLeading(`sender.${this.memberId}`, signal, (turn) => {
      this.takeCharge();
      // `close` still has to store the cache.
      turn.addEventListener("abort", () => signal.aborted || keeper.setInCharge(false));
      return sender.run(turn, () => syncer.expectConfirmations());
    });
  }

  /** Makes this the session that stores the cache. One that is driven step by step calls it in place of `goLive`. */
  takeCharge(): void {
    this.keeper.setInCharge(true);
  }

  /** Success means that the write is safely queued, or for one that needs a connection, that it is done. */
  async submit<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<Outcome> {
    if (!commandNamed(name).needsConnection) return this.queueAll(name, [input]);
    const checked = checkCommandInput(name, input);
    if (!checked.ok) return checked;
    const command = { ...this.outbox.commandFor(name, checked.value), isUnsent: false };
    const answer = await this.context.api.sendCommand(asSent(command));
    // The family's settings come back after a restore. Purchases, sign-outs and deletions have ways of their own.
    if (answer.ok && name === "editFamily") await this.outbox.put([{ ...command, state: "sent" }]);
    return this.syncAfter(answer);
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

  /**
   * Changes, or without `change` drops, a write that has never left the device. Where there is none, or the result
   * would be refused, it does nothing and answers false: an ordinary correction is then the way.
   */
  async rewriteUnsent<Name extends CommandName>(
    name: Name,
    matches: (input: CheckedInput<Name>) => boolean,
    change?: (input: CheckedInput<Name>) => CommandInput<Name>,
  ): Promise<boolean> {
    const { queue } = this.context.state;
    const command = queue.find((each) => each.name === name && matches(each.input as CheckedInput<Name>));
    if (!command) return false;
    if (!change) return this.outbox.rewriteUnsent(command.id);
    const checked = checkCommandInput(name, change(command.input as CheckedInput<Name>));
    return checked.ok && this.outbox.rewriteUnsent(command.id, checked.value);
  }

  /** A parent's word that the server's doubted date is right. */
  async confirmDate(): Promise<Outcome> {
    return this.syncAfter(await this.context.api.confirmDate());
  }

  /** A call outside the command table, as this member. */
  async request<T>(expectedField: keyof T, config: AxiosRequestConfig): Promise<Outcome<T>> {
    const answer = await this.context.api.request<T>(expectedField, config);
    this.context.noteAnswer(answer);
    return answer;
  }

  /** Whether the cache is now up to date. */
  sync(): Promise<boolean> {
    return this.syncer.syncOnce();
  }

  /** Stores the cache now, without the usual delay. */
  save(): Promise<void> {
    return this.keeper.save();
  }

  /** Sends what is waiting and syncs, as far as the network allows. */
  async catchUp(): Promise<void> {
    const { context, sender } = this;
    const hasWaiting = context.state.queue.some(({ state }) => state === "waiting");
    if (hasWaiting && !context.state.maySend) await this.sync();
    while ((await sender.sendNext()) === "answered");
    await this.sync();
    await this.save();
  }

  /** After this nothing more is stored, so the caller can safely wipe what is. */
  async close(): Promise<void> {
    this.life.abort();
    await this.save();
    this.context.isClosed = true;
  }

  private async syncAfter(answer: Answer<unknown>): Promise<Outcome> {
    this.context.noteAnswer(answer);
    if (!answer.ok) return this.withPaywall(answer);
    await this.sync();
    return DONE;
  }

  private withPaywall(outcome: Outcome): Outcome {
    if (!outcome.ok && outcome.refusals[0].code === "subscription_expired")
      this.context.emit({ type: "subscriptionNeeded" });
    return outcome;
  }
}
