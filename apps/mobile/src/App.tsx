import { ClientProvider, PocketClient, SessionProvider, useClientState } from "@pocket/client";
import { device, ownServerUrl } from "@pocket/device";
import { keepAboveKeyboard, useFontsReady } from "@pocket/ui";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";

import { SharedDevice } from "./features/account/index.ts";
import { Language } from "./frame/Language.tsx";
import { SignedIn } from "./navigation/SignedIn.tsx";
import { StackOf } from "./navigation/stack.tsx";
import { SIGNED_OUT_ADDRESSES } from "./routes/account.ts";

void SplashScreen.preventAutoHideAsync();

function deviceClient(): PocketClient {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? ownServerUrl;
  return new PocketClient({ device, serverUrl, allowsPlainHttp: __DEV__ });
}

export function App({ makeClient = deviceClient }: { makeClient?: () => PocketClient }): ReactElement {
  const [client] = useState(makeClient);
  useEffect(() => {
    void client.start();
    return () => void client.stop();
  }, [client]);
  useEffect(() => keepAboveKeyboard(), []);
  return (
    <ClientProvider client={client}>
      <StatusBar style="dark" />
      <SharedDevice>
        <Stage />
      </SharedDevice>
    </ClientProvider>
  );
}

function Stage(): ReactElement | null {
  const session = useClientState((state) => state.session);
  const isStarted = useClientState((state) => state.isStarted);
  const isReady = useFontsReady() && isStarted;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return session ? (
    <SessionProvider key={session.memberId} session={session}>
      <SignedIn />
    </SessionProvider>
  ) : (
    <Language>
      <StackOf addresses={SIGNED_OUT_ADDRESSES} />
    </Language>
  );
}
