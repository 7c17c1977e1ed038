import { useAccount, useClient } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { FoundCode } from "@pocket/rules";
import { Button, Text } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { SignInForm } from "../welcome/SignInForm.tsx";
import { OpenInApp } from "./OpenInApp.tsx";

/** A new account joins as it is made. One who has an account signs in, and the link then asks again. */
export function InvitationStep({ code, found }: { code: string; found: FoundCode }): ReactElement {
  const t = useText();
  const account = useAccount();
  const { locale } = useFormat();
  const { serverUrl = "" } = useClient();
  const [isNew, setNew] = useState(true);
  return (
    <SignInForm
      mode={isNew ? "signUp" : "signIn"}
      lead={<Text tone="muted">{t("account.invitedTo", { family: found.displayName })}</Text>}
      send={(credentials) => {
        if (isNew) return account.signInWithEmail({ mode: "signUp", code, locale, ...credentials });
        account.holdLink({ code, serverUrl });
        return account.signInWithEmail({ mode: "signIn", ...credentials });
      }}
    >
      <Button
        variant="quiet"
        label={t(isNew ? "account.haveAccount" : "account.haveNoAccount")}
        onPress={() => setNew(!isNew)}
      />
      <OpenInApp />
    </SignInForm>
  );
}
