import { randomBytes } from "node:crypto";

import { groupedCode } from "@pocket/rules";

import manifest from "../../../package.json";
import { setPassword } from "./auth/accounts.ts";
import type { Database } from "./db/database.ts";
import { openSqlite } from "./db/sqlite.ts";
import { DEMO, liveSampleFamily } from "./demo/sample-family.ts";
import { backUp, restore } from "./operator/backup.ts";
import { openDatabase, placeOfData } from "./operator/open-database.ts";
import { requireEncryption, serve } from "./operator/serve.ts";
import { readSettings, type Settings } from "./operator/settings.ts";

const HELP = `pocket-money                        serves the app and its API
pocket-money demo                   serves a sample family, which is gone when it stops
pocket-money backup FILE            writes a backup, also while the server runs
pocket-money restore FILE           fills an empty database from a backup
pocket-money reset-password EMAIL   gives a parent a new password and signs out their devices
pocket-money --version

Settings, as environment variables:
  PORT, HOST            where to listen (4280, localhost)
  DATA_DIR              the folder of the SQLite database (~/.pocket-money)
  DATABASE_URL          a PostgreSQL database to use instead
  TLS_CERT, TLS_KEY     PEM files, to speak HTTPS
  TRUST_PROXY           the address of a proxy that speaks HTTPS for this server
  SMTP_URL, MAIL_FROM   to send password reset codes`;

async function withDatabase<T>(
  settings: Settings,
  mayCreate: boolean,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(settings, mayCreate);
  return work(database).finally(() => database.close());
}

/** Each action returns what to print. One that takes an argument needs it. */
const ACTIONS: Record<string, (settings: Settings, argument: string) => Promise<string>> = {
  async serve(settings) {
    requireEncryption(settings);
    const address = await serve(settings, await openDatabase(settings, true));
    return `Pocket Money is at ${address}, with its data in ${placeOfData(settings)}`;
  },

  async demo(settings) {
    requireEncryption(settings);
    const database = await openSqlite(":memory:");
    const codes = await liveSampleFamily(database, new Date());
    return [
      `The demo is at ${await serve(settings, database)}. Nothing is kept when it stops.`,
      `As the parent, sign in with ${DEMO.email} and the password "${DEMO.password}".`,
      ...Object.entries(codes).map(
        ([name, code]) => `As ${name}, join with the code ${groupedCode(code)} and the PIN ${DEMO.pin}.`,
      ),
    ].join("\n");
  },

  async backup(settings, file) {
    return `Wrote ${await withDatabase(settings, false, (database) => backUp(database, file))} rows to ${file}`;
  },

  async restore(settings, file) {
    const rowCount = await withDatabase(settings, true, (database) => restore(database, file));
    return `Restored ${rowCount} rows into ${placeOfData(settings)}. Every device must sign in again.`;
  },

  async "reset-password"(settings, email) {
    const password = randomBytes(12).toString("base64url");
    const exists = await withDatabase(settings, false, (database) =>
      setPassword({ database }, email.trim().toLowerCase(), password),
    );
    if (!exists) throw new Error(`No account has the email ${email}.`);
    return `The new password is ${password}`;
  },
};

async function main(words: string[]): Promise<string> {
  if (words.some((word) => /^(--help|-h|help)$/.test(word))) return HELP;
  if (words.some((word) => /^(--version|-v)$/.test(word))) return manifest.version;
  const [name = "serve", ...rest] = words;
  const action = Object.hasOwn(ACTIONS, name) ? ACTIONS[name] : undefined;
  if (!action || rest.length !== action.length - 1)
    throw new Error(`"${words.join(" ")}" is not a whole command. See pocket-money --help.`);
  return action(readSettings(process.env), rest[0] ?? "");
}

try {
  console.log(await main(process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
