import { isPending, needsAttention, useIsOnline, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Notice } from "@pocket/ui";
import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

export function QueueNotice(): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pending = useSessionState(({ queue, online }) => (online ? 0 : queue.filter(isPending).length));
  const stuck = useSessionState(({ queue }) => queue.filter(needsAttention).length);
  const isQueue = useRoute().name === "Queue";
  if (isOnline && (stuck === 0 || isQueue)) return null;

  const show = isQueue ? undefined : { label: t("shell.show"), onPress: () => navigation.navigate("Queue") };
  return (
    <View className="pb-1">
      {stuck > 0 && !isQueue ? (
        <Notice
          tone="danger"
          testID="queue-notice"
          message={t("queue.notSaved", { count: stuck })}
          action={show}
        />
      ) : (
        <Notice
          icon="offline"
          testID="offline-notice"
          message={pending > 0 ? t("queue.offlineWithWrites", { count: pending }) : t("queue.offlineNotice")}
          action={pending > 0 ? show : undefined}
        />
      )}
    </View>
  );
}
