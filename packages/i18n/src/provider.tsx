import type { Locale, Refusal } from "@pocket/rules";
import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { type Formats, formatsFor } from "./formats.ts";
import { type NameOf, refusalText } from "./refusal-text.ts";
import { i18n, type Translate } from "./translator.ts";

const FormatsContext = createContext<Formats | undefined>(undefined);

export function LanguageProvider(props: {
  locale: Locale;
  region?: string;
  currency: string;
  children: ReactNode;
}): ReactElement {
  const { locale, currency, region } = props;
  const formats = useMemo(() => formatsFor(locale, currency, region), [locale, currency, region]);
  return <FormatsContext value={formats}>{props.children}</FormatsContext>;
}

export function useFormat(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error("This hook needs a LanguageProvider.");
  return formats;
}

export function useText(): Translate {
  return useTranslation(undefined, { i18n, lng: useFormat().locale }).t;
}

export function useRefusalText(nameOf: NameOf): (refusal: Refusal) => string {
  const format = useFormat();
  return useCallback((refusal) => refusalText(refusal, format, nameOf), [format, nameOf]);
}
