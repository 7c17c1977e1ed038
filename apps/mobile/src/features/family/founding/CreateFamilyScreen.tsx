import { useAccount } from "@pocket/client";
import { regionalDefaults } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import { Button, FieldFrame, TextField, View } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { ConfirmButton } from "../../../frame/ConfirmButton.tsx";
import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { LanguageChoice } from "../../../frame/LanguageChoice.tsx";
import { useReport } from "../../../frame/refusals.tsx";
import { CurrencyField } from "../CurrencyField.tsx";
import { InvitationSheet } from "./InvitationSheet.tsx";

export function CreateFamilyScreen(): ReactElement {
  const t = useText();
  const report = useReport();
  const account = useAccount();
  const [isInvited, setInvited] = useState(false);
  const { locale, currency } = useFormat();
  const form = useCommandForm({
    initial: { name: "", currency },
    save: (values) =>
      account.createFamily({ ...values, id: account.newId(), locale, timeZone: regionalDefaults().timeZone }),
  });
  return (
    <FormScreen form={form} title={t("account.createFamily")} submitLabel={t("account.createFamily")}>
      <TextField label={t("account.familyName")} {...form.field("name")} />
      <CurrencyField {...form.field("currency")} />
      <FieldFrame label={t("account.language")}>
        <LanguageChoice onChange={(chosen) => account.chooseLocale(chosen)} />
      </FieldFrame>
      <View>
        <Button variant="outline" label={t("account.haveInvitation")} onPress={() => setInvited(true)} />
        <Button variant="quiet" label={t("settings.signOut")} onPress={() => account.signOut()} />
        <ConfirmButton
          label={t("settings.deleteMyData")}
          message={t("settings.deleteAccountBody")}
          onConfirm={() => report(account.deleteAccount())}
        />
      </View>
      {isInvited && <InvitationSheet onClose={() => setInvited(false)} />}
    </FormScreen>
  );
}
