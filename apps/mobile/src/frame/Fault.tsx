import { useText } from "@pocket/i18n";
import { ErrorState, Page } from "@pocket/ui";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

/** Stands in for screens that failed to render. */
export function Fault({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useText();
  return (
    <Page>
      <ErrorState title={t("shell.fault")} message={t("shell.faultBody")} onRetry={resetErrorBoundary} />
    </Page>
  );
}
