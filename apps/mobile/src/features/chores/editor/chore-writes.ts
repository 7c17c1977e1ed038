import {
  type ChoreTerms,
  type CommandInput,
  type Day,
  editBetween,
  nextScheduledDays,
  orderFrom,
  plusDays,
} from "@pocket/rules";

import type { ChoreValues, Editing } from "./chore-values.ts";

type Writes<Name extends "addChore" | "editChore" | "acceptProposal"> = Name extends unknown
  ? { name: Name; inputs: CommandInput<Name>[] }
  : never;

/** What saving sends, and so what the preview runs. */
export type ChoreWrites = Writes<"addChore" | "editChore" | "acceptProposal">;

export interface Saving extends Editing {
  accepts: boolean;
  /** Whether the chore has an occurrence today, which only the parent's choice includes. */
  isPlannedToday: boolean;
}

/** The first day whose turn saving can change. */
export function firstDayChanged(values: ChoreValues, { isPlannedToday, today }: Saving): Day {
  return isPlannedToday && !values.includeCurrent ? plusDays(today, 1) : today;
}

export function choreWrites(
  values: ChoreValues,
  [seen, wanted]: [ChoreTerms[], ChoreTerms[]],
  saving: Saving,
  newId: (place: number) => string,
): ChoreWrites {
  const { chore, accepts, today } = saving;
  const { firstChildId } = values;
  const starting = wanted.map((terms) => ({ ...terms, childIds: orderFrom(terms.childIds, firstChildId) }));
  const [before, after] = [seen[0], (chore?.active ? wanted : starting)[0]];
  if (!chore || !before || !after)
    return { name: "addChore", inputs: starting.map((terms, place) => ({ ...terms, id: newId(place) })) };

  const edit = { ...editBetween(before, after), id: chore.id };
  // A parent says yes to all that they saw, not only to what they changed.
  if (accepts) return { name: "acceptProposal", inputs: [{ ...edit, expect: { revision: chore.revision } }] };

  const first = firstDayChanged(values, saving);
  const takesTurns = chore.active && after.assignment === "turns" && after.childIds.includes(firstChildId);
  const [date] =
    takesTurns && (after.repeat !== "weekly" || after.weekdays.length > 0)
      ? nextScheduledDays(after, first, 1)
      : [];
  const isChanged = Object.keys(edit.expect).length > 0 || date || values.includeCurrent;
  const input = {
    ...edit,
    // Without a date, a chore that stops repeating would keep its next day.
    ...(edit.repeat === "none" && { dueDate: after.dueDate }),
    includeCurrent: first === today,
    turn: date ? { date, childId: firstChildId } : undefined,
  };
  return { name: "editChore", inputs: isChanged ? [input] : [] };
}
