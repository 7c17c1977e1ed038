import { useAccount, useCommand, useMe, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isParent } from "@pocket/rules";
import { List, ListRow, Section, SwitchRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ConfirmButton } from "../../../frame/ConfirmButton.tsx";
import { LanguageChoice } from "../../../frame/LanguageChoice.tsx";
import { personOf } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import { DeleteData } from "./DeleteData.tsx";
import { FamilySettings } from "./FamilySettings.tsx";

export function SettingsScreen(): ReactElement {
  const t = useText();
  const report = useReport();
  const account = useAccount();
  const navigation = useNavigation();
  const editMyself = useCommand("editMyself");
  const me = useMe();
  const unsent = useSessionState(
    ({ queue }) => queue.filter(({ state }) => state !== "sent" && state !== "refused").length,
  );
  const signOutBody = [
    unsent > 0 && t("settings.unsentLost", { count: unsent }),
    !isParent(me) && t("settings.signOutAsChild"),
  ];
  return (
    <Screen title={t("common.tabs.settings")}>
      <List>
        <ListRow
          avatar={personOf(me)}
          title={me.displayName}
          subtitle={isParent(me) ? t("settings.account") : undefined}
          chevron={isParent(me)}
          onPress={isParent(me) ? () => navigation.navigate("Account") : undefined}
        />
        <SwitchRow
          label={t("settings.notifications")}
          hint={t("settings.notificationsHint")}
          value={me.notifications}
          onChange={(notifications) => report(editMyself({ notifications }))}
        />
        {!isParent(me) && (
          <ListRow
            icon="switchPerson"
            title={t("settings.switchChild")}
            subtitle={t("settings.switchChildHint")}
            onPress={() => account.stepAside()}
          />
        )}
      </List>
      <Section title={t("account.language")}>
        <LanguageChoice onChange={(locale) => report(editMyself({ locale }))} />
      </Section>
      <FamilySettings />
      <View>
        <DeleteData />
        <ConfirmButton
          label={t("settings.signOut")}
          message={signOutBody.filter(Boolean).join(" ")}
          onConfirm={() => account.signOut()}
        />
      </View>
    </Screen>
  );
}
