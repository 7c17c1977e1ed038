import { useIsSignedIn } from "@pocket/client";
import { Page, type PageProps } from "@pocket/ui";
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { QueueNotice } from "./QueueNotice.tsx";

/** A page that knows its place in the navigation, and says when the device is offline or a write needs a look. */
export function Screen(page: PageProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const inTabs = useNavigationState(({ type }) => type === "tab");
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const isSignedIn = useIsSignedIn();
  return (
    <Page
      inTabs={inTabs}
      onBack={inTabs || isFirst ? undefined : () => navigation.goBack()}
      banner={isSignedIn && <QueueNotice />}
      {...page}
    />
  );
}
