import type { ReactElement } from "react";

import { StackOf } from "./stack.tsx";
import { CreateFamilyScreen } from "../screens/create-family/CreateFamilyScreen.tsx";

export function NoFamilyNavigator(): ReactElement {
  return <StackOf<{ CreateFamily: undefined }> screens={{ CreateFamily: CreateFamilyScreen }} />;
}
