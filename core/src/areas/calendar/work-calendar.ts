import type { Reader } from '../../records/types';
import { oncePerList } from '../../values/collections';
import { addDays, daysBetween, weekdayOf, type CalendarDate } from '../../values/dates';
import { MONDAY_TO_FRIDAY, type Holiday } from './model';

/** Tells whether the organisation works on a date. */
export type WorkCalendar = (date: CalendarDate) => boolean;

const datesOf = oncePerList((holidays: readonly Holiday[]) => new Set(holidays.map(({ date }) => date)));

/** It reads nothing until it is asked, so the server loads no holidays for plans that ignore them. */
export function workCalendarOf(db: Reader): WorkCalendar {
  let known: { weekdays: readonly number[]; holidays: ReadonlySet<CalendarDate> } | undefined;
  return (date) => {
    known ??= {
      weekdays: db.all('organisation')[0]?.workingDays ?? MONDAY_TO_FRIDAY,
      holidays: datesOf(db.all('holiday')),
    };
    return known.weekdays.includes(weekdayOf(date)) && !known.holidays.has(date);
  };
}

/** The date itself, or else the next working day. */
export function workingDayFrom(isWorkingDay: WorkCalendar, date: CalendarDate): CalendarDate {
  let day = date;
  while (!isWorkingDay(day)) day = addDays(day, 1);
  return day;
}

/** Both ends are included. */
export const workingDaysIn = (isWorkingDay: WorkCalendar, from: CalendarDate, to: CalendarDate): CalendarDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days)).filter(isWorkingDay);
