import { useAccount, useCommand, useOwnFamily, useRecord } from "@pocket/client";
import { canShare, copyText, shareText } from "@pocket/device";
import { useFormat, useText } from "@pocket/i18n";
import { codeFor } from "@pocket/rules";
import { Button, Card, List, ListRow, showToast, Text } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routes.ts";
import { ConfirmButton } from "../../parts/ConfirmButton.tsx";
import { Gone } from "../../shell/Gone.tsx";
import { Screen } from "../../shell/Screen.tsx";
import { useReport } from "../../shell/refusals.tsx";

export function MemberScreen({ route }: ScreenProps<"Member">): ReactElement {
  const { id } = route.params;
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const account = useAccount();
  const navigation = useNavigation();
  const renewJoinCode = useCommand("renewJoinCode");
  const resetPin = useCommand("resetPin");
  const deleteChild = useCommand("deleteChild");
  const child = useRecord("members", id);
  const invitation = codeFor(useOwnFamily(), id);
  if (!child) return <Gone />;
  const withNewCode = (): { id: string; joinCode: string } => ({ id, joinCode: account.newJoinCode() });
  return (
    <Screen
      title={child.displayName}
      actions={[
        { icon: "edit", label: t("common.edit"), onPress: () => navigation.navigate("ChildEditor", { id }) },
      ]}
    >
      {invitation && (
        <Card>
          <Text variant="overline" tone="muted" center>
            {t("account.code")}
          </Text>
          <Text variant="balance" center selectable testID="join-code">
            {invitation.code.replace(/^.{4}/, "$&-")}
          </Text>
          <Text tone="muted" center>
            {t("account.codeHint", { moment: format.moment(invitation.expiresAt) })}
          </Text>
          <Button
            icon="copy"
            label={t("account.copy")}
            onPress={() => copyText(invitation.code).then(() => showToast({ message: t("account.copied") }))}
          />
          {canShare && (
            <Button
              variant="outline"
              icon="share"
              label={t("account.share")}
              onPress={() => shareText(invitation.code)}
            />
          )}
        </Card>
      )}
      <List>
        <ListRow
          icon="retry"
          title={t("account.newCode")}
          onPress={() => report(renewJoinCode(withNewCode()))}
        />
        {child.hasPin && (
          <ListRow icon="key" title={t("account.resetPin")} onPress={() => report(resetPin(withNewCode()))} />
        )}
      </List>
      <ConfirmButton
        label={t("settings.deleteChild")}
        message={t("settings.deleteWarning")}
        onConfirm={async () => (await report(deleteChild({ id }))) && navigation.goBack()}
      />
    </Screen>
  );
}
