import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";

import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";

import { buildApp } from "../app.ts";
import { smtpSender } from "../auth/mail.ts";
import type { Database } from "../db/database.ts";
import { loggable } from "../http/errors.ts";
import { isLoopback } from "../http/loopback.ts";
import { originOf } from "../http/origin.ts";
import { type PaydayClock, startPaydayClock } from "../payday/clock.ts";
import type { Services } from "../services.ts";
import { checkLocalReceipt } from "../subscription/receipts.ts";
import { openDatabase } from "./open-database.ts";
import type { Settings } from "./settings.ts";
import { type Upkeep, upkeepOf } from "./upkeep.ts";

// After a signal, requests have this long to finish, and the process ends at the latest after the second time.
const REQUESTS_END_MS = 4000;
const PROCESS_ENDS_MS = 8000;

export interface Serving {
  app: FastifyInstance;
  port: number;
  origin: string;
}

export function requireEncryption({ host, tls, trustProxy, allowsPlainHttp }: Settings): void {
  if (!isLoopback(host) && !tls && !trustProxy && !allowsPlainHttp)
    throw new Error(
      'Beyond this machine, traffic must be encrypted: run "pocket-money home", or set TLS_CERT and TLS_KEY, or TRUST_PROXY.',
    );
}

/** Gives the port that it got. `setting` is the name by which the operator chooses it. */
export async function listen(
  app: FastifyInstance,
  host: string,
  port: number,
  setting: string,
): Promise<number> {
  await app.listen({ port, host }).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Error(
      code === "EADDRINUSE"
        ? `Port ${port} is taken by another program. Choose another with ${setting}.`
        : `The server cannot listen on HOST ${host} and ${setting} ${port}: ${message}`,
    );
  });
  return (app.server.address() as AddressInfo).port;
}

function explainTls(error: NodeJS.ErrnoException): never {
  if (!error.code?.startsWith("ERR_OSSL")) throw error;
  throw new Error("TLS_CERT and TLS_KEY must be a certificate and its key, as PEM files.");
}

/** Serves the API and the web app, and runs the payday clock, until a signal ends it. */
export async function serve(settings: Settings, database: Database, upkeep?: Upkeep): Promise<Serving> {
  const { host, smtp, tls, signUp } = settings;
  const services: Services = {
    database,
    now: () => new Date(),
    checkReceipt: checkLocalReceipt,
    sendMail: smtp && (await smtpSender(smtp.url, smtp.from)),
    signUp,
    backups: upkeep?.backups,
    isAiling: () => clock.hasStopped() || Boolean(upkeep?.isDamaged()),
  };
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const app = await buildApp(services, {
    ...settings,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    logs: true,
  }).catch(explainTls);
  const clock: PaydayClock = startPaydayClock(services, (error) =>
    app.log.error(loggable(error), "payday failed"),
  );
  const port = await listen(app, host, settings.port, "PORT");
  upkeep?.start(app.log);

  closeWithGrace({ delay: PROCESS_ENDS_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal(loggable(err), "server failed");
    // A connection whose waiting sync is answered now is not kept alive, and one that stalls is not waited for.
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), REQUESTS_END_MS);
    await Promise.all([app.close(), clock.stop(), upkeep?.stop()]);
    await database.close();
  });
  return { app, port, origin: originOf(tls ? "https" : "http", host, port) };
}

/** Serves the operator's own data, and looks after it. */
export async function serveStored(settings: Settings): Promise<Serving> {
  requireEncryption(settings);
  const upkeep = upkeepOf(settings, await openDatabase(settings, "begin"));
  return serve(settings, upkeep.database, upkeep);
}
