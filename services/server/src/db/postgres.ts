import { Socket } from "node:net";

import { Kysely, PostgresDialect, type PostgresPool } from "kysely";
import type { ClientConfig, Pool, PoolClient } from "pg";

import { type Database, migrated, type Work } from "./database.ts";
import { inGroups, outcomesOf } from "./groups.ts";
import { migrate } from "./migrate.ts";
import { shareChanges } from "./postgres-changes.ts";
import { schemaOf } from "./schema.ts";
import type { Tables, Tx } from "./tables.ts";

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
const MOST_PREPARED_VALUES = 800;

const ignore = (): void => {};

type Query = (text: string, values?: unknown[]) => Promise<unknown>;

/** pg parses and plans a statement once for each connection only if it has a name. */
function preparing(): (client: PoolClient) => Query {
  const names = new Map<string, string>();
  const nameOf = (text: string, { length }: unknown[]): string | undefined => {
    if (length > 0 && length <= MOST_PREPARED_VALUES && names.size < MOST_PREPARED && !names.has(text))
      names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return (client) =>
    (text, values = []) => {
      // Statements that are given together leave in one packet.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      return client.query({ name: nameOf(text, values), text, values });
    };
}

function kyselyOn(connect: () => Promise<{ query: Query; release(): void }>): Tx {
  const pool = { connect, end: async () => {} } as PostgresPool;
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Kysely's own transaction waits for each statement's answer before it sends the next, which `inOrder` must not. */
function workOn(pool: Pool): Pick<Database, "write" | "read" | "peek"> {
  const queryOn = preparing();
  const bound = new WeakMap<PoolClient, Tx>();
  function boundTo(client: PoolClient): Tx {
    const connection = { query: queryOn(client), release: ignore };
    const tx = kyselyOn(async () => connection);
    bound.set(client, tx);
    return tx;
  }
  async function connected<T>(work: (tx: Tx, client: PoolClient) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    return work(bound.get(client) ?? boundTo(client), client).finally(() => client.release());
  }
  function transaction<T>(begin: string, work: Work<T>): Promise<T> {
    return connected(async (tx, client) => {
      try {
        await client.query(begin);
        const result = await work(tx);
        await client.query("commit");
        return result;
      } catch (error) {
        await client.query("rollback");
        throw error;
      }
    });
  }
  /** On one connection, so that their statements share packets. */
  function peekTogether(works: Work<unknown>[]): Promise<unknown>[] {
    return outcomesOf(
      connected((tx) => Promise.allSettled(works.map((work) => work(tx)))),
      works.length,
    );
  }
  return {
    write: (work) => transaction("begin", work),
    read: (work) => transaction("begin isolation level repeatable read", work),
    peek: inGroups(peekTogether) as Database["peek"],
  };
}

/** Runs no migration. */
export async function connectPostgres(connectionString: string): Promise<Database> {
  // Loaded here, so that a server on SQLite does not hold it in memory.
  const { default: pg } = await import("pg");
  // A lost connection fails the query that uses it, and the pool makes a new one.
  const newPool = (config: ClientConfig): Pool =>
    new pg.Pool({ connectionString, ...config })
      .on("error", ignore)
      .on("connect", (client) => client.on("error", ignore));

  const pool = newPool({ ...TIMEOUTS, pipeline: true });
  const work = workOn(pool);
  await work.peek(schemaOf);
  const shared = await shareChanges(pool, () => new pg.Client({ connectionString, ...TIMEOUTS }));

  return {
    ...work,
    changes: shared.changes,
    announce: shared.announce,
    scrub: async () => {},
    migrate(upTo) {
      // A migration may take long, or wait for another server's, so it has no timeouts.
      const patient = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: newPool({}) }) });
      return migrate(patient, "postgres", upTo).finally(() => patient.destroy());
    },
    close: () => shared.close().then(() => pool.end()),
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  return migrated(await connectPostgres(connectionString));
}
