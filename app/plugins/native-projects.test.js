const { execSync } = require('node:child_process');
const { join } = require('node:path');
const { expect, test } = require('@jest/globals');

/** What `expo prebuild` would write into the native projects. */
function generated(settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const json = execSync('npx expo config --type introspect --json', { cwd: join(module.path, '..'), env });
  const { locales, _internal } = JSON.parse(json);
  return { locales, ..._internal.modResults };
}

const { ios, android, locales } = generated({ EXPO_PUBLIC_GOOGLE_MAPS_KEY: 'maps-key' });
const gradle = Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value]));

test('iOS starts the app through a scene', () => {
  const [scene] = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
});

test('iOS asks for no entitlement that needs a paid account', () => {
  expect(ios.entitlements).toEqual({});
});

test('iOS gives its reasons for asking in each language', () => {
  const reasons = Object.values(locales).map((locale) => locale.ios.NSCameraUsageDescription);
  expect(new Set(reasons).size).toBe(reasons.length);
  expect(ios.infoPlist).toMatchObject(locales.en.ios);
});

test("Android's queue has room for far more than 6 MB", () => {
  expect(gradle.AsyncStorage_db_size_in_MB).toBe('512');
});

test('both phones get the encrypting database', () => {
  expect(gradle['expo.sqlite.useSQLCipher']).toBe('true');
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test("Android's manifest holds the maps key, and allows no backup", () => {
  const [application] = android.manifest.manifest.application;
  expect(application['meta-data'].map(({ $ }) => $['android:value'])).toContain('maps-key');
  expect(application.$['android:allowBackup']).toBe('false');
});
