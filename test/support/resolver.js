const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// Their compiled builds hold no worklets, so Jest takes the source, as Metro does.
const SOURCE_PACKAGE_PATH = /react-native-(gesture-handler|draggable-flatlist)/;

function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest["react-native"] };
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: SOURCE_PACKAGE_PATH.test(path) ? selectSourceEntry : options.packageFilter,
      }),
  });
