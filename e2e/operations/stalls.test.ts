import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { caller, newFamily, perform, synced, wholeLedger } from "@pocket/server/testing";
import Sqlite from "better-sqlite3";
import pg from "pg";

import { ON_POSTGRES, startPostgres } from "../support/postgres.ts";
import { CAPPED, deposit, scratchFolder, soon, startCappedServer } from "../support/processes.ts";

const MAKE_DUE = `update clocks set "dueAt" = '${new Date(Date.now() - 1000).toISOString()}'`;

const health = async (server) => (await caller(server)("GET", "/health")).status;

async function secondsOf(promise) {
  const start = performance.now();
  await promise;
  return (performance.now() - start) / 1000;
}

/** A server on SQLite with a family, and another program's connection to its file. */
async function onSqlite(t, settings = {}) {
  const DATA_DIR = scratchFolder(t);
  const server = await startCappedServer(t, { DATA_DIR, BACKUP_DIR: "off", ...settings });
  const family = await newFamily(server);
  const other = new Sqlite(join(DATA_DIR, "pocket-money.sqlite"));
  t.after(() => other.close());
  return { DATA_DIR, server, other, ...family };
}

async function sendHalf({ url }, text) {
  const socket = connect(Number(new URL(url).port), "127.0.0.1").on("error", () => {});
  await once(socket, "connect");
  socket.write(text);
  return { answer: socket.toArray().then(String, () => "") };
}

const HALVES = [
  "GET /health HTTP/1.1\r\nHost: local",
  'POST /auth/email HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{"mo',
];

/** A way to PostgreSQL whose open connections can all fall silent, with neither end told. */
async function unreliableLink(t, databaseUrl) {
  const link = { silentFrom: undefined, pairs: [] };
  const proxy = createServer((near) => {
    const far = connect(Number(new URL(databaseUrl).port), "127.0.0.1");
    const pair = { near, far, isSilent: false };
    link.pairs.push(pair);
    near.on("data", (bytes) => {
      if (link.silentFrom?.(bytes)) for (const each of link.pairs) each.isSilent = true;
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ])
      from
        .on("data", (bytes) => pair.isSilent || to.write(bytes))
        .on("close", () => pair.isSilent || to.end())
        .on("error", () => {});
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  t.after(() => (proxy.close(), link.pairs.forEach(({ near, far }) => (near.destroy(), far.destroy()))));
  return Object.assign(link, {
    url: Object.assign(new URL(databaseUrl), { port: proxy.address().port }).href,
  });
}

// Most of their time is spent waiting for a timeout.
describe("stalls", { concurrency: true }, () => {
  test("one hung transaction on PostgreSQL holds up its own family alone", ON_POSTGRES, async (t) => {
    const { url } = await startPostgres(t);
    const server = await startCappedServer(t, { DATABASE_URL: url });
    const [stuck, free] = [await newFamily(server), await newFamily(server)];
    const other = new pg.Client(url).on("error", () => {});
    await other.connect();
    await other.query(
      `${MAKE_DUE}; commit; begin; select 1 from clocks where "familyId" = '${stuck.familyId}' for update`,
    );

    // More writes than the pool has connections.
    const writes = Array.from({ length: 12 }, () =>
      stuck.parent("POST", "/transactions", deposit(stuck.ava.id)),
    );
    assert.deepEqual([...new Set((await Promise.all(writes)).map(({ status }) => status))], [503]);
    await soon(async () => {
      const { rows } = await other.query(`select "dueAt" from clocks where "familyId" = $1`, [free.familyId]);
      assert.ok(Date.parse(rows[0].dueAt) > Date.now(), "the payday clock has reached the other family");
    });
    await perform(free.parent, "recordEntry", deposit(free.ava.id));
    assert.equal(await health(server), 200);

    await other.end();
    await perform(stuck.parent, "recordEntry", deposit(stuck.ava.id));
    assert.equal((await wholeLedger(stuck.parent, stuck.ava.id)).length, 1);
    await server.stop();
  });

  test(
    "connections to PostgreSQL that go half open time out, and free the family that they locked",
    ON_POSTGRES,
    async (t) => {
      const { url } = await startPostgres(t);
      const link = await unreliableLink(t, url);
      const server = await startCappedServer(t, { DATABASE_URL: link.url });
      const second = await startCappedServer(t, { DATABASE_URL: url });
      const { owner, parent, ava } = await newFamily(server);
      const entry = deposit(ava.id, { note: "Cut off here" });
      link.silentFrom = (bytes) => bytes.includes(entry.note) && !(link.silentFrom = undefined);

      const cut = parent("POST", "/transactions", entry);
      assert.ok((await secondsOf(cut)) < 20);
      assert.equal((await cut).status, 503);
      await soon(() => perform(parent, "recordEntry", entry));
      assert.equal((await wholeLedger(parent, ava.id)).length, 1);

      // It listens to the other server again.
      const waiting = parent("GET", `/sync?since=${(await synced(parent)).cursor}&wait=50`);
      await perform(caller(second, owner.token), "recordEntry", deposit(ava.id));
      assert.ok((await secondsOf(waiting)) < 25);
      assert.equal((await waiting).body.changes.transactions.length, 1);
      assert.equal(await health(server), 200);
      await server.stop();
    },
  );

  test(
    "while another program holds SQLite's lock, reads go on and a write waits, though not for ever",
    CAPPED,
    async (t) => {
      const { server, other, parent, ava } = await onSqlite(t);
      other.exec("begin immediate");
      let readsMeanwhile = 0;
      let refused;
      parent("POST", "/transactions", deposit(ava.id)).then((reply) => (refused = reply));
      for (await sleep(200); !refused; await sleep(20))
        readsMeanwhile += Number((await health(server)) === 200);
      assert.deepEqual([refused.status, readsMeanwhile > 3], [503, true]);

      const waiting = perform(parent, "recordEntry", deposit(ava.id));
      await sleep(300);
      other.exec("rollback");
      await waiting;
      assert.equal((await wholeLedger(parent, ava.id)).length, 1);
      await server.stop();
    },
  );

  test(
    "a deletion does not wait for a program that is reading, and leaves nothing once that is done",
    CAPPED,
    async (t) => {
      const { DATA_DIR, server, other, parent, ava } = await onSqlite(t);
      const note = "A secret note";
      await perform(parent, "recordEntry", deposit(ava.id, { note }));
      // Read by another process, since closing a file would release this one's locks on it.
      const isLeft = () => spawnSync("grep", ["-rq", note, DATA_DIR]).status === 0;
      other.exec("begin; select count(*) from transactions");
      assert.ok((await secondsOf(perform(parent, "deleteChild", { id: ava.id }))) < 3);
      assert.ok(isLeft());
      other.exec("commit");
      await soon(() => assert.ok(!isLeft()));
      await server.stop();
    },
  );

  test("/health says so when the payday clock has got nowhere for a minute", CAPPED, async (t) => {
    const hasty = "const real = performance.now.bind(performance); performance.now = () => real() * 10";
    const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(hasty)}`;
    const { server, other } = await onSqlite(t, { NODE_OPTIONS });
    other.exec(`${MAKE_DUE}; begin immediate`);
    await soon(async () => assert.equal(await health(server), 503));
    assert.match(server.output(), /SQLITE_BUSY.*payday failed/);
    other.exec("rollback");
    await soon(async () => assert.equal(await health(server), 200));
    await server.stop();
  });

  test("half a request times out, while a waiting sync outlasts it", CAPPED, async (t) => {
    const { server, parent, ava } = await onSqlite(t);
    const waiting = parent("GET", `/sync?since=${(await synced(parent)).cursor}&wait=55`);
    const halves = await Promise.all(HALVES.map((text) => sendHalf(server, text)));
    const answers = Promise.all(halves.map(({ answer }) => answer));
    assert.ok((await secondsOf(answers)) < 30);
    for (const answer of await answers) assert.match(answer, /^HTTP\/1.1 408/);
    await perform(parent, "recordEntry", deposit(ava.id));
    assert.equal((await waiting).body.changes.transactions.length, 1);
    await server.stop();
  });

  test(
    "SIGTERM answers a waiting sync, and ends the server within 10 s whatever its clients do",
    CAPPED,
    async (t) => {
      const { DATA_DIR, server, other, parent } = await onSqlite(t);
      other.close();
      const waiting = parent("GET", `/sync?since=${(await synced(parent)).cursor}&wait=55`);
      await Promise.all(["", ...HALVES].map((text) => sendHalf(server, text)));
      await health(server);
      const ended = server.stop();
      assert.ok((await secondsOf(ended)) < 10);
      assert.deepEqual([await ended, (await waiting).status], [[0, null], 200]);
      assert.deepEqual(readdirSync(DATA_DIR), ["pocket-money.sqlite"]);
    },
  );
});
