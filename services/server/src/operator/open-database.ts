import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";

import type { Database } from "../db/database.ts";
import { openPostgres } from "../db/postgres.ts";
import { openSqlite } from "../db/sqlite.ts";
import type { Settings } from "./settings.ts";

export function placeOfData({ databaseUrl, dataDir }: Settings): string {
  return databaseUrl ? "PostgreSQL" : dataDir;
}

/** Without `mayCreate`, a mistyped folder is an error and not an empty database. */
export async function openDatabase(settings: Settings, mayCreate: boolean): Promise<Database> {
  const file = join(settings.dataDir, "pocket-money.sqlite");
  try {
    if (settings.databaseUrl) return await openPostgres(settings.databaseUrl);
    if (!mayCreate && !existsSync(file)) throw new Error("there is no database. Is DATA_DIR right?");
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    return await openSqlite(file);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`The data in ${placeOfData(settings)} cannot be opened: ${message || code}`);
  }
}
