import type { AutoSaving } from "./allowance.ts";
import type { Day, Instant, Month } from "../time/days.ts";
import { everything, field, itsChild, recordKind } from "./kind.ts";

export const ENTRY_TYPES = [
  "allowance",
  "reward",
  "deposit",
  "spend",
  "toGoal",
  "fromGoal",
  "adjustment",
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const CATEGORIES = ["toys", "games", "food", "clothes", "gifts", "other"] as const;
export type Category = (typeof CATEGORIES)[number];

export type AdjustmentKind = "opening" | "cash" | "count" | "advance" | "transfer";

/** What a correction can change. The amount is the whole entry's. */
export interface EntryValues {
  amountMinor: number;
  date: Day;
  category?: Category;
  note?: string;
  /** The total that was counted. */
  totalMinor?: number;
}

/** One ledger row. It is never changed: a mistake is answered by a reversal. */
export interface Transaction {
  id: string;
  childId: string;
  type: EntryType;
  /** The effect on the available balance. */
  amountMinor: number;
  date: Day;
  /** Counts a child's rows in the order of recording. */
  seq: number;
  /** The `seq` with which its entry began, where that is not its own. An entry's rows share date and place. */
  place?: number;
  createdAt: Instant;
  /** The family's today when the row was recorded. */
  recordedOn: Day;
  /** Absent on what the server pays by itself. */
  createdBy?: string;
  category?: Category;
  kind?: AdjustmentKind;
  /** On a reversal that overdraws and is therefore an adjustment: the line of what it reverses. */
  line?: Line;
  /** On a reward the chore's title, and on a goal's rows its name. */
  note?: string;
  /** Unique: it names the payday or the approval that the row pays. */
  refId?: string;
  /** On a payout, the day after the payday before it. */
  periodFrom?: Day;
  /** On a payout, the last day that it covers. */
  coversUntil?: Day;
  /** On a payout, the rules by which parts were saved. A correction saves by the same. */
  savings?: AutoSaving[];
  /** What 1.0.0 stored in place of `savings`. */
  saving?: AutoSaving;
  regularId?: string;
  instalment?: { number: number; of: number };
  /** The row is interest, at this rate. */
  basisPoints?: number;
  goalId?: string;
  /** On a spend with a goal: it was paid from the goal and did not buy it. */
  leavesGoalOpen?: true;
  /** On a count, the total that was counted. */
  countedMinor?: number;
  /** It was recorded after a count of the same day, but had happened before it. */
  counted?: true;
  /** On a transfer, the other child. */
  siblingId?: string;
  occurrenceId?: string;
  /** On a reward, the day that its chore was for. */
  choreDate?: Day;
  /** On a part of an entry, its leading row. On a transfer, the sibling's row. */
  linkedId?: string;
  reversesId?: string;
  /** On a reversal that a correction wrote: the entry that took the place. */
  replacedBy?: string;
  correctsId?: string;
  /** On a correction, what the entry said before. */
  before?: EntryValues;
}

export interface StandingCount {
  id: string;
  date: Day;
  place: number;
  countedMinor: number;
}

/** A change of the total that a count may already hold, and about which no parent has answered. */
export interface CountQuestion {
  /** The entry's place, which its corrections share. */
  place: number;
  countPlace: number;
  amountMinor: number;
}

export interface Balance {
  /** The same as `childId`. */
  id: string;
  childId: string;
  availableMinor: number;
  savedMinor: number;
  rowCount: number;
  /** The date of the opening balance, if there is one. */
  openedOn?: Day;
  /** The latest counts that stand, oldest first. */
  counts?: StandingCount[];
  countQuestions?: CountQuestion[];
}

/** A line of the monthly statement. Every row belongs to exactly one. */
export type Line = Exclude<EntryType, "spend"> | Category | Exclude<AdjustmentKind, "advance">;

export interface MonthTotals {
  id: string;
  childId: string;
  month: Month;
  earnedMinor: number;
  /** Positive. */
  spentMinor: number;
  /** The signed sum of each line's rows. */
  lines: Partial<Record<Line, number>>;
}

export const REQUEST_KINDS = ["deposit", "cash"] as const;

export interface MoneyRequest {
  id: string;
  childId: string;
  kind: (typeof REQUEST_KINDS)[number];
  /** Positive. */
  amountMinor: number;
  note: string;
  date: Day;
  createdAt: Instant;
  /** How many rows the child's ledger had, which tells the counts before the request from those after it. */
  rowCount: number;
  status: "waiting" | "approved" | "declined" | "withdrawn";
  decidedBy?: string;
  reason?: string;
}

export function placeOf({ place, seq }: Pick<Transaction, "place" | "seq">): number {
  return place ?? seq;
}

/** An advance belongs to the category of what it bought. */
export function lineOf(row: Pick<Transaction, "type" | "category" | "kind" | "line">): Line {
  if (row.line) return row.line;
  return row.type === "spend" || row.kind === "advance" ? (row.category ?? "other") : (row.kind ?? row.type);
}

/** Text is searched in this form on the device and in both databases: without case, accents or curly quotes. */
export function searchForm(words: string): string {
  return words
    .replace(/[‘’‚ʼ´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}|\ufe0f/gu, "")
    .replace(/ß/g, "ss")
    .replace(/æ/g, "ae")
    .replace(/ø/g, "o")
    .replace(/\s+/g, " ")
    .trim();
}

/** An entry as news tells of it. */
export interface ToldEntry extends EntryValues {
  id: string;
  line: Line;
  advanceMinor?: number;
  siblingId?: string;
}

export type ToldRequest = Pick<MoneyRequest, "kind" | "amountMinor" | "note">;

export type LedgerNews =
  | { kind: "entryRecorded" | "entryUndone"; entry: ToldEntry }
  | { kind: "entryCorrected"; entry: ToldEntry; before: EntryValues }
  | { kind: "mayBeCounted"; entry: ToldEntry; countedOn: Day }
  | { kind: "foundInCount"; entry: ToldEntry; amountMinor: number }
  | { kind: "moneyRequested" | "moneyRequestWithdrawn"; request: ToldRequest }
  | { kind: "moneyRequestApproved"; request: ToldRequest; entry: ToldEntry }
  | { kind: "moneyRequestDeclined"; request: ToldRequest; reason?: string };

export const LEDGER_KINDS = {
  transactions: recordKind<Transaction>()({
    audience: itsChild,
    columns: {
      childId: field("childId"),
      date: field("date"),
      place: placeOf,
      refId: field("refId"),
      type: field("type"),
      line: lineOf,
      search: ({ note }) => note && searchForm(note),
    },
    snapshot: "newest ledger rows",
    chunks: "by child",
    whenChildIsDeleted: "erased",
  }),
  totals: recordKind<MonthTotals>()({
    audience: itsChild,
    columns: { month: field("month"), childId: field("childId") },
    snapshot: ({ totalsFrom }) => [{ month: { from: totalsFrom } }],
    chunks: "whole",
    whenChildIsDeleted: "erased",
  }),
  balances: recordKind<Balance>()({
    audience: itsChild,
    columns: { childId: field("childId") },
    snapshot: everything,
    chunks: "whole",
    whenChildIsDeleted: "erased",
    few: true,
  }),
  moneyRequests: recordKind<MoneyRequest>()({
    audience: itsChild,
    columns: { status: field("status"), childId: field("childId") },
    snapshot: () => [{ status: "waiting" }],
    chunks: "whole",
    whenChildIsDeleted: "erased",
  }),
};
