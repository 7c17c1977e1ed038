import { getStateFromPath, type LinkingOptions, type ParamListBase } from "@react-navigation/native";
import { Platform } from "react-native";

import type { Address } from "../routes/address.ts";
import type { TabRoutes } from "../routes/index.ts";

// The API's paths share the root.
const UNDER = "app/";

const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Overview: "",
  Calendar: `${UNDER}calendar`,
  Goals: `${UNDER}goals`,
  Settings: `${UNDER}settings`,
};

/** A link that was opened before signing in waits here for the screens that know it. A phone keeps its own. */
let openedAt = Platform.OS === "web" ? location.pathname + location.search : undefined;

/** `first` lies under every screen that is opened by its address, so that there is a way back. */
export function linkingFor(
  first: string,
  addresses: Record<string, Address<never>>,
): LinkingOptions<ParamListBase> {
  const screens = Object.entries(addresses).map(([name, { path, json = [] }]) => {
    const each = (code: unknown): object => Object.fromEntries(json.map((param) => [param, code]));
    return [name, { path: UNDER + path, parse: each(JSON.parse), stringify: each(JSON.stringify) }];
  });
  const hasTabs = first === "Home";
  return {
    prefixes: ["pocketmoney://"],
    config: {
      initialRouteName: first,
      screens: { ...(hasTabs && { Home: { screens: TAB_PATHS } }), ...Object.fromEntries(screens) },
    },
    getStateFromPath(link, config) {
      const [path = ""] = link.split("#");
      const waiting = hasTabs && openedAt ? getStateFromPath(openedAt, config) : undefined;
      if (hasTabs) openedAt = undefined;
      return waiting ?? getStateFromPath(path, config);
    },
  };
}
