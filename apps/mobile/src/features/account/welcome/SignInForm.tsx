import type { Outcome } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { EmailField, NewPasswordField, ServerField, useServer } from "../account-fields.tsx";
import { handOverEmail } from "./typed-email.ts";

interface SignInFormProps {
  mode: "signUp" | "signIn";
  send: (credentials: Record<"displayName" | "email" | "password", string>) => Promise<Outcome>;
  /** Above the fields. */
  lead?: ReactNode;
  children?: ReactNode;
}

export function SignInForm({ mode, send, lead, children }: SignInFormProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [address, at] = useServer();
  const form = useCommandForm({
    initial: { address, displayName: "", email: "", password: "" },
    save: ({ address, ...credentials }) => at(address, () => send(credentials)),
  });
  const password = { label: t("account.password"), onSubmitEditing: form.submit, ...form.field("password") };
  const forgot = (): void => {
    handOverEmail(form.values.email);
    navigation.navigate("Reset");
  };
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t(`account.${mode}`)}
      submitLabel={t(`account.${mode}`)}
    >
      {lead}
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
          <Button variant="quiet" label={t("account.forgot")} onPress={forgot} />
        </>
      )}
      {form.refusal?.code === "invitation_needed" && (
        <Button
          variant="outline"
          label={t("account.haveInvitation")}
          onPress={() => navigation.navigate("JoinCode")}
        />
      )}
      {children}
    </FormScreen>
  );
}
