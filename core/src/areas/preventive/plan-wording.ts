import { monthName, shortDate, weekdayName } from '../../language/formats';
import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import type { CalendarDate } from '../../values/dates';
import { meterText } from '../meters/meter';
import type { MonthlyOn, PreventivePlan, Routine } from './model';
import { firstActiveDay, hasDateInterval, type DateInterval } from './plan-calendar';
import type { DueState, PlanDue } from './plan-due';
import { dueMeterOf } from './plan-meter';
import { daysSinceMonday } from './weekday-rules';

export const DUE_STATE_NAMES: Record<DueState, Message> = {
  overdue: coded('dueState.overdue', 'Overdue'),
  due: coded('dueState.due', 'Due'),
  soon: coded('dueState.soon', 'Due soon'),
  ok: coded('dueState.ok', 'On track'),
  paused: coded('dueState.paused', 'Paused'),
  stopped: coded('dueState.stopped', 'Stopped'),
};

export const planCount = (count: number): string => t('{count, plural, one {# plan} other {# plans}}', { count });

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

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

/** "first Monday", "last Friday". */
export function monthlyOnText({ week, weekday }: MonthlyOn): string {
  const words = { week: String(week), day: weekdayName(weekday) };
  // In Portuguese, Saturday and Sunday have another gender than the rest.
  return t(
    weekday % 6 === 0
      ? coded(
          'plan.monthlyOnWeekend',
          '{week, select, 1 {first {day}} 2 {second {day}} 3 {third {day}} 4 {fourth {day}} other {last {day}}}',
          words,
        )
      : coded(
          'plan.monthlyOn',
          '{week, select, 1 {first {day}} 2 {second {day}} 3 {third {day}} 4 {fourth {day}} other {last {day}}}',
          words,
        ),
  );
}

function withRule(interval: string, { monthlyOn, weekdays }: Routine): string {
  const inOrder = [...weekdays].sort((a, b) => daysSinceMonday(a) - daysSinceMonday(b));
  const days = monthlyOn ? monthlyOnText(monthlyOn) : inOrder.map((day) => weekdayName(day)).join(', ');
  return days ? t(coded('plan.intervalOnDays', '{interval} ({days})', { interval, days })) : interval;
}

/** "Every 3 months or 250 hours", "Every month (first Monday)". */
export function intervalText(routine: Routine): string {
  const period = periodOfPlan(routine);
  const amount = routine.intervalKm
    ? meterText('vehicle', routine.intervalKm)
    : meterText('equipment', routine.intervalHours ?? 0);
  if (!period) return t('Every {amount}', { amount });
  const every = t(
    coded(
      'plan.everyPeriod',
      '{unit, select, day {{every, plural, one {Every day} other {Every # days}}} week {{every, plural, one {Every week} other {Every # weeks}}} month {{every, plural, one {Every month} other {Every # months}}} other {{every, plural, one {Every year} other {Every # years}}}}',
      { ...period },
    ),
  );
  const interval = withRule(every, routine);
  return routine.intervalKm || routine.intervalHours ? t('{interval} or {amount}', { interval, amount }) : interval;
}

/** "Only in November to February, June." Empty for all year. */
function seasonSentence(months: readonly number[]): string {
  const after = (month: number) => (month % 12) + 1;
  const starts = months.filter((month) => !months.some((other) => after(other) === month));
  const runs = starts.map((start) => {
    let end = start;
    while (months.includes(after(end))) end = after(end);
    return end === start
      ? monthName(start)
      : t('{firstMonth} to {lastMonth}', { firstMonth: monthName(start), lastMonth: monthName(end) });
  });
  return runs.length > 0 ? t('Only in {months}.', { months: runs.join(', ') }) : '';
}

function rhythmSentence(routine: Routine, byDate: boolean, byMeter: boolean): string {
  const interval = intervalText(routine);
  const fixed = routine.schedule === 'fixed';
  if (byDate && byMeter) {
    return fixed
      ? t('{interval}, whichever comes first, on fixed dates.', { interval })
      : t('{interval}, whichever comes first, counted from when it was last done.', { interval });
  }
  if (!fixed) return t('{interval}, counted from when it was last done.', { interval });
  return byDate ? t('{interval}, on fixed dates.', { interval }) : t('{interval}, at fixed readings.', { interval });
}

function openingSentence(days: number, byDate: boolean, byMeter: boolean): string {
  if (!byDate) return t("Its order opens at 90% of the meter's interval.");
  return byMeter
    ? t(
        "Its order opens {days, plural, =0 {on the day} one {# day ahead} other {# days ahead}} or at 90% of the meter's interval.",
        { days },
      )
    : t('Its order opens {days, plural, =0 {on the day} one {# day ahead} other {# days ahead}}.', { days });
}

/** The whole schedule in plain words. */
export function scheduleSentence(routine: Routine): string {
  const byDate = hasDateInterval(routine);
  const byMeter = routine.intervalKm !== null || routine.intervalHours !== null;
  return [
    rhythmSentence(routine, byDate, byMeter),
    byDate && routine.workingDaysOnly && t('A date on a day off moves to the next working day.'),
    seasonSentence(routine.seasonMonths),
    openingSentence(routine.leadDays, byDate, byMeter),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "1,250 hours", or "250 hours after its first reading". */
export function dueMeterText(plan: PreventivePlan): string {
  const amount = meterText(plan.targetType, dueMeterOf(plan) ?? 0);
  return plan.awaitsReading ? t('{amount} after its first reading', { amount }) : amount;
}

function dueMarkText(plan: PreventivePlan, dueOn: CalendarDate | null): string {
  const dueMeter = dueMeterOf(plan);
  const amount = dueMeterText(plan);
  if (!dueOn) return t('Due at {amount}', { amount });
  const date = shortDate(dueOn);
  return dueMeter === null ? t('Due {date}', { date }) : t('Due {date} or {amount}', { date, amount });
}

/** "5,468 km overdue", "Due in 3 days", "Due 10 Mar 2027 or 25,000 km". */
export function dueText(plan: PreventivePlan, due: PlanDue, today: CalendarDate): string {
  const { state, by, dueOn, daysLeft, meterLeft } = due;
  if (state === 'stopped') return t('Opens no more orders');
  if (state === 'paused') return t('Resumes {date}', { date: shortDate(firstActiveDay(plan, today)) });
  if (state === 'ok') return dueMarkText(plan, dueOn);
  if (by === 'date') {
    const days = Math.abs(daysLeft ?? 0);
    if (state === 'overdue') return t('{days, plural, one {# day} other {# days}} overdue', { days });
    return state === 'due' ? t('Due today') : t('Due in {days, plural, one {# day} other {# days}}', { days });
  }
  const amount = meterText(plan.targetType, Math.abs(meterLeft ?? 0));
  if (state === 'overdue') return t('{amount} overdue', { amount });
  if (state === 'due') return t('Due now');
  return plan.targetType === 'equipment' ? t('Due in {amount} of use', { amount }) : t('Due in {amount}', { amount });
}

/** "45 min", "2 h 30 min". */
export function estimateText(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('{minutes} min', { minutes });
  return minutes === 0 ? t('{hours, number} h', { hours }) : t('{hours, number} h {minutes} min', { hours, minutes });
}
