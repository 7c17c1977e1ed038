import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync, gzipSync } from "node:zlib";

import { openSqlite } from "../db/sqlite.ts";
import { busyFamily, everyRow } from "../testing/busy-family.ts";
import { startTestServer } from "../testing/index.ts";
import { plannedToday, times, TODAY } from "../testing/scenarios.ts";
import { backUp } from "./backup.ts";
import { LEFT_OUT } from "./backup-tables.ts";
import { restore } from "./restore.ts";

async function backedUp(t) {
  const folder = mkdtempSync(join(tmpdir(), "pocket-"));
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z` });
  t.after(() => server.close().then(() => rmSync(folder, { recursive: true })));
  const { callers, ava } = await busyFamily(server);
  await times(10, () => plannedToday(callers.owner, { childId: ava.id, repeat: "daily", title: "Süß 🐇" }));
  const file = join(folder, "backup.gz");
  await backUp(server.database, file);
  return { server, file };
}

async function contents(database) {
  const tables = Object.entries(await everyRow(database)).filter(([name]) => !LEFT_OUT.includes(name));
  return Object.fromEntries(
    tables.map(([name, rows]) => [name, rows.map((row) => JSON.stringify(row)).sort()]),
  );
}

for (const postgresUrl of new Set([undefined, process.env.TEST_DATABASE_URL])) {
  test(`a backup from SQLite restores every row into ${postgresUrl ? "PostgreSQL" : "SQLite"} and back, without tokens`, async (t) => {
    const { server, file } = await backedUp(t);
    const [there, back] = [
      await startTestServer({ now: TODAY, postgresUrl }),
      await startTestServer({ now: TODAY }),
    ];
    t.after(() => Promise.all([there.close(), back.close()]));
    await restore(there.database, file);
    assert.deepEqual(await contents(there.database), await contents(server.database));
    assert.deepEqual((await everyRow(there.database)).tokens, []);
    await backUp(there.database, `${file}2`);
    await restore(back.database, `${file}2`);
    assert.deepEqual(await contents(back.database), await contents(server.database));
  });
}

test("a cut, foreign or newer backup restores nothing, and no backup or database is overwritten", async (t) => {
  const { server, file } = await backedUp(t);
  await assert.rejects(backUp(server.database, file), /exists already/);
  await assert.rejects(restore(server.database, file), /already holds accounts/);
  const whole = readFileSync(file);
  const text = gunzipSync(whole).toString();
  const faults = [
    [whole.subarray(0, whole.length >> 1), /damaged/],
    ["hello", /damaged/],
    [gzipSync(text.slice(0, text.lastIndexOf('{"rowCount"'))), /incomplete/],
    [gzipSync(text.replace(/"schema":"\d+/, '"schema":"999')), /newer release/],
  ];
  const empty = await openSqlite(":memory:");
  for (const [bytes, message] of faults) {
    writeFileSync(file, bytes);
    await assert.rejects(restore(empty, file), message);
    assert.deepEqual(Object.values(await everyRow(empty)).flat(), []);
  }
});
