import { splitGraphemes } from "unicode-segmenter/grapheme";

import { plainTyping } from "../core/typing.ts";

function asRead(name: string): string {
  return plainTyping(name).normalize("NFKC").trim().replace(/\s+/g, " ").toUpperCase();
}

/** Whether a reader would take the two for one name. */
export function isSameName(a: string, b: string): boolean {
  return asRead(a) === asRead(b);
}

/** The first character as a person sees it, so an emoji stays whole. */
export function initialOf(name: string): string {
  const [initial = ""] = splitGraphemes(name.replace(/^[\s\p{Cf}]+/u, "").normalize());
  return initial.toUpperCase();
}
