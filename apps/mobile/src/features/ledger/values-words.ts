import type { EntryWording } from "@pocket/i18n";
import { type EntryValues, type Line, LINES } from "@pocket/rules";

/** What an entry's screens are headed by. A category, such as "Other", would not say that money was spent. */
export function headingWords(line: Line, { t }: Pick<EntryWording, "t">): string {
  return t(`terms.lines.${LINES[line].type === "spend" ? "spend" : line}`);
}

/** Each value that is given: "−80.00", "Clothes", "Jacket", "4 Jan 2027". */
export function valuesWords(
  values: { [Name in keyof EntryValues]?: EntryValues[Name] | null },
  { t, format }: Pick<EntryWording, "t" | "format">,
): string[] {
  const { amountMinor, totalMinor, category, note, date } = values;
  return [
    typeof totalMinor === "number"
      ? format.money(totalMinor)
      : amountMinor && format.signedMoney(amountMinor),
    category && t(`terms.lines.${category}`),
    note,
    date && format.day(date),
  ].flatMap((each) => each || []);
}
