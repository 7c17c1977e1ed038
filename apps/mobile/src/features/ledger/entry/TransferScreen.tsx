import { useAccount, useBalance, useNameOf } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { AmountField, ChipChoice, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { Gone } from "../../../frame/Gone.tsx";
import { useChildOptions, useWithoutDeleted } from "../../../frame/people.ts";
import type { ScreenProps } from "../../../routes/index.ts";
import { useMoneyForm } from "../use-money-form.ts";
import { BalanceAfter } from "./BalanceAfter.tsx";

export function TransferScreen({ route }: ScreenProps<"Transfer">): ReactElement {
  const { childId } = route.params;
  const t = useText();
  const format = useFormat();
  const account = useAccount();
  const navigation = useNavigation();
  const name = useNameOf()(childId);
  const { availableMinor } = useBalance(childId);
  const siblings = useChildOptions().filter(({ value }) => value !== childId);
  // Money never goes to another sibling because the chosen one was deleted.
  const [firstSibling] = useState(siblings.slice(0, 1).map(({ value }) => value));
  const form = useMoneyForm({
    initial: { childIds: firstSibling, amountMinor: "", note: "" },
    writesOf: ({ childIds: [toChildId = ""], note }, amountMinor) => [
      {
        name: "transferMoney",
        input: { id: account.newId(), fromChildId: childId, toChildId, amountMinor, note },
      },
    ],
    onSaved: () => navigation.goBack(),
  });
  useWithoutDeleted(form.values.childIds, form.field("childIds").onChange);
  if (!name || siblings.length === 0) return <Gone />;
  return (
    <FormScreen
      form={form}
      title={t("ledger.transfer")}
      subtitle={t("ledger.row.from", { name })}
      footer={<BalanceAfter balances={form.balancesAfter} />}
      submitLabel={
        form.amountMinor
          ? t("ledger.transferAmount", { amount: format.money(form.amountMinor) })
          : t("common.save")
      }
    >
      <ChipChoice
        label={t("ledger.transferTo")}
        options={siblings}
        error={form.field("childIds").error}
        value={form.values.childIds[0]}
        onChange={(toChildId) => form.set({ childIds: [toChildId] })}
      />
      <AmountField
        big
        autoFocus
        label={t("ledger.amount")}
        hint={t("ledger.availableNow", { amount: format.money(availableMinor) })}
        currency={format.currencySign}
        onSubmitEditing={form.submit}
        {...form.field("amountMinor")}
      />
      <TextField label={t("ledger.note")} {...form.field("note")} />
    </FormScreen>
  );
}
