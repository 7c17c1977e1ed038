import {
  awaitsDecision,
  type Collection,
  COLLECTIONS,
  cursorPosition,
  type Day,
  type DayRange,
  daysBetween,
  earliest,
  groupedBy,
  kindOf,
  latest,
  newestFirst,
  type Occurrence,
  plusDays,
  SNAPSHOT_LEDGER_ROWS,
  type Transaction,
  weekStart,
  wholeEntryRows,
} from "@pocket/rules";

import { type Cache, type Coverage, ledgerFloor } from "./cache.ts";

/** Records that are stored, and rewritten, together. */
export interface Chunk {
  name: string;
  collection: Collection;
  records: readonly object[];
}

/** A week of occurrences. These are what is dropped when room runs out. */
export interface WeekChunk extends Chunk {
  week: DayRange;
}

const STORED_WHOLE = COLLECTIONS.filter((collection) => kindOf(collection).chunks === "whole");

export function isAtOrAfter(row: Transaction, floor: string | null | undefined): boolean {
  return !floor || newestFirst(row, cursorPosition(floor)) <= 0;
}

function ledgerChunks({ records, coverage }: Cache): { chunks: Chunk[]; ledger: Coverage["ledger"] } {
  const ledger: Coverage["ledger"] = {};
  const chunks = [...records.balances.values()].map(({ childId, rowCount }): Chunk => {
    const held = [...records.transactions.values()]
      .filter((row) => row.childId === childId && isAtOrAfter(row, coverage.ledger[childId]))
      .sort(newestFirst);
    const rows = wholeEntryRows(held, SNAPSHOT_LEDGER_ROWS);
    ledger[childId] = ledgerFloor(rows, rowCount);
    return { name: `ledger-${childId}`, collection: "transactions", records: rows };
  });
  return { chunks, ledger };
}

function weekChunks(occurrences: readonly Occurrence[], today: Day): WeekChunk[] {
  const days = groupedBy(occurrences, ({ date }) => date);
  const weeks = groupedBy(days.values(), ([{ date }]) => weekStart(date));
  const distance = (from: Day): number => Math.abs(daysBetween(weekStart(today), from));
  return [...weeks]
    .sort(([a], [b]) => distance(a) - distance(b))
    .map(([from, daysOfWeek]) => ({
      name: `week-${from}`,
      collection: "occurrences",
      records: daysOfWeek.flat(),
      week: { from, until: plusDays(from, 6) },
    }));
}

/** What is worth storing: what the app cannot do without, and then weeks by their distance from today. */
export function chunksOf(cache: Cache): { essential: Chunk[]; weeks: WeekChunk[]; coverage: Coverage } {
  const { records, today } = cache;
  const { chunks, ledger } = ledgerChunks(cache);
  const from = latest(cache.coverage.occurrences.from, plusDays(today, -70));
  const occurrences = [...records.occurrences.values()];
  return {
    essential: [
      ...STORED_WHOLE.map((name) => ({ name, collection: name, records: [...records[name].values()] })),
      ...chunks,
      { name: "undecided", collection: "occurrences", records: occurrences.filter(awaitsDecision) },
    ],
    weeks: weekChunks(
      occurrences.filter((each) => each.date >= from && !awaitsDecision(each)),
      today,
    ),
    coverage: {
      ...cache.coverage,
      ledger,
      occurrences: { ...cache.coverage.occurrences, from },
      fetchedMonths: [],
    },
  };
}

export function withoutWeek(range: DayRange, week: DayRange, today: Day): DayRange {
  return week.until < today
    ? { ...range, from: latest(range.from, plusDays(week.until, 1)) }
    : { ...range, until: earliest(range.until, plusDays(week.from, -1)) };
}
