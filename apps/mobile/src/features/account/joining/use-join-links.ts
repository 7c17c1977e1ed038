import { readJoinLink, useAccount, useClient } from "@pocket/client";
import { ownServerUrl } from "@pocket/device";
import { useEffect } from "react";
import { Linking, Platform } from "react-native";

/** Holds each join link that starts the app or reaches it while it runs. */
export function useJoinLinks(): void {
  const client = useClient();
  const account = useAccount();
  useEffect(() => {
    const hold = (url?: string | null): void => {
      const link = readJoinLink(url ?? "");
      if (!link) return;
      // A browser stays with the server that it knows.
      account.holdLink({ ...link, serverUrl: (ownServerUrl && client.serverUrl) ?? link.serverUrl });
      // The code would otherwise follow from screen to screen, and into bookmarks.
      if (Platform.OS === "web") history.replaceState(history.state, "", location.pathname);
    };
    void Linking.getInitialURL().then(hold);
    if (Platform.OS !== "web") {
      const listening = Linking.addEventListener("url", ({ url }) => hold(url));
      return () => listening.remove();
    }
    const onHashChange = ({ newURL }: HashChangeEvent): void => hold(newURL);
    window.addEventListener("hashchange", onHashChange);
    return () => window.removeEventListener("hashchange", onHashChange);
  }, [account, client]);
}
