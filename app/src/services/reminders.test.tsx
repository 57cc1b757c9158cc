import { allowReminders, setReminders } from './reminders';

const mockPhone = { scheduled: [], granted: true };

// A stand-in for the system's scheduler, with the library's own names for its options.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: async () => null,
  requestPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  cancelAllScheduledNotificationsAsync: async () => void (mockPhone.scheduled = []),
  scheduleNotificationAsync: async (request) => void mockPhone.scheduled.push(request),
}));

const on = (day) => ({ at: `2027-03-${day}T08:00:00.000Z`, title: '1 preventive job due', body: 'Service: Pump' });

test('of two updates at once, the phone keeps only the reminders of the later', async () => {
  await Promise.all([setReminders([on(10), on(11), on(12)]), setReminders([on(20)])]);
  expect(mockPhone.scheduled).toMatchObject([
    { content: { body: 'Service: Pump' }, trigger: { type: 'date', date: Date.UTC(2027, 2, 20, 8) } },
  ]);
});

test('a refused permission is reported', async () => {
  mockPhone.granted = false;
  expect(await allowReminders()).toBe(false);
});
