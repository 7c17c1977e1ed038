import type { Fetching } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { LoadingState, Notice } from "@pocket/ui";
import type { ReactElement } from "react";

import { useExplain } from "./refusals.tsx";

/** Stands where history that the device does not hold is being fetched, or could not be. */
export function FetchState({ isLoading, refusal, retry }: Fetching): ReactElement | null {
  const t = useText();
  const explain = useExplain();
  if (!refusal) return isLoading ? <LoadingState /> : null;
  if (refusal.code === "offline")
    return <Notice icon="offline" message={t("shell.historyNeedsConnection")} />;
  return (
    <Notice tone="warning" message={explain(refusal)} action={{ label: t("common.retry"), onPress: retry }} />
  );
}
