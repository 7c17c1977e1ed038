import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { perform, synced } from "@pocket/server/testing";

import { give, inBrowser } from "../support/scenario.ts";

const stored = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));

/** Ben joins by typing his code, and Ava by her link while he is still in. He has 7.00, and she has 10.00. */
async function sharedTablet({ server, open, parent, ava, addChild }, options?) {
  const ben = await addChild("Ben");
  await give(parent, ben, 700, { note: "Secret" });
  await give(parent, ava, 1000);
  const tablet = await open(undefined, options);
  await tablet.press("I have a join code");
  await tablet.type({ "Join code": ben.code });
  await tablet.press("Next");
  await tablet.type({ PIN: "0042" });
  await tablet.press("Join");
  await tablet.hasBalance("7.00");
  await tablet.page.goto(`${server.url}/app/join#${ava.code}`);
  await tablet.press("Go on as Ava");
  await tablet.type({ PIN: "0042" });
  await tablet.press("Join");
  await tablet.hasBalance("10.00");
  const enter = async (name, PIN = "0042") => {
    await tablet.press(name);
    await tablet.type({ PIN });
    await tablet.press("Next");
  };
  const leave = () => tablet.tab("Settings").then(() => tablet.press("Switch child"));
  return { tablet, ben, enter, leave };
}

inBrowser(
  "a shared tablet asks who you are at every start, also offline, and clears a wrong PIN",
  async (world) => {
    const { tablet, enter } = await sharedTablet(world, { serviceWorkers: "allow" });
    await tablet.page.evaluate(() => navigator.serviceWorker.ready);
    await tablet.setOffline(true);
    await tablet.page.reload();
    await tablet.shows("Who are you?");
    await enter("Ben", "1111");
    await tablet.shows("Wrong PIN. Tries left: 4.", "A parent can reset it");
    await tablet.page.getByLabel("PIN", { exact: true }).pressSequentially("٠٠٤٢");
    await tablet.press("Next");
    await tablet.hasBalance("7.00");

    const secondTab = await tablet.page.context().newPage();
    await secondTab.goto(world.server.url);
    await expect(secondTab.getByText("Who are you?")).toBeVisible({ timeout: 15_000 });
    await tablet.hasBalance("7.00");
  },
);

inBrowser(
  "a shared tablet locks after five minutes untouched, and a touch in a dialog counts",
  async (world) => {
    const { tablet, enter } = await sharedTablet(world);
    await tablet.page.clock.install();
    await tablet.page.reload();
    await enter("Ben");
    await tablet.tab("Settings");
    await tablet.press("Delete my data");
    await tablet.page.clock.fastForward("04:00");
    await tablet.text("They decide.").click();
    await tablet.page.clock.fastForward("04:00");
    await tablet.shows("They decide.");
    await tablet.page.clock.fastForward("01:10");
    await tablet.shows("Who are you?");
    await tablet.lacks("They decide.");
  },
);

inBrowser(
  "a tablet sends the queue of a child who has left it, and is wiped while it rests",
  async (world) => {
    const { parent, ava } = world;
    const { tablet, ben, enter, leave } = await sharedTablet(world);
    await tablet.setOffline(true);
    await tablet.tab("Settings");
    await tablet.press("Delete my data", "Delete my data", "Sign out");
    await tablet.shows("1 change is not sent yet");
    await tablet.press("Cancel", "Switch child");
    await enter("Ben");
    await tablet.hasBalance("7.00");
    await tablet.setOffline(false);
    const hasAsked = async () =>
      !!(await synced(parent)).changes.members.find(({ id }) => id === ava.id).deletionAskedAt;
    await expect.poll(hasAsked, { timeout: 15_000 }).toBe(true);

    await leave();
    await perform(parent, "deleteChild", { id: ben.id });
    await tablet.lacks(/^Ben$/);
    await expect.poll(() => stored(tablet), { timeout: 15_000 }).not.toMatch(/Ben|Secret/);
    await perform(parent, "deleteFamily", {});
    await tablet.lacks("Who are you?");
    assert.doesNotMatch(await stored(tablet), new RegExp(`Ava|${ava.id}`));
  },
);
