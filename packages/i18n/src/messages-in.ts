import type { Locale } from "@pocket/rules";

import { AREAS } from "./messages/index.ts";

/** The web's release build replaces this module with one that fetches a language when it is first asked for. */
export function messagesIn(locale: Locale): object | Promise<object> {
  return Object.fromEntries(Object.entries(AREAS).map(([area, messages]) => [area, messages[locale]]));
}
