import type { Device } from "@pocket/client";
import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { AppState } from "react-native";

/** The parts of a device that differ between a phone and a browser. */
export interface Host extends Pick<Device, "secrets" | "watchConnection" | "exclusively"> {
  watchStorage: Device["storage"]["watch"];
  /** Where the server is, when the app can know that by itself. */
  ownServerUrl?: string;
}

// NetInfo would otherwise probe a third party's address. Only our own server's answers count.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const host: Host = {
  secrets: {
    read: (key) => SecureStore.getItemAsync(key),
    write: (key, value) => SecureStore.setItemAsync(key, value),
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
  // A phone runs one copy of the app.
  exclusively: (_lock, _signal, work) => work(),
  watchStorage: () => () => {},
};
