import type { Context } from '../../commands/context';
import type { Message } from '../../language/message';
import { storedReason } from '../../language/reasons';
import type { Fields } from '../../records/types';
import type { Departure, OrderStatus, StatusChange, WorkOrder } from './model';
import { NO_DESCRIPTION_CODE, NO_TITLE_CODE } from './system-text';

type NewOrder = Pick<WorkOrder, 'unitId' | 'title'> & Partial<Omit<Fields<'workOrder'>, 'number' | 'status'>>;

export const isUnfinished = ({ status }: WorkOrder): boolean => status !== 'done' && status !== 'cancelled';

/** Every order starts here, whether a person, a plan or a failed step opens it. */
export function openOrder(ctx: Context, id: string, fields: NewOrder): WorkOrder {
  return ctx.create('workOrder', id, {
    description: '',
    ...NO_TITLE_CODE,
    ...NO_DESCRIPTION_CODE,
    location: null,
    priority: 'medium',
    type: 'corrective',
    targetType: 'none',
    targetId: null,
    assigneeId: null,
    contractId: null,
    dueAt: null,
    closedAt: null,
    doneAt: null,
    reading: null,
    planId: null,
    departures: null,
    ...fields,
    number: ctx.nextNumber('workOrder'),
    status: fields.assigneeId ? 'assigned' : 'open',
  });
}

export const noteDeparture = (ctx: Context, order: WorkOrder, departure: Departure): WorkOrder =>
  ctx.update('workOrder', order.id, { departures: [...(order.departures ?? []), departure] });

type Reason = { reason?: string | Message | null };

type Step = Pick<StatusChange, 'parentType' | 'parentId' | 'from' | 'to'> &
  Partial<Pick<StatusChange, 'assigneeId'>> &
  Reason;

/** Adds a step to the timeline of an order or an asset. */
export function recordStatusChange(ctx: Context, { reason = null, assigneeId = null, ...step }: Step): StatusChange {
  const id = ctx.newId('statusChange', step.parentId, step.to);
  return ctx.create('statusChange', id, {
    ...storedReason(reason),
    assigneeId,
    userId: ctx.actor.id,
    at: ctx.now,
    ...step,
  });
}

/** Writes a status with its timeline step. Whether the move is allowed is for the caller to check. */
export function setOrderStatus(
  ctx: Context,
  order: WorkOrder,
  to: OrderStatus,
  { reason, ...changes }: Partial<Fields<'workOrder'>> & Reason = {},
): WorkOrder {
  recordStatusChange(ctx, {
    parentType: 'workOrder',
    parentId: order.id,
    from: order.status,
    to,
    reason,
    assigneeId: changes.assigneeId,
  });
  const closedAt = to === 'done' || to === 'cancelled' ? ctx.now : null;
  return ctx.update('workOrder', order.id, { ...changes, status: to, closedAt }, { action: 'status' });
}
