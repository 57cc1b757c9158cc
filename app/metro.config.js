const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's settings mark a bundle and its source map with one id, by which it finds the map for a report.
const base = (
  process.env.SENTRY_PROJECT ? require('@sentry/react-native/metro').getSentryExpoConfig : getDefaultConfig
)(module.path);

module.exports = {
  ...base,
  watchFolders: [...base.watchFolders, join(module.path, '../languages')],
  transformer: {
    ...base.transformer,
    // A module is evaluated when it is first used, not when the app starts. All of it is still in the one bundle.
    getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
  },
};
