import { type Change, changesAudience, type Draft, type Instant, losesSight } from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { nextDueAt } from "../payday/zones.ts";
import { type FamilyChanges, inStatements, storeChanges } from "../store/changes.ts";
import { findRecords } from "../store/records.ts";
import { applyEffect } from "./effects.ts";

export interface FamilyDraft {
  familyId: string;
  version: number;
  draft: Draft;
}

async function storeRemovals(tx: Tx, { familyId, version, changes }: FamilyChanges): Promise<void> {
  const hidden = changes.filter(changesAudience);
  if (hidden.length === 0) return;
  for (const member of await findRecords(tx, familyId, "members")) {
    const rows = hidden
      .filter((change) => losesSight(member, change))
      .map(({ collection, id }) => ({ memberId: member.id, collection, id, version }));
    for (const batch of inStatements(rows))
      await tx
        .insertInto("removals")
        .values(batch)
        .onConflict((conflict) => conflict.columns(["memberId", "collection", "id"]).doUpdateSet({ version }))
        .execute();
  }
}

/** Keeps the payday clock's index and the list of live codes in step with the families' records. */
async function followFamilies(tx: Tx, changes: Change[]): Promise<void> {
  const dueAt = new Map<Instant, string[]>();
  for (const { collection, id, before, after } of changes) {
    if (collection !== "families" || !after) continue;
    const moment = nextDueAt(after);
    if (!dueAt.get(moment)?.push(id)) dueAt.set(moment, [id]);
    if (after.joinCodes === before?.joinCodes) continue;
    const live = ["", ...Object.keys(after.joinCodes)];
    await tx.deleteFrom("codes").where("familyId", "=", id).where("code", "not in", live).execute();
  }
  for (const [moment, ids] of dueAt)
    await tx.updateTable("clocks").set({ dueAt: moment }).where("familyId", "in", ids).execute();
}

export async function storeDrafts(tx: Tx, drafts: FamilyDraft[]): Promise<void> {
  const families = drafts.map(({ familyId, version, draft }) => ({
    familyId,
    version,
    changes: draft.changes(),
  }));
  await storeChanges(tx, families);
  for (const family of families) await storeRemovals(tx, family);
  await followFamilies(
    tx,
    families.flatMap(({ changes }) => changes),
  );
  for (const { familyId, version, draft } of drafts)
    for (const effect of draft.effects) await applyEffect(tx, familyId, version, effect);
}
