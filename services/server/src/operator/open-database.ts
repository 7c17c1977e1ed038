import { mkdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { type Database, isDamage, migrated } from "../db/database.ts";
import { connectPostgres } from "../db/postgres.ts";
import { CURRENT_SCHEMA, schemaOf } from "../db/schema.ts";
import { connectSqlite } from "../db/sqlite.ts";
import { addBackupBeforeUpgrade, backupsIn } from "./backup-folder.ts";
import type { Settings } from "./settings.ts";

// SQLite takes a file that is empty, or nearly so, for a new database.
const SMALLEST_DATABASE_BYTES = 512;

/** What to do where there is no database: refuse, make one unless one was lost, or make one to restore into. */
type WhenAbsent = "refuse" | "begin" | "restore";

export function placeOfData({ databaseUrl, dataDir }: Settings): string {
  return databaseUrl ? "PostgreSQL" : dataDir;
}

export function sqliteFile({ dataDir }: Settings): string {
  return join(dataDir, "pocket-money.sqlite");
}

function newestBackup({ backupDir }: Settings): string | undefined {
  return backupDir && backupsIn(backupDir)[0]?.file;
}

function restoreCommand(settings: Settings): string {
  const newest = newestBackup(settings);
  return newest ? `pocket-money restore "${newest}"` : "pocket-money restore FILE, with your latest backup";
}

function wayOutOfDamage(settings: Settings): string {
  const first = settings.databaseUrl
    ? "set DATABASE_URL to an empty database"
    : `move ${sqliteFile(settings)}* into another folder`;
  return `Stop the server, ${first}, and run: ${restoreCommand(settings)}`;
}

export function damageAndWayOut(settings: Settings): string {
  return `The data in ${placeOfData(settings)} is damaged. ${wayOutOfDamage(settings)}`;
}

function requireNoBackups(settings: Settings): void {
  if (newestBackup(settings))
    throw new Error(
      `the database is gone, but its backups are there. To begin anew, move them away. To get the data back, run: ${restoreCommand(settings)}`,
    );
}

/** A mistyped folder or a lost file is an error, and not a new and empty server. */
function requireSqliteFile(settings: Settings, whenAbsent: WhenAbsent): void {
  const size = statSync(sqliteFile(settings), { throwIfNoEntry: false })?.size;
  if (whenAbsent === "restore" || (size ?? 0) >= SMALLEST_DATABASE_BYTES) return;
  if (size !== undefined)
    throw new Error(
      `the database file has been emptied. To begin anew, delete it. To get its data back, run: ${restoreCommand(settings)}`,
    );
  requireNoBackups(settings);
  if (whenAbsent === "refuse") throw new Error("there is no database. Is DATA_DIR right?");
}

function explained(error: unknown, settings: Settings): never {
  const { message, code } = error as NodeJS.ErrnoException;
  const wayOut = isDamage(error) ? `. ${wayOutOfDamage(settings)}` : "";
  throw new Error(`The data in ${placeOfData(settings)} cannot be opened: ${message || code}${wayOut}`);
}

/** Runs no migration, so that a backup changes nothing under a server of an older release. */
export async function connectDatabase(
  settings: Settings,
  whenAbsent: WhenAbsent = "refuse",
): Promise<Database> {
  try {
    if (settings.databaseUrl) return await connectPostgres(settings.databaseUrl);
    requireSqliteFile(settings, whenAbsent);
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    return await connectSqlite(sqliteFile(settings));
  } catch (error) {
    return explained(error, settings);
  }
}

function backUpBeforeUpgrade(database: Database, folder: string): Promise<void> {
  return addBackupBeforeUpgrade(database, folder, new Date()).catch((error: Error) => {
    if (isDamage(error)) throw error;
    throw new Error(
      `it needs an upgrade, and the backup before that failed (${error.message}). See to BACKUP_DIR.`,
    );
  });
}

/** Brings the database to this release's schema, after a backup. */
export async function openDatabase(settings: Settings, whenAbsent: WhenAbsent): Promise<Database> {
  const database = await connectDatabase(settings, whenAbsent);
  try {
    const schema = await database.read(schemaOf);
    if (!schema && whenAbsent !== "restore") requireNoBackups(settings);
    if (schema && schema !== CURRENT_SCHEMA && settings.backupDir)
      await backUpBeforeUpgrade(database, settings.backupDir);
    return await migrated(database);
  } catch (error) {
    return explained(error, settings);
  }
}
