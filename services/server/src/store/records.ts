import {
  awaitsDecision,
  type Change,
  type Collection,
  type Condition,
  type RecordTypes,
  refuse,
  searchForm,
  type Where,
} from "@pocket/rules";
import { type SelectQueryBuilder, sql } from "kysely";

import type { RecordRow, Tables, Tx } from "../db/tables.ts";

const ROWS_A_STATEMENT = 500;

type Columns = Record<string, string | number | undefined>;

/** The fields that queries name, which have columns beside the record's JSON. */
const QUERIED: { [C in Collection]: (record: RecordTypes[C]) => Columns } = {
  families: () => ({}),
  members: ({ role }) => ({ role }),
  allowances: ({ childId }) => ({ childId }),
  balances: ({ childId }) => ({ childId }),
  chores: ({ state, childId }) => ({ state, childId }),
  absences: ({ until, childId }) => ({ until, childId }),
  goals: ({ status, childId }) => ({ status, childId }),
  totals: ({ month, childId }) => ({ month, childId }),
  occurrences(record) {
    const { status, date, choreId, originalDate, childId } = record;
    return {
      status,
      date,
      choreId,
      originalDate,
      childId,
      undecided: awaitsDecision(record) ? "yes" : undefined,
    };
  },
  transactions({ childId, date, seq, refId, type, category, note }) {
    return { childId, date, seq, refId, type, category, search: note && searchForm(note) };
  },
};

export type RecordQuery = SelectQueryBuilder<Tables, Collection, { data: string }>;

/** What one transaction changes in one family. */
export interface FamilyChanges {
  familyId: string;
  version: number;
  changes: Change[];
}

export function selectRecords<C extends Collection>(
  tx: Tx,
  familyId: string | string[],
  collection: C,
  where: Where<C> = {},
): RecordQuery {
  let query: RecordQuery = tx
    .selectFrom(collection as Collection)
    .select("data")
    .where("familyId", Array.isArray(familyId) ? "in" : "=", familyId);
  for (const [column, condition] of Object.entries(where) as [string, Condition | undefined][]) {
    if (condition === undefined) continue;
    if (typeof condition === "string") query = query.where(column, "=", condition);
    else if ("length" in condition) query = query.where(column, "in", condition);
    else {
      if (condition.from) query = query.where(column, ">=", condition.from);
      if (condition.until) query = query.where(column, "<=", condition.until);
    }
  }
  return query;
}

export async function recordsOf<C extends Collection>(query: RecordQuery): Promise<RecordTypes[C][]> {
  return (await query.execute()).map(({ data }) => JSON.parse(data));
}

export function findRecords<C extends Collection>(
  tx: Tx,
  familyId: string,
  collection: C,
  where?: Where<C>,
): Promise<RecordTypes[C][]> {
  return recordsOf<C>(selectRecords(tx, familyId, collection, where));
}

export async function requireRecord<C extends Collection>(
  tx: Tx,
  familyId: string,
  collection: C,
  id: string,
): Promise<RecordTypes[C]> {
  return (await findRecords(tx, familyId, collection, { id } as Where<C>))[0] ?? refuse("not_found");
}

function rowOf<C extends Collection>(
  collection: C,
  record: RecordTypes[C],
  familyId: string,
  version: number,
): RecordRow {
  const row: RecordRow = { familyId, id: record.id, version, data: JSON.stringify(record) };
  for (const [column, value] of Object.entries(QUERIED[collection](record))) row[column] = value ?? null;
  return row;
}

/** Both databases limit the values in one statement. */
export function inStatements<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_A_STATEMENT) }, (_, at) =>
    items.slice(at * ROWS_A_STATEMENT, (at + 1) * ROWS_A_STATEMENT),
  );
}

async function insertNew(tx: Tx, collection: Collection, rows: RecordRow[]): Promise<void> {
  const insert = tx
    .insertInto(collection)
    .values(rows)
    .onConflict((conflict) => conflict.doNothing());
  // Rules see one family, so an id that another family uses shows only here.
  if (Number((await insert.executeTakeFirstOrThrow()).numInsertedOrUpdatedRows) < rows.length)
    refuse("id_in_use");
}

async function overwrite(tx: Tx, collection: Collection, rows: RecordRow[]): Promise<void> {
  const { familyId, id, ...others } = rows[0] as RecordRow;
  const columns = Object.fromEntries(
    Object.keys(others).map((column) => [column, sql.ref<string>(`excluded.${column}`)]),
  );
  await tx
    .insertInto(collection)
    .values(rows)
    .onConflict((conflict) => conflict.columns(["familyId", "id"]).doUpdateSet(columns))
    .execute();
}

/** A few statements for each collection, however many families there are. */
export async function storeChanges(tx: Tx, families: FamilyChanges[]): Promise<void> {
  const byCollection: Partial<Record<Collection, { added: RecordRow[]; altered: RecordRow[] }>> = {};
  for (const { familyId, version, changes } of families) {
    const removed: Partial<Record<Collection, string[]>> = {};
    for (const { collection, id, before, after } of changes) {
      const { added, altered } = (byCollection[collection] ??= { added: [], altered: [] });
      if (after) (before ? altered : added).push(rowOf(collection, after, familyId, version));
      else (removed[collection] ??= []).push(id);
    }
    for (const [collection, all] of Object.entries(removed))
      for (const ids of inStatements(all))
        await tx
          .deleteFrom(collection as Collection)
          .where("familyId", "=", familyId)
          .where("id", "in", ids)
          .execute();
  }
  for (const [collection, { added, altered }] of Object.entries(byCollection)) {
    for (const rows of inStatements(added)) await insertNew(tx, collection as Collection, rows);
    for (const rows of inStatements(altered)) await overwrite(tx, collection as Collection, rows);
  }
}
