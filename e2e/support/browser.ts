import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { chromium, expect } from "@playwright/test";

import { ROOT } from "./processes.ts";
import { unlessInstalled } from "./programs.ts";

export const webRoot = join(ROOT, "services/server/dist/web");

export const NEEDS_CHROMIUM = unlessInstalled(process.env.CHROMIUM ?? "chromium");

export function launchChromium({ args = [], ...options } = {}) {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({ executablePath, args: ["--no-proxy-server", ...args], ...options });
}

// A closed screen leaves the address a moment after the page, sooner than a person could reload but not than a test.
const NOTE_GOING_BACK = `{
  const go = history.go.bind(history);
  history.go = (steps) => ((window.isGoingBack = true), go(steps));
  addEventListener("popstate", () => (window.isGoingBack = false));
}`;

/** A page, with the few things that a person does on one. */
export class Device {
  readonly errors: string[] = [];

  constructor(readonly page) {
    page.setDefaultTimeout(15_000);
    page.on("pageerror", (error) => this.errors.push(String(error.stack)));
    const reload = page.reload.bind(page);
    page.reload = async () => {
      await expect.poll(() => page.evaluate("!window.isGoingBack")).toBe(true);
      return reload();
    };
  }

  /** A new browser profile. With `member`, it is signed in as them already. */
  static async open(browser, url, member?, options = {}) {
    const localStorage = member && [
      {
        name: "pocket.1.setup",
        value: JSON.stringify({ profiles: [{ memberId: member.id, displayName: "" }], activeId: member.id }),
      },
      { name: `pocket.1.credentials.${member.id}`, value: JSON.stringify({ token: member.token }) },
    ];
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: "en-GB",
      timezoneId: "Europe/Copenhagen",
      serviceWorkers: "block",
      storageState: { cookies: [], origins: member ? [{ origin: url, localStorage }] : [] },
      ...options,
    });
    await context.addInitScript(NOTE_GOING_BACK);
    const device = new Device(await context.newPage());
    await device.page.goto(url);
    return device;
  }

  /** A text names a control by its beginning. */
  control(role, name) {
    const pattern =
      typeof name === "string" ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`) : name;
    return this.page.getByRole(role, { name: pattern }).last();
  }

  async press(...names) {
    for (const name of names) await this.control("button", name).click();
  }

  choose(name, role = "radio") {
    return this.control(role, name).click();
  }

  tab(name) {
    return this.page.getByRole("tablist").getByText(name).click();
  }

  async type(fields) {
    for (const [label, text] of Object.entries(fields))
      await this.page
        .getByLabel(label, { exact: true })
        .and(this.page.locator("input:visible"))
        .last()
        .fill(text);
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async shows(...texts) {
    for (const text of texts) await patiently(this.text(text).first()).toBeVisible();
  }

  lacks(text) {
    return patiently(this.text(text)).toHaveCount(0);
  }

  all(testId) {
    return this.page.locator(`[data-testid=${testId}]:visible:not([aria-hidden=true] *)`);
  }

  /** Each element with the test id contains its text, in order, and there are no others. */
  lists(testId, ...texts) {
    return patiently(this.all(testId)).toHaveText(
      texts.map((text) => (typeof text === "string" ? new RegExp(text) : text)),
    );
  }

  hasBalance(...amounts) {
    return this.lists("balance", ...amounts.map((amount) => `(^|\\s)${amount.replace(".", "\\.")}(\\s|$)`));
  }

  async setOffline(isOffline) {
    // The other screens arrive a moment after the first, sooner than a person goes offline but not than a test.
    // A page without a navigator, or of release 1.0.0, asks for none.
    const hasScreens = () =>
      performance.getEntriesByType("resource").some(({ name }) => name.includes("other-screens"));
    if (isOffline) await this.page.waitForFunction(hasScreens, null, { timeout: 3000 }).catch(() => {});
    return this.page.context().setOffline(isOffline);
  }
}

const patiently = expect.configure({ timeout: 15_000 });
