import type { Locale, Refusal } from "@pocket/rules";
import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { type Formats, formatsFor } from "./formats.ts";
import { type NameOf, refusalText } from "./refusal-text.ts";
import { i18n, type Translate } from "./translator.ts";

const LanguageContext = createContext<{ formats: Formats; t: Translate } | undefined>(undefined);

export function LanguageProvider(props: {
  locale: Locale;
  region?: string;
  currency: string;
  children: ReactNode;
}): ReactElement {
  const { locale, currency, region } = props;
  // Once for the whole app, since the hook is too costly for every row of a list.
  const { t } = useTranslation(undefined, { i18n, lng: locale });
  const language = useMemo(
    () => ({ t, formats: formatsFor(locale, currency, region) }),
    [t, locale, currency, region],
  );
  return <LanguageContext value={language}>{props.children}</LanguageContext>;
}

function useLanguage(): { formats: Formats; t: Translate } {
  const language = useContext(LanguageContext);
  if (!language) throw new Error("This hook needs a LanguageProvider.");
  return language;
}

export function useFormat(): Formats {
  return useLanguage().formats;
}

export function useText(): Translate {
  return useLanguage().t;
}

export function useRefusalText(nameOf: NameOf): (refusal: Refusal) => string {
  const format = useFormat();
  return useCallback((refusal) => refusalText(refusal, format, nameOf), [format, nameOf]);
}
