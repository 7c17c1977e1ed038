// Draws the README's pictures from the sample family.
import { join } from "node:path";

import { startTestServer } from "@pocket/server/testing";

import { Device, launchChromium, webRoot } from "./browser.ts";
import { demoMembers } from "./demo.ts";
import { ROOT } from "./processes.ts";

const now = "2026-10-22T13:00:00Z";
const server = await startTestServer({ now, webRoot });
const browser = await launchChromium();
const { mia, ava } = await demoMembers(server, now);
const open = (member) => Device.open(browser, server.url, member, { deviceScaleFactor: 1.5 });

async function draw(device, name: string, awaited = "balance"): Promise<void> {
  const { page } = device;
  await device.all(awaited).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  await page.screenshot({ path: join(ROOT, `docs/screenshots/${name}.png`) });
}

const parent = await open(mia);
await draw(parent, "parent");
await parent.all("child").first().click();
await draw(parent, "ledger");
await parent.press("Back");
await parent.tab("Calendar");
await parent.choose("Week");
await draw(parent, "week", "board-line");
await draw(await open(ava), "child");
await browser.close();
await server.close();
