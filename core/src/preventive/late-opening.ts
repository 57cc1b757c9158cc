import type { Context } from '../commands/context';
import type { Departure } from '../work-orders/model';
import type { PreventivePlan } from './model';
import { openOrderOf } from './occurrences';
import type { Machine } from './plan-meter';
import { needMachine, openPlanOrder, stopPlan } from './plan-orders';

function departuresOf(ctx: Context, machine: Machine): Departure[] {
  if ('plate' in machine)
    return machine.pastUnits.map(({ unitId, until }) => ({ unitId, assigneeId: null, at: until }));
  const movements = machine.assetId ? ctx.find('assetMovement', 'assetId', machine.assetId) : [];
  return movements.map(({ fromUnitId, createdAt }) => ({ unitId: fromUnitId, assigneeId: null, at: createdAt }));
}

/**
 * Someone began this work offline, and before they synced its plan was stopped or its machine left their units.
 * Their answers, notes and photos still need an order. Gives false if that is not what happened.
 */
export function openForEarlierWork(ctx: Context, plan: PreventivePlan): boolean {
  const inSight = ctx.sees('preventivePlan', plan);
  const stopped = !plan.active && !openOrderOf(ctx, plan);
  if (stopped ? ctx.now >= plan.updatedAt : inSight) return false;
  const departure = inSight
    ? undefined
    : departuresOf(ctx, needMachine(ctx, plan)).find(
        ({ unitId, at }) => unitId && ctx.worksIn(unitId) && ctx.now <= at,
      );
  if (!inSight && !departure) return false;

  const { id, departures } = openPlanOrder(ctx, plan);
  if (departure && !departures?.some(({ unitId }) => unitId === departure.unitId)) {
    ctx.update('workOrder', id, { departures: [...(departures ?? []), departure] });
  }
  if (stopped) {
    stopPlan(ctx, plan, 'The plan was stopped');
    ctx.notice = `${plan.title} had been stopped, so its order was cancelled`;
  }
  return true;
}
