import { PocketClient } from "@pocket/client";
import { device } from "@pocket/device";
import { emptyBalance, emptyLists, foundFamily } from "@pocket/rules";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "./App.tsx";

const [today, now] = ["2026-10-06", "2026-10-06T10:00:00.000Z"];
const founding = {
  id: "family",
  name: "Test",
  currency: "DKK",
  locale: "de",
  timeZone: "Europe/Berlin",
} as const;
const { family, owner } = foundFamily(founding, { id: "mia", displayName: "Mia" }, today, now);
const changes = {
  ...emptyLists(),
  families: [family],
  members: [owner, { ...owner, id: "ava", role: "child", displayName: "Ava" }],
  balances: [{ ...emptyBalance("ava"), availableMinor: 123450 }],
};
const snapshot = {
  cursor: "v1",
  today,
  now,
  todayEndsAt: "2026-10-06T22:00:00.000Z",
  reset: true,
  applied: [],
  removed: [],
  changes,
};

test("the app opens a family from the phone's storage and navigates in German, without Notifee or full Intl", async () => {
  const options = { device, serverUrl: "https://example.com", stepByStep: true };
  const online = new PocketClient({
    ...options,
    adapter: async () => ({ status: 200, data: snapshot }) as never,
  });
  await online.start();
  await online.admit({ token: "token", memberId: "mia" });
  await online.state.session?.catchUp();
  await online.stop();

  render(
    <App
      makeClient={() => new PocketClient({ ...options, adapter: () => Promise.reject(new Error("offline")) })}
    />,
  );
  expect(await screen.findByTestId("balance", {}, { timeout: 20_000 })).toHaveTextContent(/1\.234,50/);
  fireEvent.press(screen.getByText("Kalender"));
  expect(await screen.findByText("Oktober 2026")).toBeTruthy();
});
