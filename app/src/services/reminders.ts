import { t, type Reminder } from '@fmm/core';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

const CHANNEL = 'due-work';

export const remindersAvailable = true;

/** Asks the system for permission. Android shows the question only once a channel exists. */
export async function allowReminders(): Promise<boolean> {
  await setNotificationChannelAsync(CHANNEL, {
    name: t('Maintenance that is due'),
    importance: AndroidImportance.DEFAULT,
  });
  return (await requestPermissionsAsync()).granted;
}

async function replaceAll(reminders: readonly Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  for (const { title, body, at } of reminders) {
    const trigger = { type: SchedulableTriggerInputTypes.DATE, date: Date.parse(at), channelId: CHANNEL } as const;
    await scheduleNotificationAsync({ content: { title, body }, trigger });
  }
}

let latest: Promise<unknown> = Promise.resolve();

/** Replaces what the phone has scheduled. Calls take turns, or two would leave each other's reminders behind. */
export function setReminders(reminders: readonly Reminder[]): Promise<void> {
  const turn = latest.then(() => replaceAll(reminders));
  latest = turn.catch(() => undefined);
  return turn;
}
