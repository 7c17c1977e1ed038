import type { ReactNode } from "react";

/** Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  label: string;
  text: string;
  value: string | null | undefined;
  min?: string;
  max?: string;
  onChange: (day: string) => void;
  testID?: string;
  className: string;
  children: ReactNode;
}
