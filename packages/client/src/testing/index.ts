/// <reference types="node" />
import { randomBytes, randomUUID } from "node:crypto";

import { type ClientOptions, PocketClient } from "../client.ts";
import type { Device } from "../device.ts";
import type { Session } from "../session/session.ts";

export interface MemoryDevice extends Device {
  values: Map<string, string>;
  secretValues: Map<string, string>;
  /** A longer value is refused, as on a full or limited storage. */
  largestValue: number;
}

export function memoryDevice(now = Date.now): MemoryDevice {
  const [values, secrets] = [new Map<string, string>(), new Map<string, string>()];
  const device: MemoryDevice = {
    values,
    secretValues: secrets,
    largestValue: Infinity,
    storage: {
      capacity: 3_000_000,
      keys: async () => [...values.keys()],
      read: async (keys) => keys.map((key) => values.get(key) ?? null),
      async write(written) {
        for (const [key, value] of Object.entries(written)) {
          if (value.length > device.largestValue) throw new Error("The storage is full.");
          values.set(key, value);
        }
      },
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
      watch: () => () => {},
      persist() {},
    },
    secrets: {
      read: async (key) => secrets.get(key) ?? null,
      write: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    watchConnection: () => () => {},
    meetsSignInProxy: async () => false,
    lookForUpdate() {},
    exclusively: (_lock, work) => work(),
    whenLeading: (_lock, signal, work) => void work(signal),
    randomUuid: randomUUID,
    randomBytes,
    now,
  };
  return device;
}

/** Starts the app on a device, and signs the member in if one is given. Nothing is sent until the caller asks. */
export async function launch(
  options: ClientOptions,
  member?: { id: string; token: string },
): Promise<Session> {
  const client = new PocketClient({ stepByStep: true, ...options });
  await client.start();
  if (member) await client.admit({ memberId: member.id, token: member.token });
  const { session } = client.state;
  if (!session) throw new Error("Nobody is signed in on this device.");
  if (member) await session.catchUp();
  return session;
}
