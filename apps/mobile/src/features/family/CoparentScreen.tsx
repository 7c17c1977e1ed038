import { useAccount, useMe, useMembers, useSession } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isOwner } from "@pocket/rules";
import { Button, List, ListRow, Text } from "@pocket/ui";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { personOf } from "../../frame/people.ts";
import { useReport } from "../../frame/refusals.tsx";
import { Screen } from "../../frame/Screen.tsx";
import { CodeCard } from "./CodeCard.tsx";
import { useLiveCode } from "./use-live-code.ts";

export function CoparentScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const account = useAccount();
  const session = useSession();
  const coparent = useMembers().find(({ role }) => role === "coparent");
  const canRemove = isOwner(useMe());
  const invitation = useLiveCode();
  return (
    <Screen title={t("settings.coparent")}>
      <Text tone="muted">{t("settings.coparentRights")}</Text>
      {coparent ? (
        <>
          <List>
            <ListRow avatar={personOf(coparent)} title={coparent.displayName} />
          </List>
          {canRemove && (
            <ConfirmButton
              label={t("settings.removeCoparent")}
              message={t("settings.removeCoparentBody")}
              onConfirm={() => report(session.submit("removeCoparent", { id: coparent.id }))}
            />
          )}
        </>
      ) : (
        <>
          {invitation && (
            <CodeCard
              code={invitation.code}
              title={t("account.invitation")}
              hint={t("account.invitationHint", { moment: format.moment(invitation.expiresAt) })}
            />
          )}
          <Button
            variant={invitation ? "outline" : "primary"}
            label={t(invitation ? "account.newCode" : "account.makeInvitation")}
            onPress={() => report(session.submit("inviteCoparent", { joinCode: account.newJoinCode() }))}
          />
          {invitation && (
            <Button
              variant="quietDanger"
              label={t("settings.withdrawInvitation")}
              onPress={() => report(session.submit("withdrawInvitation", {}))}
            />
          )}
        </>
      )}
    </Screen>
  );
}
