import assert from "node:assert/strict";

import AxeBuilder from "@axe-core/playwright";

import { inBrowser, TODAY } from "../support/scenario.ts";
import { tour, TOURS } from "../support/tour.ts";

/** Runs in the page: what is cut off, split or sticks out, controls too small for a thumb, and keys in place of words. */
function layoutFaults() {
  const root = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const texts = shown("[dir=auto]");
  const splitWords = (node) =>
    [...(node.data ?? "").matchAll(/(?<!\p{L})\p{L}{2,12}(?!\p{L})/gu)].filter(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  return [
    ...texts.flatMap((text) => [...text.childNodes].flatMap(splitWords)).map(([word]) => `split: ${word}`),
    ...texts
      .filter(
        (text) =>
          text.scrollWidth > text.clientWidth + 1 ||
          (text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text)),
      )
      .map((text) => `clipped: ${text.textContent}`),
    ...texts
      .filter((text) => /\{\{|undefined|NaN|^[a-z]+\.[a-z]\w+/.test(text.textContent))
      .map((text) => `untranslated: ${text.textContent}`),
    // A phone refuses text that is not inside a Text.
    ...[...root.querySelectorAll("div, button")]
      .filter(
        (view) =>
          !view.closest("[dir=auto]") &&
          [...view.childNodes].some((node) => node instanceof Text && node.data),
      )
      .map((view) => `loose text: ${view.textContent}`),
    ...shown("button, a, input, [role=radio], [role=checkbox], [role=switch]")
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `small: ${control.ariaLabel ?? control.textContent}`),
  ];
}

/** Runs in the page. A phone's large-text setting scales type, and the room that rows keep for it. */
function enlargeText() {
  const scale = (owners, size) => {
    for (const { style } of owners)
      if (style?.getPropertyValue(size).endsWith("px"))
        style.setProperty(size, `calc(${style.getPropertyValue(size)} * 1.35)`);
  };
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const size of ["font-size", "line-height"]) scale(rules, size);
  scale(document.querySelectorAll("[style]"), "flex-basis");
}

/** tsx wraps inner functions in a helper that the page lacks. */
function runIn(page, script) {
  return page.evaluate(`((__name) => (${script})())((each) => each)`);
}

const NOW = `${TODAY}T10:00:00Z`;
const [locale = "de", width = "320", variant = "long"] = process.env.TOUR?.split(",") ?? [];

for (const feature of TOURS)
  inBrowser(
    `${feature}: every screen passes axe, fits and has thumb-sized controls (${locale}, ${width} wide)`,
    async ({ server, open }) => {
      const faults = [];
      async function visit(name, { page }) {
        if (variant === "large") await runIn(page, enlargeText);
        await page.waitForTimeout(300);
        await page.screenshot({ path: `test-results/${locale}-${width}/${name}.png` });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
        faults.push(
          ...[
            ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 150)}`),
            ...(await runIn(page, layoutFaults)),
          ].map((fault) => `${name}: ${fault}`),
        );
      }
      const viewport = { width: Number(width), height: Number(process.env.TOUR_HEIGHT ?? 844) };
      await tour(feature, {
        server,
        now: NOW,
        locale,
        visit,
        hasLongNames: variant === "long",
        open: (member, options) => open(member, { viewport, ...options }),
      });
      assert.deepEqual([...new Set(faults)], []);
    },
  );
