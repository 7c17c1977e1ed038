import type { Host } from "./host.ts";

const PROBE_TIMEOUT_MS = 5000;
// An insecure page has none. Every tab then sends, which the idempotency keys make harmless.
const hasLocks = "locks" in navigator;

function listen<Type extends keyof WindowEventMap | "visibilitychange">(
  type: Type,
  listener: (event: (WindowEventMap & { visibilitychange: Event })[Type]) => void,
): () => void {
  window.addEventListener(type, listener as EventListener);
  return () => window.removeEventListener(type, listener as EventListener);
}

function whenInFront(listener: () => void): () => void {
  const stops = [listen("focus", listener), listen("visibilitychange", () => document.hidden || listener())];
  return () => stops.forEach((stop) => stop());
}

/** A suspended tab would keep the lock and send nothing, so the tab that comes to the front takes it. */
const takeTurns: Host["whenLeading"] = (lock, signal, work) => {
  let turn: AbortController;
  let isHeld = false;
  const request = (steal: boolean): void => {
    const own = (turn = new AbortController());
    isHeld = steal;
    const hold = (): unknown => {
      if (own.signal.aborted) return undefined;
      isHeld = true;
      return work(own.signal);
    };
    navigator.locks.request(lock, steal ? { steal } : { signal: own.signal }, hold).catch((error) => {
      if (own.signal.aborted) return;
      if (error.name !== "AbortError") throw error;
      own.abort();
      request(false);
    });
  };
  const stop = whenInFront(() => {
    if (isHeld) return;
    turn.abort();
    request(true);
  });
  signal.addEventListener("abort", () => {
    stop();
    turn.abort();
  });
  request(!document.hidden);
};

export const host: Host = {
  storage: {
    // WebKit's is the smallest: about 2.4 million characters.
    capacity: 1_900_000,
    watch: (listener) => listen("storage", ({ key }) => key !== null && listener(key)),
    // Safari otherwise erases it after seven days without a visit. An insecure page has no `storage`.
    persist: () => void navigator.storage?.persist?.(),
  },
  secrets: {
    read: async (key) => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  watchConnection(listener) {
    const stops = [listen("online", listener), listen("offline", listener), whenInFront(listener)];
    return () => stops.forEach((stop) => stop());
  },
  // The server itself neither redirects this address nor asks for a sign-in there.
  meetsSignInProxy: () =>
    fetch("/health", { redirect: "manual", signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(
      ({ type, status }) => type === "opaqueredirect" || status === 401,
      () => false,
    ),
  exclusively: (lock, work) => (hasLocks ? navigator.locks.request(lock, work) : work()),
  whenLeading: hasLocks ? takeTurns : (_lock, signal, work) => void work(signal),
  ownServerUrl: window.location.origin,
};
