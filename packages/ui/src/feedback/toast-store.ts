import { useEffect, useId } from "react";
import { AccessibilityInfo } from "react-native";
import { createStore, useStore } from "zustand";

import type { NoticeProps } from "./Notice.tsx";

export type Toast = Pick<NoticeProps, "title" | "message" | "tone" | "icon" | "action">;

const GLANCE_MS = 4000;
const READ_MS = 9000;

const store = createStore<{ toast: Toast | null; hosts: string[]; clearUntil: number }>(() => ({
  toast: null,
  hosts: [],
  clearUntil: 0,
}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  store.setState({ toast: null });
}

/** Replaces the toast on screen. It can be called from outside React. */
export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.action || toast.tone === "danger" ? READ_MS : GLANCE_MS);
  AccessibilityInfo.announceForAccessibility(toast.message);
  store.setState({ toast });
}

/** Toasts stay below this height of the window. */
export function keepToastsBelow(clearUntil: number): void {
  store.setState({ clearUntil });
}

export function useToastClearance(): number {
  return useStore(store, ({ clearUntil }) => clearUntil);
}

/** The toast, for the newest host only: an open sheet covers the hosts below it. */
export function useHostedToast(): Toast | null {
  const id = useId();
  useEffect(() => {
    store.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      store.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
      if (store.getState().hosts.length === 0) hideToast();
    };
  }, [id]);
  return useStore(store, ({ toast, hosts }) => (hosts.at(-1) === id ? toast : null));
}
