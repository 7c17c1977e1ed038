import {
  commandNamed,
  drawJoinCode,
  KEYS_A_QUESTION,
  type MissingKeys,
  oneAtATime,
  type SyncReply,
} from "@pocket/rules";

import type { Cache } from "../cache/cache.ts";
import type { Outcome } from "../outcome.ts";
import { Acknowledged } from "../queue/acknowledged.ts";
import type { Outbox } from "../queue/outbox.ts";
import { isIncidental, type QueuedCommand } from "../queue/queued-command.ts";
import { withoutPerson } from "../queue/subjects.ts";
import { keptPrefix, parseStored } from "../storage-keys.ts";
import type { SessionContext } from "./state.ts";

/** Where this device last stood in the family's history. Unlike the cache, it survives a 401. */
interface Bookmark {
  cursor?: string;
  memberIds: readonly string[];
  deletedIds: readonly string[];
  isRewound: boolean;
}

/** What is kept of an acknowledged command. Codes and PINs are neither kept nor sent again. */
function worthKeeping(command: QueuedCommand): QueuedCommand[] {
  const { form, isFaulty, failures, refusal, ...kept } = command;
  if (refusal?.alreadySo || isIncidental(command)) return [];
  if (command.name === "addChild") return [{ ...kept, input: { ...kept.input, joinCode: "" } as never }];
  return commandNamed(command.name).needs?.includes("join code") ? [] : [kept];
}

/** A counted total was true on its day. Sent again, it would swallow whatever other devices have yet to give back. */
function isCount({ input }: QueuedCommand): boolean {
  return "totalMinor" in input && input.totalMinor !== undefined;
}

/** Keeps what a restored server may have lost, and gives it back. */
export class Rewind {
  private bookmark: Bookmark = { memberIds: [], deletedIds: [], isRewound: false };
  private readonly key: string;
  private readonly acknowledged: Acknowledged;
  private readonly inTurn = oneAtATime();
  private readonly context: SessionContext;
  private readonly outbox: Outbox;
  private readonly budgetBytes: number;

  constructor(context: SessionContext, outbox: Outbox, budgetBytes: number) {
    this.context = context;
    this.outbox = outbox;
    this.budgetBytes = budgetBytes;
    this.key = `${keptPrefix(context.memberId)}bookmark`;
    this.acknowledged = new Acknowledged(context.storage, context.memberId);
  }

  get lastCursor(): string | undefined {
    return this.bookmark.cursor;
  }

  async load(): Promise<void> {
    const [stored] = await this.context.storage.read([this.key]);
    this.show(parseStored<Bookmark>(stored) ?? this.bookmark);
  }

  /** Follows another tab. */
  watch(): () => void {
    return this.context.storage.watch((key) => key === this.key && void this.load());
  }

  /** Keeps commands that the cache holds. Whether there was room. */
  keep(commands: readonly QueuedCommand[], { cursor, today, records }: Cache): Promise<boolean> {
    return this.inTurn(async () => {
      const deletedIds = this.bookmark.deletedIds.filter((id) => !records.members.has(id));
      const kept = commands.flatMap(worthKeeping).flatMap((each) => withoutPeople(each, deletedIds) ?? []);
      const pages = await this.acknowledged.pagesFor(kept, today);
      if (!(await this.mark({ cursor, memberIds: [...records.members.keys()] }, pages))) return false;
      await this.acknowledged.prune(today, this.budgetBytes);
      return true;
    }).catch(() => false);
  }

  /** Which of this member's commands the server does not hold. */
  async missingOf(commands: readonly QueuedCommand[]): Promise<Outcome<Set<string>>> {
    const missing: string[] = [];
    for (let at = 0; at < commands.length; at += KEYS_A_QUESTION) {
      const data = { keys: commands.slice(at, at + KEYS_A_QUESTION).map(({ id }) => id) };
      const request = { method: "POST", url: "/sync/missing", data };
      const answer = await this.context.api.request<MissingKeys>("missing", request);
      this.context.noteAnswer(answer);
      if (!answer.ok) return answer;
      missing.push(...answer.value.missing);
    }
    return { ok: true, value: new Set(missing) };
  }

  /**
   * Before a snapshot replaces the cache, lists what the server has lost, or drops whom it has deleted. If that
   * fails the snapshot must wait, since it would hide what happened. `notYetKept` are the latest confirmed commands.
   */
  async prepareFor(snapshot: SyncReply, notYetKept: ReadonlyMap<string, QueuedCommand>): Promise<boolean> {
    const kept = async (): Promise<QueuedCommand[]> => {
      const all = [...(await this.acknowledged.load()), ...[...notYetKept.values()].flatMap(worthKeeping)];
      return [...new Map(all.map((command) => [command.id, command])).values()];
    };
    // The server cannot place a very old cursor, so every snapshot is checked. No tap waits for this answer.
    const missing = await this.missingOf(await this.inTurn(kept));
    if (!missing.ok) return false;
    return this.inTurn(async () => {
      const lost = (await kept()).filter(({ id }) => missing.value.has(id));
      return snapshot.rewound || missing.value.size > 0 ? this.listLost(lost) : this.dropDeleted(snapshot);
    });
  }

  /** Sends the lost commands that are still listed, in their old order and under their old keys. */
  async sendAgain(): Promise<void> {
    const { device, state } = this.context;
    const again = state.queue
      .filter((command) => command.state === "lost")
      .map((command): QueuedCommand => {
        if (command.name !== "addChild") return { ...command, state: "waiting" };
        const joinCode = drawJoinCode((count) => device.randomBytes(count));
        return { ...command, state: "waiting", input: { ...command.input, joinCode } as never };
      });
    if (await this.outbox.put(again)) await this.acknowledge();
  }

  /** The member has read that the server went back. Whoever came back with it, and was not deleted again, stays. */
  async acknowledge(): Promise<void> {
    const { records, deletedIds } = this.context.state;
    const stillDeleted = deletedIds.filter((id) => !records.members.has(id));
    await this.inTurn(() => this.mark({ isRewound: false, deletedIds: stillDeleted }));
  }

  private async listLost(lost: QueuedCommand[]): Promise<boolean> {
    // They were made before all that is queued, whatever the device's clock said.
    const first = Math.min(0, this.context.state.queue[0]?.order ?? 0) - lost.length;
    const listed = lost.map((command, at): QueuedCommand => ({
      ...command,
      order: first + at,
      wasLost: true,
      ...(isCount(command)
        ? { state: "refused", refusal: { code: "count_not_repeated" } }
        : { state: "lost" }),
    }));
    if (!(await this.outbox.put(listed))) return false;
    await this.mark({ isRewound: true, memberIds: [] });
    const lostIds = new Set(lost.map(({ id }) => id));
    await this.acknowledged.rewrite((command) => (lostIds.has(command.id) ? undefined : command));
    return true;
  }

  private async dropDeleted({ changes }: SyncReply): Promise<boolean> {
    const { cache, queue } = this.context.state;
    const known = cache ? [...cache.records.members.keys()] : this.bookmark.memberIds;
    const gone = known.filter((id) => !changes.members.some((member) => member.id === id));
    if (gone.length === 0) return true;
    await this.mark({ deletedIds: [...new Set([...this.bookmark.deletedIds, ...gone])] });
    await this.acknowledged.rewrite((command) => withoutPeople(command, gone));
    const left = queue.map((command) => withoutPeople(command, gone));
    await this.outbox.discard(...queue.filter((_, at) => !left[at]).map(({ id }) => id));
    const thinned = left.flatMap((command, at) => (command && command !== queue[at] ? command : []));
    await this.outbox.store(
      this.outbox.change(new Map(thinned.map(({ id, subjects }) => [id, { subjects }]))),
    );
    return true;
  }

  /** Whether it could be stored. */
  private mark(fields: Partial<Bookmark>, otherValues?: Record<string, string>): Promise<boolean> {
    this.show({ ...this.bookmark, ...fields });
    return this.context.storage.write({ [this.key]: JSON.stringify(this.bookmark), ...otherValues }).then(
      () => true,
      () => false,
    );
  }

  private show(bookmark: Bookmark): void {
    this.bookmark = bookmark;
    const { isRewound, deletedIds } = bookmark;
    const shown = this.context.state;
    if (isRewound !== shown.isRewound || deletedIds.length !== shown.deletedIds.length)
      this.context.store.setState({ isRewound, deletedIds });
  }
}

function withoutPeople(command: QueuedCommand, ids: readonly string[]): QueuedCommand | undefined {
  return ids.reduce<QueuedCommand | undefined>((left, id) => left && withoutPerson(left, id), command);
}
