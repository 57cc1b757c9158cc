import { getAllScheduledNotificationsAsync, requestPermissionsAsync } from 'expo-notifications';
import { allowReminders, setReminders } from './reminders';

const on = (day) => ({ at: `2027-03-${day}T08:00:00.000Z`, title: '1 preventive job due', body: 'Service: Pump' });

test('of two updates at once, the phone keeps only the reminders of the later', async () => {
  await Promise.all([setReminders([on(10), on(11), on(12)]), setReminders([on(20)])]);
  expect(await getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { body: 'Service: Pump' }, trigger: { type: 'date', date: Date.UTC(2027, 2, 20, 8) } },
  ]);
});

test('a refused permission is reported', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await allowReminders()).toBe(false);
});
