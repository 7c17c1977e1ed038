import {
  type Day,
  type DayRange,
  daysBetween,
  decimalsOf,
  type Instant,
  type Locale,
  type Month,
  plainAmount,
  readTypedAmount,
  remembering,
  type TypedAmount,
} from "@pocket/rules";

import { type MessageKey, translatorFor } from "./translator.ts";

const SUNDAY_FIRST_REGIONS = (
  "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE " +
  "PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW"
).split(" ");
const NEARBY_DAYS = ["common.yesterday", "common.today", "common.tomorrow"] as const;

export interface Formats {
  locale: Locale;
  currency: string;
  currencySign: string;
  firstWeekday: number;
  money(minor: number): string;
  signedMoney(minor: number): string;
  readAmount(text: string): TypedAmount;
  editableAmount(minor: number): string;
  day(day: Day): string;
  shortDay(day: Day): string;
  range(range: DayRange): string;
  dayAndMonth(day: Day): string;
  longDay(day: Day): string;
  relativeDay(day: Day, today: Day): string;
  month(month: Month): string;
  shortMonth(month: Month): string;

  weekday(weekday: number, width: "long" | "short"): string;
  moment(instant: Instant): string;
}

/** Numbers follow the language alone. English dates also follow the device's region. */
export function formatsFor(locale: Locale, currency: string, region?: string): Formats {
  const decimals = decimalsOf(currency);
  const numbers = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  const money = (minor: number): string => {
    const size = numbers.format(Math.abs(minor) / 10 ** decimals);
    // Only the Danish formats know that the krone's sign has a point.
    return (minor < 0 ? "−" : "") + (currency === "DKK" ? size.replace(/kr\.?|DKK/, "kr.") : size);
  };

  const dateLocale = locale === "en" && region ? `en-${region}` : locale;
  const dates = (options: Intl.DateTimeFormatOptions): ((date: string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    // A day parses as midnight in UTC, so it is shown in UTC too.
    return remembering((date) =>
      (format ??= new Intl.DateTimeFormat(dateLocale, { timeZone: "UTC", ...options })).format(
        Date.parse(date),
      ),
    );
  };
  const word = remembering((key) => translatorFor(locale)(key as MessageKey));
  const day = dates({ day: "numeric", month: "short", year: "numeric" });
  const shortDay = dates({ weekday: "short", day: "numeric", month: "short" });
  const shortest = dates({ day: "numeric", month: "short" });
  const weekdays = {
    long: dates({ weekday: "long" }),
    short: dates({ weekday: "short" }),
  };

  return {
    locale,
    currency,
    currencySign: money(0)
      .replace(/0([.,]0+)?/, "")
      .trim(),
    firstWeekday: locale === "en" && SUNDAY_FIRST_REGIONS.includes(region ?? "") ? 7 : 1,
    money,
    signedMoney: (minor) => (minor > 0 ? "+" : "") + money(minor),
    readAmount: (text) => readTypedAmount(text, currency, locale),
    editableAmount: (minor) => plainAmount(minor, currency, locale),
    day,
    shortDay,
    dayAndMonth: dates({ day: "numeric", month: "long" }),
    longDay: dates({ weekday: "long", day: "numeric", month: "long" }),
    relativeDay(date, today) {
      const nearby = NEARBY_DAYS[daysBetween(today, date) + 1];
      if (nearby) return word(nearby);
      return date.slice(0, 4) === today.slice(0, 4) ? shortDay(date) : day(date);
    },
    month: dates({ month: "long", year: "numeric" }),
    shortMonth: dates({ month: "short" }),
    range: ({ from, until }) => (from === until ? shortest(from) : `${shortest(from)} – ${shortest(until)}`),
    // 2024 began on a Monday. Seven Danish names fit a row only without their full stops.
    weekday: (weekday, width) => weekdays[width](`2024-01-0${weekday}`).replace(".", ""),
    moment: dates({
      timeZone: undefined,
      day: "numeric",
      month: "short",
      year: "numeric",
      hour: "numeric",
      minute: "2-digit",
    }),
  };
}
