import type { ReactElement } from "react";

import { CreateFamilyScreen } from "../features/family/founding/CreateFamilyScreen.tsx";
import { JoinFamilyScreen } from "../features/family/founding/JoinFamilyScreen.tsx";
import type { NoFamilyRoutes } from "../routes/index.ts";
import { StackOf } from "./stack.tsx";

export function NoFamilyNavigator(): ReactElement {
  return (
    <StackOf<NoFamilyRoutes> screens={{ CreateFamily: CreateFamilyScreen, JoinFamily: JoinFamilyScreen }} />
  );
}
