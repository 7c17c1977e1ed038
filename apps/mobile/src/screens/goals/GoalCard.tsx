import { useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { Goal } from "@pocket/rules";
import { AmountField, Button, Card, ProgressBar, Segments, Sheet, StatusTag, Text } from "@pocket/ui";
import { useState, type ReactElement } from "react";

import { SubmitButton } from "../../forms/SubmitButton.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import { ConfirmButton } from "../../parts/ConfirmButton.tsx";
import { useWhenSubscribed } from "../paywall/paywall.tsx";
import { useReport } from "../../shell/refusals.tsx";

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { id, name, savedMinor, targetMinor, status } = goal;
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const moveGoalMoney = useCommand("moveGoalMoney");
  const buyGoal = useCommand("buyGoal");
  const deleteGoal = useCommand("deleteGoal");
  const [isMoving, setMoving] = useState(false);
  const form = useCommandForm({
    initial: { amountMinor: "", direction: 1 },
    save: ({ direction }, amount) => moveGoalMoney({ id, amountMinor: direction * amount("amountMinor") }),
    onSaved: () => setMoving(false),
  });
  const startMoving = useWhenSubscribed()(() => {
    form.set({ amountMinor: "" });
    setMoving(true);
  });
  const directions = [
    { value: 1, label: t("goals.in") },
    { value: -1, label: t("goals.out") },
  ];
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <ProgressBar label={name} value={savedMinor} max={targetMinor} />
      <Text tone="muted">
        {t("goals.progress", { saved: format.money(savedMinor), target: format.money(targetMinor) })}
      </Text>
      {status === "achieved" && (
        <>
          <StatusTag icon="trophy" tone="positive" label={t("goals.achieved")} />
          <Button
            variant="positive"
            label={t("goals.bought")}
            onPress={() => report(buyGoal({ id, expect: { savedMinor } }))}
          />
        </>
      )}
      <Button variant="outline" label={t("goals.move")} onPress={startMoving} />
      <ConfirmButton
        label={t("common.delete")}
        message={t("goals.deleteBody")}
        onConfirm={() => report(deleteGoal({ id }))}
      />
      <Sheet
        visible={isMoving}
        title={name}
        onClose={() => setMoving(false)}
        footer={<SubmitButton form={form} label={t("common.save")} />}
      >
        <Segments label={t("goals.move")} options={directions} {...form.field("direction")} />
        <AmountField
          big
          label={t("ledger.amount")}
          currency={format.currencySign}
          {...form.field("amountMinor")}
        />
      </Sheet>
    </Card>
  );
}
