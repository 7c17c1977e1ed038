import { useText } from "@pocket/i18n";
import { colors } from "@pocket/theme";
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { Platform } from "react-native";

import type { Screens } from "../routes/index.ts";

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary },
};

// The browser's back button walks the stack. Paths belong to the API, and a reload starts at the first screen.
const BROWSER_HISTORY: LinkingOptions<ParamListBase> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: ({ routes }) => (routes.length > 1 ? `/?page=${routes.length}` : "/"),
};

/** The first screen is the one that opens, with `goesOnTo` over it if that is given. */
export function StackOf<Params>({
  screens,
  goesOnTo,
}: {
  screens: Screens<Params>;
  goesOnTo?: string;
}): ReactElement {
  const t = useText();
  const navigation = useNavigationContainerRef<ParamListBase>();
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => goesOnTo && navigation.navigate(goesOnTo)}
      theme={THEME}
      linking={BROWSER_HISTORY}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
