import { ALLOWANCE_KINDS } from "./allowance.ts";
import { CHORE_KINDS } from "./chores.ts";
import { FAMILY_KINDS } from "./family.ts";
import { GOAL_KINDS } from "./goals.ts";
import type { RecordKind } from "./kind.ts";
import { LEDGER_KINDS } from "./ledger.ts";
import { NEWS_KINDS } from "./news.ts";

/** Every kind of record. Visibility, queries, snapshots, a device's storage and deletion all derive from it. */
const RECORD_KINDS = {
  ...FAMILY_KINDS,
  ...ALLOWANCE_KINDS,
  ...CHORE_KINDS,
  ...GOAL_KINDS,
  ...LEDGER_KINDS,
  ...NEWS_KINDS,
};

type Kinds = typeof RECORD_KINDS;

export type Collection = keyof Kinds;
export type RecordTypes = { [C in Collection]: Parameters<Kinds[C]["audience"]>[0] };
export type Column<C extends Collection> = keyof Kinds[C]["columns"];

export const COLLECTIONS = Object.keys(RECORD_KINDS) as Collection[];

export function kindOf<C extends Collection>(collection: C): RecordKind<RecordTypes[C]> {
  return RECORD_KINDS[collection] as RecordKind<never> as RecordKind<RecordTypes[C]>;
}

export type RecordLists = { [C in Collection]: RecordTypes[C][] };
export type RecordMaps = { [C in Collection]: ReadonlyMap<string, RecordTypes[C]> };

/** A new record has no `before`, and a removed one has no `after`. */
export type Change<C extends Collection = Collection> = {
  [K in C]: { collection: K; id: string; before?: RecordTypes[K]; after?: RecordTypes[K] };
}[C];

export function emptyLists(): RecordLists {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, []])) as unknown as RecordLists;
}

export function emptyMaps(): RecordMaps {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, new Map()]),
  ) as unknown as RecordMaps;
}

/** Collections that no change touches keep their identity, so that what shows them need not render again. */
export function applyChanges(records: RecordMaps, changes: Iterable<Change>): RecordMaps {
  const copies: Partial<Record<Collection, Map<string, unknown>>> = {};
  for (const { collection, id, after } of changes) {
    const copy = (copies[collection] ??= new Map<string, unknown>(records[collection]));
    if (after) copy.set(id, after);
    else copy.delete(id);
  }
  return { ...records, ...copies } as RecordMaps;
}
