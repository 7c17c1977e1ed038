import type { ReactElement } from "react";

import { CreateFamilyScreen } from "../screens/create-family/CreateFamilyScreen.tsx";
import { JoinFamilyScreen } from "../screens/create-family/JoinFamilyScreen.tsx";
import type { NoFamilyRoutes } from "./routes.ts";
import { StackOf } from "./stack.tsx";

export function NoFamilyNavigator(): ReactElement {
  return (
    <StackOf<NoFamilyRoutes> screens={{ CreateFamily: CreateFamilyScreen, JoinFamily: JoinFamilyScreen }} />
  );
}
