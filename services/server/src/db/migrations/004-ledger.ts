import type { Kysely } from "kysely";

import { createRecordTable } from "./record-table.ts";

interface Row {
  id: string;
  type: string;
  amountMinor: number;
  date: string;
  seq: number;
  kind?: string;
  category?: string;
  note?: string;
  goalId?: string;
  linkedId?: string;
  reversesId?: string;
  correctsId?: string;
  place?: number;
  replacedBy?: string;
  countedMinor?: number;
  before?: object;
}

type Stored = Record<"familyId" | "id" | "childId" | "data" | "date" | "month" | "line", string> & {
  place: number;
  search: string | null;
};
type Db = Kysely<Record<"transactions" | "balances" | "totals" | "goals", Stored>>;

const COUNTS_KEPT = 12;

const isGoalMove = ({ type }: Row): boolean => type === "toGoal" || type === "fromGoal";
const isPart = (row: Row): boolean => !!row.linkedId && (isGoalMove(row) || row.kind === "advance");
const placeOf = ({ place, seq }: Row): number => place ?? seq;
const lineOf = ({ type, kind, category }: Row): string =>
  type === "spend" || kind === "advance" ? (category ?? "other") : (kind ?? type);

function searchForm(words: string): string {
  return words
    .replace(/[‘’‚ʼ´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}|\ufe0f/gu, "")
    .replace(/ß/g, "ss")
    .replace(/æ/g, "ae")
    .replace(/ø/g, "o")
    .replace(/\s+/g, " ")
    .trim();
}

/** Joins one child's rows, given in the order of recording, into entries. It changes no amount. */
function joinIntoEntries(rows: Row[]): void {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const reversals = new Map(rows.map((row) => [row.reversesId, row]));
  const linkedTo = ({ linkedId = "" }: Row): Row | undefined => byId.get(linkedId);
  let totalMinor = 0;
  for (const row of rows) {
    if (!isGoalMove(row)) totalMinor += row.amountMinor;
    if (row.reversesId || isPart(row)) continue;
    if (row.kind === "count") row.countedMinor = totalMinor;
    const named = byId.get(row.correctsId ?? "");
    const former = named && isPart(named) ? linkedTo(named) : named;
    if (!former) continue;

    const { date, category, note, countedMinor } = former;
    const advance = linkedTo(former)?.kind === "advance" ? linkedTo(former) : undefined;
    const amountMinor = former.amountMinor + (advance?.amountMinor ?? 0);
    row.before = { amountMinor, date, category, note, totalMinor: countedMinor };
    row.correctsId = former.id;
    row.place = placeOf(former);
    if (countedMinor !== undefined) row.countedMinor = countedMinor - amountMinor + row.amountMinor;
    Object.assign(reversals.get(former.id) ?? {}, { replacedBy: row.id });
    // A corrected purchase of a goal left the goal's row with the first version.
    const withdrawal = linkedTo(row);
    if (withdrawal?.type === "fromGoal") Object.assign(withdrawal, { linkedId: row.id, date: row.date });
  }
  for (const part of rows.filter(isPart)) {
    const lead = linkedTo(part);
    delete part.correctsId;
    // Money that a goal could not give or take back stayed where it was, and is an entry by itself.
    if (!lead || (reversals.has(lead.id) && !reversals.has(part.id))) delete part.linkedId;
    else part.place = placeOf(lead);
  }
  for (const row of rows) {
    const reversed = byId.get(row.reversesId ?? "");
    if (reversed) Object.assign(row, { place: placeOf(reversed), date: reversed.date });
  }
}

async function upgradeLedger(db: Db, familyId: string, childId: string): Promise<void> {
  const select = (table: "transactions" | "balances" | "totals" | "goals") =>
    db.selectFrom(table).selectAll().where("familyId", "=", familyId).where("childId", "=", childId);
  const patch = async (
    table: "balances" | "totals" | "goals",
    fields: (each: Stored) => object,
  ): Promise<void> => {
    for (const stored of await select(table).execute()) {
      const data = JSON.stringify({ ...JSON.parse(stored.data), ...fields(stored) });
      if (data === stored.data) continue;
      await db
        .updateTable(table)
        .set({ data })
        .where("familyId", "=", familyId)
        .where("id", "=", stored.id)
        .execute();
    }
  };

  const stored = await select("transactions").orderBy("place").execute();
  const rows = stored.map(({ data }): Row => JSON.parse(data));
  joinIntoEntries(rows);
  const linesByMonth = new Map<string, Record<string, number>>();
  for (const [at, row] of rows.entries()) {
    const { id, date, note, amountMinor } = row;
    const line = lineOf(row);
    const lines = linesByMonth.get(date.slice(0, 7));
    linesByMonth.set(date.slice(0, 7), { ...lines, [line]: (lines?.[line] ?? 0) + amountMinor });
    const columns = { data: JSON.stringify(row), line, search: note ? searchForm(note) : null };
    if (Object.entries(columns).every(([name, value]) => stored[at]?.[name as keyof Stored] === value))
      continue;
    await db
      .updateTable("transactions")
      .set({ ...columns, date, place: placeOf(row) })
      .where("familyId", "=", familyId)
      .where("id", "=", id)
      .execute();
  }

  const undone = new Set(rows.map(({ reversesId }) => reversesId));
  const standing = rows.filter(({ id, reversesId }) => !reversesId && !undone.has(id));
  const counts = standing
    .filter(({ kind }) => kind === "count")
    .map((row) => ({ id: row.id, date: row.date, place: placeOf(row), countedMinor: row.countedMinor }))
    .sort((a, b) => a.date.localeCompare(b.date) || a.place - b.place);
  await patch("balances", () => (counts.length > 0 ? { counts: counts.slice(-COUNTS_KEPT) } : {}));
  await patch("totals", ({ month }) => ({ lines: linesByMonth.get(month) ?? {} }));
  await patch("goals", ({ id, data }) => {
    const spend = standing.filter(({ type, goalId }) => type === "spend" && goalId === id).at(-1);
    if (!spend || JSON.parse(data).status !== "bought") return {};
    return { purchase: { id: spend.id, date: spend.date, priceMinor: -spend.amountMinor } };
  });
}

/** Rows are found by their entry's place and their line, an advance joins its category, and a count keeps its total. */
export async function up(anyDb: Kysely<unknown>): Promise<void> {
  await createRecordTable(anyDb, "moneyRequests", ["status", "childId"], [["version"], ["status"]]);
  await anyDb.schema.alterTable("transactions").renameColumn("seq", "place").execute();
  await anyDb.schema.alterTable("transactions").renameColumn("category", "line").execute();
  const db = anyDb as unknown as Db;
  await db
    .updateTable("transactions")
    .set((eb) => ({ line: eb.ref("type" as "line") }))
    .where("line", "is", null as never)
    .execute();
  for (const { familyId, childId } of await db
    .selectFrom("balances")
    .select(["familyId", "childId"])
    .execute())
    await upgradeLedger(db, familyId, childId);
}
