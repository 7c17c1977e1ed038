import type { Formats, Translate } from "@pocket/i18n";
import { type Absence, type Day, weekdayOf } from "@pocket/rules";

const DAYS_NAMED = 4;
const NO_BREAK = "\u00a0";

export function daysWords(days: readonly Day[], t: Translate, format: Formats): string {
  const rest = days.length - DAYS_NAMED;
  const named = (rest > 1 ? days.slice(0, DAYS_NAMED) : days)
    .map((day) => format.shortDay(day).replaceAll(" ", NO_BREAK))
    .join("; ");
  return rest > 1 ? t("chores.andMore", { days: named, rest }) : named;
}

export function awayWords(
  { from, until, everyWeeks }: Pick<Absence, "from" | "until" | "everyWeeks">,
  t: Translate,
  format: Formats,
): string {
  if (!everyWeeks) return format.range({ from, until });
  const weekdays = [...new Set([from, until])].map((day) => format.weekday(weekdayOf(day), "short"));
  return `${t(`away.repeats.every${everyWeeks}`)}: ${weekdays.join(" – ")}`;
}
