import { appLink, useClientState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button } from "@pocket/ui";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";

/** A camera opens a link in the browser. This hands it on to the phone app, with its server. */
export function OpenInApp(): ReactElement | null {
  const t = useText();
  const link = useClientState((state) => state.link);
  if (!link || Platform.OS !== "web") return null;
  return (
    <Button
      variant="quiet"
      size="small"
      label={t("account.openInApp")}
      onPress={() => Linking.openURL(appLink(link))}
    />
  );
}
