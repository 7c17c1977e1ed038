export async function show({ mia, ava, t, openAs, see, close, into, sheet, tab }) {
  const device = await openAs(mia);
  await into(new RegExp(`^Ava.*${t("overview.available")}`, "i"), "child", async () => {
    await into(t("ledger.addSpend"), "entry");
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
  await tab("goals", "parent");

  await openAs(ava);
  await tab("goals", "child");
  await sheet(t("goals.in"), "goal-money");
  await into(t("common.edit"), "goal-editor");
}
