import { shadows, type TextTone } from "@pocket/theme";
import type { ReactElement, ReactNode } from "react";

import { Text, View } from "../base/elements";
import { Touchable } from "../base/Touchable.tsx";
import type { Action } from "../controls/IconButtons.tsx";

export interface SectionProps {
  title: string;
  trailing?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, trailing, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text role="heading" aria-level={2} variant="overline" tone="muted" className="max-w-full">
          {title}
        </Text>
        {!!trailing && (
          <Text variant="label" tone="muted" className="max-w-full">
            {trailing}
          </Text>
        )}
        {action && (
          <Touchable className="-my-3 max-w-full items-end justify-center" {...action}>
            <Text variant="label" tone="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

/** A card that can be pressed needs a name, and must hold no other control. */
export type CardProps = { className?: string; low?: boolean; testID?: string; children: ReactNode } & (
  Action | { onPress?: undefined }
);

export function Card({ className = "", low, ...props }: CardProps): ReactElement {
  const look = {
    className: `rounded-card border border-line bg-surface px-4 ${low ? "gap-2 py-3" : "gap-3 py-4"} ${className}`,
    style: { boxShadow: shadows.card },
  };
  return props.onPress ? <Touchable namedByContent {...look} {...props} /> : <View {...look} {...props} />;
}

export interface FigureTileProps {
  label: string;
  value: string;
  tone?: TextTone;
  testID?: string;
}

/** Tiles share a `flex-row flex-wrap gap-2`, and wrap before a figure would. */
export function FigureTile({ label, value, tone, testID }: FigureTileProps): ReactElement {
  return (
    <View accessible className="min-w-18 max-w-full grow gap-0.5 rounded-field bg-track px-3 py-3">
      <Text variant="tiny" tone="muted">
        {label}
      </Text>
      <Text variant="strong" tone={tone} testID={testID}>
        {value}
      </Text>
    </View>
  );
}
