import { useMe, useMembers, useOwnFamily } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isChild, isOwner, isParent, type Member } from "@pocket/rules";
import { List, ListRow, Section } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { personOf } from "../../../frame/people.ts";
import { useOpenPaywall, useWhenSubscribed } from "../../subscription/index.ts";
import { InvitationSheet } from "../founding/InvitationSheet.tsx";
import { BackupRow } from "./BackupRow.tsx";

export function FamilySettings(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const openPaywall = useOpenPaywall();
  const me = useMe();
  const members = useMembers();
  const { name, currency, timeZone, subscriptionStatus, planId, trialEndsAt } = useOwnFamily();
  const [isInvited, setInvited] = useState(false);
  const opener = ({ id, role }: Member): (() => void) | undefined => {
    if (isChild({ role })) return isParent(me) ? () => navigation.navigate("Member", { id }) : undefined;
    return isOwner(me) ? () => navigation.navigate("Coparent") : undefined;
  };
  return (
    <>
      <Section title={t("settings.members")}>
        <List>
          {members
            .filter(({ id }) => id !== me.id)
            .map((member) => (
              <ListRow
                key={member.id}
                avatar={personOf(member)}
                title={member.displayName}
                subtitle={isParent(member) ? t("settings.parent") : undefined}
                chevron={!!opener(member)}
                onPress={opener(member)}
              />
            ))}
          {isParent(me) && (
            <ListRow
              icon="addPerson"
              title={t("account.addChild")}
              onPress={whenSubscribed(() => navigation.navigate("ChildEditor"))}
            />
          )}
          {isParent(me) && !members.some(({ role }) => role === "coparent") && (
            <ListRow
              icon="mail"
              title={t("settings.invite")}
              onPress={() => navigation.navigate("Coparent")}
            />
          )}
          {members.length === 1 && (
            <ListRow icon="family" title={t("account.haveInvitation")} onPress={() => setInvited(true)} />
          )}
        </List>
        {isInvited && <InvitationSheet onClose={() => setInvited(false)} />}
      </Section>
      {isParent(me) && (
        <List>
          <ListRow
            chevron
            icon="globe"
            title={name}
            subtitle={`${currency} · ${timeZone.replaceAll("_", " ")}`}
            onPress={whenSubscribed(() => navigation.navigate("FamilyEditor"))}
          />
          <ListRow
            chevron
            icon="subscription"
            title={t("paywall.title")}
            subtitle={t(
              `settings.${subscriptionStatus === "expired" && !planId ? "trialEnded" : subscriptionStatus}`,
              {
                day: format.moment(trialEndsAt),
                plan: planId && t(`paywall.plans.${planId}`),
              },
            )}
            onPress={openPaywall}
          />
          {isOwner(me) && <BackupRow />}
        </List>
      )}
    </>
  );
}
