import { PocketClient } from "@pocket/client";
import { device } from "@pocket/device";
import { derivedId, emptyBalance, emptyLists, foundFamily, pinSecret, PROTOCOL } from "@pocket/rules";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking, Share } from "react-native";

import { App } from "../../App.tsx";

const [today, now] = ["2026-10-06", "2026-10-06T10:00:00.000Z"];
const SERVER = "https://pi.local:4280";
const SLOW = { timeout: 60_000 };
const founding = { id: "family", name: "Test", currency: "DKK", locale: "en", timeZone: "UTC" } as const;
const { family, owner } = foundFamily(founding, { id: "mia", displayName: "Mia" }, today, now);
const [ava, ben] = ["Ava", "Ben"].map((name) => ({
  ...owner,
  id: derivedId(name),
  role: "child",
  displayName: name,
}));

const SNAPSHOT = {
  ...{ protocol: PROTOCOL, cursor: "v1", today, now, todayEndsAt: "2026-10-07T00:00:00.000Z" },
  ...{ reset: true, applied: [], removed: [] },
  changes: {
    ...emptyLists(),
    families: [
      { ...family, joinCodes: { ACDE3467: { childId: ava.id, expiresAt: "2026-10-08T10:00:00.000Z" } } },
    ],
    members: [owner, ava, ben],
    balances: [ava, ben].map(({ id }) => emptyBalance(id)),
  },
};
const REPLIES = {
  "/health": { product: "pocket-money" },
  "/auth/code": { displayName: "Ava", hasPin: false },
  "/sync": SNAPSHOT,
};

let called;
async function adapter({ baseURL, url }) {
  called.push(baseURL + url);
  return { status: 200, data: REPLIES[url] };
}

/** Starts the app on a phone on which these members have signed in before. */
async function start(...members) {
  const options = { device, adapter, stepByStep: true, serverUrl: members.length > 0 ? SERVER : undefined };
  const earlier = new PocketClient(options);
  await earlier.start();
  for (const { id, role } of members) {
    await earlier.admit({ token: id, memberId: id }, role === "child" ? await pinSecret("0042") : undefined);
    await earlier.state.session.catchUp();
  }
  await earlier.stop();
  called = [];
  render(<App makeClient={() => new PocketClient(options)} />);
}

async function press(label) {
  const control = (await screen.findAllByLabelText(label, {}, SLOW)).at(-1);
  await act(async () => fireEvent.press(control));
}

/** Calls whoever has subscribed to a system event. */
function emit(source, event, value) {
  return act(async () => {
    for (const [name, listener] of jest.mocked(source.addEventListener).mock.calls)
      if (name === event) listener(value);
  });
}

beforeEach(async () => {
  called = [];
  jest.clearAllMocks();
  jest.spyOn(device, "now").mockReturnValue(Date.parse(now));
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(null);
  for (const source of [Linking, AppState])
    jest.spyOn(source, "addEventListener").mockReturnValue({ remove() {} });
  await device.storage.remove(await device.storage.keys());
});

test("a parent shows a child's code as a QR code, and shares its link through the system's sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await start(owner);
  fireEvent.press(await screen.findByText("Settings", {}, SLOW));
  await press("Ava");
  expect(await screen.findByLabelText("QR code of the link", {}, SLOW)).toBeTruthy();
  await press("Share link");
  expect(share.mock.calls).toEqual([[{ message: `Join code: ACDE-3467\n${SERVER}/app/join#ACDE3467` }]]);
});

test("a link that starts the app gives it its server, and leads to the PIN", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`pocketmoney://app/join#ACDE3467@${SERVER}`);
  await start();
  await screen.findByText("Hi, Ava!", {}, SLOW);
  expect(called).toEqual([`${SERVER}/health`, `${SERVER}/auth/code`]);
});

test("a link for another server signs nobody out unasked", async () => {
  await start(ava, ben);
  await screen.findByText("Who are you?", {}, SLOW);
  await emit(Linking, "url", { url: "pocketmoney://app/join#ACDE3467@https://elsewhere.example" });
  await screen.findByText("Another server signs out everyone on this device.", {}, SLOW);
  expect(called).toEqual([]);
});

test("a shared tablet asks for the PIN at the start, and on return after five minutes in the background", async () => {
  let minutes = 0;
  const returnAfter = async (away) => {
    await emit(AppState, "change", "background");
    jest.mocked(device.now).mockReturnValue(Date.parse(now) + (minutes += away) * 60_000);
    await emit(AppState, "change", "active");
  };
  await start(ava, ben);
  await press("Ben");
  fireEvent.changeText(await screen.findByLabelText("PIN", {}, SLOW), "0042");
  await press("Next");
  await screen.findByText("Calendar", {}, SLOW);

  await returnAfter(4);
  fireEvent(screen.getByText("Calendar"), "touchStart");
  await returnAfter(4);
  expect(screen.queryByText("Who are you?")).toBeNull();
  await returnAfter(1);
  await screen.findByText("Who are you?", {}, SLOW);
  expect(screen.queryByText("Calendar")).toBeNull();
});
