import { EventEmitter } from "node:events";

import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect } from "kysely";

import * as initial from "./migrations/001-initial.ts";
import type { Tables, Tx } from "./tables.ts";

const CHANNEL = "family_changed";
const RELISTEN_MS = 1000;

/** Feature code gets only a transaction: on SQLite's one connection, anything else would wait for it forever. */
export interface Database {
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** One consistent read. */
  read<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** Emits a family's id as the event's name, on every server. */
  changes: EventEmitter;
  announce(familyId: string): Promise<void>;
  /** Leaves nothing of deleted rows in SQLite's files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

async function migrated(db: Kysely<Tables>): Promise<Kysely<Tables>> {
  const provider = { getMigrations: async () => ({ "001-initial": initial }) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  return db;
}

export async function openSqlite(file: string): Promise<Database> {
  const database = new Sqlite(file);
  for (const pragma of ["journal_mode = WAL", "synchronous = FULL", "secure_delete = ON"])
    database.pragma(pragma);
  const db = await migrated(new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }));
  const changes = new EventEmitter().setMaxListeners(0);
  const transact: Database["write"] = (work) => db.transaction().execute(work);
  return {
    write: transact,
    read: transact,
    changes,
    announce: async (familyId) => void changes.emit(familyId),
    scrub: async () => void (await sql`pragma wal_checkpoint(truncate)`.execute(db)),
    close: () => db.destroy(),
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const { default: pg } = await import("pg");
  // A lost connection fails the query that uses it, and the pool makes a new one.
  const ignore = (): void => {};
  const pool = new pg.Pool({ connectionString })
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  const db = await migrated(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }));
  const changes = new EventEmitter().setMaxListeners(0);

  let isOpen = true;
  let listener = new pg.Client();
  const listen = async (): Promise<void> => {
    if (!isOpen) return;
    listener = new pg.Client({ connectionString });
    listener.on("error", ignore).on("notification", ({ payload }) => changes.emit(payload ?? ""));
    listener.once("end", () => setTimeout(listen, RELISTEN_MS).unref());
    await listener
      .connect()
      .then(() => listener.query(`listen ${CHANNEL}`))
      // Notifications sent while the connection was down are lost, so every waiting sync looks again.
      .then(() =>
        changes
          .eventNames()
          .filter((name) => name !== "error")
          .forEach((name) => changes.emit(name)),
      )
      .catch(ignore);
  };
  await listen();

  return {
    write: (work) => db.transaction().execute(work),
    read: (work) => db.transaction().setIsolationLevel("repeatable read").execute(work),
    changes,
    announce: async (familyId) => void (await sql`select pg_notify(${CHANNEL}, ${familyId})`.execute(db)),
    scrub: async () => {},
    async close() {
      isOpen = false;
      await Promise.all([listener.end(), db.destroy()]);
    },
  };
}
