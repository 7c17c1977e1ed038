import type { Collection, RecordMaps, RecordTypes } from "./collections.ts";

/** A value, one of several values, or a range whose ends count. */
export type Condition = string | readonly string[] | { from?: string; until?: string };

/** Conditions on a record's text fields, all of which must hold. It maps directly to SQL. */
export type Where<C extends Collection> = { [Field in keyof RecordTypes[C]]?: Condition };

/** One family's records, as a rule reads them. */
export interface Source {
  get<C extends Collection>(collection: C, id: string): RecordTypes[C] | undefined;
  find<C extends Collection>(collection: C, where: Where<C>): RecordTypes[C][];
}

function meets(value: unknown, condition: Condition): boolean {
  if (typeof value !== "string") return false;
  if (typeof condition === "string") return value === condition;
  if ("length" in condition) return condition.includes(value);
  return (condition.from ?? value) <= value && value <= (condition.until ?? value);
}

export function matcher<C extends Collection>(where: Where<C>): (record: RecordTypes[C]) => boolean {
  const conditions = Object.entries(where) as [keyof RecordTypes[C], Condition][];
  return (record) => conditions.every(([field, condition]) => meets(record[field], condition));
}

export function sourceOf(records: RecordMaps): Source {
  return {
    get: (collection, id) => records[collection].get(id),
    find: (collection, where) => [...records[collection].values()].filter(matcher(where)),
  };
}
