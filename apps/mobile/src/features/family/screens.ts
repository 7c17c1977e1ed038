import type { FamilyRoutes, NoFamilyRoutes } from "../../routes/family.ts";
import type { Screens } from "../../routes/index.ts";
import { ChildEditorScreen } from "./ChildEditorScreen.tsx";
import { CoparentScreen } from "./CoparentScreen.tsx";
import { CreateFamilyScreen } from "./founding/CreateFamilyScreen.tsx";
import { MemberScreen } from "./MemberScreen.tsx";
import { FamilyEditorScreen } from "./settings/FamilyEditorScreen.tsx";

export { SettingsScreen } from "./settings/SettingsScreen.tsx";

export const FAMILY_SCREENS: Screens<FamilyRoutes> = {
  ChildEditor: ChildEditorScreen,
  Member: MemberScreen,
  Coparent: CoparentScreen,
  FamilyEditor: FamilyEditorScreen,
};

export const NO_FAMILY_SCREENS: Screens<NoFamilyRoutes> = {
  CreateFamily: CreateFamilyScreen,
};
