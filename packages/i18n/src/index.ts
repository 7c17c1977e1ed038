export * from "./formats.ts";
export * from "./provider.tsx";
export { LANGUAGE_NAMES, supportedLocale, type Translate } from "./translator.ts";
