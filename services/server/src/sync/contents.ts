import {
  asSeenBy,
  type Collection,
  COLLECTIONS,
  type Day,
  emptyLists,
  kindOf,
  type Member,
  type RecordTypes,
  seesAsStored,
  SNAPSHOT_APPLIED_KEYS,
  SNAPSHOT_LEDGER_ROWS,
  snapshotWindow,
  type SyncReply,
  type Transaction,
} from "@pocket/rules";
import { sql } from "kysely";

import { runPrepared } from "../db/prepared.ts";
import type { Tx } from "../db/tables.ts";
import { ledgerPage } from "../history/ledger-page.ts";
import { answerRows, findRecords, type Question, recordsIn } from "../store/records.ts";
import type { Since } from "./journal.ts";
import { undecidedPage } from "./undecided.ts";

/** Records as JSON, one or several with commas between, since most are sent just as they are stored. */
export type JsonLists = Record<Collection, string[]>;
export type Contents = Pick<SyncReply, "reset" | "applied" | "removed" | "olderUndecided"> & {
  changes: JsonLists;
};

export function emptyJsonLists(): JsonLists {
  return emptyLists() as Record<Collection, never[]>;
}

export function seenBy<C extends Collection>(
  member: Member,
  collection: C,
  records: RecordTypes[C][],
): RecordTypes[C][] {
  return records.flatMap((record) => asSeenBy(member, collection, record) ?? []);
}

function addStored(lists: JsonLists, member: Member, collection: Collection, data: string): void {
  if (seesAsStored(member, collection)) lists[collection].push(data);
  else addRead(lists, member, collection, recordsIn(data));
}

function addRead<C extends Collection>(
  lists: JsonLists,
  member: Member,
  collection: C,
  records: RecordTypes[C][],
): void {
  const seen = seenBy(member, collection, records);
  if (seen.length > 0) lists[collection].push(JSON.stringify(seen).slice(1, -1));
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
  const [changes, window] = [emptyJsonLists(), snapshotWindow(today)];
  // One statement for all kinds.
  const questions: Question[] = [];
  for (const collection of COLLECTIONS) {
    const { snapshot } = kindOf(collection);
    if (snapshot === "newest ledger rows")
      addRead(changes, member, collection, await newestLedgerRows(tx, member));
    else
      for (const where of snapshot(window, member.id))
        questions.push({ familyIds: [member.familyId], collection, where });
  }
  for (const { question, data } of await answerRows(tx, questions))
    addStored(changes, member, (questions[question] as Question).collection, data);
  const { items, older } = await undecidedPage(tx, member, window.occurrencesFrom);
  addRead(changes, member, "occurrences", items);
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
  const contents: Contents = { reset: false, applied: [], removed, changes: emptyJsonLists() };
  for (const { kind, data } of rows) {
    if (kind === "applied") contents.applied.push(data);
    else addStored(contents.changes, member, kind, data);
  }
  return contents;
}
