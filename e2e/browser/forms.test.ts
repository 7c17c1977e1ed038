import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform } from "@pocket/server/testing";

import { give, inBrowser, plan, TODAY } from "../support/scenario.ts";

inBrowser(
  "a keyboard that lies over the page, as Safari's does, leaves the pinned button in view",
  async ({ open, ava }) => {
    const child = await open(ava);
    await child.press("Add spending");
    const bottom = () =>
      child.page
        .getByRole("button")
        .last()
        .evaluate((button) => button.getBoundingClientRect().bottom);
    const leave = (height) =>
      child.page.evaluate((value) => {
        Object.defineProperty(visualViewport, "height", { value, configurable: true });
        visualViewport.dispatchEvent(new Event("resize"));
      }, height);
    await leave(500);
    await expect.poll(bottom).toBeLessThan(500);
    await leave(844);
    await expect.poll(bottom).toBeGreaterThan(800);
  },
);

inBrowser(
  "deleting the chosen child picks no other, and an error shows once: at its field, or else by the button",
  async ({ server, open, owner, parent, ava, addChild }) => {
    const [ben, carl] = [await addChild("Ben"), await addChild("Carl")];
    await give(parent, ava, 5000);
    const mia = await open(owner, { viewport: { width: 360, height: 480 } });
    await mia.page.goto(`${server.url}/app/children/${ava.id}/transfer`);
    await mia.type({ Amount: "10" });
    await perform(parent, "deleteChild", { id: ben.id });
    await mia.lacks("Ben");
    await mia.press("Move kr");
    await mia.shows("Pick a child");
    await mia.choose("Carl");
    await mia.press("Move kr");
    await mia.hasBalance("40.00", "10.00");

    await mia.page.goto(`${server.url}/app/children/${carl.id}/record/spend`);
    await mia.press("Save");
    await expect(mia.text("Please fill this in")).toHaveCount(1);
    await mia.control("radio", "Yesterday").evaluate((chip) => chip.scrollIntoView());
    await mia.press("Save");
    await mia.lists("form-problem", "Please fill this in");
  },
);

inBrowser(
  "a spend and a request that outlast the trial wait for the subscription, and keep their days",
  async ({ server, open, owner, parent, ava }) => {
    await give(parent, ava, 5000);
    const id = occurrenceId(await plan(parent, ava), TODAY);
    await perform(ava.call, "askToChange", { id, date: "2026-10-08" });
    const mia = await open(owner);
    await mia.press("Ava", "Add spending");
    await mia.setOffline(true);
    await mia.type({ Amount: "10" });
    await mia.press("Spend kr");
    await mia.shows("1 change is waiting");
    await server.setTime("2026-10-14T10:00:00Z");
    await mia.setOffline(false);
    await mia.shows("1 change is saved once the family has a subscription");
    await mia.press("Subscribe");
    await mia.lacks("1 change");
    await mia.hasBalance("40.00");
    await mia.press("Back", "Approvals");
    await mia.shows(/to Thu,? 8 Oct/, "That day has passed");
  },
);
