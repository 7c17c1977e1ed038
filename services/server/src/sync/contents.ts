import {
  asSeenBy,
  type Collection,
  COLLECTIONS,
  type Day,
  emptyLists,
  kindOf,
  type Member,
  type RecordTypes,
  SNAPSHOT_APPLIED_KEYS,
  SNAPSHOT_LEDGER_ROWS,
  snapshotWindow,
  type SyncReply,
  type Transaction,
  type Where,
} from "@pocket/rules";
import { sql } from "kysely";

import { runPrepared } from "../db/prepared.ts";
import type { Tx } from "../db/tables.ts";
import { ledgerPage } from "../history/ledger-page.ts";
import { findRecords } from "../store/records.ts";
import type { Since } from "./journal.ts";
import { undecidedPage } from "./undecided.ts";

export type Contents = Pick<SyncReply, "reset" | "applied" | "removed" | "changes" | "olderUndecided">;

export function seenBy<C extends Collection>(
  member: Member,
  collection: C,
  records: RecordTypes[C][],
): RecordTypes[C][] {
  return records.flatMap((record) => asSeenBy(member, collection, record) ?? []);
}

async function inSnapshot<C extends Collection>(
  tx: Tx,
  member: Member,
  collection: C,
  today: Day,
): Promise<RecordTypes[C][]> {
  const { snapshot } = kindOf(collection);
  if (snapshot === "newest ledger rows") return (await newestLedgerRows(tx, member)) as RecordTypes[C][];
  const byId = new Map<string, RecordTypes[C]>();
  for (const where of snapshot(snapshotWindow(today)))
    for (const record of await findRecords(tx, member.familyId, collection, where as Where<C>))
      byId.set(record.id, record);
  return [...byId.values()];
}

async function newestLedgerRows(tx: Tx, member: Member): Promise<Transaction[]> {
  const { familyId } = member;
  const rows: Transaction[] = [];
  for (const { childId } of seenBy(member, "balances", await findRecords(tx, familyId, "balances")))
    rows.push(...(await ledgerPage(tx, familyId, childId, {}, SNAPSHOT_LEDGER_ROWS)).items);
  return rows;
}

/** A window around today, so that its cost does not grow with history. */
export async function snapshot(tx: Tx, member: Member, today: Day): Promise<Contents> {
  const changes = emptyLists();
  for (const collection of COLLECTIONS) {
    const held = await inSnapshot(tx, member, collection, today);
    (changes[collection] as unknown[]) = seenBy(member, collection, held);
  }
  const { items, older } = await undecidedPage(tx, member, snapshotWindow(today).occurrencesFrom);
  changes.occurrences.push(...seenBy(member, "occurrences", items));
  const keys = await tx
    .selectFrom("commandKeys")
    .select("key")
    .where("memberId", "=", member.id)
    .orderBy("version", "desc")
    .limit(SNAPSHOT_APPLIED_KEYS)
    .execute();
  return { reset: true, applied: keys.map(({ key }) => key), removed: [], changes, olderUndecided: older };
}

/** One statement for all that changed, since every write is followed by a delta for each waiting device. */
export async function delta(tx: Tx, member: Member, { version, kinds, removed }: Since): Promise<Contents> {
  const { id, familyId } = member;
  const values = [id, version, ...kinds.flatMap(() => [familyId, version])];
  const { rows } = await runPrepared(tx, `delta ${kinds}`, values, () => {
    const parts = [
      sql`select 'applied' as kind, key as data from "commandKeys" where "memberId" = ${id} and version > ${version}`,
      ...kinds.map(
        (kind) =>
          sql`select ${sql.lit(kind)}, data from ${sql.table(kind)} where "familyId" = ${familyId} and version > ${version}`,
      ),
    ];
    return sql<{ kind: Collection | "applied"; data: string }>`${sql.join(parts, sql` union all `)}`.compile(
      tx,
    );
  });
  const contents: Contents = { reset: false, applied: [], removed, changes: emptyLists() };
  for (const { kind, data } of rows) {
    if (kind === "applied") contents.applied.push(data);
    else (contents.changes[kind] as unknown[]).push(...seenBy(member, kind, [JSON.parse(data)]));
  }
  return contents;
}
