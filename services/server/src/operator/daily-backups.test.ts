import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";

import { DAY_MS } from "@pocket/rules";

import { newFamily, startTestServer } from "../testing/index.ts";
import { addBackupBeforeUpgrade, backupsIn } from "./backup-folder.ts";
import { dailyBackups, LOOK_EVERY_MS } from "./daily-backups.ts";

const START = Date.parse("2026-10-06T10:00:00Z");
const YEARS = 5 * 365;

async function server(t) {
  const base = mkdtempSync(join(tmpdir(), "pocket-"));
  const folder = join(base, "backups");
  const disk = { works: true };
  const running = await startTestServer({
    now: new Date(START).toISOString(),
    backups: () => backups.status(),
  });
  t.after(() => running.close().then(() => rmSync(base, { recursive: true })));
  const connect = async () => {
    assert.ok(disk.works, "The disk fails");
    return { ...running.database, close: async () => {} };
  };
  let backups = dailyBackups(folder, connect);
  const look = (day, looks = 0) => backups.look(new Date(START + day * DAY_MS + looks * LOOK_EVERY_MS));
  return {
    running,
    folder,
    disk,
    look,
    restart: () => (backups = dailyBackups(folder, connect)),
    /** The days of the backups that are kept, from the first made to the last. */
    kept: () =>
      backupsIn(folder)
        .map(({ madeAt }) => Math.round((madeAt - START) / DAY_MS))
        .reverse(),
    async live(days) {
      for (const day of days) for (const looks of [0, 1]) await look(day, looks);
    },
  };
}

const range = (from, until) => Array.from({ length: until - from + 1 }, (_, at) => from + at);

test("a backup is made each day from the first account on, and none is kept past 30 days", async (t) => {
  const { running, folder, look, live, kept, restart } = await server(t);
  await look(-1);
  assert.deepEqual(kept(), []);
  await newFamily(running);
  await live([0, 0.5]);
  restart();
  await live([0.9]);
  assert.deepEqual(kept(), [0]);
  assert.equal(statSync(backupsIn(folder)[0].file).mode & 0o777, 0o600);

  const own = ["notes.txt", "pocket-money-2020-01-01.gz"];
  for (const name of [...own, "pocket-money-00002-2026-10-07T100000Z.gz.part"])
    writeFileSync(join(folder, name), "");
  await live(range(1, 32));
  assert.deepEqual(kept(), range(3, 32));
  assert.equal(readdirSync(folder).length, 30 + own.length);

  restart();
  await live([100]);
  assert.deepEqual(kept(), [100]);
});

for (const leap of [30, YEARS, -YEARS])
  test(`a clock that is ${leap} days off for a moment drops nothing, and its backup goes in time too`, async (t) => {
    const { running, look, live, kept, restart } = await server(t);
    await newFamily(running);
    await live(range(0, 2));
    await look(2 + leap);
    assert.deepEqual(kept(), [0, 1, 2, 2 + leap]);
    restart();
    await look(2 + leap);
    await live([3]);
    assert.deepEqual(
      kept().filter((day) => day !== 2 + leap),
      [0, 1, 2, 3],
    );
    if (leap !== YEARS) return;
    await live(range(4, 32));
    assert.deepEqual(kept(), range(3, 32));
  });

test("the last good backup outlasts failing backups, a clock that stays wrong, and a newer one that is spoilt", async (t) => {
  const { running, folder, disk, look, live, kept } = await server(t);
  await newFamily(running);
  await live([0, 1]);
  disk.works = false;
  for (const day of [40, 41, YEARS, YEARS]) await assert.rejects(look(day), /The disk fails/);
  assert.deepEqual(kept(), [1]);

  disk.works = true;
  await look(2);
  writeFileSync(backupsIn(folder)[0].file, "spoilt");
  disk.works = false;
  for (const day of [40, 41]) await assert.rejects(look(day));
  assert.deepEqual(kept(), [1, 2]);
});

test("the owner alone is told when the last backup succeeded, and that they are failing", async (t) => {
  const { running, disk, look } = await server(t);
  const { parent, ava, addCoparent } = await newFamily(running);
  const status = async () => (await parent("GET", "/backups")).body;
  assert.deepEqual(await status(), { automatic: true, lastAt: null, failing: false });
  await look(0);
  disk.works = false;
  await assert.rejects(look(1));
  assert.deepEqual(await status(), { automatic: true, lastAt: "2026-10-06T10:00:00.000Z", failing: true });
  disk.works = true;
  await look(2);
  assert.deepEqual(await status(), { automatic: true, lastAt: "2026-10-08T10:00:00.000Z", failing: false });
  for (const { call } of [ava, await addCoparent()])
    assert.equal((await call("GET", "/backups")).status, 403);
});

test("an upgrade that is tried at every start keeps one backup", async (t) => {
  const { running, folder, kept } = await server(t);
  for (const day of range(0, 3))
    await addBackupBeforeUpgrade(running.database, folder, new Date(START + day * DAY_MS));
  assert.deepEqual(kept(), [3]);
});
