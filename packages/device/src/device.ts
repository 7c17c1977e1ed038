import type { Device } from "@pocket/client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes, randomUUID } from "expo-crypto";

import { host } from "./host";
import { updates } from "./updates";

export const ownServerUrl = host.ownServerUrl;

export const device: Device = {
  storage: {
    ...host.storage,
    keys: () => AsyncStorage.getAllKeys(),
    // One at a time: Android fails a read whose values together pass about 2 MB.
    read: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),
    async write(values) {
      const pairs = Object.entries(values);
      if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
    },
    remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  },
  secrets: host.secrets,
  watchConnection: host.watchConnection,
  meetsSignInProxy: host.meetsSignInProxy,
  lookForUpdate: updates.check,
  exclusively: host.exclusively,
  whenLeading: host.whenLeading,
  randomUuid: randomUUID,
  randomBytes: getRandomBytes,
  now: () => Date.now(),
};
