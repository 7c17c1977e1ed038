import assert from "node:assert/strict";
import { test } from "node:test";

import { editBetween, requireUnchanged } from "./edit.ts";

const seen = { name: "Ava", color: "red", days: [1, 3], note: "Hi" };

test("an edit holds the changed fields alone, and null for a cleared one", () => {
  assert.deepEqual(editBetween(seen, { ...seen, days: [1, 3], color: "blue", note: undefined }), {
    color: "blue",
    note: null,
    expect: { color: "red", note: "Hi" },
  });
});

test("someone's change to another field, or to the same value, is no conflict", () => {
  const edit = editBetween(seen, { ...seen, color: "blue" });
  assert.doesNotThrow(() => requireUnchanged(edit, { ...seen, name: "Eva" }, "tom"));
  assert.doesNotThrow(() => requireUnchanged(edit, { ...seen, color: "blue" }, "tom"));
});

test("someone's other change to the same field is refused with the field and their id", () => {
  const edit = editBetween(seen, { ...seen, days: [1] });
  assert.throws(() => requireUnchanged(edit, { ...seen, days: [1, 3, 5] }, "tom"), {
    refusal: { code: "stale", field: "days", details: { by: "tom" } },
  });
});
