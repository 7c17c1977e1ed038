import type { NavigatorScreenParams } from "@react-navigation/native";
import type { Day } from "@pocket/rules";

import type { ApprovalRoutes } from "./approval-routes.ts";
import type { LedgerRoutes } from "./ledger-routes.ts";
import type { NoFamilyRoutes } from "./NoFamilyNavigator.tsx";
import type { PlanningRoutes } from "./planning-routes.ts";
import type { SavingRoutes } from "./saving-routes.ts";
import type { SettingsRoutes } from "./settings-routes.ts";
import type { SignedOutRoutes } from "./SignedOutNavigator.tsx";

export type TabRoutes = {
  Overview: undefined;
  Calendar: { date?: Day } | undefined;
  Goals: undefined;
  Settings: undefined;
};

export type FamilyRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Queue: undefined;
} & LedgerRoutes &
  SavingRoutes &
  PlanningRoutes &
  ApprovalRoutes &
  SettingsRoutes;

type Routes = FamilyRoutes & SignedOutRoutes & NoFamilyRoutes;

export interface ScreenProps<Name extends keyof (Routes & TabRoutes)> {
  route: { params: (Routes & TabRoutes)[Name] };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
