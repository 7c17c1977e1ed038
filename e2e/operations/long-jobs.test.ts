import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { plusDays, UNDECIDED_PAGE_ROWS, WAITING_SYNCS_A_TOKEN } from "@pocket/rules";
import { newFamily, perform, synced } from "@pocket/server/testing";

import { copyFamily, DATABASES, signIn } from "../support/copies.ts";
import { scratchFolder, startServer } from "../support/processes.ts";
import { bystander, realisticFamily, syncedPatiently } from "../support/realistic-family.ts";
import { startShiftedServer } from "../support/shifted-clock.ts";

const SMALL_MACHINE = { NODE_OPTIONS: "--max-old-space-size=128" };
const FAMILIES = { SQLite: 300, PostgreSQL: 20 };
const timeout = 600_000;

function assertPeakMemory({ pid }) {
  const peakMiB = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))[1] / 1024;
  assert.ok(peakMiB < 256, `${peakMiB} MiB`);
}

/** Counted and not timed, since a job in one piece lets through one write at most, on any machine. */
function assertOthersWentOn({ writes }) {
  assert.ok(writes >= 10, `another family wrote ${writes} times meanwhile`);
}

for (const { name, skip, holding } of DATABASES) {
  test(
    `families that return after 60 days off catch up in 256 MiB, while others go on (${name})`,
    { skip, timeout },
    async (t) => {
      const family = await realisticFamily(t, { days: 0, daysAgo: 60 });
      const copies = copyFamily(family, FAMILIES[name]);
      const settings = await holding(t, family.DATA_DIR);
      const server = await startServer(t, { ...settings, ...SMALL_MACHINE });
      const parents = [];
      for (const { email, owner } of copies)
        parents.push(settings.DATA_DIR ? owner.on(server) : (await signIn(server, email)).call);

      const during = await bystander(server);
      const outcome = await during(() => Promise.all(parents.map((parent) => syncedPatiently(parent))));
      const today = plusDays(family.today, 60);
      for (const { changes, ...reply } of outcome.result) {
        assert.equal(reply.today, today);
        assert.ok(changes.balances.every(({ availableMinor }) => availableMinor >= 8 * 2000));
        assert.ok(changes.occurrences.some(({ date }) => date === plusDays(today, 60)));
      }
      assertOthersWentOn(outcome);
      assertPeakMemory(server);
    },
  );

  test(
    `a child who shared turns for years, and then the family, are deleted while others go on (${name})`,
    { skip, timeout },
    async (t) => {
      const { DATA_DIR, email, children, today } = await realisticFamily(t, {
        days: 4 * 365,
        doneShare: 0.02,
      });
      const server = await startServer(t, { ...(await holding(t, DATA_DIR)), ...SMALL_MACHINE });
      const { call } = await signIn(server, email);
      const during = await bystander(server);
      const from = plusDays(today, -1000);
      const longAgo = async () =>
        (await call("GET", `/occurrences?from=${from}&until=${plusDays(from, 60)}`)).body.items;
      const siblings = (await longAgo()).filter(({ childId }) => childId !== children[0].id);

      assertOthersWentOn(await during(() => perform(call, "deleteChild", { id: children[0].id })));
      const left = await longAgo();
      assert.deepEqual(left.map(({ id }) => id).sort(), siblings.map(({ id }) => id).sort());
      assert.ok(!JSON.stringify(left).includes(children[0].id));
      assertOthersWentOn(await during(() => perform(call, "deleteFamily", {})));
      assert.equal((await call("GET", "/sync")).body.code, "deleted");
      assertPeakMemory(server);
    },
  );

  test(
    `a snapshot stays bounded for a family with long notes that never approves, and so do its waiting syncs (${name})`,
    { skip, timeout },
    async (t) => {
      const DATA_DIR = scratchFolder(t);
      const past = await startShiftedServer(t, { DATA_DIR, BACKUP_DIR: "off" }, -365);
      const { email, parent, ava } = await newFamily(past);
      await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
      const chore = {
        childId: ava.id,
        title: "Bed",
        rewardMinor: 100,
        repeat: "daily",
        note: "✓".repeat(500),
      };
      for (let count = 0; count < 3; count++)
        await perform(parent, "addChore", { ...chore, dueDate: (await synced(parent)).today });
      let done = 0;
      for (let days = -359; days < -200; days += 6) {
        await past.shift(days);
        const { today, changes } = await synced(ava.call);
        const open = changes.occurrences.filter(({ status, date }) => status === "open" && date <= today);
        done += (await Promise.all(open.map(({ id }) => perform(ava.call, "markDone", { id })))).length;
      }
      await past.stop();

      const { call } = await signIn(await startServer(t, await holding(t, DATA_DIR)), email);
      const { cursor, changes, olderUndecided } = await synced(call);
      const waiting = changes.occurrences.filter(({ status }) => status === "done").length;
      assert.deepEqual([waiting, olderUndecided.count], [UNDECIDED_PAGE_ROWS, done - UNDECIDED_PAGE_ROWS]);
      assert.ok(!JSON.stringify(changes.occurrences).includes("✓"));

      const waits = Array.from({ length: 10 * WAITING_SYNCS_A_TOKEN }, () =>
        call("GET", `/sync?since=${cursor}&wait=3`),
      );
      const codes = (await Promise.all(waits)).map(({ body }) => body.code);
      assert.ok(codes.filter((code) => code === "too_many_waits").length >= 5 * WAITING_SYNCS_A_TOKEN);
    },
  );
}
