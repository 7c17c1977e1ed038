import { View } from "@pocket/ui";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

/** Holds a screen. While covered, it is neither drawn nor reached by the keyboard, but keeps its layout for the return. */
export function Layer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <View aria-hidden={isCovered} className={isCovered ? "layer covered" : "layer"}>
      {children}
    </View>
  );
}
