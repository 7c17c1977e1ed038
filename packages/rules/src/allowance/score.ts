import type { Payday } from "../records/allowance.ts";
import type { Occurrence } from "../records/chores.ts";
import { type Day, type DayRange, isWithin, latest, plusDays } from "../time/days.ts";

export interface ChoreScore {
  /** Done counts as done until it is rejected. */
  done: number;
  count: number;
  /** What is not done, earliest first. */
  left: Occurrence[];
}

/** From the payday before through the day before, but not before `since`. */
export function scoredDays({ date, periodFrom }: Pick<Payday, "date" | "periodFrom">, since?: Day): DayRange {
  return { from: latest(plusDays(periodFrom, -1), since), until: plusDays(date, -1) };
}

/** A child's unpaid chores of some days. Skipped ones and those up for grabs do not count. */
export function scoredChores(
  occurrences: Iterable<Occurrence>,
  childId: string,
  days: DayRange,
): Occurrence[] {
  return [...occurrences].filter(
    (each) =>
      each.childId === childId &&
      each.rewardMinor === 0 &&
      !each.upForGrabs &&
      each.status !== "skipped" &&
      isWithin(each.date, days),
  );
}

export function scoreOf(chores: readonly Occurrence[]): ChoreScore {
  const left = chores
    .filter(({ status }) => status !== "done" && status !== "approved")
    .sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
  return { done: chores.length - left.length, count: chores.length, left };
}

/** The part of a payout that matches the chores that are done, rounded down. */
export function earnedShareMinor(amountMinor: number, { done, count }: ChoreScore): number {
  return count === 0 ? amountMinor : Math.floor((amountMinor * done) / count);
}
