import { colors, type TextVariant, type Tone, tones, typeScale } from "@pocket/theme";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

export type TextTone = "ink" | "muted" | "white" | Exclude<Tone, "neutral">;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  center?: boolean;
  struck?: boolean;
}

function colorOf(tone: TextTone): string {
  return tone === "ink" || tone === "muted" || tone === "white" ? colors[tone] : tones[tone].strong;
}

/** Size and colour come from `variant` and `tone`; `className` is for layout. */
export function Text({
  variant = "body",
  tone = "ink",
  center,
  struck,
  style,
  ...rest
}: TextProps): ReactElement {
  const type = typeScale[variant];
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={type.fontSize > 24 ? 1.5 : undefined}
      style={[
        type,
        { color: colorOf(tone) },
        center && { textAlign: "center" },
        struck && { textDecorationLine: "line-through" },
        style,
      ]}
      {...rest}
    />
  );
}
