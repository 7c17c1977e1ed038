import type { HomeRoutes } from "../../routes/home.ts";
import type { Screens } from "../../routes/index.ts";
import { ApprovalsScreen } from "./approvals/ApprovalsScreen.tsx";
import { ChildScreen } from "./child/ChildScreen.tsx";

export const HOME_SCREENS: Screens<HomeRoutes> = {
  Child: ChildScreen,
  Approvals: ApprovalsScreen,
};
