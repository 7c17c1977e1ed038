import { type Chore, type Occurrence, PARTS_OF_DAY } from "../records/chores.ts";
import { type Day, latest } from "../time/days.ts";
import { openOrMissed } from "./occurrence.ts";

/** What a child's own lists show: their chores on days at home, and the offers that still stand. */
export function childsList(occurrences: readonly Occurrence[], childId: string, today: Day): Occurrence[] {
  // The server withdraws old offers too, but a device may have been offline since.
  const latestDays = new Map<string, Day>();
  for (const { choreId, date } of occurrences)
    if (date <= today) latestDays.set(choreId, latest(date, latestDays.get(choreId)));
  return occurrences.filter(({ childId: holder, skippedForAbsence, status, offeredTo, choreId, date }) =>
    holder
      ? holder === childId && !skippedForAbsence
      : status === "open" &&
        openOrMissed(date, today) === "open" &&
        offeredTo?.includes(childId) &&
        date >= (latestDays.get(choreId) ?? date),
  );
}

type RoutinePlace = Pick<Chore, "title" | "partOfDay" | "position">;

/** Morning to evening and then any time; within a part by position, and without one by title. */
export function inRoutineOrder(a: RoutinePlace, b: RoutinePlace): number {
  const part = ({ partOfDay }: RoutinePlace): number =>
    partOfDay ? PARTS_OF_DAY.indexOf(partOfDay) : PARTS_OF_DAY.length;
  const place = ({ position = Number.MAX_SAFE_INTEGER }: RoutinePlace): number => position;
  return part(a) - part(b) || place(a) - place(b) || a.title.localeCompare(b.title);
}
