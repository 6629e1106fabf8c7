/* global __dirname */
const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Native projects are built from the repository root, so the plugins and icons are omitted.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  platforms: ['ios', 'android', 'web'],
  // The development client applies this from the served manifest, over the value in the binary.
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  // The CLI's `i` and `a` keys open the installed app by these identifiers.
  ios: { bundleIdentifier: rootConfig.ios.bundleIdentifier },
  android: { package: rootConfig.android.package },
};
