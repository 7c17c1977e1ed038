import { useAccount, useBalance, useCommand, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { totalMinor } from "@pocket/rules";
import { AmountField, ChipChoice, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";

const KINDS = ["opening", "cash", "count", "plus", "minus"] as const;

export function AdjustmentScreen({ route }: ScreenProps<"Adjustment">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const today = useToday();
  const account = useAccount();
  const navigation = useNavigation();
  const recordEntry = useCommand("recordEntry");
  const recordCount = useCommand("recordCount");
  const balance = useBalance(childId);
  const form = useCommandForm({
    initial: {
      kind: (balance.rowCount === 0 ? "opening" : "cash") as (typeof KINDS)[number],
      amountMinor: "",
      note: "",
    },
    fieldFor: { totalMinor: "amountMinor" },
    save({ kind, note }, amount) {
      const entry = { id: account.newId(), childId, note };
      if (kind === "count")
        return recordCount({
          ...entry,
          totalMinor: amount("amountMinor"),
          expect: { totalMinor: totalMinor(balance) },
        });
      const amountMinor = amount("amountMinor") * (kind === "cash" || kind === "minus" ? -1 : 1);
      return recordEntry({
        ...entry,
        type: "adjustment",
        date: today,
        amountMinor,
        kind: kind === "opening" || kind === "cash" ? kind : null,
      });
    },
    onSaved: () => navigation.goBack(),
  });
  const kinds = KINDS.map((value) => ({
    value,
    label: value === "plus" || value === "minus" ? t(`ledger.${value}`) : t(`terms.lines.${value}`),
  }));
  return (
    <FormScreen form={form} title={t("ledger.adjust")} submitLabel={t("common.save")}>
      <ChipChoice label={t("ledger.kind")} options={kinds} {...form.field("kind")} />
      <AmountField
        big
        label={t(form.values.kind === "count" ? "ledger.counted" : "ledger.amount")}
        currency={useFormat().currencySign}
        {...form.field("amountMinor")}
      />
      <TextField label={t("ledger.why")} {...form.field("note")} />
    </FormScreen>
  );
}
