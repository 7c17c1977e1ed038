import type { Device } from "@pocket/client";
import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";

/** The parts of a device that differ between a phone and a browser. */
export interface Host extends Pick<
  Device,
  "secrets" | "watchConnection" | "meetsSignInProxy" | "exclusively" | "whenLeading"
> {
  storage: Pick<Device["storage"], "capacity" | "watch" | "persist">;
  /** Where the server is, when the app can know that by itself. */
  ownServerUrl?: string;
}

// NetInfo would otherwise probe a third party's address. Only our own server's answers count.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const host: Host = {
  // Android's storage holds 6 MB.
  storage: { capacity: 4_000_000, watch: () => () => {}, persist() {} },
  secrets: {
    // Android's keystore can lose its key, as after a restore. The member then signs in again, and keeps their queue.
    read: (key) => SecureStore.getItemAsync(key).catch(() => null),
    // Otherwise a backup of an iPhone carries the token to another phone.
    write: (key, value) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    remove: (key) => SecureStore.deleteItemAsync(key),
  },
  watchConnection(listener) {
    const stopNetInfo = NetInfo.addEventListener(listener);
    const appState = AppState.addEventListener("change", (state) => state === "active" && listener());
    return () => {
      stopNetInfo();
      appState.remove();
    };
  },
  // Only a browser can sign in at a proxy.
  meetsSignInProxy: async () => false,
  // A phone runs one copy of the app.
  exclusively: (_lock, work) => work(),
  whenLeading: (_lock, signal, work) => void work(signal),
};
