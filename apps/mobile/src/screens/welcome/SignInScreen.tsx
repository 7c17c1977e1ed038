import { useAccount, useClient } from "@pocket/client";
import { ownServerUrl } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { PinField, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import type { ScreenProps } from "../../navigation/routes.ts";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function SignInScreen({ route }: ScreenProps<"SignIn">): ReactElement {
  const { mode } = route.params;
  const t = useText();
  const account = useAccount();
  const { serverUrl } = useClient();
  const form = useCommandForm({
    initial: { address: serverUrl ?? "", displayName: "", email: "", password: "", code: "", pin: "" },
    async save({ address, code, pin, ...credentials }) {
      const server = address === serverUrl ? undefined : await account.chooseServer(address);
      if (server && !server.ok) return server;
      return mode === "join"
        ? account.joinAsChild({ code, pin })
        : account.signInWithEmail({ mode, ...credentials });
    },
  });
  return (
    <FormScreen form={form} title={t(`account.${mode}`)} submitLabel={t(`account.${mode}`)}>
      {!ownServerUrl && (
        <TextField label={t("account.server")} inputMode="url" {...VERBATIM} {...form.field("address")} />
      )}
      {mode === "signUp" && (
        <TextField label={t("account.name")} autoComplete="given-name" {...form.field("displayName")} />
      )}
      {mode === "join" ? (
        <>
          <TextField
            label={t("account.code")}
            {...VERBATIM}
            autoCapitalize="characters"
            {...form.field("code")}
          />
          <PinField label={t("account.pin")} hint={t("account.pinHint")} {...form.field("pin")} />
        </>
      ) : (
        <>
          <TextField
            label={t("account.email")}
            inputMode="email"
            autoComplete="email"
            {...VERBATIM}
            {...form.field("email")}
          />
          <TextField
            password
            label={t("account.password")}
            onSubmitEditing={form.submit}
            {...form.field("password")}
          />
        </>
      )}
    </FormScreen>
  );
}
