import { type EntryWording, kindWords, splitWords } from "@pocket/i18n/text";
import {
  type Balance,
  DECIMAL_MARK,
  type Entry,
  foldEntries,
  goalPartsOf,
  lineOf,
  type Member,
  sumMinor,
  told,
} from "@pocket/rules";
import { stringify } from "csv-stringify/sync";

import type { Services } from "../services.ts";
import { ledgerPage, wordingFor } from "./ledger-page.ts";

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

function remarksOn(entry: Entry, wording: EntryWording): string[] {
  const { t } = wording;
  const { lead, line, reversal } = entry;
  const kind = kindWords(told(entry), wording);
  return [
    reversal && t(reversal.replacedBy ? "ledger.replaced" : "ledger.undone"),
    !reversal && lead.correctsId && t("ledger.correction"),
    kind !== t(`terms.lines.${line}`) && kind,
    ...splitWords(entry, wording),
  ].flatMap((each) => each || []);
}

/** A line for the entry and one for each goal that it moved money for, under those that reversed them. */
function linesOf(entry: Entry, balanceMinor: number, wording: EntryWording): string[][] {
  const { t, format, nameOf } = wording;
  const { lead, reversal } = entry;
  const amounts = [{ ...lead, amountMinor: entry.amountMinor }, ...goalPartsOf(entry)];
  const cells = (sign: number, { createdBy, recordedOn } = lead, remark: string): string[][] =>
    amounts.map((row, at) => [
      row.date,
      t(`terms.lines.${lineOf(row)}`),
      asText(row.note),
      format.editableAmount(sign * row.amountMinor),
      at === 0 && !reversal ? format.editableAmount(balanceMinor) : "",
      format.currency,
      createdBy ? asText(nameOf(createdBy) ?? t("common.formerMember")) : "",
      recordedOn,
      at === 0 || reversal ? asText(remark) : "",
    ]);
  const own = cells(1, lead, remarksOn(entry, wording).join(" · "));
  return reversal ? [...cells(-1, reversal, t("ledger.reversal")), ...own] : own;
}

/** The whole ledger as it stood at the start, newest first. Each page is its own read, so nothing waits for a slow download. */
export async function* csvOf(
  { database }: Services,
  reader: Member,
  balance: Balance,
): AsyncGenerator<string> {
  const wording = await database.read((tx) => wordingFor(tx, reader));
  // Where the comma is the decimal mark, spreadsheets expect semicolons between cells.
  const delimiter = DECIMAL_MARK[reader.locale] === "," ? ";" : ",";
  const options = { delimiter, record_delimiter: "windows", quoted_match: /[,;\t\r\n]/ } as const;
  yield stringify([COLUMNS.map((column) => wording.t(`ledger.columns.${column}`))], {
    ...options,
    bom: true,
  });

  let balanceMinor = balance.availableMinor;
  for (let before: string | null | undefined; before !== null;) {
    const from: string | undefined = before;
    const page = await database.read((tx) =>
      ledgerPage(tx, reader.familyId, balance.childId, { before: from }, ROWS_A_READ),
    );
    const lines = foldEntries(page.items.filter(({ seq }) => seq <= balance.rowCount)).flatMap((entry) => {
      const own = linesOf(entry, balanceMinor, wording);
      if (!entry.reversal) balanceMinor -= sumMinor(entry.rows);
      return own;
    });
    yield stringify(lines, options);
    before = page.next;
  }
}
