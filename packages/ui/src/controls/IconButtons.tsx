import { colors, shadows } from "@pocket/theme";
import type { ReactElement } from "react";

import type { IconName } from "../base/element-props.ts";
import { Icon, Text, View } from "../base/elements";
import { CountBadge } from "../base/Tags.tsx";
import { Touchable } from "../base/Touchable.tsx";

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

export interface IconActionProps extends Action {
  icon: IconName;
  /** Drawn as a badge. Say it in `label` too. */
  count?: number;
  disabled?: boolean;
  /** Without the round ground, for use on a card or a tint. */
  bare?: boolean;
}

export function IconAction({ icon, count = 0, bare, ...rest }: IconActionProps): ReactElement {
  return (
    <Touchable
      className={`${count > 0 ? "relative" : ""} h-target w-target items-center justify-center rounded-full ${bare ? "" : "border border-line bg-surface"}`}
      {...rest}
    >
      <Icon name={icon} />
      {count > 0 && (
        <View className="absolute -right-1 -top-1">
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

export function FloatingAdd(action: Action): ReactElement {
  return (
    <Touchable
      className="absolute bottom-4 right-gutter h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ boxShadow: shadows.floating }}
      {...action}
    >
      <Icon name="add" size={28} color={colors.white} />
    </Touchable>
  );
}

export function AddRow({
  label,
  spokenLabel = label,
  ...rest
}: Action & { spokenLabel?: string }): ReactElement {
  return (
    <Touchable
      label={spokenLabel}
      className="flex-row items-center justify-center gap-1.5 rounded-card border-[1.5px] border-dashed border-edge px-4 py-3"
      {...rest}
    >
      <Icon name="add" size={18} color={colors.muted} />
      <Text variant="label" tone="muted" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
