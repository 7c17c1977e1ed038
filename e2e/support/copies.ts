import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { join } from "node:path";

import { allowanceId, occurrenceId } from "@pocket/rules";
import { caller, PASSWORD } from "@pocket/server/testing";
import Sqlite from "better-sqlite3";

import { hasPostgres, startPostgres } from "./postgres.ts";
import { CLI, runCli, scratchFolder } from "./processes.ts";

const UUID = /([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;
const NOT_COPIED = ["tokens", "codes", "purchases", "tickets", "tries"];
// About a day's rows of one family, which a real file holds side by side.
const ROWS_IN_A_RUN = 12;

export const openFile = (DATA_DIR: string, options?: object) =>
  new Sqlite(join(DATA_DIR, "pocket-money.sqlite"), options);

/** Gives each id of the original one of its own, derived as the rules derive it where they look for it by that. */
function renaming(occurrences, childIds) {
  const ids = new Map<string, string>();
  const rename = (id: string) => ids.get(id) ?? ids.set(id, randomUUID()).get(id);
  for (const id of childIds) ids.set(allowanceId(id), allowanceId(rename(id)));
  for (const { id, choreId, originalDate } of occurrences)
    ids.set(id, occurrenceId(rename(choreId), originalDate));
  return rename;
}

/** Fills the SQLite file of a `realisticFamily`, of any release, with copies until it holds `count` families. */
export function copyFamily(family, count: number) {
  const sqlite = openFile(family.DATA_DIR);
  sqlite.pragma("journal_mode = off");
  sqlite.pragma("cache_size = -500000");
  const all = (text: string) => sqlite.prepare(text).all();
  const occurrences = all("select data from occurrences").map(({ data }) => JSON.parse(data));
  const childIds = family.children.map(({ id }) => id);
  const renames = Array.from({ length: count - 1 }, () => renaming(occurrences, childIds));
  const tables = all("select name from sqlite_schema where type = 'table'")
    .map(({ name }) => name)
    .filter((name) => !/^(sqlite|kysely)/.test(name) && !NOT_COPIED.includes(name));

  function copyTable(table: string) {
    const select = sqlite.prepare(`select * from "${table}"`);
    const insert = sqlite.prepare(`insert into "${table}" values (${select.columns().map(() => "?")})`);
    const rows = select
      .raw()
      .all()
      .map((row) => row.map((value) => (typeof value === "string" ? value.split(UUID) : value)));
    const copied = (value, rename) =>
      Array.isArray(value) ? value.map((part, at) => (at % 2 ? rename(part) : part)).join("") : value;
    for (let at = 0; at < rows.length; at += ROWS_IN_A_RUN)
      for (const rename of renames)
        for (const row of rows.slice(at, at + ROWS_IN_A_RUN))
          insert.run(row.map((value) => copied(value, rename)));
  }

  const addToken = sqlite.prepare(`insert into tokens (hash, "memberId") values (?, ?)`);
  function signedIn(id: string) {
    const token = randomUUID();
    addToken.run(createHash("sha256").update(token).digest("base64url"), id);
    return { id, token, on: (address) => caller(address, token) };
  }

  const copies = sqlite.transaction(() => {
    tables.forEach(copyTable);
    return renames.map((rename) => ({
      email: family.email.replace(UUID, rename),
      owner: signedIn(rename(family.owner.id)),
      children: childIds.map((id) => signedIn(rename(id))),
    }));
  })();
  sqlite.pragma("journal_mode = wal");
  sqlite.close();
  return [family, ...copies];
}

/** The settings of a new PostgreSQL that holds what the folder does, by backup and restore. Tokens stay behind. */
export async function copyToPostgres(t, DATA_DIR: string, bin = CLI) {
  const [{ url: DATABASE_URL }, file] = [await startPostgres(t), join(scratchFolder(t), "backup")];
  assert.equal(runCli(["backup", file], { DATA_DIR }, bin).status, 0);
  assert.equal(runCli(["restore", file], { DATABASE_URL }, bin).status, 0);
  return { DATABASE_URL };
}

/** For each database, a test's options and what gives the settings that serve a data folder's contents from it. */
export const DATABASES = [
  { name: "SQLite", skip: false, holding: async (_, DATA_DIR: string) => ({ DATA_DIR, BACKUP_DIR: "off" }) },
  { name: "PostgreSQL", skip: !hasPostgres && "needs PostgreSQL", holding: copyToPostgres },
];

export async function signIn(server, email: string) {
  const { body } = await caller(server)("POST", "/auth/email", { mode: "signIn", email, password: PASSWORD });
  return { token: body.token as string, call: caller(server, body.token) };
}
