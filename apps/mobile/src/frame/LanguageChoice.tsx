import { LANGUAGE_NAMES, useFormat, useText } from "@pocket/i18n";
import { type Locale, LOCALES } from "@pocket/rules";
import { Segments } from "@pocket/ui";
import type { ReactElement } from "react";

export function LanguageChoice({ onChange }: { onChange: (locale: Locale) => unknown }): ReactElement {
  const options = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <Segments
      label={useText()("account.language")}
      options={options}
      value={useFormat().locale}
      onChange={onChange}
    />
  );
}
