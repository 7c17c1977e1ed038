import { useBalance, useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { type Category, type Goal, stillNeededMinor } from "@pocket/rules";
import { AmountField, celebrate, Chip, Notice, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormSheet } from "../../frame/forms/FormSheet.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { CategoryPicker, useMoneyForm } from "../ledger/index.ts";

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
  const typedMinor = form.amountOf("amountMinor") ?? 0;
  const extraMinor = way === "in" && typedMinor <= mostMinor ? typedMinor - stillNeededMinor(goal) : 0;
  const label = t(way === "in" ? "goals.putIn" : "goals.takeOut", { amount: format.money(typedMinor) });
  return (
    <FormSheet
      title={`${t(`goals.${way}`)}: ${goal.name}`}
      form={form}
      submit={{ label: typedMinor ? label : t("common.save") }}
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
      {extraMinor > 0 && !form.isBusy && (
        <Notice tone="info" message={t("goals.moreThanNeeded", { amount: format.money(extraMinor) })} />
      )}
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

export function PurchaseSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const { id, name, savedMinor, targetMinor } = goal;
  const t = useText();
  const format = useFormat();
  const form = useMoneyForm({
    initial: { amountMinor: format.editableAmount(targetMinor), category: "other" as Category },
    writesOf: ({ category }, priceMinor) => [{ name: "buyGoal", input: { id, category, priceMinor } }],
    onSaved: onClose,
  });
  const leftMinor = savedMinor - (form.amountMinor || savedMinor);
  const amount = format.money(Math.abs(leftMinor));
  const label = form.amountMinor
    ? t("goals.boughtFor", { amount: format.money(form.amountMinor) })
    : t("goals.bought");
  return (
    <FormSheet title={name} form={form} submit={{ variant: "positive", label }} onClose={onClose}>
      <AmountField
        label={t("goals.price")}
        hint={t(savedMinor > targetMinor ? "goals.holdsMore" : "goals.holds", {
          amount: format.money(savedMinor),
        })}
        currency={format.currencySign}
        {...form.field("amountMinor")}
      />
      {leftMinor !== 0 && form.balancesAfter.length > 0 && (
        <Text variant="label">{t(leftMinor > 0 ? "goals.leftOver" : "goals.missing", { amount })}</Text>
      )}
      <CategoryPicker {...form.field("category")} />
    </FormSheet>
  );
}
