const SHIPPED_UNCOMPILED = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  '@sentry',
  'standard-navigation',
  'uuid',
  'country-to-currency',
  'eventsource-parser',
  'supercluster',
  'kdbush',
  'intl-messageformat',
  '@formatjs',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/native-stand-ins.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/tidy-up.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`],
});

const nativeProjects = { displayName: 'Native projects', testMatch: ['<rootDir>/plugins/*.test.js'] };

module.exports = { projects: [project('ios'), project('android'), nativeProjects], testTimeout: 120_000 };
