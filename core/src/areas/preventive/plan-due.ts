import { addDays, daysBetween, type CalendarDate } from '../../values/dates';
import type { PreventivePlan } from './model';
import { firstActiveDay, pauseOn } from './plan-calendar';
import { dueMeterOf, isMeterNear } from './plan-meter';
import { roundMeter } from '../meters/replacements';

/** From the most pressing to the least. */
export const DUE_STATES = ['overdue', 'due', 'soon', 'ok', 'paused', 'stopped'] as const;
export type DueState = (typeof DUE_STATES)[number];

export interface PlanDue {
  state: DueState;
  /** Which of the two gives the state. */
  by: 'date' | 'meter';
  /** The plan's date, or the one that it was postponed to. */
  dueOn: CalendarDate | null;
  /** Both are negative once passed. */
  daysLeft: number | null;
  meterLeft: number | null;
}

export const dueDateOf = (plan: PreventivePlan): CalendarDate | null => plan.postponedTo ?? plan.nextDueAt;

/** The day that the current service fell or falls due, by date or by meter, whatever was postponed. */
export const originalDueDate = ({
  nextDueAt,
  meterReachedOn,
}: Pick<PreventivePlan, 'nextDueAt' | 'meterReachedOn'>): CalendarDate | null =>
  nextDueAt && (!meterReachedOn || nextDueAt < meterReachedOn) ? nextDueAt : meterReachedOn;

const stateAt = (left: number | null, near: boolean): DueState =>
  left === null ? 'ok' : left < 0 ? 'overdue' : left === 0 ? 'due' : near ? 'soon' : 'ok';

/** Where a plan stands today. It needs no order, so a device that has been offline can tell too. */
export function planDue(plan: PreventivePlan, meter: number, today: CalendarDate): PlanDue {
  const dueOn = dueDateOf(plan);
  const dueMeter = dueMeterOf(plan);
  const daysLeft = dueOn === null ? null : daysBetween(today, dueOn);
  const meterLeft = dueMeter === null ? null : roundMeter(dueMeter - meter);
  // A pause or the end of a season holds back a meter that comes due in it, and not one that was due before.
  const dueBefore = plan.meterReachedOn !== null && plan.meterReachedOn <= today;
  const meterCounts = meterLeft !== null && !plan.postponedTo && (dueBefore || firstActiveDay(plan, today) === today);
  const byDate = stateAt(daysLeft, (daysLeft ?? 0) <= plan.leadDays);
  const byMeter = meterCounts ? stateAt(meterLeft, isMeterNear(plan, meter)) : 'ok';
  const by = dueOn === null || DUE_STATES.indexOf(byMeter) < DUE_STATES.indexOf(byDate) ? 'meter' : 'date';
  const pressing = by === 'meter' ? byMeter : byDate;
  const state = !plan.active ? 'stopped' : pressing === 'ok' && pauseOn(plan, today) ? 'paused' : pressing;
  return { state, by, dueOn, daysLeft, meterLeft };
}

/** Whether the work has come near enough for its order to be open. */
export const isPressing = ({ state }: PlanDue): boolean => state === 'overdue' || state === 'due' || state === 'soon';

/** The day on which the plan's order opens as things stand, or null if it waits for the meter or is stopped. */
export function openingDay(plan: PreventivePlan, meter: number, today: CalendarDate): CalendarDate | null {
  if (!plan.active) return null;
  if (plan.postponedTo) return addDays(plan.postponedTo, -plan.leadDays);
  const byDate = plan.nextDueAt && addDays(plan.nextDueAt, -plan.leadDays);
  const byMeter = isMeterNear(plan, meter) ? (plan.meterReachedOn ?? firstActiveDay(plan, today)) : null;
  return byDate && byMeter ? (byDate < byMeter ? byDate : byMeter) : (byDate ?? byMeter);
}
