import { type CheckedInput, type CommandName, LIMITS, oneAtATime, type Refusal } from "@pocket/rules";

import { DONE, failure, type Outcome } from "../outcome.ts";
import type { SessionContext } from "../session/state.ts";
import { bytesOf } from "./batch.ts";
import { asSent, type FormNote, inOrder, isPending, type QueuedCommand } from "./queued-command.ts";
import { preview, refusalIn, withPending } from "./replay.ts";
import { StoredQueue } from "./stored-queue.ts";
import { subjectsOf } from "./subjects.ts";

type Fields = Partial<QueuedCommand>;

/** A record that this device does not hold, the server may. */
function isBeyondTheCache({ code, field }: Refusal): boolean {
  return code === "not_found" && !field;
}

function isTooLarge(command: QueuedCommand): boolean {
  return bytesOf({ commands: [asSent(command)] }) > LIMITS.requestBytes;
}

/** The write queue: a command is checked, stored and shown as pending, until the sender has had it answered. */
export class Outbox {
  readonly stored: StoredQueue;
  /** So that a second tap is checked against the first one's result, and no write changes while it leaves. */
  readonly inTurn = oneAtATime();
  private readonly context: SessionContext;
  private readonly makeRoom: () => Promise<void>;

  constructor(context: SessionContext, makeRoom: () => Promise<void>) {
    this.context = context;
    this.makeRoom = makeRoom;
    this.stored = new StoredQueue(context.storage, context.memberId);
  }

  /** A new command as it would be queued now. */
  commandFor(name: CommandName, input: CheckedInput<CommandName>): QueuedCommand {
    const { state, device, family } = this.context;
    return {
      id: device.randomUuid(),
      name,
      input,
      madeOn: state.today,
      currency: family?.currency,
      order: Math.max(device.now(), (state.queue.at(-1)?.order ?? 0) + 1),
      state: "waiting",
      isUnsent: true,
    };
  }

  /** Queues all or none, and shows them in one step. Those whose outcome already holds are left out. */
  enqueue(name: CommandName, inputs: CheckedInput<CommandName>[]): Promise<Outcome> {
    return this.inTurn(async () => {
      const { context } = this;
      context.followTheClock();
      const { records } = context.state;
      const wanted = inputs.map((input) => this.commandFor(name, input));
      if (wanted.some(isTooLarge)) return failure({ code: "too_large" });
      const { changes, refusals, outcomes } = preview(records, wanted, context.whoAndWhen());
      const refusal = refusals.find((each) => !each.alreadySo && !isBeyondTheCache(each));
      if (refusal) return failure(refusal);
      const needless = refusals.filter(({ alreadySo }) => alreadySo);
      if (needless[0] && needless.length === wanted.length) return failure(needless[0]);

      const commands = wanted.flatMap((command, at) => {
        const outcome = outcomes[at];
        if (refusalIn(outcome)?.alreadySo) return [];
        const subjects = subjectsOf(command.input, outcome?.ok ? outcome.value : [], records);
        return { ...command, order: (wanted[0] ?? command).order + at, subjects };
      });
      if (!(await this.store(commands))) {
        await this.stored.remove(commands.map(({ id }) => id));
        return failure({ code: "storage_full" });
      }
      const longer = [...context.state.queue, ...commands];
      const isPreviewCurrent = context.state.records === records;
      if (isPreviewCurrent) context.store.setState({ queue: longer, ...withPending(context.state, changes) });
      else context.show({ queue: longer });
      if (needless[0]) context.emit({ type: "alreadySo", count: needless.length, refusal: needless[0] });
      return DONE;
    });
  }

  /**
   * Gives a write that has never left the device another input, or drops it if there is none. It changes nothing,
   * and says so, if that or a later write would then be refused.
   */
  rewriteUnsent(id: string, input?: CheckedInput<CommandName>): Promise<boolean> {
    return this.inTurn(async () => {
      const { context } = this;
      const { cache, queue } = context.state;
      const command = queue.find((each) => each.id === id);
      if (!cache || !command?.isUnsent || command.state !== "waiting") return false;
      const rewritten = input ? [{ ...command, input, form: undefined }] : [];
      const refusedOf = (commands: QueuedCommand[]): string[] => {
        const { outcomes } = preview(cache.records, commands, context.whoAndWhen());
        return commands.filter((_, at) => refusalIn(outcomes[at])).map((each) => each.id);
      };
      const before = queue.filter(isPending);
      const refusedBefore = refusedOf(before);
      const refusedAfter = refusedOf(before.flatMap((each) => (each === command ? rewritten : each)));
      if (refusedAfter.some((each) => each === id || !refusedBefore.includes(each))) return false;
      if (!input) return this.discard(id).then(() => true);
      return !rewritten.some(isTooLarge) && this.put(rewritten);
    });
  }

  /** Stores with these writes the form that made them. */
  async noteForm(ids: readonly string[], form: FormNote): Promise<void> {
    await this.inTurn(() => this.changeAndStore(ids, { form }));
  }

  /** Lets the commands behind one that keeps failing go first. */
  async setAside(id: string): Promise<void> {
    await this.changeAndStore([id], { state: "setAside" });
  }

  async retry(id: string): Promise<void> {
    await this.changeAndStore([id], { state: "waiting", refusal: undefined, failures: 0 });
  }

  async discard(...ids: string[]): Promise<void> {
    await this.stored.remove(ids);
    this.context.show({ queue: this.context.state.queue.filter(({ id }) => !ids.includes(id)) });
  }

  /** Commands that waited for a subscription go on in their old order. */
  unblock(): void {
    const blocked = this.context.state.queue.filter(({ state }) => state === "blocked");
    this.change(new Map(blocked.map(({ id }) => [id, { state: "waiting", refusal: undefined }])));
  }

  /** Takes over what another tab did to the stored queue. */
  adopt(id: string, command?: QueuedCommand): void {
    const own = this.context.state.queue.find((each) => each.id === id);
    // One that the other tab has seen confirmed stays until this tab's cache holds it too.
    const isOnItsWay = own && isPending(own) && !own.isUnsent;
    const next = command ?? (isOnItsWay ? { ...own, state: "sent" as const } : undefined);
    this.show(next ? [next] : [], [id]);
  }

  /** Stores and shows commands, in place of those with their ids. Whether there was room. */
  async put(commands: QueuedCommand[]): Promise<boolean> {
    const isStored = await this.store(commands);
    const ids = commands.map(({ id }) => id);
    if (isStored) this.show(commands, ids);
    return isStored;
  }

  /** In memory alone. It does nothing to a command that sync has already taken out of the queue. */
  change(fieldsById: ReadonlyMap<string, Fields>): QueuedCommand[] {
    if (fieldsById.size === 0) return [];
    const { context } = this;
    const before = context.state.queue;
    const queue = before.map((each) =>
      fieldsById.has(each.id) ? { ...each, ...fieldsById.get(each.id) } : each,
    );
    if (queue.every((each, at) => isPending(each) === isPending(before[at] ?? each)))
      context.store.setState({ queue });
    else context.show({ queue });
    return queue.filter(({ id }) => fieldsById.has(id));
  }

  private changeAndStore(ids: readonly string[], fields: Fields): Promise<boolean> {
    return this.store(this.change(new Map(ids.map((id) => [id, fields]))));
  }

  /** Whether there was room. */
  store(commands: readonly QueuedCommand[]): Promise<boolean> {
    const save = (): Promise<void> => this.stored.save(commands);
    // The cache can be fetched again, and a write cannot.
    return save()
      .catch(() => this.makeRoom().then(save))
      .then(
        () => true,
        () => false,
      );
  }

  private show(commands: QueuedCommand[], inPlaceOf: string[]): void {
    const others = this.context.state.queue.filter(({ id }) => !inPlaceOf.includes(id));
    this.context.show({ queue: [...others, ...commands].sort(inOrder) });
  }
}
