import { longDate } from '../../language/formats';
import { t } from '../../language/translate';
import { addDays, addMonths, isCalendarDate, type CalendarDate, type Instant } from '../../values/dates';
import { endOfDay, startOfDay } from '../../values/zones';

/** Both days are included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export function periodProblem({ from, to }: Period): string | null {
  if (!isCalendarDate(from) || !isCalendarDate(to)) return t('Choose a real date');
  return from > to ? t('The first day must not be after the last') : null;
}

export const periodText = ({ from, to }: Period): string =>
  from === to ? longDate(to) : t('{from} to {to}', { from: longDate(from), to: longDate(to) });

export const includesDate = ({ from, to }: Period, date: CalendarDate): boolean => date >= from && date <= to;

/** Makes a test for instants, so that a long list needs no conversion to dates. */
export function during({ from, to }: Period, timeZone: string): (instant: Instant | null) => boolean {
  const [first, last] = [startOfDay(from, timeZone), endOfDay(to, timeZone)];
  return (instant) => instant !== null && instant >= first && instant <= last;
}

export interface PeriodPreset extends Period {
  label: string;
}

const newYear = (today: CalendarDate): CalendarDate => `${today.slice(0, 4)}-01-01`;

export function periodPresets(today: CalendarDate): PeriodPreset[] {
  const month = `${today.slice(0, 7)}-01`;
  const year = newYear(today);
  return [
    { label: t('Last 12 months'), from: addDays(addMonths(today, -12), 1), to: today },
    { label: t('This month'), from: month, to: today },
    { label: t('Last month'), from: addMonths(month, -1), to: addDays(month, -1) },
    { label: t('This year'), from: year, to: today },
    { label: t('Last year'), from: addMonths(year, -12), to: addDays(year, -1) },
  ];
}

/** For a report on a single day. */
export function dayPresets(today: CalendarDate): PeriodPreset[] {
  const day = (label: string, date: CalendarDate) => ({ label, from: date, to: date });
  return [
    day(t('Today'), today),
    day(t('End of last month'), addDays(`${today.slice(0, 7)}-01`, -1)),
    day(t('End of last year'), addDays(newYear(today), -1)),
  ];
}
