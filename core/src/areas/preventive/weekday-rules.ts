import { addDays, addMonths, daysBetween, weekdayOf, type CalendarDate } from '../../values/dates';
import type { MonthlyOn, Routine } from './model';

export type WeekdayRule = Pick<Routine, 'monthlyOn' | 'weekdays'>;

export const hasWeekdayRule = ({ monthlyOn, weekdays }: WeekdayRule): boolean =>
  monthlyOn !== null || weekdays.length > 0;

/** Weeks run from Monday to Sunday, as RFC 5545's do, so that dates don't depend on who reads them. */
export const daysSinceMonday = (weekday: number): number => (weekday + 6) % 7;

/** The first Monday, say, of the month that `date` is in. */
export function dayInMonthOf(date: CalendarDate, { week, weekday }: MonthlyOn): CalendarDate {
  const first = `${date.slice(0, 8)}01`;
  const earliest = week < 0 ? addDays(addMonths(first, 1), -7) : addDays(first, (week - 1) * 7);
  return addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7);
}

/** The first of these weekdays after `date`, in the week of `start` or a whole number of intervals from it. */
export function weekdayAfter(
  weekdays: readonly number[],
  intervalDays: number,
  start: CalendarDate,
  date: CalendarDate,
): CalendarDate {
  const firstMonday = addDays(start, -daysSinceMonday(weekdayOf(start)));
  const passed = daysBetween(firstMonday, date);
  const cycle = Math.floor(passed / intervalDays) * intervalDays;
  const days = weekdays.map((weekday) => cycle + daysSinceMonday(weekday));
  return addDays(firstMonday, Math.min(...days.map((day) => (day > passed ? day : day + intervalDays))));
}

/** Whether the rule names this day, in whichever week or month. Without a rule, any day does. */
export const isRuleDay = ({ monthlyOn, weekdays }: WeekdayRule, date: CalendarDate): boolean =>
  monthlyOn ? dayInMonthOf(date, monthlyOn) === date : weekdays.length === 0 || weekdays.includes(weekdayOf(date));

/** The date itself, or else the next day that the rule names, going forwards or backwards. */
export function ruleDayFrom(rule: WeekdayRule, date: CalendarDate, step: 1 | -1 = 1): CalendarDate {
  let day = date;
  while (!isRuleDay(rule, day)) day = addDays(day, step);
  return day;
}

export function nearestRuleDay(rule: WeekdayRule, date: CalendarDate): CalendarDate {
  const [before, after] = [ruleDayFrom(rule, date, -1), ruleDayFrom(rule, date)];
  return daysBetween(before, date) <= daysBetween(date, after) ? before : after;
}
