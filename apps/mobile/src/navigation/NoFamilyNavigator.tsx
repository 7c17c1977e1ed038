import type { ReactElement } from "react";

import { NO_FAMILY_SCREENS } from "../features/family/screens.ts";
import { StackOf } from "./stack.tsx";

export function NoFamilyNavigator(): ReactElement {
  return <StackOf screens={NO_FAMILY_SCREENS} />;
}
