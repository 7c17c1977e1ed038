import "./plural-rules";

import { type Locale, LOCALES } from "@pocket/rules";
import { createInstance, type ParseKeys, type TFunction } from "i18next";

import { messagesIn } from "./messages-in.ts";
import type { Messages } from "./messages/index.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type Translate = TFunction;
export type MessageKey = ParseKeys;

export const LANGUAGE_NAMES: Record<Locale, string> = { en: "English", de: "Deutsch", da: "Dansk" };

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
  resources: {},
  interpolation: { escapeValue: false },
});

export function supportedLocale(languageCode: string): Locale {
  return LOCALES.find((locale) => locale === languageCode) ?? "en";
}

/** Gives a promise while the language has not arrived, which only a browser has to wait for. */
export function loadLanguage(locale: Locale): Promise<unknown> | undefined {
  if (i18n.hasResourceBundle(locale, "translation")) return undefined;
  const add = (messages: object): undefined => void i18n.addResourceBundle(locale, "translation", messages);
  const messages = messagesIn(locale);
  return "then" in messages ? (messages as Promise<object>).then(add) : add(messages);
}

export function translatorFor(locale: Locale): Translate {
  void loadLanguage(locale);
  return i18n.getFixedT(locale);
}
