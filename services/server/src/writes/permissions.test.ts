import assert from "node:assert/strict";
import { test } from "node:test";

import { COLLECTIONS, kindOf } from "@pocket/rules";

import { busyFamily, everyRow } from "../testing/busy-family.ts";
import { send } from "../testing/family.ts";
import { startTestServer } from "../testing/index.ts";
import { copyToPutBack } from "../testing/put-back.ts";
import { ROLES } from "../testing/samples/sample.ts";
import { TODAY } from "../testing/scenarios.ts";

for (const isExpired of [false, true]) {
  test(`every command answers every role as expected while ${isExpired ? "expired" : "subscribed"}`, async (t) => {
    const server = await startTestServer({ now: `${TODAY}T10:00:00Z` });
    t.after(server.close);
    const { callers, samples, familyId } = await busyFamily(server);
    const subscriptionStatus = isExpired ? "expired" : "active";
    await server.tamper(familyId, ({ draft, family }) =>
      draft.update("families", family, { subscriptionStatus }),
    );
    const rewind = await copyToPutBack(server.database);

    const [seen, expected] = [{}, {}];
    for (const [key, [row, input]] of Object.entries(samples)) {
      const [name] = key.split(" ");
      const statuses = row.split(" ");
      for (const [at, role] of ROLES.entries()) {
        const { status } = await send(callers[role], name, input);
        const isStopped = isExpired && !row.endsWith("always") && at < 4;
        // Where both reasons hold, either refusal is right.
        const wanted = isStopped && !(statuses[at] === "403" && status === 403) ? 402 : Number(statuses[at]);
        [seen[`${key} as ${role}`], expected[`${key} as ${role}`]] = [status, wanted];
        if (status === 200) await assertColumnsFollow(server, name).then(rewind);
      }
    }
    assert.deepEqual(seen, expected);
  });
}

/** A write sets only the columns that it has changed, so each must still say what its record says. */
async function assertColumnsFollow({ database }, name) {
  const tables = await everyRow(database);
  for (const collection of COLLECTIONS)
    for (const row of tables[collection])
      for (const [column, valueOf] of Object.entries(kindOf(collection).columns))
        assert.equal(row[column], valueOf(JSON.parse(row.data)) ?? null, `${name}: ${collection}.${column}`);
}
