import { browserLink, isOwnMachine, useClient, useIsPending, useOwnFamily } from "@pocket/client";
import { canShare, copyText, shareText } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { groupedCode } from "@pocket/rules";
import { Button, Card, Notice, PendingTag, QrCode, showToast, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

/** A join code or an invitation, to scan, read out, copy or share. */
export function CodeCard({ code, title, hint }: { code: string; title: string; hint: string }): ReactElement {
  const t = useText();
  const { serverUrl = "" } = useClient();
  // A code works only once the server has it.
  const isPending = useIsPending("families", useOwnFamily().id);
  const shown = groupedCode(code);
  const link = browserLink({ code, serverUrl });
  const copy = (text: string) => () => copyText(text).then(() => showToast({ message: t("account.copied") }));
  return (
    <Card>
      <Text variant="overline" tone="muted" center>
        {title}
      </Text>
      <QrCode text={link} label={t("account.qrCode")} />
      <Text variant="balance" center selectable testID="join-code">
        {shown}
      </Text>
      {isPending && (
        <View className="self-center">
          <PendingTag />
        </View>
      )}
      <Text variant="caption" tone="muted" center>
        {hint}
      </Text>
      <Text variant="caption" tone="muted" center selectable>
        {`${t("account.server")}: ${serverUrl}`}
      </Text>
      {isOwnMachine(serverUrl) && <Notice message={t("account.ownMachineOnly")} />}
      {canShare && (
        <Button
          icon="share"
          label={t("account.share")}
          onPress={() => shareText(`${title}: ${shown}\n${link}`)}
        />
      )}
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          variant="outline"
          size="small"
          icon="link"
          label={t("account.copyLink")}
          onPress={copy(link)}
        />
        <Button variant="outline" size="small" icon="copy" label={t("account.copy")} onPress={copy(shown)} />
      </View>
    </Card>
  );
}
