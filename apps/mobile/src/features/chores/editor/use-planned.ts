import { usePreviewer, useRecords, useToday } from "@pocket/client";
import { byDate, type Chore, type Occurrence } from "@pocket/rules";
import { useDeferredValue, useMemo } from "react";

import type { ChoreWrites } from "./chore-writes.ts";

/** A chore as saving would leave it. */
export interface Planned {
  chore: Chore;
  /** From today on. */
  coming: Occurrence[];
  changedIds: Set<string>;
  removed: Occurrence[];
}

/** Runs the writes' own rule. There is no plan where one of them would be refused. */
export function usePlanned(writes: ChoreWrites, edited: Chore | undefined): Planned[] {
  const previewOf = usePreviewer();
  const today = useToday();
  const occurrences = useRecords("occurrences");
  // Typing stays quick, and the preview follows.
  const asSent = useDeferredValue(JSON.stringify(writes));
  return useMemo(() => {
    const { name, inputs }: ChoreWrites = JSON.parse(asSent);
    const comingOf = ({ id }: Chore, all: Iterable<Occurrence>): Occurrence[] =>
      [...all].filter(({ choreId, date }) => choreId === id && date >= today).sort(byDate);
    if (edited && inputs.length === 0)
      return [
        { chore: edited, coming: comingOf(edited, occurrences.values()), changedIds: new Set(), removed: [] },
      ];

    const plans = inputs.flatMap((input) => {
      const preview = previewOf(name, input);
      const chore = preview.ok && preview.value.records.chores.get(input.id);
      if (!chore) return [];
      const changes = preview.value.changes.filter((change) => change.collection === "occurrences");
      return {
        chore,
        coming: comingOf(chore, preview.value.records.occurrences.values()),
        changedIds: new Set(changes.map(({ id }) => id)),
        removed: changes.flatMap(({ before, after }) => (before && !after ? before : [])).sort(byDate),
      };
    });
    return plans.length === inputs.length ? plans : [];
  }, [asSent, previewOf, edited, occurrences, today]);
}
