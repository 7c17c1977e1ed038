import { bringUpToToday, type Change, type Draft, losesSight, refuse, type Scope } from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { dateInZone, nextDueAt } from "../payday/zones.ts";
import type { Services } from "../services.ts";
import { findRecords, storeChanges } from "../store/records.ts";
import { runRule } from "../store/run-rule.ts";
import { applyEffect } from "./effects.ts";

export interface FamilyWrite {
  tx: Tx;
  version: number;
  /** Runs a rule and stores what it changed. */
  apply<T>(rule: (scope: Scope) => T): Promise<T>;
}

async function storeRemovals(tx: Tx, familyId: string, version: number, changes: Change[]): Promise<void> {
  const altered = changes.filter(({ before }) => before);
  if (altered.length === 0) return;
  for (const member of await findRecords(tx, familyId, "members")) {
    for (const { collection, id } of altered.filter((change) => losesSight(member, change))) {
      await tx
        .insertInto("removals")
        .values({ memberId: member.id, collection, id, version })
        .onConflict((conflict) => conflict.columns(["memberId", "collection", "id"]).doUpdateSet({ version }))
        .execute();
    }
  }
}

async function storeDraft(tx: Tx, familyId: string, version: number, draft: Draft): Promise<void> {
  const changes = draft.changes();
  await storeChanges(tx, familyId, version, changes);
  await storeRemovals(tx, familyId, version, changes);
  for (const { collection, after } of changes) {
    if (collection !== "families" || !after) continue;
    await tx
      .updateTable("clocks")
      .set({ dueAt: nextDueAt(after) })
      .where("familyId", "=", familyId)
      .execute();
    const live = ["", ...Object.keys(after.joinCodes)];
    await tx.deleteFrom("codes").where("familyId", "=", familyId).where("code", "not in", live).execute();
  }
  for (const effect of draft.effects) await applyEffect(tx, familyId, version, effect);
}

/** One transaction that locks a family by raising its version, brings it up to today, and then does `work`. */
export async function writeFamily<T>(
  { database, now }: Services,
  familyId: string,
  work?: (write: FamilyWrite) => Promise<T>,
): Promise<T | undefined> {
  let hasErased = false;
  const outcome = await database.write(async (tx) => {
    const raise = tx
      .updateTable("clocks")
      .set((row) => ({ version: row("version", "+", 1) }))
      .where("familyId", "=", familyId);
    const { version } = (await raise.returning("version").executeTakeFirst()) ?? refuse("deleted");
    const moment = now();
    const apply: FamilyWrite["apply"] = async (rule) => {
      const { draft, result } = await runRule(tx, familyId, (draft) => {
        const family = draft.require("families", familyId);
        return rule({ draft, family, today: family.today, now: moment.toISOString() });
      });
      await storeDraft(tx, familyId, version, draft);
      hasErased ||= draft.effects.some(({ kind }) => kind === "eraseMember" || kind === "eraseFamily");
      return result;
    };
    await apply(({ draft, family, now }) =>
      bringUpToToday(draft, family, dateInZone(family.timeZone, moment), now),
    );
    return work?.({ tx, version, apply });
  });
  if (hasErased) await database.scrub();
  await database.announce(familyId);
  return outcome;
}
