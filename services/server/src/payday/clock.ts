import { setImmediate } from "node:timers/promises";

import { writeFamily } from "../family/write.ts";
import type { Services } from "../services.ts";

const FAMILIES_A_BATCH = 200;

/** Brings every family that is due up to today. One family's failure stops no other. */
export async function payDueFamilies(services: Services, onError: (error: unknown) => void): Promise<void> {
  const now = services.now().toISOString();
  const failed = [""];
  for (;;) {
    const due = await services.database.read((tx) =>
      tx
        .selectFrom("clocks")
        .select("familyId")
        .where("dueAt", "<=", now)
        .where("familyId", "not in", failed)
        .limit(FAMILIES_A_BATCH)
        .execute(),
    );
    if (due.length === 0) return;
    for (const { familyId } of due) {
      await writeFamily(services, familyId).catch((error: unknown) => {
        failed.push(familyId);
        onError(error);
      });
      // SQLite answers without leaving the event loop's turn, which would starve requests.
      await setImmediate();
    }
  }
}
