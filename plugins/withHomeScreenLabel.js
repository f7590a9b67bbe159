const { AndroidConfig, withStringsXml } = require("expo/config-plugins");

/**
 * Shows `label` under the icon, in place of the app's name.
 * @type {import("expo/config-plugins").ConfigPlugin<{ label: string }>}
 */
const withHomeScreenLabel = (config, { label }) => {
  config.ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, CFBundleDisplayName: label },
  };

  return withStringsXml(config, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({ name: "app_name", value: label });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });
};

module.exports = withHomeScreenLabel;
