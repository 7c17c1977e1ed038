import { Readable } from "node:stream";

import { translatorFor } from "@pocket/i18n/text";
import { type Member, refuse } from "@pocket/rules";
import type { FastifyInstance } from "fastify";

import { findTicket, issueTicket } from "../auth/tickets.ts";
import { newSecret, requireMember } from "../auth/tokens.ts";
import { idIn } from "../http/input.ts";
import type { Services } from "../services.ts";
import { requireRecord } from "../store/records.ts";
import { csvOf } from "./csv.ts";
import { requireLedgerOf } from "./ledger-page.ts";

const LINK_MINUTES = 5;

export function exportRoutes(app: FastifyInstance, services: Services): void {
  const { database } = services;

  app.post("/children/:id/export", async (request) => {
    const member = await requireMember(services, request);
    const { childId } = await database.read((tx) => requireLedgerOf(tx, member, idIn(request)));
    const secret = newSecret();
    await issueTicket(services, secret, { memberId: member.id, subject: childId }, LINK_MINUTES);
    return { path: `/exports/${secret}` };
  });

  app.get<{ Params: { secret: string } }>("/exports/:secret", async ({ params }, reply) => {
    const { memberId, subject } = (await findTicket(services, params.secret)) ?? refuse("not_found");
    const { reader, child, balance } = await database.read(async (tx) => {
      const row =
        (await tx.selectFrom("members").select("data").where("id", "=", memberId).executeTakeFirst()) ??
        refuse("not_found");
      const reader: Member = JSON.parse(row.data);
      return {
        reader,
        balance: await requireLedgerOf(tx, reader, subject),
        child: await requireRecord(tx, reader.familyId, "members", subject),
      };
    });
    const name = [
      translatorFor(reader.locale)("common.appName"),
      ...(child.displayName.match(/[\p{L}\p{N}]+/gu) ?? []),
    ].join(" ");
    return reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", `attachment; filename*=UTF-8''${encodeURIComponent(name)}.csv`)
      .send(Readable.from(csvOf(services, reader, balance), { objectMode: false }));
  });
}
