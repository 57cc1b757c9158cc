import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { lineTotalCents, sumOf } from '../../values/money';
import { isManager } from './access';
import { needHeldOrder, tellManagers, wasTheirs } from './late-work';

export const orderCostCents = (db: Reader, orderId: string): number =>
  sumOf(db.find('costLine', 'workOrderId', orderId), (line) => line.totalCents);

/** An invoice may come after the work, so a finished order's record keeps up with its lines. */
function carryCostToRecord(ctx: Context, orderId: string): void {
  const costCents = orderCostCents(ctx, orderId);
  if (costCents > field.MAX_CENTS) reject('order.costTooLarge', "The order's cost is too large");
  for (const record of ctx.find('maintenanceRecord', 'workOrderId', orderId)) {
    ctx.update('maintenanceRecord', record.id, { costCents });
  }
}

/**
 * Adds a cost to an order, for its assignee or a manager. After finishing, it also updates the maintenance record's
 * cost.
 */
export const createCostLine = command({
  act: phrase('add a cost line'),
  roles: MAINTAINERS,
  payload: field.shape({
    workOrderId: field.id('Work order').required(),
    description: field.filledText('Description', 300).required(),
    qty: field.decimal('Quantity', 0.001, 1_000_000),
    unitPriceCents: field.cents('Unit price').required(),
  }),
  run(ctx, id, { workOrderId, description, qty = 1, unitPriceCents }) {
    const held = needHeldOrder(ctx, workOrderId);
    if (!wasTheirs(ctx, held))
      reject('order.costsNotYours', 'Only its assignee or a manager can add costs to this order');
    if (held.lost) tellManagers(ctx, held.order, held.lost);
    const totalCents = lineTotalCents(qty, unitPriceCents);
    ctx.create('costLine', id, { workOrderId, description: description.trim(), qty, unitPriceCents, totalCents });
    carryCostToRecord(ctx, workOrderId);
  },
});

/** Removes a cost line. A technician can remove their own until the order is done. */
export const deleteCostLine = command({
  act: phrase('remove a cost line'),
  roles: MAINTAINERS,
  payload: field.nothing(),
  run(ctx, id) {
    const stored = ctx.get('costLine', id);
    const line = stored?.createdBy === ctx.actor.id ? stored : ctx.need('costLine', id);
    const { order } = needHeldOrder(ctx, line.workOrderId);
    if (!isManager(ctx.actor) && (line.createdBy !== ctx.actor.id || order.status === 'done')) {
      reject('order.costLineNotYours', 'You can only remove your own cost lines, until the order is done');
    }
    ctx.remove('costLine', id);
    carryCostToRecord(ctx, order.id);
  },
});
