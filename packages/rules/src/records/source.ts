import { type Collection, type Column, kindOf, type RecordMaps, type RecordTypes } from "./collections.ts";
import type { Condition } from "./kind.ts";

/** Conditions on a record's columns, all of which must hold. It maps directly to SQL. */
export type Where<C extends Collection> = { [Name in Column<C> | "id"]?: Condition };

/** One family's records, as a rule reads them. */
export interface Source {
  get<C extends Collection>(collection: C, id: string): RecordTypes[C] | undefined;
  find<C extends Collection>(collection: C, where: Where<C>): RecordTypes[C][];
}

function meets(value: unknown, condition: Condition): boolean {
  if (condition === null) return value === undefined;
  if (typeof condition !== "object") return value === condition;
  if (typeof value !== "string") return false;
  if ("length" in condition) return condition.includes(value);
  return (condition.from ?? value) <= value && value <= (condition.until ?? value);
}

export function matcher<C extends Collection>(
  collection: C,
  where: Where<C>,
): (record: RecordTypes[C]) => boolean {
  const { columns } = kindOf(collection);
  const conditions = Object.entries(where) as [string, Condition][];
  return (record) =>
    conditions.every(([name, condition]) =>
      meets(name === "id" ? record.id : columns[name]?.(record), condition),
    );
}

export function sourceOf(records: RecordMaps): Source {
  return {
    get: (collection, id) => records[collection].get(id),
    find: (collection, where) => [...records[collection].values()].filter(matcher(collection, where)),
  };
}
