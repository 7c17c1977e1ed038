import { useIsOnline, useMe, useServerFact, useSession } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { type AccountInfo, editBetween } from "@pocket/rules";
import { ColorPicker, List, ListRow, TextField } from "@pocket/ui";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { FormScreen } from "../../frame/forms/FormScreen.tsx";
import { useCommandForm } from "../../frame/forms/use-command-form.ts";
import { useReport } from "../../frame/refusals.tsx";

export function AccountScreen(): ReactElement {
  const t = useText();
  const report = useReport();
  const session = useSession();
  const navigation = useNavigation();
  const { id, displayName, color } = useMe();
  const isOnline = useIsOnline();
  const { fact, refresh } = useServerFact<AccountInfo>("/account", "email");
  useFocusEffect(refresh);
  const form = useCommandForm({
    initial: { displayName, color },
    save: (values, _amount, seen) => session.submit("editMyself", editBetween(seen, values)),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} title={t("settings.account")} submitLabel={t("common.save")}>
      <TextField label={t("account.yourName")} {...form.field("displayName")} />
      <ColorPicker
        label={t("account.color")}
        nameOf={(color) => t(`account.colors.${color}`)}
        {...form.field("color")}
      />
      <List>
        <ListRow
          chevron
          icon="mail"
          title={t("account.email")}
          subtitle={fact?.email ?? t(isOnline ? "common.loading" : "settings.needsConnection")}
          onPress={() => navigation.navigate("Email")}
        />
        <ListRow
          chevron
          icon="key"
          title={t("account.changePassword")}
          onPress={() => navigation.navigate("Password")}
        />
      </List>
      <ConfirmButton
        label={t("settings.signOutDevices")}
        message={t("settings.signOutMineBody")}
        onConfirm={() => report(session.submit("signOutDevices", { id }))}
      />
    </FormScreen>
  );
}
