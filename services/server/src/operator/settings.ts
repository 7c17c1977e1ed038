import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import { homedir } from "node:os";
import { join, resolve } from "node:path";

import type { AppOptions } from "../app.ts";
import type { Services } from "../services.ts";

export interface Settings extends Pick<
  AppOptions,
  "tls" | "trustProxy" | "allowsPlainHttp" | "hasPlainNeighbour"
> {
  port: number;
  setupPort: number;
  host: string;
  dataDir: string;
  /** Absent where there are no automatic backups. */
  backupDir?: string;
  databaseUrl?: string;
  signUp: Services["signUp"];
  smtp?: { url: string; from: string };
}

type Environment = Record<string, string | undefined>;

function fail(message: string): never {
  throw new Error(message);
}

function readPem(name: string, path?: string): Buffer {
  try {
    return readFileSync(path ?? fail("it is not set"));
  } catch (error) {
    return fail(`TLS needs ${name}, which cannot be read: ${(error as Error).message}.`);
  }
}

/** The value is left out of the message, since it may hold a password. */
function requireScheme(name: string, url: string | undefined, ...schemes: string[]): void {
  if (url && !(URL.canParse(url) && schemes.includes(new URL(url).protocol.slice(0, -1))))
    fail(`${name} must be an address that starts with ${schemes[0]}://.`);
}

function readProxy(value = "false"): Settings["trustProxy"] {
  if (/^(false|no|0)$/i.test(value)) return undefined;
  if (/^(true|yes|1)$/i.test(value)) return true;
  const addresses = value.split(/[\s,;]+/);
  const isAddress = (text: string): boolean =>
    /^(loopback|linklocal|uniquelocal)$/.test(text) || isIP(text.replace(/\/\d+$/, "")) > 0;
  return addresses.every(isAddress)
    ? addresses.join()
    : fail(`TRUST_PROXY must be your proxy's IP address or range, or "true", not "${value}".`);
}

function readPort(name: string, value: string): number {
  return /^\d+$/.test(value) && Number(value) <= 65535
    ? Number(value)
    : fail(`${name} must be a number from 0 to 65535, not "${value}".`);
}

function readFolder(path: string): string {
  return resolve(path.replace(/^~(?=[/\\]|$)/, homedir()));
}

function readSignUp(value = "open"): Settings["signUp"] {
  const choice = value.toLowerCase();
  return choice === "open" || choice === "first"
    ? choice
    : fail(`SIGN_UP must be "open" or "first", not "${value}".`);
}

/** Throws one line that names the setting at fault. A blank setting counts as unset. */
export function readSettings(environment: Environment, defaults: Environment = {}): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const set: Environment = { ...defaults, ...Object.fromEntries(given.filter(([, value]) => value)) };
  const {
    PORT = "4280",
    HOST = "localhost",
    DATA_DIR = "~/.pocket-money",
    DATABASE_URL,
    SMTP_URL,
    MAIL_FROM,
    TLS_CERT,
    TLS_KEY,
  } = set;
  const port = readPort("PORT", PORT);
  const dataDir = readFolder(DATA_DIR);
  const { BACKUP_DIR = DATABASE_URL ? "off" : join(dataDir, "backups") } = set;
  requireScheme("DATABASE_URL", DATABASE_URL, "postgres", "postgresql");
  requireScheme("SMTP_URL", SMTP_URL, "smtp", "smtps");
  const tls =
    TLS_CERT || TLS_KEY
      ? { cert: readPem("TLS_CERT", TLS_CERT), key: readPem("TLS_KEY", TLS_KEY) }
      : undefined;
  return {
    port,
    setupPort: set.SETUP_PORT ? readPort("SETUP_PORT", set.SETUP_PORT) : port && port + 1,
    host: HOST,
    dataDir,
    backupDir: /^(off|false|no|none|0)$/i.test(BACKUP_DIR) ? undefined : readFolder(BACKUP_DIR),
    databaseUrl: DATABASE_URL,
    smtp: SMTP_URL
      ? { url: SMTP_URL, from: MAIL_FROM ?? `pocket-money@${new URL(SMTP_URL).hostname}` }
      : undefined,
    signUp: readSignUp(set.SIGN_UP),
    tls,
    trustProxy: readProxy(set.TRUST_PROXY),
  };
}
