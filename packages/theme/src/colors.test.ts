import assert from "node:assert/strict";
import { test } from "node:test";

import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

import { colors, memberColors, textColorOn, tones } from "./colors.ts";

extend([a11y]);

function assertReadable(text: string, ground: string): void {
  assert.ok(colord(text).contrast(ground) >= 4.5, `${text} on ${ground}`);
}

test("every tone is readable on the page, on cards, on its tint and under white", () => {
  for (const tone of Object.values(tones)) {
    for (const ground of [colors.page, colors.surface, colors.track, colors.white])
      assertReadable(tone.strong, ground);
    assertReadable(tone.onTint, tone.tint);
  }
});

test("twelve distinct member colours carry white initials", () => {
  assert.equal(new Set(memberColors).size, 12);
  for (const color of memberColors) {
    assert.equal(textColorOn(color), colors.white);
    assertReadable(colors.white, color);
  }
});

test("initials are readable on a colour from outside the palette", () => {
  for (const color of ["#ffffff", "#ffff00", "#ff0000", "#808080", "#0000ff"])
    assertReadable(textColorOn(color), color);
});
