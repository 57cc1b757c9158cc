import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { EVERYONE_BUT_VIEWERS, MANAGERS } from '../organisation/model';
import { DAY_MS } from '../values/dates';
import * as field from '../values/fields';
import { derivedId } from '../values/ids';
import { isManager, mayAddNotes } from './access';
import type { Departure, Notice, WorkOrder } from './model';
import { orderLabel } from './order-facts';

/** How long an assignee's device may go on working without hearing that the order is gone. */
export const UNAWARE_MS = 30 * DAY_MS;

function couldStillWork(ctx: Context, order: WorkOrder, { unitId, assigneeId, at }: Departure): boolean {
  const inUnit = unitId !== null && ctx.worksIn(unitId);
  // Anyone in the unit may take a plan's order without asking, so each of them counts as its assignee.
  const theirs = assigneeId === ctx.actor.id || (inUnit && order.planId !== null);
  return (inUnit && ctx.now <= at) || (theirs && Date.parse(ctx.now) - Date.parse(at) < UNAWARE_MS);
}

function tellManagers(ctx: Context, order: WorkOrder, cause: Notice['cause']): void {
  if (!ctx.onServer) return;
  const id = derivedId('notice', order.id, ctx.actor.id);
  const notice = { workOrderId: order.id, orderLabel: orderLabel(order), userId: ctx.actor.id, cause };
  if (!ctx.revive('notice', id, notice)) ctx.create('notice', id, notice);
}

/**
 * The order for a comment, a photo or an answer. What someone made offline while they could work
 * on the order is kept even if it has since been cancelled, withdrawn or moved out of their sight,
 * and the managers are told. So the order that this gives may be a deleted one.
 */
export function needOrderForNote(ctx: Context, orderId: string): WorkOrder {
  const order = (ctx.source.get('workOrder', orderId) as WorkOrder | undefined) ?? reject('Work order not found');
  const { deletedAt, unitId, assigneeId } = order;
  const lost = deletedAt ? 'withdrawn' : ctx.sees('workOrder', order) ? undefined : 'moved';
  if (lost) {
    const departures = [...(order.departures ?? []), ...(deletedAt ? [{ unitId, assigneeId, at: deletedAt }] : [])];
    if (!departures.some((departure) => couldStillWork(ctx, order, departure))) reject('Work order not found');
  }
  if (!mayAddNotes(ctx.actor, order)) reject('A driver can only add to defects on vehicles');
  const cause = lost ?? (order.status === 'cancelled' && !isManager(ctx.actor) ? 'cancelled' : undefined);
  if (cause) tellManagers(ctx, order, cause);
  return order;
}

export const createComment = command({
  act: 'comment',
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.shape({
    workOrderId: field.id('Work order').required(),
    text: field.filledText('Comment', field.LONG_TEXT).required(),
  }),
  run(ctx, id, { workOrderId, text }) {
    needOrderForNote(ctx, workOrderId);
    ctx.create('comment', id, { workOrderId, userId: ctx.actor.id, text: text.trim() });
  },
});

export const dismissNotice = command({
  act: 'dismiss a notice',
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    // Two managers may dismiss the same one.
    if (!ctx.source.get('notice', id)?.deletedAt) ctx.remove('notice', id);
  },
});
