// Keeps what this release stores, in a folder named after it. Every later release must open these files.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { launch, memoryDevice } from "@pocket/client/testing";
import { backUp, startTestServer, synced, wholeLedger } from "@pocket/server/testing";

import manifest from "../../package.json";
import { webRoot } from "../support/browser.ts";
import { demoMembers } from "../support/demo.ts";
import { ROOT } from "../support/processes.ts";
import { freezeEveryCommand } from "./every-command.ts";

const [today, now] = ["2026-10-06", "2026-10-06T10:00:00Z"];
const folder = join(ROOT, "e2e/releases", manifest.version);
mkdirSync(folder);
const file = join(folder, "database.sqlite");
const server = await startTestServer({ now, file });
const { ava } = await demoMembers(server, now);

const device = memoryDevice(() => Date.parse(now));
const session = await launch({ device, serverUrl: server.url }, ava);
const { occurrences, goals } = (await synced(ava.call)).changes;
const chore = occurrences.find(({ date, title }) => date === today && title === "Feed the rabbit");
const mine = () => ({ id: randomUUID(), childId: ava.id });
for (const [name, input] of [
  ["recordEntry", { ...mine(), type: "spend", amountMinor: -450, note: "Æbler", date: today }],
  ["addGoal", { ...mine(), name: "Kite", targetMinor: 5000 }],
  ["moveGoalMoney", { id: goals[0].id, amountMinor: 100 }],
  ["markDone", { id: chore.id }],
])
  assert.ok((await session.submit(name, input)).ok);

const { records, queue } = session.store.getState();
const { availableMinor, savedMinor } = records.balances.get(ava.id);
const frozen = {
  now,
  childId: ava.id,
  values: [...device.values],
  secrets: [...device.secretValues],
  queued: queue.length,
  shown: { availableMinor, savedMinor },
  ledger: (await wholeLedger(ava.call, ava.id)).map(({ id, date, amountMinor }) => [id, date, amountMinor]),
};
await backUp(server.database, join(folder, "backup.gz"));
await server.close();
writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
writeFileSync(join(folder, "device.json.gz"), gzipSync(JSON.stringify(frozen)));
rmSync(file);
await freezeEveryCommand(folder, now);
execFileSync("tar", [
  "-czf",
  join(folder, "web.tar.gz"),
  "--exclude=*.br",
  "--exclude=*.gz",
  "-C",
  webRoot,
  ".",
]);
