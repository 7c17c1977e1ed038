import type { Day, DayRange } from "../time/days.ts";
import { everything, field, itsChild, recordKind } from "./kind.ts";

export const FREQUENCIES = ["weekly", "biweekly", "monthly"] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Added to the allowance every year on this day. */
export interface YearlyRaise {
  amountMinor: number;
  month: number;
  day: number;
}

/** Part of each payout that moves to a goal: a percentage or a fixed amount. */
export type AutoSaving = { goalId: string; percent: number } | { goalId: string; amountMinor: number };

export interface Allowance {
  id: string;
  childId: string;
  amountMinor: number;
  /** The day on which `amountMinor` held. Raises after it come on top. */
  amountAsOf: Day;
  frequency: Frequency;
  weekday?: number;
  monthDay?: number;
  startDate: Day;
  paused: boolean;
  /** When the pause toggle was switched on. */
  pausedOn?: Day;
  plannedPause?: DayRange;
  /** Pauses that a backdated start must not pay. Kept until the first payout. */
  pastPauses?: DayRange[];
  raise?: YearlyRaise;
  saving?: AutoSaving;
  lastPaidFor?: Day;
  /** The day of the last edit after the first payout. Nothing before it is paid. */
  payableFrom?: Day;
  revision: number;
  editedBy: string;
}

export type AllowanceNews = never;

export const ALLOWANCE_KINDS = {
  allowances: recordKind<Allowance>()({
    audience: itsChild,
    columns: { childId: field("childId") },
    snapshot: everything,
    chunks: "whole",
    whenChildIsDeleted: "erased",
    few: true,
  }),
};
