import type { Formats } from "@pocket/i18n";
import type { Occurrence } from "@pocket/rules";

/** Their rewards together, unless they are all unpaid. */
export function worthWords(occurrences: readonly Occurrence[], format: Formats): string | undefined {
  const sumMinor = occurrences.reduce((sum, { rewardMinor }) => sum + rewardMinor, 0);
  return sumMinor > 0 ? format.money(sumMinor) : undefined;
}
