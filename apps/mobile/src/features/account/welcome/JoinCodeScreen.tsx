import { useAccount } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { CodeField, ServerField, useServer } from "../account-fields.tsx";

export function JoinCodeScreen(): ReactElement {
  const t = useText();
  const account = useAccount();
  const navigation = useNavigation();
  const [address, at] = useServer();
  const form = useCommandForm({
    initial: { address, code: "" },
    save: ({ address, code }) => at(address, () => account.lookUpCode({ code })),
    onSaved: (child, { code }) => navigation.dispatch(StackActions.replace("JoinPin", { code, child })),
  });
  return (
    <FormScreen form={{ ...form, isDirty: false }} title={t("account.join")} submitLabel={t("common.next")}>
      <ServerField {...form.field("address")} />
      <CodeField
        autoFocus
        label={t("account.code")}
        hint={t("account.whereIsCode")}
        onSubmitEditing={form.submit}
        {...form.field("code")}
      />
    </FormScreen>
  );
}
