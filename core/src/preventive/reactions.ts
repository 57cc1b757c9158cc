import { reaction, type Reaction } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import type { WorkOrder } from '../work-orders/model';
import { isUnfinished } from '../work-orders/order-writes';
import type { PlanOccurrence, PreventivePlan } from './model';
import { occurrenceOfOrder, plansOn } from './occurrences';
import { dueMeterOf, meterOf, type Machine } from './plan-meter';
import { stopPlan } from './plan-orders';
import { reviewMachine, reviewPlan } from './review';
import { isLatest, settleAsSkipped, settleByOrder, unsettle } from './settle';
import { dropVoidedReading } from './voided-readings';

function reasonForCancelling(ctx: Context, order: WorkOrder): string {
  const step = ctx.writes.find(
    ({ entity, after }) => entity === 'statusChange' && after.parentId === order.id && after.to === 'cancelled',
  );
  const reason = step?.after.reason;
  return typeof reason === 'string' ? reason : reject('Give a reason for skipping this work');
}

function settleWith(ctx: Context, plan: PreventivePlan, order: WorkOrder): void {
  if (order.status === 'cancelled') return settleAsSkipped(ctx, plan, reasonForCancelling(ctx, order));
  const by = order.assigneeId ?? ctx.actor.id;
  settleByOrder(ctx, plan, { at: order.doneAt ?? ctx.now, by, reading: order.reading });
}

function reopen(ctx: Context, line: PlanOccurrence): void {
  if (!ctx.get('preventivePlan', line.planId)) reject("This order can't be reopened, as its plan has been deleted");
  if (!line.orderId || !line.positionBefore) reject("This order can't be reopened, as its plan has moved on");
  if (!isLatest(ctx, line)) reject("This order can't be reopened, as a later service of its plan is under way or done");
  unsettle(ctx, line);
}

const planFollowsOrder = reaction('workOrder', (ctx, written, before) => {
  const line = before && occurrenceOfOrder(ctx, written);
  const order = line && ctx.get('workOrder', written.id);
  if (!order) return;
  if (line.outcome === 'open') {
    ctx.update('planOccurrence', line.id, { unitId: order.unitId, assigneeId: order.assigneeId });
    const plan = ctx.get('preventivePlan', line.planId);
    if (isUnfinished(order) || !plan) return;
    settleWith(ctx, plan, order);
  } else if (isUnfinished(order)) reopen(ctx, line);
  else return;
  reviewMachine(ctx, line.targetId);
});

function stopPlans(ctx: Context, targetId: string, reason: string): void {
  for (const plan of plansOn(ctx, targetId)) stopPlan(ctx, plan, reason);
}

function followMachine(ctx: Context, machine: Machine, before: Machine | undefined): void {
  if (!before) return;
  if (machine.deletedAt) return stopPlans(ctx, machine.id, 'Its equipment or vehicle was deleted');
  if (meterOf(machine) === meterOf(before)) return;
  const correction = meterOf(machine) < meterOf(before) ? 'The reading that opened it was voided' : undefined;
  for (const plan of correction ? plansOn(ctx, machine.id) : []) {
    if (dueMeterOf(plan) !== null) reviewPlan(ctx, dropVoidedReading(ctx, plan, meterOf(machine)), correction);
  }
  reviewMachine(ctx, machine.id);
}

const disposalStopsPlans = reaction('asset', (ctx, asset, before) => {
  if (asset.status !== 'disposed' || !before || before.status === 'disposed') return;
  for (const { id } of ctx.find('equipment', 'assetId', asset.id)) stopPlans(ctx, id, 'The equipment was disposed of');
});

export const preventiveReactions: Reaction[] = [
  planFollowsOrder,
  reaction('equipment', followMachine),
  reaction('vehicle', followMachine),
  disposalStopsPlans,
];
