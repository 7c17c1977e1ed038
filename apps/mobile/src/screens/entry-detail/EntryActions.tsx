import { useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { lineOf, type RefusalDetails, type Transaction } from "@pocket/rules";
import { Button, ConfirmDialog } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useReport } from "../../shell/refusals.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";

/** Correct and Undo. Where undoing would overdraw, a parent is offered an adjustment. */
export function EntryActions({ row }: { row: Transaction }): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const undoEntry = useCommand("undoEntry");
  const [isAsking, setAsking] = useState(false);
  const [overdraft, setOverdraft] = useState<RefusalDetails>();

  async function undo(): Promise<void> {
    const outcome = await undoEntry({ id: row.id });
    if (!outcome.ok && outcome.refusals[0].code === "undo_overdraws")
      return setOverdraft(outcome.refusals[0].details);
    setAsking(false);
    if (await report(Promise.resolve(outcome))) navigation.goBack();
  }

  function adjust(): void {
    setAsking(false);
    const note = t("ledger.takesBack", { kind: t(`terms.lines.${lineOf(row)}`), day: format.day(row.date) });
    navigation.dispatch(
      StackActions.replace("Adjustment", { childId: row.childId, takeOffMinor: row.amountMinor, note }),
    );
  }

  const ask = (): void => {
    setOverdraft(undefined);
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
      <ConfirmDialog
        visible={isAsking}
        onClose={() => setAsking(false)}
        {...(overdraft
          ? {
              title: t("ledger.alreadyUsed"),
              message: t("ledger.alreadyUsedBody", { amount: format.money(Number(overdraft.shortMinor)) }),
              confirmLabel: t("ledger.adjust"),
              onConfirm: adjust,
            }
          : {
              title: t("ledger.undo"),
              message: t("ledger.undoBody"),
              confirmLabel: t("ledger.undo"),
              onConfirm: undo,
            })}
      />
    </View>
  );
}
