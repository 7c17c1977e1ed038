import { colors } from "@pocket/theme";
import type { ReactElement, ReactNode } from "react";

import { Icon, Text, View } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** The whole row is the switch. Put it in a List. Its children are the fields that apply while it is on. */
export function SwitchRow({
  children,
  error,
  ...row
}: ToggleProps & { hint?: string; error?: string; children?: ReactNode }): ReactElement {
  return (
    <View>
      <Switch {...row} hint={error ?? row.hint} />
      {row.value && !!children && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}

function Switch({ hint, value, onChange, ...rest }: ToggleProps & { hint?: string }): ReactElement {
  return (
    <Touchable
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 px-4 py-3"
      {...rest}
    >
      <View className="flex-1">
        <Text variant="strong">{rest.label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View className={`w-13 rounded-full p-1 ${value ? "items-end bg-income" : "items-start bg-edge"}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-white">
          {value && <Icon name="check" size={16} color={colors.income} />}
        </View>
      </View>
    </Touchable>
  );
}

export function Checkbox({
  hideLabel,
  value,
  onChange,
  ...rest
}: ToggleProps & { hideLabel?: boolean }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      checked={value}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-3 ${hideLabel ? "justify-center" : ""}`}
      {...rest}
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-md border-2 ${value ? "border-income bg-income" : "border-edge bg-field"}`}
      >
        {value && <Icon name="check" size={20} color={colors.white} />}
      </View>
      {!hideLabel && <Text className="shrink">{rest.label}</Text>}
    </Touchable>
  );
}
