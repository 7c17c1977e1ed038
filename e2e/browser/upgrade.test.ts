import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { expect } from "@playwright/test";
import { wholeLedger } from "@pocket/server/testing";

import { webRoot as built } from "../support/browser.ts";
import { ROOT } from "../support/processes.ts";
import { give, inBrowser } from "../support/scenario.ts";
import { isInstalled, proxyFor, spend } from "./queue-helpers.ts";

const webRoot = mkdtempSync(join(tmpdir(), "pocket-web-"));
after(() => rmSync(webRoot, { recursive: true }));

const amountsOf = async (parent, child) =>
  (await wholeLedger(parent, child.id)).map(({ amountMinor }) => amountMinor);
const bundleIn = (page) => /index-\w+\.js/.exec(page)[0];
const servedBundle = () => bundleIn(readFileSync(join(webRoot, "index.html"), "utf8"));
const runningBundle = ({ page }) => page.content().then(bundleIn, () => "");
const workerIsReplaced = ({ page }) =>
  page.evaluate("new Promise((done) => (navigator.serviceWorker.oncontrollerchange = () => done()))");

function serve(fill) {
  rmSync(webRoot, { recursive: true });
  mkdirSync(webRoot);
  fill();
}
const release = (version) => () =>
  execFileSync("tar", ["-xf", join(ROOT, "e2e/releases", version, "web.tar.gz"), "-C", webRoot]);
const thisBuild = () =>
  cpSync(built, webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });

/** This build as if its code had changed: the bundle has another name, and the page another revision. */
function nextBuild() {
  thisBuild();
  const [before, next] = [servedBundle(), `index-${"0".repeat(32)}.js`];
  const bundles = join(webRoot, "_expo/static/js/web");
  renameSync(join(bundles, before), join(bundles, next));
  for (const file of ["index.html", "sw.js"].map((name) => join(webRoot, name))) {
    const text = readFileSync(file, "utf8").replaceAll(before, next);
    writeFileSync(file, text.replace(/(url:"index\.html",revision:")/, "$1next"));
  }
}

inBrowser(
  "the web app of 1.0.0 with queued writes becomes this one, and each write lands once",
  async (scene) => {
    const { server, open, parent, ava } = scene;
    serve(release("1.0.0"));
    await give(parent, ava, 5000);
    const proxy = await proxyFor(scene);
    const child = await open(ava, { url: proxy.url, serviceWorkers: "allow" });
    await child.hasBalance("50.00");
    await isInstalled(child);
    // The first write arrives but its answer does not, so the new app has to repeat what the old one sent.
    const fromTheOldApp = ({ url }) => /^\/(sync|transactions)/.test(url);
    proxy.intercept = (request, response) =>
      fromTheOldApp(request) && !request.headers["app-protocol"] && response.destroy();
    proxy.hangUp();
    const firstWrite = child.page.waitForRequest(/transactions$/);
    for (const amount of ["1", "2", "3"]) await spend(child, amount);
    const lost = await firstWrite;
    await ava.call("POST", "/transactions", lost.postDataJSON(), {
      "idempotency-key": lost.headers()["idempotency-key"],
    });
    await child.shows("3 changes are waiting");

    serve(thisBuild);
    await server.restart();
    // Release 1.0.0 does not reload itself. One start makes the browser fetch the new app, and the next runs it.
    await child.page.reload();
    await workerIsReplaced(child);
    await child.page.reload();
    assert.equal(await runningBundle(child), servedBundle());
    await expect.poll(() => amountsOf(parent, ava)).toEqual([-300, -200, -100, 5000]);
    await child.hasBalance("44.00");
    await child.lacks(/waiting|not saved/);
  },
  { webRoot },
);

inBrowser(
  "an open web app becomes the upgraded one by itself, but not while a form holds typing",
  async (scene) => {
    const { open, parent, ava } = scene;
    serve(thisBuild);
    await give(parent, ava, 5000);
    const proxy = await proxyFor(scene);
    const child = await open(ava, { url: proxy.url, serviceWorkers: "allow" });
    await isInstalled(child);
    await child.press("Add spending");
    await child.type({ Amount: "7" });
    await child.page.evaluate("document.activeElement.blur()");

    const before = servedBundle();
    serve(nextBuild);
    proxy.intercept = ({ headers }) => void (headers["app-protocol"] &&= "1");
    const replaced = workerIsReplaced(child);
    proxy.hangUp();
    await replaced;
    await child.shows("A new version is ready");
    await sleep(2500);
    assert.equal(await runningBundle(child), before);

    await child.page.getByLabel("Amount", { exact: true }).press("Enter");
    await expect.poll(() => runningBundle(child), { timeout: 15_000 }).toBe(servedBundle());
    proxy.intercept = undefined;
    await child.hasBalance("43.00");
    await expect.poll(() => amountsOf(parent, ava), { timeout: 15_000 }).toEqual([-700, 5000]);
  },
  { webRoot },
);

inBrowser("an app that meets an older server says so, and loses nothing", async (scene) => {
  const { server, open, parent, owner, ava } = scene;
  await give(parent, ava, 5000);
  const proxy = await proxyFor(scene);
  const child = await open(ava, { url: proxy.url });
  await child.hasBalance("50.00");
  // Release 1.0.0 states no protocol, and takes no batches.
  proxy.intercept = ({ url, headers: { authorization } }, response) => {
    const answer = (status, body) =>
      response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
    if (url === "/commands") return answer(404, { code: "not_found", message: "" });
    if (!url.startsWith("/sync")) return false;
    return fetch(`${server.url}/sync`, { headers: { authorization } }).then(async (reply) =>
      answer(200, { ...(await reply.json()), protocol: undefined }),
    );
  };
  await spend(child, "3");
  await child.shows(/newer than the server.*1 change is waiting/);
  await child.page.reload();
  await child.hasBalance("47.00");
  await (await open(owner, { url: proxy.url })).shows("newer than the server");
  assert.deepEqual(await amountsOf(parent, ava), [5000]);

  proxy.intercept = undefined;
  await child.page.evaluate("dispatchEvent(new Event('focus'))");
  await expect.poll(() => amountsOf(parent, ava)).toEqual([-300, 5000]);
});
