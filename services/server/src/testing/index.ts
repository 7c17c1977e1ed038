import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { Scope } from "@pocket/rules";
import axios, { type AxiosAdapter, AxiosError } from "axios";
import type { InjectOptions } from "fastify";
import pg from "pg";

import { type AppOptions, buildApp } from "../app.ts";
import type { Database } from "../db/database.ts";
import { openPostgres } from "../db/postgres.ts";
import { openSqlite } from "../db/sqlite.ts";
import { writeFamily } from "../writes/write.ts";
import { payDueFamilies } from "../payday/clock.ts";
import type { Services } from "../services.ts";
import { checkLocalReceipt } from "../subscription/receipts.ts";

export * from "./family.ts";
export * from "./long-history.ts";
export * from "./put-back.ts";
export { backUp } from "../operator/backup.ts";
export { restore } from "../operator/restore.ts";
export { DEMO, liveSampleFamily } from "../demo/sample-family.ts";
export { issueToken } from "../auth/tokens.ts";

export interface TestServer {
  url: string;
  /** For a client, without a socket. It obeys `network`. */
  adapter: AxiosAdapter;
  network: { offline: boolean; losesReplies: boolean };
  database: Database;
  /** Moves the server's clock. Unless `ticks` is false, the payday clock then ticks. */
  setTime(instant: string, ticks?: boolean): Promise<void>;
  /** Starts a new server on the same database. */
  restart(): Promise<void>;
  /** Changes a family's records past the commands, to plant a fault or a long history. */
  tamper(familyId: string, rule: (scope: Scope) => unknown): Promise<unknown>;
  close(): Promise<void>;
}

export interface TestServerOptions
  extends AppOptions, Partial<Pick<Services, "sendMail" | "signUp" | "checkReceipt" | "backups">> {
  now: string;
  postgresUrl?: string;
  file?: string;
}

/** The address of a new, empty database on the same PostgreSQL server. */
async function freshPostgres(postgresUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Pool({ connectionString: postgresUrl });
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(postgresUrl), { pathname: name }).href;
}

/** The real server on a throw-away database (in memory, unless another is named), with a clock that stands still. */
export async function startTestServer({
  postgresUrl,
  file = ":memory:",
  sendMail,
  signUp,
  checkReceipt = checkLocalReceipt,
  backups,
  ...options
}: TestServerOptions): Promise<TestServer> {
  let now = new Date(options.now);
  const database = await (postgresUrl ? openPostgres(await freshPostgres(postgresUrl)) : openSqlite(file));
  const services = { database, now: () => now, checkReceipt, sendMail, signUp, backups };
  const network = { offline: false, losesReplies: false };
  let app = await buildApp(services, { logs: true, ...options });
  const url = await app.listen({ port: 0, host: "127.0.0.1" });

  async function stop(): Promise<void> {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
  }

  return {
    url,
    network,
    database,
    async adapter(config) {
      const request = {
        method: config.method as "GET",
        url: axios.getUri({ ...config, baseURL: "" }),
        headers: config.headers.toJSON(true),
        body: config.data,
      };
      const reply = network.offline ? undefined : await app.inject(request as InjectOptions);
      if (!reply || network.losesReplies) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      return {
        status: reply.statusCode,
        statusText: reply.statusMessage,
        headers: {},
        data: reply.body,
        config,
      };
    },
    async setTime(instant, ticks = true) {
      now = new Date(instant);
      if (ticks) await payDueFamilies(services, (error) => app.log.error(error));
    },
    async restart() {
      await stop();
      // Callers must see their old connections end before they send again.
      await sleep(20);
      app = await buildApp(services, { logs: true, ...options });
      await app.listen({ port: Number(new URL(url).port), host: "127.0.0.1" });
    },
    tamper: (familyId, rule) => writeFamily(services, familyId, ({ apply }) => apply(rule)),
    close: () => stop().then(() => database.close()),
  };
}
