import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform } from "@pocket/server/testing";

import { notificationsOn, WITH_NOTIFICATIONS } from "../support/notifications.ts";
import { inBrowser, plan, TODAY } from "../support/scenario.ts";

const planned = async (parent, child, more?) => ({
  id: occurrenceId(await plan(parent, child, more), TODAY),
});

async function settled(device) {
  await device.page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.keys(localStorage).some((key) => key.includes(".announced.")),
  );
  return Object.assign(device, { notifications: await notificationsOn(device) });
}

inBrowser(
  "what happened while the app was closed is told once, in two tabs too, and history not at all",
  async ({ server, open, parent, ava }) => {
    const chore = await planned(parent, ava);
    const child = await settled(await open(ava, WITH_NOTIFICATIONS));
    await child.page.goto("about:blank");
    await perform(parent, "approveOccurrence", { ...chore, rewardMinor: 500, reason: "Only the cups" });

    const secondTab = await child.page.context().newPage();
    await Promise.all([child.page, secondTab].map((page) => page.goto(server.url)));
    await child.hasBalance("5.00");
    await expect
      .poll(() => child.notifications)
      .toEqual([expect.stringMatching(/Mia.*Dishes.*5\.00.*Only the cups/)]);
    await child.page.reload();
    await child.hasBalance("5.00");
    assert.equal(child.notifications.length, 1);
  },
);

inBrowser("thirty approvals are one notification with their sum", async ({ open, owner, parent, ava }) => {
  for (let at = 0; at < 30; at++)
    await perform(
      ava.call,
      "markDone",
      await planned(parent, ava, { title: `Chore ${at}`, rewardMinor: 1000 }),
    );
  const [child, mia] = [await settled(await open(ava, WITH_NOTIFICATIONS)), await open(owner)];
  await mia.press("Approvals", /^Approve 30/);
  await child.hasBalance("300.00");
  await expect.poll(() => child.notifications).toEqual([expect.stringMatching(/^Mia.*30 chores.*300\.00/)]);
});

inBrowser(
  "news needs no permission, and reading it clears the badge on every device",
  async ({ open, parent, ava }) => {
    const [phone, tablet] = [await open(ava), await open(ava)];
    await phone.press("News");
    await phone.shows("No news");
    await phone.press("Back");
    const chore = await planned(parent, ava);
    await perform(parent, "approveOccurrence", chore);
    await perform(parent, "undoApproval", chore);
    await expect(tablet.control("button", "News, 3 unread")).toBeVisible();
    await phone.press("News, 3 unread");
    await expect(phone.all("news-item")).toHaveCount(3);
    await phone.page.screenshot({ path: "test-results/news.png" });
    await expect(tablet.control("button", /^News$/)).toBeVisible();
    await phone.all("news-item").filter({ hasText: "approved" }).first().click();
    await expect.poll(() => phone.page.url()).toContain(chore.id);
  },
);
