import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

import { importsPointDown } from "./layers.mjs";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];

// Importing one of these whole puts all of it in the app's bundle.
const IMPORT_A_PART = [
  "date-fns",
  "date-fns/locale",
  "d3",
  "@expo/vector-icons",
  "@expo-google-fonts/alegreya",
  "@expo-google-fonts/nunito-sans",
].map((name) => ({ name, message: "Import only the part that you need." }));

const ELEMENTS = {
  name: "react-native",
  importNames: ["View", "Text"],
  message: "Take it from @pocket/ui, whose elements are several times as fast in a browser.",
};

const REACT_NATIVE = ["react-native", "react-native-*", "@react-native*/*", "expo", "expo-*"];
const DATE_MATHS = ["date-fns/*"];
const PLUMBING = ["axios", "@react-native-async-storage/*", "expo-secure-store"];

/** Lets `files` import only the named workspace packages, and none of `banned`. */
function boundary(files, allowed, banned) {
  const patterns = [
    {
      group: ["@pocket/*", ...allowed.map((name) => `!@pocket/${name}`)],
      message: "Imports point one way: see docs/architecture.md.",
    },
    { group: banned, message: "This belongs to another package: see docs/architecture.md." },
  ];
  return {
    files: [files],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { paths: [...IMPORT_A_PART, ELEMENTS], patterns }] },
  };
}

export default typescript.config(
  { ignores: ["**/dist/", "**/.expo/", "**/.turbo/", "**/test-results/", "apps/mobile/{android,ios}/"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["{apps,packages,services}/*/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  { files: ["**/*.cjs"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    // These include the React Compiler's rules, without which it would silently skip a component.
    rules: { ...reactHooks.configs.recommended.rules, "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["apps/*/src/**", "packages/ui/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/#[0-9a-f]{6}|rgba?\\(/i]", message: "Colours come from @pocket/theme." },
      ],
    },
  },
  {
    files: ["packages/rules/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Rules read no clock: take the time from the context.",
        },
        {
          selector: "TryStatement",
          message: "A refusal must reach the caller, which drops the half-changed draft.",
        },
      ],
    },
  },
  {
    files: ["{apps,packages,services}/*/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { pocket: { rules: { "imports-point-down": importsPointDown } } },
    rules: { "pocket/imports-point-down": "error" },
  },
  boundary("packages/rules/src/**", [], ["node:*", "react", ...REACT_NATIVE, ...PLUMBING, ...DATE_MATHS]),
  boundary("packages/rules/src/time/days.ts", [], ["node:*"]),
  boundary("packages/theme/src/**", [], REACT_NATIVE),
  boundary("packages/client/src/**", ["rules"], ["node:*", ...REACT_NATIVE, ...DATE_MATHS]),
  boundary("packages/i18n/src/**", ["rules"], [...REACT_NATIVE, ...PLUMBING]),
  boundary("packages/device/src/**", ["rules", "client"], ["axios"]),
  boundary("packages/ui/src/**", ["rules", "theme"], [...PLUMBING, ...DATE_MATHS]),
  boundary(
    "apps/*/src/**",
    ["rules", "theme", "client", "device", "ui", "i18n"],
    [...PLUMBING, ...DATE_MATHS],
  ),
  boundary("services/server/src/**", ["rules", "i18n", "theme"], ["react", ...REACT_NATIVE, ...DATE_MATHS]),
);
