import { colors, type Tone } from "@pocket/theme";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { IconBubble } from "../base/Bubbles.tsx";
import type { IconName } from "../base/element-props.ts";
import { Text, View } from "../base/elements";
import { useLabels } from "../base/labels.ts";
import { Button } from "../controls/Button.tsx";
import type { Action } from "../controls/IconButtons.tsx";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-96 items-center gap-2 self-center px-2 py-8">
      <IconBubble icon={icon} tone={tone} size={76} />
      <Text role="heading" aria-level={2} variant="heading" center className="pt-2">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" center>
          {message}
        </Text>
      )}
      {action && <Button variant="outline" className="mt-3" {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const labels = useLabels();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator aria-label={labels.loading} size="large" color={colors.clay} />
    </View>
  );
}

export interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ onRetry, ...text }: ErrorStateProps): ReactElement {
  const labels = useLabels();
  return (
    <View role="alert">
      <EmptyState
        icon="error"
        tone="danger"
        action={onRetry && { label: labels.retry, onPress: onRetry }}
        {...text}
      />
    </View>
  );
}
