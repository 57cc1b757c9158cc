import type { Context } from '../../commands/context';
import type { Message } from '../../language/message';
import { storedReason } from '../../language/reasons';
import { withDescendants } from '../../records/scope';
import type { AnyRecord } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import { endOfDay } from '../../values/zones';
import type { WorkOrder } from '../work-orders/model';
import { isUnfinished, openOrder, setOrderStatus } from '../work-orders/order-writes';
import { serviceTitle } from '../work-orders/service-title';
import { bookThePast, currentLine, keepAsMissed, plannedHolder, putOccurrence, type Holder } from './ledger';
import { lastKnownMachine } from './machines';
import type { PlanOccurrence, PreventivePlan } from './model';
import { currentOrderId, openOccurrenceOf, openOrderOf } from './occurrences';
import { machineName } from './plan-meter';
import { stepsOfService } from './covered-steps';

export function orderDueAt(ctx: Context, plan: PreventivePlan, dueOn: CalendarDate | null): Instant | null {
  const day = plan.postponedTo ?? dueOn;
  return day && endOfDay(day, ctx.organisation.timeZone);
}

export const orderTitleOf = (ctx: Context, plan: PreventivePlan): string =>
  serviceTitle(plan.title, machineName(lastKnownMachine(ctx, plan)));

/** Makes the order for a line of the ledger, or brings it back under its old number if it was withdrawn. */
export function putOrder(ctx: Context, plan: PreventivePlan, line: PlanOccurrence, holder: Holder): WorkOrder {
  const machine = lastKnownMachine(ctx, plan);
  const { unitId, assigneeId } = holder;
  const fields = {
    unitId,
    assigneeId,
    title: orderTitleOf(ctx, plan),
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
  const line = putOccurrence(ctx, id, { ...currentLine(ctx, plan), orderId: id, checklist: stepsOfService(ctx, plan) });
  ctx.update('preventivePlan', plan.id, { opensOn: null });
  return putOrder(ctx, plan, line, plannedHolder(ctx, plan));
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

function markWithdrawn(ctx: Context, occurrenceId: string, reason: Message): void {
  const withdrawal = {
    outcome: 'withdrawn',
    settledAt: ctx.now,
    settledBy: ctx.actor.id,
    ...storedReason(reason),
  } as const;
  ctx.update('planOccurrence', occurrenceId, { ...withdrawal, onTime: null, settledWithId: null, recordId: null });
}

export function withdrawOrder(ctx: Context, order: WorkOrder, reason: Message): void {
  markWithdrawn(ctx, order.id, reason);
  ctx.remove('workOrder', order.id);
}

/** Ends the plan's open service without a skip. It counts against compliance only if it was overdue already. */
export function cancelPlanOrder(ctx: Context, plan: PreventivePlan, reason: Message): void {
  const [line, order] = [openOccurrenceOf(ctx, plan), openOrderOf(ctx, plan)];
  if (!line || !order) return;
  keepAsMissed(ctx, plan, line);
  markWithdrawn(ctx, line.id, reason);
  if (isUnfinished(order)) setOrderStatus(ctx, order, 'cancelled', { reason });
  // A cancelled order keeps its id, so a plan that is started again needs a new occurrence.
  ctx.update('preventivePlan', plan.id, { occurrence: plan.occurrence + 1 });
}

/** For a plan whose machine is gone. */
export function retirePlan(ctx: Context, plan: PreventivePlan, reason: Message): void {
  cancelPlanOrder(ctx, bookThePast(ctx, plan), reason);
  ctx.update('preventivePlan', plan.id, { active: false, opensOn: null, postponedTo: null });
}
