import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { describe } from "node:test";

import { expect } from "@playwright/test";
import { synced } from "@pocket/server/testing";

import { demoMembers } from "../support/demo.ts";
import { unlessInstalled } from "../support/programs.ts";
import { inBrowser, plan, TODAY } from "../support/scenario.ts";

/** How many taps `work` takes on a device. */
async function tapsFor({ page }, work) {
  await page.evaluate(
    `window.counting ??= !addEventListener("pointerup", () => window.taps++, true); window.taps = 0`,
  );
  await work();
  return page.evaluate("window.taps");
}

async function openBoard(device) {
  await device.tab("Calendar");
  await device.choose("Week");
  await expect(device.page.getByRole("group", { name: "Week board" })).toBeVisible();
}

const hasCell = (device, name) => expect(device.control("button", new RegExp(`^${name}$`))).toBeVisible();

inBrowser(
  "a new family plans nine chores in under 25 taps, and the checklist goes",
  async ({ open, owner, ava, addChild }) => {
    await addChild("Ben");
    await addChild("Carl");
    const mia = await open(owner);
    await mia.lists("step", /Add a child.*Done/, /allowance\W*$/, /chores\W*$/, /device.*Done/);
    const ideas = [
      "Get dressed",
      "Feed the pet",
      "Set the table",
      "Brush your teeth",
      "Make your bed",
      "Do your homework",
      "Empty the dishwasher",
      "Tidy your room",
      "Water the plants",
    ];
    const taps = await tapsFor(mia, async () => {
      await mia.press("Plan chores");
      for (const idea of ideas) await mia.choose(idea, "checkbox");
      await mia.press("Add 9 chores");
    });
    assert.equal(taps, 11);
    await mia.lists("step", /Done/, /allowance\W*$/, /chores.*Done/, /Done/);
    await mia.press("Hide");
    await mia.lacks("First steps");
    await mia.lacks(/^Pending$/);

    await openBoard(mia);
    await expect(mia.all("board-line")).toHaveCount(9);
    await expect(mia.all("board-line").last()).toBeInViewport({ ratio: 1 });
    await hasCell(mia, "Make your bed, Wednesday 7 October, Ava, To do, Ben, To do, Carl, To do");
    await mia.page.goto(new URL("/app/chores/ideas", mia.page.url()).href);
    await expect(mia.control("checkbox", "Set the table, Already planned")).toBeDisabled();
    await mia.press("Back");
    await mia.tab("Overview");
    await mia.hasBalance("0.00", "0.00", "0.00");
    await mia.lacks("First steps");

    const child = await open(ava);
    await child.lists("occurrence", "bed", "dressed", "pet", "homework", "teeth");
    await mia.page.goto(new URL("/app/chores/order", mia.page.url()).href);
    await mia.press("Later: Make your bed", "Earlier: Do your homework", "Earlier: Do your homework");
    await child.lists("occurrence", "dressed", "bed", "homework", "pet", "teeth");
  },
);

inBrowser(
  "offline, a parent hands over, swaps, skips and approves on the board",
  async ({ open, owner, parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    await plan(parent, ava, { repeat: "daily", assignment: "turns", childIds: [ava.id, ben.id] });
    await plan(parent, ben, { title: "Secret", repeat: "daily" });
    const mia = await open(owner);
    await openBoard(mia);
    await mia.setOffline(true);

    assert.equal(await tapsFor(mia, () => mia.press("Dishes, Thursday", "Hand over: Ben")), 2);
    await hasCell(mia, "Dishes, Thursday 8 October, Ben, To do");
    await mia.press("Dishes, Friday", "Swap days", "Ava · Sat");
    await hasCell(mia, "Dishes, Friday 9 October, Ava, To do");
    await hasCell(mia, "Dishes, Saturday 10 October, Ben, To do");
    await mia.press("Dishes, Sunday", "Skip");
    await hasCell(mia, "Dishes, Sunday 11 October, Ben, Skipped");

    await mia.control("button", "Dishes, Tuesday").focus();
    await mia.page.keyboard.press("Enter");
    await mia.control("button", "Mark done").press("Enter");
    await hasCell(mia, "Dishes, Tuesday 6 October, Ava, Approved");
    await expect(mia.control("button", "Dishes, Tuesday")).toBeFocused();
    await mia.page.keyboard.press("Tab");
    await expect(mia.control("button", "Dishes, Wednesday")).toBeFocused();
    await mia.choose(/^Ava, 1 of 2 done, \D+15\.00 earned$/);
    await mia.lists("board-line", "Dishes");

    await mia.setOffline(false);
    const child = await open(ava);
    await openBoard(child);
    await hasCell(child, "Dishes, Friday 9 October, Ava, To do");
    await child.lists("board-line", "Dishes");
    await expect(child.page.getByRole("button", { name: /^Dishes, / })).toHaveCount(2);
  },
);

inBrowser(
  "after five days a child sees today and one row, and a parent clears a day's unpaid chores with one tap",
  async ({ server, open, owner, parent, ava }) => {
    const daily = { repeat: "daily", rewardMinor: 0 };
    await plan(parent, ava, { ...daily, title: "Teeth", partOfDay: "evening" });
    await plan(parent, ava, { ...daily, title: "Bed", partOfDay: "morning", position: 1 });
    await plan(parent, ava, { ...daily, title: "Dress", partOfDay: "morning", position: 0 });
    await plan(parent, ava, { repeat: "daily", title: "Rabbit" });
    await server.setTime("2026-10-10T10:00:00Z");
    const child = await open(ava);
    await child.lists("occurrence", "Dress", "Bed", "Teeth", "Rabbit");
    await child.setOffline(true);
    await child.press("All done: Morning", "Done: Teeth");
    await child.shows("3 of 4 done");
    await child.press("Done: Rabbit");
    await child.shows("All done for today!");
    await child.press("16 left from earlier days");
    await expect(child.all("occurrence").filter({ hasText: "Rabbit" })).toHaveCount(5);
    await expect(child.all("occurrence").nth(4)).toContainText("Rabbit");
    await child.setOffline(false);

    const mia = await open(owner);
    await mia.press("Approvals, 4", "Approve 3 unpaid: Ava, Today");
    await mia.lists("done-day", /^Today\W*Rabbit\D+15\.00\W*$/);
    await expect
      .poll(
        async () =>
          (await synced(parent)).changes.occurrences.filter(({ status }) => status === "approved").length,
      )
      .toBe(3);

    await server.setTime("2026-10-13T10:00:00Z");
    await mia.press("Back");
    await mia.tab("Calendar");
    await hasCell(mia, "Tuesday 6 October, Missed, 0 of 4 done");
    await hasCell(mia, "Saturday 10 October, Done, 4 of 4 done");
  },
);

describe("printing", unlessInstalled("pdfinfo", "pdftotext"), () => {
  inBrowser(
    "the board prints on one A4 or Letter page, however many chores it has",
    async ({ server, open }) => {
      const { mia: owner, ava } = await demoMembers(server, `${TODAY}T10:00:00Z`);
      const mia = await open(owner);
      const paper = await mia.page.context().newPage();
      mkdirSync("test-results", { recursive: true });
      async function printed(name) {
        await mia.page.evaluate(`document.getElementById("printed-page")?.remove()`);
        await mia.press("Print");
        const frame = mia.page.locator("#printed-page");
        await expect
          .poll(() => frame.evaluate((own) => [...own.contentDocument.fonts][0]?.status))
          .toBe("loaded");
        await paper.setContent(await frame.getAttribute("srcdoc"));
        const path = `test-results/${name}.pdf`;
        for (const format of ["Letter", "A4"]) {
          await paper.pdf({ path, format });
          assert.match(execFileSync("pdfinfo", [path], { encoding: "utf8" }), /Pages: +1\n/);
        }
        return execFileSync("pdftotext", ["-raw", path, "-"], { encoding: "utf8" });
      }
      await openBoard(mia);
      assert.match(await printed("board-family"), /The Holms: our week[^]*Feed the rabbit[^]*Ben[^]*Payday/);
      await mia.choose("Ava");
      await expect(mia.all("board-line").filter({ hasText: "toys" })).toHaveCount(0);
      const own = await printed("board-child");
      assert.match(own, /Ava: my week[^]*Feed the rabbit/);
      assert.doesNotMatch(own, /Ben|rubbish/);

      for (let count = 0; count < 60; count++) await plan(owner.call, ava, { title: `<b>Job ${count}</b>` });
      await mia.choose("All");
      await mia.shows("Show 45 more");
      assert.match(await printed("board-long"), /<b>Job 59<\/b>/);
    },
  );
});
