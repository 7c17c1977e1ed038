import { copyToPutBack, perform, synced } from "@pocket/server/testing";

export async function show({ server, now, mia, ava, t, openAs, see, back, close, into, sheet, discard }) {
  const { families, members, balances } = (await synced(mia.call)).changes;
  const ben = members.find(({ displayName }) => displayName === "Ben");
  const putBack = await copyToPutBack(server.database);
  const entry = (type, amountMinor) =>
    perform(mia.call, "recordEntry", { childId: ava.id, type, amountMinor, date: now.slice(0, 10) });
  const child = await openAs(ava);
  const type = async (amount) => {
    await child.type({ [t("ledger.amount")]: amount });
    await child.page.keyboard.press("Enter");
  };
  const spendOffline = async (...amounts) => {
    await child.setOffline(true);
    for (const [at, amount] of amounts.entries()) {
      await child.press(t("ledger.addSpend"));
      await type(amount);
      await child.shows(t("queue.waiting", { count: at + 1 }));
    }
  };

  await into(
    t("ledger.addSpend"),
    "child-entry",
    () => type("1.2.3").then(() => see("entry-refused")),
    discard,
  );
  await spendOffline("1", "2", "30", "40");
  await see("offline");
  await entry("spend", 300 - balances.find(({ childId }) => childId === ava.id).availableMinor);
  await child.setOffline(false);
  await child.shows(t("queue.notSaved", { count: 2 }));
  await see("not-saved");
  await child.press(t("common.close"), t("shell.show"));
  await see("queue-refused");
  await child.press(t("queue.dismissAll"));
  await see("queue-dismiss-all");
  await child.press(t("queue.dismissAll"));
  await back();

  await entry("deposit", 500);
  await child.shows(/^\D*5.00\D*$/);
  await spendOffline("1");
  await server.tamper(families[0].id, ({ draft, family }) =>
    draft.update("families", family, { subscriptionStatus: "expired" }),
  );
  await child.setOffline(false);
  await child.shows(t("paywall.askAParent"));
  await see("expired");
  await close();
  await into(t("shell.show"), "queue");

  await putBack();
  await server.restart();
  await child.shows(t("queue.rewind.notice"));
  await see("rewind-notice");
  await child.all("rewind-notice").getByRole("button").click();
  await see("rewind-child");

  const parent = await openAs(mia);
  await parent.shows(/\bBen\b/);
  await perform(mia.call, "deleteChild", { id: ben.id });
  await parent.lacks(/\bBen\b/);
  await putBack();
  await server.restart();
  await parent.shows(t("queue.rewind.notice"));
  await into(t("shell.show"), "rewind-parent", undefined, () => parent.press(t("queue.rewind.understood")));

  await server.setTime("2031-10-06T10:00:00Z");
  await parent.page.reload();
  await parent.shows(t("queue.date.check"));
  await see("doubted-date");
  await sheet(t("queue.date.check"), "doubted-date-question");
}
