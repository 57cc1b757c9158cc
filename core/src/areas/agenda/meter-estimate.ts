import type { Reader } from '../../records/types';
import { addDays, DAY_MS, daysBetween, type CalendarDate } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { readingsOf, type Meter } from '../meters/meter';
import type { PreventivePlan } from '../preventive/model';
import { addIntervals, firstActiveDay, hasDateInterval, laterDate } from '../preventive/plan-calendar';
import { meterInterval } from '../preventive/plan-meter';

const RECENT_DAYS = 90;
const FURTHEST_DAYS = 3650;

export interface RecentUse {
  /** Km or hours. */
  perDay: number;
  lastReadOn: CalendarDate;
}

/** The average since the last reading before the past 90 days. Null without two readings a day apart, one of them recent. */
export function recentUse(db: Reader, meter: Meter, today: CalendarDate, timeZone: string): RecentUse | null {
  const readings = readingsOf(db, meter);
  const since = addDays(today, -RECENT_DAYS);
  const last = readings.at(-1);
  const first = readings.filter(({ readAt }) => readAt < since).at(-1) ?? readings[0];
  if (!first || !last || last.readAt < since) return null;
  const days = (Date.parse(last.readAt) - Date.parse(first.readAt)) / DAY_MS;
  if (days < 1 || last.value <= first.value) return null;
  return { perDay: (last.value - first.value) / days, lastReadOn: dateIn(last.readAt, timeZone) };
}

/** The day on which the meter should have gained `left`, or null if that is more than ten years off. */
export function estimatedDay(
  plan: PreventivePlan,
  left: number,
  use: RecentUse,
  today: CalendarDate,
): CalendarDate | null {
  const days = Math.ceil(left / use.perDay);
  return days > FURTHEST_DAYS ? null : firstActiveDay(plan, laterDate(addDays(use.lastReadOn, days), today));
}

/**
 * A plan that goes by dates alone and falls when this one is expected to, so that the calendar's
 * rules can forecast it. `repeatsByMeter` says that the meter runs out sooner than the dates do.
 */
export function expectedPlan(
  plan: PreventivePlan,
  nextOn: CalendarDate,
  use: RecentUse | null,
): { expected: PreventivePlan; repeatsByMeter: boolean } {
  const next = { ...plan, postponedTo: nextOn };
  const interval = meterInterval(plan);
  const meterDays = use && interval ? Math.max(Math.round(interval / use.perDay), 1) : Infinity;
  const dateDays = hasDateInterval(plan) ? daysBetween(nextOn, addIntervals(plan, nextOn)) : FURTHEST_DAYS;
  return meterDays < dateDays
    ? {
        expected: {
          ...next,
          schedule: 'floating',
          intervalDays: meterDays,
          intervalMonths: null,
          monthlyOn: null,
          weekdays: [],
        },
        repeatsByMeter: true,
      }
    : { expected: next, repeatsByMeter: false };
}
