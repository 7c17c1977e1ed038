import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CelebrationHost } from "../feedback/Celebration.tsx";
import { ToastHost } from "../feedback/Toast.tsx";
import { type BuiltInLabels, LabelsContext } from "./labels.ts";

export function UiProvider({
  labels,
  children,
}: {
  labels: BuiltInLabels;
  children: ReactNode;
}): ReactElement {
  return (
    <LabelsContext value={labels}>
      <SafeAreaProvider>
        {children}
        <CelebrationHost />
        <ToastHost />
      </SafeAreaProvider>
    </LabelsContext>
  );
}
