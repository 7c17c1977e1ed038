import { type DayRange, isWithin } from "../time/days.ts";
import type { Occurrence } from "../records/chores.ts";
import { isFinished } from "./occurrence.ts";

export interface ChoreTally {
  count: number;
  /** Done or approved. */
  finished: number;
  /** The rewards of the approved ones. */
  earnedMinor: number;
}

/** A child's share of some occurrences within a range. Skipped ones count for nobody. */
export function tallyChores(occurrences: Iterable<Occurrence>, childId: string, range: DayRange): ChoreTally {
  const tally = { count: 0, finished: 0, earnedMinor: 0 };
  for (const occurrence of occurrences) {
    const { childId: holder, status, date, rewardMinor } = occurrence;
    if (holder !== childId || status === "skipped" || !isWithin(date, range)) continue;
    tally.count += 1;
    tally.finished += isFinished(occurrence) ? 1 : 0;
    tally.earnedMinor += status === "approved" ? rewardMinor : 0;
  }
  return tally;
}
