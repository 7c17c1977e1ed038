import { useBalance, useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Category, type Goal, stillNeededMinor } from "@pocket/rules";
import { AmountField, celebrate, Chip, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FormSheet } from "../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { useSaveLabel } from "../../frame/forms/use-save-label.ts";
import { CategoryPicker } from "../ledger/index.ts";

interface GoalSheetProps {
  goal: Goal;
  onClose: () => void;
}

export function GoalMoneySheet({ goal, way, onClose }: GoalSheetProps & { way: "in" | "out" }): ReactElement {
  const t = useText();
  const format = useFormat();
  const moveGoalMoney = useCommand("moveGoalMoney");
  const { availableMinor } = useBalance(goal.childId);
  const mostMinor = way === "in" ? Math.max(0, availableMinor) : goal.savedMinor;
  const offeredMinor = way === "in" ? Math.min(mostMinor, stillNeededMinor(goal)) : mostMinor;
  const form = useCommandForm({
    initial: { amountMinor: "" },
    save: (_, amount) =>
      moveGoalMoney({ id: goal.id, amountMinor: (way === "in" ? 1 : -1) * amount("amountMinor") }),
    onSaved() {
      if (way === "in" && (form.amountOf("amountMinor") ?? 0) >= stillNeededMinor(goal)) celebrate();
      onClose();
    },
  });
  return (
    <FormSheet
      title={`${t(`goals.${way}`)}: ${goal.name}`}
      form={form}
      submit={{ label: useSaveLabel(form.amountOf("amountMinor")) }}
      onClose={onClose}
    >
      <AmountField
        big
        autoFocus
        label={t("ledger.amount")}
        hint={t("goals.atMost", { amount: format.money(mostMinor) })}
        currency={format.currencySign}
        onSubmitEditing={form.submit}
        {...form.field("amountMinor")}
      />
      {offeredMinor > 0 && (
        <View className="items-center">
          <Chip
            label={format.money(offeredMinor)}
            onPress={() => form.set({ amountMinor: format.editableAmount(offeredMinor) })}
          />
        </View>
      )}
    </FormSheet>
  );
}

export function PurchaseSheet({ goal: { id, name, savedMinor }, onClose }: GoalSheetProps): ReactElement {
  const t = useText();
  const buyGoal = useCommand("buyGoal");
  const form = useCommandForm({
    initial: { category: "other" as Category },
    save: ({ category }) => buyGoal({ id, category, expect: { savedMinor } }),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={name}
      form={form}
      submit={{ variant: "positive", label: t("goals.bought") }}
      onClose={onClose}
    >
      <Text tone="muted">{t("goals.boughtBody", { amount: useFormat().money(savedMinor) })}</Text>
      <CategoryPicker {...form.field("category")} />
    </FormSheet>
  );
}
