import { initialOf } from "@pocket/rules";
import { textColorOn, type Tone, tones } from "@pocket/theme";
import { memo, type ReactElement } from "react";

import type { IconName } from "./element-props.ts";
import { Icon, Text, View } from "./elements";

const ROUND = "items-center justify-center rounded-full";

export interface IconBubbleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export const IconBubble = memo(function IconBubble({
  icon,
  tone = "primary",
  size = 38,
  filled,
}: IconBubbleProps): ReactElement {
  const { strong, tint, onTint } = tones[tone];
  return (
    <View className={ROUND} style={{ width: size, height: size, backgroundColor: filled ? strong : tint }}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={filled ? textColorOn(strong) : onTint} />
    </View>
  );
});

export interface Person {
  name: string;
  color: string;
}

/** Hidden from screen readers, so the name must be said beside it. */
export const Avatar = memo(function Avatar({
  name,
  color,
  size = 38,
}: Person & { size?: number }): ReactElement {
  const fontSize = Math.max(12, Math.round(size * 0.44));
  return (
    <View aria-hidden className={ROUND} style={{ width: size, height: size, backgroundColor: color }}>
      <Text
        variant="strong"
        maxFontSizeMultiplier={1}
        style={{ color: textColorOn(color), fontSize, lineHeight: Math.round(fontSize * 1.35) }}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
});
