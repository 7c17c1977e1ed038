import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { caller, newFamily, PASSWORD, perform, synced, wholeLedger } from "@pocket/server/testing";

import { deposit, scratchFolder, startServer } from "../support/processes.ts";

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 5);

test(`${ROUNDS} rounds of kill -9 under writes lose no acknowledged write`, async (t) => {
  const settings = { DATA_DIR: scratchFolder(t) };
  let server = await startServer(t, settings);
  const { owner, ava } = await newFamily(server);
  const acknowledged = [];
  for (let round = 0; round < ROUNDS; round++) {
    const parent = caller(server, owner.token);
    const write = async () => acknowledged.push(await perform(parent, "recordEntry", deposit(ava.id)));
    await write();
    const writers = Promise.allSettled(
      Array.from({ length: 8 }, async () => {
        for (;;) await write();
      }),
    );
    await sleep(20 + ((round * 37) % 150));
    await server.stop("SIGKILL");
    await writers;
    server = await startServer(t, settings);
  }
  const parent = caller(server, owner.token);
  const stored = new Set((await wholeLedger(parent, ava.id)).map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
  assert.equal((await synced(parent)).changes.balances[0].availableMinor, stored.size * 100);
  t.diagnostic(`${acknowledged.length} acknowledged writes`);
});

test(
  "a disk that takes no more gives 503 and a log without secrets, and service resumes",
  { skip: process.platform !== "linux" },
  async (t) => {
    const server = await startServer(t, { DATA_DIR: scratchFolder(t) });
    const { owner, parent, ava } = await newFamily(server);
    const limitFiles = (bytes) => execFileSync("prlimit", [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const entry = deposit(ava.id, { note: "A private note" });
    limitFiles(1000);
    const refused = await parent("POST", "/transactions", entry);
    assert.deepEqual([refused.status, refused.body.code], [503, "unavailable"]);
    assert.equal(
      (
        await caller(server)("POST", "/auth/email", {
          mode: "signIn",
          email: owner.email,
          password: PASSWORD,
        })
      ).status,
      503,
    );
    assert.equal((await parent("GET", `/children/${ava.id}/transactions?search=private`)).status, 200);
    limitFiles("unlimited");
    await perform(parent, "recordEntry", entry);
    assert.equal((await wholeLedger(parent, ava.id)).length, 1);
    assert.match(server.output(), /request failed/);
    assert.deepEqual(
      [owner.token, owner.email, PASSWORD, ava.code, "private"].filter((secret) =>
        server.output().includes(secret),
      ),
      [],
    );
  },
);
