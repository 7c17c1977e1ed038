import type { Kysely } from "kysely";

import { createRecordTable } from "./record-table.ts";

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRecordTable(db, "heldPaydays", ["childId"]);
  await createRecordTable(db, "regulars", ["state", "childId"], [["state"], ["version"]]);
}
