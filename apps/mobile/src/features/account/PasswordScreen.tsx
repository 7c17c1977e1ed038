import { useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { showToast, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { NewPasswordField } from "./account-fields.tsx";

export function PasswordScreen(): ReactElement {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const form = useCommandForm({
    initial: { currentPassword: "", password: "" },
    save: (values) => account.changePassword(values),
    onSaved() {
      showToast({ message: t("account.passwordChanged") });
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("account.changePassword")} submitLabel={t("common.save")}>
      <TextField
        password
        label={t("account.currentPassword")}
        autoComplete="current-password"
        {...form.field("currentPassword")}
      />
      <NewPasswordField label={t("account.newPassword")} {...form.field("password")} />
    </FormScreen>
  );
}
