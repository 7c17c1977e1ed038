// Hermes lacks these parts of Intl, so the app must work without them.
Reflect.deleteProperty(Intl, "PluralRules");
Reflect.deleteProperty(Intl, "RelativeTimeFormat");
Reflect.deleteProperty(Intl, "Segmenter");
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");

// The real picker throws on import without its native module.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
