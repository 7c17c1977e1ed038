import type { Formats, Translate } from "@pocket/i18n";
import type { RegularWords } from "@pocket/rules";

import { editableRate } from "../typed-numbers.ts";

export function regularName({ note }: RegularWords, t: Translate): string {
  return note || t("allowance.interest");
}

/** "+50.00", "−79.00", or for interest that is still to come "1.5%". */
export function regularAmount(
  { amountMinor, basisPoints = 0 }: RegularWords,
  t: Translate,
  format: Formats,
): string {
  return amountMinor
    ? format.signedMoney(amountMinor)
    : t("allowance.regular.rateOf", { rate: editableRate(basisPoints, format) });
}
