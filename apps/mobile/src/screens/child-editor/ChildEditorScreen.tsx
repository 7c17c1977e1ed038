import { useAccount, useChildren, useCommand, useRecord } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { memberColors } from "@pocket/theme";
import { ColorPicker, TextField } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";

export function ChildEditorScreen({ route }: ScreenProps<"ChildEditor">): ReactElement {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const addChild = useCommand("addChild");
  const editChild = useCommand("editChild");
  const child = useRecord("members", route.params.id);
  const [id] = useState(() => child?.id ?? account.newId());
  const nextColor = memberColors[useChildren().length % memberColors.length] as string;
  const form = useCommandForm({
    initial: {
      displayName: child?.displayName ?? "",
      birthYear: String(child?.birthYear ?? ""),
      color: child?.color ?? nextColor,
    },
    save(values) {
      const input = { ...values, id, birthYear: values.birthYear.trim() ? Number(values.birthYear) : null };
      return child ? editChild(input) : addChild({ ...input, joinCode: account.newJoinCode() });
    },
    onSaved: () =>
      child ? navigation.goBack() : navigation.dispatch(StackActions.replace("Member", { id })),
  });
  return (
    <FormScreen
      form={form}
      title={child?.displayName ?? t("account.addChild")}
      submitLabel={t("common.save")}
    >
      <TextField label={t("account.name")} {...form.field("displayName")} />
      <TextField label={t("account.birthYear")} inputMode="numeric" {...form.field("birthYear")} />
      <ColorPicker
        label={t("account.color")}
        nameOf={(color) => t(`account.colors.${color}`)}
        {...form.field("color")}
      />
    </FormScreen>
  );
}
