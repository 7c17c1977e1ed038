import assert from "node:assert/strict";
import {
  closeSync,
  existsSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
  writeSync,
} from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { caller, DEMO, newFamily, PASSWORD, perform, wholeLedger } from "@pocket/server/testing";
import Sqlite from "better-sqlite3";

import { ON_POSTGRES, startPostgres } from "../support/postgres.ts";
import {
  CAPPED,
  deposit,
  ROOT,
  runCli,
  scratchFolder,
  soon,
  startCappedServer,
} from "../support/processes.ts";

const RELEASE = join(ROOT, "e2e/releases/1.0.0");

async function signedIn(server, email, password = PASSWORD) {
  const { body } = await caller(server)("POST", "/auth/email", { mode: "signIn", email, password });
  return caller(server, body.token);
}

/** A stopped server with a family, a deposit, and the automatic backup of both. */
async function backedUpServer(t) {
  const settings = { DATA_DIR: scratchFolder(t), PORT: "0" };
  const first = await startCappedServer(t, settings);
  const { owner, parent, ava } = await newFamily(first);
  await perform(parent, "recordEntry", deposit(ava.id));
  await first.stop();
  const second = await startCappedServer(t, settings);
  await soon(async () => assert.ok((await caller(second, owner.token)("GET", "/backups")).body.lastAt));
  await second.stop();

  /** Does as the message says, and finds the deposit again. */
  async function followWayOut(message) {
    const [, backup] = /pocket-money restore \\?"(.+?\.gz)/.exec(message);
    assert.match(
      runCli(["restore", backup], settings).stdout,
      /made on .* UTC, \d+ minutes? ago[^]*sign in again/,
    );
    const server = await startCappedServer(t, settings);
    assert.equal((await wholeLedger(await signedIn(server, owner.email), ava.id)).length, 1);
    assert.equal((await caller(server)("GET", "/health")).status, 200);
    await server.stop();
  }
  return { settings, file: join(settings.DATA_DIR, "pocket-money.sqlite"), owner, ava, followWayOut };
}

function spoilFirstPageOf(file, name) {
  const sqlite = new Sqlite(file);
  const page = sqlite.prepare("select rootpage from sqlite_schema where name = ?").pluck().get(name);
  const size = sqlite.pragma("page_size", { simple: true });
  sqlite.close();
  const descriptor = openSync(file, "r+");
  writeSync(descriptor, Buffer.alloc(size, 0xff), 0, size, (page - 1) * size);
  closeSync(descriptor);
}

test(
  "an emptied or missing database is no new server, and the refusal leads to its backup",
  CAPPED,
  async (t) => {
    const { settings, file, followWayOut } = await backedUpServer(t);
    writeFileSync(file, "");
    for (const args of [[], ["backup", `${file}.gz`]])
      assert.match(runCli(args, settings).stderr, /has been emptied/);
    assert.match(runCli([], { ...settings, BACKUP_DIR: "off" }).stderr, /has been emptied.*restore FILE/);
    assert.equal(statSync(file).size, 0);
    await followWayOut(runCli([], settings).stderr);

    rmSync(file);
    assert.match(
      runCli(["restore", join(RELEASE, "device.json.gz")], settings).stderr,
      /no Pocket Money backup/,
    );
    const { status, stderr } = runCli([], settings);
    assert.deepEqual([status, existsSync(file)], [1, false]);
    await followWayOut(stderr);
  },
);

test(
  "damaged pages show in /health before anyone reads them, and the log names the way out",
  CAPPED,
  async (t) => {
    const { settings, file, owner, ava, followWayOut } = await backedUpServer(t);
    spoilFirstPageOf(file, "transactions");
    const server = await startCappedServer(t, settings);
    await soon(async () => assert.equal((await caller(server)("GET", "/health")).status, 503));
    assert.match(server.output(), /is damaged\. Stop the server, move .*pocket-money\.sqlite\*/);
    // A device keeps a write that gets 503.
    assert.equal((await caller(server, owner.token)("POST", "/transactions", deposit(ava.id))).status, 503);
    await server.stop();
    assert.match(runCli(["backup", `${file}.gz`], settings).stderr, /is damaged.*restore/);
    assert.equal(existsSync(`${file}.gz`), false);

    rmSync(file);
    await followWayOut(server.output());
  },
);

test(
  "a backup folder that cannot be written is logged and shown to the owner, and service goes on",
  CAPPED,
  async (t) => {
    const { settings, file, owner } = await backedUpServer(t);
    const server = await startCappedServer(t, { ...settings, BACKUP_DIR: join(file, "backups") });
    await soon(() => assert.match(server.output(), /The backup into .* failed: ENOTDIR/));
    const { body } = await caller(server, owner.token)("GET", "/backups");
    assert.deepEqual(body, { automatic: true, lastAt: null, failing: true });
    await server.stop();
  },
);

test("an upgrade is made only after a backup, which restores to what the upgrade gave", CAPPED, async (t) => {
  const [DATA_DIR, other] = [scratchFolder(t), scratchFolder(t)];
  const file = join(DATA_DIR, "pocket-money.sqlite");
  const released = gunzipSync(readFileSync(join(RELEASE, "database.sqlite.gz")));
  writeFileSync(file, released);
  const linesOf = (backup) => gunzipSync(readFileSync(backup)).toString().split("\n");

  assert.match(
    runCli([], { DATA_DIR, PORT: "0", BACKUP_DIR: join(file, "x") }).stderr,
    /backup before that failed/,
  );
  assert.equal(runCli(["backup", join(other, "by-hand.gz")], { DATA_DIR }).status, 0);
  assert.ok(readFileSync(file).equals(released), "neither of them has upgraded it");

  // It upgrades like a server, but pays nothing that would differ between the two.
  assert.match(runCli(["reset-password", `no-${DEMO.email}`], { DATA_DIR }).stderr, /No account/);
  const [name, ...more] = readdirSync(join(DATA_DIR, "backups"));
  const automatic = join(DATA_DIR, "backups", name);
  assert.deepEqual([JSON.parse(linesOf(automatic)[0]).schema, more], ["001-initial", []]);
  assert.equal(runCli(["restore", automatic], { DATA_DIR: other }).status, 0);
  const [upgraded, restored] = [DATA_DIR, other].map((folder) => {
    runCli(["backup", join(folder, "now.gz")], { DATA_DIR: folder });
    return linesOf(join(folder, "now.gz")).slice(1);
  });
  assert.ok(upgraded.length > 10);
  assert.deepEqual(restored, upgraded);
});

test(
  "with BACKUP_DIR, PostgreSQL is backed up too, and an empty one leads to the backup",
  ON_POSTGRES,
  async (t) => {
    const { url } = await startPostgres(t);
    const settings = { DATABASE_URL: url, BACKUP_DIR: scratchFolder(t), PORT: "0" };
    assert.equal(runCli(["restore", join(RELEASE, "backup.gz")], settings).status, 0);
    const server = await startCappedServer(t, settings);
    const parent = await signedIn(server, DEMO.email, DEMO.password);
    await soon(async () => assert.ok((await parent("GET", "/backups")).body.lastAt));
    await server.stop();

    const empty = { ...settings, DATABASE_URL: url.replace(/postgres$/, "template1") };
    const [, backup] = /is gone.*restore "(.+)"/.exec(runCli([], empty).stderr);
    assert.match(runCli(["restore", backup], empty).stdout, /^Restored \d+ rows into PostgreSQL/);
  },
);

test("a backup of release 1.0.0, which states no time, is dated by its families' day", (t) => {
  const { now } = JSON.parse(gunzipSync(readFileSync(join(RELEASE, "device.json.gz"))));
  const { stdout } = runCli(["restore", join(RELEASE, "backup.gz")], { DATA_DIR: scratchFolder(t) });
  assert.ok(stdout.includes(`The backup was made on ${now.slice(0, 10)}, `), stdout);
});
