import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { caller, perform, startTestServer, synced } from "@pocket/server/testing";

import { ROOT, scratchFolder } from "../support/processes.ts";

// Seven plans with every kind of turn, moves, hand-overs and an absence, and what 1.0.0 made of them 45 days later.
const unpacked = (ending) => gunzipSync(readFileSync(join(ROOT, `e2e/releases/chores-1.0.0.${ending}.gz`)));
const { now, later, token, stored, storedLater } = JSON.parse(unpacked("json"));

test("plans that 1.0.0 stored keep their dates and turns, through an edit and as days pass", async (t) => {
  const file = join(scratchFolder(t), "database.sqlite");
  writeFileSync(file, unpacked("sqlite"));
  const server = await startTestServer({ now, file });
  t.after(server.close);
  const parent = caller(server, token);
  const days = async () =>
    (await synced(parent)).changes.occurrences
      .map(({ id, title, date, childId, status }) => [title, date, id, childId, status])
      .sort();
  assert.deepEqual(await days(), stored);

  const { chores } = (await synced(parent)).changes;
  const oneOff = chores.find(({ repeat }) => repeat === "none");
  const [, date, , childId] = stored.find(([title]) => title === oneOff.title);
  assert.deepEqual([oneOff.dueDate, oneOff.childId], [date, childId]);

  for (const { id } of chores)
    await perform(parent, "editChore", { id, rewardMinor: 700, includeCurrent: true });
  assert.deepEqual(await days(), stored);
  await server.setTime(later);
  assert.deepEqual(await days(), storedLater);
});
