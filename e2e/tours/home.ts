import { plusDays } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

export async function show({ now, mia, ava, t, openAs, see, into, sheet, tab }) {
  const { occurrences } = (await synced(ava.call)).changes;
  const later = occurrences.find(
    ({ date, title }) => date === plusDays(now.slice(0, 10), 2) && title === "Feed the rabbit",
  );
  await perform(ava.call, "askToChange", { id: later.id, reason: "Sleepover at Noor's" });
  await perform(mia.call, "rejectOccurrence", {
    id: occurrences.find(({ status, title }) => status === "done" && title === "Feed the rabbit").id,
    reason: "The water bottle too, please",
  });

  await openAs(mia);
  await tab("overview", "parent");
  await into(t("approvals.title"), "approvals", () => sheet(/^Feed the rabbit.*\d/, "decision"));

  const child = await openAs(ava);
  await tab("overview", "child");
  await into(/^Wash the car/, "child-occurrence");
  await child.press(new RegExp(t("board.earlier", { count: 2 }).replace(/^2 /, "")));
  await see("child-earlier");
  for (const { id } of occurrences.filter(
    ({ date, childId, status }) => date === now.slice(0, 10) && childId && status === "open",
  ))
    await perform(ava.call, "markDone", { id });
  await child.text(t("board.dayDone")).scrollIntoViewIfNeeded();
  await see("child-day-done");
}
