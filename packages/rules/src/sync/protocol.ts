import type { Collection, RecordLists } from "../records/collections.ts";
import type { Refusal } from "../core/refusal.ts";
import type { SnapshotWindow } from "../records/kind.ts";
import type { Transaction } from "../records/ledger.ts";
import { type Day, type Instant, monthOf, shiftMonth } from "../time/days.ts";

/** Carries the day on which a queued command was made. */
export const MADE_ON_HEADER = "made-on";
export const IDEMPOTENCY_HEADER = "idempotency-key";

export const LEDGER_PAGE_ROWS = 50;
export const SNAPSHOT_LEDGER_ROWS = 200;
export const SNAPSHOT_APPLIED_KEYS = 200;
export const LONGEST_SYNC_WAIT_SECONDS = 55;

/** A snapshot holds monthly totals and occurrences from here on. */
export function snapshotWindow(today: Day): SnapshotWindow {
  const month = monthOf(today);
  return { totalsFrom: shiftMonth(month, -11), occurrencesFrom: `${shiftMonth(month, -1)}-01` };
}

export interface SyncReply {
  cursor: string;
  today: Day;
  now: Instant;
  /** When the family's day ends. With `now`, a device estimates today without knowing time zones. */
  todayEndsAt: Instant;
  /** The caller. A parent without a family gets an empty snapshot. */
  memberId: string;
  /** The reply is a snapshot that replaces the cache. */
  reset: boolean;
  /** The idempotency keys of the caller's commands whose effects the cache holds after this reply. */
  applied: string[];
  /** To be applied before `changes`. */
  removed: { collection: Collection; id: string }[];
  changes: RecordLists;
}

export interface LedgerPage {
  items: Transaction[];
  next: string | null;
}

export interface ErrorReply extends Refusal {
  message: string;
}

/** The reply to every way of signing in. */
export interface SignedIn {
  token: string;
  memberId: string;
}

/** What a child's join code is for, so that the app can ask to choose a PIN or to enter it. */
export interface CodeInfo {
  displayName: string;
  hasPin: boolean;
}
