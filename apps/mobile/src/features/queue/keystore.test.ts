import { PocketClient } from "@pocket/client";
import { device } from "@pocket/device";
import * as SecureStore from "expo-secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  getItemAsync: jest.fn().mockRejectedValue(new Error("Could not decrypt the value.")),
  setItemAsync: jest.fn(),
}));

test("a keystore that fails starts the app signed out, and keeps the queue", async () => {
  await device.storage.write({
    "pocket.1.setup": JSON.stringify({ profiles: [{ memberId: "ava" }], activeId: "ava" }),
    "pocket.1.queue.ava.1": "{}",
  });
  const client = new PocketClient({ device, stepByStep: true });
  await client.start();
  expect(client.state).toMatchObject({ isStarted: true, session: undefined });
  expect(await device.storage.keys()).toContain("pocket.1.queue.ava.1");
  await client.stop();
});

test("a token is stored so that no backup carries it to another phone", async () => {
  await device.secrets.write("key", "token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "token", {
    keychainAccessible: "this device only",
  });
});
