import { useAccount } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { CodeField } from "../../account/index.ts";

export function JoinFamilyScreen(): ReactElement {
  const t = useText();
  const account = useAccount();
  const { locale } = useFormat();
  const form = useCommandForm({
    initial: { code: "" },
    save: ({ code }) => account.joinAsCoparent({ code, locale }),
  });
  return (
    <FormScreen form={form} title={t("settings.coparent")} submitLabel={t("account.join")}>
      <CodeField
        autoFocus
        label={t("account.invitation")}
        hint={t("account.whereIsInvitation")}
        onSubmitEditing={form.submit}
        {...form.field("code")}
      />
    </FormScreen>
  );
}
