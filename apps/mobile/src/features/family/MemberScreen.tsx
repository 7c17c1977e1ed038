import { useAccount, useAllowance, useRecord, useSession } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { isChild } from "@pocket/rules";
import { List, ListRow, Notice, View } from "@pocket/ui";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";
import { Gone } from "../../frame/Gone.tsx";
import { ReasonSheet } from "../../frame/ReasonSheet.tsx";
import { useReport } from "../../frame/refusals.tsx";
import { Screen } from "../../frame/Screen.tsx";
import type { ScreenProps } from "../../routes/index.ts";
import { useWhenSubscribed } from "../subscription/index.ts";
import { CodeCard } from "./CodeCard.tsx";
import { useLiveCode } from "./use-live-code.ts";

export function MemberScreen({ route }: ScreenProps<"Member">): ReactElement {
  const { id } = route.params;
  const t = useText();
  const format = useFormat();
  const report = useReport();
  const account = useAccount();
  const session = useSession();
  const navigation = useNavigation();
  const whenSubscribed = useWhenSubscribed();
  const child = useRecord("members", id);
  const invitation = useLiveCode(id);
  const hasAllowance = useAllowance(id) !== undefined;
  const [isDeclining, setDeclining] = useState(false);
  if (!child || !isChild(child)) return <Gone />;
  const name = child.displayName;
  const withNewCode = (): { id: string; joinCode: string } => ({ id, joinCode: account.newJoinCode() });
  return (
    <Screen
      title={name}
      actions={[
        {
          icon: "edit",
          label: t("common.edit"),
          onPress: whenSubscribed(() => navigation.navigate("ChildEditor", { id })),
        },
      ]}
    >
      {child.deletionAskedAt && (
        <Notice
          tone="warning"
          message={t("settings.asksForDeletion", { name })}
          action={{
            label: t("settings.declineDeletion"),
            onPress: () => setDeclining(true),
          }}
        />
      )}
      {isDeclining && (
        <ReasonSheet
          title={t("settings.asksForDeletion", { name })}
          confirmLabel={t("settings.declineDeletion")}
          onConfirm={(reason) => session.submit("dropDeletionRequest", { id, reason })}
          onClose={() => setDeclining(false)}
        />
      )}
      {invitation && (
        <CodeCard
          code={invitation.code}
          title={t("account.code")}
          hint={t("account.codeHint", { name, moment: format.moment(invitation.expiresAt) })}
        />
      )}
      <List>
        {!hasAllowance && (
          <ListRow
            chevron
            icon="payday"
            tone="positive"
            title={t("account.setAllowance")}
            onPress={whenSubscribed(() => navigation.navigate("Allowance", { childId: id }))}
          />
        )}
        <ListRow
          icon="retry"
          title={t("account.newCode")}
          subtitle={t("account.newCodeHint")}
          onPress={() => report(session.submit("renewJoinCode", withNewCode()))}
        />
      </List>
      <View>
        {child.hasPin && (
          <>
            <ConfirmButton
              label={t("account.resetPin")}
              message={t("account.resetPinBody", { name })}
              onConfirm={() => report(session.submit("resetPin", withNewCode()))}
            />
            <ConfirmButton
              label={t("settings.signOutDevices")}
              message={t("settings.signOutChildBody", { name })}
              onConfirm={() => report(session.submit("signOutDevices", { id }), t("settings.signedOut"))}
            />
          </>
        )}
        <ConfirmButton
          label={t("settings.deleteChild")}
          message={t("settings.deleteChildBody", { name })}
          onConfirm={async () =>
            (await report(session.submit("deleteChild", { id }))) &&
            navigation.dispatch(StackActions.popToTop())
          }
        />
      </View>
    </Screen>
  );
}
