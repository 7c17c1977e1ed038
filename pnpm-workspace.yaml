packages:
  - apps/*
  - packages/*
  - services/*
  - e2e
  - bench

verifyDepsBeforeRun: install

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

catalog:
  "@tanstack/react-query": ^5.90.0
  "@types/node": ^20.19.0
  "@types/react": ~19.2.0
  axios: ^1.12.0
  expo: 57.0.34
  fast-check: ^4.3.0
  glob-bin: ^1.0.0
  nativewind: 4.2.7
  react: 19.2.3
  react-native: 0.86.3
  react-native-css-interop: 0.2.7
  react-native-safe-area-context: ~5.7.0
  react-native-svg: 15.15.4
  tsx: ^4.20.0
  typescript: 6.0.3
  zod: 4.7.3
