import { useCommand } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { lineOf, type Transaction } from "@pocket/rules";
import { Button, ConfirmDialog } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useWhenSubscribed } from "../../subscription/index.ts";
import { useAdjustmentOffer } from "../use-adjustment-offer.ts";

/** Correct and Undo. Where undoing would overdraw, a parent is offered an adjustment. */
export function EntryActions({ row }: { row: Transaction }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const undoEntry = useCommand("undoEntry");
  const [isAsking, setAsking] = useState(false);
  const offer = useAdjustmentOffer({ ...row, line: lineOf(row), takeOffMinor: row.amountMinor });
  const question = {
    title: t("ledger.undo"),
    message: t("ledger.undoBody"),
    confirmLabel: t("ledger.undo"),
    async onConfirm() {
      if (!(await offer.attempt(undoEntry({ id: row.id })))) return;
      setAsking(false);
      navigation.goBack();
    },
  };
  const ask = (): void => {
    offer.dismiss();
    setAsking(true);
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="outline"
        icon="undo"
        label={t("common.undo")}
        onPress={whenSubscribed(ask)}
      />
      <Button
        className="grow"
        icon="edit"
        label={t("ledger.correct")}
        onPress={whenSubscribed(() =>
          navigation.dispatch(StackActions.replace("Correction", { id: row.id })),
        )}
      />
      <ConfirmDialog visible={isAsking} onClose={() => setAsking(false)} {...(offer.dialog ?? question)} />
    </View>
  );
}
