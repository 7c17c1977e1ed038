import { type CheckedInput, type CommandName, LIMITS, oneAtATime } from "@pocket/rules";

import { DONE, failure, type Outcome } from "../outcome.ts";
import { Pause, retryDelayMs } from "../session/pause.ts";
import type { SessionContext } from "../session/state.ts";
import { type FormNote, isPending, type QueuedCommand } from "./queued-command.ts";
import { preview, withPending } from "./replay.ts";
import { StoredQueue } from "./stored-queue.ts";

export type SendResult = "answered" | "empty" | "failed";

function isTooLarge(input: object): boolean {
  return new TextEncoder().encode(JSON.stringify(input)).length > LIMITS.requestBytes;
}

/** The write queue: a command is checked, stored, shown as pending, and sent in its turn. */
export class Outbox {
  readonly stored: StoredQueue;
  private readonly context: SessionContext;
  private readonly makeRoom: () => Promise<void>;
  private readonly inTurn = oneAtATime();
  private readonly pause = new Pause();

  constructor(context: SessionContext, makeRoom: () => Promise<void>) {
    this.context = context;
    this.makeRoom = makeRoom;
    this.stored = new StoredQueue(context.device.storage, context.memberId);
  }

  /** Queues all or none, and shows them in one step. In turn, so that a second tap is checked against the first one's result. */
  enqueue(name: CommandName, inputs: CheckedInput<CommandName>[]): Promise<Outcome> {
    return this.inTurn(async () => {
      const { context } = this;
      if (inputs.some(isTooLarge)) return failure({ code: "too_large" });
      context.followTheClock();
      const { records, today, queue } = context.state;
      const first = Math.max(context.device.now(), (queue.at(-1)?.order ?? 0) + 1);
      const commands = inputs.map((input, at): QueuedCommand => ({
        id: context.device.randomUuid(),
        name,
        input,
        madeOn: today,
        order: first + at,
        state: "waiting",
      }));
      const { changes, refusals } = preview(records, commands, context.vantage());
      // What this device does not hold, the server may.
      const refusal = refusals.find(({ code }) => code !== "not_found");
      if (refusal) return failure(refusal);
      if (!(await this.store(commands))) {
        await this.stored.remove(commands.map(({ id }) => id));
        return failure({ code: "storage_full" });
      }

      const longer = [...context.state.queue, ...commands];
      const isPreviewCurrent = context.state.records === records;
      if (isPreviewCurrent) context.store.setState({ queue: longer, ...withPending(context.state, changes) });
      else context.show({ queue: longer });
      this.wake();
      return DONE;
    });
  }

  async sendNext(): Promise<SendResult> {
    const { context } = this;
    const command = context.state.queue.find(({ state }) => state === "waiting");
    if (!command) return "empty";
    const answer = await context.api.sendCommand(command);
    context.heed(answer);
    if (answer.ok) {
      this.change(command.id, { state: "sent", refusal: undefined });
      return "answered";
    }
    const { status } = answer;
    const [refusal] = answer.refusals;
    if (status === 0 || status === 401) return "failed";
    if (status === 429 || status >= 500) {
      this.change(command.id, { refusal, failures: (command.failures ?? 0) + 1 });
      return "failed";
    }
    await this.changeForGood(command.id, { state: status === 402 ? "blocked" : "refused", refusal });
    context.emit(status === 402 ? { type: "subscriptionNeeded" } : { type: "refused", command, refusal });
    return "answered";
  }

  /** Sends until `signal` aborts. `onDrained` hears when nothing more is waiting. */
  async run(signal: AbortSignal, onDrained: () => void): Promise<void> {
    let failures = 0;
    while (!signal.aborted) {
      const result = await this.sendNext();
      failures = result === "failed" ? failures + 1 : 0;
      if (result === "empty") onDrained();
      if (result !== "answered") await this.pause.wait(failures > 0 ? retryDelayMs(failures) : undefined);
    }
  }

  wake(): void {
    this.pause.wake();
  }

  /** Stores with these writes the form that made them. */
  async noteForm(ids: readonly string[], form: FormNote): Promise<void> {
    for (const id of ids) await this.changeForGood(id, { form });
  }

  /** Lets the commands behind one that keeps failing go first. */
  setAside(id: string): Promise<void> {
    return this.changeForGood(id, { state: "setAside" });
  }

  retry(id: string): Promise<void> {
    return this.changeForGood(id, { state: "waiting", refusal: undefined, failures: 0 });
  }

  async discard(id: string): Promise<void> {
    await this.stored.remove([id]);
    this.context.show({ queue: this.context.state.queue.filter((command) => command.id !== id) });
  }

  /** Commands that waited for a subscription go on in their old order. */
  unblock(): void {
    const { queue } = this.context.state;
    if (!queue.some(({ state }) => state === "blocked")) return;
    this.context.show({
      queue: queue.map((each) =>
        each.state === "blocked" ? { ...each, state: "waiting", refusal: undefined } : each,
      ),
    });
    this.wake();
  }

  /** Takes over what another tab did to the stored queue. */
  adopt(id: string, command?: QueuedCommand): void {
    const { queue } = this.context.state;
    const others = queue.filter((each) => each.id !== id);
    const own = queue.find((each) => each.id === id);
    // A pending command that the other tab has seen confirmed stays until this tab's cache holds it too.
    const next = command ?? (own && isPending(own) ? { ...own, state: "sent" as const } : undefined);
    this.context.show({ queue: next ? [...others, next].sort((a, b) => a.order - b.order) : others });
    this.wake();
  }

  private store(commands: QueuedCommand[]): Promise<boolean> {
    const save = async (): Promise<void> => {
      for (const command of commands) await this.stored.save(command);
    };
    // The cache can be fetched again, and a write cannot.
    return save()
      .catch(() => this.makeRoom().then(save))
      .then(
        () => true,
        () => false,
      );
  }

  /** Does nothing to a command that sync has already taken out of the queue. */
  private change(id: string, fields: Partial<QueuedCommand>): QueuedCommand | undefined {
    const { context } = this;
    const current = context.state.queue.find((command) => command.id === id);
    if (!current) return undefined;
    const changed = { ...current, ...fields };
    const queue = context.state.queue.map((command) => (command === current ? changed : command));
    if (isPending(changed) === isPending(current)) context.store.setState({ queue });
    else context.show({ queue });
    return changed;
  }

  private async changeForGood(id: string, fields: Partial<QueuedCommand>): Promise<void> {
    const changed = this.change(id, fields);
    if (changed) await this.store([changed]);
    this.wake();
  }
}
