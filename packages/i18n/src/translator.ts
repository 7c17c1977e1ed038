import "./plural-rules";

import { type Locale, LOCALES } from "@pocket/rules";
import { createInstance, type ParseKeys, type TFunction } from "i18next";

import { AREAS, type Messages } from "./messages/index.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type Translate = TFunction;
export type MessageKey = ParseKeys;

export const LANGUAGE_NAMES: Record<Locale, string> = { en: "English", de: "Deutsch", da: "Dansk" };

function messagesIn(locale: Locale): object {
  return Object.fromEntries(Object.entries(AREAS).map(([area, messages]) => [area, messages[locale]]));
}

export const i18n = createInstance().use({
  type: "postProcessor",
  name: "oneStop",
  // A sentence may end on an amount whose sign ends on a full stop.
  process: (text: string) => text.replace(/(\u00a0kr\.)\.(?!\.)/g, "$1"),
});
void i18n.init({
  lng: "en",
  initAsync: false,
  postProcess: "oneStop",
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, { translation: messagesIn(locale) }])),
  interpolation: { escapeValue: false },
});

export function supportedLocale(languageCode: string): Locale {
  return LOCALES.find((locale) => locale === languageCode) ?? "en";
}

export function translatorFor(locale: Locale): Translate {
  return i18n.getFixedT(locale);
}
