import { type EntryValues, type Line, lineOf, placeOf, type Transaction } from "../records/ledger.ts";
import type { Source } from "../records/source.ts";
import { isGoalMove, sumMinor } from "./fold.ts";

/** One thing that happened, however many rows it takes. */
export interface Entry {
  /** The row that names the entry: its id, date and note are the entry's. */
  lead: Transaction;
  /** The lead and its parts: an advance, money to or from goals, and what a count absorbed later. */
  rows: Transaction[];
  line: Line;
  /** Signed: the whole price, payout or difference. */
  amountMinor: number;
  /** The part of a price that a parent lent. */
  advanceMinor: number;
  /** The row that undid the lead. With `replacedBy`, a correction took the entry's place. */
  reversal?: Transaction;
}

export type Position = Pick<Transaction, "date" | "seq" | "place">;

/** An entry's rows stay together, and a correction keeps the place. */
export function newestFirst(a: Position, b: Position): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return placeOf(b) - placeOf(a) || b.seq - a.seq;
}

/** The id of the row that leads this one, if it is a part of an entry. */
export function leadIdOf(row: Pick<Transaction, "type" | "kind" | "linkedId">): string | undefined {
  return isGoalMove(row) || row.kind === "advance" || row.kind === "count" ? row.linkedId : undefined;
}

/** What was recorded after a count that already held it goes just below that count. */
function inOrderOfEvents(leads: readonly Transaction[]): Transaction[] {
  const counts = leads.filter(({ kind }) => kind === "count");
  const positionOf = (lead: Transaction): Position => {
    if (!lead.counted) return lead;
    const sameDay = counts.filter(({ date }) => date === lead.date);
    return { ...lead, place: Math.min(placeOf(lead), ...sameDay.map((count) => placeOf(count) - 0.5)) };
  };
  return [...leads].sort((a, b) => newestFirst(positionOf(a), positionOf(b)));
}

/** The one fold from rows to entries, newest first. */
export function foldEntries(all: Iterable<Transaction>): Entry[] {
  const leads: Transaction[] = [];
  const parts = new Map<string, Transaction[]>();
  const reversals = new Map<string, Transaction>();
  for (const row of all) {
    const leadId = leadIdOf(row);
    if (row.reversesId) reversals.set(row.reversesId, row);
    else if (leadId) parts.set(leadId, [...(parts.get(leadId) ?? []), row]);
    else leads.push(row);
  }
  return inOrderOfEvents(leads).map((lead) => {
    const rows = [lead, ...(parts.get(lead.id) ?? []).sort((a, b) => a.seq - b.seq)];
    const line = lineOf(lead);
    return {
      lead,
      rows,
      line,
      amountMinor: sumMinor(rows.filter((row) => lineOf(row) === line)),
      advanceMinor: Math.abs(sumMinor(rows.filter(({ kind }) => kind === "advance"))),
      reversal: reversals.get(lead.id),
    };
  });
}

/** The entry that a row is a part of. A reversal is in none. */
export function entryOf(source: Source, row: Transaction): Entry | undefined {
  const { id, childId, date } = row;
  // In a cache that 1.0.0 stored, linked rows share only their date.
  const place = row.linkedId && !row.place ? {} : { place: placeOf(row) };
  return foldEntries(source.find("transactions", { childId, date, ...place })).find(({ rows }) =>
    rows.some((each) => each.id === id),
  );
}

/** The entry that stands for this one after all its corrections, as far as the source holds them. */
export function latestOf(source: Source, entry: Entry): Entry {
  const lead = entry.reversal?.replacedBy && source.get("transactions", entry.reversal.replacedBy);
  const next = lead && entryOf(source, lead);
  return next ? latestOf(source, next) : entry;
}

export function goalPartsOf({ rows }: Entry): Transaction[] {
  return rows.slice(1).filter(isGoalMove);
}

export function valuesOf({ lead, amountMinor }: Entry): EntryValues {
  const { date, category, note, countedMinor } = lead;
  return { amountMinor, date, category, note, totalMinor: countedMinor };
}
