import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";

import type { Instant } from "@pocket/rules";
import { sql } from "kysely";

import type { Database } from "../db/database.ts";
import { SCHEMA_NAMES } from "../db/migrate.ts";
import { schemaOf } from "../db/schema.ts";
import type { Tx } from "../db/tables.ts";
import { backedUpTables, type TableKeys } from "./backup-tables.ts";

const ROWS_A_PAGE = 500;
const FORMAT = "pocket-money backup";

export const UNFINISHED = ".part";

type Row = Record<string, unknown>;

export interface Page {
  table: string;
  rows: Row[];
}

export interface BackupInfo {
  schema: string;
  /** Release 1.0.0 wrote none. */
  madeAt?: Instant;
  rowCount: number;
}

type Heading = Omit<BackupInfo, "rowCount"> & { format: string };

/** A backup is gzipped JSON lines: a heading, the pages, and the number of rows. */
type Line = Heading | Page | Pick<BackupInfo, "rowCount">;

export async function* pagesOfTables(tx: Tx, tables: TableKeys): AsyncGenerator<Page> {
  for (const [table, key] of tables) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    for (let after = sql``; ;) {
      const query = sql<Row>`select * from ${sql.table(table)} ${after} order by ${columns} limit ${ROWS_A_PAGE}`;
      const { rows } = await query.execute(tx);
      const last = rows.at(-1);
      if (!last) break;
      after = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`;
      yield { table, rows };
    }
  }
}

async function* textOf(tx: Tx, madeAt: Instant): AsyncGenerator<string> {
  const schema = await schemaOf(tx);
  if (!schema) throw new Error("The database holds nothing to back up.");
  const text = (line: Line): string => `${JSON.stringify(line)}\n`;
  yield text({ format: FORMAT, schema, madeAt });
  let rowCount = 0;
  for await (const page of pagesOfTables(tx, await backedUpTables(schema))) {
    rowCount += page.rows.length;
    yield text(page);
  }
  yield text({ rowCount });
}

/** Not with readline, which reads a thousand lines ahead. */
async function* linesOf(file: string): AsyncGenerator<Line> {
  try {
    let rest = "";
    for await (const chunk of createReadStream(file).compose(createGunzip()).setEncoding("utf8")) {
      const [end, ...more] = (chunk as string).split("\n");
      const texts = [rest + end, ...more];
      rest = texts.pop() as string;
      for (const text of texts) yield { ...JSON.parse(text) };
    }
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === "ENOENT") throw new Error(`There is no file ${file}.`);
    throw new Error(
      syscall ? `${file} cannot be read (${code}).` : `${file} is damaged, or is no Pocket Money backup.`,
    );
  }
}

export async function* pagesOfFile(file: string): AsyncGenerator<Page> {
  for await (const line of linesOf(file)) if ("table" in line) yield line;
}

/** Reads all of a backup, and throws unless it is whole and this release can restore it. */
export async function readBack(file: string): Promise<BackupInfo> {
  let heading: Heading | undefined;
  let rowCount = 0;
  let isWhole = false;
  for await (const line of linesOf(file)) {
    if ("format" in line && line.format === FORMAT) heading = line;
    if ("table" in line) rowCount += line.rows.length;
    isWhole = "rowCount" in line && line.rowCount === rowCount;
  }
  if (!heading) throw new Error(`${file} is damaged, or is no Pocket Money backup.`);
  if (!SCHEMA_NAMES.includes(heading.schema))
    throw new Error(`${file} is from a newer release. Upgrade this server.`);
  if (!isWhole) throw new Error(`${file} is incomplete.`);
  return { schema: heading.schema, madeAt: heading.madeAt, rowCount };
}

/** Writes one consistent read, at the database's own schema. The file appears only once it has been read back. */
export async function backUp(database: Database, file: string, now = new Date()): Promise<BackupInfo> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  const unfinished = file + UNFINISHED;
  try {
    await database.read((tx) =>
      pipeline(
        textOf(tx, now.toISOString()),
        createGzip(),
        createWriteStream(unfinished, { mode: 0o600, flush: true }),
      ),
    );
    const info = await readBack(unfinished);
    await rename(unfinished, file);
    return info;
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    throw syscall === "open" || syscall === "write"
      ? new Error(`${file} cannot be written (${code}).`)
      : error;
  } finally {
    await rm(unfinished, { force: true });
  }
}
