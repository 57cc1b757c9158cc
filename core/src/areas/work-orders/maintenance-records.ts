import type { InferType } from 'yup';
import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { longDate } from '../../language/formats';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import { daysBetween, type Instant } from '../../values/dates';
import * as field from '../../values/fields';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import { logServiceReading, voidServiceReading } from '../meters/service-reading';
import { machineUnitAt, unitBeforeLosing } from '../preventive/machines';
import type { Service } from '../preventive/settle';
import { orderCostCents } from './costs';
import { DATE_DONE, TARGETS, WORK_KINDS, type MaintenanceRecord, type Target, type WorkOrder } from './model';
import { withoutMachine } from './service-title';
import { storedTitle } from './system-text';
import { needTarget } from './targets';
import { timeOnOldMeter } from '../meters/replacements';

// Old paper sheets are typed up too, so only a date in another era is surely a slip.
const MOST_DAYS_OF_HISTORY = 20 * 365;

export function oldDateDoubt(ctx: Context, typed: string | null | undefined, mostDays: number): string | null {
  const day = dateIn(ctx.pastInstant(typed, DATE_DONE), ctx.organisation.timeZone);
  return daysBetween(day, ctx.today) > mostDays
    ? t('The work is dated {day}. Check the year.', { day: longDate(day) })
    : null;
}

/** When work was done. On a day that its machine's meter was replaced, its reading tells whether before or after. */
export function timeOfWork(
  ctx: Context,
  { targetType, targetId }: Pick<WorkOrder, 'targetType' | 'targetId'>,
  doneAt: string | null | undefined,
  reading: number | null | undefined,
): Instant {
  const machine = targetType === 'equipment' || targetType === 'vehicle' ? ctx.get(targetType, targetId) : undefined;
  return timeOnOldMeter(machine, doneAt, reading, ctx.organisation.timeZone) ?? ctx.pastInstant(doneAt, DATE_DONE);
}

export function voidRecord(ctx: Context, record: MaintenanceRecord): void {
  ctx.remove('maintenanceRecord', record.id);
  voidServiceReading(ctx, record);
}

/** The one record of an order on an asset, a machine or a vehicle, which carries all of the order's costs. */
export function recordOrder(ctx: Context, order: WorkOrder, work: Service): MaintenanceRecord | undefined {
  const { targetType, targetId } = order;
  if (targetType === 'none' || !targetId) return undefined;
  // An earlier finish that came too late to close the order: another person's stays in the history by itself.
  for (const earlier of ctx.find('maintenanceRecord', 'workOrderId', order.id)) {
    if (earlier.doneBy === work.by) voidRecord(ctx, earlier);
    else ctx.update('maintenanceRecord', earlier.id, { workOrderId: null, costCents: 0 });
  }
  const comments = [...ctx.find('comment', 'workOrderId', order.id)];
  return ctx.create('maintenanceRecord', ctx.newId('maintenanceRecord', order.id), {
    targetType,
    targetId,
    unitId: work.unitId,
    kind: order.type,
    title: withoutMachine(order.title, order.planId ? ctx.get('planOccurrence', order.id)?.title : undefined),
    titleCode: order.titleCode,
    titleParams: order.titleParams,
    workOrderId: order.id,
    planId: order.planId,
    doneAt: work.at,
    doneBy: work.by,
    odometerKm: targetType === 'vehicle' ? work.reading : null,
    hours: targetType === 'equipment' ? work.reading : null,
    costCents: orderCostCents(ctx, order.id),
    notes: comments.sort((a, b) => compareKeys(b.createdAt, a.createdAt))[0]?.text ?? '',
  });
}

const PLAIN_TITLES = {
  corrective: coded('maintenance.corrective', 'Corrective maintenance'),
  preventive: coded('maintenance.preventive', 'Preventive maintenance'),
};

const typedWork = field.shape({
  targetType: field.choice('Kind of record', TARGETS).required(),
  targetId: field.id('Record').required(),
  kind: field.choice('Kind', WORK_KINDS),
  title: field.filledText('What was done'),
  doneAt: field.dateOrInstant('Date done').nullable(),
  odometerKm: field.whole('Odometer', 0, 100_000_000).nullable(),
  hours: field.decimal('Hour meter', 0, 100_000_000).nullable(),
  costCents: field.cents('Cost').nullable(),
  notes: field.text('Notes', field.LONG_TEXT).nullable(),
});

/** Work that is typed up later counts where its target was then. The author must have the target now. */
function unitOfWork(ctx: Context, targetType: Target, targetId: string, at: Instant): string {
  const target = needTarget(ctx, targetType, targetId);
  ctx.needOwnUnit(target.unitId);
  if (!('tag' in target)) return machineUnitAt(ctx, target, at);
  const later = ctx.find('assetMovement', 'assetId', targetId).filter(({ movedAt }) => movedAt > at);
  return later.sort((a, b) => a.step - b.step)[0]?.fromUnitId ?? target.unitId;
}

/** Stores work that had no order. The caller logs its reading. */
export function addRecord(ctx: Context, id: string, work: InferType<typeof typedWork>): MaintenanceRecord {
  const { targetType, targetId, kind = 'corrective', title, doneAt, odometerKm, hours, costCents, notes } = work;
  const formerUnitId = targetType === 'asset' ? undefined : unitBeforeLosing(ctx, { targetType, targetId });
  const at = timeOfWork(ctx, work, doneAt, odometerKm ?? hours);
  return ctx.create('maintenanceRecord', id, {
    targetType,
    targetId,
    unitId: formerUnitId ?? unitOfWork(ctx, targetType, targetId, at),
    kind,
    ...storedTitle(title?.trim() ?? PLAIN_TITLES[kind]),
    workOrderId: null,
    planId: null,
    doneAt: at,
    doneBy: ctx.actor.id,
    odometerKm: odometerKm ?? null,
    hours: hours ?? null,
    costCents: costCents ?? 0,
    notes: notes ?? '',
  });
}

/** Adds work that had no order to a history. It moves no plan on; `preventivePlan record` does. */
export const createMaintenanceRecord = command({
  act: phrase('record maintenance'),
  roles: MAINTAINERS,
  payload: typedWork,
  run: (ctx, id, work) => logServiceReading(ctx, addRecord(ctx, id, work)),
  doubt: (ctx, _id, { doneAt }) => oldDateDoubt(ctx, doneAt, MOST_DAYS_OF_HISTORY),
});

/**
 * Deletes a record that belongs to no finished order and no plan. For those, reopen the order or send
 * `preventivePlan unrecord`.
 */
export const deleteMaintenanceRecord = command({
  act: phrase('delete a maintenance record'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const record = ctx.need('maintenanceRecord', id);
    if (record.workOrderId && !ctx.get('workOrder', record.workOrderId)) ctx.needPast('workOrder', record.doneAt);
    if (ctx.get('workOrder', record.workOrderId)?.status === 'done')
      reject('maintenance.fromOrder', 'This record comes from a work order. Reopen the order to void it.');
    if (record.planId)
      reject(
        'maintenance.movedPlan',
        "A plan's dates depend on this record, so it can't be deleted. Void it under the plan's History.",
      );
    voidRecord(ctx, record);
  },
});
