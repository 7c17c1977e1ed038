import { asSeenBy, daysBetween, fields, ledgerQuery, type Member, refuse, refuseField } from "@pocket/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";
import * as z from "zod/mini";

import { requireMember } from "../auth/tokens.ts";
import type { Tx } from "../db/tables.ts";
import { idIn, readQuery } from "../http/input.ts";
import type { Services } from "../services.ts";
import { findRecords, requireRecord } from "../store/records.ts";
import { seenBy } from "../sync/contents.ts";
import { filteredPage, requireLedgerOf, rowsAround } from "./ledger-page.ts";

const LONGEST_RANGE_DAYS = 92;

export const totalsQuery = z.object({ from: fields.month });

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

  get("/children/:id/transactions", async (tx, member, request) => {
    const { childId } = await requireLedgerOf(tx, member, idIn(request));
    return filteredPage(tx, member, childId, readQuery(ledgerQuery, request));
  });

  get("/transactions/:id/rows", async (tx, member, request) => {
    const row = await requireRecord(tx, member.familyId, "transactions", idIn(request));
    await requireLedgerOf(tx, member, row.childId);
    return { items: await rowsAround(tx, member.familyId, row) };
  });

  get("/children/:id/totals", async (tx, member, request) => {
    const { childId } = await requireLedgerOf(tx, member, idIn(request));
    return {
      items: await findRecords(tx, member.familyId, "totals", {
        childId,
        month: readQuery(totalsQuery, request),
      }),
    };
  });

  get("/occurrences", async (tx, member, request) => {
    const date = readQuery(fields.dayRange, request);
    if (daysBetween(date.from, date.until) > LONGEST_RANGE_DAYS) refuseField("until", "invalid");
    return {
      items: seenBy(member, "occurrences", await findRecords(tx, member.familyId, "occurrences", { date })),
    };
  });

  for (const collection of ["occurrences", "transactions"] as const) {
    get(`/${collection}/:id`, async (tx, member, request) => {
      const record = await requireRecord(tx, member.familyId, collection, idIn(request));
      return asSeenBy(member, collection, record) ?? refuse("not_found");
    });
  }
}
