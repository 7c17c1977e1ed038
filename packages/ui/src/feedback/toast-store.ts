import { useEffect, useId, useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

import type { NoticeProps } from "./Notice.tsx";

export type Toast = Pick<NoticeProps, "message" | "tone" | "icon" | "action">;

const GLANCE_MS = 4000;
const READ_MS = 9000;

let current: Toast | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const hosts: string[] = [];
const listeners = new Set<() => void>();

function notify(): void {
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function hideToast(): void {
  clearTimeout(timer);
  current = null;
  notify();
}

/** Replaces the toast on screen. It can be called from outside React. */
export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.action || toast.tone === "danger" ? READ_MS : GLANCE_MS);
  current = toast;
  AccessibilityInfo.announceForAccessibility(toast.message);
  notify();
}

/** The toast, for the newest host only: an open sheet covers the hosts below it. */
export function useHostedToast(): Toast | null {
  const id = useId();
  useEffect(() => {
    hosts.push(id);
    notify();
    return () => {
      hosts.splice(hosts.indexOf(id), 1);
      if (hosts.length === 0) hideToast();
      else notify();
    };
  }, [id]);
  return useSyncExternalStore(subscribe, () => (hosts.at(-1) === id ? current : null));
}
