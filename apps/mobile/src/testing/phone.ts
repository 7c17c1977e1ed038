// Hermes lacks these parts of Intl, so the app must work without them.
Reflect.deleteProperty(Intl, "Locale");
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

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = jest.requireActual("node:crypto");
  return { randomUUID, getRandomBytes: randomBytes };
});
jest.mock("expo-secure-store", () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "DK", currencyCode: "DKK" }],
  getCalendars: () => [{ timeZone: "Europe/Copenhagen" }],
}));
