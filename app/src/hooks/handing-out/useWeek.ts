import { forecastEnd, isCalendarDate, weekStartOf, type CalendarDate } from '@fmm/core';
import { useToday } from '../useToday';

/** The first day of the week that an address asks for, kept within the forecast's 52 weeks. */
export function useWeek(asked: string | undefined): CalendarDate {
  const today = useToday();
  if (!asked || !isCalendarDate(asked) || asked < today) return weekStartOf(today);
  return weekStartOf(asked < forecastEnd(today) ? asked : forecastEnd(today));
}
