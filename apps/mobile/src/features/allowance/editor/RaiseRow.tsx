import { A_LEAP_YEAR, type Allowance, dayInYear, dayOfMonth, monthOf, nextRaise } from "@pocket/rules";
import { AmountField, Button, Chip, ChipChoice, FieldFrame, Sheet, SwitchRow, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { usePaydayWording } from "../payday-words.ts";
import { dayOptions } from "../RhythmFields.tsx";
import type { AllowanceValues } from "./allowance-values.ts";

const dayOfYear = (month: number, day: number): string => dayInYear(A_LEAP_YEAR, month, day);

export function RaiseRow({
  form,
  foreseen,
}: {
  form: CommandForm<AllowanceValues>;
  foreseen?: Allowance;
}): ReactElement {
  const { t, format, today } = usePaydayWording();
  const [isPicking, setPicking] = useState(false);
  const { month, day } = form.values.raiseOn;
  const next = foreseen && nextRaise(foreseen, today, format.currency);
  const chosen = format.dayAndMonth(dayOfYear(month, day));
  const months = dayOptions(12).map(({ value }) => ({
    value,
    label: format.shortMonth(monthOf(dayOfYear(value, 1))),
  }));
  const pick = (month: number, day: number): void =>
    form.set({ raiseOn: { month, day: dayOfMonth(dayOfYear(month, day)) } });
  const close = (): void => setPicking(false);
  return (
    <SwitchRow label={t("allowance.raise")} hint={t("allowance.raiseHint")} {...form.field("hasRaise")}>
      <AmountField label={t("allowance.raiseBy")} currency={format.currencySign} {...form.field("raise")} />
      <FieldFrame
        label={t("allowance.raiseOn")}
        hint={
          next &&
          t("allowance.nextRaise", { amount: format.money(next.amountMinor), day: format.day(next.date) })
        }
      >
        <View className="flex-row">
          <Chip
            icon="calendar"
            label={chosen}
            spokenLabel={`${t("allowance.raiseOn")} ${chosen}`}
            onPress={() => setPicking(true)}
          />
        </View>
      </FieldFrame>
      <Sheet
        visible={isPicking}
        title={`${t("allowance.raiseOn")} ${chosen}`}
        footer={<Button label={t("common.done")} onPress={close} />}
        onClose={close}
      >
        <ChipChoice
          label={t("allowance.month")}
          options={months}
          value={month}
          onChange={(month) => pick(month, day)}
        />
        <ChipChoice
          inSevens
          label={t("allowance.day")}
          options={dayOptions(dayOfMonth(dayOfYear(month, 31)))}
          value={day}
          onChange={(day) => pick(month, day)}
        />
      </Sheet>
    </SwitchRow>
  );
}
