import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text, View } from "../base/elements";
import { useLabels } from "../base/labels.ts";
import { Button } from "../controls/Button.tsx";
import { type Action, IconAction } from "../controls/IconButtons.tsx";
import { Overlay, type OverlayProps } from "./Overlay.tsx";
import { ScrollArea } from "./ScrollArea.tsx";

export function Sheet({ footer, children, ...overlay }: OverlayProps & { footer?: ReactNode }): ReactElement {
  const labels = useLabels();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay kind="sheet" {...overlay}>
      <View
        className="w-full max-w-column shrink rounded-t-sheet bg-page"
        style={{ paddingBottom: bottom + 12 }}
      >
        <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-edge/50" />
        <View className="flex-row items-center gap-3 px-gutter py-2">
          <Text role="heading" variant="heading" className="flex-1">
            {overlay.title}
          </Text>
          <IconAction icon="close" label={labels.close} onPress={overlay.onClose} />
        </View>
        <ScrollArea>
          <View className="gap-4 px-gutter pb-3 pt-1">{children}</View>
        </ScrollArea>
        {!!footer && <View className="gap-2 px-gutter pt-2">{footer}</View>}
      </View>
    </Overlay>
  );
}

export interface ConfirmDialogProps extends OverlayProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** A second way to say yes. */
  alternative?: Action;
  danger?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  alternative,
  danger,
  children,
  ...overlay
}: ConfirmDialogProps): ReactElement {
  const labels = useLabels();
  return (
    <Overlay kind="dialog" {...overlay}>
      <View className="mb-6 w-[88%] max-w-96 shrink rounded-group bg-surface">
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 p-gutter pb-3">
            <Text role="heading" variant="heading">
              {overlay.title}
            </Text>
            {!!message && <Text tone="muted">{message}</Text>}
            {children}
            <View className="gap-1 pt-2">
              {/* A second tap while the dialog fades out must not confirm twice. */}
              <Button
                label={confirmLabel}
                variant={danger ? "danger" : "primary"}
                onPress={() => overlay.visible && onConfirm()}
              />
              {alternative && (
                <Button
                  variant="outline"
                  label={alternative.label}
                  onPress={() => overlay.visible && alternative.onPress()}
                />
              )}
              <Button label={cancelLabel ?? labels.cancel} variant="quiet" onPress={overlay.onClose} />
            </View>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
