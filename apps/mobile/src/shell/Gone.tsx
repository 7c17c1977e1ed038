import { useText } from "@pocket/i18n";
import { EmptyState } from "@pocket/ui";
import type { ReactElement } from "react";

import { Screen } from "./Screen.tsx";

/** The screen of a record that was deleted while it was open. */
export function Gone(): ReactElement {
  const t = useText();
  return (
    <Screen>
      <EmptyState icon="help" title={t("shell.goneTitle")} message={t("shell.gone")} />
    </Screen>
  );
}
