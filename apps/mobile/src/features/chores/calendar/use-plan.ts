import { type ChildPayday, type Fetching, useOccurrencesByDay, usePaydays, useRecords } from "@pocket/client";
import { type Day, type DayRange, isWithin, type Occurrence } from "@pocket/rules";
import { useMemo } from "react";

export interface DayPlan {
  day: Day;
  occurrences: Occurrence[];
  paydays: ChildPayday[];
  /** The children who are away. */
  away: string[];
}

/** Each day of the range, for the whole family or for one child with what is offered to them. */
export function usePlan(range: DayRange, childId: string | undefined): Fetching & { days: DayPlan[] } {
  const { byDay, ...fetching } = useOccurrencesByDay(range);
  const paydays = usePaydays(range);
  const absences = useRecords("absences");
  const days = useMemo(() => {
    const isShown = (record: { childId?: string; offeredTo?: string[] }): boolean =>
      !childId || record.childId === childId || !!record.offeredTo?.includes(childId);
    const shownAbsences = [...absences.values()].filter(isShown);
    return [...byDay].map(([day, occurrences]) => ({
      day,
      occurrences: childId ? occurrences.filter(isShown) : occurrences,
      paydays: paydays.filter((payday) => payday.date === day && isShown(payday)),
      away: [
        ...new Set(
          shownAbsences.filter((absence) => isWithin(day, absence)).map((absence) => absence.childId),
        ),
      ],
    }));
  }, [byDay, paydays, absences, childId]);
  return { ...fetching, days };
}

export interface PlanViewProps {
  day: Day;
  childId?: string;
  onChoose: (day: Day) => void;
  onAdd: (day: Day) => void;
}
