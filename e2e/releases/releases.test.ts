import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { launch, memoryDevice } from "@pocket/client/testing";
import { caller, DEMO, restore, startTestServer, synced, wholeLedger } from "@pocket/server/testing";

import manifest from "../../package.json";
import { ROOT, scratchFolder } from "../support/processes.ts";
import { inShort } from "./every-command.ts";

const RELEASES = join(ROOT, "e2e/releases");
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

async function parentsLedger(server, childId) {
  const { token } = (await caller(server)("POST", "/auth/email", { mode: "signIn", ...DEMO })).body;
  const rows = await wholeLedger(caller(server, token), childId);
  return rows.map(({ id, date, amountMinor }) => [id, date, amountMinor]);
}

async function relaunch(server, now, { values, secrets }) {
  const device = memoryDevice(() => Date.parse(now));
  await device.storage.write(Object.fromEntries(values));
  for (const [key, value] of secrets) await device.secrets.write(key, value);
  return launch({ device, serverUrl: server.url });
}

/** 1.0.0 stored the same absence twice, and let an edit or deletion pass by a one-off chore's day today. */
function asOfToday(name, after) {
  if (name === "addAbsence") return { ...after, absences: [...new Set(after.absences)] };
  const becomes = { editChore: ["2026-10-06,Laundry,open,1500"], deleteChore: [] }[name];
  if (!becomes) return after;
  const at = after.occurrences.indexOf("2026-10-06,Dishes,open,1500");
  return { ...after, occurrences: after.occurrences.toSpliced(at, 1, ...becomes).sort() };
}

test("this release's files are kept", () => assert.ok(versions.includes(manifest.version)));

for (const version of versions) {
  const unpacked = (name) => gunzipSync(readFileSync(join(RELEASES, version, name)));
  const { now, childId, values, secrets, queued, shown, ledger } = JSON.parse(unpacked("device.json.gz"));

  test(`the database of ${version} opens whole, and the queue on its device lands`, async (t) => {
    const file = join(scratchFolder(t), "database.sqlite");
    writeFileSync(file, unpacked("database.sqlite.gz"));
    const server = await startTestServer({ now, file });
    t.after(server.close);
    assert.deepEqual(await parentsLedger(server, childId), ledger);

    const session = await relaunch(server, now, { values, secrets });
    const seen = () => {
      const { records, queue } = session.store.getState();
      const { availableMinor, savedMinor } = records.balances.get(childId);
      return { availableMinor, savedMinor, queued: queue.length };
    };
    assert.deepEqual(seen(), { ...shown, queued });
    await session.catchUp();
    assert.deepEqual(seen(), { ...shown, queued: 0 });
  });

  test(`every command that ${version} could queue lands once, whether or not it had been sent`, async (t) => {
    const file = join(scratchFolder(t), "database.sqlite");
    writeFileSync(file, unpacked("every-command.sqlite.gz"));
    const server = await startTestServer({ now, file });
    t.after(server.close);
    for (const [name, { unsent, sent, after }] of Object.entries(
      JSON.parse(unpacked("every-command.json.gz")),
    )) {
      const held = async ({ token }) => ({ name, ...inShort((await synced(caller(server, token))).changes) });
      assert.deepEqual(await held(sent), { name, ...after });
      for (const device of [unsent, sent]) {
        const session = await relaunch(server, now, device);
        assert.equal(session.store.getState().queue.length, 1, name);
        await session.catchUp();
        assert.deepEqual(session.store.getState().queue, [], name);
        const isRunToday = version === "1.0.0" && device === unsent;
        assert.deepEqual(await held(device), { name, ...(isRunToday ? asOfToday(name, after) : after) });
      }
    }
  });

  test(`the backup of ${version} restores`, async (t) => {
    const server = await startTestServer({ now, postgresUrl: process.env.TEST_DATABASE_URL });
    t.after(server.close);
    await restore(server.database, join(RELEASES, version, "backup.gz"));
    assert.deepEqual(await parentsLedger(server, childId), ledger);
  });
}
