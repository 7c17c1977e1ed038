import { type Chore, initialOf, inRoutineOrder, type Occurrence } from "@pocket/rules";

import { routineKey, type Routine, routineOf } from "../routines/routine.ts";

export interface BoardRow extends Routine {
  key: string;
  /** The reward, unless its days differ in it. */
  rewardMinor?: number;
  /** What falls on each day, in the children's order. */
  cells: Occurrence[][];
}

/** A row for each chore of the week, from morning to evening. The same chore for several children shares one. */
export function boardRows(
  days: readonly { occurrences: readonly Occurrence[] }[],
  chores: ReadonlyMap<string, Chore>,
  childIds: readonly string[],
): BoardRow[] {
  const rows = new Map<string, BoardRow>();
  const rowOfChore = new Map<string, BoardRow>();
  const rowFor = (occurrence: Occurrence): BoardRow => {
    const routine = routineOf(occurrence, chores);
    const key = routineKey(routine);
    const row = rows.get(key) ?? {
      ...routine,
      key,
      rewardMinor: occurrence.rewardMinor,
      cells: days.map(() => []),
    };
    rows.set(key, row);
    rowOfChore.set(occurrence.choreId, row);
    return row;
  };
  const place = ({ childId = "" }: Occurrence): number => childIds.indexOf(childId);
  days.forEach(({ occurrences }, at) => {
    for (const occurrence of [...occurrences].sort((a, b) => place(a) - place(b))) {
      const row = rowOfChore.get(occurrence.choreId) ?? rowFor(occurrence);
      row.cells[at]?.push(occurrence);
      if (row.rewardMinor !== occurrence.rewardMinor) row.rewardMinor = undefined;
    }
  });
  return [...rows.values()].sort(inRoutineOrder);
}

/** The shortest beginning of each name that tells it from the others, in at most two letters. */
export function initialsOf(names: readonly string[]): string[] {
  const letters = names.map((name) => [...name.trim().normalize()]);
  const first = (at: number): string => initialOf(names[at] ?? "");
  return letters.map((own, at) => {
    const rivals = letters.filter((_, other) => other !== at && first(other) === first(at));
    if (rivals.length === 0) return first(at);
    const telling = own.find(
      (letter, place) => place > 0 && letter !== " " && rivals.every((rival) => rival[place] !== letter),
    );
    return first(at) + (telling ?? own[1] ?? "");
  });
}
