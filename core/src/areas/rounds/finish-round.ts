import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { signatureField } from '../../documents/signature';
import { sentences } from '../../language/joined';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { checklistObstacle } from '../checklists/order-checklist';
import { logServiceReading } from '../meters/service-reading';
import { planOrderId } from '../preventive/occurrences';
import { checkedWork, finishOrder } from '../work-orders/closing';
import { formerUnits, isUnaware, tellManagers } from '../work-orders/late-work';
import { recordOrder } from '../work-orders/maintenance-records';
import type { WorkOrder } from '../work-orders/model';
import { recordStatusChange } from '../work-orders/order-writes';
import { occurrenceField, readingObstacle } from './check-machine';
import { MOST_MACHINES_AT_ONCE, stopIdOf, type JobKey, type RoundStop } from './model';

/** Someone else has started the order by itself, so it is theirs or a manager's to finish. */
export const isBegunByOther = ({ status, assigneeId }: WorkOrder, userId: string): boolean =>
  (status === 'in_progress' || status === 'waiting') && assigneeId !== null && assigneeId !== userId;

/** Asking for all of it first lets the server load a whole round's records together. */
function askForJob(ctx: Context, job: JobKey): void {
  const orderId = planOrderId(job.planId, job.occurrence);
  const plan = ctx.get('preventivePlan', job.planId);
  ctx.get('workOrder', orderId);
  ctx.get('planOccurrence', orderId);
  const machine = plan && ctx.get(plan.targetType, plan.targetId);
  if (machine && 'assetId' in machine) ctx.get('asset', machine.assetId);
}

/** Takes and starts the order. */
function begin(ctx: Context, order: WorkOrder, assigneeId: string): WorkOrder {
  const { id, status } = order;
  if (status !== 'open' && status !== 'assigned') return order;
  const timeline = { parentType: 'workOrder', parentId: id } as const;
  if (status === 'open' || order.assigneeId !== assigneeId)
    recordStatusChange(ctx, { ...timeline, from: status, to: 'assigned', assigneeId });
  recordStatusChange(ctx, { ...timeline, from: 'assigned', to: 'in_progress' });
  return ctx.update('workOrder', id, { status: 'in_progress', assigneeId });
}

type Closing = 'finished' | 'historyOnly' | 'unanswered';

function closeStop(ctx: Context, stop: RoundStop, order: WorkOrder, roundId: string): Closing {
  ctx.remove('roundStop', stop.id);
  if (checklistObstacle(ctx, order)) return 'unanswered';
  // A reading that has since been overtaken must not hold up the whole round.
  const reading = readingObstacle(ctx, order, stop.reading, stop.at) ? null : stop.reading;
  const work = checkedWork(ctx, order, stop.userId, { doneAt: stop.at, reading });
  const mayTakeOver = MANAGERS.includes(ctx.get('user', stop.userId)?.role ?? 'technician');
  const lost = order.deletedAt ? 'withdrawn' : order.status === 'cancelled' ? 'cancelled' : undefined;
  const keepsStatus = lost ?? (isBegunByOther(order, stop.userId) && !mayTakeOver ? 'changed' : undefined);
  if (keepsStatus) {
    const record = recordOrder(ctx, { ...order, planId: null }, work);
    if (record) logServiceReading(ctx, record);
    tellManagers(ctx, order, keepsStatus, true);
  } else finishOrder(ctx, begin(ctx, order, stop.userId), work, null);
  for (const { id } of ctx.find('maintenanceRecord', 'workOrderId', order.id))
    ctx.update('maintenanceRecord', id, { roundId });
  return keepsStatus ? 'historyOnly' : 'finished';
}

/**
 * Finishes a round. Each of `jobs` that has been checked gets the note as a comment, and its order is finished in the
 * name of whoever checked it, as of that moment. Those that were not found or not checked stay due.
 */
export const finishRound = command({
  act: phrase('finish a round'),
  roles: MAINTAINERS,
  payload: field.shape({
    unitId: field.id('Unit').required(),
    title: field.filledText('Title', 300).required(),
    jobs: field
      .list(
        'Jobs',
        field.shape({ planId: field.id('Plan').required(), occurrence: occurrenceField }).required(),
        MOST_MACHINES_AT_ONCE,
      )
      .required(),
    note: field.filledText('Note', 2000).required(),
    signature: signatureField.nullable().optional().default(undefined),
  }),
  run(ctx, id, { unitId, title, jobs, note, signature = null }) {
    for (const job of jobs) askForJob(ctx, job);
    const justLeft = formerUnits(ctx).some((left) => left.unitId === unitId && isUnaware(ctx, left.until));
    if (!ctx.worksIn(ctx.need('unit', unitId).id) && !justLeft) ctx.needOwnUnit(unitId);
    const text = note.trim();
    const notFoundIds: string[] = [];
    const closings: Closing[] = [];
    for (const job of jobs) {
      const stop = ctx.get('roundStop', stopIdOf(job));
      if (!stop || stop.roundId || (stop.userId !== ctx.actor.id && !ctx.sees('roundStop', stop))) continue;
      const order = stop.workOrderId && (ctx.source.get('workOrder', stop.workOrderId) as WorkOrder | undefined);
      if (order) {
        ctx.create('comment', ctx.newId('comment', order.id), { workOrderId: order.id, userId: ctx.actor.id, text });
        closings.push(closeStop(ctx, stop, order, id));
      } else if (stop.outcome === 'notFound') {
        ctx.update('roundStop', stop.id, { roundId: id });
        notFoundIds.push(stop.targetId);
      }
    }
    ctx.create('round', id, { unitId, title: title.trim(), note: text, signature, finishedAt: ctx.now, notFoundIds });

    const countOf = (kind: Closing) => closings.filter((each) => each === kind).length;
    const [historyOnly, unanswered] = [countOf('historyOnly'), countOf('unanswered')];
    ctx.notice = sentences(
      historyOnly > 0 &&
        coded(
          'round.ordersChanged',
          '{count, plural, one {# order had been cancelled, or started by someone else, and keeps its status} other {# orders had been cancelled, or started by someone else, and keep their status}}. Your work is in the history, and the managers have been told.',
          { count: historyOnly },
        ),
      unanswered > 0 &&
        coded(
          'round.stepsUnanswered',
          '{count, plural, one {# machine lacks a required answer, and stays due} other {# machines lack a required answer, and stay due}}.',
          { count: unanswered },
        ),
      ctx.notice,
    );
  },
});
