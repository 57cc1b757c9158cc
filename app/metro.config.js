const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry's settings mark a bundle and its source map with one id, by which it finds the map for a report.
const base = (
  process.env.SENTRY_PROJECT ? require('@sentry/react-native/metro').getSentryExpoConfig : getDefaultConfig
)(module.path);

// The web build names a font of only the icons in use.
const ICON_FONT = process.env.ICON_FONT;
const resolveRequest = (context, name, platform) =>
  (base.resolver.resolveRequest ?? context.resolveRequest)(
    context,
    ICON_FONT && name.endsWith('/Ionicons.ttf') ? ICON_FONT : name,
    platform,
  );

module.exports = {
  ...base,
  watchFolders: [...base.watchFolders, join(module.path, '../languages')],
  resolver: { ...base.resolver, resolveRequest },
  transformer: {
    ...base.transformer,
    // A module is evaluated when it is first used, not when the app starts. All of it is still in the one bundle.
    getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
  },
};
