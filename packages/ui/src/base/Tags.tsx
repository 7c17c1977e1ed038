import { type Tone, tones } from "@pocket/theme";
import { memo, type ReactElement } from "react";

import type { IconName } from "./element-props.ts";
import { Icon, Text, View } from "./elements";
import { useLabels } from "./labels.ts";

export interface StatusTagProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const StatusTag = memo(function StatusTag({ label, icon, tone }: StatusTagProps): ReactElement {
  const { tint, onTint } = tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-lg py-1 pl-2 pr-2.5"
      style={{ backgroundColor: tint }}
    >
      <Icon name={icon} size={14} color={onTint} />
      <Text variant="tiny" className="shrink" style={{ color: onTint }}>
        {label}
      </Text>
    </View>
  );
});

/** Marks what the server has not confirmed yet. */
export function PendingTag(): ReactElement {
  return <StatusTag icon="pending" tone="info" label={useLabels().pending} />;
}

/** Shows nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="tiny" tone="white" numberOfLines={1}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
