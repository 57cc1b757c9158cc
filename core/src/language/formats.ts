import type { CalendarDate, Instant } from '../values/dates';
import type { DecimalMark } from '../values/typed-numbers';
import { perLanguage } from './language';

const numberFormat = perLanguage(
  ({ locale }, decimals) => new Intl.NumberFormat(locale, { maximumFractionDigits: Number(decimals) }),
);

export const formatNumber = (value: number, mostDecimals = 2): string =>
  numberFormat(String(mostDecimals)).format(value);

const moneyFormat = perLanguage(
  ({ locale }, currency) => new Intl.NumberFormat(locale, { style: 'currency', currency, minimumFractionDigits: 2 }),
);

export const formatMoney = (cents: number, currency: string): string => moneyFormat(currency).format(cents / 100);

const percentFormat = perLanguage(({ locale }) => new Intl.NumberFormat(locale, { style: 'percent' }));

/** From 0 to 100, without decimals. */
export const formatPercent = (percent: number): string => percentFormat().format(percent / 100);

/** The mark that the screen shows, and so the one that a person is expected to type. */
export const decimalMark: () => DecimalMark = perLanguage(() => (formatNumber(1.5).includes(',') ? ',' : '.'));

function calendarFormat(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const format = perLanguage(({ locale }) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  // Intl is slow, and the rows of a list keep meeting the same days.
  return perLanguage((_language, date) => format().format(Date.parse(date)));
}

// Months are always in letters, so that no reader can swap one with the day.

/** "10 March 2027". */
export const longDate = calendarFormat({ day: 'numeric', month: 'long', year: 'numeric' });

/** "10 Mar 2027". */
export const shortDate = calendarFormat({ day: 'numeric', month: 'short', year: 'numeric' });

/** "10 Mar". */
export const dayAndMonth = calendarFormat({ day: 'numeric', month: 'short' });

/** "March 2027". */
export const monthAndYear = calendarFormat({ month: 'long', year: 'numeric' });

const months = { long: calendarFormat({ month: 'long' }), short: calendarFormat({ month: 'short' }) };
const weekdays = { long: calendarFormat({ weekday: 'long' }), short: calendarFormat({ weekday: 'short' }) };

/** `month` runs from 1 to 12. */
export const monthName = (month: number, length: keyof typeof months = 'long'): string =>
  months[length](`2023-${String(month).padStart(2, '0')}-01`);

/** 0 is Sunday, as the first day of 2023 was. */
export const weekdayName = (weekday: number, length: keyof typeof weekdays = 'long'): string =>
  weekdays[length](`2023-01-0${weekday + 1}`);

const timeFormat = perLanguage(
  ({ locale }, timeZone) =>
    new Intl.DateTimeFormat(locale, {
      timeZone,
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

/** "10 Mar 2027, 14:05". */
export const dateAndTime = (instant: Instant, timeZone: string): string =>
  timeFormat(timeZone).format(Date.parse(instant));
