import { useAccount } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { Notice } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import type { ScreenProps } from "../../../routes/index.ts";
import { CodeField, EmailField, NewPasswordField, ServerField, useServer } from "../account-fields.tsx";

export function ResetScreen({ route }: ScreenProps<"Reset">): ReactElement {
  const t = useText();
  const { locale } = useFormat();
  const account = useAccount();
  const [address, at] = useServer();
  const [sentTo, setSentTo] = useState<string>();
  const form = useCommandForm({
    initial: { address, email: route.params.email, code: "", password: "" },
    save: ({ address, ...values }) =>
      at<unknown>(address, () =>
        sentTo === values.email
          ? account.resetPassword(values)
          : account.askForReset({ email: values.email, locale }),
      ),
    onSaved(_, { email }) {
      setSentTo(email);
      // The form goes on to its second step.
      form.set({ code: "" });
    },
  });
  const isSent = sentTo === form.values.email;
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t("account.newPassword")}
      submitLabel={t(isSent ? "account.signIn" : "account.sendCode")}
    >
      <ServerField {...form.field("address")} />
      <EmailField {...form.field("email")} />
      {isSent && (
        <>
          <Notice message={t("account.codeSent")} />
          <CodeField label={t("account.resetCode")} {...form.field("code")} />
          <NewPasswordField label={t("account.newPassword")} {...form.field("password")} />
        </>
      )}
    </FormScreen>
  );
}
