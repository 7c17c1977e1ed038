import { useIsParent, useUndecided } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { tabIcon, useTabBarOptions } from "@pocket/ui";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CalendarScreen } from "../features/chores/screens.ts";
import { GoalsScreen } from "../features/goals/screens.ts";
import { OverviewScreen } from "../features/home/screens.ts";
import { SettingsScreen } from "../features/family/screens.ts";
import type { TabRoutes } from "../routes/index.ts";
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
        component={CalendarScreen}
        options={{ title: t("common.tabs.calendar"), tabBarIcon: tabIcon("calendar") }}
      />
      <Tabs.Screen
        name="Goals"
        component={GoalsScreen}
        options={{ title: t("common.tabs.goals"), tabBarIcon: tabIcon("goal") }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t("common.tabs.settings"), tabBarIcon: tabIcon("settings") }}
      />
    </Tabs.Navigator>
  );
}
