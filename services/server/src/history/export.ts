import { Readable } from "node:stream";

import { translatorFor } from "@pocket/i18n/text";
import { type Balance, DECIMAL_MARK, lineOf, type Member, plainAmount, refuse } from "@pocket/rules";
import { stringify } from "csv-stringify/sync";
import type { FastifyInstance } from "fastify";

import { findTicket, issueTicket } from "../auth/tickets.ts";
import { newSecret, requireMember } from "../auth/tokens.ts";
import { idIn } from "../http/input.ts";
import type { Services } from "../services.ts";
import { findRecords, requireRecord } from "../store/records.ts";
import { ledgerPage, requireLedgerOf } from "./ledger-page.ts";

const LINK_MINUTES = 5;
const ROWS_A_READ = 500;
const COLUMNS = [
  "date",
  "kind",
  "note",
  "amount",
  "balance",
  "currency",
  "by",
  "recordedOn",
  "remark",
] as const;

// What a spreadsheet would take for a formula, a number, a date ("May 5", "kr 20") or a truth value.
const READS_AS_A_VALUE =
  /^[^\p{L}\p{Extended_Pictographic}]|^\p{L}{1,9}[ ./-]*\d[\d ,./:-]*$|^(true|false|wahr|falsch|sand|falsk)$/iu;

/** An invisible word joiner keeps such a text as it was typed. */
function asText(text = ""): string {
  return READS_AS_A_VALUE.test(text) ? `\u2060${text}` : text;
}

/** The whole ledger as it stood at the start, newest first. Each page is its own read, so nothing waits for a slow download. */
async function* csvOf({ database }: Services, reader: Member, balance: Balance): AsyncGenerator<string> {
  const { familyId, locale } = reader;
  const t = translatorFor(locale);
  const { currency } = await database.read((tx) => requireRecord(tx, familyId, "families", familyId));
  const members = await database.read((tx) => findRecords(tx, familyId, "members"));
  const nameOf = (id?: string): string =>
    id ? (members.find((each) => each.id === id)?.displayName ?? t("common.formerMember")) : "";
  // Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
  const delimiter = DECIMAL_MARK[locale] === "," ? ";" : ",";
  const options = { delimiter, record_delimiter: "windows", quoted_match: /[,;\t\r\n]/ } as const;
  const kinds = t("terms.lines", { returnObjects: true });
  yield stringify([COLUMNS.map((column) => t(`ledger.columns.${column}`))], { ...options, bom: true });

  let balanceMinor = balance.availableMinor;
  for (let before: string | null | undefined; before !== null;) {
    const from: string | undefined = before;
    const page = await database.read((tx) =>
      ledgerPage(tx, familyId, balance.childId, { before: from }, ROWS_A_READ),
    );
    const lines = page.items
      .filter(({ seq }) => seq <= balance.rowCount)
      .map((row) => {
        const [amount, after] = [row.amountMinor, balanceMinor].map((minor) =>
          plainAmount(minor, currency, locale),
        );
        balanceMinor -= row.amountMinor;
        const remark = row.reversesId ? t("ledger.reversal") : row.correctsId && t("ledger.correction");
        return [
          row.date,
          kinds[lineOf(row)],
          asText(row.note),
          amount,
          after,
          currency,
          asText(nameOf(row.createdBy)),
          row.recordedOn,
          remark,
        ];
      });
    yield stringify(lines, options);
    before = page.next;
  }
}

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
