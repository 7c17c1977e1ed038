import type { Kysely } from "kysely";

import { createRecordTable } from "./record-table.ts";

export function up(db: Kysely<unknown>): Promise<void> {
  return createRecordTable(db, "news", ["readerId", "childId", "date"], [["version"], ["date"]]);
}
