import { entryFinder, type EntryWording, formatsFor, translatorFor, wordOfANote } from "@pocket/i18n/text";
import {
  type Balance,
  canSee,
  cursorPosition,
  type Family,
  LEDGER_PAGE_ROWS,
  ledgerCursor,
  type LedgerFilter,
  type LedgerPage,
  type Line,
  linesOf,
  listEntries,
  type Member,
  type Month,
  monthRange,
  newestFirst,
  placeOf,
  refuse,
  type Transaction,
  wholeEntryRows,
} from "@pocket/rules";
import { sql } from "kysely";

import type { Tx } from "../db/tables.ts";
import { findRecords, recordsOf, requireRecord, selectRecords } from "../store/records.ts";

const ROWS_A_SEARCH_READS = 500;

/** The child whose id the path names, if the member may see their money. */
export async function requireLedgerOf(tx: Tx, member: Member, id: string): Promise<Balance> {
  const balance = await requireRecord(tx, member.familyId, "balances", id);
  return canSee(member, "balances", balance) ? balance : refuse("not_found");
}

/** What is needed to word entries as this member's app does. */
export async function wordingFor(
  tx: Tx,
  { familyId, locale }: Member,
): Promise<EntryWording & { names: string[] }> {
  const family: Family = await requireRecord(tx, familyId, "families", familyId);
  const members = await findRecords(tx, familyId, "members");
  return {
    t: translatorFor(locale),
    format: formatsFor(locale, family.currency),
    nameOf: (id) => members.find((each) => each.id === id)?.displayName,
    names: members.map(({ displayName }) => displayName),
  };
}

/** An entry is on the page if one of its rows is in `lines`, and one has `word` in its note. */
interface RowQuery {
  before?: string;
  month?: Month;
  lines?: Line[];
  word?: string;
}

/** The rows of whole entries, newest first, from the place that `before` names. */
export async function ledgerPage(
  tx: Tx,
  familyId: string,
  childId: string,
  asked: RowQuery,
  size = LEDGER_PAGE_ROWS,
): Promise<LedgerPage> {
  const { before, month, lines, word } = asked;
  if (lines?.length === 0) return { items: [], next: null };
  const where = { childId, date: month && monthRange(month), line: word ? undefined : lines };
  let query = selectRecords(tx, familyId, "transactions", where);
  if (before) {
    const { date, place } = cursorPosition(before);
    query = query.where(sql<boolean>`(date, place) < (${date}, ${place})`);
  }
  if (word) query = query.where("search", "like", `%${word}%`);
  const rows = await recordsOf<"transactions">(
    query
      .orderBy("date", "desc")
      .orderBy("place", "desc")
      .limit(size + 1),
  );
  let items = wholeEntryRows(rows, size);
  const last = items.at(-1);
  if (!last)
    return rows.length > 0 ? ledgerPage(tx, familyId, childId, asked, size * 2) : { items, next: null };

  if (word || lines) {
    const places = new Set(items.map(ledgerCursor));
    const date = [...new Set(items.map((row) => row.date))];
    const ofThoseDays = await recordsOf<"transactions">(
      selectRecords(tx, familyId, "transactions", { childId, date }),
    );
    items = ofThoseDays.filter((row) => places.has(ledgerCursor(row)));
  }
  return { items: items.sort(newestFirst), next: rows.length > size ? ledgerCursor(last) : null };
}

/** A page of the entries that the member's app lists under this filter. */
export async function filteredPage(
  tx: Tx,
  reader: Member,
  childId: string,
  { before, ...filter }: LedgerFilter & { before?: string },
): Promise<LedgerPage> {
  const { search, month } = filter;
  const asked: RowQuery = { before, month, lines: linesOf(filter) };
  if (!search) return ledgerPage(tx, reader.familyId, childId, asked);

  const wording = await wordingFor(tx, reader);
  const isFound = entryFinder(search, wording);
  asked.word = wordOfANote(search, wording, wording.names);
  const found: Transaction[] = [];
  for (;;) {
    const size = asked.word ? LEDGER_PAGE_ROWS + 1 : ROWS_A_SEARCH_READS;
    const { items, next } = await ledgerPage(tx, reader.familyId, childId, asked, size);
    const places = new Set(listEntries(items, { ...filter, isFound }).map(({ lead }) => ledgerCursor(lead)));
    found.push(...items.filter((row) => places.has(ledgerCursor(row))));
    const page = wholeEntryRows(found, LEDGER_PAGE_ROWS);
    const last = page.at(-1);
    if (last && page.length < found.length) return { items: page, next: ledgerCursor(last) };
    if (!next) return { items: found, next };
    asked.before = next;
  }
}

/** All rows at a row's place: its entry, with any reversals and corrections of the same date. */
export async function rowsAround(tx: Tx, familyId: string, row: Transaction): Promise<Transaction[]> {
  const where = { childId: row.childId, date: row.date, place: placeOf(row) };
  return (await findRecords(tx, familyId, "transactions", where)).sort(newestFirst);
}
