import { daysBetween, type CalendarDate, type Instant } from '../../values/dates';
import type { PlanPosition, PreventivePlan } from './model';
import {
  addIntervals,
  dateAfterWork,
  dueDateFor,
  hasDateInterval,
  laterDate,
  seriesDateAfter,
  unmovedDate,
} from './plan-calendar';
import { planDue } from './plan-due';
import { dueMeterOf, isMeterNear, lastMeterOf, meterInterval } from './plan-meter';
import type { WorkCalendar } from '../calendar/work-calendar';
import { nearestRuleDay } from './weekday-rules';
import { roundMeter } from '../meters/replacements';

/** A date further back than this is more likely a slip in its year. */
export const MOST_DAYS_BACK = 300;

export interface WorkDone {
  at: Instant;
  on: CalendarDate;
  reading: number;
}

export const positionOf = (plan: PlanPosition): PlanPosition => ({
  lastDoneAt: plan.lastDoneAt,
  lastDoneKm: plan.lastDoneKm,
  lastDoneHours: plan.lastDoneHours,
  anchorDate: plan.anchorDate,
  scheduledFor: plan.scheduledFor,
  nextDueAt: plan.nextDueAt,
  nextDueKm: plan.nextDueKm,
  nextDueHours: plan.nextDueHours,
  postponedTo: plan.postponedTo,
});

/** A postponed service keeps the date that it was postponed from, whatever pause or season falls on that. */
export const withDate = (
  plan: PreventivePlan,
  scheduledFor: CalendarDate | null,
  calendar: WorkCalendar,
): PreventivePlan =>
  plan.postponedTo && scheduledFor && scheduledFor === plan.scheduledFor
    ? plan
    : { ...plan, scheduledFor, nextDueAt: scheduledFor && dueDateFor(plan, scheduledFor, calendar) };

/** The plan under other pauses or days off. A date that has gone by stays, and none moves into the past. */
export function redated(plan: PreventivePlan, calendar: WorkCalendar, today: CalendarDate): PreventivePlan {
  if (!plan.nextDueAt || plan.nextDueAt < today) return plan;
  const moved = withDate(plan, plan.scheduledFor, calendar);
  return (moved.nextDueAt ?? today) < today ? { ...moved, nextDueAt: dueDateFor(plan, today, calendar) } : moved;
}

export const withDueMeter = (plan: PreventivePlan, due: number | null): PreventivePlan => ({
  ...plan,
  nextDueKm: due === null || plan.intervalKm === null ? null : Math.round(due),
  nextDueHours: due === null || plan.intervalHours === null ? null : roundMeter(due),
});

/** Gives each of the plan's intervals something to count from, if it has nothing yet. */
export function withStart(
  plan: PreventivePlan,
  startOn: CalendarDate,
  meter: number,
  calendar: WorkCalendar,
): PreventivePlan {
  const due = dueMeterOf(plan) ?? (lastMeterOf(plan) ?? meter) + (meterInterval(plan) ?? 0);
  const metered = withDueMeter(plan, due);
  if (plan.scheduledFor || !hasDateInterval(plan)) return withDate(metered, plan.scheduledFor, calendar);
  const anchorDate = plan.lastDoneAt ? nearestRuleDay(plan, startOn) : startOn;
  return withDate(
    { ...metered, anchorDate },
    seriesDateAfter(plan, anchorDate, laterDate(anchorDate, startOn)),
    calendar,
  );
}

/** The first reading beyond both the due one and the meter, in whole intervals from the due one. */
function nextMultiple(plan: PreventivePlan, meter: number): number | null {
  const due = dueMeterOf(plan);
  const interval = meterInterval(plan);
  if (due === null || interval === null) return null;
  return due + interval * (Math.floor(roundMeter(Math.max(meter - due, 0) / interval)) + 1);
}

export const isOlderThanLast = (plan: PreventivePlan, at: Instant): boolean => at < (plan.lastDoneAt ?? '');

/** Whether work of this date lies so far back that, counted from it, the service would be due again already. */
export function isTooOldToCount(
  plan: PreventivePlan,
  { at, on }: Omit<WorkDone, 'reading'>,
  today: CalendarDate,
): boolean {
  if (isOlderThanLast(plan, at)) return true;
  if (!hasDateInterval(plan)) return daysBetween(on, today) > MOST_DAYS_BACK;
  const next = addIntervals(plan, on);
  return next <= today && next <= (plan.nextDueAt ?? today);
}

export function afterWork(plan: PreventivePlan, { at, on, reading }: WorkDone, calendar: WorkCalendar): PreventivePlan {
  // A later service is known, so this one only uses up its turn.
  if (isOlderThanLast(plan, at)) return afterSkip(plan, reading, on, calendar);
  const settled = { ...plan, postponedTo: null };
  const interval = meterInterval(plan);
  const byDate = hasDateInterval(plan);
  const nextDate = byDate ? dateAfterWork(plan, plan.nextDueAt ?? on, on) : null;
  const counted = Math.max(reading, lastMeterOf(plan) ?? reading);
  const done = {
    ...settled,
    lastDoneAt: at,
    lastDoneKm: plan.intervalKm === null ? null : Math.round(counted),
    lastDoneHours: plan.intervalHours === null ? null : counted,
  };
  // Beside a date, round readings would let a machine that was serviced by date run for two intervals.
  const keepsRoundReadings = plan.schedule === 'fixed' && !byDate;
  const nextMeter = keepsRoundReadings ? nextMultiple(plan, counted) : interval && counted + interval;
  return withDate(withDueMeter(done, nextMeter), nextDate, calendar);
}

/** Nothing was done, so a date or a reading that has not yet come near still stands. */
export function afterSkip(
  plan: PreventivePlan,
  meter: number,
  today: CalendarDate,
  calendar: WorkCalendar,
): PreventivePlan {
  let next: PreventivePlan = { ...plan, postponedTo: null };
  const meterNear = isMeterNear(plan, meter);
  const dateNear = (planDue(next, meter, today).daysLeft ?? Infinity) <= plan.leadDays;
  if (meterNear || !dateNear) next = withDueMeter(next, nextMultiple(plan, meter));
  if (plan.nextDueAt && (dateNear || !meterNear)) {
    const start = (plan.schedule === 'fixed' && plan.anchorDate) || (unmovedDate(plan) ?? plan.nextDueAt);
    const after = laterDate(plan.nextDueAt, today);
    next = withDate(next, hasDateInterval(plan) ? seriesDateAfter(plan, start, after) : null, calendar);
  }
  return next;
}
