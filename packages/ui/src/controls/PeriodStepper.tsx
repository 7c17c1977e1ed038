import type { ReactElement } from "react";

import { Text, View } from "../base/elements";
import { type Action, IconAction } from "./IconButtons.tsx";

type Step = Action & { disabled?: boolean };

export interface PeriodStepperProps {
  title: string;
  previous: Step;
  next: Step;
}

export function PeriodStepper({ title, previous, next }: PeriodStepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconAction icon="back" {...previous} />
      <Text variant="figure" aria-live="polite" center className="flex-1">
        {title}
      </Text>
      <IconAction icon="next" {...next} />
    </View>
  );
}
