import type { Locale } from "@pocket/rules";

import { choreStatuses } from "./chore-statuses.ts";
import { ledgerLines } from "./ledger-lines.ts";

const termsIn = (locale: Locale) => ({ lines: ledgerLines[locale], statuses: choreStatuses[locale] });

export const terms = { en: termsIn("en"), de: termsIn("de"), da: termsIn("da") };
