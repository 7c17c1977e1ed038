import { isDeepStrictEqual } from "node:util";

import { CompiledQuery, PostgresAdapter, type QueryResult } from "kysely";
import { LRUCache } from "lru-cache";

import type { Tx } from "./tables.ts";

const texts = new LRUCache<string, string>({ max: 500 });

export function isPostgres(tx: Tx): boolean {
  return tx.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * Building a query costs more than running it, so each `shape` on a hot path is built once. `parameters` are its
 * values in the order of the SQL, which is checked then.
 */
export function runPrepared<Row>(
  tx: Tx,
  shape: string,
  parameters: unknown[],
  build: () => CompiledQuery<Row>,
): Promise<QueryResult<Row>> {
  const key = isPostgres(tx) + shape;
  let text = texts.get(key);
  if (text === undefined) {
    const built = build();
    if (!isDeepStrictEqual(built.parameters, parameters))
      throw new Error(`The parameters of "${shape}" are out of order.`);
    texts.set(key, (text = built.sql));
  }
  return tx.executeQuery<Row>(CompiledQuery.raw(text, parameters));
}

/** Needs no other step's answer. */
export type Step = () => Promise<unknown>;
type Results<Steps extends readonly Step[]> = { [At in keyof Steps]: Awaited<ReturnType<Steps[At]>> };

/** Fails as the first step that fails. PostgreSQL is sent their first statements in one round trip, and runs them in order. */
export async function inOrder<const Steps extends readonly Step[]>(
  tx: Tx,
  steps: Steps,
): Promise<Results<Steps>> {
  const results: unknown[] = [];
  if (isPostgres(tx))
    for (const outcome of await Promise.allSettled(steps.map((step) => step()))) {
      if (outcome.status === "rejected") throw outcome.reason;
      results.push(outcome.value);
    }
  // Some errors end SQLite's transaction, and a later step would then be stored by itself.
  else for (const step of steps) results.push(await step());
  return results as Results<Steps>;
}
