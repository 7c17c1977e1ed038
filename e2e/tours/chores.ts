import { occurrenceId, plusDays } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

export async function show({ server, now, mia, ava, t, openAs, see, into, sheet, close, discard }) {
  const day = (ahead) => plusDays(now.slice(0, 10), ahead);
  const { members } = (await synced(mia.call)).changes;
  const ben = members.find(({ displayName }) => displayName === "Ben");
  const shared = { title: "Wash the car", rewardMinor: 4000, dueDate: day(0), childIds: [ava.id, ben.id] };
  const car = await perform(mia.call, "addChore", {
    ...shared,
    repeat: "weekly",
    weekdays: [6],
    assignment: "turns",
    turnBy: "week",
    note: "Use the blue bucket, and rinse the sponge well before you start on the windows and the mirrors.",
  });
  const saturday = (week) => ({ id: occurrenceId(car, day(4 + 7 * week)) });
  await perform(mia.call, "moveOccurrence", { ...saturday(0), date: day(0) });
  await perform(mia.call, "handOverOccurrence", { ...saturday(1), childId: ava.id });
  await perform(mia.call, "addAbsence", { childIds: [ava.id], from: day(17), until: day(19) });

  const device = await openAs(mia);
  const goTo = (path) => device.page.goto(`${server.url}/app/${path}`);
  const scrollTo = (text) =>
    device
      .text(text)
      .last()
      .evaluate((node) => node.scrollIntoView());
  await goTo(`chore-days/${saturday(0).id}`);
  await device.shows(t("chores.history"));
  await see("occurrence");
  await sheet(t("chores.move"), "move");
  await sheet(t("approvals.changeReward"), "decision");
  await into(
    t("chores.edit"),
    "chore-editor",
    async () => {
      await device.page.getByRole("checkbox").nth(6).click();
      await device.page.getByRole("checkbox").nth(5).click();
      await device.all("edit-summary").first().waitFor();
      await scrollTo(t("chores.swapsOn"));
      await see("chore-preview");
      await scrollTo(t("chores.partOfDay"));
      await see("chore-details");
      await sheet(t("chores.delete"), "chore-delete");
    },
    discard,
  );

  await goTo("chores");
  await device.shows("Wash the car");
  await see("chores");
  await into(t("chores.add"), "chore-new");

  await goTo("away");
  await device.press(t("away.add"));
  await see("away-add");
  await device.choose("Ben", "checkbox");
  await device.type({ [t("away.from")]: day(10), [t("away.until")]: day(12) });
  await device.choose(t("away.repeats.every2"));
  await scrollTo(t("away.otherOrder"));
  await see("away-repeating");
  await device.choose(t("away.otherOrder"), "switch");
  await device.press(t("common.save"));
  await device.lacks(t("away.otherOrder"));
  await see("away");

  const offer = await perform(mia.call, "addChore", {
    ...shared,
    title: "Rake leaves",
    repeat: "none",
    assignment: "grabs",
  });
  const child = await openAs(ava);
  await child.page.goto(`${server.url}/app/chore-days/${saturday(0).id}`);
  await child.shows(t("chores.history"));
  await see("child-occurrence");
  await into(t("chores.ask"), "ask", undefined, close);
  await child.page.goto(`${server.url}/app/chore-days/${occurrenceId(offer, day(0))}`);
  await child.shows(t("chores.actions.claim"));
  await perform(mia.call, "handOverOccurrence", { id: occurrenceId(offer, day(0)), childId: ben.id });
  await child.shows(t("chores.takenTitle"));
  await see("offer-taken");
  await perform(mia.call, "approveOccurrence", {
    ...saturday(0),
    rewardMinor: 3000,
    reason: "The mirrors are left",
  });
  await perform(mia.call, "editChore", { id: car, weekdays: [3, 6], rewardMinor: 4500 });
  await child.page.goto(`${server.url}/app/news`);
  await child.shows("The mirrors are left");
  await see("chore-news");
}
