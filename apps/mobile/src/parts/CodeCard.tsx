import { canShare, copyText, shareText } from "@pocket/device";
import { useText } from "@pocket/i18n";
import { groupedCode } from "@pocket/rules";
import { Button, Card, showToast, Text } from "@pocket/ui";
import type { ReactElement } from "react";

/** A join code or an invitation, to read out, copy or share. */
export function CodeCard({ code, title, hint }: { code: string; title: string; hint: string }): ReactElement {
  const t = useText();
  const shown = groupedCode(code);
  return (
    <Card>
      <Text variant="overline" tone="muted" center>
        {title}
      </Text>
      <Text variant="balance" center selectable testID="join-code">
        {shown}
      </Text>
      <Text tone="muted" center>
        {hint}
      </Text>
      <Button
        icon="copy"
        label={t("account.copy")}
        onPress={() => copyText(shown).then(() => showToast({ message: t("account.copied") }))}
      />
      {canShare && (
        <Button variant="outline" icon="share" label={t("account.share")} onPress={() => shareText(shown)} />
      )}
    </Card>
  );
}
