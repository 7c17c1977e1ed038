const { elementRules, tailwindPreset } = require("@pocket/theme");

const isForPhones = (process.env.NATIVEWIND_OS ?? "web") !== "web";

module.exports = {
  content: ["./src/**/*.{ts,tsx}", "../../packages/ui/src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  theme: tailwindPreset.theme,
  // With the default, "media", NativeWind throws in browsers when the app pins its colour scheme.
  darkMode: "class",
  plugins: isForPhones ? [] : [({ addBase }) => addBase(elementRules)],
  safelist: isForPhones
    ? []
    : Object.keys(elementRules)
        .join()
        .match(/(?<=\.)[\w-]+/g),
  // Otherwise every element carries fifty variables, which slows each change of screen.
  experimental: { optimizeUniversalDefaults: !isForPhones },
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
};
