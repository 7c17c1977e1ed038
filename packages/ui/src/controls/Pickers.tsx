import { colors, type MemberColorName, memberPalette, type Tone } from "@pocket/theme";
import type { ReactElement } from "react";

import { IconBubble } from "../base/Bubbles.tsx";
import type { IconName } from "../base/element-props.ts";
import { Icon, Text, View } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";
import { FieldFrame, type FieldText } from "../fields/FieldFrame.tsx";

export interface BubblePickerProps<Value> extends FieldText {
  options: readonly { value: Value; label: string; icon: IconName; tone?: Tone }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function BubblePicker<Value extends string>({
  options,
  value,
  onChange,
  ...text
}: BubblePickerProps<Value>): ReactElement {
  return (
    <FieldFrame {...text}>
      <View role="radiogroup" aria-label={text.label} className="flex-row flex-wrap">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              checked={chosen}
              onPress={() => onChange(option.value)}
              className={`w-1/3 items-center gap-1 rounded-card border-[1.5px] px-1 py-2 ${chosen ? "border-primary bg-field" : "border-transparent"}`}
            >
              <IconBubble icon={option.icon} tone={option.tone} size={52} filled={chosen} />
              <Text variant="label" tone={chosen ? "ink" : "muted"} center>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

export interface ColorPickerProps extends FieldText {
  /** As `#rrggbb`. */
  value: string;
  onChange: (color: string) => void;
  nameOf: (color: MemberColorName) => string;
}

export function ColorPicker({ value, onChange, nameOf, ...text }: ColorPickerProps): ReactElement {
  return (
    <FieldFrame {...text}>
      <View role="radiogroup" aria-label={text.label} className="flex-row flex-wrap gap-y-2">
        {Object.entries(memberPalette).map(([name, color]) => {
          const chosen = color === value.toLowerCase();
          return (
            <Touchable
              key={name}
              role="radio"
              label={nameOf(name as MemberColorName)}
              checked={chosen}
              onPress={() => onChange(color)}
              className="w-[16.66%] items-center rounded-full"
            >
              <View
                className="rounded-full border-2 p-0.5"
                style={{ borderColor: chosen ? color : "transparent" }}
              >
                <View
                  className="h-9 w-9 items-center justify-center rounded-full"
                  style={{ backgroundColor: color }}
                >
                  {chosen && <Icon name="check" color={colors.white} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
