import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, type Message } from '../../language/message';
import { recordNotFound } from '../../records/entity-names';
import { DAY_MS, type Instant } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { whoIs } from '../organisation/names';
import { isManager, mayCarryOut } from './access';
import type { Departure, Notice, WorkOrder } from './model';
import { orderLabel, orderUnitAt } from './order-facts';

/** How long a device may go on working without hearing of a change. */
const UNAWARE_MS = 30 * DAY_MS;

/** Whether the op was made before the change, or so soon after it that its device may not have heard. */
export const isUnaware = (ctx: Context, change: Instant): boolean =>
  Date.parse(ctx.now) - Date.parse(change) < UNAWARE_MS;

export const formerUnits = (ctx: Context) => ctx.get('user', ctx.actor.id)?.pastUnits ?? [];

/** Whether the author worked in the unit at that time, which lies no more than a few weeks back. */
export function hadUnitAt(ctx: Context, unitId: string, at: Instant): boolean {
  const user = ctx.get('user', ctx.actor.id);
  if (user && user.createdAt > at) return false;
  const leftAt = formerUnits(ctx).find((left) => left.unitId === unitId && left.until >= at)?.until;
  const givenAt = user?.newUnits?.find((given) => given.unitId === unitId && given.since > at)?.since;
  // The first change after that time tells how things stood then.
  return leftAt ? !givenAt || leftAt < givenAt : !givenAt && ctx.worksIn(unitId);
}

function departuresOf({ departures, deletedAt, unitId, assigneeId }: WorkOrder): Departure[] {
  return [...(departures ?? []), ...(deletedAt ? [{ unitId, assigneeId, at: deletedAt }] : [])];
}

const wasAssignee = (ctx: Context, order: WorkOrder): Departure | undefined =>
  departuresOf(order)
    .filter(({ assigneeId, at }) => assigneeId === ctx.actor.id && isUnaware(ctx, at))
    .at(-1);

/** Whether the author's device may still have held an order that is now withdrawn or out of their sight. */
function couldStillSee(ctx: Context, order: WorkOrder): boolean {
  // Anyone in the unit may take a plan's order without asking, so each of them has as long as its assignee.
  const inTime = (at: Instant) => ctx.now <= at || (order.planId !== null && isUnaware(ctx, at));
  return (
    !!wasAssignee(ctx, order) ||
    departuresOf(order).some(({ unitId, at }) => unitId !== null && hadUnitAt(ctx, unitId, at) && inTime(at)) ||
    formerUnits(ctx).some(
      ({ unitId, until }) => order.createdAt <= until && orderUnitAt(order, until) === unitId && inTime(until),
    )
  );
}

export interface HeldOrder {
  /** It may be a deleted one. */
  order: WorkOrder;
  /** What has become of it, if it is no longer there for the author to work on. */
  lost?: 'withdrawn' | 'moved' | 'cancelled' | 'reassigned';
}

/** An order that the author sees, or that their device may still have shown when they made the op. */
export function needHeldOrder(ctx: Context, orderId: string): HeldOrder {
  if (!ctx.source.get('workOrder', orderId)) ctx.needPast('workOrder');
  const order = (ctx.source.get('workOrder', orderId) as WorkOrder | undefined) ?? reject(recordNotFound('workOrder'));
  const gone = order.deletedAt ? 'withdrawn' : ctx.sees('workOrder', order) ? undefined : 'moved';
  if (gone && !couldStillSee(ctx, order)) reject(recordNotFound('workOrder'));
  if (gone !== 'withdrawn' && order.status === 'cancelled') return { order, lost: 'cancelled' };
  const reassigned = order.assigneeId !== ctx.actor.id && wasAssignee(ctx, order);
  return { order, lost: gone ?? (reassigned ? 'reassigned' : undefined) };
}

/** Whether the work was the author's to do, as far as their device could tell. */
export function wasTheirs(ctx: Context, { order, lost }: HeldOrder): boolean {
  const freeToTake =
    order.type === 'preventive' && !order.assigneeId && !order.departures?.some((left) => left.assigneeId);
  return mayCarryOut(ctx.actor, order) || !!wasAssignee(ctx, order) || (!!lost && freeToTake);
}

export const sawOlderCopy = (ctx: Context, order: WorkOrder): boolean => (ctx.baseVersion ?? Infinity) < order.version;

/** Whether the op was made before its author was taken off the order, or on a copy from before then. */
export const missedHandOver = (ctx: Context, order: WorkOrder): boolean =>
  ctx.now <= (wasAssignee(ctx, order)?.at ?? '') || sawOlderCopy(ctx, order);

export function whatBecameOf(ctx: Context, { order, lost }: HeldOrder): Message {
  if (lost === 'withdrawn') return coded('order.wasWithdrawn', 'This order had been withdrawn.');
  if (lost === 'cancelled') return coded('order.wasCancelled', 'This order had been cancelled, and stays so.');
  if (lost === 'moved') return coded('order.leftYourUnits', 'This order is no longer in your units.');
  return order.assigneeId
    ? coded('order.wentTo', 'This order had gone to {name}.', { name: whoIs(ctx, order.assigneeId) })
    : coded('order.noLongerYours', 'This order is no longer yours.');
}

/** The order for a step that only makes sense while it is there to be worked on. */
export function orderInSight(ctx: Context, held: HeldOrder): WorkOrder {
  if (held.order.deletedAt || !ctx.sees('workOrder', held.order)) conflict(whatBecameOf(ctx, held));
  return held.order;
}

export function tellManagers(ctx: Context, order: WorkOrder, cause: Notice['cause'], finished = false): void {
  if (!ctx.onServer || (isManager(ctx.actor) && !finished && cause !== 'withdrawn')) return;
  const id = derivedId('notice', order.id, ctx.actor.id);
  if (!finished && ctx.get('notice', id)?.finished) return;
  const notice = { workOrderId: order.id, orderLabel: orderLabel(order), userId: ctx.actor.id, cause, finished };
  if (!ctx.revive('notice', id, notice)) ctx.create('notice', id, notice);
}
