import { useIsParent } from "@pocket/client";
import type { ReactElement } from "react";

import { ChildOverview } from "./ChildOverview.tsx";
import { ParentOverview } from "./ParentOverview.tsx";

export function OverviewScreen(): ReactElement {
  return useIsParent() ? <ParentOverview /> : <ChildOverview />;
}
