import * as z from "zod/mini";

import { month, text } from "../core/fields.ts";
import { LIMITS } from "../core/limits.ts";
import {
  CATEGORIES,
  ENTRY_TYPES,
  type Line,
  lineOf,
  placeOf,
  searchForm,
  type Transaction,
} from "../records/ledger.ts";
import { type Day, monthOf } from "../time/days.ts";
import { type Entry, foldEntries, type Position } from "./entry.ts";
import { sumMinor } from "./fold.ts";
import { ALL_LINES, LINES } from "./lines.ts";

/** A page cursor. It names an entry's place in the order, so rows that are added meanwhile shift nothing. */
export function ledgerCursor(row: Position): string {
  return `${row.date}_${placeOf(row)}`;
}

/** Just below the rows of the entry that the cursor names. */
export function cursorPosition(cursor: string): Required<Position> {
  return { date: cursor.slice(0, 10), place: Number(cursor.slice(11)), seq: 0 };
}

/** At most `count` of the rows, which are given newest first, and never half an entry. */
export function wholeEntryRows(rows: readonly Transaction[], count: number): Transaction[] {
  const firstLeftOut = rows[count] && ledgerCursor(rows[count]);
  return rows.slice(0, count).filter((row) => ledgerCursor(row) !== firstLeftOut);
}

export const ledgerQuery = z.object({
  before: z.optional(z.string().check(z.regex(/^\d{4}-\d\d-\d\d_\d{1,9}$/))),
  search: z.optional(text(LIMITS.noteLength)),
  type: z.optional(z.enum(ENTRY_TYPES)),
  category: z.optional(z.enum(CATEGORIES)),
  line: z.optional(z.enum(ALL_LINES)),
  month: z.optional(month),
});

export type LedgerFilter = Omit<z.output<typeof ledgerQuery>, "before">;

/** The lines that a filter asks for, unless it takes them all. */
export function linesOf({ type, category, line }: LedgerFilter): Line[] | undefined {
  if (!type && !category && !line) return undefined;
  return ALL_LINES.filter(
    (each) =>
      LINES[each].type === (type ?? LINES[each].type) &&
      each === (category ?? each) &&
      each === (line ?? each),
  );
}

export interface ListedEntry extends Entry {
  /** The entry's amount, or under a filter its share of the lines asked for, such as what a payout saved. */
  shownMinor: number;
  /** What it adds to its day. Nothing if it is undone, or a goal move that no filter asked for. */
  dayShareMinor: number;
  balanceAfterMinor?: number;
}

/**
 * The entries that the list shows: a correction stands for what it replaced. `isFound` does the filter's search.
 * Pass `availableMinor` when the rows run from the child's newest without a gap.
 */
export function listEntries(
  rows: Iterable<Transaction>,
  {
    availableMinor,
    isFound,
    ...filter
  }: LedgerFilter & { availableMinor?: number; isFound?(entry: Entry): boolean } = {},
): ListedEntry[] {
  const lines = linesOf(filter);
  const listed: ListedEntry[] = [];
  let balanceMinor = availableMinor;
  for (const entry of foldEntries(rows)) {
    const balanceAfterMinor = entry.reversal ? undefined : balanceMinor;
    if (balanceAfterMinor !== undefined) balanceMinor = balanceAfterMinor - sumMinor(entry.rows);
    const asked = lines && entry.rows.filter((row) => lines.includes(lineOf(row)));
    if (entry.reversal?.replacedBy || asked?.length === 0) continue;
    if ((filter.month && monthOf(entry.lead.date) !== filter.month) || isFound?.(entry) === false) continue;
    const shownMinor = asked ? sumMinor(asked) : entry.amountMinor;
    const isMove = !asked && (entry.line === "toGoal" || entry.line === "fromGoal");
    const dayShareMinor = entry.reversal || isMove ? 0 : shownMinor;
    listed.push({ ...entry, shownMinor, dayShareMinor, balanceAfterMinor });
  }
  return listed;
}

/** Entries that are listed newest first, day by day. */
export function entriesByDay(
  entries: readonly ListedEntry[],
): { date: Day; totalMinor: number; entries: ListedEntry[] }[] {
  const days: ReturnType<typeof entriesByDay> = [];
  for (const entry of entries) {
    const { date } = entry.lead;
    if (days.at(-1)?.date !== date) days.push({ date, totalMinor: 0, entries: [] });
    const day = days.at(-1) as (typeof days)[number];
    day.entries.push(entry);
    day.totalMinor += entry.dayShareMinor;
  }
  return days;
}

const RECENT_OFFERED = 5;
const LONGEST_RECENT_NOTE = 30;

/** The newest different spends or deposits that a person typed, to be entered again. */
export function recentEntries(rows: Iterable<Transaction>, type: "spend" | "deposit"): Entry[] {
  const byName = new Map<string, Entry>();
  for (const entry of listEntries(rows, { type })) {
    const { note = "", regularId, goalId } = entry.lead;
    const name = `${entry.line}/${searchForm(note)}`;
    const isTyped = !entry.reversal && !regularId && !goalId && note.length <= LONGEST_RECENT_NOTE;
    if (isTyped && !byName.has(name)) byName.set(name, entry);
  }
  return [...byName.values()].slice(0, RECENT_OFFERED);
}
