import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { perform, plantHistory, synced, wholeLedger } from "@pocket/server/testing";

import { give, inBrowser, TODAY } from "../support/scenario.ts";

const COUNTED = "The total, goals included";

inBrowser(
  "an advance is offered in view, and a spent deposit is put right",
  async ({ open, owner, parent, ava }) => {
    await give(parent, ava, 10_000, { note: "Grandma" });
    const mia = await open(owner, { viewport: { width: 375, height: 667 } });
    await mia.press("Ava", "Add spending");
    await mia.type({ Amount: "130", "Note (optional)": "Lego" });
    await mia.choose("Toys");
    await mia.press("Spend kr.");
    await expect(mia.text(/Insufficient balance.*Ava will owe kr\.\s30\.00/)).toBeInViewport({ ratio: 1 });
    await expect(mia.control("button", "Give the rest as an advance")).toBeInViewport({ ratio: 1 });
    await mia.press("Give the rest as an advance");
    await mia.lists("entry", /LegoToys · kr\.\s30\.00 as an advance−kr\.\s130\.00−kr\.\s30\.00/, "Grandma");

    await mia.press(/^Lego Toys/, "Correct");
    await mia.type({ Amount: "54" });
    await mia.lists("balance-after", /kr\.\s46\.00/);
    await mia.press("Correct to");
    await mia.lists("entry", /LegoToys · Corrected−kr\.\s54\.00/, "Grandma");
    await mia.press(/^Lego Toys/);
    await mia.lists("before", /130\.00/);

    await mia.press("Back", /^Grandma/, "Correct");
    await mia.type({ Amount: "20" });
    await mia.press("Correct to");
    await mia.shows(/Ava will owe kr\.\s34\.00/);
    await mia.press("Do it anyway", /^Grandma/, "Undo", "Undo entry");
    await mia.shows(/Ava will owe kr\.\s54\.00/);
    await mia.press("Do it anyway");
    await mia.lists("entry", "Lego", "Undone");
    await mia.lacks(/^Pending$/);
    const { balances, totals } = (await synced(parent)).changes;
    assert.deepEqual([balances[0].availableMinor, totals[0].earnedMinor], [-5400, 0]);
  },
);

inBrowser(
  "a count is corrected by its total, and asks about what it may hold",
  async ({ open, owner, parent, ava }) => {
    await give(parent, ava, 16_000, { date: "2026-10-01" });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", "More", "Adjust balance");
    await mia.choose("Money counted");
    await mia.type({ [COUNTED]: "153" });
    await mia.press("Save");
    await child.press("My money");
    await child.shows(/Counted kr\.\s153\.00, kr\.\s7\.00 less than recorded/);

    await mia.press("Add spending");
    await mia.type({ Amount: "7" });
    await mia.choose("Yesterday");
    await mia.press("Spend kr.");
    await mia.shows("Had this already happened when you counted");
    await mia.press("Yes, keep the total");
    await mia.shows("and it all adds up");
    await mia.press(/^Counted/, "Correct");
    await mia.type({ [COUNTED]: "163" });
    await mia.press("Correct to");
    await child.lists("total", "163.00");

    await give(ava.call, ava, -300, { date: "2026-10-02", note: "Gum" });
    await mia.lists("total", "160.00");
    await mia.press(/^Gum/, "Yes, it was in the count");
    await child.lists("total", "163.00");

    await mia.press("Back", "More", "Adjust balance");
    await mia.type({ Amount: "500" });
    await mia.press("Save");
    await mia.shows(/Ava will owe kr\.\s337\.00/);
    await mia.press("Do it anyway", "Monthly statement", "Paid out in cash");
    await mia.lists("entry", /Paid out in cash−kr\.\s500\.00/);
  },
);

inBrowser(
  "what was never sent is corrected and undone in the queue itself",
  async ({ open, parent, ava }) => {
    await give(parent, ava, 100_000);
    const child = await open(ava);
    await child.press("My money");
    await child.setOffline(true);
    await child.press("Add spending");
    await child.type({ Amount: "1000", "Note (optional)": "Gum" });
    await child.press("Spend kr.", /^Gum/, "Correct");
    await child.type({ Amount: "10" });
    await child.press("Correct to", "Add spending", "Gum");
    await child.type({ "Note (optional)": "Twice" });
    await child.press(/^Spend kr\.\s10\.00/, /^Twice/, "Undo", "Undo entry");
    await child.shows("1 change is waiting");
    await give(parent, ava, -70_000);
    await child.setOffline(false);
    await child.lacks(/^Pending$/);
    assert.deepEqual(
      (await wholeLedger(parent, ava.id)).map(({ amountMinor }) => amountMinor),
      [-1000, -70_000, 100_000],
    );
  },
);

inBrowser(
  "an old undone purchase opens whole on a new device",
  async ({ server, open, owner, familyId, parent, ava }) => {
    await give(parent, ava, 5000, { date: "2025-01-02" });
    const id = await give(parent, ava, -8000, { date: "2025-01-02", advance: true });
    await perform(parent, "undoEntry", { id });
    await plantHistory(server, familyId, ava.id, 300);
    const advance = (await wholeLedger(parent, ava.id)).find(({ kind, reversesId }) => kind && !reversesId);
    const mia = await open(owner);
    await mia.page.goto(`${server.url}/app/entries/${advance.id}`);
    await mia.shows("Undone by Mia", /−kr\.\s80\.00/);
    await mia.lacks(/^Undo$/);
  },
);

inBrowser(
  "a form that is left open follows the date, and a goal's editor its goal",
  async ({ server, open, owner, parent, ava }) => {
    await give(parent, ava, 40_000);
    const id = await perform(parent, "addGoal", { childId: ava.id, name: "Kite", targetMinor: 3000 });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", /^Kite/);
    await child.tab("Goals");
    await child.press("Put in");
    await child.type({ Amount: "300" });
    await child.shows(/kr\.\s270\.00 more than the goal needs/);
    await child.press(/^Put in kr/, "Mark bought");
    await child.shows(/kr\.\s270\.00 is left over/);
    await child.press(/^Mark bought for kr\.\s30\.00/);
    await child.shows(/Bought 6 Oct 2026/);
    await mia.shows("This goal has been bought");
    await mia.lacks("Delete goal");

    await mia.press("Back", "Add spending");
    await mia.type({ Amount: "4" });
    await server.setTime("2026-10-08T10:00:00Z");
    await expect(mia.control("radio", "Tue")).toBeVisible();
    await mia.press("Spend kr.");
    await mia.hasBalance("366.00");
    await mia.lacks(/^Pending$/);
    const rows = await wholeLedger(parent, ava.id);
    assert.deepEqual([rows[0].date, rows.find(({ goalId }) => goalId === id).date], ["2026-10-08", TODAY]);
  },
);
