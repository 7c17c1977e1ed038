import type { Host } from "./host.ts";

function listen<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): () => void {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

// It keeps the app's files, so that the page opens offline. It starts late, to stay out of the first load's way.
if (!__DEV__) listen("load", () => void navigator.serviceWorker.register("/sw.js"));

export const host: Host = {
  secrets: {
    read: async (key) => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  watchConnection(listener) {
    const stops = (["online", "offline", "focus"] as const).map((type) => listen(type, listener));
    return () => stops.forEach((stop) => stop());
  },
  async exclusively(lock, signal, work) {
    try {
      await navigator.locks.request(lock, { signal }, work);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  },
  watchStorage: (listener) => listen("storage", ({ key }) => key !== null && listener(key)),
  ownServerUrl: window.location.origin,
};
