export * from "./formats.ts";
export * from "./provider.tsx";
export { LANGUAGE_NAMES, type MessageKey, supportedLocale, type Translate } from "./translator.ts";
export { Html, html } from "./html.ts";
export * from "./entry-words.ts";
