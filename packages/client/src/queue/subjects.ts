import { type Change, type Collection, COLLECTIONS, type RecordMaps } from "@pocket/rules";

import type { QueuedCommand } from "./queued-command.ts";
import { recordKey } from "./replay.ts";

// An edit of a daily chore changes sixty occurrences, and its words need none of them.
const MOST_CHANGED_OF_A_KIND = 2;
const NEVER_NAMED: readonly Collection[] = ["families", "balances", "totals", "news"];
const NAMED = COLLECTIONS.filter((collection) => !NEVER_NAMED.includes(collection));

/** What the fields called `id`, `…Id` and `…Ids` hold. */
function idsIn(fields: object): string[] {
  return Object.entries(fields).flatMap(([name, value]) => (/^id$|Ids?$/.test(name) ? (value ?? []) : []));
}

/** The records that a command names or changes, and those that these name, as they are before it. */
export function subjectsOf(input: object, changes: readonly Change[], records: RecordMaps): Change[] {
  const held = (collection: Collection, id: string): Change =>
    ({ collection, id, after: records[collection].get(id) }) as Change;
  const named = (fields: object = {}): Change[] =>
    idsIn(fields).flatMap((id) =>
      NAMED.filter((each) => records[each].has(id)).map((each) => held(each, id)),
    );
  const changed = NAMED.flatMap((collection) =>
    changes
      .filter((change) => change.collection === collection)
      .slice(0, MOST_CHANGED_OF_A_KIND)
      .map(({ id }) => held(collection, id)),
  );
  const direct = named(input);
  const all = [...direct, ...direct.flatMap(({ after }) => named(after)), ...changed];
  return [...new Map(all.map((each) => [recordKey(each.collection, each.id), each])).values()];
}

function isOf(personId: string, fields: object = {}): boolean {
  const { id, childId, childIds = [] } = fields as { id?: string; childId?: string; childIds?: string[] };
  const children = childIds.length > 0 ? childIds : [childId];
  return id === personId || children.every((each) => each === personId);
}

/** A write that concerns only a deleted person goes with them. Any other keeps nothing of them but the id. */
export function withoutPerson(command: QueuedCommand, personId: string): QueuedCommand | undefined {
  const { input, subjects = [] } = command;
  const target = subjects.find(({ id }) => "id" in input && id === input.id);
  if (isOf(personId, input) || isOf(personId, target?.after)) return undefined;
  const others = subjects.filter(({ after }) => !isOf(personId, after));
  return others.length < subjects.length ? { ...command, subjects: others } : command;
}
