import { monthName, shortDate } from '../language/formats';
import { meterText } from '../meters/meter';
import type { CalendarDate } from '../values/dates';
import { counted } from '../values/text';
import type { OccurrenceOutcome, PreventivePlan, Routine } from './model';
import { firstWorkingDay, hasDateInterval, type DateInterval } from './plan-calendar';
import type { DueState, PlanDue } from './plan-due';
import { dueMeterOf } from './plan-meter';

export const DUE_STATE_NAMES: Record<DueState, string> = {
  overdue: 'Overdue',
  due: 'Due',
  soon: 'Due soon',
  ok: 'On track',
  paused: 'Paused',
  stopped: 'Stopped',
};

export const OCCURRENCE_OUTCOME_NAMES: Record<OccurrenceOutcome, string> = {
  open: 'Open',
  done: 'Done',
  covered: 'Covered',
  skipped: 'Skipped',
  missed: 'Missed',
  withdrawn: 'Withdrawn',
};

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface PlanPeriod {
  every: number;
  unit: PeriodUnit;
}

/** The interval in its largest whole unit: 14 days are 2 weeks. */
export function periodOfPlan({ intervalDays: days, intervalMonths: months }: DateInterval): PlanPeriod | null {
  if (months) return months % 12 === 0 ? { every: months / 12, unit: 'year' } : { every: months, unit: 'month' };
  if (days) return days % 7 === 0 ? { every: days / 7, unit: 'week' } : { every: days, unit: 'day' };
  return null;
}

export const intervalOfPeriod = (every: number | null, unit: PeriodUnit): DateInterval => ({
  intervalDays: every !== null && (unit === 'day' || unit === 'week') ? every * (unit === 'week' ? 7 : 1) : null,
  intervalMonths: every !== null && (unit === 'month' || unit === 'year') ? every * (unit === 'year' ? 12 : 1) : null,
});

/** "Every 3 months or 250 hours". */
export function intervalText(routine: Routine): string {
  const period = periodOfPlan(routine);
  const parts = [
    period && (period.every === 1 ? period.unit : counted(period.every, period.unit)),
    routine.intervalKm && meterText('vehicle', routine.intervalKm),
    routine.intervalHours && meterText('equipment', routine.intervalHours),
  ];
  return `Every ${parts.filter(Boolean).join(' or ')}`;
}

/** "November to February, June". */
function seasonText(months: readonly number[]): string {
  const after = (month: number) => (month % 12) + 1;
  const starts = months.filter((month) => !months.some((other) => after(other) === month));
  const runs = starts.map((start) => {
    let end = start;
    while (months.includes(after(end))) end = after(end);
    return end === start ? monthName(start) : `${monthName(start)} to ${monthName(end)}`;
  });
  return runs.join(', ') || 'All year';
}

/** The whole schedule in plain words. */
export function scheduleSentence(routine: Routine): string {
  const { schedule, leadDays, seasonMonths } = routine;
  const byDate = hasDateInterval(routine);
  const byMeter = routine.intervalKm !== null || routine.intervalHours !== null;
  const kept = byDate ? 'on fixed dates' : 'at fixed readings';
  const rhythm = [
    intervalText(routine),
    byDate && byMeter && 'whichever comes first',
    schedule === 'fixed' ? kept : 'counted from when it was last done',
  ];
  const opening = [
    byDate && (leadDays === 0 ? 'on the day' : `${counted(leadDays, 'day')} ahead`),
    byMeter && "at 90% of the meter's interval",
  ];
  const season = seasonMonths.length > 0 ? ` Only in ${seasonText(seasonMonths)}.` : '';
  return `${rhythm.filter(Boolean).join(', ')}.${season} Its order opens ${opening.filter(Boolean).join(' or ')}.`;
}

/** "5,468 km overdue", "Due in 3 days", "Due 10 Mar 2027 or 25,000 km". */
export function dueText(plan: PreventivePlan, due: PlanDue, today: CalendarDate): string {
  const { state, by, dueOn, daysLeft, meterLeft } = due;
  const gap =
    by === 'date' ? counted(Math.abs(daysLeft ?? 0), 'day') : meterText(plan.targetType, Math.abs(meterLeft ?? 0));
  const ofUse = by === 'meter' && plan.targetType === 'equipment' ? ' of use' : '';
  if (state === 'stopped') return 'Opens no more orders';
  if (state === 'paused') return `Resumes ${shortDate(firstWorkingDay(plan, today))}`;
  if (state === 'overdue') return `${gap} overdue`;
  if (state === 'due') return by === 'date' ? 'Due today' : 'Due now';
  if (state === 'soon') return `Due in ${gap}${ofUse}`;
  const dueMeter = dueMeterOf(plan);
  const marks = [dueOn && shortDate(dueOn), dueMeter !== null && meterText(plan.targetType, dueMeter)];
  return `${dueOn ? 'Due' : 'Due at'} ${marks.filter(Boolean).join(' or ')}`;
}

/** "45 min", "2 h 30 min". */
export const estimateText = (minutes: number): string =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
