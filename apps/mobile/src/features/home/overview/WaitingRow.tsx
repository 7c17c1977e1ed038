import { useText } from "@pocket/i18n";
import { tones } from "@pocket/theme";
import { Icon, Text, Touchable } from "@pocket/ui";
import type { ReactElement } from "react";

export function WaitingRow({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  const label = useText()("approvals.waiting", { count });
  const color = tones.warning.onTint;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-warning-tint px-4 py-3"
    >
      <Icon name="waiting" color={color} />
      <Text variant="strong" className="flex-1" style={{ color }}>
        {label}
      </Text>
      <Icon name="next" size={20} color={color} />
    </Touchable>
  );
}
