import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, plusDays, weekdayOf } from "@pocket/rules";
import { ChipChoice, DateChip } from "@pocket/ui";
import type { ReactElement } from "react";

const DAYS_BACK = [0, 1, 2];

/** The last three days as chips, and a calendar for any earlier one. */
export function EntryDayChoice(field: {
  value: Day;
  onChange: (day: Day) => void;
  error?: string;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const days = DAYS_BACK.map((back) => plusDays(today, -back)).map((value, back) => ({
    value,
    label: back < 2 ? format.relativeDay(value, today) : format.weekday(weekdayOf(value), "short"),
  }));
  const isEarlier = !days.some(({ value }) => value === field.value);
  return (
    <ChipChoice label={t("ledger.date")} options={days} {...field}>
      <DateChip
        label={t("ledger.otherDay")}
        text={isEarlier ? format.day(field.value) : t("ledger.earlier")}
        selected={isEarlier}
        max={today}
        value={field.value}
        onChange={field.onChange}
      />
    </ChipChoice>
  );
}
