import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { dayOfMonth, latest, REPEATS } from "@pocket/rules";
import { ChipMultiChoice, DateField, FieldFrame, List, Segments, SwitchRow } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { useWeekdayOptions } from "../../../frame/weekdays.ts";
import type { ChoreValues } from "./chore-values.ts";

export function WhenFields({ form }: { form: CommandForm<ChoreValues> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const weekdayOptions = useWeekdayOptions();
  const { repeat, weekdays, everyWeeks, dueDate, endDate } = form.values;
  return (
    <>
      <FieldFrame label={t("chores.repeat")}>
        <Segments
          label={t("chores.repeat")}
          options={REPEATS.map((value) => ({ value, label: t(`chores.repeats.${value}`) }))}
          {...form.field("repeat")}
        />
      </FieldFrame>
      {repeat === "weekly" && (
        <ChipMultiChoice
          inSevens
          label={t("chores.weekdays")}
          options={weekdayOptions}
          values={weekdays}
          {...form.field("weekdays")}
        />
      )}
      <DateField
        label={t(repeat === "none" ? "chores.due" : "chores.starts")}
        text={format.relativeDay(dueDate, today)}
        hint={repeat === "monthly" && dayOfMonth(dueDate) > 28 ? t("chores.shortMonths") : undefined}
        {...form.field("dueDate")}
      />
      {repeat !== "none" && (
        <List>
          {repeat === "weekly" && (
            <SwitchRow
              label={t("chores.everySecondWeek")}
              value={everyWeeks === 2}
              onChange={(isOn) => form.set({ everyWeeks: isOn ? 2 : 1 })}
            />
          )}
          <SwitchRow
            label={t("chores.ends")}
            value={form.values.ends}
            onChange={(ends) => form.set({ ends, endDate: latest(endDate, dueDate, today) })}
          >
            <DateField
              label={t("allowance.until")}
              min={dueDate}
              text={format.day(endDate)}
              {...form.field("endDate")}
            />
          </SwitchRow>
        </List>
      )}
    </>
  );
}
