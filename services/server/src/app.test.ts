import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { occurrenceId } from "@pocket/rules";

import { caller, newFamily, startTestServer, synced } from "./testing/index.ts";

const databases = [["SQLite", undefined]];
if (process.env.TEST_DATABASE_URL) databases.push(["PostgreSQL", process.env.TEST_DATABASE_URL]);

const TODAY = "2026-10-06";
const mondays = {
  amountMinor: 2000,
  frequency: "weekly",
  weekday: 1,
  startDate: "2026-09-22",
  paused: false,
};
const available = async (child) => (await synced(child.call)).changes.balances[0].availableMinor;
const paydays = async (child) =>
  (await synced(child.call)).changes.transactions.map(({ date }) => date).sort();
const entry = (child, type, amountMinor, more) => ({
  id: randomUUID(),
  childId: child.id,
  type,
  amountMinor,
  date: TODAY,
  ...more,
});
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

async function planned(parent, fields) {
  const chore = {
    id: randomUUID(),
    title: "Dishes",
    rewardMinor: 1500,
    repeat: "none",
    weekdays: [],
    dueDate: TODAY,
    ...fields,
  };
  assert.equal((await parent("POST", "/chores", chore)).status, 200);
  return { id: chore.id, path: `/occurrences/${occurrenceId(chore.id, chore.dueDate)}` };
}

for (const [name, postgresUrl] of databases) {
  describe(name, () => {
    const scenario = (title, run) =>
      test(title, async (t) => {
        const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, postgresUrl });
        t.after(server.close);
        await run({ server, ...(await newFamily(server)) });
      });

    scenario(
      "a backdated allowance pays once, however many runs race, and a pause pays nothing",
      async ({ server, parent, ava }) => {
        await parent("PUT", `/children/${ava.id}/allowance`, mondays);
        assert.equal(await available(ava), 4000);
        await Promise.all([
          server.setTime("2026-10-12T08:00:00Z"),
          times(5, () => parent("POST", "/allowances/run")),
          synced(parent),
        ]);
        assert.equal(await available(ava), 6000);
        await parent("PUT", `/children/${ava.id}/allowance`, { ...mondays, paused: true });
        await server.setTime("2026-10-20T08:00:00Z");
        assert.equal(await available(ava), 6000);
      },
    );

    scenario(
      "payouts come at the family's midnight, and catch up after downtime and expiry",
      async ({ server, parent, ava }) => {
        await parent("PUT", `/children/${ava.id}/allowance`, { ...mondays, startDate: TODAY });
        await server.setTime("2026-10-11T21:59:59Z");
        assert.deepEqual(await paydays(ava), []);
        await server.setTime("2026-10-11T22:00:00Z");
        assert.deepEqual(await paydays(ava), ["2026-10-12"]);
        await server.setTime("2026-10-28T10:00:00Z");
        assert.deepEqual(await paydays(ava), ["2026-10-12", "2026-10-19", "2026-10-26"]);
        assert.equal((await parent("POST", "/transactions", entry(ava, "deposit", 100))).status, 402);
        await parent("POST", "/subscription", { planId: "yearly", receipt: "local" });
        assert.equal((await parent("POST", "/transactions", entry(ava, "deposit", 100))).status, 200);
      },
    );

    scenario("fifty racing spends of 1.00 against 10.00 accept exactly ten", async ({ parent, ava }) => {
      await parent("POST", "/transactions", entry(ava, "deposit", 1000));
      const replies = await times(50, () => ava.call("POST", "/transactions", entry(ava, "spend", -100)));
      assert.equal(replies.filter(({ status }) => status === 200).length, 10);
      assert.equal(replies.filter(({ body }) => body.code === "insufficient_balance").length, 40);
    });

    scenario(
      "a repeated key writes once, and pages and search cover the history",
      async ({ parent, ava }) => {
        const deposit = entry(ava, "deposit", 100, { note: "Æbler 100%" });
        const repeats = await times(3, () =>
          parent("POST", "/transactions", deposit, { "idempotency-key": "one" }),
        );
        assert.deepEqual(
          repeats.map(({ status }) => status),
          [200, 200, 200],
        );
        await times(54, () => parent("POST", "/transactions", entry(ava, "deposit", 100, { note: "x" })));
        const page = async (query) => (await parent("GET", `/children/${ava.id}/transactions?${query}`)).body;
        const first = await page("");
        const second = await page(`before=${first.next}`);
        assert.deepEqual([first.items.length, second.items.length, second.next], [50, 5, null]);
        assert.equal((await page("search=%25")).items.length, 1);
        assert.equal((await page("search=æBLER")).items.length, 1);
      },
    );

    scenario(
      "racing approvals pay once, and an undone approval can be paid again",
      async ({ parent, ava }) => {
        const { path } = await planned(parent, { childId: ava.id });
        await times(5, () => ava.call("POST", `${path}/done`));
        assert.equal((await ava.call("POST", `${path}/approve`)).status, 403);
        await times(5, () => parent("POST", `${path}/approve`));
        assert.equal(await available(ava), 1500);
        await parent("POST", `${path}/undo`);
        assert.equal(await available(ava), 0);
        await parent("POST", `${path}/approve`);
        assert.equal((await synced(parent)).changes.totals[0].earnedMinor, 1500);
      },
    );

    scenario(
      "one child wins a claim, and a sibling's records never reach the other",
      async ({ parent, ava, addChild }) => {
        const ben = await addChild("Ben");
        const { path } = await planned(parent, { assignment: "grabs", childIds: [ava.id, ben.id] });
        const { cursor } = await synced(ben.call);
        await ava.call("POST", `${path}/claim`);
        assert.equal((await ben.call("POST", `${path}/claim`)).body.code, "already_claimed");
        await parent("POST", "/transactions", entry(ava, "deposit", 100));
        assert.equal((await synced(ben.call, cursor)).removed.length, 1);
        const { members, ...rest } = (await synced(ben.call)).changes;
        assert.ok(!JSON.stringify(rest).includes(ava.id));
        assert.equal((await ben.call("GET", `/children/${ava.id}/transactions`)).status, 404);
      },
    );

    scenario(
      "turns pass on while a child is away, and go on when a child is deleted",
      async ({ parent, ava, addChild }) => {
        const ben = await addChild("Ben");
        await planned(parent, { repeat: "daily", assignment: "turns", childIds: [ava.id, ben.id] });
        const turns = async () =>
          (await synced(parent)).changes.occurrences
            .sort((a, b) => a.date.localeCompare(b.date))
            .slice(0, 4)
            .map(({ childId }) => childId);
        assert.deepEqual(await turns(), [ava.id, ben.id, ava.id, ben.id]);
        await parent("POST", "/absences", {
          id: randomUUID(),
          childIds: [ben.id],
          from: TODAY,
          until: "2026-10-07",
        });
        assert.deepEqual(await turns(), [ava.id, ava.id, ava.id, ben.id]);
        await parent("DELETE", `/children/${ava.id}`);
        assert.ok(!JSON.stringify(await synced(parent)).includes(ava.id));
        assert.equal((await ava.call("GET", "/sync")).body.code, "deleted");
        await parent("DELETE", "/family");
        assert.equal((await ben.call("GET", "/sync")).body.code, "deleted");
      },
    );

    scenario("a waiting sync answers when something changes", async ({ parent, ava }) => {
      const waiting = ava.call("GET", `/sync?since=${(await synced(ava.call)).cursor}&wait=30`);
      await parent("POST", "/transactions", entry(ava, "deposit", 700));
      assert.equal((await waiting).body.changes.balances[0].availableMinor, 700);
    });

    scenario(
      "five wrong PINs end the code, and another family's ids are unknown",
      async ({ server, ava }) => {
        const join = (pinHash) =>
          caller(server)("POST", "/auth/join", { code: ava.code.toLowerCase(), pinHash });
        assert.equal((await join("right")).status, 200);
        await times(5, () => join("wrong"));
        assert.equal((await join("right")).status, 401);
        const other = await newFamily(server);
        assert.equal((await other.parent("POST", "/transactions", entry(ava, "deposit", 100))).status, 404);
        assert.ok((await caller(server)("GET", "/openapi.json")).body.paths["/transactions/{id}/undo"].post);
      },
    );
  });
}
