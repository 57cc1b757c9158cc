import type { Intent } from '../commands/make-op';
import { MAINTAINERS, MANAGERS } from '../organisation/model';
import { canSee } from '../records/scope';
import type { SourceReader } from '../records/reader';
import type { Actor } from '../records/types';
import type { WorkOrder } from '../work-orders/model';
import type { PreventivePlan } from './model';
import { currentOrderId, occurrenceOfOrder, openOrderOf } from './occurrences';

/** Who has the plan's current work, or will have it when its order opens. */
export function assigneeOfWork(db: SourceReader, plan: PreventivePlan): string | null {
  const order = openOrderOf(db, plan);
  if (order) return order.assigneeId;
  const user = db.get('user', plan.assigneeId);
  const able = user?.active && MAINTAINERS.includes(user.role) && canSee(db.source, user, 'preventivePlan', plan);
  return able ? user.id : null;
}

/** Goes before taking or starting an order. It brings back a plan's order that was withdrawn while the device was offline. */
export function opsToRevive(db: SourceReader, order: WorkOrder): Intent[] {
  const line = occurrenceOfOrder(db, order);
  return line ? [['preventivePlan open', line.planId, { occurrence: line.occurrence }]] : [];
}

/**
 * The ops that open, take and start a plan's work, or undefined if it isn't this person's to start. The order is
 * always opened, since the server may have withdrawn one that this device still shows.
 */
export function opsToStart(db: SourceReader, actor: Actor, plan: PreventivePlan): Intent[] | undefined {
  const order = openOrderOf(db, plan);
  const assigneeId = assigneeOfWork(db, plan) ?? actor.id;
  const mayWork = MANAGERS.includes(actor.role) || (actor.role === 'technician' && assigneeId === actor.id);
  const notBegun = order ? order.status === 'open' || order.status === 'assigned' : plan.active;
  if (!mayWork || !notBegun) return undefined;
  const orderId = currentOrderId(plan);
  return [
    ['preventivePlan open', plan.id, { occurrence: plan.occurrence }],
    ['workOrder reassign', orderId, { assigneeId }],
    ['workOrder status', orderId, { from: 'assigned', to: 'in_progress' }],
  ];
}
