export async function show({ mia, t, openAs, into, sheet }) {
  const device = await openAs(mia);
  await device.tab(t("common.tabs.calendar"));
  await into(/^Feed the rabbit/, "occurrence", () => sheet(t("chores.handOver"), "hand-over"));
  await into(t("chores.add"), "chore-new");
  await into(t("chores.all"), "chores", () =>
    into("Empty the dishwasher", "chore-editor", () => sheet(t("chores.delete"), "chore-delete")),
  );
  await into(t("away.title"), "away", () => sheet(t("away.add"), "away-add"));
}
