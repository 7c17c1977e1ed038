import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { plainAmount, readTypedAmount } from "./typed-amount.ts";

const CASES = {
  "de DKK": {
    "4,60": 460,
    "4,6": 460,
    "3.000": 300000,
    "1.234,50": 123450,
    "12.50": 1250,
    "1.2.3": "amount_separators",
  },
  "da DKK": {
    "12,-": 1200,
    "kr. 20": 2000,
    "20 €": "amount_currency",
    "20 eur": "amount_currency",
    $20: "amount_currency",
    "20 DKK": 2000,
    "20 kroner": 2000,
    "2k": "amount_unreadable",
    "١٢٫٥٠": 1250,
    "١٬٢٣٤٫٥": 123450,
    "\u202d12.50\u202c": 1250,
    "1 234,50": 123450,
    "1,234.50": 123450,
    "50 øre": "amount_unreadable",
  },
  "en DKK": {
    "1.000,-": 100000,
    "2.125": "amount_decimals",
    "2,125": 212500,
    "-5": "amount_zero",
    "100001": "amount_too_large",
    "": "required",
  },
  "de EUR": { "20 €": 2000, "4,50 Euro": 450, "20 kr.": "amount_currency" },
  "en CAD": { $20: 2000, CA$20: 2000, US$20: "amount_currency", "20 dollars": 2000 },
  "en JPY": { "700": 700, "700.5": "amount_decimals" },
  "en KWD": { "2.125": 2125 },
};

for (const [setting, cases] of Object.entries(CASES)) {
  const [locale, currency] = setting.split(" ");
  for (const [typed, expected] of Object.entries(cases)) {
    test(`"${typed}" in ${setting} gives ${expected}`, () => {
      const read = readTypedAmount(typed, currency, locale);
      assert.equal(read.ok ? read.amountMinor : read.refusal.code, expected);
    });
  }
}

test("an amount that is reopened and saved again stays the same", () => {
  const survives = (amountMinor, currency, locale) =>
    readTypedAmount(plainAmount(amountMinor, currency, locale), currency, locale).amountMinor === amountMinor;
  fc.assert(
    fc.property(
      fc.nat(100_000),
      fc.constantFrom("DKK", "JPY", "KWD"),
      fc.constantFrom("en", "de", "da"),
      survives,
    ),
    { seed: 1 },
  );
});
