import {
  type Collection,
  type Condition,
  type DayRange,
  type RecordTypes,
  refuse,
  type Where,
} from "@pocket/rules";
import { type SelectQueryBuilder, sql } from "kysely";

import { runPrepared } from "../db/prepared.ts";
import type { Tables, Tx } from "../db/tables.ts";

export type RecordQuery = SelectQueryBuilder<Tables, Collection, { data: string }>;

type Comparison = [column: string, operator: "=" | "in" | ">=" | "<=", value: string | readonly string[]];

function comparisonsOf(
  familyId: string | string[],
  where: Record<string, Condition | undefined>,
): Comparison[] {
  const comparisons: Comparison[] = [];
  for (const [column, condition] of Object.entries({ familyId, ...where })) {
    if (condition === undefined) continue;
    if (typeof condition === "string") comparisons.push([column, "=", condition]);
    else if ("length" in condition) comparisons.push([column, "in", condition]);
    else {
      const { from, until } = condition as Partial<DayRange>;
      if (from) comparisons.push([column, ">=", from]);
      if (until) comparisons.push([column, "<=", until]);
    }
  }
  return comparisons;
}

export function selectRecords<C extends Collection>(
  tx: Tx,
  familyId: string | string[],
  collection: C,
  where: Where<C> = {},
): RecordQuery {
  const query: RecordQuery = tx.selectFrom(collection as Collection).select("data");
  return comparisonsOf(familyId, where).reduce((built, comparison) => built.where(...comparison), query);
}

/** Records as JSON, each with its family. */
export async function findRows<C extends Collection>(
  tx: Tx,
  familyIds: string[],
  collection: C,
  where: Where<C>,
): Promise<{ familyId: string; data: string }[]> {
  const comparisons = comparisonsOf(familyIds, where);
  // PostgreSQL refuses an empty list.
  if (comparisons.some(([, operator, value]) => operator === "in" && value.length === 0)) return [];
  const shape =
    collection +
    comparisons
      .map(([column, operator, value]) => column + (operator === "in" ? value.length : operator))
      .join();
  const values = comparisons.flatMap(([, , value]) => value);
  return (
    await runPrepared(tx, shape, values, () =>
      selectRecords(tx, familyIds, collection, where).select("familyId").compile(),
    )
  ).rows;
}

/** Every record of several collections, as JSON. */
export async function wholeCollections(
  tx: Tx,
  familyId: string,
  collections: readonly Collection[],
): Promise<{ kind: Collection; data: string }[]> {
  const values = collections.map(() => familyId);
  const { rows } = await runPrepared(tx, `whole ${collections.join()}`, values, () => {
    const parts = collections.map(
      (kind) =>
        sql`select ${sql.lit(kind)} as kind, data from ${sql.table(kind)} where "familyId" = ${familyId}`,
    );
    return sql<{ kind: Collection; data: string }>`${sql.join(parts, sql` union all `)}`.compile(tx);
  });
  return rows;
}

export async function recordsOf<C extends Collection>(query: RecordQuery): Promise<RecordTypes[C][]> {
  return (await query.execute()).map(({ data }) => JSON.parse(data));
}

export async function findRecords<C extends Collection>(
  tx: Tx,
  familyId: string,
  collection: C,
  where?: Where<C>,
): Promise<RecordTypes[C][]> {
  return (await findRows(tx, [familyId], collection, where ?? {})).map(({ data }) => JSON.parse(data));
}

export async function requireRecord<C extends Collection>(
  tx: Tx,
  familyId: string,
  collection: C,
  id: string,
): Promise<RecordTypes[C]> {
  return (await findRecords(tx, familyId, collection, { id } as Where<C>))[0] ?? refuse("not_found");
}
