import assert from "node:assert/strict";
import { test } from "node:test";

import { formatsFor } from "./formats.ts";
import { html } from "./html.ts";
import { translatorFor } from "./translator.ts";

test("a sentence that ends on kroner has one full stop", () => {
  const amount = formatsFor("da", "DKK").money(450);
  assert.equal(
    translatorFor("da")("none", { defaultValue: "Du har {{amount}}. Godt.", amount }),
    "Du har 4,50\u00a0kr. Godt.",
  );
});

test("what people typed stays text in a page", () => {
  assert.equal(
    html`<b title="${'"'}">${["<i>", html`<br />`, false]}</b>`.markup,
    '<b title="&#34;">&#60;i&#62;<br /></b>',
  );
});
