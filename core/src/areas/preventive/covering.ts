import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import type { PreventivePlan } from './model';
import { openOccurrenceOf, plansOn } from './occurrences';
import { isPressing, planDue, type PlanDue } from './plan-due';
import { machineOf, meterOf } from './plan-meter';
import { coveredInTurn } from './routine';

/** A plan's next service as it stands on some day, in fact or in a forecast. */
export interface Turn {
  plan: PreventivePlan;
  dueOn: CalendarDate | null;
  /** Its order is open. */
  opened: boolean;
  /** It has come near enough for its order to be open. */
  pressing: boolean;
}

const covers = (big: Turn, small: Turn): boolean => big.plan.coversPlanIds.includes(small.plan.id);

/** Whether the smaller service, whose order would open on this day, waits for the bigger one instead. */
export const waitsFor = (small: Turn, big: Turn, day: CalendarDate): boolean =>
  covers(big, small) &&
  !small.opened &&
  (big.opened || big.pressing || (big.dueOn !== null && big.dueOn <= addDays(day, small.plan.leadDays)));

/** Whether doing the bigger service settles the smaller one too. */
export const isSettledBy = (small: Turn, big: Turn): boolean =>
  covers(big, small) &&
  (small.opened || small.pressing || (small.dueOn !== null && big.dueOn !== null && small.dueOn <= big.dueOn));

export function turnAt(plan: PreventivePlan, meter: number, day: CalendarDate, opened = false): Turn {
  const due = planDue(plan, meter, day);
  return { plan, dueOn: due.dueOn, opened, pressing: isPressing(due) };
}

export function biggestFirst(plans: readonly PreventivePlan[]): PreventivePlan[] {
  const coveredBy = (id: string) => plans.find((plan) => plan.id === id)?.coversPlanIds ?? [];
  const sizes = new Map(plans.map((plan) => [plan, coveredInTurn(plan.coversPlanIds, coveredBy).size]));
  return [...plans].sort((a, b) => (sizes.get(b) ?? 0) - (sizes.get(a) ?? 0));
}

/** The bigger plan that this one would wait for, if its order were to open today. */
export function coveringPlan(db: Reader, plan: PreventivePlan, today: CalendarDate): PreventivePlan | undefined {
  return plansOn(db, plan.targetId).find((big) => {
    if (!big.active || big.coversPlanIds.length === 0) return false;
    const meter = meterOf(machineOf(db, big));
    return waitsFor(turnAt(plan, meter, today), turnAt(big, meter, today, !!openOccurrenceOf(db, big)), today);
  });
}

/** The bigger plan that this one is waiting for: its time has come, but it opens no order of its own. */
export function awaitedPlan(
  db: Reader,
  plan: PreventivePlan,
  due: PlanDue,
  today: CalendarDate,
): PreventivePlan | undefined {
  const big = isPressing(due) ? coveringPlan(db, plan, today) : undefined;
  return big && !openOccurrenceOf(db, plan) ? big : undefined;
}
