import type { Reader } from '../../records/types';
import { derivedId } from '../../values/ids';
import type { WorkOrder } from '../work-orders/model';
import type { PlanOccurrence, PreventivePlan } from './model';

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

export const postponeReasonOf = (db: Reader, plan: PreventivePlan): string | null =>
  openOccurrenceOf(db, plan)?.postponeReason ?? (plan.postponedTo && plan.postponeReason);
