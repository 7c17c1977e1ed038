export const canShare = "share" in navigator;

export function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

export function shareText(text: string): Promise<void> {
  // Closing the share sheet rejects.
  return navigator.share({ text }).catch(() => undefined);
}

export async function download(url: string): Promise<void> {
  Object.assign(document.createElement("a"), { href: url, download: "" }).click();
}

export function feelSuccess(): void {}

export function guardUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
