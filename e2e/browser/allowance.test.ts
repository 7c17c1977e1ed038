import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform } from "@pocket/server/testing";

import { inBrowser, plan, TODAY } from "../support/scenario.ts";

inBrowser(
  "a raise, a planned pause and automatic saving are previewed, paid and explained",
  async ({ server, open, owner, parent, ava }) => {
    await perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
    await perform(parent, "addGoal", { childId: ava.id, name: "Kite", targetMinor: 9000 });
    const bed = await plan(parent, ava, { title: "Bed", rewardMinor: 0, repeat: "daily" });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", "Set allowance");
    await mia.type({ Amount: "20" });
    for (const option of ["Plan a pause", "Yearly raise", "Save automatically"])
      await mia.choose(option, "switch");
    await mia.type({
      "First day": "2026-10-12",
      "Last day": "2026-10-18",
      "Raise by": "5",
      "Every year on": "2026-10-30",
      "From each payout": "12,5",
    });
    await mia.lists("upcoming", /10 October.*20\.00/, /24 October.*20\.00/, /31 October.*25\.00/);
    await mia.press("Save");
    await mia.shows("Give a whole number from 1 to 100");
    await mia.type({ "From each payout": "25 %" });
    await mia.press("Save");
    await child.shows("Payday in 4 days");
    await perform(ava.call, "markDone", { id: occurrenceId(bed, TODAY) });

    await server.setTime("2026-10-10T22:30:00Z");
    await child.hasBalance("15.00");
    await child.shows("Paused until 18 October", /DKK\s20\.00 on Saturday 24 October/);
    await child.tab("Calendar");
    for (const day of [10, 24, 31])
      await expect(child.control("button", `Saturday ${day} October, Payday`)).toBeVisible();
    await expect(child.control("button", "Saturday 17 October, Open")).toBeVisible();

    await mia.press(/^Allowance \+/);
    await mia.shows("Saturday 10 October", "Saved automatically", "1 of 5");
    await mia.press("Correct");
    await mia.type({ Amount: "8" });
    await mia.press("Save");
    await mia.hasBalance("6.00");
  },
);

inBrowser(
  "the editor warns about an opening balance, and moves the start past a paid week",
  async ({ open, owner }) => {
    const mia = await open(owner);
    await mia.tab("Settings");
    await mia.press("Add child");
    await mia.type({ Name: "Ben", "Opening balance (optional)": "1.234,50" });
    await mia.press("Save", "Set allowance");
    await mia.choose("Monday");
    await mia.type({ Amount: "20", "Start date": "2026-10-01" });
    await mia.shows("1 payday is on or before the opening balance");
    await mia.press("Save", "Back");
    await mia.tab("Overview");
    await mia.hasBalance("0.00", "1,254.50");
    await mia.lacks(/^Pending$/);
    await mia.press("Ben", /^Allowance.*every Monday/);
    await mia.choose("Friday");
    await mia.shows("This period is paid already");
    await mia.lists("upcoming", "16 October", "23 October", "30 October");
    await mia.choose("Monthly");
    await expect(mia.page.getByRole("radio", { name: /^\d+$/ })).toHaveCount(28);
  },
);

inBrowser(
  "a pause made offline holds although a payday passes before it arrives",
  async ({ server, open, owner, parent, ava }) => {
    await perform(parent, "setAllowance", {
      childId: ava.id,
      amountMinor: 2000,
      frequency: "weekly",
      weekday: 3,
      startDate: TODAY,
    });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", /^Allowance.*every Wednesday/);
    await mia.setOffline(true);
    await mia.choose("Paused", "switch");
    await mia.press("Save");
    await server.setTime("2026-10-07T10:00:00Z");
    await child.hasBalance("20.00");
    await mia.setOffline(false);
    await child.shows("The allowance is paused");
  },
);
