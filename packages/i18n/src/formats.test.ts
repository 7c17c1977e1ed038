import assert from "node:assert/strict";
import { test } from "node:test";

import { REFUSAL_CODES } from "@pocket/rules";

import { formatsFor } from "./formats.ts";
import { refusalText } from "./refusal-text.ts";

test("amounts follow the language and the currency's own decimals", () => {
  assert.equal(formatsFor("de", "DKK").money(123450), "1.234,50\u00a0kr.");
  assert.equal(formatsFor("en", "DKK").money(2000), "kr.\u00a020.00");
  assert.equal(formatsFor("da", "USD").money(2000), "20,00\u00a0$");
  assert.equal(formatsFor("en", "JPY").signedMoney(-700), "−¥700");
});

test("every refusal has words in every language, with no blank left", () => {
  const amounts = { availableMinor: 1, shortMinor: 1, amountMinor: 1, savedMinor: 1, limitMinor: 1 };
  const details = {
    ...amounts,
    triesLeft: 2,
    limit: 9,
    paid: 2,
    name: "Sam",
    currency: "ISK",
    typedIn: "DKK",
    minutes: 5,
    decimals: 2,
    reference: "r",
    date: "2026-10-06",
    status: "done",
  };
  for (const locale of ["en", "de", "da"]) {
    for (const code of REFUSAL_CODES) {
      assert.doesNotMatch(
        refusalText({ code, details }, formatsFor(locale, "DKK"), () => undefined),
        /\{\{|^errors\./,
      );
    }
  }
});
