/* eslint-disable no-restricted-imports -- the app's elements are these on a phone */
import createIconSet from "@expo/vector-icons/createIconSet";
import { colors, fonts, inks, typeScale } from "@pocket/theme";
import { type ComponentType, memo, type ReactElement, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Pressable as NativePressable,
  Text as NativeText,
  View as NativeView,
} from "react-native";

import glyphs from "../../assets/glyphs.json";
import type { IconProps, PressableProps, TextProps, ViewProps } from "./element-props.ts";
import { iconFont } from "./icon-font.ts";

export const View = NativeView as ComponentType<ViewProps>;

export function Text({
  variant = "body",
  tone = "ink",
  center,
  struck,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={typeScale[variant].fontSize > 24 ? 1.5 : undefined}
      style={[
        typeScale[variant],
        { color: inks[tone] },
        center && { textAlign: "center" },
        struck && { textDecorationLine: "line-through" },
        style,
      ]}
      {...rest}
    />
  );
}

const Glyph = createIconSet(glyphs, fonts.icons, iconFont);

export const Icon = memo(function Icon({ name, size = 22, color = colors.ink }: IconProps): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
});

export function Pressable({ label, namedByContent, checked, busy, ...rest }: PressableProps): ReactElement {
  return <NativePressable aria-label={label} aria-checked={checked} aria-busy={busy} {...rest} />;
}

/** Fills what the keyboard leaves of its parent. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
