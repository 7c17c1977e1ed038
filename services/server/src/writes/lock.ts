import { randomBytes } from "node:crypto";

import { sql } from "kysely";

import { padded } from "../db/lengths.ts";
import { isPostgres, runPrepared } from "../db/prepared.ts";
import type { Clock, Tx } from "../db/tables.ts";

export const dateInUtc = (moment: Date): string => moment.toISOString().slice(0, 10);

/**
 * Raising a family's version locks it, on both databases. The new version must then be stored with `storeVersions`.
 * Several families' requests do not wait for one that is locked already: it is left out.
 */
export async function lockFamilies(
  tx: Tx,
  familyIds: string[],
  moment: Date,
  by: "request" | "clock",
): Promise<Clock[]> {
  // With the time in it, a machine that resumes from a snapshot of its memory does not repeat a stamp.
  const stamp = (moment.getTime() % 36 ** 4).toString(36) + randomBytes(4).toString("base64url");
  const values = { stamp, ...(by === "request" && { seenOn: dateInUtc(moment) }) };
  const ids = padded(familyIds);
  const skipsLocked = by === "request" && familyIds.length > 1 && isPostgres(tx);
  const { rows } = await runPrepared(
    tx,
    `lock ${by} ${ids.length}`,
    [...Object.values(values), ...ids],
    () => {
      const free = tx
        .selectFrom("clocks")
        .select("familyId")
        .where("familyId", "in", ids)
        .forUpdate()
        .skipLocked();
      return tx
        .updateTable("clocks")
        .set({ version: sql`version + 1`, parent: sql.ref("stamp"), ...values })
        .where("familyId", "in", skipsLocked ? free : ids)
        .returningAll()
        .compile();
    },
  );
  return rows;
}
