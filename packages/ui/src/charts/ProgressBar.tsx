import { tones } from "@pocket/theme";
import type { ReactElement } from "react";

import { View } from "../base/elements";

export interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  // Rounding down keeps 100% for a target that is really reached.
  const percent = max > 0 ? Math.min(100, Math.max(0, Math.floor((value * 100) / max))) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, minWidth: value > 0 ? 6 : 0, backgroundColor: tones.positive.mark }}
      />
    </View>
  );
}
