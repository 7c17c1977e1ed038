import { failure, useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { FoundCode } from "@pocket/rules";
import { PinField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { ForgottenPin } from "../account-fields.tsx";
import { usePinForm } from "../use-pin-form.ts";
import { OpenInApp } from "./OpenInApp.tsx";

export function PinStep({ code, found }: { code: string; found: FoundCode }): ReactElement {
  const { displayName: name, hasPin } = found;
  const t = useText();
  const account = useAccount();
  const form = usePinForm(async ({ pin, again }) =>
    hasPin || pin === again
      ? account.joinAsChild({ code, pin })
      : failure({ code: "pins_differ", field: "pin" }),
  );
  return (
    <FormScreen form={form} title={t("account.hello", { name })} submitLabel={t("account.join")}>
      <PinField
        autoFocus
        label={t("account.pin")}
        hint={t(hasPin ? "account.knownPinHint" : "account.pinHint")}
        onSubmitEditing={form.submit}
        {...form.field("pin")}
      />
      {!hasPin && (
        <PinField label={t("account.pinAgain")} onSubmitEditing={form.submit} {...form.field("again")} />
      )}
      {hasPin && <ForgottenPin name={name} />}
      <OpenInApp />
    </FormScreen>
  );
}
