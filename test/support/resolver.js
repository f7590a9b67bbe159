const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// Their compiled builds hold no worklets, so Jest takes the source, as Metro does.
const SOURCE_PACKAGES = ["react-native-gesture-handler", "react-native-draggable-flatlist"];

function selectEntryPoint(manifest) {
  const usesSource = SOURCE_PACKAGES.some((name) => manifest.name?.startsWith(name));
  return usesSource ? { ...manifest, main: manifest["react-native"] } : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectEntryPoint,
      }),
  });
