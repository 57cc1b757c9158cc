// Stand-ins for the native halves of libraries. The app's own phone code runs as it is.

// What a phone stores is made once, so that it outlives `jest.resetModules` as it outlives the app's process.
const mockStored = {
  texts: jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
  databases: jest.requireActual('./stand-ins/sqlite'),
  secrets: new Map(),
};
jest.mock('@react-native-async-storage/async-storage', () => mockStored.texts);
jest.mock('expo-sqlite', () => mockStored.databases);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockStored.secrets.get(name) ?? null,
  setItemAsync: async (name, value) => void mockStored.secrets.set(name, value),
  deleteItemAsync: async (name) => void mockStored.secrets.delete(name),
}));

// The library's own file system in memory. Android reads each address as a java.net.URI (JavaFile.kt).
jest.mock('expo-file-system', () => (mockStored.files ??= mockStrictFiles()));
function mockStrictFiles() {
  const files = jest.requireActual('expo-file-system');
  class File extends files.File {
    constructor(...parts) {
      super(...parts);
      if (mockOnAndroid() && /[[\]|^]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    }
  }
  return { ...files, File };
}

const mockOnAndroid = () => jest.requireActual('react-native').Platform.OS === 'android';

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./stand-ins/Modal'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]) }));
jest.mock('expo-linking', () => ({ createURL: () => 'facilitymaintenance://' }));
jest.mock('expo/fetch', () => ({ fetch: () => Promise.reject(new Error('No stream in this test')) }));

// Only Metro can list a folder while it bundles.
jest.mock('../services/languages/bundled-files', () => {
  const folder = jest.requireActual('node:path').resolve('../languages');
  const keys = () =>
    jest
      .requireActual('node:fs')
      .readdirSync(folder)
      .map((name) => `./${name}`);
  return { bundledFiles: Object.assign((file) => jest.requireActual(`${folder}/${file}`), { keys }) };
});

// FlashList's own Jest set-up names a module that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The library's web implementation of AES stands in for the native one, less what AesCryptoModule.kt refuses.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const web = jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web');
  const { SealedData } = web.default;
  const fromCombined = SealedData.fromCombined.bind(SealedData);
  SealedData.fromCombined = (combined, config) => {
    if (mockOnAndroid() && typeof combined === 'string')
      throw new Error('Cannot convert a string to a Kotlin ByteArray');
    return fromCombined(combined, config);
  };
  return web;
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/aes'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

// The system's scheduler, with the library's own names for its options.
jest.mock('expo-notifications', () => {
  const scheduled = [];
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    setNotificationChannelAsync: async () => null,
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    cancelAllScheduledNotificationsAsync: async () => void scheduled.splice(0),
    scheduleNotificationAsync: async (request) => void scheduled.push(request),
    getAllScheduledNotificationsAsync: async () => scheduled,
  };
});

// The preset's field lacks this method of the real one.
jest.requireMock('react-native/Libraries/Components/TextInput/TextInput').default.prototype.setSelection = jest.fn();
