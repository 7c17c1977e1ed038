import { expect } from "@playwright/test";
import { occurrenceId, plusDays } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

import { give, inBrowser, plan, TODAY } from "../support/scenario.ts";

const subscribe = (parent) => perform(parent, "subscribe", { planId: "yearly", receipt: "local" });
const ALLOWANCE_ROW = /^Allowance.*every/s;

function weekly(parent, child, more?) {
  const rule = { amountMinor: 2000, frequency: "weekly", weekday: 1, startDate: "2026-10-05", ...more };
  return perform(parent, "setAllowance", { ...rule, childId: child.id });
}

inBrowser(
  "a raise, two planned pauses and automatic saving are previewed, paid and explained",
  async ({ server, open, owner, parent, ava }) => {
    await subscribe(parent);
    const bed = await plan(parent, ava, { title: "Bed", rewardMinor: 0, repeat: "daily" });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", "Set allowance");
    await mia.type({ Amount: "20", "Start date": "2024-08-01" });
    await mia.lacks(/^Pays/);
    await mia.type({ "Start date": TODAY });
    await mia.choose("Plan a pause", "switch");
    await mia.type({ "First day": "2026-10-12", "Last day": "2026-10-18" });
    await mia.press("Another pause");
    await mia.type({ "First day": "2026-12-24", "Last day": "2027-01-03" });

    await mia.choose("Yearly raise", "switch");
    await mia.type({ "Raise by": "5" });
    await mia.shows(/The next raise is on 1 Nov 2026, to .*25\.00/);
    await mia.press("Every year on");
    await mia.choose("Oct");
    await mia.shows("The next raise is on 1 Oct 2027");
    await mia.choose(/^30$/);
    await mia.press("Done");

    await mia.choose("Save automatically", "switch");
    await mia.press("New goal");
    await mia.type({ "Saving for": "Kite", Target: "90" });
    await mia.press("Add goal");
    await expect(mia.control("radio", "Kite")).toBeChecked();
    await mia.choose("Fixed amount");
    await expect(mia.control("textbox", "From each payout")).toHaveValue("");
    await mia.choose("Percent");
    await mia.type({ "From each payout": "12,5" });
    await mia.press("Save");
    await mia.shows("Give a whole number from 1 to 100");
    await mia.type({ "From each payout": "25 %" });
    await mia.lists("upcoming", /10 October.*20\.00/s, /24 October.*20\.00/, /31 October.*25\.00/);
    await mia.press("Save");
    await mia.shows(/Pause: 12 October – 18 October\sPause: 24 Dec 2026 – 3 Jan 2027/);
    await child.shows("Payday in 4 days", /15\.00 to spend\s.*5\.00 to Kite/);
    await perform(ava.call, "markDone", { id: occurrenceId(bed, TODAY) });

    await server.setTime("2026-10-10T22:30:00Z");
    await child.hasBalance("15.00");
    await child.shows("Paused until 18 October", /20\.00 on Saturday 24 October/);
    await child.tab("Goals");
    await child.shows(/Full on .*2027/);
    await child.tab("Calendar");
    for (const day of [10, 24, 31])
      await expect(child.control("button", new RegExp(`^Saturday ${day} October.*Payday`))).toBeVisible();
    await expect(child.control("button", /^Saturday 17 October/)).not.toHaveAccessibleName(/Payday/);

    await mia.press(/^Allowance.*\+/s);
    await mia.shows("1 of 4");
  },
);

inBrowser("a first allowance warns about an opening balance", async ({ open, owner, parent, ava }) => {
  await give(parent, ava, 123_450, { type: "adjustment", kind: "opening" });
  const mia = await open(owner);
  await mia.press("Ava", "Set allowance");
  await mia.choose("Monday");
  await mia.type({ Amount: "20", "Start date": "2026-10-01" });
  await mia.shows("1 payday is on or before the opening balance");
  await mia.press("Save");
  await mia.hasBalance("1,254.50");
});

inBrowser(
  "a change of rhythm is said beside Save, offers its choices, and can be cancelled",
  async ({ open, owner, parent, ava }) => {
    await weekly(parent, ava);
    const mia = await open(owner);
    await mia.press("Ava", ALLOWANCE_ROW);
    await mia.choose("Monthly");
    await expect(mia.all("rule")).toBeInViewport({ ratio: 1 });
    await mia.lists("rule", /until 11 October.* on 12 October for the 20 days between.*from 1 November/s);
    await mia.choose("Weekly");
    await mia.choose("Friday");
    await mia.lists(
      "rule",
      /20\.00 until 11 October.*11\.42 on 12 October for the 4 days.*Friday, from 16 October/s,
    );
    await mia.choose("Start afresh");
    await mia.lists("rule", /3 days are paid twice.*from 9 October/s);
    await mia.choose("Skip the days between");
    await mia.lists("upcoming", "16 October", "23 October", "30 October");
    await mia.press("Save");
    await mia.lists("pending-change", "Nothing for the 4 days between");
    await mia.press("Cancel the change");
    await mia.lists("pending-change");
    await mia.lists("allowance", /Next: .*20\.00 on Monday 12 October/);
  },
);

inBrowser(
  "a pause and a new amount made offline hold although a payday passes first, and the parent is told",
  async ({ server, open, owner, parent, ava }) => {
    await weekly(parent, ava, { weekday: 3 });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", ALLOWANCE_ROW);
    await mia.setOffline(true);
    await mia.type({ Amount: "30" });
    await mia.choose("Plan a pause", "switch");
    await mia.choose("Paused", "switch");
    await mia.press("Save");
    await server.setTime("2026-10-07T10:00:00Z");
    await child.hasBalance("20.00");
    await mia.setOffline(false);
    await child.shows("Paused until 20 October", /30\.00 on Wednesday 21 October/);
    await mia.page.goto(`${server.url}/app/news`);
    await mia.press(/Your pause for Ava arrived after a payday/);
    await expect(mia.control("button", "Undo")).toBeVisible();
  },
);

inBrowser("an editor that is open during a raise keeps it", async ({ server, open, owner, parent, ava }) => {
  await weekly(parent, ava, {
    weekday: 3,
    startDate: "2026-09-30",
    raise: { amountMinor: 500, month: 10, day: 7 },
  });
  const mia = await open(owner);
  await mia.press("Ava", ALLOWANCE_ROW);
  await mia.choose("Plan a pause", "switch");
  await mia.type({ "First day": "2026-11-01" });
  await server.setTime("2026-10-07T06:00:00Z");
  await expect(mia.control("textbox", "Amount")).toHaveValue("25.00");
  await mia.lacks(/^Pays/);
  await mia.press("Save");
  await expect
    .poll(async () => (await synced(parent)).changes.allowances[0])
    .toMatchObject({ amountMinor: 2500, plannedPauses: [{ from: "2026-11-01" }] });
});

inBrowser(
  "a payday that is tied to chores shows the way there, is held, and is paid in part with a reason",
  async ({ server, open, owner, parent, ava }) => {
    await subscribe(parent);
    await weekly(parent, ava, { weekday: 4, tiedToChores: true });
    const bed = await plan(parent, ava, { title: "Bed", rewardMinor: 0, repeat: "daily" });
    await perform(parent, "approveOccurrence", { id: occurrenceId(bed, TODAY) });
    const [mia, child] = [await open(owner), await open(ava)];
    await child.shows("Unpaid chores: 1 of 2 done", /20\.00 on Thursday/);
    await server.setTime("2026-10-08T10:00:00Z");
    await child.lists("held-payday", /Your allowance is waiting.*1 of 2 done.*Bed.*Yesterday/s);
    await mia.press("Approvals", /10\.00 \(1 of 2\)/);
    await mia.type({ "Reason (optional)": "Wednesday's bed" });
    await mia.press(/^Pay .*10\.00/);
    await child.hasBalance("10.00");
    await child.lists("held-payday");
  },
);

inBrowser(
  "instalments and interest are set, run, counted, changed and ended",
  async ({ server, open, owner, parent, ava }) => {
    await subscribe(parent);
    await give(parent, ava, 50_000);
    const mia = await open(owner);
    await mia.press("Ava", "More", "Add a regular entry");
    await mia.choose("Spending");
    await mia.choose("Weekly");
    await mia.choose("Tuesday");
    await mia.choose("Ends after a number of times", "switch");
    await mia.type({ Amount: "50", "What is it?": "Bike", "Times in all": "6" });
    await mia.shows(/300\.00 in all.*Last: 10 November/s, "The first one is recorded now");
    await mia.press("Save", "More", "Add a regular entry");
    await mia.choose("Interest");
    await mia.choose(/^8$/);
    await mia.type({ "Interest each month": "1,5" });
    await mia.shows(/Today that is .*6\.75/);
    await mia.press("Save");
    await mia.lacks(/^Pending$/);

    await server.setTime("2026-10-13T10:00:00Z");
    await mia.hasBalance("406.75");
    await mia.lists("regular", /Bike.*2 of 6 paid.*20 October/s, /Interest.*1\.5%.*8 November/s);
    await mia.press(/^Bike.*2 of 6 paid/s);
    await mia.type({ "Times in all": "1" });
    await mia.press("Save");
    await mia.shows("Give at least 2");
    await mia.press("End it", "End it");
    await mia.lists("regular", "Interest");
  },
);

inBrowser("a refused pause is named with its days", async ({ server, open, owner, parent, ava }) => {
  await weekly(parent, ava);
  const mia = await open(owner);
  await mia.press("Ava", ALLOWANCE_ROW);
  await mia.setOffline(true);
  await mia.choose("Plan a pause", "switch");
  await mia.press("Save");
  await mia.shows("Paused until 20 October");
  const days = Array.from({ length: 12 }, (_, at) => plusDays("2026-12-01", at));
  const plannedPauses = days.map((day) => ({ from: day, until: day }));
  await perform(parent, "editAllowance", { childId: ava.id, plannedPauses });
  await mia.setOffline(false);
  await mia.shows("Pause: 12 December");
  await mia.page.goto(`${server.url}/app/queue`);
  await mia.shows("Allowance pause", /Ava.*Pause: 7 Oct – 20 Oct/, "At most 12 pauses can be planned");
});
