import type { Refusal } from "@pocket/rules";

import { type Answer, refusedWith } from "../api.ts";
import { Pause, retryDelayMs } from "../session/pause.ts";
import type { SessionContext } from "../session/state.ts";
import { nextBatch } from "./batch.ts";
import type { Outbox } from "./outbox.ts";
import { asSent, isIncidental, type QueuedCommand } from "./queued-command.ts";

/** "idle" when nothing waits, or no sync has yet shown that the server can be reached and is of this release. */
export type SendResult = "answered" | "idle" | "failed";

/** Statuses that say nothing about a write: no answer, signed out, and another release. */
const NOT_HEARD = [0, 401, 426];
const UNREADABLE = [413, 422];

function afterAnswer(command: QueuedCommand, answer: Answer<unknown>): Partial<QueuedCommand> {
  if (answer.ok) return { state: "sent", refusal: undefined };
  const { status } = answer;
  const [refusal] = answer.refusals;
  if (NOT_HEARD.includes(status)) return {};
  if (status === 429 || status >= 500) return { refusal, failures: (command.failures ?? 0) + 1 };
  // Like a success it goes on showing until the next sync, which brings what holds.
  if (refusal.alreadySo || isIncidental(command)) return { state: "sent", refusal };
  return { state: status === 402 ? "blocked" : "refused", refusal };
}

/** Sends the queue in its order, many commands a request, and gives each its own answer. */
export class Sender {
  private readonly context: SessionContext;
  private readonly outbox: Outbox;
  private readonly idling = new Pause();
  private readonly backoff = new Pause();
  /** Told in one note once the queue has drained. */
  private alreadySo: Refusal[] = [];

  constructor(context: SessionContext, outbox: Outbox) {
    this.context = context;
    this.outbox = outbox;
  }

  async sendNext(): Promise<SendResult> {
    const { context, outbox } = this;
    const batch = await outbox.inTurn(() => this.handOver());
    if (!batch) return "failed";
    if (batch.length === 0) return this.rest();

    const answers = await this.post(batch);
    const fields = batch
      .slice(0, answers.length)
      .map((command, at) => [command.id, afterAnswer(command, answers[at] as Answer<unknown>)] as const);
    const answered = outbox.change(new Map(fields));
    // A success need not be stored: after a restart it is repeated, which does no harm.
    const turnedDown = answered.filter(({ state, refusal }) => refusal && state !== "waiting");
    await outbox.store(turnedDown);

    for (const command of answered.filter((each) => !isIncidental(each))) {
      const { state, refusal } = command;
      if (refusal?.alreadySo) this.alreadySo.push(refusal);
      else if (refusal && state === "refused") context.emit({ type: "refused", command, refusal });
    }
    if (turnedDown.some(({ state }) => state === "blocked")) context.emit({ type: "subscriptionNeeded" });
    return fields.at(-1)?.[1].state ? "answered" : "failed";
  }

  /** Sends until `signal` aborts. `onIdle` hears when there is nothing more to send. */
  async run(signal: AbortSignal, onIdle: () => void): Promise<void> {
    const stop = this.context.store.subscribe(({ queue, maySend }, before) => {
      if (queue !== before.queue || maySend !== before.maySend) this.idling.wake();
      // The write that failed has been set aside or discarded.
      if (before.queue.some(({ failures }) => failures) && !nextBatch(queue)[0]?.failures)
        this.backoff.wake();
    });
    signal.addEventListener("abort", () => this.hurry());
    let failures = 0;
    while (!signal.aborted) {
      const result = await this.sendNext();
      if (signal.aborted) break;
      if (result === "answered") failures = 0;
      else if (result === "failed") await this.backoff.wait(retryDelayMs(++failures));
      else {
        onIdle();
        await this.idling.wait();
      }
    }
    stop();
  }

  /** Tries again at once. */
  hurry(): void {
    this.idling.wake();
    this.backoff.wake();
  }

  /** A command is stored as having left before it leaves. Nothing, if that fails. */
  private async handOver(): Promise<QueuedCommand[] | undefined> {
    const { queue, maySend } = this.context.state;
    const batch = maySend ? nextBatch(queue) : [];
    const fresh = batch.filter(({ isUnsent }) => isUnsent);
    if (!(await this.outbox.store(fresh.map((command) => ({ ...command, isUnsent: false })))))
      return undefined;
    this.outbox.change(new Map(fresh.map(({ id }) => [id, { isUnsent: false }])));
    return batch;
  }

  /** The answers of the batch's first commands. */
  private async post(batch: QueuedCommand[]): Promise<Answer<unknown>[]> {
    const { context } = this;
    const reply = await context.api.sendCommands(batch.map(asSent));
    context.noteAnswer(reply);
    if (reply.ok) {
      const answers = reply.value.answers.map((each) => (each.ok ? reply : refusedWith(each.status, each)));
      context.noteAnswer(answers.at(-1) ?? reply);
      return answers;
    }
    // A server without this route has been replaced by an older one, as the next sync will say.
    if (reply.status === 404) context.store.setState({ maySend: false });
    const isAboutTheWrite = batch.length === 1 && UNREADABLE.includes(reply.status);
    // Any other refusal of the whole request is the server's trouble, and the write is tried again.
    return [
      isAboutTheWrite || NOT_HEARD.includes(reply.status) ? reply : refusedWith(503, reply.refusals[0]),
    ];
  }

  private rest(): SendResult {
    const [refusal] = this.alreadySo;
    if (refusal) this.context.emit({ type: "alreadySo", count: this.alreadySo.length, refusal });
    this.alreadySo = [];
    return "idle";
  }
}
