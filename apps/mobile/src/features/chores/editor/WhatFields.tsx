import { useIsParent } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { space } from "@pocket/theme";
import { AmountField, Chip, List, SwitchRow, TextField, View } from "@pocket/ui";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import type { CommandForm } from "../../../frame/forms/use-command-form.ts";
import { pictureOf } from "../../../frame/pictures/pictures.ts";
import type { ChoreValues } from "./chore-values.ts";

const SUGGESTED = [
  "dishwasher",
  "table",
  "room",
  "bed",
  "rubbish",
  "vacuum",
  "laundry",
  "pet",
  "dog",
  "plants",
  "reading",
  "car",
] as const;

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
            {SUGGESTED.map((name) => t(`starters.names.${name}`)).map((title) => (
              <Chip
                key={title}
                icon={pictureOf("chore", title).icon}
                label={title}
                onPress={() => form.set({ title })}
              />
            ))}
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
