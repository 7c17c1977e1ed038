const PAGE = "#f5ead8";
const APP_ID = "app.pocketmoney.family";
const LOCAL_NETWORK = {
  en: "Pocket Money reaches your family's own server on the home network.",
  de: "Pocket Money erreicht den Server deiner Familie im Heimnetz.",
  da: "Pocket Money forbinder til familiens egen server på hjemmenetværket.",
};

module.exports = {
  name: "Pocket Money",
  slug: "pocket-money",
  scheme: "pocketmoney",
  version: "2.1.0",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK.en },
  },
  locales: Object.fromEntries(
    Object.entries(LOCAL_NETWORK).map(([language, words]) => [
      language,
      { ios: { NSLocalNetworkUsageDescription: words } },
    ]),
  ),
  android: {
    package: APP_ID,
    // The family's records belong on its own server, not in a cloud backup of the phone.
    allowBackup: false,
    blockedPermissions: ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: PAGE },
  },
  experiments: { reactCompiler: true },
  web: { output: "single", favicon: "./assets/icon.png", themeColor: PAGE },
  plugins: [
    "expo-font",
    ["expo-secure-store", { faceIDPermission: false }],
    "./plugins/android-release.cjs",
    "@react-native-community/datetimepicker",
    ["expo-localization", { supportedLocales: ["en", "de", "da"] }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor: PAGE }],
    [
      "expo-build-properties",
      {
        ios: { enableSceneSupport: true },
        // Notifee ships its core as a local Maven repository. The path starts at android/app.
        android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] },
      },
    ],
  ],
};
