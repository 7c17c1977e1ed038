const { dependencies } = require("./package.json");

const SOURCES = "\\.[jt]sx?$";
const SHIPPED_AS_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@notifee",
  "nativewind",
  "standard-navigation",
  "d3-",
  "internmap",
  "uuid",
];

// As in the bundle, every package gets the app's own copy of React and of each native module.
const singleCopies = Object.keys(dependencies)
  .filter((name) =>
    /^(react|react-native(-svg|-safe-area-context|-css-interop)?|nativewind|expo-.*|@notifee\/.*|@react-native-(community|async-storage)\/.*)$/.test(
      name,
    ),
  )
  .map((name) => [`^${name}($|/.*)`, `<rootDir>/node_modules/${name}$1`]);

function project(platform) {
  const [babel, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCES];
  // As in the bundle, components go through the React Compiler.
  // As on a phone, what is imported late is already there.
  const plugins = ["@babel/plugin-transform-dynamic-import"];
  const compile = [babel, { caller: { ...caller, supportsReactCompiler: true }, plugins }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    setupFiles: ["<rootDir>/src/testing/phone.ts"],
    moduleNameMapper: Object.fromEntries(singleCopies),
    transform: { "/node_modules/.*\\.(m?js|[jt]sx?)$": [babel, { caller }], [SOURCES]: compile },
    transformIgnorePatterns: [`/node_modules/(?!\\.pnpm|${SHIPPED_AS_MODULES.join("|")})`],
  };
}

module.exports = { projects: [project("ios"), project("android")], testTimeout: 180_000 };
