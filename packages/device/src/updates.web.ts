import type { Updates } from "./updates.ts";

const CHECK_EVERY_MS = 60 * 60 * 1000;
const LOOK_FOR_A_LULL_MS = 1000;
const BUNDLES = "/_expo/static/js/";

// An insecure page, or a private window of some browsers, has none.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
const ownBundles = [...document.scripts].flatMap((script) => script.getAttribute("src") ?? []);
let reloading: ReturnType<typeof setInterval> | undefined;

/** A form that holds typing objects to leaving the page. */
function isBeingTypedIn(): boolean {
  const { activeElement } = document;
  const hasText = (activeElement as HTMLInputElement | null)?.value && activeElement?.matches(":read-write");
  return !!hasText || !window.dispatchEvent(new Event("beforeunload", { cancelable: true }));
}

/** Asks for the page as a reload would get it, so that it never reloads into the same app. */
async function reloadIfReplaced(): Promise<void> {
  const page = await (await fetch("/")).text();
  if (!page.includes(BUNDLES) || ownBundles.every((bundle) => page.includes(bundle))) return;
  reloading ??= setInterval(() => {
    if (isBeingTypedIn()) return;
    clearInterval(reloading);
    window.location.reload();
  }, LOOK_FOR_A_LULL_MS);
}

async function update(): Promise<void> {
  await (await workers?.getRegistration())?.update();
  await reloadIfReplaced();
}

/** The service worker keeps the app's files. It starts late, to stay out of the first load's way. */
async function install(): Promise<boolean> {
  if (document.readyState !== "complete")
    await new Promise((resolve) => window.addEventListener("load", resolve));
  workers?.addEventListener("controllerchange", () => void reloadIfReplaced().catch(() => undefined));
  document.addEventListener("visibilitychange", () => document.hidden || updates.check());
  setInterval(updates.check, CHECK_EVERY_MS);
  await workers?.register("/sw.js");
  return workers !== undefined;
}

export const updates: Updates = {
  // Offline there is nothing to find.
  check: () => void (__DEV__ || update().catch(() => undefined)),
  updatesItself: true,
  opensOffline: () => isInstalled,
  // The service worker answers no address with this query.
  visitProxy: () => window.location.assign("/?from=network"),
};

const isInstalled = __DEV__ ? Promise.resolve(true) : install().catch(() => false);
