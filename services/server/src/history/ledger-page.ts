import {
  type Balance,
  canSee,
  cursorPosition,
  LEDGER_PAGE_ROWS,
  ledgerCursor,
  type LedgerFilter,
  type LedgerPage,
  type Member,
  monthRange,
  refuse,
  searchForm,
} from "@pocket/rules";
import { sql } from "kysely";

import type { Tx } from "../db/tables.ts";
import { recordsOf, requireRecord, selectRecords } from "../store/records.ts";

/** The child whose id the path names, if the member may see their money. */
export async function requireLedgerOf(tx: Tx, member: Member, id: string): Promise<Balance> {
  const balance = await requireRecord(tx, member.familyId, "balances", id);
  return canSee(member, "balances", balance) ? balance : refuse("not_found");
}

/** Newest first, from the place that `before` names. */
export async function ledgerPage(
  tx: Tx,
  familyId: string,
  childId: string,
  { before, search, type, category, month }: LedgerFilter & { before?: string },
  size = LEDGER_PAGE_ROWS,
): Promise<LedgerPage> {
  let query = selectRecords(tx, familyId, "transactions", {
    childId,
    type,
    category,
    date: month && monthRange(month),
  });
  if (before) {
    const { date, seq } = cursorPosition(before);
    query = query.where(sql<boolean>`(date, seq) < (${date}, ${seq})`);
  }
  if (search)
    query = query.where(
      sql<boolean>`search like ${`%${searchForm(search).replace(/[%_!]/g, "!$&")}%`} escape '!'`,
    );
  const rows = await recordsOf<"transactions">(
    query
      .orderBy("date", "desc")
      .orderBy("seq", "desc")
      .limit(size + 1),
  );
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last ? ledgerCursor(last) : null };
}
