import { useIsParent, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { dayOfMonth, DAYS_PLANNED_AHEAD, monthOf, monthRange, plusDays } from "@pocket/rules";
import { AddRow, Columns, Section, Text } from "@pocket/ui";
import type { ReactElement } from "react";

import { FetchState } from "../../../frame/FetchState.tsx";
import { RoutineList } from "../routines/RoutineList.tsx";
import { DayNotes } from "./DayNotes.tsx";
import { MonthGrid } from "./MonthGrid.tsx";
import { type DayPlan, type PlanViewProps, usePlan } from "./use-plan.ts";

export function MonthView({ day, childId, onChoose, onAdd }: PlanViewProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const month = monthOf(day);
  const { days, ...fetching } = usePlan(monthRange(month), childId);
  const plan = days[dayOfMonth(day) - 1] as DayPlan;
  const isUnplanned = day > plusDays(today, DAYS_PLANNED_AHEAD);
  return (
    <Columns>
      <MonthGrid days={days} chosen={day} onChoose={onChoose} />
      <Section title={format.longDay(day)}>
        <FetchState {...fetching} />
        <DayNotes plan={plan} />
        {plan.occurrences.length > 0 ? (
          <RoutineList occurrences={plan.occurrences} />
        ) : (
          <Text tone="muted" className="px-1">
            {isUnplanned ? t("calendar.unplanned", { days: DAYS_PLANNED_AHEAD }) : t("calendar.nothing")}
          </Text>
        )}
        <AddRow label={t(useIsParent() ? "chores.add" : "chores.propose")} onPress={() => onAdd(day)} />
      </Section>
    </Columns>
  );
}
