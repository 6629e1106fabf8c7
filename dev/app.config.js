const path = require('node:path');
const { getConfig } = require('expo/config');

// Native projects are built from the repository root, so the dev entry needs only the app's identity.
const { name, slug, scheme, version } = getConfig(path.join(__dirname, '..'), { skipPlugins: true }).exp;

module.exports = { name, slug, scheme, version, platforms: ['ios', 'android', 'web'] };
