import type { Family } from "@pocket/rules";

import type { Database } from "../db/database.ts";
import { CURRENT_SCHEMA } from "../db/schema.ts";
import { openSqlite } from "../db/sqlite.ts";
import type { Tx } from "../db/tables.ts";
import { type BackupInfo, type Page, pagesOfFile, pagesOfTables, readBack } from "./backup.ts";
import { backedUpTables, type TableKeys } from "./backup-tables.ts";

const MINUTE_MS = 60_000;

export async function holdsAccounts(tx: Tx): Promise<boolean> {
  return Boolean(await tx.selectFrom("accounts").select("id").limit(1).executeTakeFirst());
}

function fill(database: Database, tables: TableKeys, pages: AsyncIterable<Page>): Promise<void> {
  return database.write(async (tx) => {
    if (await holdsAccounts(tx))
      throw new Error(
        "This database already holds accounts. Restore into an empty DATA_DIR or DATABASE_URL.",
      );
    for (const table of tables.keys()) await tx.deleteFrom(table as never).execute();
    for await (const { table, rows } of pages)
      if (tables.has(table))
        await tx
          .insertInto(table as never)
          .values(rows as never)
          .execute();
  });
}

/** Fills an empty database, in one transaction. An older backup first becomes a database of its day, and is migrated. */
export async function restore(database: Database, file: string, info?: BackupInfo): Promise<void> {
  const { schema } = info ?? (await readBack(file));
  const tables = await backedUpTables(CURRENT_SCHEMA);
  if (schema === CURRENT_SCHEMA) return fill(database, tables, pagesOfFile(file));

  // Without a name, SQLite keeps a database in a temporary file that nobody else can open.
  const older = await openSqlite("", schema);
  try {
    await fill(older, await backedUpTables(schema), pagesOfFile(file));
    await older.migrate();
    await older.read((tx) => fill(database, tables, pagesOfTables(tx, tables)));
  } finally {
    await older.close();
  }
}

function age(milliseconds: number): string {
  if (milliseconds < 0) return "which is ahead of this machine's clock";
  const minutes = Math.floor(milliseconds / MINUTE_MS);
  const words = new Intl.RelativeTimeFormat("en");
  if (minutes < 120) return words.format(-minutes, "minute");
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? words.format(-hours, "hour") : words.format(-Math.floor(hours / 24), "day");
}

/** A backup that states no time was made on the day that its families had reached. */
async function lastDayOf(tx: Tx): Promise<string | undefined> {
  const latest = await tx
    .selectFrom("clocks")
    .innerJoin("families", "families.familyId", "clocks.familyId")
    .select("families.data")
    .orderBy("dueAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return latest && (JSON.parse(latest.data) as Family).today;
}

/** How old a restored backup is, and what the family will see. */
export async function afterRestore(database: Database, { madeAt }: BackupInfo, now: Date): Promise<string> {
  const made = madeAt ?? (await database.read(lastDayOf));
  const dated = made?.replace(/T(\d\d:\d\d).*/, " at $1 UTC");
  return [
    ...(made ? [`The backup was made on ${dated}, ${age(Number(now) - Date.parse(made))}.`] : []),
    "What the family will see once the server runs:",
    "- Every device must sign in again, with the passwords, PINs and join codes of that time.",
    "- Allowances that have fallen due since are paid, each dated on its own payday.",
    "- Each device lists its changes of the last 30 days that the backup lacks, and offers to send them again.",
    "- Whoever was deleted since is back, and the device that deleted them asks to do so again.",
  ].join("\n");
}
