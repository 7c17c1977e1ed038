import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { occurrenceId } from "@pocket/rules";

import { type Call, newFamily, perform, synced } from "./family.ts";
import { startTestServer, type TestServer } from "./index.ts";

export const TODAY = "2026-10-06";

type World = Awaited<ReturnType<typeof newFamily>> & { server: TestServer };

/** A test on SQLite, and on PostgreSQL where TEST_DATABASE_URL names one. It starts with a family of Mia and Ava. */
export function onBothDatabases(title: string, run: (world: World) => Promise<void>): void {
  for (const [name, postgresUrl] of [["SQLite"], ["PostgreSQL", process.env.TEST_DATABASE_URL]]) {
    test(`${title} (${name})`, { skip: name === "PostgreSQL" && !postgresUrl }, async (t) => {
      const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, postgresUrl });
      t.after(server.close);
      await run({ server, ...(await newFamily(server)) });
    });
  }
}

export function entry(child: { id: string }, type: string, amountMinor: number, more?: object) {
  return { id: randomUUID(), childId: child.id, type, amountMinor, date: TODAY, ...more };
}

export async function available(child: { call: Call }): Promise<number | undefined> {
  return (await synced(child.call)).changes.balances[0]?.availableMinor;
}

export function times<T>(count: number, act: (at: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, at) => act(at)));
}

/** Plans a chore for today, and gives its occurrence. */
export async function plannedToday(parent: Call, fields: object) {
  const chore = { title: "Dishes", rewardMinor: 1500, repeat: "none", dueDate: TODAY, ...fields };
  const choreId = await perform(parent, "addChore", chore);
  const id = occurrenceId(choreId, chore.dueDate);
  return { choreId, id, path: `/occurrences/${id}` };
}
