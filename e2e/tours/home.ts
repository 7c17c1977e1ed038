import { plusDays } from "@pocket/rules";
import { perform, synced } from "@pocket/server/testing";

export async function show({ now, mia, ava, t, openAs, see, into, sheet, tab }) {
  const { occurrences } = (await synced(ava.call)).changes;
  const later = occurrences.find(
    ({ date, title }) => date === plusDays(now.slice(0, 10), 2) && title === "Feed the rabbit",
  );
  await perform(ava.call, "askToChange", { id: later.id, reason: "Sleepover at Noor's" });
  await perform(mia.call, "rejectOccurrence", {
    id: occurrences.find(({ status }) => status === "done").id,
    reason: "The water bottle too, please",
  });

  const device = await openAs(mia);
  await tab("overview", "parent");
  await into(t("approvals.title"), "approvals", () => sheet(/Feed the rabbit.*\d/, "decision"));
  await tab("calendar", "parent");
  await device.choose(t("calendar.week"));
  await see("week");

  await openAs(ava);
  await tab("overview", "child");
  await into(/^Wash the car/, "child-occurrence");
  await tab("calendar", "child");
}
