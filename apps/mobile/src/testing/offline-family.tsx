import { PocketClient } from "@pocket/client";
import { device } from "@pocket/device";
import { derivedId, emptyBalance, emptyLists, foundFamily, type Member, PROTOCOL } from "@pocket/rules";
import { render } from "@testing-library/react-native";

import { App } from "../App.tsx";

export const [today, now] = ["2026-10-06", "2026-10-06T10:00:00.000Z"];
const founding = {
  id: "family",
  name: "Test",
  currency: "DKK",
  locale: "de",
  timeZone: "Europe/Berlin",
} as const;
export const { family, owner } = foundFamily(founding, { id: "mia", displayName: "Mia" }, today, now);
export const ava: Member = { ...owner, id: derivedId("ava"), role: "child", displayName: "Ava" };
export const SLOW = { timeout: 60_000 };

/** Syncs a family into the phone's storage, and then starts the app without a connection. */
export async function startOffline(members: Member[], records = {}, memberId = "mia"): Promise<void> {
  const changes = {
    ...emptyLists(),
    families: [family],
    members,
    balances: [{ ...emptyBalance(ava.id), availableMinor: 123450 }],
    ...records,
  };
  const todayEndsAt = "2026-10-06T22:00:00.000Z";
  const data = {
    cursor: "v1",
    protocol: PROTOCOL,
    today,
    now,
    todayEndsAt,
    reset: true,
    applied: [],
    removed: [],
    changes,
  };
  const options = { device, serverUrl: "https://example.com", stepByStep: true };
  const online = new PocketClient({ ...options, adapter: async () => ({ status: 200, data }) as never });
  await online.start();
  await online.admit({ token: "token", memberId });
  await online.state.session?.catchUp();
  await online.stop();
  const offline = new PocketClient({ ...options, adapter: () => Promise.reject(new Error("offline")) });
  render(<App makeClient={() => offline} />);
}
