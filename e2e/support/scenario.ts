import assert from "node:assert/strict";
import { after, test } from "node:test";

import { newFamily, perform, startTestServer } from "@pocket/server/testing";

import { Device, launchChromium, NEEDS_CHROMIUM, webRoot } from "./browser.ts";

export const TODAY = "2026-10-06";

let browser;
after(async () => (await browser)?.close());

/** A test in Chromium against a real server whose clock stands on a Tuesday. A script error on any device fails it. */
export function inBrowser(title, run, serverOptions = {}) {
  test(title, NEEDS_CHROMIUM, async (t) => {
    browser ??= launchChromium();
    const server = await startTestServer({ now: `${TODAY}T10:00:00Z`, webRoot, ...serverOptions });
    const devices = [];
    t.after(() => Promise.all(devices.map(({ page }) => page.context().close())).then(server.close));
    const open = async (member, { url = server.url, ...options } = {}) =>
      devices[devices.push(await Device.open(await browser, url, member, options)) - 1];
    try {
      await run({ server, open, cleanUp: t.after.bind(t), ...(await newFamily(server)) });
    } catch (error) {
      for (const [at, { page }] of devices.entries())
        await page.screenshot({
          path: `test-results/failed/${title.slice(0, 20).replace(/\W+/g, "-")}-${at}.png`,
        });
      throw error;
    }
    assert.deepEqual(
      devices.flatMap(({ errors }) => errors),
      [],
    );
  });
}

export function give(parent, child, amountMinor, more?) {
  return perform(parent, "recordEntry", {
    childId: child.id,
    type: amountMinor > 0 ? "deposit" : "spend",
    amountMinor,
    date: TODAY,
    ...more,
  });
}

export function plan(parent, child, more?) {
  return perform(parent, "addChore", {
    childId: child.id,
    title: "Dishes",
    rewardMinor: 1500,
    repeat: "none",
    dueDate: TODAY,
    ...more,
  });
}
