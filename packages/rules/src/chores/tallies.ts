import { type DayRange, isWithin } from "../time/days.ts";
import type { Occurrence } from "../records/chores.ts";

export interface ChoreTally {
  count: number;
  /** Done or approved. */
  finished: number;
  rewardMinor: number;
}

/** A child's share of some occurrences within a range. Skipped ones count for nobody. */
export function tallyChores(occurrences: Iterable<Occurrence>, childId: string, range: DayRange): ChoreTally {
  const tally = { count: 0, finished: 0, rewardMinor: 0 };
  for (const { childId: holder, status, date, rewardMinor } of occurrences) {
    if (holder !== childId || status === "skipped" || !isWithin(date, range)) continue;
    tally.count += 1;
    tally.finished += status === "done" || status === "approved" ? 1 : 0;
    tally.rewardMinor += rewardMinor;
  }
  return tally;
}
