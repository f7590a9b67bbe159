const path = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

/**
 * app.json blocks INTERNET in the main manifest. Debug builds need it to reach Metro.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withDebugInternet = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, "AndroidManifest.xml");
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);

module.exports = withDebugInternet;
