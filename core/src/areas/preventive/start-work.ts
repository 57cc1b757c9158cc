import type { Intent } from '../../commands/make-op';
import type { Actor, Reader } from '../../records/types';
import { isManager } from '../work-orders/access';
import type { WorkOrder } from '../work-orders/model';
import { ableAssignee } from './assignees';
import type { PreventivePlan } from './model';
import { currentOrderId, occurrenceOfOrder, openOrderOf } from './occurrences';
import { machineOf } from './plan-meter';

/** Who has the plan's current work, or will have it when its order opens. */
export function assigneeOfWork(db: Reader, plan: PreventivePlan): string | null {
  const order = openOrderOf(db, plan);
  if (order) return order.assigneeId;
  const machine = machineOf(db, plan);
  return machine ? ableAssignee(db, plan.assigneeId, machine.unitId) : null;
}

/** Its order has been started and not yet finished. */
export function isUnderWay(db: Reader, plan: PreventivePlan): boolean {
  const status = openOrderOf(db, plan)?.status;
  return status === 'in_progress' || status === 'waiting';
}

/** Goes before taking or starting an order. It brings back a plan's order that was withdrawn while the device was offline. */
export function opsToRevive(db: Reader, order: WorkOrder): Intent[] {
  const line = occurrenceOfOrder(db, order);
  return line ? [['preventivePlan open', line.planId, { occurrence: line.occurrence, starting: true }]] : [];
}

/**
 * The ops that open, take and start a plan's work, or undefined if it isn't this person's to start. The order is
 * always opened, since the server may have withdrawn one that this device still shows.
 */
export function opsToStart(db: Reader, actor: Actor, plan: PreventivePlan): Intent[] | undefined {
  const assigneeId = assigneeOfWork(db, plan) ?? actor.id;
  const mayWork = isManager(actor) || (actor.role === 'technician' && assigneeId === actor.id);
  const hasWork = plan.active || !!openOrderOf(db, plan);
  if (!mayWork || !hasWork || isUnderWay(db, plan)) return undefined;
  const orderId = currentOrderId(plan);
  return [
    ['preventivePlan open', plan.id, { occurrence: plan.occurrence, starting: true }],
    ['workOrder reassign', orderId, { assigneeId }],
    ['workOrder status', orderId, { from: 'assigned', to: 'in_progress' }],
  ];
}
