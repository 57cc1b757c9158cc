import type { Context } from '../commands/context';
import type { Instant } from '../values/dates';
import type { Departure, WorkOrder } from '../work-orders/model';
import { UNAWARE_MS } from '../work-orders/notes';
import { setOrderStatus } from '../work-orders/order-writes';
import type { PreventivePlan } from './model';
import { openOrderOf, planOrderId } from './occurrences';
import type { Machine } from './plan-meter';
import { lastKnownMachine, openPlanOrder, putOrder, stopPlan } from './plan-orders';

export const ALREADY_SETTLED = 'This service has already been done or skipped';

export interface Opening {
  occurrence: number;
  /** The author is starting the work, on a device that shows it as theirs to start. */
  starting?: boolean;
}

function departuresOf(ctx: Context, machine: Machine): Departure[] {
  if ('plate' in machine)
    return machine.pastUnits.map(({ unitId, until }) => ({ unitId, assigneeId: null, at: until }));
  const movements = machine.assetId ? ctx.find('assetMovement', 'assetId', machine.assetId) : [];
  return movements.map(({ fromUnitId, createdAt }) => ({ unitId: fromUnitId, assigneeId: null, at: createdAt }));
}

function endOf(ctx: Context, plan: PreventivePlan): { how: 'deleted' | 'stopped'; at: Instant } | undefined {
  if (plan.deletedAt) return { how: 'deleted', at: plan.deletedAt };
  return plan.active || openOrderOf(ctx, plan) ? undefined : { how: 'stopped', at: plan.updatedAt };
}

/** The order of an occurrence that the plan has moved past. One that was settled without an order gets a cancelled one. */
export function orderOfPastWork(ctx: Context, plan: PreventivePlan, occurrence: number): WorkOrder | undefined {
  const line = occurrence < plan.occurrence ? ctx.get('planOccurrence', planOrderId(plan.id, occurrence)) : undefined;
  const order = ctx.get('workOrder', line?.id);
  if (!line || order) return order;
  ctx.notice = `${plan.title} had already been settled, so its order was cancelled`;
  return setOrderStatus(ctx, putOrder(ctx, plan, line), 'cancelled', { reason: ALREADY_SETTLED });
}

/**
 * Someone began this work offline, and before they synced its plan was stopped or deleted, or its machine left their
 * units. Their answers, notes and photos still need an order. Gives false if that is not what happened.
 */
export function openForOfflineWork(ctx: Context, planId: string, { occurrence, starting }: Opening): boolean {
  const plan = ctx.source.get('preventivePlan', planId) as PreventivePlan | undefined;
  if (!plan) return false;
  const unawareOf = (change: Instant): boolean =>
    ctx.now < change || (!!starting && Date.parse(ctx.now) - Date.parse(change) < UNAWARE_MS);
  const end = endOf(ctx, plan);
  const inSight = ctx.sees('preventivePlan', plan);
  if (end ? !unawareOf(end.at) : inSight) return false;
  const departure = inSight
    ? undefined
    : departuresOf(ctx, lastKnownMachine(ctx, plan)).find(
        ({ unitId, at }) => unitId && ctx.worksIn(unitId) && unawareOf(at),
      );
  if (!inSight && !departure) return false;

  const current = occurrence === plan.occurrence;
  const order = current ? openPlanOrder(ctx, plan) : orderOfPastWork(ctx, plan, occurrence);
  if (!order) return false;
  const departures = order.departures ?? [];
  if (departure && !departures.some(({ unitId }) => unitId === departure.unitId)) {
    ctx.update('workOrder', order.id, { departures: [...departures, departure] });
  }
  if (end && current) {
    stopPlan(ctx, plan, `The plan was ${end.how}`);
    ctx.notice = `${plan.title} had been ${end.how}, so its order was cancelled. What you added to it is kept.`;
  }
  return true;
}
