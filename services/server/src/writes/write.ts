import { bringUpToToday, childrenConcerned, type Draft, refuse, type Scope } from "@pocket/rules";
import { sql } from "kysely";

import { runPrepared } from "../db/prepared.ts";
import type { Tables, Tx } from "../db/tables.ts";
import { dateInZone } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { Loader } from "../store/loader.ts";
import { type FamilyDraft, storeDrafts } from "./store-drafts.ts";

export interface FamilyWrite {
  tx: Tx;
  version: number;
  /** Runs a rule and stores what it changed. */
  apply<T>(rule: (scope: Scope) => T): Promise<T>;
}

/** Raising a family's version locks it, on both databases. Those that are due are then brought up to today. */
async function lockAndCatchUp(tx: Tx, familyIds: string[], moment: Date): Promise<Tables["clocks"][]> {
  const now = moment.toISOString();
  const { rows: clocks } = await runPrepared(tx, `lock ${familyIds.length}`, familyIds, () =>
    tx
      .updateTable("clocks")
      .set({ version: sql`version + 1` })
      .where("familyId", "in", familyIds)
      .returningAll()
      .compile(),
  );
  const due = clocks.filter(({ dueAt }) => dueAt <= now);
  if (due.length === 0) return clocks;
  const loader = new Loader(
    tx,
    due.map(({ familyId }) => familyId),
  );
  const drafts: FamilyDraft[] = [];
  for (const { familyId, version } of due) {
    const { draft } = await loader.run(familyId, (draft) => {
      const family = draft.require("families", familyId);
      bringUpToToday(draft, family, dateInZone(family.timeZone, moment), now);
      // Storing the family, changed or not, sets its next due time.
      draft.update("families", draft.require("families", familyId), {});
    });
    drafts.push({ familyId, version, draft });
  }
  await storeDrafts(tx, drafts);
  return clocks;
}

export async function catchUpFamilies({ database, now }: Services, familyIds: string[]): Promise<void> {
  await database.write((tx) => lockAndCatchUp(tx, familyIds, now()));
  await database.announce(familyIds);
}

/** One transaction that locks a family, brings it up to today, and then does `work`. */
export async function writeFamily<T>(
  { database, now }: Services,
  familyId: string,
  work: (write: FamilyWrite) => Promise<T>,
): Promise<T> {
  const drafts: Draft[] = [];
  let wasDue = false;
  const outcome = await database.write(async (tx) => {
    const moment = now();
    const { version, dueAt } = (await lockAndCatchUp(tx, [familyId], moment))[0] ?? refuse("deleted");
    wasDue = dueAt <= moment.toISOString();
    const apply: FamilyWrite["apply"] = async (rule) => {
      const { draft, result } = await new Loader(tx, [familyId]).run(familyId, (draft) => {
        const family = draft.require("families", familyId);
        return rule({ draft, family, today: family.today, now: moment.toISOString() });
      });
      await storeDrafts(tx, [{ familyId, version, draft }]);
      drafts.push(draft);
      return result;
    };
    return work({ tx, version, apply });
  });
  const effects = drafts.flatMap((draft) => draft.effects);
  if (effects.some(({ kind }) => kind === "eraseMember" || kind === "eraseFamily")) await database.scrub();
  const concernsAll = wasDue || effects.length > 0;
  await database.announce(
    [familyId],
    concernsAll ? undefined : childrenConcerned(drafts.flatMap((draft) => draft.changes())),
  );
  return outcome;
}
