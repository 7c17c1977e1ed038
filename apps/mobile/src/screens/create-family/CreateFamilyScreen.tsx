import { useAccount } from "@pocket/client";
import { regionalDefaults } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import { Button, TextField } from "@pocket/ui";
import type { ReactElement } from "react";

import { FormScreen } from "../../forms/FormScreen.tsx";
import { useCommandForm } from "../../forms/use-command-form.ts";
import { LanguageChoice } from "../../parts/LanguageChoice.tsx";

export function CreateFamilyScreen(): ReactElement {
  const t = useText();
  const account = useAccount();
  const { locale, currency } = useFormat();
  const form = useCommandForm({
    initial: { name: "", currency },
    save: (values) =>
      account.createFamily({ ...values, id: account.newId(), locale, timeZone: regionalDefaults().timeZone }),
  });
  return (
    <FormScreen form={form} title={t("account.createFamily")} submitLabel={t("account.createFamily")}>
      <TextField label={t("account.familyName")} {...form.field("name")} />
      <TextField label={t("account.currency")} autoCapitalize="characters" {...form.field("currency")} />
      <LanguageChoice onChange={(chosen) => account.chooseLocale(chosen)} />
      <Button variant="quiet" label={t("settings.signOut")} onPress={() => account.signOut()} />
    </FormScreen>
  );
}
