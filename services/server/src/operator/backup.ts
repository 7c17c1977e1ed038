import { createReadStream, createWriteStream, existsSync, renameSync, rmSync } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";

import { sql } from "kysely";

import type { Database } from "../db/database.ts";
import { SCHEMA_NAMES } from "../db/migrate.ts";
import type { Tx } from "../db/tables.ts";
import { backedUpTables } from "./backup-tables.ts";

const ROWS_A_READ = 500;
const FORMAT = "pocket-money backup";

type Row = Record<string, unknown>;
type Line = { format: string; schema: string } | { table: string; rows: Row[] } | { rowCount: number };

async function* linesOf(tx: Tx, counted: { rowCount: number }): AsyncGenerator<Line> {
  yield { format: FORMAT, schema: SCHEMA_NAMES.at(-1) ?? "" };
  for (const [table, key] of await backedUpTables()) {
    const columns = sql.join(key.map((column) => sql.ref(column)));
    for (let after: unknown[] = key.map(() => ""); ;) {
      const { rows }: { rows: Row[] } =
        await sql<Row>`select * from ${sql.table(table)} where (${columns}) > (${sql.join(after)}) order by ${columns} limit ${ROWS_A_READ}`.execute(
          tx,
        );
      const last = rows.at(-1);
      if (!last) break;
      after = key.map((column) => last[column]);
      counted.rowCount += rows.length;
      yield { table, rows };
    }
  }
  yield counted;
}

/** Writes one consistent read as gzipped JSON lines. The file appears only when it is whole. Returns the number of rows. */
export async function backUp(database: Database, file: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  const counted = { rowCount: 0 };
  const unfinished = `${file}.part`;
  try {
    await database.read((tx) =>
      pipeline(
        async function* () {
          for await (const line of linesOf(tx, counted)) yield `${JSON.stringify(line)}\n`;
        },
        createGzip(),
        createWriteStream(unfinished, { mode: 0o600, flush: true }),
      ),
    );
    renameSync(unfinished, file);
  } finally {
    rmSync(unfinished, { force: true });
  }
  return counted.rowCount;
}

async function* readLines(file: string): AsyncGenerator<Line> {
  const input = createReadStream(file).compose(createGunzip());
  try {
    for await (const text of createInterface({ input })) yield JSON.parse(text);
  } catch {
    throw new Error(`${file} is damaged, or is no Pocket Money backup.`);
  }
}

/** Fills an empty database, in one transaction. Returns the number of rows. */
export async function restore(database: Database, file: string): Promise<number> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const tables = await backedUpTables();
  return database.write(async (tx) => {
    if (await tx.selectFrom("accounts").select("id").limit(1).executeTakeFirst())
      throw new Error(
        "This database already holds accounts. Restore into an empty DATA_DIR or DATABASE_URL.",
      );
    let rowCount = 0;
    let isWhole = false;
    for await (const line of readLines(file)) {
      if ("schema" in line && !SCHEMA_NAMES.includes(line.schema))
        throw new Error(`${file} is from a newer release. Upgrade this server.`);
      if ("table" in line && tables.has(line.table)) {
        await tx
          .insertInto(line.table as never)
          .values(line.rows as never)
          .execute();
        rowCount += line.rows.length;
      }
      isWhole = "rowCount" in line && line.rowCount === rowCount;
    }
    if (!isWhole) throw new Error(`${file} is incomplete, so nothing was restored.`);
    return rowCount;
  });
}
