import type { Kysely } from "kysely";

import { createRecordTable } from "./record-table.ts";

export function up(db: Kysely<unknown>): Promise<void> {
  // A day's news comes and goes together, so in the order of dates it shares its pages.
  return createRecordTable(db, "news", ["readerId", "childId", "date"], [["version"]], ["date", "id"]);
}
