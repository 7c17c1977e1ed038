import { sql } from "kysely";

import { openSqlite } from "../db/sqlite.ts";

/** Short-lived rows. Without its tokens, a restore signs every device out. */
export const LEFT_OUT = ["tokens", "tickets", "tries"];

/** Each table's primary key, by the table's name. */
export type TableKeys = Map<string, string[]>;

/**
 * The tables that a backup of this schema holds. They are read from a scratch database, so that they are what the
 * migrations make, whatever else shares the operator's database.
 */
export async function backedUpTables(schema: string): Promise<TableKeys> {
  const scratch = await openSqlite(":memory:", schema);
  const { rows } = await scratch
    .read((tx) =>
      sql<{ name: string; key: string }>`
        select name, (select json_group_array(name order by pk) from pragma_table_info(tables.name) where pk > 0) as key
        from sqlite_schema as tables
        where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'`.execute(tx),
    )
    .finally(() => scratch.close());
  return new Map(
    rows.filter(({ name }) => !LEFT_OUT.includes(name)).map(({ name, key }) => [name, JSON.parse(key)]),
  );
}
