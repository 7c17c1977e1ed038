import type { Fetching } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { EmptyState } from "@pocket/ui";
import type { ReactElement } from "react";

import { FetchState } from "./FetchState.tsx";
import { Screen } from "./Screen.tsx";

/** The screen of a record that is being fetched, or was deleted while it was open. */
export function Gone({ fetching }: { fetching?: Fetching }): ReactElement {
  const t = useText();
  return (
    <Screen>
      {fetching && fetching.refusal?.code !== "not_found" ? (
        <FetchState {...fetching} />
      ) : (
        <EmptyState icon="help" title={t("shell.goneTitle")} message={t("shell.gone")} />
      )}
    </Screen>
  );
}
