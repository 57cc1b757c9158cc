// Sentry's settings mark a bundle and its source map with one id, by which it finds the map for a report.
const base = process.env.SENTRY_PROJECT ? require('@sentry/react-native/metro').getSentryExpoConfig(module.path) : {};

// Expo merges this into its own settings.
module.exports = {
  ...base,
  transformer: {
    ...base.transformer,
    // A module is evaluated when it is first used, not when the app starts. All of it is still in the one bundle.
    getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
  },
};
