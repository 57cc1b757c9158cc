const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');

const LANGUAGES = join(module.path, '../languages');

/** iOS shows the app's own reason for asking each permission. Android words its prompts itself. */
function permissionPrompts(infoPlist) {
  const tags = readdirSync(LANGUAGES)
    .filter((name) => name.endsWith('.json'))
    .map((name) => basename(name, '.json'));
  return Object.fromEntries(
    tags.map((tag) => {
      const catalogue = require(join(LANGUAGES, `${tag}.json`));
      const prompts = Object.entries(infoPlist).map(([name, english]) => [name, catalogue[english] || english]);
      return [tag, { ios: Object.fromEntries(prompts) }];
    }),
  );
}

const sentry = {
  url: process.env.SENTRY_URL,
  organization: process.env.SENTRY_ORG,
  project: process.env.SENTRY_PROJECT,
};

module.exports = ({ config }) => ({
  ...config,
  locales: permissionPrompts(config.ios.infoPlist),
  plugins: [
    ...config.plugins,
    // Android draws its map with Google Maps, which needs the builder's own key. iOS uses Apple's.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
    // A release build then uploads its source map, without which a crash report can't be read.
    ...(sentry.project ? [['@sentry/react-native/expo', sentry]] : []),
  ],
});
