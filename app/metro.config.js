// Expo merges this into its own settings.
module.exports = {
  transformer: {
    // A module is evaluated when it is first used, not when the app starts. All of it is still in the one bundle.
    getTransformOptions: async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } }),
  },
};
