import type { Day, DayRange } from "../time/days.ts";
import { everything, field, itsChild, recordKind } from "./kind.ts";
import type { Category } from "./ledger.ts";

export const FREQUENCIES = ["weekly", "biweekly", "monthly"] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Rhythm {
  frequency: Frequency;
  weekday?: number;
  monthDay?: number;
}

/** When an allowance or a regular entry falls due. */
export interface PaydayRule extends Rhythm {
  startDate: Day;
  /** Where a change began this rhythm, if not on `startDate`. Fortnights are counted from here. */
  runsFrom?: Day;
}

/** How much an allowance pays, and when. */
export interface Terms extends PaydayRule {
  amountMinor: number;
  /** The day on which `amountMinor` holds. Raises after it come on top. */
  amountAsOf: Day;
  /** `runsFrom` is no payday of this rhythm, and pays for the days until the first. */
  bridges?: true;
  /** The last payday of the rhythm before this one. */
  formerPayday?: Day;
}

export const CHANGEOVERS = ["bridge", "skip", "restart"] as const;
export type Changeover = (typeof CHANGEOVERS)[number];

/** A change that has made no difference yet, and so can be amended or cancelled. */
export interface PendingChange {
  /** What is paid before `from`. */
  former: Terms;
  from: Day;
  changeover: Changeover;
}

/** Added to the allowance every year on this day. */
export interface YearlyRaise {
  amountMinor: number;
  month: number;
  day: number;
}

/** Part of each payout that moves to a goal: a percentage or a fixed amount. */
export type AutoSaving = { goalId: string; percent: number } | { goalId: string; amountMinor: number };

/** Its own terms are the newest that a parent has set. */
export interface Allowance extends Terms {
  id: string;
  childId: string;
  pending?: PendingChange;
  paused: boolean;
  /** When the pause toggle was switched on. */
  pausedOn?: Day;
  /** The first of `plannedPauses`, and all that release 1.0.0 stored. Read both with `pausesOf`. */
  plannedPause?: DayRange;
  plannedPauses?: DayRange[];
  /** Pauses that a backdated start must not pay. Kept until the first payout. */
  pastPauses?: DayRange[];
  raise?: YearlyRaise;
  /** The day of the last raise, and null before the first. Release 1.0.0 did not record it. */
  raisedOn?: Day | null;
  /** What an editor that was open during the last raise still shows. */
  beforeRaise?: { amountMinor: number; revision: number };
  /** The first of `savings`, and all that release 1.0.0 stored. Read both with `savingsOf`. */
  saving?: AutoSaving;
  savings?: AutoSaving[];
  tiedToChores?: boolean;
  /** Chores before this day hold no payday. */
  tiedSince?: Day;
  /** While it is tied to chores, the last day on which the subscription was expired. */
  expiredOn?: Day;
  /** The last held payday that a parent paid nothing for. It left no row that says so. */
  withheld?: { id: string; by: string };
  lastPaidFor?: Day;
  /** The day of the last edit or changeover after the first payout. Nothing before it is paid. */
  payableFrom?: Day;
  revision: number;
  editedBy: string;
}

export function pausesOf({ plannedPauses, plannedPause }: Allowance): DayRange[] {
  return plannedPauses ?? (plannedPause ? [plannedPause] : []);
}

export function savingsOf({ savings, saving }: Allowance): AutoSaving[] {
  return savings ?? (saving ? [saving] : []);
}

export interface Payday {
  date: Day;
  amountMinor: number;
  /** The day after the payday before it. */
  periodFrom: Day;
  /** The day before the next payday. */
  coversUntil: Day;
  /** It pays for the days between two rhythms. */
  isBridge?: true;
}

/** A payday that waits for chores or a parent. It holds all that its payout needs, so no edit touches it. */
export interface HeldPayday extends Payday {
  /** Also the id of its payout. */
  id: string;
  childId: string;
  savings: AutoSaving[];
  /** The days whose chores count. */
  scored: DayRange;
  /** The occurrences that were not done in time, and so need a parent's approval. */
  owed: string[];
}

export const DAYS_HELD_AT_MOST = 7;

/** A deposit or a spend that repeats. */
export interface Regular extends PaydayRule {
  id: string;
  childId: string;
  type: "deposit" | "spend";
  /** Negative on a spend, and absent on interest. */
  amountMinor?: number;
  /** Interest: hundredths of a percent of the child's total. */
  basisPoints?: number;
  mostMinor?: number;
  category?: Category;
  note?: string;
  /** Absent when it runs for good. */
  times?: number;
  /** A spend that is short takes an advance, and is not skipped. */
  advance?: boolean;
  paidCount: number;
  lastRunFor?: Day;
  /** An ended one is kept so that its id is never used again. */
  state: "active" | "ended";
  createdBy: string;
  editedBy: string;
}

/** What names a regular entry in the news. */
export type RegularWords = Pick<Regular, "type" | "amountMinor" | "basisPoints" | "note">;

export type AllowanceNews =
  | { kind: "payday"; entryId: string; date: Day; amountMinor: number; savedMinor: number }
  | { kind: "paydayHeld"; date: Day; amountMinor: number; done: number; count: number }
  | { kind: "paydayReleased"; date: Day; amountMinor: number; fullMinor: number; reason?: string }
  | ({ kind: "allowanceSet"; amountMinor: number; from?: Day } & Rhythm)
  | { kind: "allowancePaused"; days?: DayRange }
  | { kind: "allowanceResumed"; next?: Day }
  | { kind: "allowanceRaised"; amountMinor: number }
  | { kind: "savingsChanged"; goalNames: string[] }
  | { kind: "allowanceTied"; tied: boolean }
  | { kind: "pauseTooLate"; entryId: string; date: Day; amountMinor: number }
  | { kind: "shareRests"; goalName: string; deleted?: true }
  | ({ kind: "regularSet"; times?: number; changed?: true } & RegularWords & Rhythm)
  | ({ kind: "regularEnded" } & RegularWords)
  | ({ kind: "regularPaid"; entryId: string; instalment?: { number: number; of: number } } & RegularWords)
  | ({ kind: "regularSkipped"; date: Day; availableMinor: number; paydayHeld?: true } & RegularWords);

export const ALLOWANCE_KINDS = {
  allowances: recordKind<Allowance>()({
    audience: itsChild,
    columns: { childId: field("childId") },
    snapshot: everything,
    chunks: "whole",
    whenChildIsDeleted: "erased",
    few: true,
  }),
  heldPaydays: recordKind<HeldPayday>()({
    audience: itsChild,
    columns: { childId: field("childId") },
    snapshot: everything,
    chunks: "whole",
    whenChildIsDeleted: "erased",
    few: true,
  }),
  regulars: recordKind<Regular>()({
    audience: ({ state, childId }) => (state === "ended" ? "nobody" : [childId]),
    columns: { state: field("state"), childId: field("childId") },
    snapshot: () => [{ state: "active" }],
    chunks: "whole",
    whenChildIsDeleted: "erased",
  }),
};
