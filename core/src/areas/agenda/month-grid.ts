import { inChunks } from '../../values/collections';
import { addDays, addMonths, daysBetween, type CalendarDate } from '../../values/dates';
import { weekStartOf } from './week';

const firstOfMonth = (date: CalendarDate): CalendarDate => `${date.slice(0, 7)}-01`;

export const lastOfMonth = (date: CalendarDate): CalendarDate => addDays(addMonths(firstOfMonth(date), 1), -1);

/** The day to show in a neighbouring month: today if it holds today, and otherwise its first. */
export function stepMonth(date: CalendarDate, by: number, today: CalendarDate): CalendarDate {
  const first = addMonths(firstOfMonth(date), by);
  return first === firstOfMonth(today) ? today : first;
}

/** A date's month as weeks that start as the reader expects. Days of the month before are null. */
export function monthGrid(date: CalendarDate): (CalendarDate | null)[][] {
  const first = firstOfMonth(date);
  const start = weekStartOf(first);
  const days = Array.from({ length: daysBetween(start, lastOfMonth(date)) + 1 }, (_, at) => addDays(start, at));
  return inChunks(
    days.map((day) => (day < first ? null : day)),
    7,
  );
}
