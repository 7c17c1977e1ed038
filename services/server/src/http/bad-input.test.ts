import assert from "node:assert/strict";
import { test } from "node:test";

import { isRefusalCode, largestEntryMinor, readTypedAmount } from "@pocket/rules";
import fc from "fast-check";

import { onBothDatabases } from "../testing/scenarios.ts";
import { loggable } from "./errors.ts";

const RUNS = Number(process.env.FUZZ_RUNS ?? 20);

onBothDatabases("broken and oversized requests are refused with the cause", async ({ server, owner }) => {
  const post = async (path, body) => {
    const headers = { "content-type": "application/json", authorization: `Bearer ${owner.token}` };
    return (await (await fetch(server.url + path, { method: "POST", headers, body })).json()).code;
  };
  assert.equal(await post("/transactions", "{"), "invalid");
  assert.equal(await post("/transactions", '{"__proto__":{}}'), "invalid");
  assert.equal(await post("/transactions", JSON.stringify({ note: "x".repeat(65536) })), "too_large");
  assert.equal(await post("/transactions/%E0%A4%A/undo", "{}"), "invalid");
});

test("the amount reader answers any text with an exact amount or a refusal", () => {
  const typed = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.constantFrom(..."0123456789.,  -+kr€'") }),
  );
  const answers = (text, currency, locale) => {
    const read = readTypedAmount(text, currency, locale);
    if (!read.ok) return isRefusalCode(read.refusal.code);
    const digits = (each) =>
      each
        .normalize("NFKC")
        .replace(/\D/g, "")
        .replace(/^0+|0+$/g, "");
    return (
      read.amountMinor <= largestEntryMinor(currency) && digits(String(read.amountMinor)) === digits(text)
    );
  };
  fc.assert(
    fc.property(typed, fc.constantFrom("DKK", "JPY", "KWD"), fc.constantFrom("en", "de", "da"), answers),
    { seed: 1, numRuns: RUNS * 500 },
  );
});

test("a log line says where a failure happened, but not what its message quoted", () => {
  assert.doesNotMatch(
    JSON.stringify(loggable(new SyntaxError('"my secret note" is not valid JSON'))),
    /secret/,
  );
});
