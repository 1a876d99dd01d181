const { existsSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const DEBUG_SOURCE_SETS = ["debug", "debugOptimized"];

/** A debug build reaches Metro over the network. Its manifest outranks the main one, which removes INTERNET. */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (android) => {
      const files = DEBUG_SOURCE_SETS.map((name) =>
        path.join(android.modRequest.platformProjectRoot, "app/src", name, "AndroidManifest.xml"),
      );
      for (const file of files.filter(existsSync)) {
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return android;
    },
  ]);
