import { useSession, useUndecided } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button } from "@pocket/ui";
import { type ReactElement, useState } from "react";

import { useReport } from "../../../frame/refusals.tsx";

/** Fetches the next of the chores that have waited too long for the device to hold them. */
export function OlderChores(): ReactElement | null {
  const t = useText();
  const report = useReport();
  const { history } = useSession();
  const { olderCount } = useUndecided();
  const [isBusy, setBusy] = useState(false);
  if (olderCount === 0) return null;
  const fetchMore = (): void => {
    setBusy(true);
    void report(history.fetchOlderUndecided()).finally(() => setBusy(false));
  };
  return (
    <Button
      variant="outline"
      icon="history"
      label={t("approvals.older", { count: olderCount })}
      busy={isBusy}
      onPress={fetchMore}
    />
  );
}
