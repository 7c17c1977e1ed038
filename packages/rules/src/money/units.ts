import { isCurrency } from "./currency.ts";

const DOLLARS = "USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD";
const PESOS = "MXN ARS CLP COP CUP DOP UYU";

// Only what names a currency is dropped: "2k", "50 øre" and "50c" are other amounts than 2 and 50.
const UNITS: [names: string, currencies: string][] = [
  ["kr kroner krone kronen kronor", "DKK NOK SEK ISK CZK"],
  ["€ euro euros", "EUR"],
  ["dollar dollars", DOLLARS],
  ["$", `${DOLLARS} ${PESOS} BRL`],
  ["£ pound pounds", "GBP EGP GIP FKP SHP"],
  ["fr franken", "CHF"],
  ["¥ yen", "JPY CNY"],
  ...Object.entries({ zł: "PLN", kč: "CZK", ft: "HUF", "₹": "INR", "₩": "KRW", "₺": "TRY", "₴": "UAH" }),
  ...Object.entries({ "₪": "ILS", "₽": "RUB", "₫": "VND", "฿": "THB", r$: "BRL" }),
];

/** Whether the sign or word can mean the currency. Nothing, if it names no currency at all. */
function means(unit: string, currency: string): boolean | undefined {
  const currencies = UNITS.find(([names]) => names.split(" ").includes(unit))?.[1];
  if (currencies) return currencies.includes(currency);
  if (isCurrency(unit.toUpperCase())) return unit.toUpperCase() === currency;
  // "US$", "A$" and "CN¥" begin as their codes do.
  const [, country, sign] = /^([a-z]{1,2})([$£¥])$/.exec(unit) ?? [];
  return country && sign ? currency.startsWith(country.toUpperCase()) && means(sign, currency) : undefined;
}

/** The lower-case text without the currency at either end, or nothing if it names another currency. */
export function withoutUnit(text: string, currency: string): string | undefined {
  let isForeign = false;
  const bare = text.replace(/^([\p{L}\p{Sc}]+)\.?\s*|\s*([\p{L}\p{Sc}]+)\.?$/gu, (found, first, last) => {
    const isOwn = means(first ?? last, currency);
    isForeign ||= isOwn === false;
    return isOwn ? "" : found;
  });
  return isForeign ? undefined : bare;
}
