import { useText } from "@pocket/i18n";
import { ErrorState, Page } from "@pocket/ui";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { Screen } from "./Screen.tsx";

function Apology({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useText();
  return <ErrorState title={t("shell.fault")} message={t("shell.faultBody")} onRetry={resetErrorBoundary} />;
}

/** Stands in for one screen that failed to render. Back and the tabs go on working. */
export function ScreenFault(fault: FallbackProps): ReactElement {
  return (
    <Screen>
      <Apology {...fault} />
    </Screen>
  );
}

/** Stands in for the whole app, when what failed lies outside every screen. */
export function Fault(fault: FallbackProps): ReactElement {
  return (
    <Page>
      <Apology {...fault} />
    </Page>
  );
}
