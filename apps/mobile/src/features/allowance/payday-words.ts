import type { Formats, Translate } from "@pocket/i18n";
import type { PaydayRule } from "@pocket/rules";

/** "Every Monday", "Every second Monday" or "On day 12 of each month". */
export function paydayWords(
  { frequency, weekday = 1, monthDay }: PaydayRule,
  t: Translate,
  format: Formats,
): string {
  return t(`allowance.rhythm.${frequency}`, { weekday: format.weekday(weekday, "long"), day: monthDay });
}
