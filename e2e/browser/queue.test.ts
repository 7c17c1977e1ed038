import assert from "node:assert/strict";

import { expect } from "@playwright/test";
import { occurrenceId } from "@pocket/rules";
import { perform, wholeLedger } from "@pocket/server/testing";

import { give, inBrowser, plan, TODAY } from "../support/scenario.ts";
import { isInstalled, proxyFor, spend } from "./queue-helpers.ts";

const amountsOf = async (parent, child) =>
  (await wholeLedger(parent, child.id)).map(({ amountMinor }) => amountMinor);

inBrowser(
  "refused writes name their thing, and offer only what can succeed",
  async ({ open, parent, ava }) => {
    await give(parent, ava, 5000);
    const choreId = await plan(parent, ava);
    const child = await open(ava);
    await child.hasBalance("50.00");
    await child.setOffline(true);
    await child.press("Done: Dishes");
    for (const amount of ["20", "25"]) await spend(child, amount);
    await child.shows("Offline. 3 changes are waiting.");
    await perform(parent, "deleteChore", { id: choreId, includeCurrent: true });
    await give(parent, ava, -4000);
    await child.setOffline(false);
    await child.shows("3 changes were not saved.");
    await child.setOffline(true);
    await child.shows("Offline.", "3 changes were not saved.");
    const [notice, toast] = [
      await child.all("queue-notice").boundingBox(),
      await child.all("toast").boundingBox(),
    ];
    assert.ok(toast.y >= notice.y + notice.height, "the toast covers no notice");
    await child.setOffline(false);

    await child.press("Show");
    await child.lists(
      "queued-write",
      /Dishes.*no longer there.*Dismiss$/,
      /20\.00.*Open and change$/,
      /25\.00.*Open and change$/,
    );
    await child.press("Open and change");
    await expect(child.page.getByLabel("Amount", { exact: true })).toHaveValue("25");
    await child.type({ Amount: "2.50" });
    await child.page.keyboard.press("Enter");
    await give(parent, ava, 2000);
    await child.lists("queued-write", /Dishes/, /20\.00.*Try again$/);
    await child.press("Dismiss all", "Dismiss all");
    await child.shows("All saved");
    assert.deepEqual((await amountsOf(parent, ava)).sort(), [-250, -4000, 2000, 5000]);
  },
);

inBrowser("two spends that meet a 503 are said to be waiting", async (scene) => {
  const { open, parent, ava } = scene;
  await give(parent, ava, 5000);
  const proxy = await proxyFor(scene);
  const child = await open(ava, { url: proxy.url });
  await child.hasBalance("50.00");
  proxy.intercept = ({ method }, response) =>
    method === "POST" &&
    response
      .writeHead(503, { "content-type": "application/json" })
      .end('{"code":"unavailable","message":""}');
  for (const amount of ["1", "2"]) await spend(child, amount);
  await child.shows("The server has a problem. 2 changes are waiting.");
  await child.lacks("not saved");
  proxy.intercept = undefined;
  await child.lacks("waiting");
  await expect.poll(() => amountsOf(parent, ava)).toEqual([-200, -100, 5000]);
});

inBrowser(
  "a parent whose approvals came second gets one plain note",
  async ({ open, owner, parent, ava, addCoparent }) => {
    const tom = await addCoparent();
    const ids = [];
    for (const title of ["Bed", "Dishes", "Bins"])
      ids.push(occurrenceId(await plan(parent, ava, { title }), TODAY));
    for (const id of ids) await perform(ava.call, "markDone", { id });
    const mia = await open(owner);
    await mia.page.goto(new URL("/app/approvals", mia.page.url()).href);
    await mia.shows("Bins");
    await mia.setOffline(true);
    await mia.press(/^Approve (all )?3/);
    await mia.shows("3 changes are waiting");
    for (const id of ids) await perform(tom.call, "approveOccurrence", { id });
    await mia.setOffline(false);
    await mia.lists("toast", /3 changes were not needed.*Tom/);
    await mia.lists("queue-notice");
  },
);

inBrowser(
  "a tab that is suspended does not keep the one in front from sending",
  async ({ open, parent, ava }) => {
    await give(parent, ava, 5000);
    const first = await open(ava);
    await first.hasBalance("50.00");
    const second = new first.constructor(await first.page.context().newPage());
    await second.page.goto(first.page.url());
    await second.hasBalance("50.00");
    await first.page.evaluate("dispatchEvent(new Event('focus'))");
    const devTools = await first.page.context().newCDPSession(first.page);
    await devTools.send("Debugger.enable");
    await devTools.send("Debugger.pause");

    await second.page.evaluate("dispatchEvent(new Event('focus'))");
    await spend(second, "3");
    await expect.poll(() => amountsOf(parent, ava)).toEqual([-300, 5000]);
    await devTools.send("Debugger.disable");
    await second.page.close();
    await spend(first, "4");
    await expect.poll(() => amountsOf(parent, ava)).toEqual([-400, -300, 5000]);
    await first.hasBalance("43.00");
  },
);

inBrowser(
  "without locks and service workers it works, and says that it will not open offline",
  async ({ open, parent, ava }) => {
    await give(parent, ava, 5000);
    const child = await open(ava, { serviceWorkers: "allow" });
    await child.page.addInitScript(
      "for (const name of ['locks', 'serviceWorker', 'storage']) delete Navigator.prototype[name]",
    );
    await child.page.reload();
    await child.shows("will not open offline");
    await spend(child, "3");
    await expect.poll(() => amountsOf(parent, ava)).toEqual([-300, 5000]);
  },
);

inBrowser("any screen opens offline, and a proxy whose sign-in has lapsed is offered", async (scene) => {
  const { open, parent, ava } = scene;
  await give(parent, ava, 5000);
  const proxy = await proxyFor(scene);
  const child = await open(ava, { url: proxy.url, serviceWorkers: "allow" });
  await child.hasBalance("50.00");
  await isInstalled(child);
  await child.page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith("manifest")));
  proxy.intercept = (_request, response) => response.destroy();
  await child.page.goto(`${proxy.url}/app/queue`);
  await child.shows("All saved", "Offline.");

  proxy.intercept = ({ url }, response) => {
    if (url === "/gate")
      return response.writeHead(200, { "content-type": "text/html" }).end("<a href=/gate/in>Enter</a>");
    if (url === "/gate/in") proxy.intercept = undefined;
    return response.writeHead(302, { location: proxy.intercept ? "/gate" : "/?from=network" }).end();
  };
  await child.page.goto(proxy.url);
  await spend(child, "3");
  await child.shows("The sign-in in front of your server has run out. 1 change is waiting.");
  await child.press("Sign in there");
  await child.page.getByRole("link", { name: "Enter" }).click();
  await child.hasBalance("47.00");
  await expect.poll(() => amountsOf(parent, ava)).toEqual([-300, 5000]);
});

inBrowser("served under a path, the page says that it needs a host name of its own", async (scene) => {
  const proxy = await proxyFor(scene);
  const atRoot = await scene.open(scene.ava);
  await atRoot.shows("Add spending");
  await atRoot.lacks("host name");
  proxy.intercept = ({ url }, response) => !url.startsWith("/money/") && response.writeHead(404).end();
  proxy.path = (url) => url.replace("/money", "");
  await (await scene.open(undefined, { url: `${proxy.url}/money/` })).shows("needs a host name of its own");
});
