import { expect } from "@playwright/test";
import { translatorFor } from "@pocket/i18n/text";
import { plusDays } from "@pocket/rules";
import { newAccount, perform, synced } from "@pocket/server/testing";

import { demoMembers } from "./demo.ts";

/** Opens every screen, sheet and state of the sample family in one language, and hands each to `visit`. */
export async function tour({ server, open, now, locale, visit, hasLongNames = false }) {
  const t = translatorFor(locale);
  const { mia, ava, codes } = await demoMembers(server, now);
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
  const { occurrences, families } = (await synced(ava.call)).changes;
  const later = occurrences.find(
    ({ date, title }) => date === plusDays(now.slice(0, 10), 2) && title === "Feed the rabbit",
  );
  await perform(ava.call, "askToChange", { id: later.id, reason: "Sleepover at Noor's" });
  await perform(mia.call, "rejectOccurrence", {
    id: occurrences.find(({ status }) => status === "done").id,
    reason: "The water bottle too, please",
  });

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

  device = await open(undefined, { locale });
  await device.shows(t("account.tagline"));
  await see("welcome");
  await into(t("account.signUp"), "sign-up");
  await into(t("account.signIn"), "sign-in", () => into(t("account.forgot"), "reset"));
  await into(t("account.child"), "join-code", async () => {
    await device.type({ [t("account.code")]: codes.Ben });
    await device.press(t("common.next"));
    await device.shows(t("account.knownPinHint"));
    await see("join-pin");
  });
  device = await open(await newAccount(server, "Tom"), { locale });
  await device.shows(t("account.familyName"));
  await see("create-family");
  await into(t("account.haveInvitation"), "join-family");

  device = await open(mia);
  await tab("overview", "parent");
  await into(t("approvals.title"), "approvals", () => sheet(/Feed the rabbit.*\d/, "decision"));
  await into(new RegExp(`^Ava.*${t("overview.available")}`, "i"), "child", async () => {
    await into(t("ledger.addSpend"), "entry");
    await into(new RegExp(`^${t("allowance.title")} [^+]*30`), "allowance");
    await into(t("ledger.statement"), "statement", async () => {
      await device.press(t("calendar.previous"));
      await see("statement-earlier");
    });
    await into(
      t("common.more"),
      "ledger-menu",
      () => into(t("ledger.adjust"), "adjustment"),
      async () => {},
    );
    await into(t("ledger.filter"), "filter", () => device.choose(t("terms.lines.allowance")), close);
    await into(new RegExp(`^${t("terms.lines.allowance")} \\+`), "payout", async () => {
      await device.press(t("ledger.correct"));
      await see("correction");
    });
  });
  await tab("calendar", "parent");
  await into(/^Feed the rabbit/, "occurrence", () => sheet(t("chores.handOver"), "hand-over"));
  await into(t("chores.add"), "chore-new");
  await into(t("chores.all"), "chores", () =>
    into("Empty the dishwasher", "chore-editor", () => sheet(t("chores.delete"), "chore-delete")),
  );
  await into(t("away.title"), "away", () => sheet(t("away.add"), "away-add"));
  await device.choose(t("calendar.week"));
  await see("week");
  await tab("goals", "parent");
  await tab("settings", "parent");
  await into(/^Ben/, "member", () => into(t("common.edit"), "child-editor"));
  await into(t("settings.invite"), "coparent");
  await into("The Holms", "family-editor");
  await into(/^Mia/, "account", () => into(t("account.changePassword"), "password"));
  await sheet(t("paywall.title"), "paywall");

  device = await open(ava);
  await tab("overview", "child");
  await into(/^Wash the car/, "child-occurrence");
  await tab("calendar", "child");
  await tab("goals", "child");
  await sheet(t("goals.in"), "goal-money");
  await into(t("common.edit"), "goal-editor");
  await tab("settings", "child");
  await device.tab(t("common.tabs.overview"));
  await device.setOffline(true);
  await into(
    t("ledger.addSpend"),
    "child-entry",
    async () => {
      await device.type({ [t("ledger.amount")]: "1.2.3" });
      await device.press(t("common.save"));
      await see("entry-refused");
    },
    discard,
  );
  await device.press(t("ledger.addSpend"));
  await device.type({ [t("ledger.amount")]: "1" });
  await device.page.keyboard.press("Enter");
  await device.shows(t("shell.offlineWithWrites", { count: 1 }));
  await see("offline");
  await server.tamper(families[0].id, ({ draft, family }) =>
    draft.update("families", family, { subscriptionStatus: "expired" }),
  );
  await device.setOffline(false);
  await device.shows(t("paywall.askAParent"));
  await see("expired");
  await close();
  await into(t("shell.show"), "queue");
}
