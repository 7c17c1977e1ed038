import { type KeyboardEvent, type ReactElement, type ReactNode, useId } from "react";
import { Platform, Pressable, type StyleProp, type ViewStyle } from "react-native";

import { isStrayTap } from "./stray-tap.ts";

export interface TouchableProps {
  /** The accessible name. */
  label: string;
  /** For a control full of text, which browsers must read whole. */
  namedByContent?: boolean;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio" | "switch";
  checked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a name, a role, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  namedByContent,
  onPress,
  role = "button",
  checked = false,
  disabled,
  busy,
  className = "",
  ...rest
}: TouchableProps): ReactElement {
  const id = useId();
  const inert = disabled || busy;
  // react-native-web presses only buttons on the space bar.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" &&
    !inert && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== " ") return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={namedByContent && Platform.OS === "web" ? undefined : label}
      aria-checked={role === "button" ? undefined : checked}
      aria-busy={busy}
      disabled={inert}
      onPress={(event) => isStrayTap(id + label, event) || onPress()}
      className={`min-h-target min-w-target active:opacity-60 ${disabled ? "opacity-50" : ""} ${className}`}
      {...spaceBar}
      {...rest}
    />
  );
}
