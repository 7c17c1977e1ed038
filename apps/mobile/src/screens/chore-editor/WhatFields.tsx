import { useIsParent } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { space } from "@pocket/theme";
import { AmountField, Chip, type IconName, List, SwitchRow, TextField } from "@pocket/ui";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import type { CommandForm } from "../../forms/use-command-form.ts";
import type { ChoreValues } from "./chore-values.ts";

const SUGGESTIONS = {
  dishwasher: "dishes",
  table: "dishes",
  room: "chore",
  bed: "bed",
  rubbish: "delete",
  vacuum: "chore",
  laundry: "laundry",
  pet: "pet",
  dog: "pet",
  plants: "plant",
  reading: "book",
  car: "car",
} as const satisfies Record<string, IconName>;

export function WhatFields({
  form,
  suggests,
}: {
  form: CommandForm<ChoreValues>;
  suggests: boolean;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const isParent = useIsParent();
  const { isPaid } = form.values;
  return (
    <>
      <View className="gap-2">
        <TextField label={t("chores.title")} {...form.field("title")} />
        {suggests && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={{ marginHorizontal: -space.gutter }}
            contentContainerStyle={{ gap: 8, paddingHorizontal: space.gutter }}
          >
            {Object.entries(SUGGESTIONS).map(([name, icon]) => {
              const title = t(`chores.suggestions.${name as keyof typeof SUGGESTIONS}`);
              return <Chip key={name} icon={icon} label={title} onPress={() => form.set({ title })} />;
            })}
          </ScrollView>
        )}
      </View>
      <List>
        <SwitchRow label={t("chores.paid")} {...form.field("isPaid")}>
          <AmountField
            label={t("chores.reward")}
            currency={format.currencySign}
            hint={
              isPaid && form.amountOf("rewardMinor")
                ? t("chores.rewardHint", { amount: format.money(form.amountOf("rewardMinor") ?? 0) })
                : undefined
            }
            {...form.field("rewardMinor")}
          />
        </SwitchRow>
        {isParent && !isPaid && (
          <SwitchRow label={t("chores.needsApproval")} {...form.field("needsApproval")} />
        )}
      </List>
    </>
  );
}
