import { useMe } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { type Clearance, isCleared } from "@pocket/rules";
import { EmptyState } from "@pocket/ui";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { ScreenFault } from "../frame/Fault.tsx";
import { Screen } from "../frame/Screen.tsx";
import { Layer } from "./Layer";

/** Keeps a screen's failure to itself, and its address from those whom it is not for. */
export function ScreenGuard({ who, children }: { who?: Clearance; children: ReactNode }): ReactElement {
  return (
    <Layer>
      <ErrorBoundary FallbackComponent={ScreenFault}>
        {who ? <OnlyFor who={who}>{children}</OnlyFor> : children}
      </ErrorBoundary>
    </Layer>
  );
}

function OnlyFor({ who, children }: { who: Clearance; children: ReactNode }): ReactNode {
  const t = useText();
  if (isCleared(useMe(), who)) return children;
  return (
    <Screen>
      <EmptyState
        icon="key"
        title={t("shell.notForYou")}
        message={t(
          who === "child"
            ? "errors.children_only"
            : who === "owner"
              ? "errors.owner_only"
              : "errors.parents_only",
        )}
      />
    </Screen>
  );
}
