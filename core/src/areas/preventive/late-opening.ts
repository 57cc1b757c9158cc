import type { Context } from '../../commands/context';
import { coded, type Message } from '../../language/message';
import type { Instant } from '../../values/dates';
import { isManager } from '../work-orders/access';
import { formerUnits, hadUnitAt, isUnaware } from '../work-orders/late-work';
import type { WorkOrder } from '../work-orders/model';
import { noteDeparture, setOrderStatus } from '../work-orders/order-writes';
import { PLAN_DELETED, PLAN_STOPPED } from './define-plan';
import { departuresOf, lastKnownMachine, machineUnitAt } from './machines';
import type { PreventivePlan } from './model';
import { openOrderOf, planOrderId } from './occurrences';
import { cancelPlanOrder, openPlanOrder, putOrder } from './plan-orders';

export const ALREADY_SETTLED = coded('plan.alreadySettled', 'This service has already been done or skipped');

export interface Opening {
  occurrence: number;
  /** The author is starting the work, on a device that shows it as theirs to start. */
  starting?: boolean;
}

function endOf(ctx: Context, plan: PreventivePlan): { reason: Message; at: Instant } | undefined {
  if (plan.deletedAt) return { reason: PLAN_DELETED, at: plan.deletedAt };
  return plan.active || openOrderOf(ctx, plan) ? undefined : { reason: PLAN_STOPPED, at: plan.updatedAt };
}

/** The order of an occurrence that the plan has moved past. One that was settled without an order gets a cancelled one. */
export function orderOfPastWork(ctx: Context, plan: PreventivePlan, occurrence: number): WorkOrder | undefined {
  const line = occurrence < plan.occurrence ? ctx.get('planOccurrence', planOrderId(plan.id, occurrence)) : undefined;
  const order = ctx.get('workOrder', line?.id);
  if (!line || order) return order;
  ctx.notice = coded('plan.settledMeanwhile', '{title} had already been settled, so its order was cancelled', {
    title: plan.title,
  });
  return setOrderStatus(ctx, putOrder(ctx, plan, line, line), 'cancelled', { reason: ALREADY_SETTLED });
}

/**
 * Someone began this work offline, and before they synced its plan was stopped or deleted, or they lost sight of its
 * machine. Their work still needs an order. Gives undefined if that is not what happened.
 */
export function openForOfflineWork(
  ctx: Context,
  planId: string,
  { occurrence, starting }: Opening,
): WorkOrder | undefined {
  const plan = ctx.source.get('preventivePlan', planId) as PreventivePlan | undefined;
  if (!plan) return undefined;
  const unawareOf = (change: Instant): boolean => ctx.now < change || (!!starting && isUnaware(ctx, change));
  const end = endOf(ctx, plan);
  const inSight = ctx.sees('preventivePlan', plan);
  if (end ? !unawareOf(end.at) : inSight) return undefined;
  const machine = lastKnownMachine(ctx, plan);
  const departure = inSight
    ? undefined
    : departuresOf(ctx, machine).find(({ unitId, at }) => unitId && hadUnitAt(ctx, unitId, at) && unawareOf(at));
  const leftItsUnit =
    !inSight &&
    formerUnits(ctx).some(
      ({ unitId, until }) =>
        unawareOf(until) && plan.createdAt < until && machineUnitAt(ctx, machine, until) === unitId,
    );
  if (!inSight && !departure && !leftItsUnit) return undefined;

  const current = occurrence === plan.occurrence;
  const order = current ? openPlanOrder(ctx, plan) : orderOfPastWork(ctx, plan, occurrence);
  if (!order) return undefined;
  if (departure && !order.departures?.some(({ unitId }) => unitId === departure.unitId)) {
    noteDeparture(ctx, order, departure);
  }
  if (end && current) {
    cancelPlanOrder(ctx, plan, end.reason);
    ctx.notice = coded(
      'plan.endedMeanwhile',
      '{title} is no longer running, so its order was cancelled. What you added to it is kept.',
      { title: plan.title },
    );
  }
  return order;
}

/**
 * The author's device showed this work as theirs to start. If it could have, and the order has gone to someone else
 * or out of their sight since, they count as a former assignee, so that the work that follows is kept.
 */
export function claimOrder(ctx: Context, orderId: string): void {
  const order = ctx.get('workOrder', orderId);
  const { id } = ctx.actor;
  if (!order || isManager(ctx.actor) || order.assigneeId === id || (!order.assigneeId && ctx.sees('workOrder', order)))
    return;
  const { briefChangedAt } = ctx.source.get('preventivePlan', order.planId ?? '') as unknown as PreventivePlan;
  const taken = ctx.find('statusChange', 'parentId', orderId).filter(({ from }) => from === 'open');
  const changes = [briefChangedAt, ...taken.map(({ at }) => at), order.assigneeId ? null : ctx.now];
  const at = changes.find((change) => change && isUnaware(ctx, change));
  if (at) noteDeparture(ctx, order, { unitId: null, assigneeId: id, at });
}
