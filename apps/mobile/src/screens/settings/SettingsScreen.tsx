import { useAccount, useChildren, useCommand, useIsParent, useMe, useOwnFamily } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { AddRow, List, ListRow, Section, SwitchRow } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../parts/ConfirmButton.tsx";
import { LanguageChoice } from "../../parts/LanguageChoice.tsx";
import { useOpenPaywall, useWhenSubscribed } from "../paywall/paywall.tsx";
import { Screen } from "../../shell/Screen.tsx";
import { useReport } from "../../shell/refusals.tsx";

export function SettingsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const account = useAccount();
  const navigation = useNavigation();
  const editMyself = useCommand("editMyself");
  const deleteFamily = useCommand("deleteFamily");
  const me = useMe();
  const children = useChildren();
  const openPaywall = useOpenPaywall();
  const addChild = useWhenSubscribed()(() => navigation.navigate("ChildEditor", {}));
  const { subscriptionStatus, trialEndsAt } = useOwnFamily();
  return (
    <Screen title={t("common.tabs.settings")} subtitle={me.displayName}>
      <Section title={t("account.language")}>
        <LanguageChoice onChange={(locale) => report(editMyself({ locale }))} />
      </Section>
      {useIsParent() && (
        <Section title={t("settings.members")}>
          <List>
            {children.map(({ id, displayName: name, color }) => (
              <ListRow
                key={id}
                chevron
                title={name}
                avatar={{ name, color }}
                onPress={() => navigation.navigate("Member", { id })}
              />
            ))}
            <ListRow
              chevron
              icon="subscription"
              title={t("paywall.title")}
              subtitle={t(`settings.${subscriptionStatus}`, { moment: format.moment(trialEndsAt) })}
              onPress={openPaywall}
            />
          </List>
          <AddRow label={t("account.addChild")} onPress={addChild} />
        </Section>
      )}
      <SwitchRow
        label={t("settings.notifications")}
        value={me.notifications}
        onChange={(notifications) => report(editMyself({ notifications }))}
      />
      <ConfirmButton
        label={t("settings.signOut")}
        message={t("settings.signOutWarning")}
        onConfirm={() => account.signOut()}
      />
      {me.role === "parent" && (
        <ConfirmButton
          label={t("settings.deleteFamily")}
          message={t("settings.deleteWarning")}
          onConfirm={() => report(deleteFamily({}))}
        />
      )}
    </Screen>
  );
}
