import { type DayRange, isWithin } from "../time/days.ts";
import type { Occurrence } from "../records/chores.ts";

export interface ChoreTally {
  count: number;
  /** Done or approved. */
  finished: number;
  /** The rewards of the approved ones. */
  earnedMinor: number;
}

export function isFinished({ status }: Pick<Occurrence, "status">): boolean {
  return status === "done" || status === "approved";
}

/** A child's share of some occurrences within a range. Skipped ones count for nobody. */
export function tallyChores(occurrences: Iterable<Occurrence>, childId: string, range: DayRange): ChoreTally {
  const tally = { count: 0, finished: 0, earnedMinor: 0 };
  for (const { childId: holder, status, date, rewardMinor } of occurrences) {
    if (holder !== childId || status === "skipped" || !isWithin(date, range)) continue;
    tally.count += 1;
    tally.finished += isFinished({ status }) ? 1 : 0;
    tally.earnedMinor += status === "approved" ? rewardMinor : 0;
  }
  return tally;
}
