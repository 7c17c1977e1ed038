import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { listEntries } from "@pocket/rules";
import * as testing from "@pocket/server/testing";

import { ROOT, scratchFolder } from "../support/processes.ts";
import { NOW, tellStory } from "./ledger-story.ts";

const { caller, newFamily, PASSWORD, perform, startTestServer, synced, wholeLedger } = testing;

/** All that a family sees of a ledger, without ids. */
async function shown(parent) {
  const { balances, totals, goals } = (await synced(parent)).changes;
  const [{ childId, availableMinor, savedMinor, counts }] = balances;
  const entries = listEntries(await wholeLedger(parent, childId), { availableMinor });
  const found = async (search) =>
    (await parent("GET", `/children/${childId}/transactions?search=${search}`)).body.items;
  const sorted = (list) => list.map((each) => JSON.stringify(each)).sort();
  return {
    entries,
    childId,
    seen: {
      balance: [availableMinor, savedMinor, counts?.map(({ countedMinor }) => countedMinor)],
      months: sorted(
        totals.map(({ month, earnedMinor, spentMinor, lines }) => [
          [month, earnedMinor, spentMinor],
          sorted(Object.entries(lines).filter(([, amountMinor]) => amountMinor !== 0)),
        ]),
      ),
      goals: sorted(
        goals.map(({ name, status, savedMinor, purchase }) => [
          name,
          status,
          savedMinor,
          purchase?.priceMinor,
        ]),
      ),
      list: entries.map(({ lead, line, amountMinor, advanceMinor, balanceAfterMinor, reversal, rows }) => [
        [lead.date, line, lead.note, amountMinor, advanceMinor, balanceAfterMinor, rows.length],
        [lead.countedMinor, lead.before, !!reversal],
      ]),
      found: await Promise.all(
        ["pokemon", "mum's", "troje"].map(async (word) => listEntries(await found(word)).length),
      ),
    },
  };
}

test("what 1.0.0 stored shows and behaves as if this release had recorded it", async (t) => {
  const file = join(scratchFolder(t), "database.sqlite");
  writeFileSync(file, gunzipSync(readFileSync(join(ROOT, "e2e/releases/ledger-1.0.0.sqlite.gz"))));
  const server = await startTestServer({ now: NOW, file });
  t.after(server.close);
  const { email } = await server.database.read((tx) =>
    tx.selectFrom("accounts").select("email").executeTakeFirst(),
  );
  const { token } = (
    await caller(server)("POST", "/auth/email", { mode: "signIn", email, password: PASSWORD })
  ).body;
  const fresh = await newFamily(server);
  await tellStory(testing, fresh);
  const parents = [caller(server, token), fresh.parent];

  const [upgraded, recorded] = await Promise.all(parents.map(shown));
  assert.deepEqual(upgraded.seen.balance, [46_500, 3000, [57_500]]);
  assert.deepEqual(upgraded.seen.found, [1, 1, 1]);
  assert.deepEqual(upgraded.seen, recorded.seen);

  for (const parent of parents) {
    const { entries, childId } = await shown(parent);
    const idOf = (name) =>
      entries.find(
        ({ lead, line, reversal }) => !reversal && (lead.note ?? line) === name && !line.endsWith("Goal"),
      ).lead.id;
    const correct = (name, change) =>
      perform(parent, "correctEntry", { id: idOf(name), newId: randomUUID(), ...change });
    await correct("Jacket", { amountMinor: -6000 });
    await correct("Rød fodboldtrøje", { category: "gifts" });
    await correct("allowance", { amountMinor: 1000 });
    await perform(parent, "undoEntry", { id: idOf("Kite") });
    await correct("count", { totalMinor: 58_000 });
    await perform(parent, "recordEntry", {
      childId,
      type: "spend",
      amountMinor: -700,
      date: "2026-10-01",
      counted: true,
    });
  }
  const [upgradedAfter, recordedAfter] = await Promise.all(parents.map(shown));
  assert.deepEqual(upgradedAfter.seen, recordedAfter.seen);
});
