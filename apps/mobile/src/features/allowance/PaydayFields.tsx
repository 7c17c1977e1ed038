import { useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  type Allowance,
  type Day,
  earliest,
  earliestAllowanceStart,
  FREQUENCIES,
  startAfterPaidPeriod,
} from "@pocket/rules";
import { ChipChoice, DateField, Segments } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import type { CommandForm } from "../../frame/forms/use-command-form.ts";
import { useWeekdayOptions } from "../../frame/weekdays.ts";
import type { AllowanceValues } from "./allowance-values.ts";

const MONTH_DAYS = Array.from({ length: 28 }, (_, index) => ({ value: index + 1, label: String(index + 1) }));

export function PaydayFields({
  form,
  current,
}: {
  form: CommandForm<AllowanceValues>;
  current?: Allowance;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const weekdays = useWeekdayOptions();
  const { values } = form;
  const [moved, setMoved] = useState<{ from: Day; to: Day }>();
  const isMoved = moved?.to === values.startDate;

  // Each change is judged from the start that the parent chose, so going back to the old payday moves it back.
  const changePayday = (change: Partial<AllowanceValues>): void => {
    const from = isMoved ? moved.from : values.startDate;
    const to = startAfterPaidPeriod(current, { ...values, ...change, startDate: from }, today);
    setMoved(to ? { from, to } : undefined);
    form.set({ ...change, startDate: to ?? from });
  };

  return (
    <>
      <Segments
        label={t("allowance.frequency")}
        options={FREQUENCIES.map((value) => ({ value, label: t(`allowance.${value}`) }))}
        value={values.frequency}
        onChange={(frequency) => changePayday({ frequency })}
      />
      {values.frequency === "monthly" ? (
        <ChipChoice
          inSevens
          label={t("allowance.payday")}
          hint={t("allowance.monthDayHint")}
          options={MONTH_DAYS}
          value={values.monthDay}
          onChange={(monthDay) => changePayday({ monthDay })}
        />
      ) : (
        <ChipChoice
          inSevens
          label={t("allowance.payday")}
          options={weekdays}
          value={values.weekday}
          onChange={(weekday) => changePayday({ weekday })}
        />
      )}
      <DateField
        label={t("allowance.start")}
        min={earliest(earliestAllowanceStart(today), current?.startDate)}
        text={format.day(values.startDate)}
        hint={isMoved ? t("allowance.startMoved") : current?.lastPaidFor && t("allowance.noBackPay")}
        {...form.field("startDate")}
      />
    </>
  );
}
