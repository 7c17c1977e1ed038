import { useToday } from "@pocket/client";
import { type Formats, type Translate, useFormat, useText } from "@pocket/i18n";
import {
  type Allowance,
  changeOutlook,
  type Day,
  type DayRange,
  type Goal,
  type Payday,
  type PendingChange,
  type Rhythm,
  weekdayOf,
} from "@pocket/rules";

/** "every Monday", "every second Monday" or "on day 12 of each month". */
export function paydayWords(
  { frequency, weekday = 1, monthDay }: Rhythm,
  t: Translate,
  format: Formats,
): string {
  return t(`allowance.rhythm.${frequency}`, { weekday: format.weekday(weekday, "long"), day: monthDay });
}

/** Why nothing of a payout goes to this goal, if that is so. */
export function restingWords(goal: Goal | undefined, t: Translate): string | undefined {
  if (goal?.status !== "bought" && goal?.status !== "achieved") return undefined;
  return t(goal.status === "bought" ? "allowance.shareRests" : "allowance.shareFull", { goal: goal.name });
}

export interface PaydayWording {
  t: Translate;
  format: Formats;
  today: Day;
  /** Days name their year unless it is this one. */
  day(day: Day): string;
  longDay(day: Day): string;
  days(range: DayRange): string;
  /** "20.00 on Monday 25 January". */
  payday(payday: Payday): string;
  /** "20.00 every Monday". */
  terms(terms: Rhythm & { amountMinor: number }): string;
}

// A line that ends in "1." reads like the end of a sentence.
const unbroken = (day: string): string => day.replace(". ", ".\u00a0");

export function usePaydayWording(): PaydayWording {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const isThisYear = (date: Day): boolean => date.slice(0, 4) === today.slice(0, 4);
  const day = (date: Day): string => unbroken(isThisYear(date) ? format.dayAndMonth(date) : format.day(date));
  const longDay = (date: Day): string =>
    isThisYear(date)
      ? format.longDay(date)
      : `${format.weekday(weekdayOf(date), "long")} ${format.day(date)}`;
  return {
    t,
    format,
    today,
    day,
    longDay,
    days({ from, until }) {
      const name = isThisYear(from) && isThisYear(until) ? day : format.day;
      return from === until ? name(from) : `${name(from)} – ${name(until)}`;
    },
    payday: ({ date, amountMinor }) =>
      t("allowance.next", { amount: format.money(amountMinor), day: longDay(date) }),
    terms: (terms) => `${format.money(terms.amountMinor)} ${paydayWords(terms, t, format)}`,
  };
}

/** "20.00 until 24 January. 11.42 on 25 January for the 4 days between. Then 20.00 every Friday, from 29 January." */
export function changeSentences(
  allowance: Allowance,
  pending: PendingChange,
  words: PaydayWording,
): string[] {
  const { t, format, day } = words;
  const { formerUntil, daysBetween, bridge, first } = changeOutlook(allowance, pending, format.currency);
  const count = Math.abs(daysBetween);
  const between = bridge
    ? t("allowance.change.bridge", { count, amount: format.money(bridge.amountMinor), day: day(bridge.date) })
    : count > 0 && t(daysBetween > 0 ? "allowance.change.gap" : "allowance.change.overlap", { count });
  const terms = words.terms({ ...allowance, ...first });
  return [
    t("allowance.change.former", { amount: format.money(pending.former.amountMinor), day: day(formerUntil) }),
    between,
    t("allowance.change.thenFrom", { terms, day: day(first.date) }),
  ].filter((sentence) => typeof sentence === "string");
}
