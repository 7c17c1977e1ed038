import type { Collection, RecordLists } from "../records/collections.ts";
import type { Occurrence } from "../records/chores.ts";
import type { Refusal } from "../core/refusal.ts";
import type { SnapshotWindow } from "../records/kind.ts";
import type { Transaction } from "../records/ledger.ts";
import { type Day, type Instant, monthOf, shiftMonth } from "../time/days.ts";

/** Rises when an older app would misread a record or a command. Release 1.0.0 counts as 1, and states none. */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = "app-protocol";
/** Carries the date by the device's own clock, against which the server checks a leap of its own. */
export const DEVICE_DATE_HEADER = "device-date";

/** Carries the day on which a queued command was made. */
export const MADE_ON_HEADER = "made-on";
/** Carries the currency in which a queued command's amounts were typed. */
export const CURRENCY_HEADER = "amount-currency";
export const IDEMPOTENCY_HEADER = "idempotency-key";

export const COMMANDS_A_BATCH = 25;
export const KEYS_A_QUESTION = 1000;
export const WAITING_SYNCS_A_TOKEN = 20;
export const UNDECIDED_PAGE_ROWS = 200;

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
  protocol: number;
  cursor: string;
  today: Day;
  /** While the server's date is doubted, its time of day on the family's `today`. */
  now: Instant;
  /** The server's own date, while that is doubted. */
  doubtedDate?: Day;
  /** When the family's day ends. With `now`, a device estimates today without knowing time zones. */
  todayEndsAt: Instant;
  /** The caller. A parent without a family gets an empty snapshot. */
  memberId: string;
  /** The reply is a snapshot that replaces the cache. */
  reset: boolean;
  /** The cursor was made in a history that the server no longer has. The reply is a snapshot. */
  rewound: boolean;
  /** On a snapshot that leaves out older occurrences that await a decision. */
  olderUndecided?: OlderUndecided;
  /** The idempotency keys of the caller's commands whose effects the cache holds after this reply. */
  applied: string[];
  /** To be applied before `changes`. */
  removed: { collection: Collection; id: string }[];
  changes: RecordLists;
}

/** How many are still to be fetched, and the `before` that gives the next page of them. */
export interface OlderUndecided {
  count: number;
  before: string;
}

/** The reply to `GET /sync/undecided`, newest first. */
export interface UndecidedPage {
  items: Occurrence[];
  older?: OlderUndecided;
}

/** One command of `POST /commands`. The other fields stand for the headers of its own route. */
export interface SentCommand {
  name: string;
  input: object;
  key: string;
  madeOn?: Day;
  currency?: string;
}

export type CommandAnswer = { ok: true } | ({ ok: false; status: number } & ErrorReply);

/** In the commands' order. Nothing runs after an answer of 401, 429 or 5xx, so that one is the last. */
export interface BatchReply {
  answers: CommandAnswer[];
}

/** The reply to `POST /sync/missing`: which of the caller's idempotency keys the server does not hold. */
export interface MissingKeys {
  missing: string[];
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
