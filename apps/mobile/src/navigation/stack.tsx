import { useText } from "@pocket/i18n";
import { colors } from "@pocket/theme";
import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ComponentType, type ReactElement, useState } from "react";

import type { Address } from "../routes/address.ts";
import { linkingFor } from "./linking.ts";
import { useOverlayHistory, withOverlayEntry } from "./overlay-history.ts";
import { loadScreens, screenNamed } from "./screen-named";
import { ScreenGuard } from "./ScreenGuard.tsx";
import { Stack } from "./stack-navigator";

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary },
};

/** Without an address, the first screen is the one that opens, with `goesOnTo` over it if that is given. */
export function StackOf({
  home,
  addresses,
  goesOnTo,
}: {
  /** The tabs, which lie under the screens that have addresses here. */
  home?: ComponentType;
  addresses: Record<string, Address<never>>;
  goesOnTo?: string;
}): ReactElement {
  const t = useText();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [linking] = useState(() => linkingFor(home ? "Home" : (Object.keys(addresses)[0] ?? ""), addresses));
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => {
        loadScreens();
        if (goesOnTo) navigation.navigate(goesOnTo);
      }}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator
        UNSTABLE_router={withOverlayEntry}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenGuard who={addresses[route.name]?.who}>{children}</ScreenGuard>
        )}
      >
        {home && <Stack.Screen name="Home" component={home} />}
        {Object.keys(addresses).map((name) => (
          <Stack.Screen key={name} name={name} component={screenNamed(name)} />
        ))}
      </Stack.Navigator>
      <OverlayHistory navigation={navigation} />
    </NavigationContainer>
  );
}

/** A component of its own, so that opening a sheet does not render the navigator for it. */
function OverlayHistory({ navigation }: { navigation: Parameters<typeof useOverlayHistory>[0] }): null {
  useOverlayHistory(navigation);
  return null;
}
