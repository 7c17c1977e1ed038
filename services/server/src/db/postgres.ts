import { EventEmitter } from "node:events";

import { Kysely, PostgresDialect, sql } from "kysely";

import type { Database } from "./database.ts";
import { migrate, requireKnownSchema } from "./migrate.ts";
import type { Tables } from "./tables.ts";

const CHANNEL = "family_changed";
const RELISTEN_MS = 1000;
const CONNECT_PATIENCE_MS = 5000;

export async function openPostgres(connectionString: string): Promise<Database> {
  // Loaded here, so that a server on SQLite does not hold it in memory.
  const { default: pg } = await import("pg");
  // A lost connection fails the query that uses it, and the pool makes a new one.
  const ignore = (): void => {};
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_PATIENCE_MS })
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await requireKnownSchema(db);
  await migrate(db, "postgres");

  const changes = new EventEmitter().setMaxListeners(0);
  const wake = (topics: (string | symbol)[], childIds?: string[]): void =>
    topics.forEach((topic) => topic !== "error" && changes.emit(topic, childIds));
  let isOpen = true;
  let listener = new pg.Client();
  const listen = async (): Promise<void> => {
    if (!isOpen) return;
    listener = new pg.Client({ connectionString });
    listener.on("error", ignore).on("notification", ({ payload = "" }) => {
      const { familyIds, childIds } = JSON.parse(payload);
      wake(familyIds, childIds);
    });
    listener.once("end", () => setTimeout(listen, RELISTEN_MS).unref());
    await listener
      .connect()
      .then(() => listener.query(`listen ${CHANNEL}`))
      // Notifications sent while the connection was down are lost, so every waiting sync looks again.
      .then(() => wake(changes.eventNames()))
      .catch(ignore);
  };
  await listen();

  return {
    write: (work) => db.transaction().execute(work),
    read: (work) => db.transaction().setIsolationLevel("repeatable read").execute(work),
    changes,
    announce: async (familyIds, childIds) =>
      void (await sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ familyIds, childIds })})`.execute(db)),
    scrub: async () => {},
    async close() {
      isOpen = false;
      await Promise.all([listener.end(), db.destroy()]);
    },
  };
}
