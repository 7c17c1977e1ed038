import * as z from "zod/mini";

import { month, text } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import { type Day, monthOf } from "../time/days.ts";
import { searchForm, CATEGORIES, ENTRY_TYPES, type Transaction } from "../records/ledger.ts";

type Position = Pick<Transaction, "date" | "seq">;

export function newestFirst(a: Position, b: Position): number {
  return a.date === b.date ? b.seq - a.seq : a.date < b.date ? 1 : -1;
}

/** A page cursor. It names a place in the order, so rows that are added meanwhile shift nothing. */
export function ledgerCursor({ date, seq }: Position): string {
  return `${date}_${seq}`;
}

export function cursorPosition(cursor: string): Position {
  return { date: cursor.slice(0, 10), seq: Number(cursor.slice(11)) };
}

export const ledgerQuery = z.object({
  before: z.optional(z.string().check(z.regex(/^\d{4}-\d\d-\d\d_\d{1,9}$/))),
  search: z.optional(text(LIMITS.noteLength)),
  type: z.optional(z.enum(ENTRY_TYPES)),
  category: z.optional(z.enum(CATEGORIES)),
  month: z.optional(month),
});

export type LedgerFilter = Omit<z.output<typeof ledgerQuery>, "before">;

export function ledgerMatcher({
  search,
  type,
  category,
  month,
}: LedgerFilter): (row: Transaction) => boolean {
  const wanted = searchForm(search ?? "");
  return (row) =>
    (!type || row.type === type) &&
    (!category || row.category === category) &&
    (!month || monthOf(row.date) === month) &&
    (!wanted || searchForm(row.note ?? "").includes(wanted));
}

export interface ListedEntry {
  row: Transaction;
  /** The row that undid it. The pair is one struck-through entry. */
  reversal?: Transaction;
  balanceAfterMinor?: number;
}

/**
 * Rows as the list shows them. A reversal shares its row's date and is newer, so it always comes first.
 * Pass `availableMinor` when `rows` runs from the child's newest row without a gap.
 */
export function listEntries(rows: readonly Transaction[], availableMinor?: number): ListedEntry[] {
  const reversals = new Map<string, Transaction>();
  const entries: ListedEntry[] = [];
  let balanceAfterMinor = availableMinor;
  for (const row of [...rows].sort(newestFirst)) {
    const reversal = reversals.get(row.id);
    if (row.reversesId) reversals.set(row.reversesId, row);
    else if (reversal) entries.push({ row, reversal });
    else {
      entries.push({ row, balanceAfterMinor });
      if (balanceAfterMinor !== undefined) balanceAfterMinor -= row.amountMinor;
    }
  }
  return entries;
}

/** Entries that are listed newest first, day by day. An undone one adds nothing to its day. */
export function entriesByDay(
  entries: readonly ListedEntry[],
): { date: Day; totalMinor: number; entries: ListedEntry[] }[] {
  const days: ReturnType<typeof entriesByDay> = [];
  for (const entry of entries) {
    const { date, amountMinor } = entry.row;
    if (days.at(-1)?.date !== date) days.push({ date, totalMinor: 0, entries: [] });
    const day = days.at(-1) as (typeof days)[number];
    day.entries.push(entry);
    day.totalMinor += entry.reversal ? 0 : amountMinor;
  }
  return days;
}
