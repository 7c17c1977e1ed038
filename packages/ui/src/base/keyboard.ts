/** On a phone each page avoids the keyboard itself. */
export function keepAboveKeyboard(): () => void {
  return () => {};
}
