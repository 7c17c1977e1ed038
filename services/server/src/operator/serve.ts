import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";

import { Cron } from "croner";

import { buildApp } from "../app.ts";
import type { Database } from "../db/database.ts";
import { loggable } from "../http/errors.ts";
import { isLoopback } from "../http/loopback.ts";
import { payDueFamilies } from "../payday/clock.ts";
import { checkLocalReceipt, smtpSender } from "../services.ts";
import type { Settings } from "./settings.ts";

const EVERY_THREE_SECONDS = "*/3 * * * * *";

export function requireEncryption({ host, tls, trustProxy, allowsPlainHttp }: Settings): void {
  if (!isLoopback(host) && !tls && !trustProxy && !allowsPlainHttp)
    throw new Error(
      "Beyond this machine, traffic must be encrypted: set TLS_CERT and TLS_KEY, or TRUST_PROXY.",
    );
}

function explained(error: NodeJS.ErrnoException, { host, port }: Settings): never {
  if (error.code === "EADDRINUSE")
    throw new Error(`Port ${port} is taken by another program. Choose another with PORT.`);
  if (error.code?.startsWith("ERR_OSSL"))
    throw new Error("TLS_CERT and TLS_KEY must be a certificate and its key, as PEM files.");
  throw new Error(`The server cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
}

/** Serves the API and the web app, and runs the payday clock, until a signal ends it. Returns its address. */
export async function serve(settings: Settings, database: Database): Promise<string> {
  const { host, port, smtp, tls, signUp } = settings;
  const sendMail = smtp && (await smtpSender(smtp.url, smtp.from));
  const services = { database, now: () => new Date(), checkReceipt: checkLocalReceipt, sendMail, signUp };
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const fail = (error: NodeJS.ErrnoException): never => explained(error, settings);
  const app = await buildApp(services, {
    ...settings,
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    logs: true,
  }).catch(fail);
  await app.listen({ port, host }).catch(fail);

  const logFailure = (error: unknown): void => app.log.error(loggable(error), "payday failed");
  const clock = new Cron(EVERY_THREE_SECONDS, { protect: true, catch: logFailure }, () =>
    payDueFamilies(services, logFailure),
  );
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      clock.stop();
      // A connection whose waiting sync is answered now would otherwise be kept alive for a minute.
      setInterval(() => app.server.closeIdleConnections(), 100).unref();
      void app.close().then(() => database.close());
    });
  }
  return `http${tls ? "s" : ""}://${host.includes(":") ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}
