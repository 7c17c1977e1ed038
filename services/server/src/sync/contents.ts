import {
  asSeenBy,
  type Collection,
  COLLECTIONS,
  type Day,
  emptyLists,
  LIVE_GOAL_STATUSES,
  type Member,
  type RecordLists,
  type RecordTypes,
  SNAPSHOT_APPLIED_KEYS,
  SNAPSHOT_LEDGER_ROWS,
  snapshotWindow,
  type SyncReply,
  type Where,
} from "@pocket/rules";

import type { Tx } from "../db/tables.ts";
import { findRecords, type RecordQuery, recordsOf, selectRecords } from "../store/records.ts";

export type Contents = Pick<SyncReply, "reset" | "applied" | "removed" | "changes">;

export function seenBy<C extends Collection>(
  member: Member,
  collection: C,
  records: RecordTypes[C][],
): RecordTypes[C][] {
  return records.flatMap((record) => asSeenBy(member, collection, record) ?? []);
}

export function newestRows(query: RecordQuery, count: number): Promise<RecordTypes["transactions"][]> {
  return recordsOf<"transactions">(query.orderBy("date", "desc").orderBy("seq", "desc").limit(count));
}

/** A window around today, so that its cost does not grow with history. */
export async function snapshot(tx: Tx, member: Member, today: Day): Promise<Contents> {
  const { familyId } = member;
  const { totalsFrom, occurrencesFrom } = snapshotWindow(today);
  const visible = async <C extends Collection>(collection: C, where?: Where<C>): Promise<RecordTypes[C][]> =>
    seenBy(member, collection, await findRecords(tx, familyId, collection, where));

  const balances = await visible("balances");
  const ledgers = balances.map(({ childId }) =>
    newestRows(selectRecords(tx, familyId, "transactions", { childId }), SNAPSHOT_LEDGER_ROWS),
  );
  const transactions = (await Promise.all(ledgers)).flat();
  const undecided = await recordsOf<"occurrences">(
    selectRecords(tx, familyId, "occurrences").where("undecided", "=", "yes"),
  );
  const changes: RecordLists = {
    balances,
    transactions,
    families: await visible("families"),
    members: await visible("members"),
    allowances: await visible("allowances"),
    chores: await visible("chores", { state: ["active", "proposed", "declined"] }),
    occurrences: [
      ...seenBy(member, "occurrences", undecided).filter(({ date }) => date < occurrencesFrom),
      ...(await visible("occurrences", { date: { from: occurrencesFrom } })),
    ],
    absences: await visible("absences", { until: { from: occurrencesFrom } }),
    goals: await visible("goals", { status: [...LIVE_GOAL_STATUSES, "bought"] }),
    totals: await visible("totals", { month: { from: totalsFrom } }),
  };
  const keys = await tx
    .selectFrom("commandKeys")
    .select("key")
    .where("memberId", "=", member.id)
    .orderBy("version", "desc")
    .limit(SNAPSHOT_APPLIED_KEYS)
    .execute();
  return { reset: true, applied: keys.map(({ key }) => key), removed: [], changes };
}

export async function delta(tx: Tx, member: Member, since: number): Promise<Contents> {
  const changes: Record<Collection, unknown[]> = emptyLists();
  for (const collection of COLLECTIONS) {
    const changed = await recordsOf(
      selectRecords(tx, member.familyId, collection).where("version", ">", since),
    );
    changes[collection] = seenBy(member, collection, changed);
  }
  const keys = await tx
    .selectFrom("commandKeys")
    .select("key")
    .where("memberId", "=", member.id)
    .where("version", ">", since)
    .execute();
  const removed = await tx
    .selectFrom("removals")
    .select(["collection", "id"])
    .where("memberId", "=", member.id)
    .where("version", ">", since)
    .execute();
  return { reset: false, applied: keys.map(({ key }) => key), removed, changes: changes as RecordLists };
}
