import { tones } from "@pocket/theme";
import type { ReactElement } from "react";

import type { IconName } from "../base/element-props.ts";
import { Icon, Text, View } from "../base/elements";
import { useLabels } from "../base/labels.ts";
import { Touchable } from "../base/Touchable.tsx";
import { type Action, IconAction } from "../controls/IconButtons.tsx";

const ICONS = { info: "info", positive: "approved", warning: "warning", danger: "error" } as const;

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = "info",
  icon = ICONS[tone],
  action,
  onDismiss,
  testID,
}: NoticeProps): ReactElement {
  const labels = useLabels();
  const { tint, onTint: color } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      testID={testID}
      className={`flex-row items-start rounded-field pl-3.5 ${onDismiss ? "" : "pr-3.5"}`}
      style={{ backgroundColor: tint }}
    >
      <View className="py-3 pr-2.5">
        <Icon name={icon} size={20} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-40 py-3">
          {!!title && (
            <Text variant="label" style={{ color }}>
              {title}
            </Text>
          )}
          <Text variant="caption" style={{ color }}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable className="max-w-full justify-center" {...action}>
            <Text variant="label" style={{ color, textDecorationLine: "underline" }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconAction bare icon="close" label={labels.close} onPress={onDismiss} />}
    </View>
  );
}
