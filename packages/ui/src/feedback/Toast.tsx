import { shadows } from "@pocket/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "./Notice.tsx";
import { hideToast, useHostedToast } from "./toast-store.ts";

/** Toasts sit just under the header, clear of the back button, the keyboard and pinned buttons. */
export function ToastHost(): ReactElement {
  const toast = useHostedToast();
  const { top } = useSafeAreaInsets();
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
      style={{ top: top + 66 }}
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
