import { useAccount, useBalance, useIsParent, useNameOf, useRecord, useToday } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { totalMinor } from "@pocket/rules";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { Gone } from "../../../frame/Gone.tsx";
import type { ScreenProps } from "../../../routes/index.ts";
import { useMoneyForm } from "../use-money-form.ts";
import { BalanceAfter } from "./BalanceAfter.tsx";
import { type FormKind, isAdjustment, newValues, recordingWrites } from "./entry-values.ts";
import { EntryFields } from "./EntryFields.tsx";

export function EntryScreen({ route }: ScreenProps<"Entry">): ReactElement {
  const { childId, type } = route.params;
  const isDeposit = useIsParent() && type === "deposit";
  const balance = useRecord("balances", childId);
  return balance ? <NewEntry childId={childId} kind={isDeposit ? "deposit" : "spend"} /> : <Gone />;
}

export function AdjustmentScreen({ route }: ScreenProps<"Adjustment">): ReactElement {
  const { childId } = route.params;
  const balance = useRecord("balances", childId);
  return balance ? (
    <NewEntry childId={childId} kind={balance.rowCount === 0 ? "opening" : "cash"} />
  ) : (
    <Gone />
  );
}

function NewEntry({ childId, kind: opensWith }: { childId: string; kind: FormKind }): ReactElement {
  const t = useText();
  const format = useFormat();
  const account = useAccount();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const nameOf = useNameOf();
  const balance = useBalance(childId);
  const form = useMoneyForm({
    initial: newValues(opensWith, childId, useToday()),
    writesOf: (values, sizeMinor) =>
      recordingWrites(values, sizeMinor, totalMinor(balance), () => account.newId()),
    onSaved: () => navigation.goBack(),
  });
  const { kind, childIds } = form.values;
  const isCount = kind === "count";
  const names = childIds.map(nameOf).join(", ");
  const action =
    kind === "spend" ? kind : kind !== "deposit" ? "save" : childIds.length > 1 ? "depositEach" : kind;
  return (
    <FormScreen
      form={form}
      title={isAdjustment(kind) ? t("ledger.adjust") : isParent ? names : t("terms.lines.spend")}
      subtitle={isAdjustment(kind) ? names : undefined}
      footer={!form.problem && <BalanceAfter balances={form.balancesAfter} isTotal={isCount} />}
      submitLabel={
        form.amountMinor
          ? t(`ledger.${action}`, { amount: format.money(form.amountMinor) })
          : t("common.save")
      }
    >
      <EntryFields
        form={form}
        childId={childId}
        hint={t(isCount ? "ledger.totalNow" : "ledger.availableNow", {
          amount: format.money(isCount ? totalMinor(balance) : balance.availableMinor),
        })}
      />
    </FormScreen>
  );
}
