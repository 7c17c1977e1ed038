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
import type { SelectQueryBuilder } from "kysely";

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

export function selectRecords<C extends Collection>(
  tx: Tx,
  familyId: string,
  collection: C,
  where: Where<C> = {},
): RecordQuery {
  let query: RecordQuery = tx
    .selectFrom(collection as Collection)
    .select("data")
    .where("familyId", "=", familyId);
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
  const queried = Object.entries(QUERIED[collection](record)).map(([column, value]) => [
    column,
    value ?? null,
  ]);
  return { ...Object.fromEntries(queried), id: record.id, familyId, version, data: JSON.stringify(record) };
}

export async function storeChanges(
  tx: Tx,
  familyId: string,
  version: number,
  changes: Change[],
): Promise<void> {
  for (const collection of new Set(changes.map((change) => change.collection))) {
    const own = changes.filter((change) => change.collection === collection);
    for (let start = 0; start < own.length; start += ROWS_A_STATEMENT) {
      const batch = own.slice(start, start + ROWS_A_STATEMENT);
      const replaced = batch.filter(({ before }) => before).map(({ id }) => id);
      if (replaced.length > 0) await tx.deleteFrom(collection).where("id", "in", replaced).execute();
      const rows = batch.flatMap(({ after }) => (after ? [rowOf(collection, after, familyId, version)] : []));
      if (rows.length === 0) continue;
      // Rules see one family, so an id that another family uses shows only here.
      const insert = tx
        .insertInto(collection)
        .values(rows)
        .onConflict((conflict) => conflict.doNothing());
      if (Number((await insert.executeTakeFirstOrThrow()).numInsertedOrUpdatedRows) < rows.length)
        refuse("id_in_use");
    }
  }
}
