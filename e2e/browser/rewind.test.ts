import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { copyToPutBack, perform, synced } from "@pocket/server/testing";

import { give, inBrowser, TODAY } from "../support/scenario.ts";
import { spend } from "./queue-helpers.ts";

inBrowser(
  "after a rollback each device says so and gives back its own, and a deleted child is deleted again",
  async ({ server, open, owner, parent, ava, addChild }) => {
    await give(parent, ava, 5000);
    const ben = await addChild("Ben");
    const putBack = await copyToPutBack(server.database);
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.shows("Ben");
    for (const amount of ["1", "2", "4"]) await spend(child, amount);
    await perform(parent, "deleteChild", { id: ben.id });
    await mia.lacks("Ben");
    await mia.hasBalance("43.00");
    await putBack();
    await server.restart();

    await child.shows("The server went back");
    await child.hasBalance("50.00");
    await child.press("Show");
    await child.lists("lost-write", /1\.00/, /2\.00/, /4\.00/);
    await child.choose(/2\.00/, "checkbox");
    await child.press("Send 2 again");
    await child.shows("All saved");
    await mia.press("Show", "Delete Ben again", "Delete Ben again");
    await mia.lacks("came back");
    await mia.press("OK");
    await mia.hasBalance("45.00");
    await mia.lacks("The server went back");
    assert.equal((await synced(parent)).changes.members.length, 2);
  },
);

inBrowser(
  "a doubted date is shown beside the family's, and only a parent can confirm it",
  async ({ server, open, owner, parent, ava }) => {
    await perform(parent, "setAllowance", {
      childId: ava.id,
      amountMinor: 100,
      frequency: "monthly",
      monthDay: 1,
      startDate: TODAY,
    });
    await server.setTime("2028-10-06T10:00:00Z");
    const [mia, child] = [await open(owner), await open(ava)];
    await child.shows(/6 Oct 2028.*6 Oct 2026/);
    await expect(child.control("button", "Check the date")).toHaveCount(0);
    await child.hasBalance("0.00");
    await mia.press("Check the date", "Yes, it is");
    await child.hasBalance("24.00");
    await child.lacks("6 Oct 2028");
  },
);
