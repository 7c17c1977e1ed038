import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { newAccount, perform, synced } from "@pocket/server/testing";

import { give, inBrowser, TODAY } from "../support/scenario.ts";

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

inBrowser(
  "two children share a tablet by PIN, and one who asks to be deleted leaves nothing on it",
  async ({ open, owner, parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    await give(parent, ben, 700, { note: "Secret" });
    const [mia, tablet] = [await open(owner), await open()];
    for (const { code } of [ben, ava]) {
      await tablet.press("I have a join code");
      await tablet.type({ "Join code": code });
      await tablet.press("Next");
      await tablet.type({ PIN: "0042" });
      await tablet.press("Join");
      await tablet.tab("Settings");
      await tablet.press("Switch child");
    }
    await tablet.press("Ben");
    await tablet.type({ PIN: "1111" });
    await tablet.press("Next");
    await tablet.shows("Wrong PIN. Tries left: 4.");
    await tablet.type({ PIN: "0042" });
    await tablet.press("Next");
    await tablet.hasBalance("7.00");
    await tablet.tab("Settings");
    await tablet.press("Delete my data", "Delete my data", "Switch child", "Ava");
    await tablet.type({ PIN: "0042" });
    await tablet.press("Next");

    await mia.press("Approvals, 1", "Show", "Delete child", "Delete child");
    await mia.hasBalance("0.00");
    for (const { page } of [tablet, mia])
      await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toMatch(new RegExp(`${ben.id}|Secret`));
  },
);

const mails = [];

inBrowser(
  "a wrong password is named, a forgotten one is reset, and the family is deleted",
  async ({ open, email, ava }) => {
    const [mia, child] = [await open(), await open(ava)];
    await mia.press("Sign in");
    await mia.type({ Email: email, Password: "wrong" });
    await mia.press("Sign in");
    await mia.shows("The email or password is wrong");
    await mia.press("Forgot your password?", "Email me a code");
    await mia.shows("a code is on its way");
    await mia.type({
      "Code from the email": /\w{4}-\w{4}/.exec(mails[0].text)[0],
      "New password": "a new secret",
    });
    await mia.press("Sign in");

    await mia.tab("Settings");
    await mia.press("Mia", "Change password");
    await mia.type({ "Current password": "a new secret", "New password": "another secret" });
    await mia.press("Save");
    await mia.shows("Your other devices are signed out");
    await mia.press("Back", /^Test/);
    await mia.type({ "Time zone": "Atlantis" });
    await mia.press("Save");
    await mia.shows("This time zone is unknown");
    await mia.type({ "Time zone": "new york" });
    await mia.press("Save");
    await mia.shows("DKK · America/New York");

    await mia.press("Delete family", "Delete family");
    for (const device of [mia, child]) {
      await device.shows("Create account");
      await expect.poll(() => storedKeys(device)).toEqual(["pocket.1.setup"]);
    }
  },
  { sendMail: async (mail) => mails.push(mail) },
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
    const child = await open(ava, { serviceWorkers: "allow", permissions: ["notifications"] });
    await child.shows("Payday is tomorrow");
    const endpoint = async () =>
      (await synced(ava.call)).changes.members.find(({ id }) => id === ava.id).pushEndpoint;
    await expect.poll(endpoint, { timeout: 15_000 }).toMatch(/^local:/);
    await server.setTime("2026-10-07T10:00:00Z");
    const shown = () =>
      child.page.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications()).map(
          ({ title, body }) => `${title} ${body}`,
        ),
      );
    await expect.poll(shown, { timeout: 15_000 }).toEqual(["Payday! You got DKK\u00a020.00"]);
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
