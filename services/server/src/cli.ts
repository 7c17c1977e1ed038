import { randomBytes } from "node:crypto";
import { mkdirSync, readFileSync } from "node:fs";
import { homedir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { Cron } from "croner";

import { buildApp } from "./app.ts";
import { setPassword } from "./auth/account-routes.ts";
import { type Database, openPostgres, openSqlite } from "./db/database.ts";
import { payDueFamilies } from "./payday/clock.ts";
import { checkLocalReceipt } from "./services.ts";

const HELP = `pocket-money                        serves the app and its API
pocket-money reset-password EMAIL   gives a parent a new password and signs out their devices

Settings: PORT, HOST, DATA_DIR, DATABASE_URL, TLS_CERT, TLS_KEY, TRUST_PROXY`;

const { PORT = "4280", HOST = "localhost", DATA_DIR = join(homedir(), ".pocket-money") } = process.env;
const { DATABASE_URL, TLS_CERT, TLS_KEY, TRUST_PROXY } = process.env;

function openDatabase(): Promise<Database> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(join(DATA_DIR, "pocket-money.sqlite"));
}

async function serve(): Promise<void> {
  const tls = TLS_CERT && TLS_KEY ? { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } : undefined;
  if (!/^(localhost|127\.[\d.]+|::1)$/.test(HOST) && !tls && !TRUST_PROXY) {
    throw new Error(
      "Beyond this machine, traffic must be encrypted: set TLS_CERT and TLS_KEY, or TRUST_PROXY.",
    );
  }
  const services = { database: await openDatabase(), now: () => new Date(), checkReceipt: checkLocalReceipt };
  const webRoot = fileURLToPath(new URL("../dist/web", import.meta.url));
  const app = await buildApp(services, { webRoot, tls, trustProxy: TRUST_PROXY, logs: true });
  await app.listen({ port: Number(PORT), host: HOST });

  const logFailure = (error: unknown): void =>
    app.log.error({ stack: (error as Error).stack }, "payday failed");
  const clock = new Cron("*/3 * * * * *", { protect: true, catch: logFailure }, () =>
    payDueFamilies(services, logFailure),
  );
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      clock.stop();
      void app.close().then(() => services.database.close());
    });
  }
  console.log(
    `Pocket Money is at http${tls ? "s" : ""}://${HOST}:${PORT}, with its data in ${DATABASE_URL ? "PostgreSQL" : DATA_DIR}`,
  );
}

async function resetPassword(email: string): Promise<void> {
  const database = await openDatabase();
  const password = randomBytes(12).toString("base64url");
  const exists = await setPassword({ database }, email.trim().toLowerCase(), password).finally(() =>
    database.close(),
  );
  if (!exists) throw new Error(`No account has the email ${email}.`);
  console.log(`The new password is ${password}`);
}

const [action, email] = process.argv.slice(2);
try {
  if (!action) await serve();
  else if (action === "reset-password" && email) await resetPassword(email);
  else {
    console.log(HELP);
    process.exitCode = action === "--help" ? 0 : 2;
  }
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
