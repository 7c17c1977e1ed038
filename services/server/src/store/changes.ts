import { type Change, type Collection, kindOf, type RecordTypes, refuse } from "@pocket/rules";
import { sql } from "kysely";

import { inStatements, padded } from "../db/lengths.ts";
import { inOrder, runPrepared, type Step } from "../db/prepared.ts";
import type { RecordRow, Tx } from "../db/tables.ts";

/** What follows the family in a table's primary key. */
const keyOf = (collection: Collection): string[] => (collection === "news" ? ["date", "id"] : ["id"]);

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

function changedColumns<C extends Collection>(
  collection: C,
  before: RecordTypes[C],
  after: RecordTypes[C],
): string[] {
  const { columns } = kindOf(collection);
  return Object.keys(columns).filter((name) => columns[name]?.(before) !== columns[name]?.(after));
}

/** Without `changed` the rows are new. With it, only those columns are set, so that other indexes are not touched. */
async function write(tx: Tx, collection: Collection, rows: RecordRow[], changed?: string[]): Promise<void> {
  const shape = `write ${collection} ${rows.length} ${changed}`;
  const { numAffectedRows } = await runPrepared(tx, shape, rows.flatMap(Object.values), () =>
    tx
      .insertInto(collection)
      .values(rows)
      .onConflict((conflict) =>
        changed
          ? conflict
              .columns(["familyId", ...keyOf(collection)])
              .doUpdateSet(
                Object.fromEntries(changed.map((name) => [name, sql.ref<string>(`excluded.${name}`)])),
              )
          : conflict.doNothing(),
      )
      .compile(),
  );
  // Rules see one family, so an id that another family uses shows only here.
  if (Number(numAffectedRows) < rows.length) refuse("id_in_use");
}

/** Names the whole key, so that no other row of the family is visited. */
async function remove<C extends Collection>(
  tx: Tx,
  collection: C,
  familyId: string,
  records: RecordTypes[C][],
): Promise<void> {
  const { columns } = kindOf(collection);
  const key = keyOf(collection).map((name) => {
    const valueIn = columns[name] ?? (({ id }: RecordTypes[C]) => id);
    return { name, values: padded([...new Set(records.map(valueIn))] as string[]) };
  });
  const shape = `remove ${collection} ${key.map(({ values }) => values.length)}`;
  await runPrepared(tx, shape, [familyId, ...key.flatMap(({ values }) => values)], () =>
    tx
      .deleteFrom(collection as Collection)
      .where("familyId", "=", familyId)
      .where((row) => row.and(key.map(({ name, values }) => row(name, "in", values))))
      .compile(),
  );
}

/** A few statements for each collection, however many families there are. */
export async function storeChanges(tx: Tx, families: FamilyChanges[]): Promise<void> {
  const steps: Step[] = [];
  const byCollection = new Map<
    Collection,
    { added: RecordRow[]; altered: RecordRow[]; changed: Set<string> }
  >();
  for (const { familyId, version, changes } of families) {
    const removed: Partial<Record<Collection, RecordTypes[Collection][]>> = {};
    for (const { collection, before, after } of changes) {
      const rows = byCollection.get(collection) ?? { added: [], altered: [], changed: new Set<string>() };
      byCollection.set(collection, rows);
      if (after) (before ? rows.altered : rows.added).push(rowOf(collection, after, familyId, version));
      else if (before) (removed[collection] ??= []).push(before);
      if (before && after)
        for (const name of changedColumns(collection, before, after)) rows.changed.add(name);
    }
    for (const [collection, all] of Object.entries(removed))
      for (const records of inStatements(all))
        steps.push(() => remove(tx, collection as Collection, familyId, records));
  }
  for (const [collection, { added, altered, changed }] of byCollection) {
    for (const rows of inStatements(added)) steps.push(() => write(tx, collection, rows));
    for (const rows of inStatements(altered))
      steps.push(() => write(tx, collection, rows, ["version", "data", ...changed]));
  }
  await inOrder(tx, steps);
}
