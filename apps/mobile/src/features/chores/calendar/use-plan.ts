import {
  type ChildPayday,
  type Fetching,
  type RegularDay,
  useChildren,
  useOccurrencesByDay,
  usePaydays,
  useRecords,
  useRegularDays,
  useToday,
} from "@pocket/client";
import { childsList, type Day, type DayRange, isAway, type Occurrence } from "@pocket/rules";
import { useMemo } from "react";

export interface DayPlan {
  day: Day;
  occurrences: Occurrence[];
  paydays: ChildPayday[];
  regulars: RegularDay[];
  /** The children who are away. */
  away: string[];
}

/** Each day of the range, for the whole family or for one child with what is offered to them. */
export function usePlan(range: DayRange, childId: string | undefined): Fetching & { days: DayPlan[] } {
  const { byDay, ...fetching } = useOccurrencesByDay(range);
  const paydays = usePaydays(range);
  const regulars = useRegularDays(range);
  const absences = useRecords("absences");
  const children = useChildren();
  const today = useToday();
  const days = useMemo(() => {
    const childIds = childId ? [childId] : children.map(({ id }) => id);
    const allAbsences = [...absences.values()];
    const theirs = childId && new Set(childsList([...byDay.values()].flat(), childId, today));
    const on = <Item extends { date: Day; childId: string }>(day: Day, items: Item[]): Item[] =>
      childIds.flatMap((id) => items.filter((item) => item.date === day && item.childId === id));
    return [...byDay].map(([day, occurrences]) => ({
      day,
      occurrences: theirs ? occurrences.filter((each) => theirs.has(each)) : occurrences,
      paydays: on(day, paydays),
      regulars: on(day, regulars),
      away: childIds.filter((id) => isAway(allAbsences, id, day)),
    }));
  }, [byDay, paydays, regulars, absences, children, childId, today]);
  return { ...fetching, days };
}

export interface PlanViewProps {
  day: Day;
  childId?: string;
  onChoose: (day: Day) => void;
  onAdd: (day: Day) => void;
}
