import { useAllowance, useCommand, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import {
  earliestAllowanceStart,
  FREQUENCIES,
  previewAllowance,
  startAfterPaidPeriod,
  type Day,
} from "@pocket/rules";
import {
  AmountField,
  ChipChoice,
  DateField,
  List,
  ListRow,
  Notice,
  Section,
  Segments,
  SwitchRow,
} from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";
import { useWeekdayOptions } from "../../parts/weekdays.ts";
import { allowanceInput, allowanceValues } from "./allowance-values.ts";
import { AllowanceExtras } from "./AllowanceExtras.tsx";

const MONTH_DAYS = Array.from({ length: 28 }, (_, index) => ({ value: index + 1, label: String(index + 1) }));

export function AllowanceScreen({ route }: ScreenProps<"Allowance">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const weekdays = useWeekdayOptions();
  const setAllowance = useCommand("setAllowance");
  const [current] = useState(useAllowance(childId));
  const expect = { revision: current?.revision ?? null, lastPaidFor: current?.lastPaidFor ?? null };
  const form = useCommandForm({
    initial: allowanceValues(current, today, format),
    fieldFor: { "plannedPause.until": "pauseUntil" },
    save: (values, amount) => setAllowance({ ...allowanceInput(childId, values, amount), expect }),
    onSaved: () => navigation.goBack(),
  });
  const { values } = form;
  const [movedStart, setMovedStart] = useState<Day>();
  const changePayday = (change: Partial<typeof values>): void => {
    const startDate = startAfterPaidPeriod(current, { ...values, ...change }, today);
    setMovedStart(startDate ?? movedStart);
    form.set({ ...change, startDate: startDate ?? values.startDate });
  };
  const amountMinor = form.amountOf("amountMinor") ?? 0;
  const { paidNow, upcoming } = previewAllowance(
    current,
    allowanceInput(childId, values, (name) => form.amountOf(name) ?? 0),
    today,
    format.currency,
  );
  return (
    <FormScreen
      long
      form={form}
      title={t("allowance.title")}
      submitLabel={t("common.save")}
      footer={
        amountMinor > 0 &&
        paidNow.length > 0 && (
          <Notice
            tone="positive"
            message={[...new Set(paidNow.map((payday) => payday.amountMinor))]
              .map((each) =>
                t("allowance.paysNow", {
                  times: paidNow.filter((payday) => payday.amountMinor === each).length,
                  amount: format.money(each),
                }),
              )
              .join(" + ")}
          />
        )
      }
    >
      <AmountField
        big
        label={t("ledger.amount")}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      <Segments
        label={t("allowance.frequency")}
        options={FREQUENCIES.map((value) => ({ value, label: t(`allowance.${value}`) }))}
        value={values.frequency}
        onChange={(frequency) => changePayday({ frequency })}
      />
      {values.frequency === "monthly" ? (
        <ChipChoice
          label={t("allowance.payday")}
          options={MONTH_DAYS}
          value={values.monthDay}
          onChange={(monthDay) => changePayday({ monthDay })}
        />
      ) : (
        <ChipChoice
          label={t("allowance.payday")}
          options={weekdays}
          value={values.weekday}
          onChange={(weekday) => changePayday({ weekday })}
        />
      )}
      <DateField
        label={t("allowance.start")}
        min={earliestAllowanceStart(today)}
        text={format.day(values.startDate)}
        hint={movedStart === values.startDate ? t("allowance.startMoved") : undefined}
        {...form.field("startDate")}
      />
      <SwitchRow
        label={t("allowance.paused")}
        value={values.paused}
        onChange={(paused) => form.set({ paused })}
      />
      <AllowanceExtras form={form} childId={childId} />
      {upcoming.length > 0 && (
        <Section title={t("allowance.upcoming")}>
          <List>
            {upcoming.map((payday) => (
              <ListRow
                key={payday.date}
                title={format.longDay(payday.date)}
                value={format.money(payday.amountMinor)}
              />
            ))}
          </List>
        </Section>
      )}
    </FormScreen>
  );
}
