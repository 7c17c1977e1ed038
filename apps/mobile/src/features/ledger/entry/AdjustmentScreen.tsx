import { useAccount, useBalance, useCommand, useNameOf, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { totalMinor } from "@pocket/rules";
import { AmountField, ChipChoice, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useSaveLabel } from "../../../frame/forms/use-save-label.ts";
import type { ScreenProps } from "../../../routes/index.ts";
import { EntryDayChoice } from "../EntryDayChoice.tsx";

const KINDS = ["cash", "count", "opening", "plus", "minus"] as const;

export function AdjustmentScreen({ route }: ScreenProps<"Adjustment">): ReactElement {
  const { childId, takeOffMinor, note = "" } = route.params;
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const account = useAccount();
  const navigation = useNavigation();
  const recordEntry = useCommand("recordEntry");
  const recordCount = useCommand("recordCount");
  const balance = useBalance(childId);
  const usualKind = balance.rowCount === 0 ? "opening" : "cash";
  const form = useCommandForm({
    initial: {
      kind: (takeOffMinor ? "minus" : usualKind) as (typeof KINDS)[number],
      amountMinor: takeOffMinor ? format.editableAmount(takeOffMinor) : "",
      note,
      date: today,
    },
    fieldFor: { totalMinor: "amountMinor" },
    save({ kind, note, date }, amount) {
      const entry = { id: account.newId(), childId, note };
      if (kind === "count")
        return recordCount({
          ...entry,
          totalMinor: amount("amountMinor"),
          expect: { totalMinor: totalMinor(balance) },
        });
      return recordEntry({
        ...entry,
        type: "adjustment",
        date,
        amountMinor: changeOf(amount("amountMinor")),
        kind: kind === "opening" || kind === "cash" ? kind : null,
      });
    },
    onSaved: () => navigation.goBack(),
  });
  const { kind } = form.values;
  const isFree = kind === "plus" || kind === "minus";
  function changeOf(typedMinor: number): number {
    if (kind === "count") return typedMinor - totalMinor(balance);
    return kind === "cash" || kind === "minus" ? -typedMinor : typedMinor;
  }
  const understood = form.amountOf("amountMinor");
  const hint =
    understood === undefined
      ? t(kind === "count" ? "ledger.totalNow" : "ledger.availableNow", {
          amount: format.money(kind === "count" ? totalMinor(balance) : balance.availableMinor),
        })
      : t("ledger.availableAfter", { amount: format.money(balance.availableMinor + changeOf(understood)) });
  const kinds = KINDS.map((value) => ({
    value,
    label: value === "plus" || value === "minus" ? t(`ledger.${value}`) : t(`terms.lines.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      title={t("ledger.adjust")}
      subtitle={useNameOf()(childId)}
      submitLabel={useSaveLabel(understood)}
    >
      <ChipChoice
        label={t("ledger.kind")}
        hint={t(`ledger.kindHints.${isFree ? "free" : kind}`)}
        options={kinds}
        {...form.field("kind")}
      />
      <AmountField
        big
        label={t(kind === "count" ? "ledger.counted" : "ledger.amount")}
        hint={hint}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      <TextField label={t(isFree ? "ledger.why" : "ledger.note")} {...form.field("note")} />
      {kind !== "count" && <EntryDayChoice {...form.field("date")} />}
    </FormScreen>
  );
}
