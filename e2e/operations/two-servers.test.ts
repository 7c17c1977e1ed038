import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";

import { plusDays, weekdayOf } from "@pocket/rules";
import {
  backUp,
  caller,
  newFamily,
  PASSWORD,
  perform,
  startTestServer,
  synced,
  wholeLedger,
} from "@pocket/server/testing";

import { hasPostgres, startPostgres } from "../support/postgres.ts";
import { deposit, runCli, scratchFolder, startServer } from "../support/processes.ts";

test(
  "two servers on one PostgreSQL pay once, wake each other's syncs, and survive its restart",
  { skip: !hasPostgres },
  async (t) => {
    const postgres = await startPostgres(t);
    const [DATA_DIR, DATABASE_URL] = [scratchFolder(t), postgres.url];

    // A family that was last seen three days ago, so that both servers' clocks find it due at once.
    const past = await startTestServer({ now: new Date(Date.now() - 3 * 86_400_000).toISOString() });
    const { email, parent: earlier, ava } = await newFamily(past);
    const payday = plusDays((await synced(earlier)).today, 1);
    await perform(earlier, "setAllowance", {
      childId: ava.id,
      amountMinor: 2000,
      frequency: "weekly",
      weekday: weekdayOf(payday),
      startDate: payday,
    });
    await backUp(past.database, join(DATA_DIR, "backup")).finally(past.close);
    assert.equal(runCli(["restore", join(DATA_DIR, "backup")], { DATABASE_URL }).status, 0);

    const servers = await Promise.all([startServer(t, { DATABASE_URL }), startServer(t, { DATABASE_URL })]);
    const { token } = (
      await caller(servers[0])("POST", "/auth/email", { mode: "signIn", email, password: PASSWORD })
    ).body;
    const [one, two] = servers.map((server) => caller(server, token));
    await Promise.all([one, two, one, two].map((call) => perform(call, "runAllowances", {})));
    assert.deepEqual(
      (await wholeLedger(two, ava.id)).map(({ date }) => date),
      [payday],
    );

    async function heardByTheOther() {
      let { cursor } = await synced(two);
      const heard = (async () => {
        for (;;) {
          const { body } = await two("GET", `/sync?since=${cursor}&wait=50`);
          if (body.changes.balances.length > 0) return body.changes.balances[0].availableMinor;
          cursor = body.cursor;
        }
      })();
      await two("GET", "/health");
      await perform(one, "recordEntry", deposit(ava.id));
      return heard;
    }
    assert.equal(await heardByTheOther(), 2100);

    postgres.stop();
    for (const reply of [await one("GET", "/health"), await two("POST", "/transactions", deposit(ava.id))])
      assert.deepEqual([reply.status, reply.body.code], [503, "unavailable"]);
    postgres.start();
    assert.equal(await heardByTheOther(), 2200);
  },
);
