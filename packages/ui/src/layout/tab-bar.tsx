import { colors, fonts } from "@pocket/theme";
import type { ReactElement } from "react";
import { type TextStyle, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "../base/element-props.ts";
import { Icon, View } from "../base/elements";

interface TabBarOptions {
  headerShown: false;
  tabBarActiveTintColor: string;
  tabBarInactiveTintColor: string;
  tabBarLabelPosition: "below-icon";
  tabBarStyle: ViewStyle;
  tabBarIconStyle: { width: number; height: number };
  tabBarLabelStyle: TextStyle;
  tabBarBadgeStyle: TextStyle;
}

/** The `screenOptions` of the bottom tab navigator. */
export function useTabBarOptions(): TabBarOptions {
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: "below-icon",
    tabBarStyle: {
      height: 66 + bottom,
      paddingTop: 3,
      backgroundColor: colors.surface,
      borderColor: colors.line,
      elevation: 0,
    },
    tabBarIconStyle: { width: 56, height: 30 },
    tabBarLabelStyle: {
      fontFamily: fonts.bold,
      fontWeight: "normal",
      fontSize: 12,
      lineHeight: 17,
      marginHorizontal: -5,
      maxWidth: "120%",
      letterSpacing: -0.2,
    },
    tabBarBadgeStyle: {
      fontFamily: fonts.bold,
      fontSize: 12,
      backgroundColor: colors.primary,
      color: colors.white,
    },
  };
}

/** Makes a tab's `tabBarIcon`. */
export function tabIcon(name: IconName): (tab: { focused: boolean }) => ReactElement {
  return ({ focused }) => (
    <View
      className={`h-[30px] w-14 items-center justify-center rounded-full ${focused ? "bg-primary-tint" : ""}`}
    >
      <Icon name={name} color={focused ? colors.primary : colors.muted} />
    </View>
  );
}
