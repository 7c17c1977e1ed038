import { ClientProvider, PocketClient } from "@pocket/client";
import { device, pushGateway } from "@pocket/device";
import { translatorFor } from "@pocket/i18n/text";
import { derivedId, emptyBalance } from "@pocket/rules";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import { App } from "./App.tsx";
import { Language } from "./frame/Language.tsx";
import { ava, now, owner, SLOW, startOffline, today } from "./testing/offline-family.tsx";

async function press(label) {
  const control = (await screen.findAllByLabelText(label, {}, SLOW)).at(-1);
  await act(async () => fireEvent.press(control));
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, SLOW), text);

beforeEach(async () => {
  jest.restoreAllMocks();
  await device.storage.remove(await device.storage.keys());
});

test("the app opens a family from the phone's storage and navigates in German, without Notifee or full Intl", async () => {
  await startOffline([owner, ava]);
  expect(await screen.findByTestId("balance", {}, SLOW)).toHaveTextContent(/1\.234,50/);
  fireEvent.press(screen.getByText("Kalender"));
  expect(await screen.findByText("Oktober 2026", {}, SLOW)).toBeTruthy();
});

test("a parent spends, reads the statement, and plans and approves a chore, all offline", async () => {
  const t = translatorFor("de");
  await startOffline([owner, ava]);
  await press(/^Ava, /);
  await press(t("ledger.addSpend"));
  await type(t("ledger.amount"), "4,5");
  await press(/^4,50.kr\. ausgeben/);
  await press(t("ledger.statement"));
  expect(await screen.findByTestId("closing", {}, SLOW)).toHaveTextContent(/1\.230,00/);
  for (let level = 0; level < 2; level++) await press(t("common.back"));
  fireEvent.press(await screen.findByText("Kalender", {}, SLOW));
  for (const label of [t("chores.add"), "Bett machen", t("chores.paid")]) await press(label);
  await type(t("chores.reward"), "15");
  await press(t("common.save"));
  await press(/^Abhaken.*Bett machen/);
  fireEvent.press(screen.getByText("Übersicht"));
  await waitFor(() => expect(screen.getByTestId("balance")).toHaveTextContent(/1\.245,00/), SLOW);
});

test("a deposit for two children is stored for both or for neither, so that saving again doubles nothing", async () => {
  const t = translatorFor("de");
  const ben = { ...ava, id: derivedId("ben"), displayName: "Ben" };
  await startOffline([owner, ava, ben], { balances: [ava, ben].map(({ id }) => emptyBalance(id)) });
  for (const label of [/^Ava, /, t("ledger.addDeposit")]) await press(label);
  await type(t("ledger.amount"), "50");
  await press("Ben");
  const { write } = device.storage;
  jest.spyOn(device.storage, "write").mockImplementation(async (values) => {
    for (const [key, value] of Object.entries(values)) {
      if (key.includes("queue") && value.includes(ben.id)) throw new Error("full");
      await write({ [key]: value });
    }
  });
  await press(/^Je 50,00/);
  await screen.findByText(t("errors.storage_full"), {}, SLOW);
  expect((await device.storage.keys()).filter((key) => key.includes("queue"))).toEqual([]);
});

test("a payout to a child without unpaid chores shows no score", async () => {
  const t = translatorFor("de");
  const payout = { id: "payout", childId: ava.id, type: "allowance", amountMinor: 2000, seq: 1, date: today };
  const times = { periodFrom: "2026-09-30", createdAt: now, recordedOn: today };
  await startOffline([owner, ava], { transactions: [{ ...payout, ...times }] });
  for (const label of [/^Ava, /, /\+20,00/]) await press(label);
  await screen.findByText(t("ledger.automatic"), {}, SLOW);
  expect(screen.queryByText(t("allowance.unpaidChores"))).toBeNull();
});

test("plurals work without the system's plural rules", () => {
  const words = (locale) => [1, 2].map((count) => translatorFor(locale)("approvals.approved", { count }));
  expect(words("de")).toEqual(["Bestätigt.", "2 Aufgaben bestätigt."]);
  expect(words("da")).toEqual(["Godkendt.", "2 opgaver godkendt."]);
});

test("a family without a child is not asked for permission to notify", async () => {
  const register = jest.spyOn(pushGateway, "register");
  await startOffline([owner]);
  await screen.findByText("Kalender", {}, SLOW);
  expect(register).not.toHaveBeenCalled();
});

test("on a cold start, news that came while the app was closed is announced once, in the member's language", async () => {
  const [register, show] = [jest.spyOn(pushGateway, "register"), jest.spyOn(pushGateway, "showLocal")];
  const asked = (id) => ({
    id,
    readerId: "mia",
    childId: ava.id,
    by: ava.id,
    date: today,
    at: now,
    about: { kind: "deletionAsked" },
  });
  for (const news of [["old"], ["old", "new"], ["old", "new"]]) {
    await startOffline([owner, ava], { news: news.map(asked) });
    await screen.findByTestId("balance", {}, SLOW);
    await act(async () => {});
    screen.unmount();
  }
  expect(register).toHaveBeenCalled();
  expect(show.mock.calls.map(([title]) => title)).toEqual([
    translatorFor("de")("settings.asksForDeletion", { name: "Ava" }),
  ]);
});

test("a phone asks for its server's address, refuses a plain one, and signs in at the one that was typed", async () => {
  const t = translatorFor("en");
  const called = [];
  const adapter = async ({ baseURL, url }) => {
    called.push(baseURL + url);
    return url === "/health"
      ? { status: 200, data: { product: "pocket-money" } }
      : { status: 401, data: { code: "wrong_credentials", message: "" } };
  };
  render(<App makeClient={() => new PocketClient({ device, adapter, stepByStep: true })} />);
  fireEvent.press(await screen.findByText(t("account.signIn"), {}, SLOW));
  fireEvent.changeText(await screen.findByLabelText(t("account.email"), {}, SLOW), "mia@example.com");
  fireEvent.changeText(screen.getByLabelText(t("account.password")), "correct horse");
  for (const [address, code] of [
    ["http://192.168.1.2", "insecure_address"],
    ["Money.Example.com", "wrong_credentials"],
  ]) {
    fireEvent.changeText(screen.getByLabelText(t("account.server")), address);
    fireEvent.press(screen.getAllByRole("button", { name: t("account.signIn") }).at(-1));
    await screen.findAllByText(t(`errors.${code}`), {}, SLOW);
  }
  expect(called).toEqual(["https://money.example.com/health", "https://money.example.com/auth/email"]);
});

test("a screen that fails says so, and opens again on a retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error("broken");
    return <Text>Back again</Text>;
  }
  render(
    <ClientProvider client={new PocketClient({ device })}>
      <Language>
        <Fragile />
      </Language>
    </ClientProvider>,
  );
  await screen.findByText("Something went wrong", {}, SLOW);
  isBroken = false;
  fireEvent.press(screen.getByText("Try again"));
  expect(screen.getByText("Back again")).toBeTruthy();
});
