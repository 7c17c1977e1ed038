import { useText } from "@pocket/i18n";
import { FREQUENCIES, type Rhythm } from "@pocket/rules";
import { ChipChoice, type ChipOption, Segments } from "@pocket/ui";
import type { ReactElement } from "react";

import { useWeekdayOptions } from "../../frame/weekdays.ts";

export function dayOptions(count: number): ChipOption<number>[] {
  return Array.from({ length: count }, (_, index) => ({ value: index + 1, label: String(index + 1) }));
}

const MONTH_DAYS = dayOptions(28);

interface RhythmFieldsProps {
  value: Required<Rhythm>;
  onChange: (change: Partial<Rhythm>) => void;
  dayLabel: string;
  onlyMonthly?: boolean;
}

export function RhythmFields({ value, onChange, dayLabel, onlyMonthly }: RhythmFieldsProps): ReactElement {
  const t = useText();
  const weekdays = useWeekdayOptions();
  const day = onlyMonthly || value.frequency === "monthly" ? "monthDay" : "weekday";
  return (
    <>
      {!onlyMonthly && (
        <Segments
          label={t("allowance.frequency")}
          options={FREQUENCIES.map((each) => ({ value: each, label: t(`allowance.${each}`) }))}
          value={value.frequency}
          onChange={(frequency) => onChange({ frequency })}
        />
      )}
      <ChipChoice
        inSevens
        label={dayLabel}
        hint={day === "monthDay" ? t("allowance.monthDayHint") : undefined}
        options={day === "monthDay" ? MONTH_DAYS : weekdays}
        value={value[day]}
        onChange={(chosen) => onChange({ [day]: chosen })}
      />
    </>
  );
}
