import * as z from "zod/mini";

import { refuseField } from "./refusal.ts";

/** Compares by content. Nothing, null and an empty text are all "none". */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (typeof a !== "object" || typeof b !== "object" || !a || !b) return (a ?? "") === (b ?? "");
  if (Array.isArray(a) && a.length !== (b as unknown[]).length) return false;
  return Object.keys({ ...a, ...b }).every((key) => isSameValue(a[key as never], b[key as never]));
}

/** The fields that a person changed, with null for a cleared one, and in `expect` what they saw in each. */
export type Edit<Fields> = {
  [Name in keyof Fields]?: Exclude<Fields[Name], undefined> | NullIfOptional<Fields[Name]>;
} & {
  expect: Record<string, unknown>;
};
type NullIfOptional<Value> = undefined extends Value ? null : never;

/** What an editor sends. */
export function editBetween<Fields extends object>(seen: Fields, wanted: Fields): Edit<Fields> {
  const names = (Object.keys({ ...seen, ...wanted }) as (keyof Fields)[]).filter(
    (name) => !isSameValue(seen[name], wanted[name]),
  );
  const valuesIn = (fields: Fields): object =>
    Object.fromEntries(names.map((name) => [name, fields[name] ?? null]));
  return { ...valuesIn(wanted), expect: valuesIn(seen) } as Edit<Fields>;
}

/** The `expect` of an edit's input. */
export const expected = z.optional(z.record(z.string(), z.unknown()));

/**
 * Refuses an edit of a field that someone else has changed since its sender saw it, unless both want the same.
 * `current` holds the fields as an editor shows them, without what the server did by itself.
 */
export function requireUnchanged(
  { expect, ...wanted }: { expect?: Record<string, unknown> | null },
  current: object,
  by: string | undefined,
): void {
  for (const name in expect) {
    const now: unknown = current[name as never];
    const isWanted = wanted[name as never] !== undefined && isSameValue(wanted[name as never], now);
    if (!isWanted && !isSameValue(expect[name], now)) refuseField(name, "stale", { by });
  }
}
