import { sql } from "kysely";

import type { Database } from "../db/database.ts";
import { everyRow } from "./busy-family.ts";

/** Copies the database. The returned function puts the copy back under the running server, as a rollback would. */
export async function copyToPutBack(database: Database): Promise<() => Promise<void>> {
  const copy = await everyRow(database);
  return () =>
    database.write(async (tx) => {
      for (const [table, rows] of Object.entries(copy)) {
        await sql`delete from ${sql.table(table)}`.execute(tx);
        for (const row of rows)
          await tx
            .insertInto(table as never)
            .values(row as never)
            .execute();
      }
    });
}
