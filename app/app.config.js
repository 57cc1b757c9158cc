const sentry = {
  url: process.env.SENTRY_URL,
  organization: process.env.SENTRY_ORG,
  project: process.env.SENTRY_PROJECT,
};

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    // Android draws its map with Google Maps, which needs the builder's own key. iOS uses Apple's.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    // A release build then uploads its source map, without which a crash report can't be read.
    ...(sentry.project ? [['@sentry/react-native/expo', sentry]] : []),
  ],
});
