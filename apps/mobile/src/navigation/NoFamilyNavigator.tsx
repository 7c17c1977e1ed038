import type { ReactElement } from "react";

import { NO_FAMILY_SCREENS } from "../features/family/screens.ts";
import { NO_FAMILY_ADDRESSES } from "../routes/family.ts";
import { StackOf } from "./stack.tsx";

export function NoFamilyNavigator(): ReactElement {
  return <StackOf screens={NO_FAMILY_SCREENS} addresses={NO_FAMILY_ADDRESSES} />;
}
