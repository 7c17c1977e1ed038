import { type Chore, inRoutineOrder, type Occurrence, type PartOfDay, PARTS_OF_DAY } from "@pocket/rules";
import type { Tone } from "@pocket/theme";
import type { IconName } from "@pocket/ui";

import { type Picture, pictureOf } from "../../../frame/pictures/pictures.ts";

export type DayPart = PartOfDay | "anyTime";

export const DAY_PARTS: readonly DayPart[] = [...PARTS_OF_DAY, "anyTime"];

export const PART_LOOKS: Record<DayPart, { icon: IconName; tone: Tone }> = {
  morning: { icon: "morning", tone: "primary" },
  afternoon: { icon: "afternoon", tone: "warning" },
  evening: { icon: "evening", tone: "info" },
  anyTime: { icon: "clock", tone: "neutral" },
};

/** A chore's picture and its place in the day. */
export interface Routine extends Pick<Chore, "title" | "partOfDay" | "position"> {
  picture: Picture;
}

export function routineOfChore({ title, partOfDay, position, picture }: Pick<Chore, keyof Routine>): Routine {
  return {
    title,
    partOfDay: PARTS_OF_DAY.find((known) => known === partOfDay),
    position,
    picture: pictureOf("chore", title, picture),
  };
}

/** A day whose chore the device lacks, such as an ended one, carries the details itself. */
export function routineOf(occurrence: Occurrence, chores: ReadonlyMap<string, Chore>): Routine {
  return routineOfChore(chores.get(occurrence.choreId) ?? occurrence);
}

/** What each child has a chore of their own for is one routine, if it has the same name and time. */
export function routineKey({ partOfDay, title }: Pick<Routine, "partOfDay" | "title">): string {
  return `${partOfDay}/${title.toLowerCase()}`;
}

/** Orders occurrences by day, and within one from morning to evening. */
export function byRoutine(chores: ReadonlyMap<string, Chore>): (a: Occurrence, b: Occurrence) => number {
  return (a, b) =>
    a.date.localeCompare(b.date) ||
    inRoutineOrder(chores.get(a.choreId) ?? a, chores.get(b.choreId) ?? b) ||
    (a.childId ?? "").localeCompare(b.childId ?? "");
}
