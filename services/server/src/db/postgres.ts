import { Socket } from "node:net";

import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from "kysely";
import type { ClientConfig, Pool } from "pg";

import { type Database, migrated } from "./database.ts";
import { migrate } from "./migrate.ts";
import { shareChanges } from "./postgres-changes.ts";
import { schemaOf } from "./schema.ts";
import type { Tables } from "./tables.ts";

const SILENCE_MS = 12_000;

// Writes that wait for a locked family give their connections back before others stop waiting for one.
const TIMEOUTS: ClientConfig = {
  lock_timeout: 3000,
  connectionTimeoutMillis: 5000,
  statement_timeout: 10_000,
  idle_in_transaction_session_timeout: 10_000,
  // pg's own query_timeout would put a half-open connection back into the pool, in the middle of its transaction.
  stream() {
    const socket = new Socket();
    return socket.setTimeout(SILENCE_MS, () => socket.destroy());
  },
};

const MOST_PREPARED = 500;
const MOST_PREPARED_VALUES = 200;

/** pg parses and plans a statement once for each connection only if it has a name. */
function preparing(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string, { length }: unknown[]): string | undefined => {
    if (length > 0 && length <= MOST_PREPARED_VALUES && names.size < MOST_PREPARED && !names.has(text))
      names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ name: nameOf(text, values), text, values });
      return { query, release: () => client.release() } as PostgresPoolClient;
    },
  };
}

/** Runs no migration. */
export async function connectPostgres(connectionString: string): Promise<Database> {
  // Loaded here, so that a server on SQLite does not hold it in memory.
  const { default: pg } = await import("pg");
  // A lost connection fails the query that uses it, and the pool makes a new one.
  const ignore = (): void => {};
  const newPool = (config: ClientConfig): Pool =>
    new pg.Pool({ connectionString, ...config })
      .on("error", ignore)
      .on("connect", (client) => client.on("error", ignore));

  const pool = newPool(TIMEOUTS);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparing(pool) }) });
  await schemaOf(db);
  const shared = await shareChanges(pool, () => new pg.Client({ connectionString, ...TIMEOUTS }));

  return {
    write: (work) => db.transaction().execute(work),
    read: (work) => db.transaction().setIsolationLevel("repeatable read").execute(work),
    peek: (work) => work(db),
    changes: shared.changes,
    announce: shared.announce,
    scrub: async () => {},
    migrate(upTo) {
      // A migration may take long, or wait for another server's, so it has no timeouts.
      const patient = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: newPool({}) }) });
      return migrate(patient, "postgres", upTo).finally(() => patient.destroy());
    },
    close: () => shared.close().then(() => db.destroy()),
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  return migrated(await connectPostgres(connectionString));
}
