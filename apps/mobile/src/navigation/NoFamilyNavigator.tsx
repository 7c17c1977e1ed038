import { LoadingState } from "@pocket/ui";
import type { ReactElement } from "react";

import { type Screens, StackOf } from "./stack.tsx";

export type NoFamilyRoutes = { CreateFamily: undefined };

const SCREENS: Screens<NoFamilyRoutes> = { CreateFamily: LoadingState };

export function NoFamilyNavigator(): ReactElement {
  return <StackOf screens={SCREENS} />;
}
