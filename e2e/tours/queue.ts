import { synced } from "@pocket/server/testing";

export async function show({ server, ava, t, openAs, see, close, into, discard }) {
  const { families } = (await synced(ava.call)).changes;
  const device = await openAs(ava);
  await device.shows(t("ledger.addSpend"));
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
  await device.shows(t("queue.waiting", { count: 1 }));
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
