import { EventEmitter } from "node:events";

import { oneAtATime } from "@pocket/rules";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";

import type { Database, Work } from "./database.ts";
import { migrate, requireKnownSchema } from "./migrate.ts";
import type { Tables } from "./tables.ts";

interface WaitingWrite {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export async function openSqlite(file: string): Promise<Database> {
  const sqlite = new Sqlite(file);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: (text) => sqlite.prepare(text),
  });
  const run = (text: string): unknown => statements.memo(text).run();
  const database = { prepare: (text: string) => statements.memo(text), close: () => sqlite.close() };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  const inTurn = oneAtATime();

  function transaction<T>(kind: "deferred" | "immediate", work: Work<T>): Promise<T> {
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

  /** Writes that arrive together share one flush to disk. A savepoint lets each fail alone. */
  async function commitTogether(writes: WaitingWrite[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await transaction("immediate", async (tx) => {
        for (const { work, resolve, reject } of writes) {
          run("savepoint one");
          try {
            const result = await work(tx);
            answers.push(() => resolve(result));
          } catch (error) {
            // A full disk ends the whole transaction.
            if (!sqlite.inTransaction) throw error;
            run("rollback to one");
            answers.push(() => reject(error));
          }
          run("release one");
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
  }

  try {
    await requireKnownSchema(db);
    for (const pragma of [
      "journal_mode = WAL",
      "synchronous = FULL",
      "secure_delete = ON",
      "temp_store = MEMORY",
    ])
      sqlite.pragma(pragma);
    await transaction("immediate", () => migrate(db, "sqlite"));
  } catch (error) {
    sqlite.close();
    throw error;
  }

  const waiting: WaitingWrite[] = [];
  const changes = new EventEmitter().setMaxListeners(0);
  return {
    write: <T>(work: Work<T>) =>
      new Promise<T>((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1)
          setImmediate(() => void commitTogether(waiting.splice(0)));
      }),
    read: (work) => transaction("deferred", work),
    changes,
    announce: async (familyIds) => familyIds.forEach((familyId) => changes.emit(familyId)),
    scrub: () => inTurn(async () => void sqlite.pragma("wal_checkpoint(truncate)")),
    close: () => inTurn(() => db.destroy()),
  };
}
