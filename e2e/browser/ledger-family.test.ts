import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { perform, synced } from "@pocket/server/testing";

import { give, inBrowser } from "../support/scenario.ts";

const availableOf = async (child) => (await synced(child.call)).changes.balances[0].availableMinor;

inBrowser(
  "a gift to three takes six taps, and money moves between siblings",
  async ({ open, owner, ava, addChild }) => {
    const children = [ava, await addChild("Ben"), await addChild("Cleo")];
    const mia = await open(owner);
    await mia.page.evaluate(() =>
      addEventListener("pointerdown", () => (globalThis.taps = (globalThis.taps ?? 0) + 1), true),
    );
    await mia.press("Ava", "Add deposit");
    await expect(mia.page.getByLabel("Amount", { exact: true })).toBeFocused();
    await mia.page.keyboard.type("100");
    for (const name of ["Ben", "Cleo"]) await mia.choose(name, "checkbox");
    await mia.page.getByLabel("Note (optional)").click();
    await mia.page.keyboard.type("Grandma");
    await mia.press(/^Deposit kr\.\s100\.00 each/);
    await mia.lists("entry", "Grandma");
    assert.equal(await mia.page.evaluate("taps"), 6);

    await mia.press("More", "Move to a sibling");
    await mia.choose("Cleo");
    await mia.type({ Amount: "30" });
    await mia.press("Move kr.");
    await mia.lists("entry", "To Cleo", "Grandma");
    await mia.lacks(/^Pending$/);
    assert.deepEqual(await Promise.all(children.map(availableOf)), [7000, 10_000, 13_000]);
    await perform(owner.call, "deleteChild", { id: children[2].id });
    await mia.press(/^To a sibling/);
    await mia.shows("Recorded by Mia");
    await mia.lacks(/^Undo$/);
  },
);

inBrowser("a child tells of a gift and asks for cash, and a parent decides", async ({ open, owner, ava }) => {
  const [mia, child] = [await open(owner), await open(ava)];
  await child.press("I got money");
  await child.type({ Amount: "100", "From whom?": "Grandma" });
  await child.press("Ask a parent", "Ask for cash");
  await child.type({ Amount: "500", "What for?": "The fair" });
  await child.press("Ask a parent");
  await child.lists("money-request", /Waiting for a parent/, /Waiting for a parent/);
  await child.hasBalance("0.00");

  await mia.page.goto(new URL("/app/approvals", mia.page.url()).href);
  await mia.press("Another amount: Grandma");
  await mia.type({ Amount: "80" });
  await mia.press(/^Approve kr\.\s80\.00/, /^Approve kr\.\s500\.00/);
  await mia.shows(/Ava will owe kr\.\s420\.00/);
  await mia.press("Decline: The fair");
  await mia.page.getByRole("dialog").getByRole("textbox").fill("Too much");
  await mia.press(/^Decline$/);
  await child.hasBalance("80.00");
  await child.lists("money-request");
  await child.page.goto(new URL("/app/news", child.page.url()).href);
  await child.shows(/Mia made it kr\.\s80\.00 instead of kr\.\s100\.00/, /Mia said no to/, /Too much/);
});

inBrowser(
  "the statement prints with each thing that happened, and notes stay text",
  async ({ open, parent, ava }) => {
    await give(parent, ava, 5000, { note: "<b>Grandma</b>" });
    await give(parent, ava, -8000, { category: "clothes", advance: true });
    const child = await open(ava);
    await child.press("My money", "Monthly statement", "Print or save as PDF");
    const paper = child.page.frameLocator("#printed-page").locator("body");
    await expect(paper).toContainText(
      /Ava · October 2026.*At the start.*Clothes\s*−kr\.\s80\.00.*Available now\s*−kr\.\s30\.00/s,
    );
    await expect(paper).toContainText(/Day by day.*<b>Grandma<\/b>.*kr\.\s30\.00 as an advance/s);
  },
);

inBrowser(
  "an amount that was typed offline is refused once the currency is another",
  async ({ open, owner, parent }) => {
    const mia = await open(owner);
    await mia.tab("Settings");
    await mia.press("Add child");
    await mia.setOffline(true);
    await mia.type({ Name: "Ben", "Opening balance (optional)": "120.50" });
    await mia.press("Save");
    await mia.shows("2 changes are waiting");
    await perform(parent, "editFamily", { currency: "ISK" });
    await mia.setOffline(false);
    await mia.shows("The amount was typed in DKK, but the family now uses ISK.");
    assert.equal((await synced(parent)).changes.transactions.length, 0);
  },
);
