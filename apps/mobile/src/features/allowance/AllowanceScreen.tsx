import { useAllowance, useBalance, useCommand, useNameOf, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Payday, previewAllowance } from "@pocket/rules";
import { AmountField, List, ListRow, Notice, Section, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { changedFields } from "../../frame/forms/changed-fields.ts";
import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { useEditedRecord } from "../../frame/forms/use-edited-record.ts";
import type { ScreenProps } from "../../routes/index.ts";
import { allowanceInput, allowanceValues } from "./allowance-values.ts";
import { AllowanceExtras } from "./AllowanceExtras.tsx";
import { paydayWords } from "./payday-words.ts";
import { PaydayFields } from "./PaydayFields.tsx";

export function AllowanceScreen({ route }: ScreenProps<"Allowance">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const setAllowance = useCommand("setAllowance");
  const pauseAllowance = useCommand("pauseAllowance");
  const [current, onStale] = useEditedRecord(useAllowance(childId));
  const expect = { revision: current?.revision ?? null, lastPaidFor: current?.lastPaidFor ?? null };
  const [initial] = useState(() => allowanceValues(current, today, format));
  const form = useCommandForm({
    onStale,
    initial,
    fieldFor: { "plannedPause.until": "pauseUntil", "saving.goalId": "goalId" },
    // A pause by itself overwrites nothing, so it holds even when a payday or an edit reaches the server first.
    save: (values, amount) =>
      current && changedFields(initial, values).join() === "paused"
        ? pauseAllowance({ childId, paused: values.paused })
        : setAllowance({ ...allowanceInput(childId, values, amount), expect }),
    onSaved: () => navigation.goBack(),
  });
  const input = allowanceInput(childId, form.values, (name) => form.amountOf(name) ?? 0);
  const { paidNow, upcoming } =
    input.amountMinor > 0
      ? previewAllowance(current, input, today, format.currency)
      : { paidNow: [], upcoming: [] };
  const name = useNameOf()(childId);
  const sentence = t("allowance.sentence", {
    name,
    amount: format.money(input.amountMinor),
    rhythm: paydayWords(form.values, t, format),
  });

  return (
    <FormScreen
      long
      form={form}
      title={t("allowance.title")}
      subtitle={name}
      submitLabel={t("common.save")}
      footer={
        <>
          {input.amountMinor > 0 && (
            <Text variant="label" center testID="rule">
              {input.paused ? t("allowance.pausedSentence") : sentence}
            </Text>
          )}
          <PaidNow childId={childId} paydays={paidNow} />
        </>
      }
    >
      <AmountField
        big
        autoFocus={!current}
        label={t("ledger.amount")}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      <PaydayFields form={form} current={current} />
      {upcoming.length > 0 && (
        <Section title={t("allowance.upcoming")}>
          <List>
            {upcoming.map((payday) => (
              <ListRow
                key={payday.date}
                testID="upcoming"
                title={format.longDay(payday.date)}
                value={format.money(payday.amountMinor)}
                valueTone="positive"
              />
            ))}
          </List>
        </Section>
      )}
      <AllowanceExtras form={form} childId={childId} />
    </FormScreen>
  );
}

function PaidNow({ childId, paydays }: { childId: string; paydays: Payday[] }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const { openedOn = "" } = useBalance(childId);
  if (paydays.length === 0) return null;
  const amounts = paydays.map(({ amountMinor }) => amountMinor);
  const sums = [...new Set(amounts)]
    .map((each) => `${amounts.filter((other) => other === each).length} × ${format.money(each)}`)
    .join(" + ");
  const count = paydays.filter(({ date }) => date <= openedOn).length;
  const paysNow = t("allowance.paysNow", { sums });
  return count > 0 ? (
    <Notice tone="warning" title={paysNow} message={t("allowance.beforeOpening", { count })} />
  ) : (
    <Notice tone="positive" message={paysNow} />
  );
}
