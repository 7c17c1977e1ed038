import { device } from "@pocket/device";
import { translatorFor } from "@pocket/i18n/text";
import { derivedId } from "@pocket/rules";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";

import { ava, owner, SLOW, startOffline, today } from "../../testing/offline-family.tsx";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => undefined) }));

const t = translatorFor("de");
const ben = { ...ava, id: derivedId("ben"), displayName: "Ben" };

const find = async (label) => (await screen.findAllByLabelText(label, {}, SLOW)).at(-1);

async function press(...labels) {
  for (const label of labels) {
    const control = await find(label);
    await act(async () => fireEvent.press(control));
  }
}

async function openTab(name) {
  fireEvent.press(await screen.findByText(t(`common.tabs.${name}`), {}, SLOW));
}

function avasDay(title, more) {
  const [id, choreId] = [derivedId(title, "day"), derivedId(title)];
  const dates = { date: today, originalDate: today };
  return { id, choreId, title, childId: ava.id, status: "open", rewardMinor: 0, ...dates, ...more };
}

beforeEach(async () => device.storage.remove(await device.storage.keys()));

test("offline, a parent plans starters, hands a day over on the board, and prints it", async () => {
  await startOffline([owner, ava, ben]);
  await press(t("overview.steps.chores"), /^Tisch decken/, /^Zähne putzen/, "2 Aufgaben hinzufügen");
  await openTab("calendar");
  await press("Woche", "Tisch decken, Dienstag, 6. Oktober, Ava, Zu tun", `${t("chores.handOver")}: Ben`);
  expect(await find("Tisch decken, Dienstag, 6. Oktober, Ben, Zu tun")).toBeTruthy();
  await press("Drucken");
  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringMatching(/data:font\/woff2[^]*Test: unsere Woche[^]*Tisch decken[^]*Zähne putzen/),
  });
});

test("a child finishes the morning with one tap, and the day with another", async () => {
  const occurrences = [
    avasDay("Bett", { partOfDay: "morning" }),
    avasDay("Anziehen", { partOfDay: "morning" }),
    avasDay("Hase", { rewardMinor: 200 }),
  ];
  await startOffline([owner, ava], { occurrences }, ava.id);
  await press("Alles fertig: Morgens");
  await screen.findByText("2 von 3 erledigt", {}, SLOW);
  await press(new RegExp(`^${t("chores.actions.done")}: Hase`));
  expect(await screen.findByText(t("board.dayDone"), {}, SLOW)).toBeTruthy();
});

test("a day's unpaid chores are approved together, and the paid one waits with its amount", async () => {
  const occurrences = [["Bett"], ["Tisch"], ["Hase", 200]].map(([title, rewardMinor = 0]) =>
    avasDay(title, { status: "done", rewardMinor }),
  );
  await startOffline([owner, ava], { occurrences });
  await press("Bestätigungen, 3", "2 Pflichten bestätigen: Ava, Heute");
  expect(await find(/^1 bestätigen · 2,00/)).toBeTruthy();
});

test.each([
  ["parent", "mia"],
  ["child", ava.id],
])(
  "a status, picture and part of the day from a newer server stop none of a %s's screens",
  async (_, memberId) => {
    const novel = avasDay("Neu", { status: "postponed", picture: "hoverboard", partOfDay: "night" });
    await startOffline([owner, ava], { occurrences: [novel] }, memberId);
    await screen.findByText(t("board.unknownStatus"), {}, SLOW);
    await openTab("calendar");
    await find(/^Dienstag, 6. Oktober, 0 von 1/);
    await press("Woche", `Neu, Dienstag, 6. Oktober, Ava, ${t("board.unknownStatus")}`);
    expect(await find(t("board.details"))).toBeTruthy();
  },
);
