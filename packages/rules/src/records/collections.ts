import type { Allowance } from "./allowance.ts";
import type { Absence, Chore, Occurrence } from "./chores.ts";
import type { Family, Member } from "./family.ts";
import type { Goal } from "./goals.ts";
import type { Balance, MonthTotals, Transaction } from "./ledger.ts";

export interface RecordTypes {
  families: Family;
  members: Member;
  allowances: Allowance;
  chores: Chore;
  occurrences: Occurrence;
  absences: Absence;
  transactions: Transaction;
  goals: Goal;
  totals: MonthTotals;
  balances: Balance;
}

export type Collection = keyof RecordTypes;

export const COLLECTIONS = [
  "families",
  "members",
  "allowances",
  "chores",
  "occurrences",
  "absences",
  "transactions",
  "goals",
  "totals",
  "balances",
] as const satisfies Collection[];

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
