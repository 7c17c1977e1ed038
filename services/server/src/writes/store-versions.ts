import { type Change, type Family, groupedBy, type Member } from "@pocket/rules";

import { inOrder } from "../db/prepared.ts";
import type { Clock, JournalRow, Tx } from "../db/tables.ts";
import { nextDueAt } from "../payday/zones.ts";
import { type FamilyChanges, storeChanges } from "../store/changes.ts";
import type { Loader } from "../store/loader.ts";
import { addToJournal, journalRow, pruneJournal } from "../sync/journal.ts";
import { applyEffect } from "./effects.ts";
import { pruneKeys } from "./keys.ts";
import { dateInUtc } from "./lock.ts";

/** Keeps the payday clock's index, the list of live codes and the journal in step with the families' records. */
async function followFamilies(tx: Tx, changes: Change[]): Promise<void> {
  const families = changes.flatMap(({ collection, before, after }) =>
    collection === "families" && after ? { ...after, before } : [],
  );
  const idsOf = (some: Family[]): string[] => some.map(({ id }) => id);
  for (const { id, joinCodes, before } of families) {
    if (joinCodes === before?.joinCodes) continue;
    const live = ["", ...Object.keys(joinCodes)];
    await tx.deleteFrom("codes").where("familyId", "=", id).where("code", "not in", live).execute();
  }
  for (const [dueAt, some] of groupedBy(families, nextDueAt))
    await tx.updateTable("clocks").set({ dueAt }).where("familyId", "in", idsOf(some)).execute();
  const movedOn = families.filter(({ today, before }) => today !== before?.today);
  for (const [today, some] of groupedBy(movedOn, (family) => family.today))
    await pruneJournal(tx, idsOf(some), today);
}

/** Stores what the loader's rules have changed as the new version of each locked family. */
export async function storeVersions(tx: Tx, loader: Loader, clocks: Clock[]): Promise<void> {
  const families: FamilyChanges[] = [];
  const journal: JournalRow[] = [];
  for (const clock of clocks) {
    const { familyId, version } = clock;
    const changes = loader.draftOf(familyId).changes();
    families.push({ familyId, version, changes });
    const members = loader.draftOf(familyId).find("members");
    journal.push(journalRow(clock, loader.familyOf(familyId).today, members, changes));
    await pruneKeys(tx, members, version);
  }
  await inOrder(tx, [() => storeChanges(tx, families), () => addToJournal(tx, journal)]);
  await followFamilies(
    tx,
    families.flatMap(({ changes }) => changes),
  );
  for (const { familyId, version } of clocks)
    for (const effect of loader.draftOf(familyId).effects) await applyEffect(tx, familyId, version, effect);
}

export async function storeNewFamily(tx: Tx, family: Family, owner: Member): Promise<void> {
  const { id: familyId, createdAt } = family;
  const changes: Change[] = [
    { collection: "families", id: familyId, after: family },
    { collection: "members", id: owner.id, after: owner },
  ];
  await storeChanges(tx, [{ familyId, version: 1, changes }]);
  const seenOn = dateInUtc(new Date(createdAt));
  await tx
    .insertInto("clocks")
    .values({ familyId, version: 1, resetVersion: 1, dueAt: nextDueAt(family), seenOn })
    .execute();
}
