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

export type AdjustmentKind = "opening" | "cash" | "count" | "advance";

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
  createdAt: Instant;
  /** The family's today when the row was recorded. */
  recordedOn: Day;
  /** Absent on what the server pays by itself. */
  createdBy?: string;
  category?: Category;
  kind?: AdjustmentKind;
  /** On a reward the chore's title, and on a goal's rows its name. */
  note?: string;
  /** Unique: it names the payday or the approval that the row pays. */
  refId?: string;
  /** On a payout, the day after the payday before it. */
  periodFrom?: Day;
  /** On a payout, the rule by which a part was saved. A correction saves by the same. */
  saving?: AutoSaving;
  goalId?: string;
  occurrenceId?: string;
  /** On a reward, the day that its chore was for. */
  choreDate?: Day;
  /** The row that was written with this one, and is undone with it. */
  linkedId?: string;
  reversesId?: string;
  correctsId?: string;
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
}

/** A line of the monthly statement. Every row belongs to exactly one. */
export type Line = Exclude<EntryType, "spend"> | Category | AdjustmentKind;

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

/** Notes are searched in this form on the device and in both databases, so "ÆBLER" finds "æbler" everywhere. */
export function searchForm(words: string): string {
  return words.normalize("NFKC").toLowerCase().replace(/ß/g, "ss").replace(/\s+/g, " ").trim();
}

export type LedgerNews = never;

export const LEDGER_KINDS = {
  transactions: recordKind<Transaction>()({
    audience: itsChild,
    columns: {
      childId: field("childId"),
      date: field("date"),
      seq: field("seq"),
      refId: field("refId"),
      type: field("type"),
      category: field("category"),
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
};
