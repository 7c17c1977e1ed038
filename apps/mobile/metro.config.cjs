const { withSingleCopies } = require("@pocket/config/metro.cjs");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(withSingleCopies(getDefaultConfig(__dirname)), {
  input: "./global.css",
  configPath: "./tailwind.config.cjs",
  disableTypeScriptGeneration: true,
});
