import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { oneAtATime } from "@pocket/rules";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";

import { type Database, migrated, type Work } from "./database.ts";
import { inGroups, outcomesOf } from "./groups.ts";
import { migrate } from "./migrate.ts";
import { schemaOf } from "./schema.ts";
import type { Tables } from "./tables.ts";

const LOCK_PATIENCE_MS = 5000;
const LOCK_RETRY_MS = 20;
const SCRUB_RETRY_MS = 500;

/** Runs no migration. */
export async function connectSqlite(file: string): Promise<Database> {
  const sqlite = new Sqlite(file);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const run = (text: string): unknown => statements.memo(text).run();
  const database = { prepare: (text: string) => statements.memo(text), close: () => sqlite.close() };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  const inTurn = oneAtATime();

  function tryTransaction<T>(kind: "deferred" | "immediate", work: Work<T>): Promise<T> {
    return inTurn(async () => {
      run(`begin ${kind}`);
      try {
        const result = await work(db);
        run("commit");
        return result;
      } finally {
        if (sqlite.inTransaction) run("rollback");
      }
    });
  }

  /** Waits for another program's lock here, since SQLite's own waiting would stop the whole process. */
  async function transaction<T>(kind: "deferred" | "immediate", work: Work<T>): Promise<T> {
    for (const givesUpAt = performance.now() + LOCK_PATIENCE_MS; ; await sleep(LOCK_RETRY_MS)) {
      try {
        return await tryTransaction(kind, work);
      } catch (error) {
        const isLocked = error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY");
        if (!isLocked || performance.now() > givesUpAt) throw error;
      }
    }
  }

  let nextScrub: NodeJS.Timeout | undefined;
  function scrub(): Promise<void> {
    return inTurn(async () => {
      clearTimeout(nextScrub);
      const isHeldUp = sqlite.open && sqlite.pragma("wal_checkpoint(truncate)", { simple: true });
      if (isHeldUp) nextScrub = setTimeout(() => void scrub().catch(() => {}), SCRUB_RETRY_MS).unref();
    });
  }

  /** A savepoint lets one write fail alone. */
  async function alone(work: Work<unknown>): Promise<unknown> {
    run("savepoint one");
    try {
      return await work(db);
    } catch (error) {
      if (sqlite.inTransaction) run("rollback to one");
      throw error;
    } finally {
      if (sqlite.inTransaction) run("release one");
    }
  }

  /** Work that arrives together shares one transaction, and so one lock and one flush to disk. */
  function together(kind: "deferred" | "immediate", works: Work<unknown>[]): Promise<unknown>[] {
    // A savepoint copies every page that is touched, and work on its own needs none.
    if (works.length === 1) return works.map((work) => transaction(kind, work));
    const all = transaction(kind, async () => {
      const outcomes: PromiseSettledResult<unknown>[] = [];
      for (const work of works) {
        try {
          outcomes.push({
            status: "fulfilled",
            value: await (kind === "immediate" ? alone(work) : work(db)),
          });
        } catch (reason) {
          // A full disk ends the whole transaction.
          if (!sqlite.inTransaction) throw reason;
          outcomes.push({ status: "rejected", reason });
        }
      }
      return outcomes;
    });
    return outcomesOf(all, works.length);
  }
  const grouped = (kind: "deferred" | "immediate"): Database["write"] =>
    inGroups((works: Work<unknown>[]) => together(kind, works)) as Database["write"];

  try {
    await schemaOf(db);
    for (const pragma of [
      "journal_mode = WAL",
      "synchronous = FULL",
      "secure_delete = ON",
      "temp_store = MEMORY",
      "busy_timeout = 0",
    ])
      sqlite.pragma(pragma);
  } catch (error) {
    sqlite.close();
    throw error;
  }

  const changes = new EventEmitter().setMaxListeners(0);
  const read = grouped("deferred");
  return {
    write: grouped("immediate"),
    read,
    peek: read,
    changes,
    announce: async (familyIds, childIds) =>
      familyIds.forEach((familyId) => changes.emit(familyId, childIds)),
    scrub,
    // The scrub also finishes one that a crash cut short.
    migrate: (upTo) => transaction("immediate", () => migrate(db, "sqlite", upTo)).then(scrub),
    close: () => inTurn(() => db.destroy()),
  };
}

export async function openSqlite(file: string, upTo?: string): Promise<Database> {
  return migrated(await connectSqlite(file), upTo);
}
