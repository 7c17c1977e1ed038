import type { Refusal, RefusalCode } from "../core/refusal.ts";
import { plainTyping } from "../core/typing.ts";
import type { Locale } from "../records/family.ts";
import { decimalsOf, largestEntryMinor } from "./currency.ts";
import { withoutUnit } from "./units.ts";

export type TypedAmount = { ok: true; amountMinor: number } | { ok: false; refusal: Refusal };

const GROUPING_MARK: Record<Locale, string> = { en: ",", de: ".", da: "." };
export const DECIMAL_MARK: Record<Locale, string> = { en: ".", de: ",", da: "," };

const LONGEST_TEXT = 40;

/** Splits at the decimal mark, if there is one. */
function split(number: string, locale: Locale): [whole: string, fraction: string] {
  const at = Math.max(number.lastIndexOf("."), number.lastIndexOf(","));
  if (at < 0) return [number, ""];
  const [whole, mark, rest] = [number.slice(0, at), number.charAt(at), number.slice(at + 1)];
  const startsAGroup = mark === GROUPING_MARK[locale] && /^[1-9]\d{0,2}$/.test(whole) && rest.length === 3;
  return whole.includes(mark) || startsAGroup ? [number, ""] : [whole, rest];
}

/** Reads an amount as people type it, as a size of zero or more. It never rounds. */
export function readTypedAmount(typed: string, currency: string, locale: Locale): TypedAmount {
  const refused = (code: RefusalCode, details?: Refusal["details"]): TypedAmount => ({
    ok: false,
    refusal: { code, details },
  });
  const text = plainTyping(typed).trim();
  if (text === "") return refused("required");
  if (text.length > LONGEST_TEXT) return refused("amount_unreadable");

  const bare = withoutUnit(
    text
      .normalize("NFKC")
      .toLowerCase()
      .replace(/^\+\s*/, ""),
    currency,
  );
  if (bare === undefined) return refused("amount_currency");
  const number = bare
    // Arabic keypads have marks of their own, which leave no doubt.
    .replace(/٫/g, DECIMAL_MARK[locale])
    .replace(/٬/g, " ")
    // A dash stands for the decimals, so in "1.000,-" the point can only group.
    .replace(/^([1-9]\d{0,2})[.,](?=\d{3}[.,][-–—])/, "$1")
    .replace(/[.,][-–—]{1,2}$/, "")
    .replace(/[\s'’]+/g, " ");
  if (/^[-−–] ?[\d.,]/.test(number)) return refused("amount_zero");
  if (!/^[\d., ]+$/.test(number) || !/\d/.test(number)) return refused("amount_unreadable");

  const [whole, fraction] = split(number, locale);
  const isWellGrouped = /^\d*$|^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/.test(whole);
  if (!isWellGrouped || !/^\d*$/.test(fraction)) return refused("amount_separators");

  const decimals = decimalsOf(currency);
  if (fraction.length > decimals) return refused("amount_decimals", { decimals });

  const amountMinor = Number(whole.replace(/\D/g, "") + fraction.padEnd(decimals, "0"));
  const limitMinor = largestEntryMinor(currency);
  return amountMinor > limitMinor ? refused("amount_too_large", { limitMinor }) : { ok: true, amountMinor };
}

/** An amount without grouping or currency, for a text field or a spreadsheet cell. */
export function plainAmount(amountMinor: number, currency: string, locale: Locale): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, "0");
  const size = decimals
    ? digits.slice(0, -decimals) + DECIMAL_MARK[locale] + digits.slice(-decimals)
    : digits;
  return amountMinor < 0 ? `-${size}` : size;
}
