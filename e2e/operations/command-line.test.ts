import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { pinSecret } from "@pocket/rules";
import { caller, newFamily, PASSWORD, perform, synced, wholeLedger } from "@pocket/server/testing";

import { CLI, deposit, runCli, scratchFolder, startServer } from "../support/processes.ts";

test("a taken port, a bad setting or a wrong command is explained in one line", async (t) => {
  const DATA_DIR = scratchFolder(t);
  const { port } = new URL((await startServer(t, { DATA_DIR })).url);
  const cases = [
    [[], { PORT: port, HOST: "127.0.0.1" }, /Port \d+ is taken/],
    [[], { PORT: "eighty" }, /PORT must be a number/],
    [[], { HOST: "0.0.0.0" }, /must be encrypted/],
    [[], { TLS_CERT: CLI }, /TLS needs TLS_KEY/],
    [[], { TLS_CERT: CLI, TLS_KEY: CLI }, /must be a certificate and its key/],
    [[], { TRUST_PROXY: "caddy" }, /TRUST_PROXY must be/],
    [
      [],
      { DATABASE_URL: "mysql://user:secret@db" },
      /^DATABASE_URL must be an address that starts with postgres:\/\/\.$/m,
    ],
    [[], { SIGN_UP: "closed" }, /SIGN_UP must be "open" or "first"/],
    [["home"], { HOST: "127.0.0.1", PORT: "0", SETUP_PORT: port }, /taken.*SETUP_PORT/],
    [["home"], { HOST: "127.0.0.1", TLS_CERT: CLI, TLS_KEY: CLI }, /makes its own certificate/],
    [["restore", "nothing.gz"], {}, /There is no file/],
    [["backup", join(DATA_DIR, "typo/file")], {}, /cannot be written/],
    [["backup"], {}, /not a whole command/],
    [["backup", "file"], { DATA_DIR: join(DATA_DIR, "typo") }, /there is no database/],
    [["reset-password", "nobody@example.com"], {}, /No account/],
  ];
  for (const [args, settings, message] of cases) {
    const { status, stderr } = runCli(args, { DATA_DIR, ...settings });
    assert.match(stderr, message);
    assert.deepEqual([status, stderr.trim().split("\n").length], [1, 1]);
  }
});

test("a damaged database, or one from a newer release, is refused untouched", async (t) => {
  const DATA_DIR = scratchFolder(t);
  const file = join(DATA_DIR, "pocket-money.sqlite");
  await (await startServer(t, { DATA_DIR })).stop();
  const newer = Buffer.from(readFileSync(file, "latin1").replaceAll("001-initial", "002-initial"), "latin1");
  for (const [bytes, message] of [
    [newer, /newer release/],
    [Buffer.from("Not a database. ".repeat(500)), /not a database/],
  ]) {
    writeFileSync(file, bytes);
    assert.match(runCli([], { DATA_DIR, PORT: "0" }).stderr, message);
    assert.deepEqual(
      [readdirSync(DATA_DIR), readFileSync(file).equals(bytes)],
      [["pocket-money.sqlite"], true],
    );
  }
});

test("backup works while the server runs, and restore and reset-password sign devices out", async (t) => {
  const [first, second] = [{ DATA_DIR: scratchFolder(t) }, { DATA_DIR: scratchFolder(t) }];
  const { email, owner, parent, ava } = await newFamily(await startServer(t, first));
  await perform(parent, "recordEntry", deposit(ava.id));
  const file = join(first.DATA_DIR, "backup.gz");
  assert.match(runCli(["backup", file], first).stdout, /^Wrote \d+ rows/);
  assert.match(runCli(["restore", file], second).stdout, /^Restored \d+ rows/);

  const restored = await startServer(t, second);
  assert.equal((await caller(restored, owner.token)("GET", "/sync")).status, 401);
  const signIn = async (password) =>
    caller(
      restored,
      (await caller(restored)("POST", "/auth/email", { mode: "signIn", email, password })).body.token,
    );
  const again = await signIn(PASSWORD);
  assert.deepEqual(await wholeLedger(again, ava.id), await wholeLedger(parent, ava.id));
  const password = runCli(["reset-password", email.toUpperCase()], second).stdout.trim().split(" ").at(-1);
  assert.deepEqual(
    [(await again("GET", "/sync")).status, (await (await signIn(password))("GET", "/sync")).status],
    [401, 200],
  );
});

test("the demo prints sign-ins that work, for a family with six months of history", async (t) => {
  const demo = await startServer(t, {}, ["demo"]);
  const [, email, password] = /with (\S+) and the password "(.+)"/.exec(demo.output());
  const [, code, pin] = /code (\S+) and the PIN (\d+)/.exec(demo.output());
  assert.equal((await caller(demo)("POST", "/auth/email", { mode: "signIn", email, password })).status, 200);
  const { token } = (await caller(demo)("POST", "/auth/join", { code, pinHash: await pinSecret(pin) })).body;
  assert.ok((await synced(caller(demo, token))).changes.totals.length >= 6);
});
