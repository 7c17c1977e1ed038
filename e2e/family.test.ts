import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { chromium, expect } from "@playwright/test";
import { startTestServer } from "@pocket/server/testing";

const executablePath =
  process.env.CHROMIUM ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
const webRoot = fileURLToPath(new URL("../apps/mobile/dist", import.meta.url));

const press = (page, name) => page.getByRole("button", { name }).last().click();
const tab = (page, name) => page.getByRole("tablist").getByText(name).click();
const type = (page, label, text) =>
  page.getByLabel(label, { exact: true }).and(page.locator("input:visible")).last().fill(text);
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const balance = (page) => expect(page.getByTestId("balance").filter({ visible: true }).last());
const picture = (page, name) => page.screenshot({ path: `test-results/${name}.png` });

test("a family's allowance, chore and spending work on two devices, online and offline", async (t) => {
  const server = await startTestServer({ now: "2026-10-06T10:00:00Z", webRoot });
  const browser = await chromium.launch({ executablePath });
  t.after(() => browser.close().then(server.close));
  async function device() {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: "en-GB",
      timezoneId: "Europe/Copenhagen",
    });
    page.setDefaultTimeout(10_000);
    page.on("pageerror", (error) => t.diagnostic(String(error.stack)));
    await page.goto(server.url);
    return page;
  }
  const [parent, ava] = [await device(), await device()];

  await press(parent, "Create account");
  await type(parent, "Email", "mia@example.com");
  await type(parent, "Password", "correct horse");
  await press(parent, "Create account");
  await type(parent, "Family name", "Test");
  await type(parent, "Currency", "dkk");
  await press(parent, "Create family");
  await shown(parent, "Add your first child");
  await press(parent, "Add child");
  await type(parent, "Name", "Ava");
  await press(parent, "Save");
  const code = await parent.getByTestId("join-code").innerText();
  await press(parent, /^Back$/);

  await picture(ava, "1-welcome");
  await press(ava, "I have a join code");
  await type(ava, "Join code", "AAAA-AAAA");
  await type(ava, "PIN", "0042");
  await press(ava, /^Join$/);
  await shown(ava, "This code is wrong or has expired");
  await type(ava, "Join code", code.toLowerCase());
  await press(ava, /^Join$/);
  await balance(ava).toHaveText(/\s0\.00/);

  await press(parent, /Ava/);
  await press(parent, "Set allowance");
  await type(parent, "Amount", "20");
  await parent.getByRole("radio", { name: "Mon", exact: true }).click();
  await parent.locator("input[type=date]").fill("2026-09-22");
  await shown(parent, /Pays 2 × DKK\s20\.00 now/);
  await picture(parent, "2-allowance");
  await press(parent, "Save");
  await balance(ava).toHaveText(/40\.00/);

  await parent.reload();
  await tab(parent, "Calendar");
  await press(parent, "Add chore");
  await type(parent, "Title", "Dishes");
  await type(parent, "Reward (empty if unpaid)", "15");
  await press(parent, "Save");
  await press(ava, "Done: Dishes");
  await picture(parent, "3-calendar");
  await tab(parent, "Overview");
  await press(parent, "Approvals");
  await press(parent, /^Approve$/);
  await press(parent, /^Back$/);
  await balance(ava).toHaveText(/55\.00/);

  await ava.context().setOffline(true);
  await press(ava, "Add spending");
  await type(ava, "Amount", "56");
  await press(ava, "Save");
  await shown(ava, "Insufficient balance");
  await picture(ava, "4-spending");
  await type(ava, "Amount", "5,00");
  await press(ava, "Save");
  await shown(ava, /^Pending$/);
  await picture(ava, "5-offline");
  await balance(parent).toHaveText(/55\.00/);
  await ava.context().setOffline(false);
  await balance(parent).toHaveText(/50\.00/);
  await balance(ava).toHaveText(/50\.00/);
  await expect(ava.getByText(/^Pending$/)).toHaveCount(0);

  await tab(ava, "Goals");
  await press(ava, "New goal");
  await type(ava, "Name", "Kite");
  await type(ava, "Target", "30");
  await press(ava, "Save");
  await press(ava, "Move money");
  await type(ava, "Amount", "30");
  await press(ava, "Save");
  await shown(ava, "Achieved");
  await balance(parent).toHaveText(/20\.00/);

  await tab(parent, "Calendar");
  await press(parent, "Add chore");
  await type(parent, "Title", "Tidy up");
  await picture(parent, "7-chore");
  await press(parent, "Save");
  await picture(ava, "8-goal");
  await tab(ava, "Overview");
  await press(ava, "Done: Tidy up");
  await tab(parent, "Overview");
  await press(parent, "Approvals");
  await press(parent, "Reject");
  await type(parent, "Reason (optional)", "The floor too");
  await picture(parent, "9-approvals");
  await press(parent, "Reject");
  await shown(ava, "The floor too");
  await press(parent, /^Back$/);

  await server.setTime("2026-10-14T10:00:00Z");
  await balance(parent).toHaveText(/40\.00/);
  await tab(parent, "Calendar");
  await press(parent, "Add chore");
  await shown(parent, "The subscription has ended");
  await press(parent, "Subscribe");
  await shown(parent, "The subscription is active");

  await press(parent, /^Tuesday,? 6 October/);
  await press(parent, /Tidy up.*Ava/);
  await press(parent, "Skip this time");
  await shown(parent, "Put back on the plan");
  await picture(parent, "10-occurrence");
  await press(parent, /^Back$/);

  await tab(parent, "Overview");
  await press(parent, /Ava/);
  await press(parent, /Allowance.*Next payday/);
  await type(parent, "Yearly raise (optional)", "5");
  await parent.getByRole("radio", { name: "Kite" }).click();
  await picture(parent, "11-extras");
  await press(parent, "Save");
  await press(parent, "Adjust balance");
  await type(parent, "Amount", "10");
  await picture(parent, "12-adjust");
  await press(parent, "Save");
  await press(parent, "Add spending");
  await type(parent, "Amount", "35");
  await press(parent, "Save");
  await parent.getByRole("switch", { name: "Give the rest as an advance" }).click();
  await press(parent, "Save");
  await press(parent, "Monthly statement");
  await expect(parent.getByTestId("closing")).toHaveText(/−DKK.5.00/);
  await picture(parent, "13-statement");
  await parent.reload();

  await tab(parent, "Settings");
  await parent.getByRole("radio", { name: "Deutsch" }).click();
  await tab(parent, "Übersicht");
  await press(parent, /Ava/);
  await balance(parent).toHaveText(/−5,00/);
  await picture(parent, "6-ledger-german");
});
