import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { X509Certificate } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:https";
import { join } from "node:path";
import { test } from "node:test";

import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { PASSWORD } from "@pocket/server/testing";

import { Device, launchChromium } from "../support/browser.ts";
import { freePort, scratchFolder, startServer } from "../support/processes.ts";
import { unlessInstalled } from "../support/programs.ts";

const NEEDS = unlessInstalled(process.env.CHROMIUM ?? "chromium", "certutil", "openssl");

const AGENTS = {
  en: ["Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1", "Certificate Trust Settings"],
  de: ["Mozilla/5.0 (Linux; Android 14) Chrome/130.0 Mobile", "CA-Zertifikat"],
  da: ["Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/130.0", "Aktuel bruger"],
};

/** `home` on an empty folder, and a Chromium whose trust store is a throw-away one. */
async function home(t) {
  const [HOME, DATA_DIR] = [scratchFolder(t), scratchFolder(t)];
  const settings = { DATA_DIR, PORT: await freePort(), SETUP_PORT: await freePort() };
  const start = () => startServer(t, settings, ["home"]);
  const server = await start();
  const store = join(HOME, ".pki/nssdb");
  mkdirSync(store, { recursive: true });
  const certutil = (...args) => execFileSync("certutil", ["-d", `sql:${store}`, ...args]);
  certutil("-N", "--empty-password");
  const browser = await launchChromium({
    env: { PATH: process.env.PATH, HOME },
    args: ["--host-resolver-rules=MAP * 127.0.0.1"],
  });
  return {
    server,
    start,
    DATA_DIR,
    browser,
    setupUrl: /open (http:\S+)/.exec(server.output())[1],
    trust: (file) => certutil("-A", "-n", "home", "-t", "C,,", "-i", file),
    open: (url, options?) => Device.open(browser, url, undefined, { serviceWorkers: "allow", ...options }),
  };
}

function atHome(title, run) {
  test(title, NEEDS, async (t) => {
    const world = await home(t);
    await run(world, t).finally(() => world.browser.close());
  });
}

async function signUp(device, name) {
  await device.press("Create account");
  await device.type({ "Your name": name, Email: `${name}@example.com`, Password: PASSWORD });
  await device.press("Create account");
}

async function record(device, action, amount) {
  await device.press(action);
  await device.type({ Amount: amount });
  await device.page.keyboard.press("Enter");
}

atHome("from an empty folder to a family that works with the server off", async (world) => {
  const { server, start, open, setupUrl, trust } = world;
  const mia = await open(setupUrl, { permissions: ["clipboard-read", "clipboard-write"] });
  await mia.press("I have installed it");
  await mia.shows("does not trust your server yet");
  await mia.page.screenshot({ path: "test-results/home-fails.png", fullPage: true });
  const [download] = await Promise.all([mia.page.waitForEvent("download"), mia.choose("Download", "link")]);
  assert.ok(
    server.output().includes(new X509Certificate(readFileSync(await download.path())).fingerprint256),
  );
  trust(await download.path());
  await mia.press("I have installed it");
  await mia.shows("This device trusts your server");
  await mia.page.screenshot({ path: "test-results/home-works.png", fullPage: true });
  await mia.choose("Open Pocket Money", "link");

  await signUp(mia, "Mia");
  await mia.type({ "Family name": "Test", Currency: "DKK" });
  await mia.press("Create family");
  await mia.type({ Name: "Ava" });
  await mia.press("Save", "Copy link");
  await mia.shows("Copied");
  const link = await mia.page.evaluate(() => navigator.clipboard.readText());
  assert.match(link, new RegExp(`^${server.url}/app/join#\\w+$`));
  const ava = await open(link);
  await ava.type({ PIN: "0042", "The same PIN again": "0042" });
  await ava.press("Join");
  await mia.page.goto(server.url);
  await mia.press("Ava");
  await record(mia, "Add deposit", "50");
  await ava.hasBalance("50.00");

  const stranger = await open(server.url, { serviceWorkers: "block" });
  await signUp(stranger, "Eve");
  await stranger.shows("This server lets only invited people in.");

  for (const { page } of [mia, ava]) await page.evaluate(() => navigator.serviceWorker.ready);
  await server.stop();
  for (const device of [mia, ava]) {
    await device.page.reload();
    await device.hasBalance("50.00");
  }
  await record(mia, "Add deposit", "20");
  await record(ava, "Add spending", "5");
  await mia.hasBalance("70.00");
  await ava.hasBalance("45.00");

  // The server comes back with a new certificate, and no device is set up again.
  await start();
  for (const device of [mia, ava]) await device.page.reload();
  for (const device of [mia, ava]) await device.hasBalance("65.00");
  assert.deepEqual([...mia.errors, ...ava.errors], []);
});

atHome("the stored key can vouch for a name at home, and for none on the internet", async (world, t) => {
  const { browser, DATA_DIR, trust } = world;
  const file = (name) => join(DATA_DIR, name);
  const [root, intermediate, key] = readFileSync(file("home-authority.pem"), "utf8").split(/(?=-----BEGIN)/);
  writeFileSync(file("root.pem"), root);
  writeFileSync(file("signer.pem"), intermediate + key);
  trust(file("root.pem"));
  const page = await browser.newPage();

  async function visit(name) {
    const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -CA signer.pem -keyout key.pem -addext subjectAltName=DNS:${name} -addext basicConstraints=CA:false`;
    const leaf = execFileSync("openssl", request.split(" "), { cwd: DATA_DIR, stdio: "pipe" });
    const tls = { cert: leaf + intermediate, key: readFileSync(file("key.pem")) };
    const site = createServer(tls, (_request, response) => response.end("Hello")).listen(0, "127.0.0.1");
    t.after(() => site.close());
    await once(site, "listening");
    return page.goto(`https://${name}:${site.address().port}/`);
  }
  assert.equal((await visit("printer.local")).status(), 200);
  await assert.rejects(visit("bank.example.com"), /ERR_CERT_(INVALID|NAME_CONSTRAINT_VIOLATION)/);
});

atHome(
  "the set-up page speaks the device's language, gives its steps, and fits a small phone",
  async (world) => {
    for (const [locale, [userAgent, step]] of Object.entries(AGENTS)) {
      const viewport = { width: locale === "de" ? 320 : 390, height: 700 };
      const device = await world.open(world.setupUrl, { locale, userAgent, viewport, hasTouch: true });
      const { page } = device;
      await page.locator("summary").click();
      await device.shows(step);
      await expect(page.locator("ol:visible")).toHaveCount(1);
      await expect(page.locator("html")).toHaveAttribute("lang", locale);
      assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), viewport.width);
      assert.deepEqual((await new AxeBuilder({ page }).analyze()).violations, []);
      await page.screenshot({ path: `test-results/home-${locale}.png`, fullPage: true });
      await device.choose("English", "link");
      await page.getByLabel("This device").selectOption("Mac");
      await device.shows("Keychain Access");
    }
  },
);
