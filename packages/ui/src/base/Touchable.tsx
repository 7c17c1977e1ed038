import { type ReactElement, useId } from "react";

import type { PressableProps } from "./element-props.ts";
import { Pressable } from "./elements";
import { isStrayTap } from "./stray-tap.ts";

export interface TouchableProps extends Omit<PressableProps, "role" | "onPress"> {
  role?: PressableProps["role"];
  onPress: () => void;
}

/** The base of everything that can be tapped: a name, a role, a thumb-sized target and a pressed look. */
export function Touchable({
  onPress,
  role = "button",
  checked = false,
  disabled,
  className = "",
  ...rest
}: TouchableProps): ReactElement {
  const id = useId();
  return (
    <Pressable
      role={role}
      checked={role === "button" ? undefined : checked}
      disabled={disabled || rest.busy}
      onPress={(press) => isStrayTap(id + rest.label, press) || onPress()}
      className={`min-h-target min-w-target active:opacity-60 ${disabled ? "opacity-50" : ""} ${className}`}
      {...rest}
    />
  );
}
