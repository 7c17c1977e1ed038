import { useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import type { ScreenProps } from "../../../routes/index.ts";
import { EmailField, NewPasswordField, ServerField, useServer } from "../account-fields.tsx";

export function SignInScreen({ route }: ScreenProps<"SignIn">): ReactElement {
  const { mode } = route.params;
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const [address, at] = useServer();
  const form = useCommandForm({
    initial: { address, displayName: "", email: "", password: "" },
    save: ({ address, ...credentials }) =>
      at(address, () => account.signInWithEmail({ mode, ...credentials })),
  });
  const password = { label: t("account.password"), onSubmitEditing: form.submit, ...form.field("password") };
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t(`account.${mode}`)}
      submitLabel={t(`account.${mode}`)}
    >
      <ServerField {...form.field("address")} />
      {mode === "signUp" && (
        <TextField
          label={t("account.yourName")}
          hint={t("account.yourNameHint")}
          autoComplete="given-name"
          {...form.field("displayName")}
        />
      )}
      <EmailField {...form.field("email")} />
      {mode === "signUp" ? (
        <NewPasswordField {...password} />
      ) : (
        <>
          <TextField password autoComplete="current-password" {...password} />
          <Button
            variant="quiet"
            label={t("account.forgot")}
            onPress={() => navigation.navigate("Reset", { email: form.values.email })}
          />
        </>
      )}
    </FormScreen>
  );
}
