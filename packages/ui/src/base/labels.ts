import { createContext, useContext } from "react";

/** The few words that components say by themselves. All other text comes in props. */
export interface BuiltInLabels {
  back: string;
  close: string;
  cancel: string;
  done: string;
  retry: string;
  loading: string;
  pending: string;
  showPassword: string;
  hidePassword: string;
}

export const LabelsContext = createContext<BuiltInLabels | null>(null);

export function useLabels(): BuiltInLabels {
  const labels = useContext(LabelsContext);
  if (!labels) throw new Error("Components of @pocket/ui need a UiProvider above them.");
  return labels;
}
