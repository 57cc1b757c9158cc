import { command } from '../commands/command';
import { reject } from '../commands/refusal';
import { MAINTAINERS, MANAGERS } from '../organisation/model';
import * as field from '../values/fields';
import { dateIn } from '../values/zones';
import { createMaintenanceRecord } from '../work-orders/maintenance-records';
import type { PreventivePlan } from './model';
import { lastMeterOf, meterOf } from './plan-meter';
import { needMachine } from './plan-orders';
import { isOlderThanLast } from './plan-position';
import { reviewMachine } from './review';
import { isLatest, settleByRecord, unsettle } from './settle';

/** For work that was done without an order, such as from a paper sheet. */
export const recordPlanWork = command({
  act: 'record work on a plan',
  roles: MAINTAINERS,
  payload: field.shape({
    doneAt: field.dateOrInstant('Date done').nullable(),
    reading: field.decimal('Reading', 0, 1e8).nullable(),
    costCents: field.cents('Cost').nullable(),
    notes: field.text('Notes', field.LONG_TEXT).nullable(),
  }),
  run(ctx, id, { doneAt, reading = null, costCents, notes }) {
    // The work was done, so its record is kept even if the plan was deleted before it synced.
    const stored = ctx.source.get('preventivePlan', id) as PreventivePlan | undefined;
    const plan = stored?.deletedAt && ctx.sees('preventivePlan', stored) ? stored : ctx.need('preventivePlan', id);
    const { targetType, targetId, title, lastDoneAt } = plan;
    if (targetType === 'vehicle' && reading !== null && !Number.isInteger(reading)) {
      reject('An odometer reading must be a whole number');
    }
    const recordId = ctx.newId('maintenanceRecord');
    const meter = targetType === 'vehicle' ? { odometerKm: reading } : { hours: reading };
    const work = { targetType, targetId, kind: 'preventive', title, doneAt, costCents, notes, ...meter } as const;
    createMaintenanceRecord.run(ctx, recordId, work);
    if (plan.deletedAt) {
      ctx.notice = `${title} had been deleted, so this work only adds to the history`;
      return;
    }
    const at = ctx.need('maintenanceRecord', recordId).doneAt;

    const { timeZone } = ctx.organisation;
    const meterMoved = (reading ?? meterOf(needMachine(ctx, plan))) > (lastMeterOf(plan) ?? Infinity);
    const sameDay = lastDoneAt !== null && dateIn(lastDoneAt, timeZone) === dateIn(at, timeZone);
    if (isOlderThanLast(plan, at) || (sameDay && !meterMoved)) {
      ctx.notice = `This is no newer than the last service of ${title}, so it only adds to the history`;
      return;
    }
    // Only a record that moves the plan is tied to it. Any other can be deleted like the rest of the history.
    ctx.update('maintenanceRecord', recordId, { planId: id });
    settleByRecord(ctx, plan, { at, by: ctx.actor.id, reading, recordId });
    reviewMachine(ctx, targetId);
  },
});

export const unrecordPlanWork = command({
  act: 'void work recorded on a plan',
  roles: MANAGERS,
  payload: field.shape({ recordId: field.id('Maintenance record').required() }),
  run(ctx, id, { recordId }) {
    const { targetId } = ctx.need('preventivePlan', id);
    const record = ctx.need('maintenanceRecord', recordId);
    if (record.planId !== id) reject('This record belongs to another plan');
    if (record.workOrderId) reject('This record comes from a work order. Reopen the order to void it.');
    const line = ctx.find('planOccurrence', 'targetId', targetId).find((each) => each.recordId === recordId);
    if (line && !isLatest(ctx, line)) reject("This record can't be voided, as a later service is under way or done");
    if (line) unsettle(ctx, line);
    ctx.remove('maintenanceRecord', recordId);
    reviewMachine(ctx, targetId);
  },
});
