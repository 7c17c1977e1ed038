import { plusDays } from "@pocket/rules";
import { newFamily, perform } from "@pocket/server/testing";

export async function show({ server, now, mia, ava, t, openAs, see, into, sheet, close, tab }) {
  const day = plusDays(now.slice(0, 10), 4);
  await perform(mia.call, "addAbsence", { childIds: [ava.id], from: day, until: plusDays(day, 1) });
  const device = await openAs(mia);
  await tab("calendar", "parent");
  await device.choose(t("calendar.week"));
  await see("board");
  await sheet(/^Make your bed/, "board-shared-cell");
  await into(
    /^Set the table/,
    "board-cell",
    () => into(t("board.swap"), "board-swap", undefined, close),
    async () => {},
  );
  await sheet(t("board.payday"), "board-day");

  // The device holds last month and this one, so an earlier week must be fetched.
  const requests = [];
  await device.page.route("**/occurrences?*", (route) => requests.push(route));
  for (let week = 0; week < 6; week++) await device.press(t("calendar.previousWeek"));
  await see("board-loading");
  await device.setOffline(true);
  await Promise.allSettled(requests.map((route) => route.abort()));
  await device.page.unroute("**/occurrences?*");
  await device.press(t("calendar.previousWeek"));
  await device.shows(t("shell.historyNeedsConnection"));
  await see("board-not-fetched");
  await device.setOffline(false);

  await device.page.goto(`${server.url}/app/chores/order`);
  await device.shows(t("board.routinesHint"));
  await see("order-of-the-day");

  const child = await openAs(ava);
  await tab("calendar", "child");
  await child.choose(t("calendar.week"));
  await see("child-board");

  const { owner, parent } = await newFamily(server);
  await perform(parent, "editMyself", { locale: t.lng });
  const newcomer = await openAs(owner);
  await newcomer.shows(t("overview.checklist"));
  await see("first-steps");
  await into(t("approvals.title"), "approvals-empty");
  await newcomer.tab(t("common.tabs.calendar"));
  await newcomer.choose(t("calendar.week"));
  await see("board-empty");
  await newcomer.press(t("starters.title"));
  await newcomer.choose(t("starters.names.dress"), "checkbox");
  await see("chore-ideas");
}
