import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import { Household } from "../../packages/rules/src/testing/household.ts";

const CASES = JSON.parse(
  String(gunzipSync(readFileSync(join(import.meta.dirname, "allowances-1.0.0.json.gz")))),
);

function opened({ today, stored }) {
  const home = new Household(today);
  for (const [kind, records] of Object.entries(stored))
    home.records[kind] = new Map(records.map((record) => [record.id, record]));
  return home;
}

function paysUntil(home, until) {
  home.goTo(until);
  return home.all("transactions").map(({ date, amountMinor }) => `${date} ${amountMinor}`);
}

test("every allowance that 1.0.0 stored goes on paying and saving what 1.0.0 would have", () => {
  for (const each of CASES) assert.deepEqual(paysUntil(opened(each), each.until), each.pays);
});

test("an edit of something else changes none of those payouts", () => {
  for (const each of CASES) {
    const home = opened(each);
    home.must("editAllowance", { tiedToChores: true });
    assert.deepEqual(paysUntil(home, each.until), each.pays);
  }
});

test("before a later start that 1.0.0 stored, an edit replaces the rule", () => {
  const waiting = CASES.filter(
    ({ today, stored: { allowances } }) => allowances[0].lastPaidFor && allowances[0].startDate > today,
  );
  assert.ok(waiting.length > 5);
  for (const each of waiting) {
    const home = opened(each);
    home.must("editAllowance", { amountMinor: 9999, raise: null });
    assert.equal(home.all("allowances")[0].pending, undefined);
    assert.equal(paysUntil(home, each.until)[0], each.pays[0]?.replace(/ .*/, " 9999"));
  }
});
