import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { withDescendants } from '../records/scope';
import type { AnyRecord, Fields } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';
import { dateIn, endOfDay } from '../values/zones';
import type { WorkOrder } from '../work-orders/model';
import { isUnfinished, openOrder, setOrderStatus } from '../work-orders/order-writes';
import { ableAssignee } from './assignees';
import type { PlanOccurrence, PreventivePlan } from './model';
import { coveringPlan, currentOrderId, openOccurrenceOf, openOrderOf, plansOn } from './occurrences';
import { firstWorkingDay, lastDayOnTime, laterDate } from './plan-calendar';
import { isPressing, openingDay, planDue } from './plan-due';
import { dueMeterOf, machineOf, meterMark, meterOf, type Machine, type OnMachine } from './plan-meter';

const MACHINE_DELETED = "The plan's equipment or vehicle has been deleted";

export const needMachine = (ctx: Context, plan: OnMachine): Machine => machineOf(ctx, plan) ?? reject(MACHINE_DELETED);

/** Work that was done offline may arrive after its machine was deleted. */
export const lastKnownMachine = (ctx: Context, { targetType, targetId }: OnMachine): Machine =>
  (ctx.source.get(targetType, targetId) as Machine | undefined) ?? reject(MACHINE_DELETED);

/** When the current occurrence is due. `reachedBefore` is the day that the meter was first seen to reach its mark. */
function deadlines(ctx: Context, plan: PreventivePlan, reachedBefore: CalendarDate | null) {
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

function orderDueAt(ctx: Context, plan: PreventivePlan, dueOn: CalendarDate | null): Instant | null {
  const day = plan.postponedTo ?? dueOn;
  return day && endOfDay(day, ctx.organisation.timeZone);
}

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
    outcome: 'open',
    onTime: null,
    settledAt: null,
    settledBy: null,
    reading: null,
    reason: null,
    recordId: null,
    settledWithId: null,
    positionBefore: null,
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

export function markWithdrawn(ctx: Context, occurrenceId: string, reason: string): void {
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

/** Gives true if the order stays open, with its dates brought into line with the plan's. */
function keepOrder(ctx: Context, plan: PreventivePlan, line: PlanOccurrence, change: string | undefined): boolean {
  const order = ctx.get('workOrder', line.orderId);
  // An order that has just been closed is settled by its own reaction, later in this op.
  if (!order || !isUnfinished(order)) return true;
  // A change made offline may be older than the order, and must not withdraw what has come due since.
  const today = laterDate(ctx.today, dateIn(order.updatedAt, ctx.organisation.timeZone));
  if (change && !isPressing(planDue(plan, meterOf(machineOf(ctx, plan)), today)) && isUntouched(ctx, order)) {
    withdrawOrder(ctx, order, change);
    return false;
  }
  const dates = deadlines(ctx, plan, line.meterReachedOn);
  ctx.update('planOccurrence', line.id, dates);
  ctx.update('workOrder', order.id, { dueAt: orderDueAt(ctx, plan, dates.dueOn) });
  return true;
}

/**
 * Opens the plan's order if its time has come, and otherwise notes when it will. After a `change` that may have put
 * the work off, an untouched order that is no longer due is withdrawn with that as the reason.
 */
export function reviewPlan(ctx: Context, plan: PreventivePlan, change?: string): void {
  const line = openOccurrenceOf(ctx, plan);
  let opensOn: CalendarDate | null = null;
  if (!line || !keepOrder(ctx, plan, line, change)) {
    const { today } = ctx;
    opensOn = openingDay(plan, meterOf(machineOf(ctx, plan)), today);
    if (opensOn && opensOn <= today) {
      // A plan that waits is looked at again whenever the one that covers it changes.
      if (!coveringPlan(ctx, plan, today)) openPlanOrder(ctx, plan);
      opensOn = null;
    }
  }
  ctx.update('preventivePlan', plan.id, { opensOn });
}

/** Plans on one machine may wait for each other, so a change to one is a reason to look at all. */
export function reviewMachine(ctx: Context, targetId: string, changed?: { planId: string; change: string }): void {
  const plan = ctx.get('preventivePlan', changed?.planId);
  if (plan) reviewPlan(ctx, plan, changed?.change);
  for (const other of plansOn(ctx, targetId)) if (other.id !== plan?.id) reviewPlan(ctx, other);
}

/** After a plan is made or edited: an untouched order gives way to an open one that covers it and is due no later. */
export function foldCoveredOrders(ctx: Context, targetId: string): void {
  for (const big of plansOn(ctx, targetId)) {
    const visitDue = big.active && big.coversPlanIds.length > 0 && openOrderOf(ctx, big)?.dueAt;
    if (!visitDue) continue;
    for (const id of big.coversPlanIds) {
      const small = ctx.get('preventivePlan', id);
      const order = small && !small.postponedTo && openOrderOf(ctx, small);
      if (!order || !order.dueAt || order.dueAt < visitDue || !isUntouched(ctx, order)) continue;
      withdrawOrder(ctx, order, `${big.title} covers it`);
      reviewPlan(ctx, small);
    }
  }
}
