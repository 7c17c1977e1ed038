import type { ReactElement } from "react";

import { Text, View } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";

export interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-group bg-line/60 p-0.5">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            checked={chosen}
            onPress={() => onChange(option.value)}
            className={`max-w-full grow justify-center rounded-group border px-1 py-1 ${chosen ? "border-line bg-field" : "border-transparent"}`}
          >
            <Text variant="label" tone={chosen ? "primary" : "muted"} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
