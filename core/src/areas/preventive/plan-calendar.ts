import { addDays, addMonths, daysBetween, type CalendarDate } from '../../values/dates';
import type { PlanPause, PreventivePlan } from './model';
import { workingDayFrom, type WorkCalendar } from '../calendar/work-calendar';
import { dayInMonthOf, hasWeekdayRule, nearestRuleDay, ruleDayFrom, weekdayAfter } from './weekday-rules';

/** All that decides on which dates a plan falls. */
export type PlanCalendar = Pick<
  PreventivePlan,
  | 'intervalDays'
  | 'intervalMonths'
  | 'monthlyOn'
  | 'weekdays'
  | 'workingDaysOnly'
  | 'schedule'
  | 'seasonMonths'
  | 'pauses'
  | 'anchorDate'
>;

export type DateInterval = Pick<PlanCalendar, 'intervalDays' | 'intervalMonths'>;

// A yearly date outside the season would be looked for without end.
const MOST_JUMPS = 24;

const monthOf = (date: CalendarDate): number => Number(date.slice(5, 7));
const monthsSinceYearZero = (date: CalendarDate): number => Number(date.slice(0, 4)) * 12 + monthOf(date);

export const laterDate = (a: CalendarDate, b: CalendarDate): CalendarDate => (a > b ? a : b);

export const hasDateInterval = (plan: DateInterval): boolean =>
  plan.intervalDays !== null || plan.intervalMonths !== null;

export const addIntervals = (plan: DateInterval, date: CalendarDate, times = 1): CalendarDate =>
  plan.intervalMonths ? addMonths(date, plan.intervalMonths * times) : addDays(date, (plan.intervalDays ?? 0) * times);

/** The first date after `date` in the series that starts at `start`. */
export function seriesDateAfter(plan: PlanCalendar, start: CalendarDate, date: CalendarDate): CalendarDate {
  if (plan.weekdays.length > 0) return weekdayAfter(plan.weekdays, plan.intervalDays ?? 7, start, date);
  const nth = (times: number) => {
    const day = addIntervals(plan, start, times);
    return plan.monthlyOn ? dayInMonthOf(day, plan.monthlyOn) : day;
  };
  const passed = plan.intervalMonths
    ? (monthsSinceYearZero(date) - monthsSinceYearZero(start)) / plan.intervalMonths
    : daysBetween(start, date) / (plan.intervalDays ?? 1);
  const near = nth(Math.floor(passed));
  return near > date ? near : nth(Math.floor(passed) + 1);
}

export const pauseOn = ({ pauses }: Pick<PlanCalendar, 'pauses'>, date: CalendarDate): PlanPause | undefined =>
  pauses.find(({ from, resumesOn }) => from <= date && date < resumesOn);

/** The first day from `date` on that is in season and in no pause. */
export function firstActiveDay(plan: PlanCalendar, date: CalendarDate): CalendarDate {
  for (let day = date; ;) {
    const pause = pauseOn(plan, day);
    if (pause) day = pause.resumesOn;
    else if (plan.seasonMonths.length === 0 || plan.seasonMonths.includes(monthOf(day))) return day;
    else day = addMonths(`${day.slice(0, 8)}01`, 1);
  }
}

/** What a due date becomes in a pause or out of season: the next scheduled date if fixed, else the day that work resumes. */
function allowedDate(plan: PlanCalendar, date: CalendarDate): CalendarDate {
  const resumed = firstActiveDay(plan, date);
  if (resumed === date || plan.schedule === 'floating' || !plan.anchorDate || !hasDateInterval(plan)) return resumed;
  for (let day = resumed, jumps = 0; jumps < MOST_JUMPS; jumps++) {
    const scheduled = seriesDateAfter(plan, plan.anchorDate, addDays(day, -1));
    day = firstActiveDay(plan, scheduled);
    if (day === scheduled) return day;
  }
  return resumed;
}

/** The day on which a scheduled date is due. Moving to a working day may leave the season, but enters no pause. */
export function dueDateFor(plan: PlanCalendar, scheduled: CalendarDate, calendar: WorkCalendar): CalendarDate {
  const allowed = allowedDate(plan, scheduled);
  const day = plan.workingDaysOnly ? workingDayFrom(calendar, allowed) : allowed;
  return day !== allowed && pauseOn(plan, day) ? dueDateFor(plan, day, calendar) : day;
}

/** The plan's next date before it was moved to a working day. Later dates count from this one. */
export const unmovedDate = (plan: PreventivePlan): CalendarDate | null =>
  plan.workingDaysOnly && plan.scheduledFor ? allowedDate(plan, plan.scheduledFor) : plan.nextDueAt;

/** The date that follows work which was due on one day and done on another, before pauses and the season. */
export function dateAfterWork(plan: PlanCalendar, dueOn: CalendarDate, doneOn: CalendarDate): CalendarDate {
  const served = laterDate(dueOn, doneOn);
  if (plan.schedule === 'fixed') return seriesDateAfter(plan, plan.anchorDate ?? dueOn, served);
  if (!hasWeekdayRule(plan)) return addIntervals(plan, doneOn);
  // Work counts as done on the rule's nearest day, or on the one that its due date was moved from.
  const counted = doneOn === dueOn ? ruleDayFrom(plan, doneOn, -1) : nearestRuleDay(plan, doneOn);
  return seriesDateAfter(plan, counted, laterDate(counted, served));
}

/** Where a stopped plan takes up again, so that the dates which went by meanwhile don't count as missed. */
export const restartDate = (plan: PlanCalendar, today: CalendarDate): CalendarDate =>
  allowedDate(
    plan,
    plan.schedule === 'fixed' && plan.anchorDate && hasDateInterval(plan)
      ? seriesDateAfter(plan, plan.anchorDate, addDays(today, -1))
      : ruleDayFrom(plan, today),
  );

const MOST_PASSED_OVER = 1000;

/** The dates of a fixed schedule that went by between a due date and the day that it was settled. */
export function datesPassedOver(
  plan: PlanCalendar,
  dueOn: CalendarDate,
  settledOn: CalendarDate,
  calendar: WorkCalendar,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  if (plan.schedule !== 'fixed' || !hasDateInterval(plan)) return dates;
  for (let day = dueOn; dates.length < MOST_PASSED_OVER; dates.push(day)) {
    day = dueDateFor(plan, dateAfterWork(plan, day, day), calendar);
    if (day > settledOn) break;
  }
  return dates;
}

/** Work is on time up to a tenth of the interval after it is due. */
export const lastDayOnTime = (plan: PlanCalendar, dueOn: CalendarDate): CalendarDate =>
  addDays(dueOn, Math.floor(daysBetween(dueOn, addIntervals(plan, dueOn)) / 10));
