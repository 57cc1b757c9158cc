import type { Context } from '../../commands/context';
import { conflict } from '../../commands/refusal';
import { statusChangedByOthers } from '../../commands/status-marks';
import { sentences } from '../../language/joined';
import { coded } from '../../language/message';
import { logServiceReading } from '../meters/service-reading';
import { whoIs } from '../organisation/names';
import { checkedWork, finishOrder, type Finishing } from './closing';
import { missedHandOver, tellManagers, wasTheirs, whatBecameOf, type HeldOrder } from './late-work';
import { recordOrder } from './maintenance-records';
import type { OrderStatus, WorkOrder } from './model';
import { orderSteps } from './order-facts';

/** Whether someone finished this order in good faith, on a device that had not heard what became of it. */
export function isLateFinish(ctx: Context, held: HeldOrder, from: OrderStatus): boolean {
  const { order, lost } = held;
  if ((from !== 'in_progress' && from !== 'waiting') || !wasTheirs(ctx, held)) return false;
  if (order.status === 'done' || statusChangedByOthers(ctx, order)) return true;
  return lost === 'reassigned' ? order.status !== from || missedHandOver(ctx, order) : lost !== undefined;
}

function refuseSecondFinish(ctx: Context, order: WorkOrder): void {
  const steps = orderSteps(ctx, order.id);
  const finisher = whoIs(ctx, steps.filter(({ to }) => to === 'done').at(-1)?.userId ?? null);
  if (order.status === 'done')
    conflict('order.finishedFirst', '{finisher} finished this order first, so it stays "Done" as they left it', {
      finisher,
    });
  const lastOfOthers = steps.filter(({ from, to, userId }) => from !== to && userId !== ctx.actor.id).at(-1);
  if (lastOfOthers?.from === 'done' && statusChangedByOthers(ctx, order)) {
    const reopener = whoIs(ctx, lastOfOthers.userId);
    conflict(
      'order.finishedAndReopened',
      '{finisher} finished this order first, and {reopener} reopened it, so it keeps that status',
      { finisher, reopener },
    );
  }
  const [kept] =
    order.status === 'cancelled' || order.deletedAt ? ctx.find('maintenanceRecord', 'workOrderId', order.id) : [];
  if (kept)
    conflict('order.workInHistory', '{finisher} finished this work first, and it is in the history', {
      finisher: whoIs(ctx, kept.doneBy),
    });
}

/**
 * The work was done, so it counts unless someone finished it first, and the managers are told. It closes an order
 * that had only changed hands or units. One that was cancelled, or that someone else has started or paused, keeps its
 * status, and the work joins the history alone.
 */
export function finishLate(ctx: Context, held: HeldOrder, finishing: Finishing): void {
  const { order, lost } = held;
  refuseSecondFinish(ctx, order);
  const work = checkedWork(ctx, order, ctx.actor.id, finishing);
  const begun = order.status === 'in_progress' || order.status === 'waiting';
  const keepsStatus = lost === 'cancelled' || lost === 'withdrawn' || (begun && statusChangedByOthers(ctx, order));
  if (keepsStatus) {
    const record = recordOrder(ctx, { ...order, planId: null }, work);
    if (record) logServiceReading(ctx, record);
    const became =
      lost && !begun
        ? whatBecameOf(ctx, held)
        : coded('order.statusChangedMeanwhile', 'Someone else had changed the status of this order, which it keeps.');
    ctx.overruled = sentences(
      became,
      coded('order.lateWorkKept', 'Your work is kept, and the managers have been told.'),
    );
  } else {
    finishOrder(ctx, order, work, finishing.reason ?? null);
    if (!lost) return;
    ctx.notice = sentences(
      whatBecameOf(ctx, held),
      coded('order.lateWorkFinished', 'Your work has finished it, and the managers have been told.'),
    );
  }
  tellManagers(ctx, order, lost ?? 'changed', true);
}
