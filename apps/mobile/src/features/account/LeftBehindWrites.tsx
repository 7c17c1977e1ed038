import { useAccount, useClientState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Notice, View } from "@pocket/ui";
import type { ReactElement } from "react";

import { ConfirmButton } from "../../frame/ConfirmButton.tsx";

/** The unsent changes of those whom the server has signed out, as after a restore or a new PIN. */
export function LeftBehindWrites(): ReactElement[] {
  const t = useText();
  const account = useAccount();
  return useClientState((state) => state.leftBehind).map(
    ({ memberId, count, displayName: name = t("account.someone") }) => (
      <View key={memberId} testID="left-behind">
        <Notice
          tone="warning"
          icon="pending"
          title={t("account.leftBehind", { name, count })}
          message={t("account.leftBehindHint")}
        />
        <ConfirmButton
          label={t("account.discardLeftBehind", { count })}
          message={t("settings.unsentLost", { count })}
          onConfirm={() => account.discardLeftBehind(memberId)}
        />
      </View>
    ),
  );
}
