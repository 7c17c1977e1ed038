import { isSameValue } from "../core/edit.ts";
import { type Allowance, pausesOf } from "../records/allowance.ts";
import { type Day, type DayRange, earliest, isWithin, latest, plusDays } from "../time/days.ts";

const isAmong = (ranges: readonly unknown[], range: DayRange): boolean =>
  ranges.some((other) => isSameValue(other, range));

export function pausesBeyond(ranges: readonly DayRange[], others: readonly unknown[]): DayRange[] {
  return ranges.filter((range) => !isAmong(others, range));
}

/** The planned pauses that have not ended, earliest first. */
export function comingPauses(allowance: Allowance, today: Day): DayRange[] {
  return pausesOf(allowance)
    .filter(({ until }) => until >= today)
    .sort((a, b) => (a.from + a.until < b.from + b.until ? -1 : 1));
}

/** Adds and removes what the sender did, so that two parents can each plan a holiday. */
export function mergePauses(current: DayRange[], seen: readonly unknown[], wanted: DayRange[]): DayRange[] {
  const kept = current.filter((range) => isAmong(wanted, range) || !isAmong(seen, range));
  return [...kept, ...pausesBeyond(wanted, [...seen, ...kept])];
}

/** The last day of the pauses that hold on a day and join up after it. */
export function pausedThrough(pauses: readonly DayRange[], day: Day): Day | undefined {
  const pause = pauses.find((range) => isWithin(day, range));
  return pause && (pausedThrough(pauses, plusDays(pause.until, 1)) ?? pause.until);
}

/** Whether `next` leaves paused every coming day that `current` pauses. */
export function freesNoDay(current: Allowance, next: Allowance, today: Day): boolean {
  if (next.paused || current.paused) return next.paused;
  return comingPauses(current, today).every(
    ({ from, until }) => until <= (pausedThrough(pausesOf(next), latest(from, today)) ?? ""),
  );
}

/** What an edit must remember, so that the new rule pays no day that is settled or was paused. */
export function settledDays(current: Allowance, today: Day): Pick<Allowance, "payableFrom" | "pastPauses"> {
  if (current.lastPaidFor) return { payableFrom: today };
  const yesterday = plusDays(today, -1);
  const { paused, pausedOn, startDate } = current;
  const added = [
    ...(paused ? [{ from: earliest(startDate, pausedOn), until: yesterday }] : []),
    ...pausesOf(current).map(({ from, until }) => ({ from, until: earliest(until, yesterday) })),
  ].filter(({ from, until }) => from <= until);
  const kept = (current.pastPauses ?? []).filter(
    (old) => !added.some(({ from, until }) => from <= old.from && old.until <= until),
  );
  const pastPauses = [...kept, ...added];
  return { pastPauses: pastPauses.length > 0 ? pastPauses : undefined };
}
