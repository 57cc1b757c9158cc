import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { longDate } from '../../language/formats';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { checklistObstacle } from '../checklists/order-checklist';
import { logServiceReading } from '../meters/service-reading';
import type { PreventivePlan } from '../preventive/model';
import { occurrenceOfOrder } from '../preventive/occurrences';
import { isTooOldToCount, MOST_DAYS_BACK } from '../preventive/plan-position';
import { reviewMachine } from '../preventive/review';
import { isLatest, settleAsSkipped, settleByOrder, unsettle, type Service } from '../preventive/settle';
import { isUnaware, sawOlderCopy, tellManagers } from './late-work';
import { oldDateDoubt, recordOrder, timeOfWork, voidRecord } from './maintenance-records';
import { DATE_DONE, type WorkOrder } from './model';
import { orderUnitAt } from './order-facts';
import { setOrderStatus } from './order-writes';

export interface Finishing {
  doneAt?: string | null;
  reading?: number | null;
  reason?: string | null;
}

/** A photo that is still uploading counts. */
export function hasEvidence(db: Reader, orderId: string): boolean {
  const comments = db.find('comment', 'workOrderId', orderId);
  const files = db.find('attachment', 'parentId', orderId);
  return comments.length > 0 || files.some((file) => file.mime.startsWith('image/') && file.uploadState !== 'failed');
}

/** The plan whose current service this order is. */
const planServedBy = (ctx: Context, order: WorkOrder): PreventivePlan | undefined =>
  occurrenceOfOrder(ctx, order)?.outcome === 'open' ? ctx.get('preventivePlan', order.planId) : undefined;

const isTooOld = (ctx: Context, plan: PreventivePlan, at: Instant): boolean =>
  isTooOldToCount(plan, { at, on: dateIn(at, ctx.organisation.timeZone) }, ctx.today);

/** A device that opened the order by itself checked it against the plan as it knew it, perhaps without a new step. */
function missedNewSteps(ctx: Context, order: WorkOrder): boolean {
  const changedAt = (ctx.source.get('preventivePlan', order.planId ?? '') as PreventivePlan | undefined)
    ?.briefChangedAt;
  if (!ctx.onServer || !changedAt) return false;
  return ctx.now <= changedAt || (sawOlderCopy(ctx, order) && isUnaware(ctx, changedAt));
}

/** Refuses work that can't be called finished yet, and otherwise says what was done. */
export function checkedWork(
  ctx: Context,
  order: WorkOrder,
  by: string,
  { doneAt, reading = null }: Finishing,
): Service {
  if (!hasEvidence(ctx, order.id)) reject('order.needsEvidence', 'Closing needs at least one comment or a photo');
  if (order.targetType === 'vehicle' && reading !== null && !Number.isInteger(reading)) {
    reject('reading.notWhole', 'An odometer reading must be a whole number');
  }
  const obstacle = order.planId && checklistObstacle(ctx, order);
  if (obstacle && !missedNewSteps(ctx, order)) reject(obstacle);
  if (obstacle) tellManagers(ctx, order, 'checklist', true);
  const at = timeOfWork(ctx, order, doneAt, reading);
  return { at, by, reading, unitId: orderUnitAt(order, at) };
}

/** Finishing: the plan moves on, the order closes, the work joins the history and the meter's log, and what is due opens. */
export function finishOrder(ctx: Context, order: WorkOrder, work: Service, reason: string | null): void {
  const plan = planServedBy(ctx, order);
  // Counted from a date that old, the service would be due again at once.
  if (plan) settleByOrder(ctx, plan, isTooOld(ctx, plan, work.at) ? { ...work, at: ctx.now } : work);
  const assigneeId = order.assigneeId === work.by ? undefined : work.by;
  setOrderStatus(ctx, order, 'done', { reason, reading: work.reading, doneAt: work.at, assigneeId });
  const record = recordOrder(ctx, order, work);
  if (record) logServiceReading(ctx, record);
  if (plan) reviewMachine(ctx, plan.targetId);
}

export function finishingDoubt(ctx: Context, order: WorkOrder, { doneAt }: Finishing): string | null {
  const plan = planServedBy(ctx, order);
  const at = ctx.pastInstant(doneAt, DATE_DONE);
  if (!doneAt || !plan || !isTooOld(ctx, plan, at)) return oldDateDoubt(ctx, doneAt, MOST_DAYS_BACK);
  const day = longDate(dateIn(at, ctx.organisation.timeZone));
  return t(
    '{day} is too long ago for this service. The history will show that date, and the plan will count from today.',
    { day },
  );
}

/** Cancelling a plan's order skips its service: the plan moves on with no record, and what is due opens. */
export function cancelOrder(ctx: Context, order: WorkOrder, reason: string | null): void {
  if (!reason && order.type === 'preventive') reject('order.skipNeedsReason', 'Give a reason for skipping this work');
  const plan = planServedBy(ctx, order);
  if (plan && reason) settleAsSkipped(ctx, plan, reason);
  setOrderStatus(ctx, order, 'cancelled', { reason });
  if (plan) reviewMachine(ctx, plan.targetId);
}

/** Reopening undoes finishing: the plan goes back, and the record and its reading are voided. */
export function reopenOrder(ctx: Context, order: WorkOrder, reason: string | null): void {
  const line = occurrenceOfOrder(ctx, order);
  if (order.planId && !line) ctx.needPast('planOccurrence');
  if (line) {
    if (!ctx.get('preventivePlan', line.planId))
      reject('order.reopenPlanDeleted', "This order can't be reopened, as its plan has been deleted");
    if (!line.orderId || !line.positionBefore)
      reject('order.reopenPlanMoved', "This order can't be reopened, as its plan has moved on");
    if (!isLatest(ctx, line))
      reject(
        'order.reopenLaterService',
        "This order can't be reopened, as a later service of its plan is under way or done",
      );
  }
  ctx.needDetails('workOrder', order.id);
  const records = ctx.find('maintenanceRecord', 'workOrderId', order.id);
  if (records.length === 0 && order.doneAt) ctx.needPast('maintenanceRecord', order.doneAt);
  setOrderStatus(ctx, order, 'in_progress', { reason, doneAt: null, reading: null });
  if (line) unsettle(ctx, line);
  for (const record of records) voidRecord(ctx, record);
  if (line) reviewMachine(ctx, line.targetId);
}
