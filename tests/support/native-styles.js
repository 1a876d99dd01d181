// Compiles the app's classes as Metro does for a phone, so that tests render with NativeWind's native runtime.
const { writeFileSync } = require("node:fs");
const path = require("node:path");
const { serialize } = require("node:v8");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { tailwindCli } = require("nativewind/dist/metro/tailwind");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

async function compileNativeStyles(folder) {
  for (const platform of ["ios", "android"]) {
    const input = path.join(__dirname, "../../global.css");
    const css = await tailwindCli(() => {}).getCSSForPlatform({
      platform,
      input,
      browserslist: "last 1 version",
      browserslistEnv: "native",
    });
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
    writeFileSync(path.join(folder, `styles.${platform}`), serialize(styles));
  }
}

module.exports = { compileNativeStyles };
