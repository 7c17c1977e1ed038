import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { caller, newAccount, perform, synced } from "@pocket/server/testing";

import { notificationsOn, WITH_NOTIFICATIONS } from "../support/notifications.ts";
import { inBrowser, TODAY } from "../support/scenario.ts";

const storedKeys = (device) => device.page.evaluate(() => Object.keys(localStorage));

inBrowser(
  "a co-parent joins by invitation, and is removed with nothing left on their device",
  async ({ server, open, owner }) => {
    const [mia, tom] = [await open(owner), await open(await newAccount(server, "Tom"))];
    await mia.tab("Settings");
    await mia.press("Invite a co-parent", "Make an invitation");
    await mia.lacks(/^Pending$/);
    await tom.press("I have an invitation");
    await tom.type({ "Invitation code": await mia.all("join-code").innerText() });
    await tom.press("Join");
    await tom.hasBalance("0.00");
    await tom.tab("Settings");
    await tom.shows("Delete my data");
    await tom.lacks("Delete family");
    await mia.press("Remove co-parent", "Remove co-parent");
    await tom.shows("This profile has been deleted.", "Create account");
    await expect.poll(() => storedKeys(tom)).toEqual(["pocket.1.setup"]);
  },
);

inBrowser("an invitation can be withdrawn", async ({ server, open, owner }) => {
  const mia = await open(owner);
  await mia.tab("Settings");
  await mia.press("Invite a co-parent", "Make an invitation");
  const code = await mia.all("join-code").innerText();
  const status = async () => (await caller(server)("POST", "/auth/code", { code })).status;
  await expect.poll(status).toBe(200);
  await mia.press("Withdraw invitation");
  await mia.shows("Make an invitation");
  await expect.poll(status).toBe(401);
});

inBrowser(
  "a child's editor changes only what was touched, names who was first, and says when the child is gone",
  async ({ open, owner, parent, ava, addChild, addCoparent }) => {
    const [tom, mia] = [await addCoparent(), await open(owner), await addChild("Sam")];
    await mia.tab("Settings");
    await mia.press("Ava", "Edit");
    await mia.choose("Teal");
    await perform(tom.call, "editChild", { id: ava.id, displayName: "Eva", birthYear: 2018 });
    await mia.press("Save", "Edit");
    await mia.lacks(/^Ava$/);
    const eva = async () => (await synced(parent)).changes.members.find(({ id }) => id === ava.id);
    await expect.poll(async () => (await eva()).color).not.toBe("#b03a64");
    assert.deepEqual([(await eva()).displayName, (await eva()).birthYear], ["Eva", 2018]);

    await mia.type({ Name: " sam" });
    await mia.press("Save");
    await mia.shows("Another child is called Sam");
    await mia.type({ Name: "Evie" });
    await perform(tom.call, "editChild", { id: ava.id, displayName: "Ada", birthYear: 2017 });
    await expect(mia.page.getByLabel("Birth year").last()).toHaveValue("2017");
    await mia.press("Save");
    await mia.shows(/Tom/);
    await perform(tom.call, "deleteChild", { id: ava.id });
    await mia.shows("This child has been deleted");
    await expect(mia.control("button", "Save")).toBeDisabled();
  },
);

inBrowser("a child hears why the parents will not delete their data", async ({ open, owner, ava }) => {
  const [mia, child] = [await open(owner), await open(ava)];
  await child.tab("Settings");
  await child.press("Delete my data", "Delete my data");
  await mia.tab("Settings");
  await mia.press("Ava", "Say no");
  await mia.page.getByRole("dialog").getByRole("textbox").fill("Let's talk first");
  await mia.press("Say no");
  await child.tab("Overview");
  await child.press("News");
  await child.shows("Mia said no to deleting your data", "Let's talk first");
});

inBrowser(
  'a second tap on "Delete child" confirms nothing, wherever the button is',
  async ({ open, owner }) => {
    const viewport = { width: 375, height: 667 };
    const mia = await open(owner, { viewport, hasTouch: true });
    await mia.tab("Settings");
    await mia.press("Ava");
    const opener = mia.page.locator("button", { hasText: "Delete child" }).first();
    const dialog = mia.page.getByRole("dialog");
    for (let top = 200; top < viewport.height - 56; top += 45) {
      const place = { position: "fixed", left: "0", right: "0", top: `${top}px`, zIndex: "9" };
      await opener.evaluate(({ style }, place) => Object.assign(style, place), place);
      await opener.tap();
      const confirm = await dialog.getByRole("button", { name: "Delete child" }).boundingBox();
      const [fingerY, confirmY] = [await opener.boundingBox(), confirm].map(
        ({ y, height }) => y + height / 2,
      );
      assert.ok(Math.abs(fingerY - confirmY) > confirm.height / 2 + 10, `${confirmY} under ${fingerY}`);
      await mia.page.keyboard.press("Escape");
      await expect(dialog).toHaveCount(0);
    }
  },
);

inBrowser(
  "the owner sees the last backup, types a time zone, and deletes the family",
  async ({ open, owner, ava }) => {
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.tab("Settings");
    await mia.shows(/The latest one failed.*Last made.*5 Oct/);
    await mia.press(/^Test/);
    await mia.type({ "Time zone": "Atlantis" });
    await mia.press("Save");
    await mia.shows("This time zone is unknown");
    await mia.type({ "Time zone": "Kyiv" });
    await mia.press("Save");
    await mia.shows("DKK · Europe/Kyiv");

    await mia.press("Delete family", "Delete family");
    for (const device of [mia, child]) {
      await device.shows("Create account");
      await expect.poll(() => storedKeys(device)).toEqual(["pocket.1.setup"]);
    }
  },
  { backups: () => ({ automatic: true, lastAt: "2026-10-05T01:00:00.000Z", failing: true }) },
);

inBrowser(
  "a payday is announced through the browser's notifications",
  async ({ server, open, parent, ava }) => {
    await perform(parent, "setAllowance", {
      childId: ava.id,
      amountMinor: 2000,
      frequency: "weekly",
      weekday: 3,
      startDate: TODAY,
    });
    const child = await open(ava, WITH_NOTIFICATIONS);
    const shown = await notificationsOn(child);
    await child.shows("Payday is tomorrow");
    const endpoint = async () =>
      (await synced(ava.call)).changes.members.find(({ id }) => id === ava.id).pushEndpoint;
    await expect.poll(endpoint, { timeout: 15_000 }).toMatch(/^local:/);
    await server.setTime("2026-10-07T10:00:00Z");
    await expect.poll(() => shown, { timeout: 15_000 }).toEqual(["Payday! You got kr.\u00a020.00"]);
  },
);

inBrowser(
  "a new family takes its language, currency and time zone from the device",
  async ({ server, open }) => {
    const account = await newAccount(server, "Mia");
    const mia = await open(account, { locale: "de-CH", timezoneId: "Europe/Zurich" });
    await mia.type({ Familienname: "Keller" });
    await mia.press("Familie anlegen", "Später");
    const { families, members } = (await synced(account.call)).changes;
    assert.deepEqual(
      [members[0].locale, families[0].currency, families[0].timeZone],
      ["de", "CHF", "Europe/Zurich"],
    );
  },
);
