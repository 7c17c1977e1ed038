import { colors } from "@pocket/theme";
import type { ReactElement } from "react";

import { Avatar, type Person } from "../base/Bubbles.tsx";
import type { IconName } from "../base/element-props.ts";
import { Icon, Text, View } from "../base/elements";
import { Touchable, type TouchableProps } from "../base/Touchable.tsx";
import { FieldFrame, type FieldText } from "../fields/FieldFrame.tsx";

interface ChipContent {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  avatar?: Person;
  disabled?: boolean;
}

export interface ChipProps extends ChipContent, Pick<TouchableProps, "onPress" | "role" | "testID"> {
  selected?: boolean;
  /** One of seven in a row, for weekdays and days of the month. */
  inSevens?: boolean;
}

type Face = Pick<ChipProps, "label" | "icon" | "avatar" | "selected">;

const fillOf = (selected?: boolean): string =>
  selected ? "border-primary bg-primary" : "border-line bg-surface";
// Seven thumb-sized targets reach into the gutter of a narrow phone.
const rowOf = (inSevens?: boolean): string =>
  `flex-row flex-wrap ${inSevens ? "w-[310px] min-w-full self-center" : "gap-2"}`;

export function chipFrame({ avatar, selected }: Face): string {
  return `min-h-target max-w-full flex-row items-center justify-center gap-2 rounded-full border-[1.5px] py-1 pr-3.5 ${avatar ? "pl-1.5" : "pl-3.5"} ${fillOf(selected)}`;
}

export function ChipFace({ label, icon, avatar, selected }: Face): ReactElement {
  return (
    <>
      {avatar && (
        <View className="rounded-full bg-surface p-px">
          <Avatar {...avatar} size={28} />
        </View>
      )}
      {icon && <Icon name={icon} size={18} color={selected ? colors.white : colors.muted} />}
      <Text variant="label" tone={selected ? "white" : "ink"} className="shrink">
        {label}
      </Text>
    </>
  );
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  avatar,
  selected,
  inSevens,
  ...rest
}: ChipProps): ReactElement {
  if (inSevens) {
    return (
      <Touchable label={spokenLabel} checked={selected} className="w-[14.28%] p-0.5" {...rest}>
        <View
          className={`min-h-target items-center justify-center rounded-field border-[1.5px] ${fillOf(selected)}`}
        >
          <Text variant="label" tone={selected ? "white" : "ink"} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </View>
      </Touchable>
    );
  }
  const face = { label, icon, avatar, selected };
  return (
    <Touchable label={spokenLabel} checked={selected} className={chipFrame(face)} {...rest}>
      <ChipFace {...face} />
    </Touchable>
  );
}

export interface ChipOption<Value> extends ChipContent {
  value: Value;
}

interface GroupProps<Value> extends FieldText {
  options: readonly ChipOption<Value>[];
  inSevens?: boolean;
}

export interface ChipChoiceProps<Value> extends GroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** One more chip at the end, such as a DateChip. */
  children?: ReactElement;
}

/** Wrapping chips, of which one is chosen. */
export function ChipChoice<Value extends string | number>({
  options,
  value,
  onChange,
  children,
  inSevens,
  ...text
}: ChipChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame {...text}>
      <View role="radiogroup" aria-label={text.label} className={rowOf(inSevens)}>
        {options.map(({ value: own, ...chip }) => (
          <Chip
            key={own}
            role="radio"
            inSevens={inSevens}
            selected={own === value}
            onPress={() => onChange(own)}
            {...chip}
          />
        ))}
        {children}
      </View>
    </FieldFrame>
  );
}

export interface ChipMultiChoiceProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Wrapping chips, of which several are chosen. Values stay in the order of tapping. */
export function ChipMultiChoice<Value extends string | number>({
  options,
  values,
  onChange,
  inSevens,
  ...text
}: ChipMultiChoiceProps<Value>): ReactElement {
  const toggle = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <FieldFrame {...text}>
      <View role="group" aria-label={text.label} className={rowOf(inSevens)}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            role="checkbox"
            inSevens={inSevens}
            selected={values.includes(value)}
            onPress={() => toggle(value)}
            {...chip}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
