/**
 * A calendar date, `YYYY-MM-DD`. It belongs to the organisation's zone and sorts as text.
 * @format date
 */
export type CalendarDate = string;
/**
 * An instant as ISO 8601 in UTC with milliseconds, so it sorts as text.
 * @format date-time
 */
export type Instant = string;

export const DAY_MS = 86_400_000;

// Calendar arithmetic counts days from 1970 at UTC midnight, where no clock change or device zone can reach it.
const dayOf = (date: CalendarDate): number => Date.parse(date) / DAY_MS;

const datesByDay = new Map<number, CalendarDate>();

/** Each date is written out once, since that is the slow part and plans keep meeting the same days. */
export function dateOfDay(day: number): CalendarDate {
  let date = datesByDay.get(day);
  if (!date) datesByDay.set(day, (date = toInstant(day * DAY_MS).slice(0, 10)));
  return date;
}

export function isCalendarDate(text: string): boolean {
  const day = /^(1[89]|2[01])\d\d-\d\d-\d\d$/.test(text) ? dayOf(text) : NaN;
  // An impossible day either fails to parse or rolls over into the next month.
  return !Number.isNaN(day) && dateOfDay(day) === text;
}

export function isInstant(text: string): boolean {
  return (
    /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(text) &&
    isCalendarDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export const toInstant = (time: number | string): Instant => new Date(time).toISOString();

export const addDays = (date: CalendarDate, days: number): CalendarDate => dateOfDay(Math.floor(dayOf(date) + days));

/** Keeps the day of the month, or takes the month's last day where it is too short. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const start = new Date(date);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months];
  return dateOfDay(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS);
}

export const daysBetween = (from: CalendarDate, to: CalendarDate): number => dayOf(to) - dayOf(from);

/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay();
