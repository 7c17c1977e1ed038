import { colors } from "@pocket/theme";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { IconName } from "../base/element-props.ts";
import { Icon, Text } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";

const LOOKS = {
  primary: { frame: "border-primary bg-primary", color: colors.white },
  positive: { frame: "border-income bg-income", color: colors.white },
  danger: { frame: "border-danger bg-danger", color: colors.white },
  outline: { frame: "border-clay", color: colors.primary },
  quiet: { frame: "border-transparent", color: colors.primary },
  quietDanger: { frame: "border-transparent", color: colors.danger },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  size?: "small" | "large";
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons have one label. */
  spokenLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  spokenLabel = label,
  variant = "primary",
  size = "large",
  icon,
  className = "",
  ...rest
}: ButtonProps): ReactElement {
  const { frame, color } = LOOKS[variant];
  const large = size === "large";
  return (
    <Touchable
      label={spokenLabel}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full border-2 ${large ? "px-5 py-3.5" : "px-3.5 py-2"} ${frame} ${className}`}
      {...rest}
    >
      {rest.busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={large ? 20 : 18} color={color} />
      )}
      <Text variant={large ? "strong" : "label"} center className="shrink" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}
