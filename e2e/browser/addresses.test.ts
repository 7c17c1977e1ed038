import { expect } from "@playwright/test";
import { PASSWORD } from "@pocket/server/testing";

import { give, inBrowser } from "../support/scenario.ts";

const isAt = ({ page }, path) => expect.poll(() => new URL(page.url()).pathname).toBe(path);
const sheets = ({ page }, count) => expect(page.getByRole("dialog")).toHaveCount(count);

inBrowser(
  "reload, Back and Forward keep to the screens that were opened",
  async ({ open, owner, parent, ava }) => {
    await give(parent, ava, 5000);
    const mia = await open(owner);
    await mia.all("child").first().click();
    await mia.press("Monthly statement");
    await isAt(mia, `/app/children/${ava.id}/statement`);
    await mia.page.goBack();
    await mia.lists("closing");
    await isAt(mia, `/app/children/${ava.id}`);
    await mia.page.goForward();
    await mia.lists("closing", "50.00");
    await mia.page.reload();
    await mia.lists("closing", "50.00");
    await mia.press("Back");
    await isAt(mia, "/");
    await mia.tab("Goals");
    await isAt(mia, "/app/goals");
  },
);

inBrowser("a pasted link opens after signing in", async ({ server, open, email, ava }) => {
  const mia = await open();
  await mia.page.goto(`${server.url}/app/children/${ava.id}/statement`);
  await mia.press("Sign in");
  await mia.type({ Email: email, Password: PASSWORD });
  await mia.press("Sign in");
  await mia.lists("closing", "0.00");
});

inBrowser(
  "a link to a parent's screen, to nothing or with broken parts leaves a way on",
  async ({ server, open, ava }) => {
    const child = await open(ava);
    for (const path of ["away", `children/${ava.id}/allowance`]) {
      await child.page.goto(`${server.url}/app/${path}`);
      await child.shows("Only a parent can do this.");
    }
    await child.press("Back");
    await child.hasBalance("0.00");
    for (const path of ["nowhere", `children/${ava.id}?filter=%7B`]) {
      await child.page.goto(`${server.url}/app/${path}`);
      await isAt(child, "/");
    }
  },
);

inBrowser(
  "a child who opens a sibling's address sees no empty ledger in their name",
  async ({ server, open, ava, addChild }) => {
    const ben = await open(await addChild("Ben"));
    for (const path of ["", "/statement"]) {
      await ben.page.goto(`${server.url}/app/children/${ava.id}${path}`);
      await ben.shows("Not here any more");
    }
  },
);

inBrowser(
  "Back closes an open sheet and nothing else, on the first page too",
  async ({ server, open, owner, ava }) => {
    const mia = await open(owner);
    for (const [path, control] of [
      ["/app/settings", "Subscription"],
      [`/app/children/${ava.id}`, "More"],
    ]) {
      await mia.page.goto(server.url + path);
      for (let round = 0; round < 2; round++) {
        await mia.press(control);
        await sheets(mia, 1);
        await mia.page.goBack();
        await sheets(mia, 0);
        await isAt(mia, path);
      }
    }
  },
);

inBrowser(
  "a sheet that was closed by hand, or that led on, costs no extra Back",
  async ({ open, owner, ava }) => {
    const mia = await open(owner);
    await mia.all("child").first().click();
    await mia.press("More", "Close");
    await sheets(mia, 0);
    await mia.press("More", "Adjust");
    await sheets(mia, 0);
    await mia.page.goBack();
    await isAt(mia, `/app/children/${ava.id}`);
    await mia.page.goBack();
    await isAt(mia, "/");
  },
);

inBrowser(
  "Back asks before typing is lost, and a second Back takes the question away",
  async ({ open, ava }) => {
    const child = await open(ava);
    await child.press("Add spending");
    await child.type({ Amount: "4" });
    for (const count of [1, 0, 1]) {
      await child.page.evaluate(() => history.back());
      await sheets(child, count);
      await isAt(child, `/app/children/${ava.id}/record/spend`);
    }
    await child.press("Discard");
    await isAt(child, "/");
  },
);
