/** @jsxImportSource react */
// A screen has hundreds of these, and react-native-web's take several times as long to mount as the plain elements
// that they draw. The classes named here are in the theme's `elementRules`.
import { colors } from "@pocket/theme";
import type { CSSProperties, ReactElement, ReactNode } from "react";

import type { IconProps, PressableProps, TextProps, ViewProps } from "./element-props.ts";
import { iconCharacter } from "./icon-font.ts";

export function View({
  className = "",
  testID,
  accessible,
  pointerEvents,
  ...rest
}: ViewProps): ReactElement {
  const taps = pointerEvents ? `taps-${pointerEvents}` : "";
  return <div className={`view ${taps} ${className}`} data-testid={testID} {...rest} />;
}

export function Text({
  variant = "body",
  tone = "ink",
  center,
  struck,
  className = "",
  style,
  testID,
  role,
  "aria-level": level = 1,
  numberOfLines,
  selectable,
  maxFontSizeMultiplier,
  ...rest
}: TextProps): ReactElement {
  const Tag = role === "heading" ? (`h${level}` as const) : "span";
  const marks = (center ? " centred" : "") + (struck ? " struck" : "") + (numberOfLines ? " clamped" : "");
  let css: CSSProperties | undefined = style;
  if (style?.lineHeight) css = { ...css, lineHeight: `${style.lineHeight}px` };
  if (numberOfLines) css = { ...css, WebkitLineClamp: numberOfLines };
  return (
    <Tag
      dir="auto"
      className={`text type-${variant} ink-${tone}${marks} ${className}`}
      style={css}
      data-testid={testID}
      {...rest}
    />
  );
}

export function Icon({ name, size = 22, color = colors.ink }: IconProps): ReactElement {
  return (
    <span aria-hidden className="icon" style={{ fontSize: size, color }}>
      {iconCharacter(name)}
    </span>
  );
}

export function Pressable({
  role,
  label,
  namedByContent,
  checked,
  busy,
  onPress,
  className = "",
  testID,
  ...rest
}: PressableProps): ReactElement {
  return (
    <button
      type="button"
      role={role === "button" ? undefined : role}
      aria-label={namedByContent ? undefined : label}
      aria-checked={checked}
      aria-busy={busy}
      onClick={onPress}
      className={`view ${className}`}
      data-testid={testID}
      {...rest}
    />
  );
}

/** The whole page already keeps above the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
