import type { Member } from "@pocket/rules";

import { runPrepared } from "../db/prepared.ts";
import type { Tables, Tx } from "../db/tables.ts";

// Years of a busy family's writes. Counted in versions, so that no clock can make a repeat look new.
const KEPT_VERSIONS = 20_000;
const VERSIONS_BETWEEN_PRUNINGS = 200;

type KeyRow = Tables["commandKeys"];

/** The request hash that is stored under each of these idempotency keys. */
export async function storedKeys(tx: Tx, memberId: string, keys: string[]): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  const rows = await tx
    .selectFrom("commandKeys")
    .select(["key", "requestHash"])
    .where("memberId", "=", memberId)
    .where("key", "in", keys)
    .execute();
  return new Map(rows.map(({ key, requestHash }) => [key, requestHash]));
}

/** Stores one member's keys. Returns the hashes of those that were stored before. */
export async function claimKeys(tx: Tx, memberId: string, rows: KeyRow[]): Promise<Map<string, string>> {
  const { rows: claimed } = await runPrepared(tx, `keys ${rows.length}`, rows.flatMap(Object.values), () =>
    tx
      .insertInto("commandKeys")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning("key")
      .compile(),
  );
  const taken = rows.filter(({ key }) => !claimed.some((row) => row.key === key));
  return storedKeys(
    tx,
    memberId,
    taken.map(({ key }) => key),
  );
}

export async function releaseKey(tx: Tx, memberId: string, key: string): Promise<void> {
  await tx.deleteFrom("commandKeys").where("memberId", "=", memberId).where("key", "=", key).execute();
}

export async function pruneKeys(tx: Tx, members: Member[], version: number): Promise<void> {
  if (version <= KEPT_VERSIONS || version % VERSIONS_BETWEEN_PRUNINGS !== 0) return;
  for (const { id } of members)
    await tx
      .deleteFrom("commandKeys")
      .where("memberId", "=", id)
      .where("version", "<", version - KEPT_VERSIONS)
      .execute();
}
