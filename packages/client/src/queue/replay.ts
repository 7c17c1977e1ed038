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
  runCommand,
  type Source,
  sourceOf,
} from "@pocket/rules";

import { isPending, type QueuedCommand } from "./queued-command.ts";

/** What the app shows: the confirmed cache with the queue replayed over it. */
export interface View {
  records: RecordMaps;
  /** The `recordKey` of each record that a queued command changed. */
  pending: ReadonlySet<string>;
}

export interface Vantage {
  memberId: string;
  today: Day;
  now: Instant;
}

export function recordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

/** What the command would change, as this member would receive it, or why it would be refused. */
function previewOne(
  source: Source,
  command: QueuedCommand,
  { memberId, today, now }: Vantage,
): Change[] | Refusal {
  const draft = new Draft(source);
  try {
    const actor = draft.require("members", memberId);
    const family = draft.require("families", actor.familyId);
    const commandId = commandIdOf(memberId, command.id);
    runCommand(command.name, command.input, {
      draft,
      family,
      actor,
      today,
      now,
      commandId,
      madeOn: command.madeOn,
    });
    return draft
      .changes()
      .map((change) =>
        !change.after || canSee(actor, change.collection, change.after)
          ? change
          : { ...change, after: undefined },
      );
  } catch (error) {
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

/** What the commands would change, one after another, and why some would not. */
export function preview(
  records: RecordMaps,
  commands: readonly QueuedCommand[],
  vantage: Vantage,
): { changes: Change[]; refusals: Refusal[] } {
  const draft = new Draft(sourceOf(records));
  const refusals: Refusal[] = [];
  for (const command of commands) {
    const outcome = previewOne(draft, command, vantage);
    if (Array.isArray(outcome)) draft.absorb(outcome);
    else refusals.push(outcome);
  }
  return { changes: draft.changes(), refusals };
}

export function withPending({ records, pending }: View, changes: Change[]): View {
  const keys = changes.map(({ collection, id }) => recordKey(collection, id));
  return { records: applyChanges(records, changes), pending: new Set([...pending, ...keys]) };
}

/** A command that the records no longer allow shows nothing. It is still sent: the server decides. */
export function replay(records: RecordMaps, queue: readonly QueuedCommand[], vantage: Vantage): View {
  const { changes } = preview(records, queue.filter(isPending), vantage);
  return withPending({ records, pending: new Set() }, changes);
}
