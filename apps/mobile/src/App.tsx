import { Page, UiProvider, useFontsReady, WelcomeArt } from "@pocket/ui";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";

void SplashScreen.preventAutoHideAsync();

const LABELS = {
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  done: "Done",
  retry: "Try again",
  loading: "Loading",
  pending: "Pending",
  showPassword: "Show password",
  hidePassword: "Hide password",
};

export function App(): ReactElement | null {
  const ready = useFontsReady();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <UiProvider labels={LABELS}>
      <StatusBar style="dark" />
      <Page title="Pocket Money">
        <WelcomeArt />
      </Page>
    </UiProvider>
  );
}
