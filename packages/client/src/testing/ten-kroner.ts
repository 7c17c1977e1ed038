import { randomUUID } from "node:crypto";

import { newFamily, startTestServer } from "@pocket/server/testing";

import { PocketClient } from "../client.ts";
import { launch, memoryDevice } from "./index.ts";

export const TODAY = "2026-10-06";

/** A real server, and the device of a child who has 10.00. `open` gives any member a device of their own. */
export async function phoneWithTenKroner(t) {
  const server = await startTestServer({ now: `${TODAY}T10:00:00Z` });
  t.after(server.close);
  const family = await newFamily(server);
  const { parent, ava } = family;
  const entry = (type, amountMinor, date = TODAY) => ({
    id: randomUUID(),
    childId: ava.id,
    type,
    amountMinor,
    date,
  });
  await parent("POST", "/transactions", entry("deposit", 1000));
  const device = memoryDevice();
  const options = { device, serverUrl: server.url, adapter: server.adapter, stepByStep: true };
  const shown = (session) => {
    const { records, queue } = session.store.getState();
    return {
      available: records.balances.get(ava.id).availableMinor,
      rows: records.transactions.size,
      queue: queue.map(({ state }) => state),
    };
  };
  const open = async (member, more = {}) => {
    const own = { ...options, device: memoryDevice(), ...more };
    const [client, events] = [new PocketClient(own), []];
    client.onEvent((event) => events.push(event));
    await client.start();
    await client.admit({ memberId: member.id, token: member.token });
    await client.state.session.catchUp();
    return { client, events, session: client.state.session, device: own.device, restart: () => launch(own) };
  };
  const session = await launch(options, ava);
  return { ...family, server, device, options, entry, shown, open, session, restart: () => launch(options) };
}
