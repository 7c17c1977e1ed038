import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { test } from "node:test";

import { expect } from "@playwright/test";
import { newFamily, PASSWORD, perform, wholeLedger } from "@pocket/server/testing";
import { Builder, By, Key } from "selenium-webdriver";

import { deposit, freePort, scratchFolder, startServer } from "../support/processes.ts";
import { unlessInstalled } from "../support/programs.ts";

const ENGINES = {
  Firefox: {
    needs: ["geckodriver", "firefox-esr"],
    command: (port) => ["geckodriver", "--port", port, "--binary", "/usr/bin/firefox-esr"],
    capabilities: {
      browserName: "firefox",
      "moz:firefoxOptions": { args: ["-headless"], prefs: { "network.proxy.type": 0 } },
    },
  },
  WebKit: {
    needs: ["WebKitWebDriver", "xvfb-run"],
    command: (port) => ["xvfb-run", "--auto-servernum", "WebKitWebDriver", `--port=${port}`],
    capabilities: { browserName: "MiniBrowser" },
  },
};

const eventually = (check) => expect(check).toPass({ timeout: 60_000, intervals: [200] });

async function startBrowser(t, { command, capabilities }) {
  const port = await freePort();
  const [program, ...words] = command(String(port));
  const env = { PATH: process.env.PATH, HOME: scratchFolder(t), LANG: "en_GB.UTF-8" };
  const driver = spawn(program, words, { env, detached: true, stdio: "ignore" });
  t.after(() => process.kill(-driver.pid, "SIGTERM"));
  const url = `http://127.0.0.1:${port}`;
  await eventually(() => fetch(`${url}/status`));
  return new Builder().usingServer(url).withCapabilities(capabilities).build();
}

for (const [name, engine] of Object.entries(ENGINES))
  test(
    `in ${name}, a parent signs in, spends with the server off, restarts the app, and syncs`,
    unlessInstalled(...engine.needs),
    async (t) => {
      const settings = { DATA_DIR: scratchFolder(t), PORT: String(await freePort()) };
      const server = await startServer(t, settings);
      const { email, parent, ava } = await newFamily(server);
      await perform(parent, "recordEntry", deposit(ava.id, { amountMinor: 5000 }));

      const browser = await startBrowser(t, engine);
      const last = async (selector) =>
        (await browser.findElements(By.css(`${selector}:not([aria-hidden=true] *)`))).at(-1);
      const press = (selector) => eventually(async () => (await last(selector)).click());
      const type = (label, text) =>
        eventually(async () => (await last(`input[aria-label="${label}"]`)).sendKeys(text));
      const hasBalance = (amount) =>
        eventually(async () => assert.match(await (await last("[data-testid=balance]")).getText(), amount));

      await browser.get(server.url);
      await press('[aria-label="Sign in"]');
      await type("Email", email);
      await type("Password", PASSWORD + Key.ENTER);
      await hasBalance(/50\.00/);
      await eventually(async () => {
        assert.ok(
          await browser.executeScript(
            "return !!navigator.serviceWorker.controller && Object.keys(localStorage).some((key) => key.includes('.cache.'))",
          ),
        );
      });

      await server.stop();
      await press("[data-testid=child]");
      await press('[aria-label^="Add spending"]');
      await type("Amount", `4,50${Key.ENTER}`);
      await hasBalance(/45\.50/);
      // Firefox's driver refreshes past the service worker, as Shift does.
      await browser.get(await browser.getCurrentUrl());
      await hasBalance(/45\.50/);

      await startServer(t, settings);
      await eventually(async () => {
        assert.deepEqual(
          (await wholeLedger(parent, ava.id)).map(({ amountMinor }) => amountMinor),
          [-450, 5000],
        );
      });
      await browser.quit();
    },
  );
