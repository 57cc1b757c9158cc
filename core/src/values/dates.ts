/** A calendar date, `YYYY-MM-DD`. It belongs to the organisation's zone and sorts as text. */
export type CalendarDate = string;
/** An instant as ISO 8601 in UTC with milliseconds, so it sorts as text. */
export type Instant = string;

export const DAY_MS = 86_400_000;

// Calendar arithmetic runs at UTC midnight, where no clock change or device zone can reach it.
const midnight = (date: CalendarDate): Date => new Date(`${date}T00:00:00.000Z`);
const calendarDate = (day: Date): CalendarDate => day.toISOString().slice(0, 10);

export function isCalendarDate(text: string): boolean {
  if (!/^(1[89]|2[01])\d\d-\d\d-\d\d$/.test(text)) return false;
  // An impossible day either fails to parse or rolls over into the next month.
  return midnight(text).getUTCDate() === Number(text.slice(8));
}

export function isInstant(text: string): boolean {
  return (
    /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
    isCalendarDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export const toInstant = (time: number | string): Instant => new Date(time).toISOString();

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  calendarDate(new Date(midnight(date).getTime() + days * DAY_MS));

/** Keeps the day of the month, or takes the month's last day where it is too short. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const start = midnight(date);
  const lastDay = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0));
  lastDay.setUTCDate(Math.min(start.getUTCDate(), lastDay.getUTCDate()));
  return calendarDate(lastDay);
}

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  (midnight(to).getTime() - midnight(from).getTime()) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => midnight(date).getUTCDay();

const MONTH_NAMES = 'January February March April May June July August September October November December'.split(' ');

/** `month` runs from 1 to 12. */
export const monthName = (month: number): string => MONTH_NAMES[month - 1] ?? '';

/** "10 March 2027". The month is spelt out so that no reader can swap it with the day. */
export const longDate = (date: CalendarDate): string =>
  `${Number(date.slice(8))} ${monthName(Number(date.slice(5, 7)))} ${date.slice(0, 4)}`;

/** "10 Mar 2027". */
export const shortDate = (date: CalendarDate): string => longDate(date).replace(/([A-Z][a-z]{2})[a-z]*/, '$1');
