import { randomUUID } from "node:crypto";

import { plusDays } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

/** An advance, a correction, a count with an open question, and requests. */
async function eventfulDay({ call: parent }, ava, today) {
  const childId = ava.id;
  const { availableMinor, savedMinor } = (await synced(ava.call)).changes.balances[0];
  await perform(parent, "recordCount", { childId, totalMinor: availableMinor + savedMinor - 700 });
  const spend = { childId, type: "spend", date: today };
  await perform(ava.call, "recordEntry", {
    ...spend,
    amountMinor: -700,
    date: plusDays(today, -1),
    note: "Slush",
    category: "food",
  });
  const jacket = { ...spend, amountMinor: -9000, category: "clothes", note: "Jacket" };
  const id = await perform(parent, "recordEntry", { ...jacket, advance: true });
  await perform(parent, "correctEntry", { id, newId: randomUUID(), amountMinor: -8950 });
  await perform(ava.call, "requestMoney", { kind: "deposit", amountMinor: 10_000, note: "Grandma" });
}

export async function show({ mia, ava, now, t, openAs, see, close, into, sheet, discard, tab }) {
  await eventfulDay(mia, ava, now.slice(0, 10));
  let device = await openAs(mia);
  const stay = async () => {};
  await into(new RegExp(`^Ava.*${t("overview.earned")}`, "i"), "child", async () => {
    await device.control("button", /^Jacket/).scrollIntoViewIfNeeded();
    await device.page.mouse.wheel(0, 300);
    await see("ledger");
    await into(/^Jacket/, "corrected-entry", async () => {
      await sheet(t("common.undo"), "undo");
      await device.press(t("ledger.correct"));
      await see("correction");
    });
    await into(/^Slush/, "count-question");
    const overspend = async () => {
      await device.type({ [t("ledger.amount")]: "100000" });
      await device.page.keyboard.press("Enter");
      await device.shows(t("ledger.giveAdvance"));
      await see("advance-offer");
    };
    await into(t("ledger.addSpend"), "entry", overspend, discard);
    await into(t("ledger.addDeposit"), "deposit");
    await into(t("ledger.statement"), "statement", async () => {
      await device.press(t("calendar.previous"));
      await see("statement-earlier");
    });
    await into(t("common.more"), "ledger-menu", () => into(t("ledger.adjust"), "adjustment"), stay);
    await device.press(t("common.more"));
    await into(t("ledger.transfer"), "transfer");
    await into(t("ledger.filter"), "filter", () => device.choose(t("terms.lines.allowance")), close);
    await into(new RegExp(`^${t("terms.lines.allowance")}.* \\+`), "payout");
  });
  await tab("goals", "parent");

  device = await openAs(ava);
  await sheet(t("ledger.requests.cash"), "money-request");
  await tab("goals", "child");
  await sheet(t("goals.in"), "goal-money");
  await into(t("common.edit"), "goal-editor");
  const id = await perform(ava.call, "addGoal", { childId: ava.id, name: "Kite", targetMinor: 100 });
  await perform(mia.call, "recordEntry", {
    childId: ava.id,
    type: "deposit",
    amountMinor: 20_000,
    date: now.slice(0, 10),
  });
  await perform(ava.call, "moveGoalMoney", { id, amountMinor: 300 });
  await sheet(`${t("goals.bought")}: Kite`, "goal-purchase");
}
