import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { newAccount, PASSWORD, perform, wholeLedger } from "@pocket/server/testing";

import { give, inBrowser, plan } from "../support/scenario.ts";

const MONDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-09-22" };

async function addChore(mia, fields) {
  await mia.tab("Calendar");
  await mia.press("Add chore");
  if (fields.Reward) await mia.choose("Paid", "switch");
  await mia.type(fields);
  await mia.press("Save");
}

inBrowser("1. New family", async ({ open }) => {
  const mia = await open();
  await mia.press("Create account");
  await mia.type({ "Your name": "Mia", Email: " Mia@Example.com", Password: PASSWORD });
  await mia.press("Create account");
  await mia.type({ "Family name": "Test", Currency: "dkk" });
  await mia.press("Create family", "Later");
  await mia.shows("Add your first child");
  await mia.tab("Settings");
  await mia.shows("Trial until 13 Oct 2026, 12:00", "DKK · Europe/Copenhagen");
});

inBrowser("2. Child joins", async ({ server, open }) => {
  const owner = await newAccount(server, "Mia");
  await owner.call("POST", "/families", {
    id: randomUUID(),
    name: "Test",
    currency: "DKK",
    locale: "en",
    timeZone: "UTC",
  });
  const [mia, ava] = [
    await open(owner, { permissions: ["clipboard-read", "clipboard-write"] }),
    await open(),
  ];
  await mia.press("Add child");
  await mia.type({ Name: "Ava" });
  await mia.press("Save", "Copy code");
  await mia.shows("Copied");
  const code = await mia.page.evaluate(() => navigator.clipboard.readText());

  await ava.press("I have a join code");
  await ava.type({ "Join code": "AAAA-AAAA" });
  await ava.press("Next");
  await ava.shows("This code is wrong or too old");
  await ava.type({ "Join code": code.toLowerCase() });
  await ava.press("Next");
  await ava.type({ PIN: "0042", "The same PIN again": "0043" });
  await ava.press("Join");
  await ava.shows("The two PINs are not the same");
  await ava.type({ PIN: "0042", "The same PIN again": "0042" });
  await ava.press("Join");
  await ava.hasBalance("0.00");
});

inBrowser("3. Weekly allowance", async ({ open, owner }) => {
  const mia = await open(owner);
  await mia.press("Ava", "Set allowance");
  await mia.choose("Monday");
  await mia.type({ Amount: "20", "Start date": "2026-09-22" });
  await mia.shows(/Ava gets kr\.\s20\.00 every Monday\./, /Pays 2 × kr\.\s20\.00 now/);
  await mia.lists("upcoming", "12 October", "19 October", "26 October");
  await mia.press("Save");
  await mia.hasBalance("40.00");
  for (let opened = 0; opened < 2; opened++) await mia.page.reload();
  await mia.hasBalance("40.00");
  await mia.lists("entry", /Allowance.*20\.00.*40\.00/, /Allowance.*20\.00.*20\.00/);
});

inBrowser("4. Pause", async ({ server, open, owner, parent, ava }) => {
  await perform(parent, "setAllowance", { ...MONDAYS, childId: ava.id });
  const [mia, child] = [await open(owner), await open(ava)];
  await mia.press("Ava", /^Allowance.*every Monday/);
  await mia.choose("Paused", "switch");
  await mia.press("Save");
  await child.shows("The allowance is paused");
  await server.setTime("2026-10-13T09:00:00Z");
  await mia.shows("Mon 5 Oct");
  await mia.lacks("Yesterday");
  await mia.lists("entry", "Allowance", "Allowance");
  await child.hasBalance("40.00");
});

inBrowser("5. Paid chore", async ({ open, owner, ava }) => {
  const [mia, child] = [await open(owner), await open(ava)];
  await addChore(mia, { "What is to be done?": "Dishes", Reward: "15" });
  await child.press("Done: Dishes");
  await child.shows("All done for today!");
  await mia.tab("Overview");
  await mia.press("Approvals, 1", "Approve 1");
  await child.hasBalance("15.00");
  await child.lists("occurrence", /Dishes.*Approved/);
  await child.press("My money");
  await child.lists("entry", /Dishes.*Chore reward.*\+kr\.\s15\.00/);
});

inBrowser("6. Unpaid chore", async ({ open, owner, parent, ava }) => {
  const [mia, child] = [await open(owner), await open(ava)];
  await addChore(mia, { "What is to be done?": "Tidy up" });
  await child.press("Done: Tidy up");
  await mia.tab("Overview");
  await mia.press("Approvals, 1", "Approve 1");
  await child.lists("occurrence", /Tidy up.*Approved/);
  assert.deepEqual(await wholeLedger(parent, ava.id), []);
});

inBrowser("7. Rejected chore", async ({ open, owner, parent, ava }) => {
  await plan(parent, ava);
  const [mia, child] = [await open(owner), await open(ava)];
  await child.press("Done: Dishes");
  await mia.press("Approvals, 1", "Dishes");
  await mia.type({ "Reason (optional)": "The <b>pots</b> too" });
  await mia.press("Reject");
  await child.shows("“The <b>pots</b> too”");
  await child.hasBalance("0.00");
  await child.press("Try again: Dishes");
  await mia.shows("Approve 1");
});

inBrowser("8. Goal reached", async ({ open, parent, ava }) => {
  await give(parent, ava, 4000);
  const child = await open(ava);
  await child.tab("Goals");
  await child.press("New goal");
  await child.type({ "Saving for": "Kite", Target: "30" });
  await child.press("Add goal", "Put in");
  await child.type({ Amount: "30,-" });
  await child.press("Put in");
  await child.shows("Achieved", /kr\.\s10\.00 available/);
  await child.press("Mark bought: Kite", "Mark bought for");
  await child.shows(/^Bought 6 Oct/, /kr\.\s10\.00 available/);
});

inBrowser("9. Overspending", async ({ open, parent, ava }) => {
  await give(parent, ava, 1000);
  const child = await open(ava);
  await child.press("Add spending");
  await child.type({ Amount: "12" });
  await child.press("Spend");
  await child.shows(/Insufficient balance: kr\.\s10\.00 is available/);
  assert.equal((await wholeLedger(parent, ava.id)).length, 1);
});

inBrowser("10. Offline spend", async ({ open, owner, parent, ava }) => {
  await give(parent, ava, 1000);
  const [mia, child] = [await open(owner), await open(ava)];
  await child.hasBalance("10.00");
  await child.setOffline(true);
  await child.press("Add spending");
  await child.type({ Amount: "5,00" });
  await child.choose("Food");
  await child.press(/^Spend kr\.\s5\.00/);
  await child.shows(/^Pending$/);
  await child.hasBalance("5.00");
  await mia.hasBalance("10.00");
  await child.setOffline(false);
  await mia.hasBalance("5.00");
  await child.lacks(/^Pending$/);
});

inBrowser("11. Expired subscription", async ({ server, open, owner, parent, ava }) => {
  await give(parent, ava, 1000, { note: "Birthday" });
  await server.setTime("2026-10-13T10:00:00Z");
  const mia = await open(owner);
  await mia.press("Ava");
  await mia.lists("entry", "Birthday");
  await mia.press("Back");
  await mia.tab("Calendar");
  await mia.press("Add chore");
  await mia.shows("The trial has ended", "nothing is charged");
  await mia.press("Subscribe");
  await mia.shows("The subscription is active");
  await mia.press("Add chore");
  await mia.shows("What is to be done?");
});

inBrowser("12. Language", async ({ open, owner, parent, ava }) => {
  await give(parent, ava, 123450);
  const mia = await open(owner);
  await mia.tab("Settings");
  await mia.choose("Deutsch");
  await mia.shows("Einstellungen", "Abmelden");
  await mia.tab("Übersicht");
  await mia.hasBalance("1.234,50");
  await mia.shows("Gespart", "Kalender", "Ziele");
  await mia.lacks(/Available|Earned|Spent|Overview|Calendar|Goals|Settings/);
});
