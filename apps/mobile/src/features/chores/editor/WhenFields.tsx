import { useFormat, useText } from "@pocket/i18n";
import { dayOfMonth, latest, type Occurrence, type Repeat, REPEATS } from "@pocket/rules";
import { ChipMultiChoice, DateField, FieldFrame, List, Segments, SwitchRow } from "@pocket/ui";
import type { ReactElement } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { useWeekdayOptions } from "../../../frame/weekdays.ts";
import { type ChoreValues, type Editing, weekdaysOf } from "./chore-values.ts";

interface WhenFieldsProps {
  form: CommandForm<ChoreValues>;
  editing: Editing;
  /** What stays of a repeating chore that becomes a one-off. */
  nextOpen?: Occurrence;
}

export function WhenFields({ form, editing, nextOpen }: WhenFieldsProps): ReactElement {
  const t = useText();
  const format = useFormat();
  const weekdayOptions = useWeekdayOptions();
  const { chore, today } = editing;
  const { repeat, everyWeeks, dueDate, endDate } = form.values;

  function setRepeat(next: Repeat): void {
    if (!chore?.active || chore.repeat === "none" || (next === "none") === (repeat === "none"))
      return form.set({ repeat: next });
    const { date = latest(chore.dueDate, today), childId } = nextOpen ?? {};
    const isOnce = next === "none";
    const childIds = isOnce && childId ? [childId] : chore.childIds;
    form.set({
      repeat: next,
      dueDate: isOnce ? date : chore.dueDate,
      ...(chore.assignment === "turns" && { childIds }),
    });
  }

  return (
    <>
      <FieldFrame label={t("chores.repeat")}>
        <Segments
          label={t("chores.repeat")}
          options={REPEATS.map((value) => ({ value, label: t(`chores.repeats.${value}`) }))}
          value={repeat}
          onChange={setRepeat}
        />
      </FieldFrame>
      {repeat === "weekly" && (
        <ChipMultiChoice
          inSevens
          label={t("chores.weekdays")}
          options={weekdayOptions}
          values={weekdaysOf(form.values, editing)}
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
              label={t("chores.until")}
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
