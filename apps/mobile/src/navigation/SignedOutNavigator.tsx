import { LoadingState } from "@pocket/ui";
import type { ReactElement } from "react";

import { type Screens, StackOf } from "./stack.tsx";

export type SignedOutRoutes = { Welcome: undefined };

const SCREENS: Screens<SignedOutRoutes> = { Welcome: LoadingState };

export function SignedOutNavigator(): ReactElement {
  return <StackOf screens={SCREENS} />;
}
