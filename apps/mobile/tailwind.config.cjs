const { tailwindPreset } = require("@pocket/theme");

module.exports = {
  content: ["./src/**/*.{ts,tsx}", "../../packages/ui/src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  theme: tailwindPreset.theme,
  // With the default, "media", NativeWind throws in browsers when the app pins its colour scheme.
  darkMode: "class",
};
