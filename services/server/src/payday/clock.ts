import { setImmediate } from "node:timers/promises";

import { sql } from "kysely";

import { isDatabaseDown } from "../db/database.ts";
import { catchUpFamilies } from "../writes/write.ts";
import type { Services } from "../services.ts";

// Small enough for requests to get their turn between two batches.
const FAMILIES_A_BATCH = 150;

/** Brings every family that is due up to today. One family's failure stops no other. */
export async function payDueFamilies(services: Services, onError: (error: unknown) => void): Promise<void> {
  const now = services.now().toISOString();
  let after = { dueAt: "", familyId: "" };
  for (;;) {
    const due = await services.database.read((tx) =>
      tx
        .selectFrom("clocks")
        .select(["dueAt", "familyId"])
        .where("dueAt", "<=", now)
        .where(sql<boolean>`("dueAt", "familyId") > (${after.dueAt}, ${after.familyId})`)
        .orderBy("dueAt")
        .orderBy("familyId")
        .limit(FAMILIES_A_BATCH)
        .execute(),
    );
    const last = due.at(-1);
    if (!last) return;
    after = last;
    const familyIds = due.map(({ familyId }) => familyId);
    await catchUpFamilies(services, familyIds).catch(async (error: unknown) => {
      if (isDatabaseDown(error)) throw error;
      for (const familyId of familyIds) await catchUpFamilies(services, [familyId]).catch(onError);
    });
    // Writes that arrived meanwhile are committed first, and do not wait for the next batch too.
    await setImmediate();
  }
}
