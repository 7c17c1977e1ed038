import { type Kysely, Migrator } from "kysely";

import * as initial from "./migrations/001-initial.ts";
import * as news from "./migrations/002-news.ts";
import * as allowance from "./migrations/003-allowance.ts";
import * as ledger from "./migrations/004-ledger.ts";
import * as chores from "./migrations/005-chores.ts";
import * as account from "./migrations/006-account.ts";
import * as storage from "./migrations/007-storage.ts";
import type { Tables } from "./tables.ts";

export type DialectName = "sqlite" | "postgres";

const MIGRATIONS: Record<string, { up(db: Kysely<unknown>, dialect: DialectName): Promise<void> }> = {
  "001-initial": initial,
  "002-news": news,
  "003-allowance": allowance,
  "004-ledger": ledger,
  "005-chores": chores,
  "006-account": account,
  "007-storage": storage,
};

/** The newest migration. A backup names it, so that an older release can refuse what it does not know. */
export const SCHEMA_NAMES = Object.keys(MIGRATIONS);

export async function migrate(
  db: Kysely<Tables>,
  dialect: DialectName,
  upTo = SCHEMA_NAMES.at(-1) as string,
): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, { up }]) => [
    name,
    { up: (tx: Kysely<unknown>) => up(tx, dialect) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateTo(upTo);
  if (error) throw error;
}
