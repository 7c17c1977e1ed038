import { failure, useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { PinField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import type { ScreenProps } from "../../../routes/index.ts";

export function JoinPinScreen({ route }: ScreenProps<"JoinPin">): ReactElement {
  const {
    code,
    child: { displayName: name, hasPin },
  } = route.params;
  const t = useText();
  const account = useAccount();
  const form = useCommandForm({
    initial: { pin: "", again: "" },
    save: async ({ pin, again }) =>
      hasPin || pin === again
        ? account.joinAsChild({ code, pin })
        : failure({ code: "pins_differ", field: "again" }),
  });
  return (
    <FormScreen
      form={{ ...form, isDirty: false }}
      title={t("overview.hello", { name })}
      submitLabel={t("account.join")}
    >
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
    </FormScreen>
  );
}
