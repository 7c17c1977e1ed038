import { type Locale, type Refusal, remembering } from "@pocket/rules";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { type Formats, formatsFor } from "./formats.ts";
import { type NameOf, refusalText } from "./refusal-text.ts";
import { i18n, loadLanguage, type Translate } from "./translator.ts";

const LanguageContext = createContext<{ formats: Formats; t: Translate } | undefined>(undefined);

export function LanguageProvider(props: {
  locale: Locale;
  region?: string;
  currency: string;
  children: ReactNode;
}): ReactElement | null {
  const { currency, region } = props;
  const locale = useArrivedLanguage(props.locale);
  // Once for the whole app, since the hook is too costly for every row of a list.
  const { t } = useTranslation(undefined, { i18n, lng: locale, useSuspense: false });
  const language = useMemo(
    () => locale && { t: withPlainWordsKept(t), formats: formatsFor(locale, currency, region) },
    [t, locale, currency, region],
  );
  return language ? <LanguageContext value={language}>{props.children}</LanguageContext> : null;
}

/** Looking a word up takes longer than drawing it. */
function withPlainWordsKept(t: Translate): Translate {
  const lookUp = t as (key: string, values?: object) => string;
  const plain = remembering((key) => lookUp(key));
  return ((key: string, values?: object) => (values ? lookUp(key, values) : plain(key))) as Translate;
}

/** The wanted language once it has arrived, and until then the one before it. */
function useArrivedLanguage(wanted: Locale): Locale | undefined {
  const [arrived, setArrived] = useState<Locale>();
  const arrival = useMemo(() => loadLanguage(wanted), [wanted]);
  if (!arrival && arrived !== wanted) setArrived(wanted);
  useEffect(() => {
    let isWanted = true;
    void arrival?.then(() => isWanted && setArrived(wanted));
    return () => void (isWanted = false);
  }, [arrival, wanted]);
  return arrived;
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
