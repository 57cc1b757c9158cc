// Stand-ins for the native halves of libraries. The app's own phone code runs as it is.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-linking', () => ({ createURL: () => 'facilitymaintenance://' }));
jest.mock('expo/fetch', () => ({ fetch: () => Promise.reject(new Error('No stream in this test')) }));

// FlashList's own Jest set-up names a module that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (name) => secrets.get(name) ?? null,
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});

// The library's web implementation of AES stands in for the native one.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/aes'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-sqlite', () => {
  const Sqlite = jest.requireActual('better-sqlite3-multiple-ciphers');
  const files = new Map();
  return {
    async openDatabaseAsync(name) {
      const db = files.get(name) ?? new Sqlite(':memory:');
      files.set(name, db);
      return {
        // A database in memory takes no key.
        execAsync: async (sql) => void db.exec(sql.replace(/pragma key.*/, '')),
        runAsync: async (sql, ...values) => db.prepare(sql).run(...values.flat()),
        getAllAsync: async (sql, ...values) => db.prepare(sql).all(...values.flat()),
        withTransactionAsync: (work) => work(),
      };
    },
  };
});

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
