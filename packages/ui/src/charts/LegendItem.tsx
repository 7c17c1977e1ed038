import type { ReactElement } from "react";

import { Text, View } from "../base/elements";

export function LegendItem({
  color,
  label,
  value,
}: {
  color: string;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="caption" tone="muted" className="flex-1">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}
