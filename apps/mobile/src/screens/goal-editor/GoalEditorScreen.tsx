import { useAccount, useCommand } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { AmountField, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";

export function GoalEditorScreen({ route }: ScreenProps<"GoalEditor">): ReactElement {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const addGoal = useCommand("addGoal");
  const form = useCommandForm({
    initial: { name: "", targetMinor: "" },
    save: ({ name }, amount) =>
      addGoal({
        id: account.newId(),
        childId: route.params.childId,
        name,
        targetMinor: amount("targetMinor"),
      }),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} title={t("goals.add")} submitLabel={t("common.save")}>
      <TextField label={t("account.name")} {...form.field("name")} />
      <AmountField
        label={t("goals.target")}
        currency={useFormat().currencySign}
        {...form.field("targetMinor")}
      />
    </FormScreen>
  );
}
