import { useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Day, type Entry, LINES } from "@pocket/rules";
import { Button, Notice, Text, View } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { FormSheet } from "../../../frame/forms/FormSheet.tsx";
import { useReport } from "../../../frame/refusals.tsx";
import { useWhenSubscribed } from "../../subscription/index.ts";
import { BalanceAfter } from "../entry/BalanceAfter.tsx";
import { useMoneyForm } from "../use-money-form.ts";

export function EntryActions({ entry }: { entry: Entry }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const [isAsking, setAsking] = useState(false);
  const correct = (): void => navigation.dispatch(StackActions.replace("Correction", { id: entry.lead.id }));
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="outline"
        icon="undo"
        label={t("common.undo")}
        onPress={whenSubscribed(() => setAsking(true))}
      />
      {LINES[entry.line].corrects !== "nothing" && (
        <Button className="grow" icon="edit" label={t("ledger.correct")} onPress={whenSubscribed(correct)} />
      )}
      {isAsking && <UndoSheet entry={entry} onClose={() => setAsking(false)} />}
    </View>
  );
}

function UndoSheet({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  // The sheet undoes what it was opened for, and not a correction that arrives meanwhile.
  const [id] = useState(entry.lead.id);
  const form = useMoneyForm({
    initial: { amountMinor: "0" },
    writesOf: () => [{ name: "undoEntry", input: { id } }],
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormSheet title={t("ledger.undo")} form={form} submit={{ label: t("ledger.undo") }} onClose={onClose}>
      <Text tone="muted">{t("ledger.undoBody")}</Text>
      {!form.problem && <BalanceAfter balances={form.balancesAfter} />}
    </FormSheet>
  );
}

/** For an entry that was recorded late without a parent's answer. */
export function CountQuestion({ entry, countedOn }: { entry: Entry; countedOn: Day }): ReactElement {
  const t = useText();
  const report = useReport();
  const whenSubscribed = useWhenSubscribed();
  const answerCountQuestion = useCommand("answerCountQuestion");
  const answer = (counted: boolean): (() => void) =>
    whenSubscribed(() => void report(answerCountQuestion({ id: entry.lead.id, counted })));
  return (
    <View className="gap-2">
      <Notice tone="warning" message={t("errors.may_be_counted", { date: useFormat().day(countedOn) })} />
      <Button label={t("ledger.inCount")} onPress={answer(true)} />
      <Button variant="outline" label={t("ledger.afterCount")} onPress={answer(false)} />
    </View>
  );
}
