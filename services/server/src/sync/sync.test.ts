import assert from "node:assert/strict";

import { occurrenceId, plusDays, PROTOCOL, WAITING_SYNCS_A_TOKEN } from "@pocket/rules";
import { sql } from "kysely";

import { everyRow } from "../testing/busy-family.ts";
import { caller, perform, synced } from "../testing/family.ts";
import { copyToPutBack } from "../testing/put-back.ts";
import { entry, onBothDatabases, plannedToday, times, TODAY } from "../testing/scenarios.ts";

const deposit = (parent, child, amountMinor) =>
  perform(parent, "recordEntry", entry(child, "deposit", amountMinor));
const standing = async (call, since) => {
  const { reset, rewound } = await synced(call, since);
  return rewound ? "rewound" : reset ? "snapshot" : "delta";
};

onBothDatabases(
  "a cursor from a lost history is told so, however far the new one has come",
  async ({ server, parent, ava }) => {
    await deposit(parent, ava, 5000);
    const [before, putBack] = [await synced(parent), await copyToPutBack(server.database)];
    await deposit(parent, ava, 20_000);
    await deposit(parent, ava, 1);
    const lost = await synced(parent, before.cursor);
    await putBack();
    for (let writes = 0; writes < 4; writes++) {
      const { rewound, reset, changes } = await synced(parent, lost.cursor);
      assert.deepEqual([rewound, reset, changes.balances[0].availableMinor], [true, true, 5000 + writes]);
      assert.equal(await standing(parent, before.cursor), "delta");
      await deposit(parent, ava, 1);
    }
    const asked = async (since) => (await parent("GET", `/sync?since=${since}&reset=true`)).body;
    for (const [since, rewound] of [
      [lost.cursor, true],
      [before.cursor, false],
      [(await synced(parent)).cursor, false],
    ])
      assert.deepEqual([(await asked(since)).reset, (await asked(since)).rewound], [true, rewound]);

    await server.database.write((tx) => tx.updateTable("clocks").set({ version: 5000 }).execute());
    assert.deepEqual(
      [await standing(parent, lost.cursor), await standing(parent, before.cursor)],
      ["rewound", "snapshot"],
    );
  },
);

onBothDatabases(
  "a cursor of release 1.0.0 is rewound only beyond what the upgraded database had",
  async ({ server, parent, ava }) => {
    await server.database.write((tx) =>
      tx
        .updateTable("clocks")
        .set({ unstampedUntil: sql.ref("version") })
        .execute(),
    );
    const [{ version }] = (await everyRow(server.database)).clocks;
    await deposit(parent, ava, 1);
    assert.deepEqual(
      [await standing(parent, `v${version}`), await standing(parent, `v${version + 1}`)],
      ["snapshot", "rewound"],
    );
  },
);

onBothDatabases(
  "the journal keeps 40 days, and an older cursor gets a plain snapshot",
  async ({ server, parent }) => {
    const cursors = [];
    for (let days = 0; days <= 60; days += 10) {
      await server.setTime(`${plusDays(TODAY, days)}T10:00:00Z`);
      cursors.push((await synced(parent)).cursor);
    }
    assert.deepEqual(
      [await standing(parent, cursors[1]), await standing(parent, cursors[2])],
      ["snapshot", "delta"],
    );
    const dates = (await everyRow(server.database)).journal.map(({ date }) => date).sort();
    assert.equal(dates[0], plusDays(TODAY, 20));
  },
);

onBothDatabases("idempotency keys are kept for 20,000 versions", async ({ server, parent, ava }) => {
  const writeAt = async (version, key) => {
    await server.database.write((tx) =>
      tx
        .updateTable("clocks")
        .set({ version: version - 1 })
        .execute(),
    );
    await parent("POST", "/transactions", entry(ava, "deposit", 1), { "idempotency-key": key });
  };
  await writeAt(199, "older");
  await writeAt(200, "old");
  await writeAt(20_200, "new");
  assert.deepEqual((await parent("POST", "/sync/missing", { keys: ["older", "old", "new"] })).body.missing, [
    "older",
  ]);
});

onBothDatabases(
  "an app of another release gets 426, except to sign in and out, export and delete",
  async ({ server, parent, ava }) => {
    const answer = async (call, protocol, method, path) => {
      const { status, body } = await call(method, path, method === "GET" ? undefined : {}, {
        "app-protocol": protocol,
      });
      return body.code ?? status;
    };
    assert.equal((await synced(parent)).protocol, PROTOCOL);
    assert.equal(await answer(parent, PROTOCOL, "GET", "/sync"), 200);
    for (const [method, path] of [
      ["GET", "/sync"],
      ["POST", "/commands"],
      ["POST", "/transactions"],
      ["GET", `/children/${ava.id}/transactions`],
      ["POST", "/added-later"],
    ]) {
      assert.equal(await answer(parent, PROTOCOL - 1, method, path), "app_outdated");
      assert.equal(await answer(parent, PROTOCOL + 1, method, path), "server_outdated");
      assert.equal(await answer(caller(server, "ended"), PROTOCOL + 1, method, path), "unauthenticated");
    }
    for (const [call, method, path] of [
      [caller(server), "GET", "/health"],
      [parent, "POST", `/children/${ava.id}/export`],
      [ava.call, "POST", "/auth/sign-out"],
      [parent, "DELETE", `/children/${ava.id}`],
      [parent, "DELETE", "/family"],
    ])
      assert.equal(await answer(call, PROTOCOL + 1, method, path), 200, path);
  },
);

onBothDatabases(
  "a token has a limit of waiting syncs, and other tokens have their own",
  async ({ parent, ava }) => {
    const wait = async (call, cursor) =>
      (await call("GET", `/sync?since=${cursor}&wait=20`)).body.code ?? "answered";
    const { cursor } = await synced(parent);
    const waits = Array.from({ length: WAITING_SYNCS_A_TOKEN + 1 }, () => wait(parent, cursor));
    assert.equal(await Promise.race(waits), "too_many_waits");
    waits.push(wait(ava.call, cursor));
    await deposit(parent, ava, 1);
    assert.equal(
      (await Promise.all(waits)).filter((each) => each === "answered").length,
      WAITING_SYNCS_A_TOKEN + 1,
    );
    assert.equal(await wait(parent, cursor), "answered");
  },
);

onBothDatabases(
  "what has awaited a decision for years comes in pages, each item once",
  async ({ server, familyId, parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    const { id } = await plannedToday(parent, { childId: ava.id });
    await perform(ava.call, "markDone", { id });
    await server.tamper(familyId, ({ draft }) => {
      const done = draft.require("occurrences", id);
      for (let at = 0; at < 450; at++) {
        const date = plusDays(TODAY, -100 - Math.floor(at / 3));
        draft.add("occurrences", { ...done, id: occurrenceId(`${at}`, date), date, originalDate: date });
      }
    });
    await times(2, async (at) => {
      const call = [parent, ava.call][at];
      const { changes, olderUndecided } = await synced(call);
      const [ids, counts] = [changes.occurrences.map((each) => each.id), []];
      for (let older = olderUndecided; older;) {
        counts.push(older.count);
        const { body } = await call("GET", `/sync/undecided?before=${older.before}`);
        ids.push(...body.items.map((each) => each.id));
        older = body.older;
      }
      assert.deepEqual([counts, ids.length, new Set(ids).size], [[250, 50], 451, 451]);
    });
    const { changes, olderUndecided } = await synced(ben.call);
    assert.deepEqual([changes.occurrences, olderUndecided], [[], undefined]);
    assert.deepEqual((await ben.call("GET", `/sync/undecided?before=${TODAY}`)).body.items, []);
  },
);

onBothDatabases(
  "occurrences that sync sends unread are those that each member may list",
  async ({ parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    const childIds = [ava.id, ben.id];
    const callers = [parent, ava.call, ben.call];
    const cursors = await Promise.all(callers.map(async (call) => (await synced(call)).cursor));
    await plannedToday(parent, { assignment: "grabs", childIds });
    const { path } = await plannedToday(parent, { childId: ava.id, title: 'Feed "Mø" \\ 🐈' });
    await ava.call("POST", `${path}/done`);
    const counts = [];
    for (const [at, call] of callers.entries()) {
      const { items } = (await call("GET", `/occurrences?from=${TODAY}&until=${plusDays(TODAY, 30)}`)).body;
      counts.push(items.length);
      for (const since of ["", cursors[at]])
        assert.deepEqual(new Set((await synced(call, since)).changes.occurrences), new Set(items));
    }
    assert.deepEqual(counts, [2, 2, 1]);
  },
);
