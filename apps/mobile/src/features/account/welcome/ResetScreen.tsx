import { type Outcome, useAccount } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { Button, Notice } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { CodeField, EmailField, NewPasswordField, ServerField, useServer } from "../account-fields.tsx";
import { handedOverEmail } from "./typed-email.ts";

export function ResetScreen(): ReactElement {
  const t = useText();
  const report = useReport();
  const { locale } = useFormat();
  const account = useAccount();
  const [address, at] = useServer();
  const [email] = useState(handedOverEmail);
  const [step, setStep] = useState<"ask" | "sent" | "hasCode">("ask");
  const ask = (typed: { address: string; email: string }): Promise<Outcome<unknown>> =>
    at(typed.address, () => account.askForReset({ email: typed.email, locale }));
  const form = useCommandForm({
    initial: { address, email, code: "", password: "" },
    save: ({ address, ...values }): Promise<Outcome<unknown>> =>
      step === "ask" ? ask({ address, ...values }) : at(address, () => account.resetPassword(values)),
    onSaved: () => goOn("sent"),
  });
  function goOn(next: typeof step): void {
    setStep(next);
    form.set({ code: "" });
  }
  const sendAgain = async (): Promise<void> => {
    if (await report(ask(form.values), t("account.sentAgain"))) goOn("sent");
  };
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t("account.newPassword")}
      submitLabel={t(step === "ask" ? "account.sendCode" : "account.signIn")}
    >
      <ServerField {...form.field("address")} />
      <EmailField {...form.field("email")} />
      {step === "ask" ? (
        <Button variant="quiet" label={t("account.haveResetCode")} onPress={() => goOn("hasCode")} />
      ) : (
        <>
          {step === "sent" && <Notice message={t("account.codeSent")} />}
          <CodeField label={t("account.resetCode")} {...form.field("code")} />
          <NewPasswordField label={t("account.newPassword")} {...form.field("password")} />
          <Button variant="quiet" label={t("account.sendAgain")} onPress={() => void sendAgain()} />
        </>
      )}
    </FormScreen>
  );
}
