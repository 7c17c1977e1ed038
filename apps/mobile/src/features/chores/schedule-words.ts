import type { Formats, Translate } from "@pocket/i18n";
import { dayOfMonth, type Schedule } from "@pocket/rules";

export function scheduleWords(
  { repeat, weekdays, everyWeeks, dueDate, endDate }: Schedule,
  t: Translate,
  format: Formats,
): string {
  const days = weekdays.map((weekday) => format.weekday(weekday, "short")).join(", ");
  const rhythm = {
    none: () => format.shortDay(dueDate),
    daily: () => t("chores.repeats.daily"),
    weekly: () => (everyWeeks === 2 ? t("chores.everySecondWeekOn", { days }) : days),
    monthly: () => t("chores.monthlyOn", { day: dayOfMonth(dueDate) }),
  }[repeat]();
  return endDate ? t("chores.untilDay", { rhythm, day: format.day(endDate) }) : rhythm;
}
