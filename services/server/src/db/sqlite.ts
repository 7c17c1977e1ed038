import { EventEmitter } from "node:events";

import { oneAtATime } from "@pocket/rules";
import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";

import type { Database, Work } from "./database.ts";
import { migrate, requireKnownSchema } from "./migrate.ts";
import type { Tables } from "./tables.ts";

interface Waiting {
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

  const changes = new EventEmitter().setMaxListeners(0);
  return {
    write: inGroups("immediate"),
    read: inGroups("deferred"),
    changes,
    announce: async (familyIds, childIds) =>
      familyIds.forEach((familyId) => changes.emit(familyId, childIds)),
    scrub: () => inTurn(async () => void sqlite.pragma("wal_checkpoint(truncate)")),
    close: () => inTurn(() => db.destroy()),
  };
}
