import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

import { give, inBrowser, plan, TODAY } from "../support/scenario.ts";

async function stored(call, count) {
  const { occurrences, members } = (await synced(call)).changes;
  return occurrences
    .map(({ date, childId }) => `${date.slice(5)} ${members.find(({ id }) => id === childId).displayName}`)
    .sort()
    .slice(0, count);
}

const becomes = (call, ...days) => expect.poll(() => stored(call, days.length)).toEqual(days);

inBrowser(
  "the preview counts in absences and today, follows another parent's change, and is what saving does",
  async ({ server, open, owner, parent, ava, addChild }) => {
    const [ben] = [await addChild("Ben"), await addChild("Carl")];
    const id = await plan(parent, ava, { repeat: "daily", assignment: "turns", childIds: [ava.id, ben.id] });
    await perform(parent, "addAbsence", { childIds: [ava.id], from: "2026-10-09", until: "2026-10-09" });
    const mia = await open(owner);
    await mia.page.goto(`${server.url}/app/chore?id=${id}`);
    await mia.choose("Carl", "checkbox");
    await mia.lists(
      "preview",
      "TodayStays as it isAva",
      "TomorrowBen",
      "Thu 8 OctCarl",
      "In place of AvaBen",
    );
    await mia.choose("Ava", "checkbox");
    await mia.choose("Ava", "checkbox");
    await mia.choose("Change today's too", "switch");
    await mia.lists("preview", "TodayBen", "TomorrowCarl", "Thu 8 OctAva", "Fri 9 OctBen");
    await perform(parent, "editChore", { id, title: "Pots" });
    await expect(mia.page.getByLabel("What is to be done?")).toHaveValue("Pots");
    await mia.press("Save");
    await becomes(parent, "10-06 Ben", "10-07 Carl", "10-08 Ava", "10-09 Ben");
    assert.equal((await synced(parent)).changes.chores[0].title, "Pots");
  },
);

inBrowser(
  "a one-off moves from its own page, and once approved is planned again, not paid again",
  async ({ open, owner, parent, ava }) => {
    await plan(parent, ava);
    const mia = await open(owner);
    await mia.press(/^Dishes/, "Edit chore");
    await mia.type({ "Due date": "2026-10-05" });
    await mia.press("Save");
    await mia.shows("Monday 5 October", "Moved from Tue 6 Oct");
    await mia.press("Mark done", "Edit chore");
    await mia.type({ "Due date": "2026-10-09" });
    await mia.press("Save");
    await expect(mia.page.getByRole("alert")).toContainText("This chore has been done");
    await mia.press("Back", "Discard", "Plan it again");
    await mia.type({ "Due date": "2026-10-10" });
    await mia.choose("Weekly");
    await expect(mia.control("checkbox", "Saturday")).toBeChecked();
    await mia.choose("Once");
    await mia.press("Save");
    await becomes(parent, "10-05 Ava", "10-10 Ava");
    assert.equal((await synced(parent)).changes.balances[0].availableMinor, 1500);
  },
);

inBrowser(
  "on a US phone weeks start on Sunday, and a fortnight on the first chosen day that comes",
  async ({ server, open, owner, addChild }) => {
    await addChild("Ben");
    const mia = await open(owner, { locale: "en-US" });
    await mia.page.goto(`${server.url}/app/chore?date=2026-10-11`);
    await mia.press("Set the table");
    for (const name of ["Ava", "Ben"]) await mia.choose(name, "checkbox");
    await mia.choose("Daily");
    await mia.choose("Swap each week");
    await mia.press("Show 12 more");
    await mia.lists("preview", ...[..."AAAAAAABBBBBBBAA"].map((initial) => `\\d${initial}`));
    await mia.choose("Weekly");
    await mia.choose("Wednesday", "checkbox");
    await mia.choose("Every second week", "switch");
    for (const Starts of ["2026-10-11", "2026-10-08"]) {
      await mia.type({ Starts });
      await expect(mia.all("preview").nth(3)).toHaveText(/Oct 28Ben/);
      await expect(mia.all("preview").nth(1)).toHaveText(/Oct 14Ava/);
    }
  },
);

inBrowser(
  "a child with two homes gets turns in the other order, and ending the days away can be undone",
  async ({ server, open, owner, parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    await plan(parent, ava, {
      repeat: "weekly",
      weekdays: [6],
      assignment: "turns",
      childIds: [ava.id, ben.id],
    });
    const mia = await open(owner);
    await mia.page.goto(`${server.url}/app/away`);
    await mia.press("Add days away");
    await mia.choose("Ben", "checkbox");
    await mia.type({ "First day": "2026-10-16", "Last day": "2026-10-18" });
    await mia.choose("Every second week");
    await mia.shows("Ben is always away on their turn at “Dishes”");
    await mia.choose("Use the other order", "switch");
    await mia.press("Save");
    await becomes(parent, "10-10 Ben", "10-17 Ava", "10-24 Ben", "10-31 Ava");
    await mia.press("Every second week: Fri – Sun", "End it today");
    await mia.lacks("Fri – Sun");
    await mia.press("Undo");
    await mia.shows("Next: 16 Oct – 18 Oct");
  },
);

inBrowser(
  "an undo made offline leaves the other parent's approval, and one that overdraws names the child and asks",
  async ({ open, owner, parent, ava, addChild, addCoparent }) => {
    const [ben, tom] = [await addChild("Ben"), await addCoparent()];
    const finished = async (child) => {
      const id = occurrenceId(await plan(parent, child), TODAY);
      await perform(child.call, "markDone", { id });
      return id;
    };
    const id = await finished(ava);
    const mia = await open(owner);
    await mia.press("Approvals, 1");
    await mia.setOffline(true);
    await mia.press("Approve 1", "Undo", "Back");
    await perform(tom.call, "approveOccurrence", { id, rewardMinor: 2500 });
    await mia.setOffline(false);
    await mia.shows("1 change was not saved");
    await mia.hasBalance("25.00", "0.00");

    for (const child of [ava, ben]) await finished(child);
    await mia.press("Approvals, 2", "Approve 2");
    await expect.poll(async () => (await synced(ben.call)).changes.balances[0].availableMinor).toBe(1500);
    await give(parent, ben, -1000, { category: "food" });
    await mia.page.waitForResponse(/\/sync/);
    await mia.press("Undo");
    await mia.shows(/Ben will owe kr\.\s10\.00/);
    await mia.press("Undo anyway", "Back");
    await mia.hasBalance("25.00", "10.00");
  },
);
