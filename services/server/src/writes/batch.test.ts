import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { newFamily, perform, synced, wholeLedger } from "../testing/family.ts";
import { available, entry, onBothDatabases, plannedToday, TODAY } from "../testing/scenarios.ts";

const sent = (name, input, more?) => ({ name, input, key: randomUUID(), ...more });
const record = (child, type, amountMinor, more?) =>
  sent("recordEntry", entry(child, type, amountMinor), more);

async function outcomes(call, commands) {
  const { body } = await call("POST", "/commands", { commands });
  return body.answers.map((answer) => (answer.ok ? "ok" : `${answer.status} ${answer.code}`));
}

onBothDatabases("a batch runs in order, and each command has its own answer", async ({ parent, ava }) => {
  const { cursor } = await synced(parent);
  const commands = [
    record(ava, "spend", -500),
    record(ava, "deposit", 1000),
    record(ava, "spend", -700),
    sent("flyToTheMoon", {}),
    record(ava, "spend", -700),
    record(ava, "deposit", 0.5),
    record(ava, "spend", -300),
  ];
  const answers = await outcomes(parent, commands);
  assert.deepEqual(
    answers.map((answer) =>
      answer.replace(/^\d+ (?!unknown|insufficient).*/, "invalid").replace(/^\d+ /, ""),
    ),
    ["insufficient_balance", "ok", "ok", "unknown_command", "insufficient_balance", "invalid", "ok"],
  );
  assert.deepEqual(
    (await wholeLedger(parent, ava.id)).map(({ amountMinor }) => amountMinor),
    [-300, -700, 1000],
  );
  const times = (await wholeLedger(parent, ava.id)).map(({ createdAt }) => createdAt);
  assert.ok(times[1] > times[2], "commands that share a transaction keep their order in time");
  const keysOf = (...places) => places.map((at) => commands[at].key);
  assert.deepEqual((await synced(parent, cursor)).applied.sort(), keysOf(1, 2, 6).sort());
  const { body } = await parent("POST", "/sync/missing", { keys: keysOf(0, 1, 2, 4) });
  assert.deepEqual(body.missing, keysOf(0, 4));
});

onBothDatabases("a batch and a command's own route repeat each other", async ({ parent, ava }) => {
  const [first, second] = [record(ava, "deposit", 100), record(ava, "deposit", 20)];
  await parent("POST", "/transactions", first.input, { "idempotency-key": first.key });
  const reused = record(ava, "deposit", 3, { key: second.key });
  assert.deepEqual(await outcomes(parent, [first, second, second, reused]), [
    "ok",
    "ok",
    "ok",
    "422 key_reused",
  ]);
  assert.equal(
    (await parent("POST", "/transactions", second.input, { "idempotency-key": second.key })).status,
    200,
  );
  assert.equal(await available(ava), 120);
});

onBothDatabases("an id that another family uses fails its command alone", async ({ server, parent, ava }) => {
  const other = await newFamily(server);
  const id = await perform(other.parent, "recordEntry", entry(other.ava, "deposit", 1));
  const taken = sent("recordEntry", entry(ava, "deposit", 20, { id }));
  assert.deepEqual(await outcomes(parent, [record(ava, "deposit", 100), taken, record(ava, "deposit", 3)]), [
    "ok",
    "409 id_in_use",
    "ok",
  ]);
  assert.equal(await available(ava), 103);
});

onBothDatabases("nothing overtakes a command that the server failed on", async ({ server, parent, ava }) => {
  const { id } = await plannedToday(parent, { childId: ava.id });
  await server.database.write((tx) => tx.updateTable("occurrences").set({ data: "{" }).execute());
  const commands = [record(ava, "deposit", 100), sent("markDone", { id }), record(ava, "deposit", 20)];
  assert.deepEqual(await outcomes(parent, commands), ["ok", "500 internal"]);
  assert.equal((await wholeLedger(parent, ava.id)).length, 1);
});

onBothDatabases("a batch keeps to the sender's role and to its size", async ({ parent, ava }) => {
  const chore = sent("addAbsence", { id: randomUUID(), childIds: [ava.id], from: TODAY, until: TODAY });
  assert.deepEqual(await outcomes(ava.call, [chore]), ["403 parents_only"]);
  const commands = Array.from({ length: 26 }, () => record(ava, "deposit", 1));
  assert.equal((await parent("POST", "/commands", { commands })).status, 422);
  assert.equal(await available(ava), 0);
});

onBothDatabases(
  "an amount typed in another currency is refused, with both currencies",
  async ({ parent, ava }) => {
    const { body } = await parent("POST", "/transactions", entry(ava, "deposit", 100), {
      "amount-currency": "EUR",
    });
    assert.deepEqual([body.code, body.details], ["currency_changed", { typedIn: "EUR", currency: "DKK" }]);
    const commands = [
      record(ava, "deposit", 100, { currency: "EUR" }),
      sent("editChild", { id: ava.id, displayName: "Ava Marie" }, { currency: "EUR" }),
      record(ava, "deposit", 20, { currency: "DKK" }),
    ];
    assert.deepEqual(await outcomes(parent, commands), ["409 currency_changed", "ok", "ok"]);
  },
);
