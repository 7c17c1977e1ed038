import { type Change, type Collection, kindOf, type RecordTypes, refuse } from "@pocket/rules";
import { sql } from "kysely";

import { runPrepared } from "../db/prepared.ts";
import type { RecordRow, Tx } from "../db/tables.ts";

// Each number of rows makes a statement of its own, and few enough of them stay prepared.
const ROWS_A_STATEMENT = 50;

/** What one transaction changes in one family. */
export interface FamilyChanges {
  familyId: string;
  version: number;
  changes: Change[];
}

function rowOf<C extends Collection>(
  collection: C,
  record: RecordTypes[C],
  familyId: string,
  version: number,
): RecordRow {
  const row: RecordRow = { familyId, id: record.id, version, data: JSON.stringify(record) };
  const { columns } = kindOf(collection);
  for (const column in columns) row[column] = columns[column]?.(record) ?? null;
  return row;
}

/** Both databases limit the values in one statement. */
export function inStatements<T>(items: T[]): T[][] {
  const batches: T[][] = [];
  for (let at = 0; at < items.length; at += ROWS_A_STATEMENT)
    batches.push(items.slice(at, at + ROWS_A_STATEMENT));
  return batches;
}

async function write(tx: Tx, collection: Collection, rows: RecordRow[], areNew: boolean): Promise<void> {
  const values: unknown[] = [];
  for (const row of rows) values.push(...Object.values(row));
  const { numAffectedRows } = await runPrepared(
    tx,
    `write ${collection} ${rows.length} ${areNew}`,
    values,
    () => {
      const { familyId, id, ...others } = rows[0] as RecordRow;
      const columns = Object.fromEntries(
        Object.keys(others).map((column) => [column, sql.ref<string>(`excluded.${column}`)]),
      );
      return tx
        .insertInto(collection)
        .values(rows)
        .onConflict((conflict) =>
          areNew ? conflict.doNothing() : conflict.columns(["familyId", "id"]).doUpdateSet(columns),
        )
        .compile();
    },
  );
  // Rules see one family, so an id that another family uses shows only here.
  if (Number(numAffectedRows) < rows.length) refuse("id_in_use");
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
    for (const rows of inStatements(added)) await write(tx, collection as Collection, rows, true);
    for (const rows of inStatements(altered)) await write(tx, collection as Collection, rows, false);
  }
}
