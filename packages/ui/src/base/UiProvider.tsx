import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "../feedback/Toast.tsx";
import { LabelsContext, type BuiltInLabels } from "./labels.ts";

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
        <ToastHost />
      </SafeAreaProvider>
    </LabelsContext>
  );
}
