import { useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { showToast, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { EmailField } from "./account-fields.tsx";

export function EmailScreen(): ReactElement {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const form = useCommandForm({
    initial: { email: "", currentPassword: "" },
    save: (values) => account.changeEmail(values),
    onSaved() {
      showToast({ message: t("account.emailChanged") });
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("account.changeEmail")} submitLabel={t("common.save")}>
      <EmailField label={t("account.newEmail")} hint={t("account.newEmailHint")} {...form.field("email")} />
      <TextField
        password
        label={t("account.password")}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
        {...form.field("currentPassword")}
      />
    </FormScreen>
  );
}
