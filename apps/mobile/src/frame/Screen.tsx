import { isPending, needsAttention, useClientState, useIsOnline, useSessionState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Notice, Page, type PageProps } from "@pocket/ui";
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

/** A page that knows its place in the navigation, and says when the device is offline or a write needs a look. */
export function Screen({ banner, ...page }: PageProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const inTabs = useNavigationState(({ type }) => type === "tab");
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const isSignedIn = useClientState(({ session }) => session !== undefined);
  return (
    <Page
      inTabs={inTabs}
      onBack={inTabs || isFirst ? undefined : () => navigation.goBack()}
      banner={
        <>
          {isSignedIn && <QueueNotice />}
          {banner}
        </>
      }
      {...page}
    />
  );
}

function QueueNotice(): ReactElement | null {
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
          message={t("shell.notSaved", { count: stuck })}
          action={show}
        />
      ) : (
        <Notice
          icon="offline"
          testID="offline-notice"
          message={pending > 0 ? t("shell.offlineWithWrites", { count: pending }) : t("shell.offlineNotice")}
          action={pending > 0 ? show : undefined}
        />
      )}
    </View>
  );
}
