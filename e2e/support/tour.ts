import { readdirSync } from "node:fs";
import { join } from "node:path";

import { expect } from "@playwright/test";
import { translatorFor } from "@pocket/i18n/text";
import { perform } from "@pocket/server/testing";

import { demoMembers } from "./demo.ts";
import { ROOT } from "./processes.ts";

/** Each file there shows one feature's screens, sheets and states. */
export const TOURS = readdirSync(join(ROOT, "e2e/tours")).map((file) => file.replace(/\.ts$/, ""));

/** Takes one tour through the sample family in one language, and hands each stop to `visit`. */
export async function tour(name, { server, open, now, locale, visit, hasLongNames = false }) {
  const t = translatorFor(locale);
  const members = await demoMembers(server, now);
  const { mia, ava } = members;
  for (const { call } of [mia, ava]) await perform(call, "editMyself", { locale });
  if (hasLongNames) {
    await perform(mia.call, "editChild", {
      id: ava.id,
      displayName: "Ava Wilhelmine-Charlottenburgensis Holm",
    });
    await perform(mia.call, "recordEntry", {
      childId: ava.id,
      type: "deposit",
      amountMinor: 9_876_543,
      date: now.slice(0, 10),
      note: "Konfirmationsgeschenküberweisung von Urgroßtante Adelheid",
    });
  }

  let device;
  const see = (name) => visit(name, device);
  const back = () => device.press(t("common.back"));
  const close = async () => {
    await device.page.keyboard.press("Escape");
    await expect(device.page.getByRole("dialog")).toHaveCount(0);
  };
  /** Presses a control, looks at what opens, does `inside` there, and leaves. */
  const into = async (control, name, inside?, leave = back) => {
    await device.press(control);
    await see(name);
    await inside?.();
    await leave();
  };
  const sheet = (control, name) => into(control, name, undefined, close);
  const discard = () => device.press(t("common.back"), t("shell.leaveConfirm"));
  const tab = async (name, role) => {
    await device.tab(t(`common.tabs.${name}`));
    await see(`${role}-${name}`);
  };

  /** The steps above act on the device that was opened last. */
  const openAs = async (member, options?) => (device = await open(member, { locale, ...options }));

  const { show } = await import(`../tours/${name}.ts`);
  await show({ ...members, server, now, t, openAs, see, back, close, into, sheet, discard, tab });
}
