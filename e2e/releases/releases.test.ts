import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { launch, memoryDevice } from "@pocket/client/testing";
import { caller, DEMO, restore, startTestServer, wholeLedger } from "@pocket/server/testing";

import manifest from "../../package.json";
import { ROOT, scratchFolder } from "../support/processes.ts";

const RELEASES = join(ROOT, "e2e/releases");
const versions = readdirSync(RELEASES).filter((name) => /^\d/.test(name));

async function parentsLedger(server, childId) {
  const { token } = (await caller(server)("POST", "/auth/email", { mode: "signIn", ...DEMO })).body;
  const rows = await wholeLedger(caller(server, token), childId);
  return rows.map(({ id, date, amountMinor }) => [id, date, amountMinor]);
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

    const device = memoryDevice(() => Date.parse(now));
    for (const [key, value] of values) await device.storage.write(key, value);
    for (const [key, value] of secrets) await device.secrets.write(key, value);
    const session = await launch({ device, serverUrl: server.url });
    const seen = () => {
      const { records, queue } = session.store.getState();
      const { availableMinor, savedMinor } = records.balances.get(childId);
      return { availableMinor, savedMinor, queued: queue.length };
    };
    assert.deepEqual(seen(), { ...shown, queued });
    await session.catchUp();
    assert.deepEqual(seen(), { ...shown, queued: 0 });
  });

  test(`the backup of ${version} restores`, async (t) => {
    const server = await startTestServer({ now, postgresUrl: process.env.TEST_DATABASE_URL });
    t.after(server.close);
    await restore(server.database, join(RELEASES, version, "backup.gz"));
    assert.deepEqual(await parentsLedger(server, childId), ledger);
  });
}
