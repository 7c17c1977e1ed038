import assert from "node:assert/strict";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { ESLint } from "eslint";

const eslint = new ESLint({ cwd: fileURLToPath(new URL("../..", import.meta.url)) });

async function complaints(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ messageId }) => messageId);
}

for (const [file, imported, expected] of [
  ["apps/mobile/src/frame/a.ts", "../features/ledger/index.ts", ["upward"]],
  ["apps/mobile/src/features/ledger/list/a.ts", "../../chores/index.ts", ["upward"]],
  ["apps/mobile/src/features/chores/a.ts", "../ledger/looks.ts", ["inside"]],
  ["apps/mobile/src/features/chores/a.ts", "../ledger/index.ts", []],
  ["packages/rules/src/core/a.ts", "../chores/plan.ts", ["upward"]],
  ["packages/rules/src/ledger/a.ts", "../commands.ts", ["upward"]],
])
  test(`lint ${expected.length > 0 ? "refuses" : "allows"} ${imported} in ${file}`, async () => {
    assert.deepEqual(await complaints(file, `export * from "${imported}";`), expected);
  });

test("lint refuses a rule that catches", async () => {
  const code = "try { JSON.parse(''); } catch { JSON.parse('1'); }";
  assert.deepEqual(await complaints("packages/rules/src/ledger/a.ts", code), ["restrictedSyntax"]);
});
