import type * as NotifeeModule from "@notifee/react-native";
import { NativeModules, Platform } from "react-native";

/** The system's own notifications. */
export interface Notifier {
  askPermission(): Promise<boolean>;
  show(title: string, body: string): Promise<void>;
}

// Notifee throws on import where its native module is missing, as in Expo Go.
const notifee = NativeModules.NotifeeApiModule
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require("@notifee/react-native") as typeof NotifeeModule).default
  : undefined;

// Android keeps a channel as it was first made, so other settings need another id. Importance 4 shows a banner.
const CHANNEL = { id: "news", name: "Pocket Money", importance: 4, sound: "default" };

// On Android, Notifee reads a notification's text as HTML.
function asPlainText(text: string): string {
  return Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}

export const notifier: Notifier = {
  askPermission: async () => !!notifee && (await notifee.requestPermission()).authorizationStatus > 0,
  async show(title, body) {
    if (!notifee) return;
    const channelId = await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      title: asPlainText(title),
      body: asPlainText(body),
      ios: { sound: "default" },
      android: { channelId, smallIcon: "notification", pressAction: { id: "default" } },
    });
  },
};
