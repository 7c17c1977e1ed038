import { useCommand, useOwnFamily, useRecords } from "@pocket/client";
import { regionalDefaults } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { editBetween } from "@pocket/rules";
import { Button, TextField } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FormScreen } from "../../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../../frame/forms/use-command-form.ts";
import { CurrencyField } from "../CurrencyField.tsx";

export function FamilyEditorScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const editFamily = useCommand("editFamily");
  const { name, currency, timeZone } = useOwnFamily();
  const isCurrencyFixed = [...useRecords("balances").values()].some(({ rowCount }) => rowCount > 0);
  const form = useCommandForm({
    initial: { name, currency, timeZone },
    save: (values, _amount, seen) => editFamily(editBetween(seen, values)),
    onSaved: () => navigation.goBack(),
  });
  const deviceZone = regionalDefaults().timeZone;
  return (
    <FormScreen form={form} title={t("settings.members")} submitLabel={t("common.save")}>
      <TextField label={t("account.familyName")} {...form.field("name")} />
      <CurrencyField isFixed={isCurrencyFixed} {...form.field("currency")} />
      <TextField
        label={t("settings.timeZone")}
        hint={t("settings.timeZoneHint")}
        autoCorrect={false}
        {...form.field("timeZone")}
      />
      {deviceZone !== form.values.timeZone && (
        <Button
          variant="outline"
          size="small"
          label={t("settings.useZone", { zone: deviceZone })}
          onPress={() => form.set({ timeZone: deviceZone })}
        />
      )}
    </FormScreen>
  );
}
