import { reaction } from '../../commands/command';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import type { WorkOrder } from '../work-orders/model';
import type { Withdrawal } from './model';

/** A time for which an order was open. One that its plan withdrew and opened again has several. */
interface Spell extends Pick<WorkOrder, 'unitId' | 'departures'> {
  openedAt: Instant;
  endedAt: Instant | null;
  cancelled: boolean;
}

const lastOpenedAt = (order: WorkOrder, withdrawals: readonly Withdrawal[] = []): Instant =>
  withdrawals.reduce((last, { restoredAt }) => (restoredAt && restoredAt > last ? restoredAt : last), order.createdAt);

export const withdrawalsFollowOrders = reaction('workOrder', (ctx, order, before) => {
  const { id, planId, unitId, departures, deletedAt } = order;
  if (!planId || !before || !before.deletedAt === !deletedAt) return;
  // An order that goes with its plan and its line, as when an import is undone, was never due.
  if (deletedAt && !ctx.get('preventivePlan', planId) && !ctx.get('planOccurrence', id)) return;
  const earlier = ctx.find('withdrawal', 'workOrderId', id);
  if (deletedAt) {
    const kept = { workOrderId: id, unitId, departures, openedAt: lastOpenedAt(order, earlier), restoredAt: null };
    ctx.create('withdrawal', ctx.newId('withdrawal', id, earlier.length), kept);
  } else {
    for (const each of earlier) ctx.update('withdrawal', each.id, { restoredAt: each.restoredAt ?? ctx.now });
  }
});

/** An order's places, which are still known if its plan has withdrawn it. */
export const placesOfOrder = (db: Reader, id: string): Pick<WorkOrder, 'unitId' | 'departures'> | undefined =>
  db.get('workOrder', id) ?? db.find('withdrawal', 'workOrderId', id).find(({ restoredAt }) => !restoredAt);

/** A withdrawn order counts as cancelled, unless it was taken back on the day that it was opened. */
export function orderSpells(db: Reader, timeZone: string): Spell[] {
  const withdrawals = db.all('withdrawal');
  const byOrder = groupBy(withdrawals, ({ workOrderId }) => workOrderId);
  const spells = db.all('workOrder').map((order): Spell => ({
    unitId: order.unitId,
    departures: order.departures,
    openedAt: lastOpenedAt(order, byOrder.get(order.id)),
    endedAt: order.doneAt ?? order.closedAt,
    cancelled: order.status === 'cancelled',
  }));
  for (const { unitId, departures, openedAt, createdAt: endedAt } of withdrawals) {
    if (dateIn(openedAt, timeZone) >= dateIn(endedAt, timeZone)) continue;
    spells.push({ unitId, departures, openedAt, endedAt, cancelled: true });
  }
  return spells;
}
