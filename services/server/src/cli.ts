import { randomBytes } from "node:crypto";

import { groupedCode } from "@pocket/rules";

import manifest from "../../../package.json";
import { setPassword } from "./auth/accounts.ts";
import { type Database, isDamage } from "./db/database.ts";
import { openSqlite } from "./db/sqlite.ts";
import { DEMO, liveSampleFamily } from "./demo/sample-family.ts";
import { backUp, readBack } from "./operator/backup.ts";
import { connectDatabase, damageAndWayOut, openDatabase, placeOfData } from "./operator/open-database.ts";
import { afterRestore, restore } from "./operator/restore.ts";
import { requireEncryption, serve, serveStored } from "./operator/serve.ts";
import { readSettings, type Settings } from "./operator/settings.ts";

const HELP = `pocket-money                        serves the app and its API
pocket-money home                   serves a home network over HTTPS, and prints a QR code for devices
pocket-money demo                   serves a sample family, which is gone when it stops
pocket-money backup FILE            writes a backup, also while the server runs
pocket-money restore FILE           fills an empty database from a backup
pocket-money reset-password EMAIL   gives a parent a new password and signs out their devices
pocket-money --version

Settings, as environment variables:
  PORT, HOST            where to listen (4280, localhost; for home, every interface)
  SETUP_PORT            for home, the port of the set-up page (PORT + 1)
  SIGN_UP               "open" to all, or to the "first" family and whom it invites (open; for home, first)
  DATA_DIR              the folder of the SQLite database (~/.pocket-money)
  BACKUP_DIR            the folder of the daily backups, or "off" (DATA_DIR/backups; off on PostgreSQL)
  DATABASE_URL          a PostgreSQL database to use instead
  TLS_CERT, TLS_KEY     PEM files, to speak HTTPS
  TRUST_PROXY           the address of a proxy that speaks HTTPS for this server
  SMTP_URL, MAIL_FROM   to send password reset codes`;

const HOME_DEFAULTS = { HOST: "0.0.0.0", SIGN_UP: "first" };

async function using<T>(opening: Promise<Database>, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await opening;
  return work(database).finally(() => database.close());
}

/** Each action returns what to print. One that takes an argument needs it. */
const ACTIONS: Record<string, (settings: Settings, argument: string) => Promise<string>> = {
  async serve(settings) {
    const { origin } = await serveStored(settings);
    return `Pocket Money is at ${origin}, with its data in ${placeOfData(settings)}`;
  },

  async home(settings) {
    // Loaded here, so that no other server holds the certificate libraries in memory.
    const { serveHome } = await import("./home/home.ts");
    return serveHome(settings);
  },

  async demo(settings) {
    requireEncryption(settings);
    const database = await openSqlite(":memory:");
    const codes = await liveSampleFamily(database, new Date());
    return [
      `The demo is at ${(await serve(settings, database)).origin}. Nothing is kept when it stops.`,
      `As the parent, sign in with ${DEMO.email} and the password "${DEMO.password}".`,
      ...Object.entries(codes).map(
        ([name, code]) => `As ${name}, join with the code ${groupedCode(code)} and the PIN ${DEMO.pin}.`,
      ),
    ].join("\n");
  },

  async backup(settings, file) {
    const { rowCount } = await using(connectDatabase(settings), (database) => backUp(database, file)).catch(
      (error: unknown) => {
        throw isDamage(error) ? new Error(damageAndWayOut(settings)) : error;
      },
    );
    return `Wrote ${rowCount} rows to ${file}`;
  },

  async restore(settings, file) {
    // Read first, so that a bad file leaves no new and empty database behind.
    const info = await readBack(file);
    const outlook = await using(openDatabase(settings, "restore"), async (database) => {
      await restore(database, file, info);
      return afterRestore(database, info, new Date());
    });
    return `Restored ${info.rowCount} rows into ${placeOfData(settings)}.\n${outlook}`;
  },

  async "reset-password"(settings, email) {
    const password = randomBytes(12).toString("base64url");
    const exists = await using(openDatabase(settings, "refuse"), (database) =>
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
  return action(readSettings(process.env, name === "home" ? HOME_DEFAULTS : {}), rest[0] ?? "");
}

try {
  console.log(await main(process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
