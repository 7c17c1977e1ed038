import type { ReactElement } from "react";

import { PaywallProvider } from "../screens/paywall/paywall.tsx";
import { QueueScreen } from "../screens/queue/QueueScreen.tsx";
import { Announcements } from "../shell/Announcements.tsx";
import { APPROVAL_SCREENS } from "./approval-routes.ts";
import { HomeTabs } from "./HomeTabs.tsx";
import { LEDGER_SCREENS } from "./ledger-routes.ts";
import { PLANNING_SCREENS } from "./planning-routes.ts";
import type { FamilyRoutes } from "./routes.ts";
import { SAVING_SCREENS } from "./saving-routes.ts";
import { SETTINGS_SCREENS } from "./settings-routes.ts";
import { type Screens, StackOf } from "./stack.tsx";

const SCREENS: Screens<FamilyRoutes> = {
  Home: HomeTabs,
  Queue: QueueScreen,
  ...LEDGER_SCREENS,
  ...SAVING_SCREENS,
  ...PLANNING_SCREENS,
  ...APPROVAL_SCREENS,
  ...SETTINGS_SCREENS,
};

export function FamilyNavigator(): ReactElement {
  return (
    <PaywallProvider>
      <StackOf screens={SCREENS} />
      <Announcements />
    </PaywallProvider>
  );
}
