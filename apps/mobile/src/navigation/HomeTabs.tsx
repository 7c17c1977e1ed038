import { useIsParent, useUndecided } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { tabIcon, useTabBarOptions } from "@pocket/ui";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { OverviewScreen } from "../features/home/index.ts";
import type { TabRoutes } from "../routes/index.ts";
import { screenNamed } from "./screen-named";
import { ScreenGuard } from "./ScreenGuard.tsx";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactElement {
  const t = useText();
  const { count } = useUndecided();
  const tabBarBadge = useIsParent() && count > 0 ? count : undefined;
  return (
    <Tabs.Navigator
      screenOptions={useTabBarOptions()}
      screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
    >
      <Tabs.Screen
        name="Overview"
        component={OverviewScreen}
        options={{ title: t("common.tabs.overview"), tabBarIcon: tabIcon("home"), tabBarBadge }}
      />
      <Tabs.Screen
        name="Calendar"
        component={screenNamed("Calendar")}
        options={{ title: t("common.tabs.calendar"), tabBarIcon: tabIcon("calendar") }}
      />
      <Tabs.Screen
        name="Goals"
        component={screenNamed("Goals")}
        options={{ title: t("common.tabs.goals"), tabBarIcon: tabIcon("goal") }}
      />
      <Tabs.Screen
        name="Settings"
        component={screenNamed("Settings")}
        options={{ title: t("common.tabs.settings"), tabBarIcon: tabIcon("settings") }}
      />
    </Tabs.Navigator>
  );
}
