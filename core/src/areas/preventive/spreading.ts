import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { addDays, daysBetween, type CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { workCalendarOf, workingDayFrom, workingDaysIn } from '../calendar/work-calendar';
import type { Routine } from './model';
import { dueDateFor } from './plan-calendar';
import type { Machine } from './plan-meter';
import { plannedVisits } from './planned-visits';
import { hasWeekdayRule, isRuleDay, ruleDayFrom } from './weekday-rules';

const MINUTES_IN_A_DAYS_WORK = 8 * 60;
const USUAL_MINUTES = 30;
const DAYS_FORESEEN = 400;

const minutesOf = ({ estimatedMinutes }: Routine): number => estimatedMinutes ?? USUAL_MINUTES;

/** The days that first dates may fall on. A rule's own days stay, and move later if the plan keeps to working days. */
function daysToFill(db: Reader, routine: Routine, first: CalendarDate, spreadDays: number): CalendarDate[] {
  const calendar = workCalendarOf(db);
  const byRule = hasWeekdayRule(routine);
  const days = workingDaysIn(
    byRule ? (day) => isRuleDay(routine, day) : calendar,
    first,
    addDays(first, spreadDays - 1),
  );
  return days.length > 0 ? days : [byRule ? ruleDayFrom(routine, first) : workingDayFrom(calendar, first)];
}

/** The minutes of work that other plans bring on each of these days. */
function bookedMinutes(db: Reader, days: readonly CalendarDate[], today: CalendarDate): number[] {
  const calendar = workCalendarOf(db);
  const last = days.at(-1) ?? today;
  const until = daysBetween(today, last) > DAYS_FORESEEN ? addDays(today, DAYS_FORESEEN) : last;
  const minutes = new Map<CalendarDate, number>();
  for (const plan of db.all('preventivePlan')) {
    for (const { dueOn } of plannedVisits([plan], calendar, today, until))
      minutes.set(dueOn, (minutes.get(dueOn) ?? 0) + minutesOf(plan));
  }
  return days.map((day) => minutes.get(day) ?? 0);
}

/** Where the run of days with the least work starts. Of equal ones, the nearest to `ideal`. */
function lightestRun(loads: readonly number[], length: number, ideal: number): number {
  let best = { start: 0, load: Infinity };
  for (let start = 0, load = sumOf(loads.slice(0, length), Number); start + length <= loads.length; start++) {
    const nearer = Math.abs(start - ideal) < Math.abs(best.start - ideal);
    if (load < best.load || (load === best.load && nearer)) best = { start, load };
    load += (loads[start + length] ?? 0) - (loads[start] ?? 0);
  }
  return best.start;
}

export interface Spread {
  first: CalendarDate;
  /** Null gives every machine the same day. */
  spreadDays: number | null;
  today: CalendarDate;
}

/**
 * The first due date of each machine, by its id. A building's machines share one working day, or consecutive ones if
 * they are more than a day's work. The biggest buildings choose first, and each takes the days with the least work.
 */
export function firstDates(
  db: Reader,
  routine: Routine,
  machines: readonly Machine[],
  { first, spreadDays, today }: Spread,
): Map<string, CalendarDate> {
  if (!spreadDays) return new Map(machines.map(({ id }) => [id, ruleDayFrom(routine, first)]));
  const days = daysToFill(db, routine, first, spreadDays);
  const loads = bookedMinutes(db, days, today);
  const minutes = minutesOf(routine);
  const mostInADay = Math.max(Math.ceil(machines.length / days.length), Math.floor(MINUTES_IN_A_DAYS_WORK / minutes));
  const buildings = [...groupBy(machines, ({ unitId }) => unitId).values()].sort((a, b) => b.length - a.length);
  const dates = new Map<string, CalendarDate>();
  for (const building of buildings) {
    const length = Math.ceil(building.length / mostInADay);
    const start = lightestRun(loads, length, Math.floor((dates.size * days.length) / machines.length));
    building.forEach(({ id }, place) => {
      const at = start + Math.floor((place * length) / building.length);
      loads[at] = (loads[at] ?? 0) + minutes;
      dates.set(id, days[at] ?? first);
    });
  }
  return dates;
}

/** The dates that applying a template would give these machines, earliest first. */
export const firstDatesPreview = query((db, routine: Routine, targetIds: string[], spread: Spread): CalendarDate[] => {
  const machines = targetIds.flatMap((id) => db.get('equipment', id) ?? db.get('vehicle', id) ?? []);
  const calendar = workCalendarOf(db);
  return [...firstDates(db, routine, machines, spread).values()]
    .map((date) => dueDateFor({ ...routine, pauses: [], anchorDate: date }, date, calendar))
    .sort();
});
