import { useClient, useIsPending, useOwnFamily } from "@pocket/client";
import { canShare, copyText, shareText } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { groupedCode } from "@pocket/rules";
import { Button, Card, showToast, PendingTag, Text } from "@pocket/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

/** A join code or an invitation, to read out, copy or share. */
export function CodeCard({ code, title, hint }: { code: string; title: string; hint: string }): ReactElement {
  const t = useText();
  const { serverUrl } = useClient();
  // A code works only once the server has it.
  const isPending = useIsPending("families", useOwnFamily().id);
  const shown = groupedCode(code);
  const address = `${t("account.server")}: ${serverUrl}`;
  return (
    <Card>
      <Text variant="overline" tone="muted" center>
        {title}
      </Text>
      <Text variant="balance" center selectable testID="join-code">
        {shown}
      </Text>
      {isPending && (
        <View className="self-center">
          <PendingTag />
        </View>
      )}
      <Text tone="muted" center>
        {hint}
      </Text>
      <Text variant="caption" tone="muted" center selectable>
        {address}
      </Text>
      <Button
        icon="copy"
        label={t("account.copy")}
        onPress={() => copyText(shown).then(() => showToast({ message: t("account.copied") }))}
      />
      {canShare && (
        <Button
          variant="outline"
          icon="share"
          label={t("account.share")}
          onPress={() => shareText(`${title}: ${shown}\n${address}`)}
        />
      )}
    </Card>
  );
}
