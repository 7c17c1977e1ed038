import {
  type Change,
  changesAudience,
  type Collection,
  COLLECTIONS,
  type Day,
  losesSight,
  type Member,
  plusDays,
  type SyncReply,
} from "@pocket/rules";
import { sql } from "kysely";

import { inStatements } from "../db/lengths.ts";
import { inOrder, runPrepared } from "../db/prepared.ts";
import type { Clock, JournalRow, Tx } from "../db/tables.ts";
import type { Cursor } from "./cursor.ts";

// Longer than a device keeps its acknowledged commands, so that every device that can give one back is told.
const KEPT_DAYS = 40;
// From further behind, a snapshot is smaller than what has changed, and its size is bounded.
const MOST_VERSIONS_A_DELTA = 1000;

type Removed = Record<string, Partial<Record<Collection, string[]>>>;

/** What the journal says of the versions after a cursor's. */
export interface Since {
  version: number;
  kinds: Collection[];
  removed: SyncReply["removed"];
}

/** "continues" can have a delta. "rewound" is from a history that the server no longer has. */
export type Standing = { is: "continues"; since: Since } | { is: "too old" | "rewound" };

export function journalRow(
  { familyId, version, parent }: Clock,
  date: Day,
  members: Member[],
  changes: Change[],
): JournalRow {
  let removed: Removed | undefined;
  for (const change of changes.filter(changesAudience))
    for (const { id } of members.filter((member) => losesSight(member, change)))
      (((removed ??= {})[id] ??= {})[change.collection] ??= []).push(change.id);
  const kinds = [...new Set(changes.filter(({ after }) => after).map(({ collection }) => collection))].join(
    " ",
  );
  return { familyId, date, version, parent, kinds, removed: removed ? JSON.stringify(removed) : null };
}

export function addToJournal(tx: Tx, all: JournalRow[]): Promise<unknown> {
  const add = (rows: JournalRow[]): Promise<unknown> =>
    runPrepared(tx, `journal ${rows.length}`, rows.flatMap(Object.values), () =>
      tx.insertInto("journal").values(rows).compile(),
    );
  return inOrder(
    tx,
    inStatements(all).map((rows) => () => add(rows)),
  );
}

export async function pruneJournal(tx: Tx, familyIds: string[], today: Day): Promise<void> {
  await tx
    .deleteFrom("journal")
    .where("familyId", "in", familyIds)
    .where("date", "<", plusDays(today, -KEPT_DAYS))
    .execute();
}

/** For a cursor that is not the newest. */
export async function standingOf(
  tx: Tx,
  { version, date, stamp }: Cursor,
  clock: Pick<Clock, "version" | "resetVersion" | "unstampedUntil">,
  today: Day,
  { id: memberId, familyId }: Member,
): Promise<Standing> {
  if (!date) return { is: version > clock.unstampedUntil ? "rewound" : "too old" };
  if (version >= clock.version) return { is: "rewound" };
  if (date < plusDays(today, -KEPT_DAYS)) return { is: "too old" };

  const continues = version >= Math.max(clock.resetVersion, clock.version - MOST_VERSIONS_A_DELTA);
  const limit = continues ? clock.version - version : 1;
  const { rows } = await runPrepared(tx, "journal after", [familyId, date, version, limit], () =>
    tx
      .selectFrom("journal")
      .select(["version", "parent", "kinds", "removed"])
      .where("familyId", "=", familyId)
      .where(sql<boolean>`(date, version) > (${date}, ${version})`)
      .orderBy("date")
      .orderBy("version")
      .limit(limit)
      .compile(),
  );
  if (rows[0]?.version !== version + 1 || rows[0].parent !== stamp) return { is: "rewound" };
  if (!continues) return { is: "too old" };
  const removed = rows.flatMap((row) =>
    Object.entries((JSON.parse(row.removed ?? "{}") as Removed)[memberId] ?? {}).flatMap(([kind, ids]) =>
      ids.map((id) => ({ collection: kind as Collection, id })),
    ),
  );
  const stored = new Set(rows.flatMap(({ kinds }) => kinds.split(" ")));
  return {
    is: "continues",
    since: { version, kinds: COLLECTIONS.filter((kind) => stored.has(kind)), removed },
  };
}
