import type { AllowanceRoutes } from "../../routes/allowance.ts";
import type { Screens } from "../../routes/index.ts";
import { AllowanceScreen } from "./editor/AllowanceScreen.tsx";
import { RegularScreen } from "./regulars/RegularScreen.tsx";

export const ALLOWANCE_SCREENS: Screens<AllowanceRoutes> = {
  Allowance: AllowanceScreen,
  Regular: RegularScreen,
};
