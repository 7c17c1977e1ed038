import {
  type Change,
  type Collection,
  COLLECTIONS,
  kindOf,
  type Occurrence,
  pastOccurrenceWithout,
} from "@pocket/rules";
import { sql } from "kysely";

import type { Database } from "../db/database.ts";
import type { Tx } from "../db/tables.ts";
import { storeChanges } from "../store/changes.ts";
import { findRecords } from "../store/records.ts";
import { longJobStep } from "./long-jobs.ts";

const ROWS_A_STEP = 300;
const CHILD_RECORDS = COLLECTIONS.filter((collection) => kindOf(collection).whenChildIsDeleted === "erased");

/** Does a bounded part of its work, and says through how many rows. Fewer than `ROWS_A_STEP` means that it is done. */
type Task = (tx: Tx, version: number) => Promise<number>;

const running = new WeakMap<Database, Map<string, Promise<void>>>();

/** From here on the family's requests wait for `finishErasure`, so nobody sees it half done. */
export async function beginErasure(
  tx: Tx,
  familyId: string,
  version: number,
  erasing: string,
): Promise<void> {
  // Every device starts over from a snapshot, so no list of the erased ids has to be kept.
  await tx
    .updateTable("clocks")
    .set({ erasing, resetVersion: version })
    .where("familyId", "=", familyId)
    .execute();
  await tx
    .updateTable("journal")
    .set({ removed: null })
    .where("familyId", "=", familyId)
    .where("removed", "is not", null)
    .execute();
}

function deleting(table: Collection, familyId: string, where: Record<string, string> = {}): Task {
  return async (tx) => {
    const some = tx
      .selectFrom(table)
      .select("id")
      .where((row) => row.and({ familyId, ...where }))
      .limit(ROWS_A_STEP);
    const query = tx.deleteFrom(table).where("familyId", "=", familyId).where("id", "in", some);
    return Number((await query.executeTakeFirstOrThrow()).numDeletedRows);
  };
}

function deletingKeys(memberId: string): Task {
  return async (tx) => {
    const some = tx
      .selectFrom("commandKeys")
      .select("key")
      .where("memberId", "=", memberId)
      .limit(ROWS_A_STEP);
    const query = tx.deleteFrom("commandKeys").where("memberId", "=", memberId).where("key", "in", some);
    return Number((await query.executeTakeFirstOrThrow()).numDeletedRows);
  };
}

/** Walks through all the family's occurrences, since those of a shared chore name the child too. */
function leavingOccurrences(familyId: string, childId: string): Task {
  let after = { date: "", id: "" };
  return async (tx, version) => {
    const rows = await tx
      .selectFrom("occurrences")
      .select("data")
      .where("familyId", "=", familyId)
      .where("date", ">=", after.date)
      .where(sql<boolean>`(date, id) > (${after.date}, ${after.id})`)
      .orderBy("date")
      .orderBy("id")
      .limit(ROWS_A_STEP)
      .execute();
    const changes: Change[] = [];
    for (const { data } of rows) {
      const before: Occurrence = (after = JSON.parse(data));
      if (!data.includes(childId)) continue;
      const left = pastOccurrenceWithout(before, childId);
      changes.push({ collection: "occurrences", id: before.id, before, after: left });
    }
    await storeChanges(tx, [{ familyId, version, changes }]);
    return rows.length;
  };
}

async function tasksOf(tx: Tx, familyId: string, erasing: string): Promise<Task[]> {
  if (erasing !== familyId)
    return [
      leavingOccurrences(familyId, erasing),
      ...CHILD_RECORDS.filter((table) => table !== "occurrences").map((table) =>
        deleting(table, familyId, { childId: erasing }),
      ),
      deleting("news", familyId, { readerId: erasing }),
      deletingKeys(erasing),
    ];
  return [
    ...(await findRecords(tx, familyId, "members")).map(({ id }) => deletingKeys(id)),
    // The family's own record goes last, so that its id is not taken meanwhile.
    ...COLLECTIONS.filter((table) => table !== "families").map((table) => deleting(table, familyId)),
  ];
}

async function end(tx: Tx, familyId: string, erasing: string): Promise<void> {
  await tx.updateTable("clocks").set({ erasing: null }).where("familyId", "=", familyId).execute();
  if (erasing === familyId)
    for (const table of ["journal", "families", "clocks"] as const)
      await tx.deleteFrom(table).where("familyId", "=", familyId).execute();
}

async function eraseInSteps(database: Database, familyId: string): Promise<void> {
  let job: { erasing: string; tasks: Task[] } | undefined;
  const step = async (tx: Tx): Promise<boolean> => {
    // Locks the family without a new version: no cursor has been given out for the one that began the erasure.
    const { erasing, version = 0 } =
      (await tx
        .updateTable("clocks")
        .set({ version: sql.ref("version") })
        .where("familyId", "=", familyId)
        .returning(["erasing", "version"])
        .executeTakeFirst()) ?? {};
    if (!erasing) return false;
    if (job?.erasing !== erasing) job = { erasing, tasks: await tasksOf(tx, familyId, erasing) };
    for (let rows = 0; rows < ROWS_A_STEP;) {
      const [task] = job.tasks;
      if (!task) return end(tx, familyId, erasing).then(() => false);
      const done = await task(tx, version);
      if (done < ROWS_A_STEP) job.tasks.shift();
      rows += done;
    }
    return true;
  };
  while (await longJobStep(database, step));
  if (job) await database.scrub();
}

/** Erases the rest of a deleted member's or family's records. After a crash it can begin again. */
export function finishErasure(database: Database, familyId: string): Promise<void> {
  const jobs = running.get(database) ?? new Map<string, Promise<void>>();
  // One that is running may have ended its work before this caller's erasure began.
  const erase = (): Promise<void> => eraseInSteps(database, familyId);
  const job: Promise<void> = (jobs.get(familyId)?.then(erase, erase) ?? erase()).finally(
    () => jobs.get(familyId) === job && jobs.delete(familyId),
  );
  running.set(database, jobs.set(familyId, job));
  return job;
}
