import { colors, type TextVariant, type Tone, tones, typeScale } from "@pocket/theme";
import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

export type TextTone = "ink" | "muted" | "white" | Exclude<Tone, "neutral">;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  center?: boolean;
  struck?: boolean;
}

// Declared styles become CSS classes in a browser. Inline ones are worked out again at every render.
const TYPES = StyleSheet.create(typeScale);
const INKS = StyleSheet.create({
  ...Object.fromEntries(Object.entries(tones).map(([name, { strong }]) => [name, { color: strong }])),
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  white: { color: colors.white },
} as Record<TextTone, { color: string }>);
const MARKS = StyleSheet.create({
  center: { textAlign: "center" },
  struck: { textDecorationLine: "line-through" },
});

/** Size and colour come from `variant` and `tone`; `className` is for layout. */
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
      style={[TYPES[variant], INKS[tone], center && MARKS.center, struck && MARKS.struck, style]}
      {...rest}
    />
  );
}
