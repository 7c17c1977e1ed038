import assert from "node:assert/strict";
import { test } from "node:test";

import { PROTOCOL } from "@pocket/rules";
import { perform, wholeLedger } from "@pocket/server/testing";

import { launch } from "../testing/index.ts";
import { phoneWithTenKroner, TODAY } from "../testing/ten-kroner.ts";

const claiming = (server, protocol) => (config) => {
  config.headers.set("app-protocol", protocol);
  return server.adapter(config);
};
const withoutProtocol = (server) => async (config) => {
  const reply = await server.adapter(config);
  return { ...reply, data: { ...JSON.parse(reply.data), protocol: undefined } };
};

for (const [title, obstacle, meet] of [
  ["a newer server", "app_outdated", (server) => claiming(server, PROTOCOL - 1)],
  ["an older server", "server_outdated", (server) => claiming(server, PROTOCOL + 1)],
  ["a server that states no protocol", "server_outdated", withoutProtocol],
])
  test(`with ${title} the cache stays readable, and the queue waits`, async (t) => {
    const { server, parent, ava, options, entry, restart, shown } = await phoneWithTenKroner(t);
    const session = await launch({ ...options, adapter: meet(server) });
    await session.submit("recordEntry", entry("spend", -100));
    await session.catchUp();
    assert.equal(session.store.getState().obstacle, obstacle);
    assert.deepEqual(shown(session), { available: 900, rows: 2, queue: ["waiting"] });
    assert.equal((await wholeLedger(parent, ava.id)).length, 1);

    const matching = await restart();
    await matching.catchUp();
    assert.deepEqual(shown(matching), { available: 900, rows: 2, queue: [] });
  });

test("a server that is upgraded between a sync and a write refuses nothing", async (t) => {
  const { server, ava, entry, shown, open } = await phoneWithTenKroner(t);
  let protocol = PROTOCOL;
  const { session } = await open(ava, { adapter: (config) => claiming(server, protocol)(config) });
  await session.submit("recordEntry", entry("spend", -100));
  protocol--;
  await session.catchUp();
  assert.deepEqual([shown(session).queue, session.store.getState().obstacle], [["waiting"], "app_outdated"]);
  protocol++;
  await session.catchUp();
  assert.deepEqual([shown(session).queue, session.store.getState().obstacle], [[], undefined]);
});

test("a cache of another protocol is shown, and then fetched anew", async (t) => {
  const { ava, device, restart, shown } = await phoneWithTenKroner(t);
  const key = `pocket.1.cache.${ava.id}.manifest`;
  const manifest = JSON.parse(device.values.get(key));
  const parts = manifest.parts.map((part) =>
    part.collection === "transactions" ? { ...part, collection: "pets" } : part,
  );
  device.values.set(key, JSON.stringify({ ...manifest, parts, protocol: PROTOCOL + 1 }));
  const session = await restart();
  assert.deepEqual(shown(session), { available: 1000, rows: 0, queue: [] });
  await session.catchUp();
  assert.deepEqual(shown(await restart()), { available: 1000, rows: 1, queue: [] });
});

test("a server's date that the device's contradicts pays nothing until a parent confirms it", async (t) => {
  const { server, parent, owner, ava, entry, shown, open } = await phoneWithTenKroner(t);
  await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
  const weekly = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: TODAY };
  await perform(parent, "setAllowance", { ...weekly, childId: ava.id });
  const { session, device } = await open(owner);
  device.now = () => Date.parse(`${TODAY}T12:00:00Z`);
  const dates = () => [session.store.getState().today, session.store.getState().cache.doubtedDate];

  await server.setTime("2026-11-05T10:00:00Z");
  await session.sync();
  await session.submit("recordEntry", entry("spend", -100));
  await session.catchUp();
  assert.deepEqual([dates(), shown(session).available], [[TODAY, "2026-11-05"], 900]);
  assert.ok((await session.confirmDate()).ok);
  assert.deepEqual([dates(), shown(session).available], [["2026-11-05", undefined], 8900]);
});
