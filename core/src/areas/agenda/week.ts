import { getWeekStartByLocale } from 'weekstart';
import { perLanguage } from '../../language/language';
import { addDays, weekdayOf, type CalendarDate } from '../../values/dates';

/** The day that the reader's calendars start a week on; 0 is Sunday. Not every engine's `Intl` knows it. */
export const firstWeekday: () => number = perLanguage(({ locale }) => getWeekStartByLocale(locale));

export const weekStartOf = (date: CalendarDate): CalendarDate =>
  addDays(date, -((weekdayOf(date) - firstWeekday() + 7) % 7));
