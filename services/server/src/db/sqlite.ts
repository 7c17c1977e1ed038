import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { oneAtATime } from "@pocket/rules";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";

import { type Database, migrated, type Work } from "./database.ts";
import { migrate } from "./migrate.ts";
import { schemaOf } from "./schema.ts";
import type { Tables } from "./tables.ts";

const LOCK_PATIENCE_MS = 5000;
const LOCK_RETRY_MS = 20;
const SCRUB_RETRY_MS = 500;

interface Waiting {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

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

  async function runTogether(kind: "deferred" | "immediate", group: Waiting[]): Promise<void> {
    // A savepoint copies every page that is touched, and work on its own needs none.
    const [only, another] = group;
    if (only && !another) return transaction(kind, only.work).then(only.resolve, only.reject);
    const answers: (() => void)[] = [];
    try {
      await transaction(kind, async () => {
        for (const { work, resolve, reject } of group) {
          try {
            const result = await (kind === "immediate" ? alone(work) : work(db));
            answers.push(() => resolve(result));
          } catch (error) {
            // A full disk ends the whole transaction.
            if (!sqlite.inTransaction) throw error;
            answers.push(() => reject(error));
          }
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  /** Work that arrives together shares one transaction, and so one lock and one flush to disk. */
  function inGroups(kind: "deferred" | "immediate"): Database["write"] {
    const waiting: Waiting[] = [];
    return <T>(work: Work<T>) =>
      new Promise<T>((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1)
          setImmediate(() => void runTogether(kind, waiting.splice(0)));
      });
  }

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
  const read = inGroups("deferred");
  return {
    write: inGroups("immediate"),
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
