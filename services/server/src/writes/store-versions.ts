import { type Change, type Day, type Family, type Instant, type Member } from "@pocket/rules";

import { inOrder } from "../db/prepared.ts";
import type { Clock, JournalRow, Tx } from "../db/tables.ts";
import { nextDueAt } from "../payday/zones.ts";
import { type FamilyChanges, storeChanges } from "../store/changes.ts";
import type { Loader } from "../store/loader.ts";
import { addToJournal, journalRow, pruneJournal } from "../sync/journal.ts";
import { applyEffect } from "./effects.ts";
import { pruneKeys } from "./keys.ts";
import { dateInUtc } from "./lock.ts";

function addTo<Key>(groups: Map<Key, string[]>, key: Key, id: string): void {
  if (!groups.get(key)?.push(id)) groups.set(key, [id]);
}

/** Keeps the payday clock's index, the list of live codes and the journal in step with the families' records. */
async function followFamilies(tx: Tx, changes: Change[]): Promise<void> {
  const [dueAt, newDays] = [new Map<Instant, string[]>(), new Map<Day, string[]>()];
  for (const { collection, id, before, after } of changes) {
    if (collection !== "families" || !after) continue;
    addTo(dueAt, nextDueAt(after), id);
    if (after.today !== before?.today) addTo(newDays, after.today, id);
    if (after.joinCodes === before?.joinCodes) continue;
    const live = ["", ...Object.keys(after.joinCodes)];
    await tx.deleteFrom("codes").where("familyId", "=", id).where("code", "not in", live).execute();
  }
  for (const [moment, ids] of dueAt)
    await tx.updateTable("clocks").set({ dueAt: moment }).where("familyId", "in", ids).execute();
  for (const [today, ids] of newDays) await pruneJournal(tx, ids, today);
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
