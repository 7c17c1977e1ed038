import assert from "node:assert/strict";

import { inOrder } from "../db/prepared.ts";
import { newFamily, perform, synced } from "../testing/family.ts";
import { available, entry, onBothDatabases, plannedToday, times } from "../testing/scenarios.ts";

onBothDatabases("fifty racing spends of 1.00 against 10.00 accept exactly ten", async ({ parent, ava }) => {
  await parent("POST", "/transactions", entry(ava, "deposit", 1000));
  const replies = await times(50, () => ava.call("POST", "/transactions", entry(ava, "spend", -100)));
  assert.equal(replies.filter(({ status }) => status === 200).length, 10);
  assert.equal(replies.filter(({ body }) => body.code === "insufficient_balance").length, 40);
  assert.equal(await available(ava), 0);
});

onBothDatabases(
  "a repeated key writes once, and a reused key or id is refused",
  async ({ server, parent, ava }) => {
    const [deposit, key] = [entry(ava, "deposit", 100), { "idempotency-key": "one" }];
    const repeats = await times(3, () => parent("POST", "/transactions", deposit, key));
    assert.deepEqual([...repeats.map(({ status }) => status), await available(ava)], [200, 200, 200, 100]);
    assert.equal(
      (await parent("POST", "/transactions", entry(ava, "deposit", 1), key)).body.code,
      "key_reused",
    );
    const other = await newFamily(server);
    assert.equal(
      (await other.parent("POST", "/transactions", { ...deposit, childId: other.ava.id })).body.code,
      "id_in_use",
    );
  },
);

onBothDatabases(
  "two parents' racing approvals pay once, and an undone approval can be paid again",
  async ({ parent, ava, addCoparent }) => {
    const tom = await addCoparent();
    const { path } = await plannedToday(parent, { childId: ava.id });
    await times(5, () => ava.call("POST", `${path}/done`));
    const replies = await times(6, (at) => (at % 2 ? parent : tom.call)("POST", `${path}/approve`));
    assert.deepEqual(
      [replies.filter(({ status }) => status === 200).length, await available(ava)],
      [1, 1500],
    );
    await parent("POST", `${path}/undo`);
    assert.equal(await available(ava), 0);
    await parent("POST", `${path}/approve`);
    assert.equal((await synced(parent)).changes.totals[0].earnedMinor, 1500);
  },
);

onBothDatabases(
  "one child wins a racing claim, and a sibling's records never reach the other",
  async ({ parent, ava, addChild }) => {
    const children = [ava, await addChild("Ben")];
    const { path } = await plannedToday(parent, {
      assignment: "grabs",
      childIds: children.map(({ id }) => id),
    });
    const { cursor } = await synced(parent);
    const replies = await times(2, (at) => children[at].call("POST", `${path}/claim`));
    const [winner, loser] = replies[0].status === 200 ? children : children.reverse();
    assert.deepEqual(
      replies.flatMap(({ body }) => body.details ?? []),
      [{ by: winner.id }],
    );
    await parent("POST", "/transactions", entry(winner, "deposit", 100));
    assert.equal((await synced(loser.call, cursor)).removed.length, 1);
    const { members, ...rest } = (await synced(loser.call)).changes;
    assert.ok(!JSON.stringify(rest).includes(winner.id));
    for (const url of [
      `/children/${winner.id}/transactions`,
      `/children/${winner.id}/totals?from=2026-01`,
      path,
    ])
      assert.equal((await loser.call("GET", url)).status, 404);
  },
);

onBothDatabases("tomorrow's chore is in the future until the family's own midnight", async ({ server }) => {
  await server.setTime("2026-10-07T00:30:00Z");
  const { parent, ava } = await newFamily(server, { timeZone: "America/New_York" });
  const { path } = await plannedToday(parent, { childId: ava.id, dueDate: "2026-10-07" });
  assert.equal((await ava.call("POST", `${path}/done`)).body.code, "not_due_yet");
});

onBothDatabases(
  "a waiting sync answers when something changes, and not with a token that has ended",
  async ({ parent, ava }) => {
    const wait = async () => ({
      reply: ava.call("GET", `/sync?since=${(await synced(ava.call)).cursor}&wait=30`),
    });
    const first = await wait();
    await parent("POST", "/transactions", entry(ava, "deposit", 700));
    assert.equal((await first.reply).body.changes.balances[0].availableMinor, 700);
    const second = await wait();
    await perform(parent, "signOutDevices", { id: ava.id });
    assert.equal((await second.reply).status, 401);
  },
);

onBothDatabases("a cursor that cannot be continued gets a snapshot", async ({ parent }) => {
  for (const since of ["v0", "v999", "2026-10-06", "v1e3"])
    assert.equal((await synced(parent, since)).reset, true);
});

onBothDatabases(
  "statements that are sent together fail as the first, and store nothing",
  async ({ server }) => {
    const count = (subject) => (tx) =>
      tx.insertInto("tries").values({ subject, count: 1, since: "" }).execute();
    const write = (...subjects) =>
      server.database.write((tx) =>
        inOrder(
          tx,
          subjects.map((subject) => () => count(subject)(tx)),
        ),
      );
    await assert.rejects(write("a", "a", "b"), /unique/i);
    await write("a", "b");
  },
);

onBothDatabases(
  "statements that are sent together run in order, also on a new connection",
  async ({ server }) => {
    const found = await times(10, (at) =>
      server.database.write(async (tx) => {
        const subject = `at ${at}`;
        const [, rows] = await inOrder(tx, [
          () => tx.insertInto("tries").values({ subject, count: 1, since: "" }).execute(),
          () => tx.selectFrom("tries").select("count").where("subject", "=", subject).execute(),
        ]);
        return rows.length;
      }),
    );
    assert.deepEqual(found, Array(10).fill(1));
  },
);
