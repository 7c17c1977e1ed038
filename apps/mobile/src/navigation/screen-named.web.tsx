import { loadDrawings, loadedLater, LoadingState } from "@pocket/ui";
import type { ComponentType } from "react";

import type { OtherRoutes } from "./other-screens.ts";

const { load, part } = loadedLater(() => import("./other-screens.ts"));
const screens: Record<string, ComponentType> = {};

export function screenNamed(name: string): ComponentType {
  return (screens[name] ??= part(
    ({ OTHER_SCREENS }) => OTHER_SCREENS[name as keyof OtherRoutes] as ComponentType,
    <LoadingState />,
  ));
}

/** Fetches them once the first screen is drawn, so that no tap waits and all of them open offline. */
export function loadScreens(): void {
  // A screen that is opened tries again, and shows the failure.
  requestAnimationFrame(() => setTimeout(() => void Promise.allSettled([load(), loadDrawings()])));
}
