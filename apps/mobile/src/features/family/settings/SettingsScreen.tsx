import { useAccount, useCommand, useMe } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { isParent } from "@pocket/rules";
import { List, ListRow, Section, SwitchRow, View } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LanguageChoice } from "../../../frame/LanguageChoice.tsx";
import { personOf } from "../../../frame/people.ts";
import { useReport } from "../../../frame/refusals.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import { LeftBehindWrites, SignOutButton } from "../../account/index.ts";
import { DeleteData } from "./DeleteData.tsx";
import { FamilySettings } from "./FamilySettings.tsx";

export function SettingsScreen(): ReactElement {
  const t = useText();
  const report = useReport();
  const account = useAccount();
  const navigation = useNavigation();
  const editMyself = useCommand("editMyself");
  const me = useMe();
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
      {isParent(me) && <LeftBehindWrites />}
      <View>
        <DeleteData />
        <SignOutButton note={isParent(me) ? undefined : t("settings.signOutAsChild")} />
      </View>
    </Screen>
  );
}
