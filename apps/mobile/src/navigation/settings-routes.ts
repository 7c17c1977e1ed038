
import type { Screens } from "./stack.tsx";

export type SettingsRoutes = {
  ChildEditor: { id?: string };
  Member: { id: string };
};

export const SETTINGS_SCREENS: Screens<SettingsRoutes> = {};
