import {
  cursorPosition,
  daysBetween,
  fields,
  LEDGER_PAGE_ROWS,
  ledgerCursor,
  type LedgerPage,
  ledgerQuery,
  type Member,
  monthRange,
  refuse,
  refuseField,
  searchForm,
  isParent,
} from "@pocket/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { sql } from "kysely";
import * as z from "zod/mini";

import { requireMember } from "../auth/tokens.ts";
import type { Tx } from "../db/tables.ts";
import { read, readPathId } from "../http/input.ts";
import type { Services } from "../services.ts";
import { findRecords, requireRecord, selectRecords } from "../store/records.ts";
import { newestRows, seenBy } from "../sync/contents.ts";

const LONGEST_RANGE_DAYS = 92;

function idIn({ params }: FastifyRequest): string {
  return readPathId((params as { id: string }).id);
}

async function childIn(tx: Tx, member: Member, request: FastifyRequest): Promise<string> {
  const { childId } = await requireRecord(tx, member.familyId, "balances", idIn(request));
  return isParent(member) || childId === member.id ? childId : refuse("not_found");
}

/** What lies outside a snapshot. */
export function historyRoutes(app: FastifyInstance, services: Services): void {
  const get = (
    path: string,
    answer: (tx: Tx, member: Member, request: FastifyRequest) => Promise<object>,
  ): unknown =>
    app.get(path, async (request) => {
      const member = await requireMember(services, request);
      return services.database.read((tx) => answer(tx, member, request));
    });

  get("/children/:id/transactions", async (tx, member, request): Promise<LedgerPage> => {
    const childId = await childIn(tx, member, request);
    const { before, search, type, category, month } = read(ledgerQuery, request.query);
    let query = selectRecords(tx, member.familyId, "transactions", {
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
    const rows = await newestRows(query, LEDGER_PAGE_ROWS + 1);
    const last = rows.length > LEDGER_PAGE_ROWS ? rows[LEDGER_PAGE_ROWS - 1] : undefined;
    return { items: rows.slice(0, LEDGER_PAGE_ROWS), next: last ? ledgerCursor(last) : null };
  });

  get("/children/:id/totals", async (tx, member, request) => {
    const where = {
      childId: await childIn(tx, member, request),
      month: read(z.object({ from: fields.month }), request.query),
    };
    return { items: await findRecords(tx, member.familyId, "totals", where) };
  });

  get("/occurrences", async (tx, member, { query }) => {
    const date = read(fields.dayRange, query);
    if (daysBetween(date.from, date.until) > LONGEST_RANGE_DAYS) refuseField("until", "invalid");
    return {
      items: seenBy(member, "occurrences", await findRecords(tx, member.familyId, "occurrences", { date })),
    };
  });

  get("/occurrences/:id", async (tx, member, request) => {
    const occurrence = await requireRecord(tx, member.familyId, "occurrences", idIn(request));
    return seenBy(member, "occurrences", [occurrence])[0] ?? refuse("not_found");
  });
}
