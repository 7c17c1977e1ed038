const { withResolver } = require("@pocket/config/metro.cjs");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(withResolver(getDefaultConfig(__dirname)), {
  input: "./global.css",
  configPath: "./tailwind.config.cjs",
  disableTypeScriptGeneration: true,
});
