import type { Locale } from "@pocket/rules";

import { allowanceErrors } from "./allowance.ts";
import { choreErrors } from "./chores.ts";
import { familyErrors } from "./family.ts";
import { generalErrors } from "./general.ts";
import { ledgerErrors } from "./ledger.ts";
import { syncErrors } from "./sync.ts";

const errorsIn = (locale: Locale) => ({
  ...allowanceErrors[locale],
  ...choreErrors[locale],
  ...familyErrors[locale],
  ...generalErrors[locale],
  ...ledgerErrors[locale],
  ...syncErrors[locale],
});

export const errors = { en: errorsIn("en"), de: errorsIn("de"), da: errorsIn("da") };
