import {
  type Collection,
  type Condition,
  type DayRange,
  type RecordTypes,
  refuse,
  type Where,
} from "@pocket/rules";
import { type SelectQueryBuilder, sql } from "kysely";

import { padded } from "../db/lengths.ts";
import { runPrepared } from "../db/prepared.ts";
import type { Tables, Tx } from "../db/tables.ts";

export type RecordQuery = SelectQueryBuilder<Tables, Collection, { data: string }>;

export interface Question {
  familyIds: string[];
  collection: Collection;
  where: Record<string, Condition | undefined>;
}

type Comparison = [
  column: string,
  operator: "=" | "is" | "in" | ">=" | "<=",
  value: string | number | null | readonly string[],
];

function comparisonsOf(
  familyId: string | string[],
  where: Record<string, Condition | undefined>,
): Comparison[] {
  const comparisons: Comparison[] = [];
  for (const [column, condition] of Object.entries({ familyId, ...where })) {
    if (condition === undefined) continue;
    if (condition === null) comparisons.push([column, "is", null]);
    else if (typeof condition !== "object") comparisons.push([column, "=", condition]);
    else if ("length" in condition) comparisons.push([column, "in", padded(condition)]);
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

/**
 * A row for each question, by its place, and each family that has records for it. One statement. `data` is their JSON
 * with commas between, since a driver spends more on a row than on its text.
 */
export async function answerRows(
  tx: Tx,
  questions: Question[],
): Promise<{ question: number; familyId: string; data: string }[]> {
  const asked = questions.map(({ familyIds, where }) => comparisonsOf(familyIds, where));
  const shapes = asked.map(
    (comparisons, at) =>
      questions[at]?.collection +
      comparisons
        .map(
          ([column, operator, value]) => column + (operator === "in" ? (value as string[]).length : operator),
        )
        .join(),
  );
  const values = asked.flat().flatMap<unknown>(([, , value]) => value ?? []);
  const { rows } = await runPrepared(tx, shapes.join(" "), values, () =>
    questions
      .map(({ familyIds, collection, where }, at) =>
        selectRecords(tx, familyIds, collection, where)
          .clearSelect()
          .select(["familyId", sql.lit(at).as("question"), sql<string>`string_agg(data, ',')`.as("data")])
          .groupBy("familyId"),
      )
      .reduce((all, next) => all.unionAll(next))
      .compile(),
  );
  return rows;
}

export function recordsIn<C extends Collection>(data: string): RecordTypes[C][] {
  return JSON.parse(`[${data}]`);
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
  const [row] = await answerRows(tx, [{ familyIds: [familyId], collection, where: where ?? {} }]);
  return recordsIn(row?.data ?? "");
}

export async function requireRecord<C extends Collection>(
  tx: Tx,
  familyId: string,
  collection: C,
  id: string,
): Promise<RecordTypes[C]> {
  return (await findRecords(tx, familyId, collection, { id } as Where<C>))[0] ?? refuse("not_found");
}
