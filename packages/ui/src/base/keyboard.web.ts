/** Safari lays its keyboard over the page, and so over the pinned Save button. This fits the page to what is left. */
export function keepAboveKeyboard(): () => void {
  const viewport = window.visualViewport as VisualViewport;
  const fit = (): void => {
    const isCovered = viewport.scale === 1 && viewport.height < document.documentElement.clientHeight - 1;
    document.body.style.height = isCovered ? `${viewport.height}px` : "";
    // A transform also makes sheets, which are fixed, keep to the body.
    document.body.style.transform = isCovered ? `translateY(${viewport.offsetTop}px)` : "";
  };
  const listening = new AbortController();
  for (const change of ["resize", "scroll"])
    viewport.addEventListener(change, fit, { signal: listening.signal });
  return () => listening.abort();
}
