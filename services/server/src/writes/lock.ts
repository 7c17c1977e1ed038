import { randomBytes } from "node:crypto";

import { sql } from "kysely";

import { runPrepared } from "../db/prepared.ts";
import type { Clock, Tx } from "../db/tables.ts";

export const dateInUtc = (moment: Date): string => moment.toISOString().slice(0, 10);

/** Raising a family's version locks it, on both databases. The new version must then be stored with `storeVersions`. */
export async function lockFamilies(
  tx: Tx,
  familyIds: string[],
  moment: Date,
  by: "request" | "clock",
): Promise<Clock[]> {
  // With the time in it, a machine that resumes from a snapshot of its memory does not repeat a stamp.
  const stamp = (moment.getTime() % 36 ** 4).toString(36) + randomBytes(4).toString("base64url");
  const values = { stamp, ...(by === "request" && { seenOn: dateInUtc(moment) }) };
  const { rows } = await runPrepared(
    tx,
    `lock ${by} ${familyIds.length}`,
    [...Object.values(values), ...familyIds],
    () =>
      tx
        .updateTable("clocks")
        .set({ version: sql`version + 1`, parent: sql.ref("stamp"), ...values })
        .where("familyId", "in", familyIds)
        .returningAll()
        .compile(),
  );
  return rows;
}
