import { useRecords } from "@pocket/client";
import type { Occurrence } from "@pocket/rules";
import type { ReactElement } from "react";

import { OccurrenceList } from "../occurrence/OccurrenceList.tsx";
import { byRoutine } from "./routine.ts";

const isClosed = ({ status }: Occurrence): number => Number(status === "approved" || status === "skipped");

/** A day's chores from morning to evening, with those that need nothing more at the end. */
export function RoutineList(list: {
  occurrences: readonly Occurrence[];
  ofOneChild?: boolean;
}): ReactElement {
  const inOrder = byRoutine(useRecords("chores"));
  return <OccurrenceList {...list} order={(a, b) => isClosed(a) - isClosed(b) || inOrder(a, b)} />;
}
