import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { plusDays } from "@pocket/rules";
import { wholeLedger } from "@pocket/server/testing";

import { DATABASES, signIn } from "../support/copies.ts";
import { realisticFamily } from "../support/realistic-family.ts";
import { startShiftedServer } from "../support/shifted-clock.ts";

const A_ROUND_OF_THE_CLOCK_MS = 2200;

for (const { name, skip, holding } of DATABASES)
  test(
    `a machine's clock that is far ahead for some seconds changes nothing, and paydays go on after it (${name})`,
    { skip, timeout: 120_000 },
    async (t) => {
      const { DATA_DIR, email, children, today } = await realisticFamily(t, { days: 0 });
      const server = await startShiftedServer(t, await holding(t, DATA_DIR), 0);
      const { call } = await signIn(server, email);
      const sync = async () => (await call("GET", "/sync", undefined, { "device-date": today })).body;
      const before = await sync();

      for (const days of [30, 5 * 365]) {
        await server.shift(days);
        await sleep(A_ROUND_OF_THE_CLOCK_MS);
        const during = await sync();
        assert.deepEqual([during.today, during.doubtedDate], [today, plusDays(today, days)]);
      }
      await server.shift(0);
      const after = await sync();
      assert.deepEqual(
        [after.cursor, after.doubtedDate, after.changes],
        [before.cursor, undefined, before.changes],
      );

      // Reading the ledger brings nothing up to date.
      const rows = async () => (await wholeLedger(call, children[0].id)).length;
      const paid = await rows();
      await server.shift(7);
      while ((await rows()) === paid) await sleep(100);
      assert.equal(await rows(), paid + 1);
    },
  );
