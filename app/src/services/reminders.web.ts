import type { Reminder } from '@fmm/core';

/** A browser can't wake at a set time without a push service. Home and the calendar feed take its place. */
export const remindersAvailable = false;

export const allowReminders = (): Promise<boolean> => Promise.resolve(false);

export const setReminders = (_reminders: readonly Reminder[]): Promise<void> => Promise.resolve();
