import { useRecords } from "@pocket/client";
import type { Occurrence } from "@pocket/rules";
import type { ReactElement } from "react";

import { OccurrenceList } from "../occurrence/OccurrenceList.tsx";
import { byRoutine } from "./routine.ts";

/** A day's chores from morning to evening. */
export function RoutineList({ occurrences }: { occurrences: readonly Occurrence[] }): ReactElement {
  return <OccurrenceList occurrences={occurrences} order={byRoutine(useRecords("chores"))} />;
}
