import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";

import { expect } from "@playwright/test";
import { newAccount, newFamily, PASSWORD, perform, synced } from "@pocket/server/testing";

import { inBrowser } from "../support/scenario.ts";

const INVITATION = "CCCCCCCC";
const memberNamed = async (call, name) =>
  (await synced(call)).changes.members.find(({ displayName }) => displayName === name);

inBrowser(
  "a child joins by the copied link, whose code reaches no request and stays in no address",
  async ({ open, owner }) => {
    const mia = await open(owner, { permissions: ["clipboard-read", "clipboard-write"] });
    await mia.tab("Settings");
    await mia.press("Add child");
    await mia.type({ Name: "Ben" });
    await mia.press("Save", "Copy link");
    await mia.lacks(/^Pending$/);
    const link = await mia.page.evaluate(() => navigator.clipboard.readText());
    const ben = await open();
    const requested = [];
    ben.page.on("request", (request) => requested.push(request.url()));
    await ben.page.goto(link);
    await ben.shows("Hi, Ben!");
    await ben.type({ PIN: "1234", "The same PIN again": "1243" });
    await ben.press("Join");
    await ben.shows("The two PINs are not the same");
    await ben.type({ PIN: "1234", "The same PIN again": "1234" });
    await ben.press("Join");
    await ben.hasBalance("0.00");
    assert.deepEqual(
      [...requested, ben.page.url()].filter((url) => url.includes(link.slice(-8))),
      [],
    );
    await ben.page.reload();
    await ben.hasBalance("0.00");
    await expect(ben.page.getByRole("dialog")).toHaveCount(0);
  },
);

inBrowser("a child who picks Dansk and joins gets Danish", async ({ open, parent, ava }) => {
  const child = await open();
  await child.choose("Dansk");
  await child.page.reload();
  await child.press("Jeg har en kode");
  await child.type({ Kode: ava.code });
  await child.press("Næste");
  await child.type({ Pinkode: "0042" });
  await child.press("Vær med");
  await child.tab("Indstillinger");
  assert.equal((await memberNamed(parent, "Ava")).locale, "da");
});

inBrowser(
  "on a closed server a stranger is turned away, and an invitation typed as a join code leads to an account",
  async ({ open, parent }) => {
    await perform(parent, "inviteCoparent", { joinCode: INVITATION });
    const tom = await open();
    const details = { "Your name": "Tom", Email: "tom@example.com", Password: PASSWORD };
    await tom.press("Create account");
    await tom.type(details);
    await tom.press("Create account");
    await tom.shows("only invited people");
    await tom.press("I have an invitation");
    await tom.type({ "Join code": "cccc-cccc" });
    await tom.press("Next");
    await tom.shows("You are invited to “Test”");
    await tom.type(details);
    await tom.press("Create account");
    await tom.hasBalance("0.00");
    assert.equal((await memberNamed(parent, "Tom")).role, "coparent");
  },
  { signUp: "first" },
);

inBrowser(
  "one who has an account opens the invitation, signs in and joins",
  async ({ server, open, parent }) => {
    await perform(parent, "inviteCoparent", { joinCode: INVITATION });
    const { email } = await newAccount(server, "Tom");
    const tom = await open(undefined, { url: `${server.url}/app/join#${INVITATION}` });
    await tom.press("I have an account");
    await tom.type({ Email: email, Password: PASSWORD });
    await tom.press("Sign in");
    await tom.shows("Family name");
    await tom.press("Join");
    await tom.hasBalance("0.00");
    await expect(tom.page.getByRole("dialog")).toHaveCount(0);
  },
);

inBrowser(
  "one who created a family by mistake leaves it for the invitation",
  async ({ server, open, parent, ava }) => {
    await perform(parent, "inviteCoparent", { joinCode: INVITATION });
    const tom = await open(await newAccount(server, "Tom"));
    await tom.type({ "Family name": "Oops" });
    await tom.press("Create family");
    await tom.shows("Birth year");
    await tom.press("I have an invitation");
    await tom.type({ "Invitation code": ava.code });
    await tom.press("Join");
    await tom.shows("This code is for Ava");
    await tom.type({ "Invitation code": `${server.url}/app/join#${INVITATION}` });
    await tom.press("Join");
    await tom.shows("is deleted when you join");
    await tom.press("Join");
    await tom.hasBalance("0.00");
  },
);

const mails = [];
const codeIn = (mail) => /\w{4}-\w{4}/.exec(mail.text)[0];

inBrowser(
  "a reset survives a slow mail server, a restart and an expired code, and the email can then be changed",
  async ({ server, open, email }) => {
    const mia = await open();
    await mia.press("Sign in");
    await mia.type({ Email: email, Password: "wrong" });
    await mia.press("Sign in");
    await mia.shows("The email or password is wrong");
    await mia.press("Forgot your password?", "Email me a code");
    await mia.shows("a code is on its way");
    assert.doesNotMatch(mia.page.url(), /example/);

    await mia.page.reload();
    await server.setTime("2026-10-06T10:31:00Z");
    await mia.press("I have a code");
    await mia.type({ Email: email, "Code from the email": codeIn(mails[0]), "New password": "a new secret" });
    await mia.press("Sign in");
    await mia.shows("wrong or has expired");
    await mia.press("Send again");
    await mia.shows("Another code is on its way");
    await mia.type({ "Code from the email": codeIn(mails[1]) });
    await mia.press("Sign in");

    await mia.tab("Settings");
    await mia.press("Mia");
    await mia.shows(email);
    await mia.press("Email");
    await mia.type({ "New email": "mia@example.com", Password: "a new secret" });
    await mia.press("Save");
    await mia.shows("mia@example.com");
    await mia.press("Change password");
    await mia.type({ "Current password": "a new secret", "New password": "another secret" });
    await mia.press("Save");
    await mia.shows("Your other devices are signed out");
  },
  { sendMail: (mail) => sleep(mails.push(mail) === 1 ? 17_000 : 0, undefined, { ref: false }) },
);

inBrowser(
  "paywalls speak of the trial and in the family's currency, and all close when the owner subscribes",
  async ({ server, open, owner, ava }) => {
    await server.setTime("2026-10-14T10:00:00Z");
    const [mia, child] = [await open(owner), await open(ava)];
    await child.press("More");
    await child.shows("Ask a parent");
    await mia.press("Choose a plan");
    await mia.shows("The trial has ended", /kr\.\s189\.00/, "cancelled there");
    await mia.lacks(/free trial|€|subscription has ended/);
    await mia.press("Subscribe");
    await child.lacks("Ask a parent");
  },
);

inBrowser(
  "a purchase does not pass to the next family that signs in on the device",
  async ({ server, open, owner }) => {
    const other = await newFamily(server);
    const device = await open(owner);
    await device.tab("Settings");
    await device.press("Subscription", "Subscribe");
    await device.shows("Active · Yearly");
    await device.press("Sign out", "Sign out", "Sign in");
    await device.type({ Email: other.email, Password: PASSWORD });
    await device.press("Sign in");
    await device.tab("Settings");
    await device.press("Subscription", "Restore purchase");
    await device.shows("belongs to another family");
    assert.equal((await synced(other.parent)).changes.families[0].subscriptionStatus, "trial");
  },
);
