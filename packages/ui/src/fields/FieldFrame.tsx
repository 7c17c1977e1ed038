import type { ReactElement, ReactNode } from "react";

import { Text, View } from "../base/elements";
import { FieldError } from "./FieldError.tsx";

export interface FieldText {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldText {
  center?: boolean;
  noteId?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  center,
  noteId,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" tone="muted" center={center}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <FieldError id={noteId} message={error} center={center} />
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption" tone="muted" center={center}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** The classes of the box round an input. */
export function fieldBox(focused: boolean, error: string | undefined): string {
  const border = focused ? "border-ink" : error ? "border-danger" : "border-edge/60";
  return `min-h-13 flex-row items-center rounded-field border-[1.5px] bg-field ${border}`;
}
