import { useClientState } from "@pocket/client";
import { regionalDefaults } from "@pocket/device";
import { LanguageProvider, supportedLocale, useText } from "@pocket/i18n";
import type { Locale } from "@pocket/rules";
import { UiProvider } from "@pocket/ui";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform } from "react-native";

import { Fault } from "./Fault.tsx";

/** Without a member's language and a family's currency, the device's are used. */
export function Language(props: { locale?: Locale; currency?: string; children: ReactNode }): ReactElement {
  const [defaults] = useState(regionalDefaults);
  const chosen = useClientState((state) => state.locale);
  const locale = props.locale ?? chosen ?? supportedLocale(defaults.languageCode);
  const currency = props.currency ?? defaults.currency;
  useEffect(() => {
    // Screen readers and hyphenation follow it.
    if (Platform.OS === "web") document.documentElement.lang = locale;
  }, [locale]);
  return (
    <LanguageProvider locale={locale} region={defaults.region} currency={currency}>
      <LabelledUi>{props.children}</LabelledUi>
    </LanguageProvider>
  );
}

function LabelledUi({ children }: { children: ReactNode }): ReactElement {
  const t = useText();
  const labels = useMemo(
    () => ({
      back: t("common.back"),
      close: t("common.close"),
      cancel: t("common.cancel"),
      done: t("common.done"),
      retry: t("common.retry"),
      loading: t("common.loading"),
      pending: t("common.pending"),
      showPassword: t("common.showPassword"),
      hidePassword: t("common.hidePassword"),
    }),
    [t],
  );
  return (
    <UiProvider labels={labels}>
      <ErrorBoundary FallbackComponent={Fault}>{children}</ErrorBoundary>
    </UiProvider>
  );
}
