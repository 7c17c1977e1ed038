import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";
import { newFamily, plantHistory } from "@pocket/server/testing";

import { Device } from "../support/browser.ts";
import { soon } from "../support/processes.ts";
import { give, inBrowser } from "../support/scenario.ts";

inBrowser(
  "search reaches the whole history online and the cache offline, and the export downloads",
  async ({ server, open, familyId, parent, ava }) => {
    await give(parent, ava, 700, { note: "Æbler", date: "2025-01-02" });
    await plantHistory(server, familyId, ava.id, 600);
    await give(parent, ava, 900, { note: "More æbler" });
    const child = await open(ava);
    await child.press("My money");
    await child.setOffline(true);
    await child.type({ Search: " ÆBLER" });
    await child.lists("entry", "More æbler");
    await child.shows("Older history needs a connection");
    await child.setOffline(false);
    await child.lists("entry", "More æbler", "Æbler");

    const download = child.page.waitForEvent("download");
    await child.press(/^More$/, "Export");
    assert.equal((await download).suggestedFilename(), "Pocket Money Ava.csv");
    assert.equal(
      readFileSync(await (await download).path(), "utf8")
        .trim()
        .split("\r\n").length,
      603,
    );
  },
);

inBrowser(
  "a long ledger scrolls to its oldest entry, and keeps its place under another screen",
  async ({ server, open, familyId, parent, ava }) => {
    await give(parent, ava, 700, { note: "The very first", date: "2015-01-02" });
    await plantHistory(server, familyId, ava.id, 130);
    const child = await open(ava);
    await child.press("My money");
    await child.all("entry").first().hover();
    assert.ok((await child.all("entry").count()) < 30);
    const oldest = child.all("entry").filter({ hasText: "The very first" });
    await soon(async () => {
      await child.page.mouse.wheel(0, 3000);
      await expect(oldest).toBeInViewport({ ratio: 1, timeout: 100 });
    });

    await oldest.click();
    await expect(child.all("entry")).toHaveCount(0);
    for (let step = 0; step < 12; step++) {
      await child.page.keyboard.press("Tab");
      await expect(child.page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
    }
    await child.press("Back");
    await expect(oldest).toBeInViewport({ ratio: 1 });
  },
);

inBrowser("a currency without decimals shows none, and refuses them", async ({ server, open }) => {
  const { parent, ava } = await newFamily(server, { currency: "JPY" });
  await give(parent, ava, 1000);
  const child = await open(ava);
  await child.press("Add spending");
  await child.type({ Amount: "700.5" });
  await child.press("Save");
  await child.shows("Too many decimals for this currency. Write it like 12.");
  await child.type({ Amount: "700" });
  await child.press("Spend ¥700");
  await child.hasBalance("¥300");
});

inBrowser(
  "the app reopens offline with its queue, and of two tabs one sends",
  async ({ open, owner, parent, ava }) => {
    await give(parent, ava, 1000);
    const child = await open(ava, { serviceWorkers: "allow" });
    await child.hasBalance("10.00");
    await child.page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        Object.keys(localStorage).some((key) => key.endsWith("manifest")),
    );
    await child.setOffline(true);
    await child.press("Add spending");
    await child.type({ Amount: "3" });
    await child.page.keyboard.press("Enter");
    await child.hasBalance("7.00");
    await child.page.reload();
    await child.shows("Offline. 1 change is waiting.");

    const tab = new Device(await child.page.context().newPage());
    await tab.page.goto(child.page.url());
    await tab.press("Add spending");
    await tab.type({ Amount: "2" });
    await tab.press("Spend");
    await child.hasBalance("5.00");
    await child.setOffline(false);
    await (await open(owner)).hasBalance("5.00");
    for (const each of [child, tab]) await each.lacks(/^Pending$/);
  },
);

inBrowser("a spend can be recorded with the keyboard alone", async ({ open, parent, ava }) => {
  await give(parent, ava, 1000);
  const child = await open(ava);
  const { keyboard } = child.page;
  const tabTo = async (role, name) => {
    for (
      let presses = 0;
      presses < 30 &&
      !(await child.control(role, name).evaluate((control) => control === document.activeElement));
      presses++
    )
      await keyboard.press("Tab");
  };
  await tabTo("button", "Add spending");
  await keyboard.press("Enter");
  await expect(child.page.getByLabel("Amount", { exact: true })).toBeFocused();
  await keyboard.type("4");
  await tabTo("radio", "Games");
  await keyboard.press("Space");
  await tabTo("button", "Spend");
  await keyboard.press("Enter");
  await child.press("My money");
  await child.lists("entry", /Games−kr\.\s4\.00/, "Deposit");
});
