import { type Chore, inRoutineOrder, type PartOfDay } from "@pocket/rules";

import { DAY_PARTS, type DayPart, type Routine, routineKey, routineOfChore } from "./routine.ts";

/** A routine with the chores that share it. */
export interface Step extends Routine {
  key: string;
  chores: Chore[];
}

export type DayOrder = Record<DayPart, Step[]>;

export interface Placement {
  id: string;
  partOfDay: PartOfDay | null;
  position: number;
}

export function dayOrderOf(chores: readonly Chore[]): DayOrder {
  const order: DayOrder = { morning: [], afternoon: [], evening: [], anyTime: [] };
  for (const chore of [...chores].sort(inRoutineOrder)) {
    const routine = routineOfChore(chore);
    const key = routineKey(routine);
    const steps = order[routine.partOfDay ?? "anyTime"];
    if (!steps.find((step) => step.key === key)?.chores.push(chore))
      steps.push({ ...routine, key, chores: [chore] });
  }
  return order;
}

/** What changes when a step moves by one place. Past the end of its part of the day it enters the next. */
export function placementsAfterMove(order: DayOrder, step: Step, by: -1 | 1): Placement[] {
  const from = step.partOfDay ?? "anyTime";
  const wanted = order[from].indexOf(step) + by;
  const staysIn = wanted >= 0 && wanted < order[from].length;
  const part = staysIn ? from : DAY_PARTS[DAY_PARTS.indexOf(from) + by];
  if (!part) return [];
  const steps = order[part].filter((other) => other !== step);
  steps.splice(staysIn ? wanted : by > 0 ? 0 : steps.length, 0, step);
  const partOfDay = part === "anyTime" ? null : part;
  return steps.flatMap(({ chores }, position) =>
    chores
      .filter((chore) => chore.position !== position || (chore.partOfDay ?? null) !== partOfDay)
      .map(({ id }) => ({ id, partOfDay, position })),
  );
}
