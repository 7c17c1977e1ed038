packages:
  - apps/*
  - packages/*
  - services/*
  - e2e
  - bench

catalog:
  "@expo/dom-webview": ~57.0.1
  "@expo/vector-icons": ^15.0.2
  "@notifee/react-native": 9.1.8
  "@react-native-async-storage/async-storage": 2.2.0
  "@react-native-community/datetimepicker": 9.1.0
  "@react-native-community/netinfo": 12.0.1
  "@tanstack/react-query": ^5.90.0
  "@types/node": ^20.19.0
  "@types/react": ~19.2.0
  axios: ^1.12.0
  expo: 57.0.34
  expo-clipboard: ~57.0.2
  expo-crypto: ~57.0.4
  expo-font: ~57.0.4
  expo-haptics: ~57.0.3
  expo-localization: ~57.0.2
  expo-print: ~57.0.2
  expo-secure-store: ~57.0.4
  fast-check: ^4.11.1
  nativewind: 4.2.7
  react: 19.2.3
  react-dom: 19.2.3
  react-native: 0.86.3
  react-native-css-interop: 0.2.7
  react-native-safe-area-context: ~5.7.0
  react-native-svg: 15.15.4
  tailwindcss: 3.4.19
  tsx: ^4.20.0
  typescript: 6.0.3
  zod: 4.7.3
  zustand: ^5.0.0

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

# Peers that pnpm installs by itself would otherwise be newer than this Expo release supports.
overrides:
  "@react-native/metro-config": 0.86.3
  react-native-reanimated: 4.5.1
  react-native-worklets: 0.10.1

verifyDepsBeforeRun: install

# Scripts then run alike on Windows, with `VAR=value` and `**`.
shellEmulator: true
