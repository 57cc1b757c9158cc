import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { withDescendants } from '../records/scope';
import type { AnyRecord, Fields } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';
import { endOfDay } from '../values/zones';
import type { WorkOrder } from '../work-orders/model';
import { isUnfinished, openOrder, setOrderStatus } from '../work-orders/order-writes';
import { ableAssignee } from './assignees';
import type { PlanOccurrence, PreventivePlan } from './model';
import { currentOrderId, openOccurrenceOf, openOrderOf } from './occurrences';
import { firstWorkingDay, lastDayOnTime } from './plan-calendar';
import { dueMeterOf, machineOf, meterMark, meterOf, type Machine, type OnMachine } from './plan-meter';

const MACHINE_DELETED = "The plan's equipment or vehicle has been deleted";

export const needMachine = (ctx: Context, plan: OnMachine): Machine => machineOf(ctx, plan) ?? reject(MACHINE_DELETED);

/** Work that was done offline may arrive after its machine was deleted. */
export const lastKnownMachine = (ctx: Context, { targetType, targetId }: OnMachine): Machine =>
  (ctx.source.get(targetType, targetId) as Machine | undefined) ?? reject(MACHINE_DELETED);

/** When the current occurrence is due. `reachedBefore` is the day that the meter was first seen to reach its mark. */
export function deadlines(ctx: Context, plan: PreventivePlan, reachedBefore: CalendarDate | null) {
  const { nextDueAt } = plan;
  const dueMeter = dueMeterOf(plan);
  const reached = dueMeter !== null && meterOf(machineOf(ctx, plan)) >= dueMeter;
  const meterReachedOn = reached ? firstWorkingDay(plan, reachedBefore ?? ctx.today) : null;
  return {
    dueOn: nextDueAt && (!meterReachedOn || nextDueAt < meterReachedOn) ? nextDueAt : meterReachedOn,
    dueMeter,
    meterReachedOn,
    onTimeUntil: nextDueAt && lastDayOnTime(plan, nextDueAt),
    onTimeMeter: meterMark(plan, 1),
  };
}

export function orderDueAt(ctx: Context, plan: PreventivePlan, dueOn: CalendarDate | null): Instant | null {
  const day = plan.postponedTo ?? dueOn;
  return day && endOfDay(day, ctx.organisation.timeZone);
}

export const UNSETTLED = {
  outcome: 'open',
  onTime: null,
  settledAt: null,
  settledBy: null,
  reading: null,
  reason: null,
  positionBefore: null,
} as const;

/** The ledger's line for the plan's current occurrence, before anything has become of it. */
export function freshOccurrence(
  ctx: Context,
  plan: PreventivePlan,
  orderId: string | null = null,
): Fields<'planOccurrence'> {
  const { unitId } = lastKnownMachine(ctx, plan);
  return {
    planId: plan.id,
    targetType: plan.targetType,
    targetId: plan.targetId,
    occurrence: plan.occurrence,
    title: plan.title,
    orderId,
    unitId,
    assigneeId: ableAssignee(ctx, plan.assigneeId, unitId),
    checklist: orderId ? plan.checklist : [],
    postponeReason: null,
    recordId: null,
    settledWithId: null,
    ...UNSETTLED,
    ...deadlines(ctx, plan, null),
  };
}

export const putOccurrence = (ctx: Context, id: string, fields: Fields<'planOccurrence'>): PlanOccurrence =>
  ctx.revive('planOccurrence', id, fields) ?? ctx.create('planOccurrence', id, fields);

/** Makes the order for a line of the ledger, or brings it back under its old number if it was withdrawn. */
export function putOrder(ctx: Context, plan: PreventivePlan, line: PlanOccurrence): WorkOrder {
  const machine = lastKnownMachine(ctx, plan);
  const { unitId, assigneeId } = line;
  const fields = {
    unitId,
    assigneeId,
    title: plan.title,
    location: ('assetId' in machine && ctx.get('asset', machine.assetId)?.location) || null,
    priority: plan.priority,
    type: 'preventive',
    targetType: plan.targetType,
    targetId: plan.targetId,
    // The contract may have been deleted, which a technician's device can't tell.
    contractId: ctx.onServer && !ctx.get('contract', plan.contractId) ? null : plan.contractId,
    dueAt: orderDueAt(ctx, plan, line.dueOn),
    planId: plan.id,
  } as const;
  const withdrawn = ctx.source.get('workOrder', line.id);
  const revived =
    withdrawn &&
    ctx.revive('workOrder', line.id, { status: assigneeId ? 'assigned' : 'open', closedAt: null, ...fields });
  return revived ?? openOrder(ctx, line.id, fields);
}

/** Gives the plan's open order, and opens it first if there is none. */
export function openPlanOrder(ctx: Context, plan: PreventivePlan): WorkOrder {
  const id = currentOrderId(plan);
  const existing = ctx.get('workOrder', id);
  if (openOccurrenceOf(ctx, plan) && existing) return existing;
  const line = putOccurrence(ctx, id, freshOccurrence(ctx, plan, id));
  ctx.update('preventivePlan', plan.id, { opensOn: null });
  return putOrder(ctx, plan, line);
}

const NOT_STARTED: readonly unknown[] = ['open', 'assigned'];

/** Nobody has started it, or added a comment, file, answer or cost to it. */
export function isUntouched(ctx: Context, order: WorkOrder): boolean {
  const [, ...children] = withDescendants(ctx.source, 'workOrder', order as unknown as AnyRecord);
  return (
    NOT_STARTED.includes(order.status) &&
    children.every(
      ({ entity, record }) => record.deletedAt || (entity === 'statusChange' && NOT_STARTED.includes(record.to)),
    )
  );
}

function markWithdrawn(ctx: Context, occurrenceId: string, reason: string): void {
  const withdrawal = { outcome: 'withdrawn', settledAt: ctx.now, settledBy: ctx.actor.id, reason } as const;
  ctx.update('planOccurrence', occurrenceId, { ...withdrawal, onTime: null, settledWithId: null, recordId: null });
}

export function withdrawOrder(ctx: Context, order: WorkOrder, reason: string): void {
  markWithdrawn(ctx, order.id, reason);
  ctx.remove('workOrder', order.id);
}

/** Stops the plan and cancels its order, which doesn't count against compliance. */
export function stopPlan(ctx: Context, plan: PreventivePlan, reason: string): void {
  const order = openOrderOf(ctx, plan);
  // A cancelled order keeps its id, so a plan that is started again needs a new occurrence.
  const occurrence = plan.occurrence + (order ? 1 : 0);
  ctx.update('preventivePlan', plan.id, { active: false, opensOn: null, postponedTo: null, occurrence });
  if (!order) return;
  markWithdrawn(ctx, order.id, reason);
  if (isUnfinished(order)) setOrderStatus(ctx, order, 'cancelled', { reason });
}
