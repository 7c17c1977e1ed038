import { randomUUID } from "node:crypto";

import { AxiosError, type AxiosAdapter, getAdapter } from "axios";
import pg from "pg";

import { buildApp } from "../app.ts";
import { type Database, openPostgres, openSqlite } from "../db/database.ts";
import { payDueFamilies } from "../payday/clock.ts";
import { checkLocalReceipt } from "../services.ts";

export * from "./family.ts";

export interface TestServer {
  url: string;
  /** For a client. It obeys `network`. */
  adapter: AxiosAdapter;
  network: { offline: boolean; losesReplies: boolean };
  /** Moves the server's clock, and lets the payday clock tick. */
  setTime(instant: string): Promise<void>;
  close(): Promise<void>;
}

async function freshDatabase(postgresUrl: string): Promise<Database> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Pool({ connectionString: postgresUrl });
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return openPostgres(Object.assign(new URL(postgresUrl), { pathname: name }).href);
}

/** The real server on a throw-away database (in memory, unless `postgresUrl` is given), with a clock that stands still. */
export async function startTestServer(options: {
  now: string;
  postgresUrl?: string;
  webRoot?: string;
}): Promise<TestServer> {
  let now = new Date(options.now);
  const database = await (options.postgresUrl ? freshDatabase(options.postgresUrl) : openSqlite(":memory:"));
  const services = { database, now: () => now, checkReceipt: checkLocalReceipt };
  const app = await buildApp(services, { webRoot: options.webRoot, logs: true });
  const network = { offline: false, losesReplies: false };
  return {
    url: await app.listen({ port: 0, host: "127.0.0.1" }),
    network,
    async adapter(config) {
      const response = network.offline ? undefined : await getAdapter("http")({ ...config, proxy: false });
      if (!response || network.losesReplies) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      return response;
    },
    setTime(instant) {
      now = new Date(instant);
      return payDueFamilies(services, (error) => app.log.error(error));
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database.close();
    },
  };
}
