import type { Formats } from "@pocket/i18n";
import { plainAmount, readTypedAmount, type RefusalCode, Refused } from "@pocket/rules";

// A whole number is typed like an amount of yen, and a rate's hundredths like cents.
const READ_LIKE = { whole: "JPY", hundredths: "EUR" } as const;

/** A count or a percentage as it was typed. It refuses with `code` what is not one. */
export function readNumber(
  typed: string,
  kind: keyof typeof READ_LIKE,
  { locale }: Formats,
  refusal: { code: RefusalCode; field: string },
): number {
  const read = readTypedAmount(typed.replace("%", ""), READ_LIKE[kind], locale);
  if (!read.ok) throw new Refused(refusal);
  return read.amountMinor;
}

export function editableRate(basisPoints: number, { locale }: Formats): string {
  return plainAmount(basisPoints, READ_LIKE.hundredths, locale).replace(/[.,]00$|0$/, "");
}

/** What `read` gives, or nothing while something that was typed cannot be read. */
export function ifReadable<Read>(read: () => Read): Read | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refused) return undefined;
    throw error;
  }
}
