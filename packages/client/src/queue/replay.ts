import {
  applyChanges,
  canSee,
  type Change,
  type Collection,
  commandIdOf,
  type Day,
  Draft,
  type Instant,
  type RecordMaps,
  type Refusal,
  Refused,
  requireCurrency,
  runCommand,
  type Source,
  sourceOf,
} from "@pocket/rules";

import type { Outcome } from "../outcome.ts";
import { isPending, type QueuedCommand } from "./queued-command.ts";

/** What the app shows: the confirmed cache with the queue replayed over it. */
export interface View {
  records: RecordMaps;
  /** The `recordKey` of each record that a queued command changed. */
  pending: ReadonlySet<string>;
}

export interface WhoAndWhen {
  memberId: string;
  today: Day;
  now: Instant;
}

export interface Trial {
  changes: Change[];
  refusals: Refusal[];
  /** For each command, in order. */
  outcomes: Outcome<Change[]>[];
}

export function recordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

/** What the command would change, as this member would receive it, or why it would be refused. */
function previewOne(source: Source, command: QueuedCommand, whoAndWhen: WhoAndWhen): Outcome<Change[]> {
  const { memberId, today, now } = whoAndWhen;
  const { id, name, input, madeOn, currency } = command;
  const draft = new Draft(source);
  try {
    const actor = draft.require("members", memberId);
    const family = draft.require("families", actor.familyId);
    requireCurrency(family, input, currency);
    runCommand(name, input, {
      draft,
      family,
      actor,
      today,
      now,
      commandId: commandIdOf(memberId, id),
      madeOn,
    });
    const asReceived = (change: Change): Change =>
      !change.after || canSee(actor, change.collection, change.after)
        ? change
        : { ...change, after: undefined };
    return { ok: true, value: draft.changes().map(asReceived) };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusals: [error.refusal] };
    // Records or an input of another release can break a rule. That must stop neither the app nor other writes.
    console.error(`The rule of ${name} failed.`, error);
    return { ok: false, refusals: [{ code: "rule_failed" }] };
  }
}

/** What the commands would change, one after another, and why some would not. */
export function preview(
  records: RecordMaps,
  commands: readonly QueuedCommand[],
  whoAndWhen: WhoAndWhen,
): Trial {
  const draft = new Draft(sourceOf(records));
  const outcomes = commands.map((command) => {
    const outcome = previewOne(draft, command, whoAndWhen);
    if (outcome.ok) draft.absorb(outcome.value);
    return outcome;
  });
  const refusals = outcomes.flatMap((outcome) => (outcome.ok ? [] : outcome.refusals));
  return { changes: draft.changes(), refusals, outcomes };
}

export function refusalIn(outcome: Outcome<unknown> | undefined): Refusal | undefined {
  return outcome && !outcome.ok ? outcome.refusals[0] : undefined;
}

export function withPending({ records, pending }: View, changes: Change[]): View {
  const keys = changes.map(({ collection, id }) => recordKey(collection, id));
  return { records: applyChanges(records, changes), pending: new Set([...pending, ...keys]) };
}

/** A command that the records no longer allow shows nothing. It is still sent: the server decides. */
export function replay(
  records: RecordMaps,
  queue: readonly QueuedCommand[],
  whoAndWhen: WhoAndWhen,
): View & { queue: readonly QueuedCommand[] } {
  const commands = queue.filter(isPending);
  const { changes, outcomes } = preview(records, commands, whoAndWhen);
  const faulty = new Set(commands.filter((_, at) => refusalIn(outcomes[at])?.code === "rule_failed"));
  const isMarkedRight = (each: QueuedCommand): boolean => faulty.has(each) === (each.isFaulty === true);
  return {
    ...withPending({ records, pending: new Set() }, changes),
    queue: queue.every(isMarkedRight)
      ? queue
      : queue.map((each) => ({ ...each, isFaulty: faulty.has(each) })),
  };
}
