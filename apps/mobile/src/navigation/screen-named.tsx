import type { ComponentType } from "react";

import { OTHER_SCREENS, type OtherRoutes } from "./other-screens.ts";

export function screenNamed(name: string): ComponentType {
  return OTHER_SCREENS[name as keyof OtherRoutes] as ComponentType;
}

/** A phone has them in its one bundle. */
export function loadScreens(): void {}
