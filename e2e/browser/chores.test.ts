import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

import { inBrowser, plan, TODAY } from "../support/scenario.ts";

inBrowser(
  "a real week: turns, a job up for grabs, a proposal, a child away, and approvals cleared at once",
  async ({ server, open, owner, ava: first, addChild }) => {
    const members = [first, await addChild("Ben", "#17776f"), await addChild("Carl", "#2c66b0")];
    const [mia, ava, ben, carl] = await Promise.all([owner, ...members].map((member) => open(member)));
    const forEveryone = async (suggestion, Reward) => {
      await mia.press("Add chore", suggestion);
      await mia.choose("Paid", "switch");
      await mia.type({ Reward });
      for (const name of ["Ava", "Ben", "Carl"]) await mia.choose(name, "checkbox");
    };

    await mia.tab("Calendar");
    await forEveryone("Empty the dishwasher", "5");
    await mia.choose("Daily");
    await mia.lists("preview", "TodayAva", "TomorrowBen", "Thu 8 OctCarl", "Fri 9 OctAva");
    await mia.press("Save");
    await forEveryone("Wash the car", "40");
    await mia.choose("Up for grabs");
    await mia.press("Save", "Away", "Add days away");
    await mia.choose("Carl", "checkbox");
    await mia.type({ "First day": "2026-10-08", "Last day": "2026-10-11" });
    await mia.press("Save", "Back");

    await ava.shows("Wash the car");
    await ava.setOffline(true);
    await ava.press("I'll do it: Wash the car");
    await ben.press("I'll do it: Wash the car", "Done: Wash the car");
    await ben.lacks(/^Pending$/);
    await ava.setOffline(false);
    await ava.shows("Ben was quicker.");
    await ava.press("Done: Empty the dishwasher");
    await ava.lists("occurrence", /dishwasher/);

    await carl.tab("Calendar");
    await carl.press("Suggest a chore");
    await carl.choose("Paid", "switch");
    await carl.type({ "What is to be done?": "Rake leaves", Reward: "100" });
    await carl.press("Send to parents");
    await mia.tab("Overview");
    await mia.press("Approvals", "Change: Rake leaves");
    await mia.type({ Reward: "25" });
    await mia.press(/^Accept$/);
    await carl.tab("Overview");
    await carl.shows("Accepted", /You asked for kr\.\s100\.00/);
    await carl.press("Done: Rake leaves");

    for (const [day, child] of [
      ["07", ben],
      ["08", ava],
    ]) {
      await server.setTime(`2026-10-${day}T10:00:00Z`);
      await child.press("Done: Empty the dishwasher");
      await child.lacks(/^Pending$/);
    }
    await carl.lacks("dishwasher");
    await mia.press(/^Approve 5 · kr\.\s80\.00/);
    await mia.shows("Nothing is waiting");
    await mia.press("Back");
    await mia.hasBalance("10.00", "45.00", "25.00");
    await ben.hasBalance("45.00");
  },
);

inBrowser(
  "a parent who decided offline is told who decided first, and both devices agree",
  async ({ open, owner, parent, ava, addCoparent }) => {
    await perform(ava.call, "markDone", { id: occurrenceId(await plan(parent, ava), TODAY) });
    const [mia, tom] = [await open(owner), await open(await addCoparent())];
    await mia.press("Approvals, 1");
    await mia.setOffline(true);
    await mia.press("Approve 1", "Back");
    await tom.press("Approvals, 1", "Dishes");
    await tom.type({ Reward: "10" });
    await tom.press(/^Approve ·/);
    await tom.shows("Please say why the reward is lower");
    await tom.type({ "Reason (optional)": "Half done" });
    await tom.press(/^Approve ·/, "Back");
    await tom.lacks(/^Pending$/);
    await mia.setOffline(false);
    await mia.shows("Tom has already decided this: approved.");
    for (const device of [mia, tom]) await device.hasBalance("10.00");
    await mia.lacks("not saved");
  },
);

inBrowser(
  "a request is granted, a chore is handed over, and an edit asks about today's",
  async ({ open, owner, parent, ava, addChild }) => {
    await addChild("Ben");
    await plan(parent, ava, { repeat: "weekly", weekdays: [2] });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press(/^Dishes/, "Edit chore");
    await mia.type({ Reward: "20" });
    await mia.choose("Change today's too", "switch");
    await mia.press("Save");
    await child.lists("occurrence", /20\.00/);

    await child.press("Dishes, More", "Ask to move or skip", "Send to parents");
    await mia.press("Allow: Dishes");
    await child.shows("Wednesday 7 October", "Moved: Tue 6 Oct → Wed 7 Oct");
    await mia.press("Hand over: Ben");
    await mia.shows("Handed over: Ava → Ben");
    await child.shows("It is not yours any more");
    await mia.press("Edit chore", "Delete chore", "Delete chore");
    await mia.shows("Not here any more");
  },
);

inBrowser(
  "each child gets their own chore, and an earlier month loads on demand",
  async ({ server, open, owner, parent, addChild }) => {
    await addChild("Ben");
    await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
    const mia = await open(owner);
    await mia.tab("Calendar");
    await mia.press("Add chore", "Make your bed", "Save");
    await mia.shows("Pick a child");
    for (const name of ["Ava", "Ben"]) await mia.choose(name, "checkbox");
    await mia.shows("Every child gets their own chore.");
    await mia.lacks("Taking turns");
    await mia.press("Save");
    await mia.lists("occurrence", "bed", "bed");
    await mia.lacks(/^Pending$/);

    await server.setTime("2027-01-06T10:00:00Z");
    const later = await open(owner, { locale: "en-US" });
    await later.tab("Calendar");
    await later.press("Previous month", "Previous month", "Previous month", "Tuesday, October 6, Missed");
    await later.choose("Ben");
    await later.lists("occurrence", /Ben.*Missed/);
    await later.choose("Week");
    await later.shows("Oct 4 – Oct 10");
  },
);

inBrowser(
  "a parent approves an unclaimed job for a child without a phone, in one tap",
  async ({ open, owner, parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    await plan(parent, ava, { assignment: "grabs", childIds: [ava.id, ben.id] });
    const mia = await open(owner);
    await mia.press(/^Dishes/, "Mark done for Ben", "Back");
    await mia.lacks(/^Pending$/);
    await mia.hasBalance("0.00", "15.00");
  },
);

inBrowser(
  "eighty chores are approved with one tap, and undone with another",
  async ({ open, owner, parent, ava }) => {
    for (let count = 0; count < 80; count++)
      await perform(ava.call, "markDone", { id: occurrenceId(await plan(parent, ava), TODAY) });
    const mia = await open(owner);
    await mia.press("Approvals, 80", "Approve 80", "Undo");
    await mia.shows(/Approve 80 · kr\.\s1,200\.00/);
    await mia.press("Approve 80");
    await expect
      .poll(async () => (await synced(ava.call)).changes.balances[0], { timeout: 60_000 })
      .toMatchObject({ availableMinor: 120_000, rowCount: 240 });
  },
);
