const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: "./global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
