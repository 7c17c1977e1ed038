import { sql } from "kysely";

import { SCHEMA_NAMES } from "./migrate.ts";
import type { Tx } from "./tables.ts";

export const CURRENT_SCHEMA = SCHEMA_NAMES.at(-1) as string;

/** The newest migration that has run, if any. It only reads, so that data from a newer release stays untouched. */
export async function schemaOf(tx: Tx): Promise<string | undefined> {
  const tables = await tx.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === "kysely_migration")) return undefined;
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(tx);
  if (rows.some(({ name }) => !SCHEMA_NAMES.includes(name)))
    throw new Error("it was written by a newer release of Pocket Money. Upgrade this server.");
  return rows.at(-1)?.name;
}
