import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { dateIn } from '../../values/zones';
import { logServiceReading } from '../meters/service-reading';
import { addRecord, oldDateDoubt, voidRecord } from '../work-orders/maintenance-records';
import type { MaintenanceRecord } from '../work-orders/model';
import { editPlan } from './define-plan';
import { needMachine, unitBeforeLosing } from './machines';
import type { PreventivePlan } from './model';
import { lastMeterOf, meterInterval, meterOf } from './plan-meter';
import { isOlderThanLast, isTooOldToCount, MOST_DAYS_BACK } from './plan-position';
import { reviewMachine } from './review';
import { isLatest, settleByRecord, unsettle } from './settle';
import { onPresentMeter } from '../meters/replacements';

/** The work was done, so its record is kept even if the plan was deleted, or left the author's sight, before it synced. */
export function planWorkedOn(ctx: Context, id: string): PreventivePlan {
  const stored = ctx.source.get('preventivePlan', id) as PreventivePlan | undefined;
  const known = stored && (ctx.sees('preventivePlan', stored) || unitBeforeLosing(ctx, stored));
  return known ? stored : ctx.need('preventivePlan', id);
}

function movePlan(ctx: Context, plan: PreventivePlan, record: MaintenanceRecord, reading: number | null): void {
  const { title, lastDoneAt } = plan;
  const { doneAt: at, doneBy: by, unitId } = record;
  const { timeZone } = ctx.organisation;
  const on = dateIn(at, timeZone);
  const machine = needMachine(ctx, plan);
  const meterMoved = (onPresentMeter(machine, reading, at) ?? meterOf(machine)) > (lastMeterOf(plan) ?? Infinity);
  const sameDay = lastDoneAt !== null && dateIn(lastDoneAt, timeZone) === on;
  if (isOlderThanLast(plan, at) || (sameDay && !meterMoved)) {
    ctx.notice = coded(
      'plan.recordNotNewer',
      'This is no newer than the last service of {title}, so it only adds to the history',
      { title },
    );
  } else if (isTooOldToCount(plan, { at, on }, ctx.today)) {
    const lastReading = meterInterval(plan) !== null && reading !== null;
    const meter = plan.targetType === 'vehicle' ? { lastDoneKm: reading } : { lastDoneHours: reading };
    editPlan(ctx, plan, { lastDoneAt: at, ...(lastReading && meter) });
    ctx.notice = coded(
      'plan.recordTooOld',
      'This counts as the last service of {title}. It is too long ago to settle the one that is due.',
      { title },
    );
  } else {
    // Only a record that settles a service is tied to the plan. Any other can be deleted like the rest of the history.
    ctx.update('maintenanceRecord', record.id, { planId: plan.id });
    settleByRecord(ctx, plan, { at, by, unitId, reading }, record.id);
  }
}

interface PaperWork {
  doneAt?: string | null;
  reading?: number | null;
  costCents?: number | null;
  notes?: string | null;
}

export function recordWork(
  ctx: Context,
  plan: PreventivePlan,
  recordId: string,
  { doneAt, reading = null, costCents, notes }: PaperWork,
): MaintenanceRecord {
  const { targetType, targetId, title } = plan;
  if (targetType === 'vehicle' && reading !== null && !Number.isInteger(reading)) {
    reject('reading.notWhole', 'An odometer reading must be a whole number');
  }
  const meter = targetType === 'vehicle' ? { odometerKm: reading } : { hours: reading };
  const work = { targetType, targetId, kind: 'preventive', title, doneAt, costCents, notes, ...meter } as const;
  const record = addRecord(ctx, recordId, work);
  if (plan.deletedAt)
    ctx.notice = coded('plan.recordAfterDeletion', '{title} had been deleted, so this work only adds to the history', {
      title,
    });
  else movePlan(ctx, plan, record, reading);
  logServiceReading(ctx, record);
  reviewMachine(ctx, targetId);
  return record;
}

/**
 * Records a service that was done without an order, such as from a paper sheet. It makes a `maintenanceRecord`, moves
 * the plan on and withdraws an order that nobody has begun. Work that is no newer than the last service only adds to
 * the history.
 * @param reading The meter at the time, in the machine's km or hours.
 */
export const recordPlanWork = command({
  act: phrase('record work on a plan'),
  roles: MAINTAINERS,
  payload: field.shape({
    doneAt: field.dateOrInstant('Date done').nullable(),
    reading: field.decimal('Reading', 0, 1e8).nullable(),
    costCents: field.cents('Cost').nullable(),
    notes: field.text('Notes', field.LONG_TEXT).nullable(),
  }),
  run: (ctx, id, work) => void recordWork(ctx, planWorkedOn(ctx, id), ctx.newId('maintenanceRecord'), work),
  doubt: (ctx, _id, { doneAt }) => oldDateDoubt(ctx, doneAt, MOST_DAYS_BACK),
});

/** Voids the latest record that moved the plan on, and puts the plan back. */
export const unrecordPlanWork = command({
  act: phrase('void work recorded on a plan'),
  roles: MANAGERS,
  payload: field.shape({ recordId: field.id('Maintenance record').required() }),
  run(ctx, id, { recordId }) {
    const { targetId } = ctx.need('preventivePlan', id);
    const record = ctx.need('maintenanceRecord', recordId);
    if (record.planId !== id) reject('plan.recordOfAnother', 'This record belongs to another plan');
    if (record.workOrderId)
      reject('maintenance.fromOrder', 'This record comes from a work order. Reopen the order to void it.');
    const line = ctx.find('planOccurrence', 'targetId', targetId).find((each) => each.recordId === recordId);
    if (!line) ctx.needPast('planOccurrence', record.doneAt);
    if (line && !isLatest(ctx, line))
      reject('plan.recordNotLatest', "This record can't be voided, as a later service is under way or done");
    if (line) unsettle(ctx, line);
    voidRecord(ctx, record);
    reviewMachine(ctx, targetId);
  },
});
