import { useAccount, useBalance, useCommand, useIsParent, useNameOf, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { EntryType } from "@pocket/rules";
import { Segments } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useSaveLabel } from "../../../frame/forms/use-save-label.ts";
import type { ScreenProps } from "../../../routes/index.ts";
import { EntryFields, type EntryValues } from "./EntryFields.tsx";

const TYPES = ["spend", "deposit"] as const;

export function EntryScreen({ route }: ScreenProps<"Entry">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const format = useFormat();
  const account = useAccount();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const recordEntry = useCommand("recordEntry");
  const form = useCommandForm<EntryValues>({
    initial: {
      type: route.params.type,
      amountMinor: "",
      category: "other",
      note: "",
      date: useToday(),
      advance: false,
    },
    save: ({ type, ...values }, amount) =>
      recordEntry({
        ...values,
        id: account.newId(),
        childId,
        ...(type === "spend"
          ? { type, amountMinor: -amount("amountMinor") }
          : { type: "deposit", amountMinor: amount("amountMinor") }),
      }),
    onSaved: () => navigation.goBack(),
  });
  const { type } = form.values;
  const name = useNameOf()(childId);
  return (
    <FormScreen
      form={form}
      title={isParent ? name : t("terms.lines.spend")}
      submitLabel={useSaveLabel(form.amountOf("amountMinor"))}
    >
      {isParent && (
        <Segments<EntryType>
          label={t("ledger.columns.kind")}
          options={TYPES.map((value) => ({ value, label: t(`terms.lines.${value}`) }))}
          value={type}
          onChange={(type) => form.set({ type, amountMinor: form.values.amountMinor })}
        />
      )}
      <EntryFields
        form={form}
        hint={t("ledger.availableNow", { amount: format.money(useBalance(childId).availableMinor) })}
      />
    </FormScreen>
  );
}
