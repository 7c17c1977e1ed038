import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { caller, newFamily, synced } from "@pocket/server/testing";

import { signIn } from "../support/copies.ts";
import { hasPostgres, startPostgres } from "../support/postgres.ts";
import { deposit, runCli, scratchFolder, startServer } from "../support/processes.ts";

const record = (call, childId, amountMinor, key) =>
  call("POST", "/transactions", deposit(childId, { amountMinor }), { "idempotency-key": key });
const summary = ({ rewound, reset, changes }) => [rewound, reset, changes.balances[0].availableMinor];

test("a device that returns to a data folder that was put back gets a fresh snapshot, and is told", async (t) => {
  const [DATA_DIR, copy] = [scratchFolder(t), scratchFolder(t)];
  let server = await startServer(t, { DATA_DIR });
  const { owner, ava } = await newFamily(server);
  const parent = (...request) => caller(server, owner.token)(...request);
  await record(parent, ava.id, 5000, "kept");
  await server.stop();
  cpSync(DATA_DIR, copy, { recursive: true });

  server = await startServer(t, { DATA_DIR });
  await record(parent, ava.id, 19_000, "lost");
  const { cursor } = await synced(parent);
  await server.stop();

  server = await startServer(t, { DATA_DIR: copy });
  for (const key of ["a", "b", "c", "d"]) await record(parent, ava.id, 25, key);
  assert.deepEqual(summary(await synced(parent, cursor)), [true, true, 5100]);
});

for (const onPostgres of [false, true])
  test(
    `after a restore, only a device that saw more than the backup is told (${onPostgres ? "PostgreSQL" : "SQLite"})`,
    { skip: onPostgres && !hasPostgres && "needs PostgreSQL" },
    async (t) => {
      const [DATA_DIR, file] = [scratchFolder(t), join(scratchFolder(t), "backup")];
      const old = await startServer(t, { DATA_DIR });
      const { email, parent, ava } = await newFamily(old);
      await record(parent, ava.id, 5000, "kept");
      const before = await synced(parent);
      assert.equal(runCli(["backup", file], { DATA_DIR }).status, 0);
      await record(parent, ava.id, 20_000, "lost");
      const after = await synced(parent);

      const settings = onPostgres
        ? { DATABASE_URL: (await startPostgres(t)).url }
        : { DATA_DIR: scratchFolder(t) };
      assert.equal(runCli(["restore", file], settings).status, 0);
      const { call } = await signIn(await startServer(t, settings), email);
      await record(call, ava.id, 100, "new");
      assert.deepEqual(summary(await synced(call, after.cursor)), [true, true, 5100]);
      assert.deepEqual(summary(await synced(call, before.cursor)), [false, false, 5100]);
      const { body } = await call("POST", "/sync/missing", { keys: ["kept", "lost", "new"] });
      assert.deepEqual(body.missing, ["lost"]);
    },
  );
