import { reaction, type Reaction } from '../commands/command';
import type { Context } from '../commands/context';
import { canBeAssigned } from './access';
import { TARGETS, type Departure, type WorkOrder } from './model';
import { isUnfinished, recordStatusChange, setOrderStatus } from './order-writes';

const DEPARTURES_KEPT = 10;

function noteDeparture(ctx: Context, order: WorkOrder, left: Omit<Departure, 'at'>): WorkOrder {
  const departures = [...(order.departures ?? []), { ...left, at: ctx.now }].slice(-DEPARTURES_KEPT);
  return ctx.update('workOrder', order.id, { departures });
}

function dropAssigneeWhoLostSight(ctx: Context, order: WorkOrder): void {
  const { id, status, assigneeId } = order;
  const assignee = ctx.get('user', assigneeId);
  if (!assignee || !isUnfinished(order) || canBeAssigned(ctx.source, assignee, order)) return;
  const reason = 'The assignee can no longer work on this order';
  noteDeparture(ctx, order, { unitId: null, assigneeId });
  if (status === 'assigned') {
    setOrderStatus(ctx, order, 'open', { reason, assigneeId: null });
  } else {
    recordStatusChange(ctx, { parentType: 'workOrder', parentId: id, from: status, to: status, reason });
    ctx.update('workOrder', id, { assigneeId: null });
  }
}

const ordersFollowTargets = TARGETS.map((entity) =>
  reaction(entity, (ctx, { id, unitId }, before) => {
    if (!before || before.unitId === unitId) return;
    for (const order of ctx.find('workOrder', 'targetId', id)) {
      if (order.targetType === entity && isUnfinished(order)) ctx.update('workOrder', order.id, { unitId });
    }
  }),
);

const orderChangesPlace = reaction('workOrder', (ctx, after, before) => {
  const order = before && ctx.get('workOrder', after.id);
  if (!order) return;
  if (before.unitId !== after.unitId) {
    dropAssigneeWhoLostSight(ctx, noteDeparture(ctx, order, { unitId: before.unitId, assigneeId: null }));
  } else if (before.status === 'done' && isUnfinished(after)) {
    // Its target may have moved, or its assignee left, while the order was closed.
    const target = order.targetType === 'none' ? undefined : ctx.get(order.targetType, order.targetId);
    if (target && target.unitId !== order.unitId) ctx.update('workOrder', order.id, { unitId: target.unitId });
    else dropAssigneeWhoLostSight(ctx, order);
  }
});

const assigneeChanges = reaction('user', (ctx, user, before) => {
  if (!before || (before.role === user.role && before.active === user.active && before.unitIds === user.unitIds))
    return;
  for (const order of ctx.find('workOrder', 'assigneeId', user.id)) dropAssigneeWhoLostSight(ctx, order);
});

export const followingReactions: Reaction[] = [...ordersFollowTargets, orderChangesPlace, assigneeChanges];
