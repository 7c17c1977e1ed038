import { setStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Linking, Share } from "react-native";

export const canShare = true;

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** The system's browser saves the file, so the app needs no file library. */
export async function download(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function feelSuccess(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

/** Until the returned function is called, a browser asks before it reloads or closes the page. */
export function guardUnload(): () => void {
  return () => {};
}
