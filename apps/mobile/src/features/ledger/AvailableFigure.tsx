import { useBalance, useIsPending } from "@pocket/client";
import { useFormat, useText } from "@pocket/i18n";
import { PendingTag, Text, View } from "@pocket/ui";
import type { ReactElement } from "react";

export function AvailableFigure({
  childId,
  withSaved,
}: {
  childId: string;
  withSaved?: boolean;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const { availableMinor, savedMinor } = useBalance(childId);
  return (
    <View className="gap-0.5">
      <Text variant="overline" tone="muted">
        {t("overview.available")}
      </Text>
      <Text variant="balance" testID="balance" tone={availableMinor < 0 ? "danger" : "ink"}>
        {format.money(availableMinor)}
      </Text>
      {availableMinor < 0 && (
        <Text variant="caption" tone="muted">
          {t("overview.owed")}
        </Text>
      )}
      {withSaved && (
        <Text variant="label" tone="muted">
          {t("overview.savedToo", { amount: format.money(savedMinor) })}
        </Text>
      )}
      {useIsPending("balances", childId) && <PendingTag />}
    </View>
  );
}
