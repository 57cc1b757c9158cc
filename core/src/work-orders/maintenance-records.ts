import { command, reaction } from '../commands/command';
import { reject } from '../commands/refusal';
import { MAINTAINERS, MANAGERS } from '../organisation/model';
import * as field from '../values/fields';
import { compareKeys } from '../values/text';
import { orderCostCents } from './costs';
import { TARGETS, WORK_KIND_NAMES, WORK_KINDS } from './model';
import { needTarget } from './targets';

/** Finishing an order on an asset, a machine or a vehicle makes its record. Reopening voids it. */
export const recordFollowsOrder = reaction('workOrder', (ctx, order, before) => {
  const { targetType, targetId, reading } = order;
  const done = order.status === 'done';
  if (!before || done === (before.status === 'done') || targetType === 'none' || !targetId) return;
  const records = ctx.find('maintenanceRecord', 'workOrderId', order.id);
  if (!done) {
    for (const record of records) ctx.remove('maintenanceRecord', record.id);
    return;
  }
  if (records.length > 0) return;
  const comments = [...ctx.find('comment', 'workOrderId', order.id)];
  ctx.create('maintenanceRecord', ctx.newId('maintenanceRecord', order.id), {
    targetType,
    targetId,
    unitId: order.unitId,
    kind: order.type,
    title: order.title,
    workOrderId: order.id,
    planId: order.planId,
    doneAt: order.doneAt ?? ctx.now,
    doneBy: order.assigneeId ?? ctx.actor.id,
    odometerKm: targetType === 'vehicle' ? reading : null,
    hours: targetType === 'equipment' ? reading : null,
    costCents: orderCostCents(ctx, order.id),
    notes: comments.sort((a, b) => compareKeys(b.createdAt, a.createdAt))[0]?.text ?? '',
  });
});

export const createMaintenanceRecord = command({
  act: 'record maintenance',
  roles: MAINTAINERS,
  payload: field.shape({
    targetType: field.choice('Kind of record', TARGETS).required(),
    targetId: field.id('Record').required(),
    kind: field.choice('Kind', WORK_KINDS),
    title: field.filledText('What was done'),
    doneAt: field.dateOrInstant('Date done').nullable(),
    odometerKm: field.whole('Odometer', 0, 100_000_000).nullable(),
    hours: field.decimal('Hour meter', 0, 100_000_000).nullable(),
    costCents: field.cents('Cost').nullable(),
    notes: field.text('Notes', field.LONG_TEXT).nullable(),
  }),
  run(ctx, id, { targetType, targetId, kind = 'corrective', title, doneAt, odometerKm, hours, costCents, notes }) {
    ctx.create('maintenanceRecord', id, {
      targetType,
      targetId,
      unitId: ctx.needOwnUnit(needTarget(ctx, targetType, targetId).unitId).id,
      kind,
      title: title?.trim() ?? `${WORK_KIND_NAMES[kind]} maintenance`,
      workOrderId: null,
      planId: null,
      doneAt: ctx.pastInstant(doneAt, 'The date done'),
      doneBy: ctx.actor.id,
      odometerKm: odometerKm ?? null,
      hours: hours ?? null,
      costCents: costCents ?? 0,
      notes: notes ?? '',
    });
  },
});

export const deleteMaintenanceRecord = command({
  act: 'delete a maintenance record',
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const record = ctx.need('maintenanceRecord', id);
    if (record.workOrderId) reject('This record comes from a work order. Reopen the order to void it.');
    if (record.planId)
      reject("A plan's dates depend on this record, so it can't be deleted. Void it under the plan's History.");
    ctx.remove('maintenanceRecord', id);
  },
});
