import { expect } from "@playwright/test";

import { inBrowser } from "../support/scenario.ts";

inBrowser(
  "a keyboard that lies over the page, as Safari's does, leaves the pinned button in view",
  async ({ open, ava }) => {
    const child = await open(ava);
    await child.press("Add spending");
    const bottom = () =>
      child.page
        .getByRole("button")
        .last()
        .evaluate((button) => button.getBoundingClientRect().bottom);
    const leave = (height) =>
      child.page.evaluate((value) => {
        Object.defineProperty(visualViewport, "height", { value, configurable: true });
        visualViewport.dispatchEvent(new Event("resize"));
      }, height);
    await leave(500);
    await expect.poll(bottom).toBeLessThan(500);
    await leave(844);
    await expect.poll(bottom).toBeGreaterThan(800);
  },
);
