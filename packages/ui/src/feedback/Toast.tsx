import { shadows } from "@pocket/theme";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
// eslint-disable-next-line no-restricted-imports -- it is measured
import { View as MeasuredView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { View } from "../base/elements";
import { Notice } from "./Notice.tsx";
import { hideToast, keepToastsBelow, useHostedToast, useToastClearance } from "./toast-store.ts";

const HEADER_HEIGHT = 66;
const GAP = 6;

/** For lasting notices under the header: while their screen is in front, toasts appear below them. */
export function ClearOfToasts({
  isInFront,
  children,
}: {
  isInFront: boolean;
  children: ReactNode;
}): ReactElement {
  const frame = useRef<MeasuredView>(null);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isInFront || height === 0) return;
    frame.current?.measureInWindow((_x, y) => keepToastsBelow(y + height + GAP));
    return () => keepToastsBelow(0);
  }, [isInFront, height]);
  return (
    <MeasuredView
      ref={frame}
      className="gap-2"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </MeasuredView>
  );
}

/** Toasts sit just under the header and its notices, clear of the back button, the keyboard and pinned buttons. */
export function ToastHost(): ReactElement {
  const toast = useHostedToast();
  const { top } = useSafeAreaInsets();
  const clearance = useToastClearance();
  const action = toast?.action && {
    ...toast.action,
    onPress() {
      hideToast();
      toast.action?.onPress();
    },
  };
  return (
    <View
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute left-0 right-0 items-center px-gutter"
      style={{ top: Math.max(top + HEADER_HEIGHT, clearance) }}
    >
      {toast && (
        <View className="w-full max-w-96 rounded-field" style={{ boxShadow: shadows.floating }}>
          <Notice
            testID="toast"
            {...toast}
            tone={toast.tone ?? "positive"}
            action={action}
            onDismiss={hideToast}
          />
        </View>
      )}
    </View>
  );
}
