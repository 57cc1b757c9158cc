import type { Reader } from '../records/types';
import { addDays, type CalendarDate } from '../values/dates';
import { derivedId } from '../values/ids';
import type { WorkOrder } from '../work-orders/model';
import type { PlanOccurrence, PreventivePlan } from './model';
import { isPressing, planDue, type PlanDue } from './plan-due';
import { machineOf, meterOf } from './plan-meter';

// Lists ask for the current order of thousands of plans at each change, and a derived id takes a hash.
const currentIds = new WeakMap<PreventivePlan, string>();

/** The id of an occurrence's order, and of its line in the ledger. */
export const planOrderId = (planId: string, occurrence: number): string => derivedId('plan order', planId, occurrence);

export function currentOrderId(plan: PreventivePlan): string {
  let id = currentIds.get(plan);
  if (!id) currentIds.set(plan, (id = planOrderId(plan.id, plan.occurrence)));
  return id;
}

export const occurrenceOfOrder = (db: Reader, order: WorkOrder): PlanOccurrence | undefined =>
  order.planId ? db.get('planOccurrence', order.id) : undefined;

export function openOccurrenceOf(db: Reader, plan: PreventivePlan): PlanOccurrence | undefined {
  const occurrence = db.get('planOccurrence', currentOrderId(plan));
  return occurrence?.outcome === 'open' ? occurrence : undefined;
}

export const openOrderOf = (db: Reader, plan: PreventivePlan): WorkOrder | undefined =>
  db.get('workOrder', openOccurrenceOf(db, plan)?.orderId);

export const plansOn = (db: Reader, targetId: string): readonly PreventivePlan[] =>
  db.find('preventivePlan', 'targetId', targetId);

/** The bigger plan that would settle this one, if it is open or due within this one's lead time. */
export function coveringPlan(db: Reader, plan: PreventivePlan, today: CalendarDate): PreventivePlan | undefined {
  return plansOn(db, plan.targetId).find((big) => {
    if (!big.active || !big.coversPlanIds.includes(plan.id)) return false;
    const due = planDue(big, meterOf(machineOf(db, big)), today);
    const dueWithinLead = due.dueOn !== null && due.dueOn <= addDays(today, plan.leadDays);
    return !!openOccurrenceOf(db, big) || isPressing(due) || dueWithinLead;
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
