import { useClient } from "@pocket/client";
import type { ReactElement, ReactNode } from "react";
// eslint-disable-next-line no-restricted-imports -- it hears touches
import { Platform, View } from "react-native";

import { useJoinLinks } from "./joining/use-join-links.ts";

/** Lies around all screens and sheets. It hears the links by which people join, and the touches that put off the lock. */
export function SharedDevice({ children }: { children: ReactNode }): ReactElement {
  const { idleWatch } = useClient();
  useJoinLinks();
  const touch = (): void => idleWatch.touch();
  const mouseAndKeys = Platform.OS === "web" && {
    onPointerDown: touch,
    onWheel: touch,
    onKeyDownCapture: touch,
  };
  return (
    <View className="flex-1" onTouchStart={touch} {...mouseAndKeys}>
      {children}
    </View>
  );
}
