import assert from "node:assert/strict";
import { test } from "node:test";

import { newFamily, synced } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { available, entry, onBothDatabases, times, TODAY } from "../testing/scenarios.ts";

const postgresUrl = process.env.TEST_DATABASE_URL;

/** Without a socket, so that all arrive in one turn of the event loop. */
async function recordAtOnce(server, writes) {
  const replies = await Promise.all(
    writes.map(([{ owner }, input]) => {
      const headers = { authorization: `Bearer ${owner.token}`, "content-type": "application/json" };
      const data = JSON.stringify(input);
      return server.adapter({
        method: "POST",
        url: "/transactions",
        data,
        headers: { toJSON: () => headers },
      });
    }),
  );
  return replies.map(({ data }) => JSON.parse(data).code ?? "ok");
}

onBothDatabases("families that write at once share a transaction", async ({ server }) => {
  const families = await times(7, () => newFamily(server));
  const writes = families.map((family, at) => [family, entry(family.ava, "deposit", 100 + at)]);
  assert.deepEqual(await recordAtOnce(server, writes), Array(7).fill("ok"));
  const replies = await Promise.all(families.map(({ parent }) => synced(parent)));
  assert.deepEqual(
    replies.map(({ changes }) => changes.transactions.map(({ amountMinor }) => amountMinor)),
    [[100], [101], [102], [103], [104], [105], [106]],
  );
  assert.equal(new Set(replies.map(({ cursor }) => cursor.split(".")[2])).size, 1);
});

onBothDatabases("of writes that arrive together, each fails or succeeds by itself", async ({ server }) => {
  const [poor, first, second, twice] = await times(4, () => newFamily(server));
  const deposit = entry(first.ava, "deposit", 100);
  const answers = await recordAtOnce(server, [
    [poor, entry(poor.ava, "spend", -100)],
    [first, deposit],
    [second, { ...deposit, childId: second.ava.id }],
    [twice, entry(twice.ava, "deposit", 1)],
    [twice, entry(twice.ava, "deposit", 2)],
  ]);
  assert.deepEqual(answers.toSorted(), ["id_in_use", "insufficient_balance", "ok", "ok", "ok"]);
  const held = await Promise.all([poor, first, second, twice].map(({ ava }) => available(ava)));
  assert.deepEqual(held, answers[1] === "ok" ? [0, 100, 0, 3] : [0, 0, 100, 3]);
});

test("a locked family holds up none that writes beside it", { skip: !postgresUrl }, async (t) => {
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, postgresUrl });
  t.after(server.close);
  const [locked, free] = await times(2, () => newFamily(server));
  let waiting;
  await server.database.write(async (tx) => {
    await tx.selectFrom("clocks").selectAll().where("familyId", "=", locked.familyId).forUpdate().execute();
    waiting = recordAtOnce(server, [[locked, entry(locked.ava, "deposit", 1)]]);
    assert.deepEqual(await recordAtOnce(server, [[free, entry(free.ava, "deposit", 2)]]), ["ok"]);
  });
  assert.deepEqual(await waiting, ["ok"]);
  assert.deepEqual([await available(locked.ava), await available(free.ava)], [1, 2]);
});
