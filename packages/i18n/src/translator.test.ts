import assert from "node:assert/strict";
import { test } from "node:test";

import { formatsFor } from "./formats.ts";
import { html } from "./html.ts";
import { refusalText } from "./refusal-text.ts";

test("a sentence that ends on kroner has one full stop", () => {
  const text = refusalText(
    { code: "goal_short", details: { savedMinor: 450 } },
    formatsFor("da", "DKK"),
    String,
  );
  assert.match(text, /4,50\skr\.$/);
});

test("what people typed stays text in a page", () => {
  assert.equal(
    html`<b title="${'"'}">${["<i>", html`<br />`, false]}</b>`.markup,
    '<b title="&#34;">&#60;i&#62;<br /></b>',
  );
});
