import {
  applyChanges,
  type Change,
  COLLECTIONS,
  type Day,
  DAY_MS,
  type DayRange,
  emptyMaps,
  type Instant,
  ledgerCursor,
  type Month,
  newestFirst,
  type OlderUndecided,
  plusDays,
  type RecordLists,
  type RecordMaps,
  snapshotWindow,
  type SyncReply,
  type Transaction,
} from "@pocket/rules";

const END_OF_TIME = "9999-12-31";

/** Which parts of a family's history the cache holds without gaps. */
export interface Coverage {
  /** By child, or by child and filter: the cursor of the oldest row held, or null when that is the first. */
  ledger: Record<string, string | null>;
  totalsFrom: Month;
  occurrences: DayRange;
  /** Fetched on demand, beside `occurrences`. */
  fetchedMonths: Month[];
  /** Occurrences that await a decision, and are still to be fetched. */
  olderUndecided?: OlderUndecided;
}

/** What the server has confirmed. */
export interface Cache {
  records: RecordMaps;
  /** Absent in a cache that release 1.0.0 stored. */
  protocol?: number;
  cursor: string;
  today: Day;
  /** The server's own date, while the family doubts it and stays on `today`. */
  doubtedDate?: Day;
  /** The server's time at the last reply. */
  syncedAt: Instant;
  /** When `today` ends, by the device's clock. */
  todayEndsAtMs: number;
  coverage: Coverage;
  /** Counts the replies that removed records. A fetch that began before one may bring them back. */
  removals: number;
}

export function changesOf(lists: Partial<RecordLists>): Change[] {
  return COLLECTIONS.flatMap((collection) =>
    (lists[collection] ?? []).map((after) => ({ collection, id: after.id, after }) as Change),
  );
}

/** The coverage of a child's newest rows, given newest first. */
export function ledgerFloor(newestRows: readonly Transaction[], rowCount: number): string | null {
  const oldest = newestRows.at(-1);
  return oldest && newestRows.length < rowCount ? ledgerCursor(oldest) : null;
}

function snapshotCoverage({ today, changes, olderUndecided }: SyncReply): Coverage {
  const { totalsFrom, occurrencesFrom } = snapshotWindow(today);
  const floors = changes.balances.map(({ childId, rowCount }) => {
    const rows = changes.transactions.filter((row) => row.childId === childId).sort(newestFirst);
    return [childId, ledgerFloor(rows, rowCount)] as const;
  });
  return {
    ledger: Object.fromEntries(floors),
    totalsFrom,
    occurrences: { from: occurrencesFrom, until: END_OF_TIME },
    fetchedMonths: [],
    olderUndecided,
  };
}

export function absorbReply(cache: Cache | undefined, reply: SyncReply, deviceNowMs: number): Cache {
  const kept = reply.reset ? undefined : cache;
  const changes = [...(reply.removed as Change[]), ...changesOf(reply.changes)];
  return {
    records: applyChanges(kept?.records ?? emptyMaps(), changes),
    protocol: reply.protocol,
    cursor: reply.cursor,
    today: reply.today,
    doubtedDate: reply.doubtedDate,
    syncedAt: reply.now,
    todayEndsAtMs: deviceNowMs + Date.parse(reply.todayEndsAt) - Date.parse(reply.now),
    coverage: kept?.coverage ?? snapshotCoverage(reply),
    removals: (cache?.removals ?? 0) + (reply.reset || reply.removed.length > 0 ? 1 : 0),
  };
}

/** Counts on from the server's last word, so a clock that is merely set wrong changes nothing. */
export function estimateToday({ today, todayEndsAtMs }: Cache, deviceNowMs: number): Day {
  return deviceNowMs < todayEndsAtMs
    ? today
    : plusDays(today, 1 + Math.floor((deviceNowMs - todayEndsAtMs) / DAY_MS));
}
