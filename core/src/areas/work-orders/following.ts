import { reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { coded } from '../../language/message';
import { seesEveryUnit } from '../../records/roles';
import { dateIn, endOfDay } from '../../values/zones';
import type { User } from '../organisation/model';
import { canBeAssigned } from './access';
import { isUnaware } from './late-work';
import { TARGETS, type WorkOrder } from './model';
import { isUnfinished, noteDeparture, recordStatusChange, setOrderStatus } from './order-writes';

function dropAssigneeWhoLostSight(ctx: Context, order: WorkOrder): void {
  const { id, status, assigneeId } = order;
  // A withdrawn invitation is a deleted user, who must be taken off too.
  const assignee = assigneeId && (ctx.source.get('user', assigneeId) as User | undefined);
  if (!assignee || !isUnfinished(order) || canBeAssigned(ctx.source, assignee, order)) return;
  const reason = coded('order.assigneeLost', 'The assignee can no longer work on this order');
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
    dropAssigneeWhoLostSight(ctx, noteDeparture(ctx, order, { unitId: before.unitId, assigneeId: null, at: ctx.now }));
  } else if (before.status === 'done' && isUnfinished(after)) {
    // Its target may have moved, or its assignee left, while the order was closed.
    const target = order.targetType === 'none' ? undefined : ctx.get(order.targetType, order.targetId);
    if (target && target.unitId !== order.unitId) ctx.update('workOrder', order.id, { unitId: target.unitId });
    else dropAssigneeWhoLostSight(ctx, order);
    ctx.needOpenUnit(target?.unitId ?? order.unitId);
  }
});

const orderChangesHands = reaction('workOrder', (ctx, { id, assigneeId }, before) => {
  const order = before?.assigneeId && before.assigneeId !== assigneeId && ctx.get('workOrder', id);
  if (order) noteDeparture(ctx, order, { unitId: null, assigneeId: before.assigneeId, at: ctx.now });
});

const noteChangeOfUnits = reaction('user', (ctx, user, before) => {
  if (!before || user.erasedAt || seesEveryUnit(user.role)) return;
  if (user.role === before.role && user.unitIds === before.unitIds) return;
  const had = seesEveryUnit(before.role) ? ctx.all('unit').map(({ id }) => id) : before.unitIds;
  const left = had.filter((unitId) => !user.unitIds.includes(unitId)).map((unitId) => ({ unitId, until: ctx.now }));
  const given = user.unitIds.filter((unitId) => !had.includes(unitId)).map((unitId) => ({ unitId, since: ctx.now }));
  if (left.length + given.length === 0) return;
  ctx.update('user', user.id, {
    pastUnits: [...(user.pastUnits ?? []).filter(({ until }) => isUnaware(ctx, until)), ...left],
    newUnits: [...(user.newUnits ?? []).filter(({ since }) => isUnaware(ctx, since)), ...given],
  });
});

const assigneeChanges = reaction('user', (ctx, user, before) => {
  if (!before || (before.role === user.role && before.active === user.active && before.unitIds === user.unitIds))
    return;
  for (const order of ctx.find('workOrder', 'assigneeId', user.id)) dropAssigneeWhoLostSight(ctx, order);
});

/** An order is due at the end of a day, and keeps that day when the organisation changes its zone. */
const dueDatesFollowZone = reaction('organisation', (ctx, { timeZone }, before) => {
  if (!before || before.timeZone === timeZone) return;
  for (const { id, dueAt } of ctx.all('workOrder')) {
    const day = dueAt && dateIn(dueAt, before.timeZone);
    if (day && dueAt === endOfDay(day, before.timeZone))
      ctx.update('workOrder', id, { dueAt: endOfDay(day, timeZone) });
  }
});

export const followingReactions: Reaction[] = [
  ...ordersFollowTargets,
  orderChangesPlace,
  orderChangesHands,
  assigneeChanges,
  noteChangeOfUnits,
  dueDatesFollowZone,
];
