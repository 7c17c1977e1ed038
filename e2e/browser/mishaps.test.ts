import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { perform, synced, wholeLedger } from "@pocket/server/testing";

import { give, inBrowser, plan, TODAY } from "../support/scenario.ts";

const WEDNESDAYS = { amountMinor: 2000, frequency: "weekly", weekday: 3, startDate: TODAY };

/** Two taps on one spot. They are stamped 200 ms apart, however long the browser takes to show the first's effect. */
async function doubleTap(device, name, effect) {
  const control = device.page.getByRole("button", { name });
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const devTools = await device.page.context().newCDPSession(device.page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.2]) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints, timestamp });
    await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
    await effect();
  }
}

inBrowser(
  "a double tap finishes one chore, and neither takes it back nor reaches another",
  async ({ open, parent, ava }) => {
    for (const title of ["Bed", "Dishes"]) await plan(parent, ava, { title });
    const child = await open(ava, { hasTouch: true });
    await doubleTap(child, "Done: Bed", () => child.shows("1 of 2 done"));
    await child.tab("Calendar");
    await child.shows("October 2026");
    await child.lacks(/^Pending$/);
    const done = (await synced(parent)).changes.occurrences.filter(({ status }) => status === "done");
    assert.deepEqual(
      done.map(({ title }) => title),
      ["Bed"],
    );
  },
);

inBrowser(
  "a parent whose edit was overtaken is told by whom, and can save it all the same",
  async ({ open, owner, ava, addCoparent }) => {
    const tom = await addCoparent();
    await perform(tom.call, "setAllowance", { ...WEDNESDAYS, childId: ava.id });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.press("Ava", /^Allowance.*every Wednesday/);
    await mia.type({ Amount: "30" });
    await perform(tom.call, "setAllowance", { ...WEDNESDAYS, childId: ava.id, amountMinor: 2500 });
    await expect(mia.page.getByText(/25\.00 every Wednesday/)).toBeAttached({ timeout: 15_000 });
    await mia.press("Save");
    await mia.shows("Tom has changed this meanwhile. Save again to use your version.");
    await mia.press("Save");
    await child.shows(/30\.00 on Wednesday/);
  },
);

inBrowser(
  "a correction refuses a typed future date, and writes nothing when nothing has changed",
  async ({ open, owner, parent, ava }) => {
    await give(parent, ava, 1000, { note: "Grandma" });
    const mia = await open(owner);
    await mia.press("Ava", "Grandma", "Correct");
    await mia.type({ "Another day": "2026-12-24" });
    await mia.press("Correct to");
    await mia.shows("The date cannot be in the future");
    await mia.choose("Today");
    await mia.press("Correct to");
    await mia.lists("entry", "Grandma");
    assert.equal((await wholeLedger(parent, ava.id)).length, 1);
  },
);

inBrowser(
  "a holiday is changed and deleted for all its children at once, and Back closes only its sheet",
  async ({ open, owner, parent, ava, addChild }) => {
    const ben = await addChild("Ben");
    await plan(parent, ava);
    await perform(parent, "addAbsence", {
      childIds: [ava.id, ben.id],
      from: "2026-10-08",
      until: "2026-10-11",
    });
    const [mia, child] = [await open(owner), await open(ava)];
    await mia.tab("Calendar");
    await mia.press("Away", "8 Oct – 11 Oct Ava, Ben");
    await mia.shows("First day");
    await mia.page.evaluate(() => history.back());
    await mia.lacks("First day");
    await mia.press("8 Oct – 11 Oct");
    await mia.type({ "First day": TODAY });
    await mia.press("Save");
    await child.shows("No chores today");
    await mia.press("6 Oct – 11 Oct Ava, Ben", "Delete");
    await child.lists("occurrence", /Dishes/);
    await mia.lacks("11 Oct");
  },
);

inBrowser(
  "a child who is offline on payday is told that the money is on its way",
  async ({ server, open, parent, ava }) => {
    await perform(parent, "setAllowance", { ...WEDNESDAYS, childId: ava.id });
    const child = await open(ava);
    await child.shows("Payday is tomorrow");
    await child.setOffline(true);
    await child.shows("Offline");
    await child.page.evaluate("{ const { now } = Date; Date.now = () => now() + 2 * 86_400_000; } null");
    await server.setTime("2026-10-08T10:00:00Z");
    await child.shows("It arrives once you are online", /20\.00 on Wednesday 7 October/);
    await child.setOffline(false);
    await child.hasBalance("20.00");
  },
);
