import {
  Button,
  ChipMultiChoice,
  ConfirmDialog,
  DateField,
  EarnedSpentChart,
  ListRow,
  Page,
  PinField,
  Sheet,
  showToast,
  TextField,
  UiProvider,
} from "@pocket/ui";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, Text } from "react-native";

const LABELS = {
  back: "Zurück",
  close: "Schließen",
  cancel: "Abbrechen",
  done: "Fertig",
  retry: "Erneut",
  loading: "Lädt",
  pending: "Ausstehend",
  showPassword: "Zeigen",
  hidePassword: "Verbergen",
};

jest.useFakeTimers();

async function show(element: ReactElement): Promise<void> {
  render(<UiProvider labels={LABELS}>{element}</UiProvider>);
  await act(async () => {});
}

test("a busy button ignores taps", async () => {
  const onPress = jest.fn();
  await show(<Button label="Save" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(onPress).not.toHaveBeenCalled();
});

test("a row is read with its amount and its pending mark", async () => {
  await show(<ListRow title="Sweets" value="-5.00" pending onPress={jest.fn()} />);
  expect(screen.getByLabelText("Sweets, Ausstehend, -5.00")).toBeOnTheScreen();
});

test("tapping a chosen chip removes only that one", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 1, label: "Mon" },
    { value: 2, label: "Tue" },
  ];
  await show(<ChipMultiChoice label="Days" options={options} values={[1, 2]} onChange={onChange} />);
  fireEvent.press(screen.getByRole("checkbox", { name: "Mon", checked: true }));
  expect(onChange).toHaveBeenCalledWith([2]);
});

test("a password is hidden until it is revealed", async () => {
  await show(<TextField label="Password" password value="secret" onChange={jest.fn()} />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  fireEvent.press(screen.getByRole("button", { name: "Zeigen" }));
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a pasted PIN loses its spaces", async () => {
  const onChange = jest.fn();
  await show(<PinField label="PIN" value="" onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText("PIN"), " 04 12 ");
  expect(onChange).toHaveBeenCalledWith("0412");
});

test.each([0, 23])("a date picked at %i:15 is the day on the phone's own calendar", async (hour) => {
  const onChange = jest.fn();
  await show(<DateField label="Date" text="1 Oct" value="2026-10-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Date, 1 Oct" }));
  const picker =
    Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : screen.UNSAFE_getByProps({ mode: "date" }).props;
  // iOS reports each turn of a wheel on the way.
  if (Platform.OS === "ios") await act(async () => picker?.onValueChange({}, new Date(2025, 9, 1)));
  await act(async () => picker?.onValueChange({}, new Date(2026, 9, 5, hour, 15)));
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Fertig" }));
  expect(onChange.mock.calls).toEqual([["2026-10-05"]]);
});

test("the chart gives the figures of the latest month, then of the tapped one", async () => {
  const months = [
    { label: "Sep", name: "September", earned: 40, spent: 7 },
    { label: "Oct", name: "October", earned: 55, spent: 0 },
  ];
  await show(
    <EarnedSpentChart
      label="Months"
      months={months}
      earnedLabel="Earned"
      spentLabel="Spent"
      format={String}
    />,
  );
  expect(screen.getByText("55")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("September: Earned 40, Spent 7"));
  expect(screen.getByText("40")).toBeOnTheScreen();
  expect(screen.queryByText("55")).toBeNull();
});

test("a toast shows once over an open dialog", async () => {
  await show(
    <ConfirmDialog visible title="Delete?" confirmLabel="Delete" onConfirm={jest.fn()} onClose={jest.fn()} />,
  );
  await act(async () => showToast({ message: "No connection", tone: "danger" }));
  expect(screen.getAllByText("No connection", { includeHiddenElements: true })).toHaveLength(1);
});

test("a second sheet shows over an open one, on iOS only once that has left, which then comes back", async () => {
  const sheets = (isAsking) => (
    <UiProvider labels={LABELS}>
      <Sheet visible title="Move" onClose={jest.fn()} />
      <Sheet visible={isAsking} title="Subscribe" onClose={jest.fn()} />
    </UiProvider>
  );
  const shown = () =>
    screen
      .queryAllByText(/Move|Subscribe/, { includeHiddenElements: true })
      .map(({ children }) => children.join());
  const settle = async () => {
    for (let step = 0; step < 10; step++) await act(async () => jest.advanceTimersByTime(100));
  };
  render(sheets(false));
  await settle();
  screen.rerender(sheets(true));
  if (Platform.OS === "ios") expect(shown()).toEqual(["Move"]);
  await settle();
  expect(shown()).toEqual(Platform.OS === "ios" ? ["Subscribe"] : ["Move", "Subscribe"]);
  screen.rerender(sheets(false));
  await settle();
  expect(shown()).toEqual(["Move"]);
});

test("the keyboard lifts a form's pinned button by its own height", async () => {
  await show(
    <Page footer={<Button label="Save" onPress={jest.fn()} />}>
      <Text>Fields</Text>
    </Page>,
  );
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View");
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  await act(async () => frame().props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", keyboard),
  );
  expect(frame()).toHaveStyle({ paddingBottom: 300 });
  expect(frame()).toContainElement(screen.getByRole("button", { name: "Save" }));
});
