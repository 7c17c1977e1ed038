import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { Client, Pool } from "pg";

import type { Database } from "./database.ts";

const CHANNEL = "family_changed";
const RELISTEN_MS = 1000;
const HEARTBEAT_MS = 5000;
// A payload holds at most 8,000 bytes.
const FAMILIES_A_PAYLOAD = 150;

/** Tells the other servers on a database which families have changed, and hears the same from them. */
export async function shareChanges(
  pool: Pool,
  newClient: () => Client,
): Promise<Pick<Database, "changes" | "announce" | "close">> {
  const self = randomUUID();
  const changes = new EventEmitter().setMaxListeners(0);
  const wake = (topics: (string | symbol)[], childIds?: string[]): void =>
    topics.forEach((topic) => topic !== "error" && changes.emit(topic, childIds));
  // Without a notification, a waiting sync still finds the change when its wait is over.
  const ignore = (): void => {};

  let isOpen = true;
  let listener: Client;
  async function listen(): Promise<void> {
    if (!isOpen) return;
    const client = (listener = newClient());
    client.on("error", ignore).on("notification", ({ payload = "" }) => {
      const { from, familyIds, childIds } = JSON.parse(payload);
      if (from !== self) wake(familyIds, childIds);
    });
    client.once("end", () => setTimeout(listen, RELISTEN_MS).unref());
    // A silent connection is taken for a lost one.
    const keepTalking = async (): Promise<void> => {
      for (;;) await sleep(HEARTBEAT_MS, "select", { ref: false }).then((text) => client.query(text));
    };
    await client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .then(() => {
        // Notifications sent while the connection was down are lost, so every waiting sync looks again.
        wake(changes.eventNames());
        keepTalking().catch(ignore);
      })
      .catch(ignore);
  }
  await listen();

  // What is announced while one statement is under way goes together in the next.
  const payloads: string[] = [];
  let sent = Promise.resolve();
  const send = (): Promise<void> =>
    pool
      .query("select pg_notify($1, payload) from unnest($2::text[]) as payload", [
        CHANNEL,
        payloads.splice(0),
      ])
      .then(ignore, ignore);

  return {
    changes,
    async announce(all, childIds) {
      wake(all, childIds);
      for (let at = 0; at < all.length; at += FAMILIES_A_PAYLOAD) {
        const familyIds = all.slice(at, at + FAMILIES_A_PAYLOAD);
        if (payloads.push(JSON.stringify({ from: self, familyIds, childIds })) === 1) sent = sent.then(send);
      }
    },
    async close() {
      isOpen = false;
      await Promise.all([listener.end(), sent]);
    },
  };
}
