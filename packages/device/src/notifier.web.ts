import type { Notifier } from "./notifier.ts";

// Safari on a phone has notifications only for a page that was added to the home screen.
const isAvailable = "Notification" in window;

export const notifier: Notifier = {
  askPermission: async () => isAvailable && (await Notification.requestPermission()) === "granted",
  async show(title, body) {
    if (!isAvailable || Notification.permission !== "granted") return;
    // A phone's browser shows notifications only through the service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, { body });
  },
};
