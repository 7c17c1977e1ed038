import type { AllowanceRoutes } from "../../routes/allowance.ts";
import type { Screens } from "../../routes/index.ts";
import { AllowanceScreen } from "./AllowanceScreen.tsx";

export const ALLOWANCE_SCREENS: Screens<AllowanceRoutes> = {
  Allowance: AllowanceScreen,
};
