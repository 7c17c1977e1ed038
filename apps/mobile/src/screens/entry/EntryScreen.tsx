import { useAccount, useCommand, useIsParent, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { CATEGORIES, type Category } from "@pocket/rules";
import { AmountField, BubblePicker, DateField, SwitchRow, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";
import { LINE_ICONS } from "../../parts/looks.ts";

export function EntryScreen({ route }: ScreenProps<"Entry">): ReactElement {
  const { childId, type } = route.params;
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const account = useAccount();
  const navigation = useNavigation();
  const recordEntry = useCommand("recordEntry");
  const form = useCommandForm({
    initial: { amountMinor: "", category: "other" as Category, note: "", date: today, advance: false },
    save: (values, amount) =>
      recordEntry({
        ...values,
        id: account.newId(),
        childId,
        type,
        amountMinor: amount("amountMinor") * (type === "spend" ? -1 : 1),
      }),
    onSaved: () => navigation.goBack(),
  });
  const understood = form.amountOf("amountMinor");
  const offersAdvance =
    useIsParent() && (form.values.advance || form.refusal?.code === "insufficient_balance");
  const categories = CATEGORIES.map((value) => ({
    value,
    label: t(`terms.lines.${value}`),
    icon: LINE_ICONS[value],
  }));
  return (
    <FormScreen
      form={form}
      title={t(`terms.lines.${type}`)}
      submitLabel={understood ? t("ledger.save", { amount: format.money(understood) }) : t("common.save")}
    >
      <AmountField
        big
        autoFocus
        label={t("ledger.amount")}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      {offersAdvance && (
        <SwitchRow
          label={t("ledger.advance")}
          value={form.values.advance}
          onChange={(advance) => form.set({ advance, amountMinor: form.values.amountMinor })}
        />
      )}
      {type === "spend" && (
        <BubblePicker label={t("ledger.category")} options={categories} {...form.field("category")} />
      )}
      <DateField
        label={t("ledger.date")}
        max={today}
        text={format.relativeDay(form.values.date, today)}
        {...form.field("date")}
      />
      <TextField label={t("ledger.note")} {...form.field("note")} />
    </FormScreen>
  );
}
