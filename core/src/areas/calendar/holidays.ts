import type { Intent } from '../../commands/make-op';
import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { isCalendarDate, type CalendarDate } from '../../values/dates';
import { compareKeys } from '../../values/text';
import type { Holiday } from './model';

/** One of a region's yearly holidays, with its days from today to the end of next year. */
export interface OfferedHoliday {
  rule: string;
  /** Everyone has it off, where others are only for banks or by custom. */
  isPublic: boolean;
  days: { date: CalendarDate; name: string }[];
}

export interface Region {
  code: string;
  name: string;
}

/** What `GET /calendar/holidays` gives. States and holidays are those of the region that was asked for. */
export interface HolidayOffer {
  countries: Region[];
  states: Region[];
  holidays: OfferedHoliday[];
}

/** Holidays are stored for these years, so that a year's forecast always has them. */
export function yearsAhead(today: CalendarDate): number[] {
  const year = Number(today.slice(0, 4));
  return [year, year + 1];
}

/** The days that a rule such as `03-19` gives in those years. */
export const yearlyDates = (rule: string, today: CalendarDate): CalendarDate[] =>
  yearsAhead(today)
    .map((year) => `${year}-${rule}`)
    .filter(isCalendarDate);

export const holidaysByDate = query((db) => [...db.all('holiday')].sort((a, b) => compareKeys(a.date, b.date)));

export const isHolidayKnown = (db: Reader, { date, name }: Pick<Holiday, 'date' | 'name'>): boolean =>
  db.all('holiday').some((each) => each.date === date && each.name === name);

/** The ops that store those of these holidays which are not there yet. */
export const opsToAddHolidays = (
  db: Reader,
  holidays: readonly Pick<Holiday, 'date' | 'name' | 'rule' | 'region'>[],
  newId: () => string,
): Intent[] =>
  holidays.flatMap((each): Intent[] => (isHolidayKnown(db, each) ? [] : [['holiday create', newId(), each]]));
