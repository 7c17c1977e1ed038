import { NativeModules, Platform } from "react-native";

const mockNotifee = {
  requestPermission: jest.fn(),
  createChannel: async ({ id }) => id,
  displayNotification: jest.fn(),
};
jest.mock("@notifee/react-native", () => ({ default: mockNotifee }));
NativeModules.NotifeeApiModule = {};
const { pushGateway } = jest.requireActual("@pocket/device");

test("only a granted permission gives an endpoint", async () => {
  mockNotifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  expect(await pushGateway.register()).toBeUndefined();
  mockNotifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 1 });
  expect(await pushGateway.register()).toBe("local:1");
});

test("a chore's title reaches Notifee as text, which Android would read as HTML", async () => {
  await pushGateway.showLocal("Done", "<b>Cats & dogs");
  const body = Platform.OS === "android" ? "&lt;b>Cats &amp; dogs" : "<b>Cats & dogs";
  expect(mockNotifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Done", body }),
  );
});
